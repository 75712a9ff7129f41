import fs from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { demoSubscriptionTexts } from '@/i18n/en/demoSubscription';
import { expo, inProject, run } from './project.mjs';

const folder = inProject('.cache/native');
const HERMES_MAGIC = 'c61fbc03c103191f';

// Hermes' compiler is not published for Linux on Arm.
const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
const system = { linux: 'linux64', darwin: 'osx', win32: 'win64' }[process.platform];
const hermesc = inProject(`node_modules/hermes-compiler/hermesc/${system}-bin/hermesc`);

beforeAll(() => {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  expo(['export', ...platforms, '--output-dir', folder, '--no-bytecode', '--no-minify'], {
    // Asking for the stand-in must not be enough to get it into a release.
    env: { EXPO_PUBLIC_DEMO_SUBSCRIPTION: '1', NODE_ENV: 'production' },
    stdio: ['ignore', 'pipe', 2],
  });
}, 900_000);

describe.each(['ios', 'android'])('the release bundle for %s', (platform) => {
  function bundlePath() {
    const { fileMetadata } = JSON.parse(
      fs.readFileSync(path.join(folder, 'metadata.json'), 'utf8'),
    );
    return path.join(folder, fileMetadata[platform].bundle);
  }
  const bundle = () => fs.readFileSync(bundlePath());

  // Not by Expo, which would spend most of a minute optimising each.
  it.runIf(hasCompiler)('compiles to Hermes bytecode', { timeout: 300_000 }, () => {
    const bytecode = path.join(folder, `${platform}.hbc`);
    run(hermesc, ['-O0', '-w', '-emit-binary', '-out', bytecode, bundlePath()]);
    expect(fs.readFileSync(bytecode).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  it('has the real store and no stand-in', () => {
    expect(bundle().includes('trench_recording_monthly')).toBe(true);
    expect(bundle().includes(demoSubscriptionTexts.title)).toBe(false);
    expect(bundle().includes('stand-in store')).toBe(false);
  });

  it("has its own platform's map alone", () => {
    expect(bundle().includes('RNMapsMapView')).toBe(platform === 'ios');
    expect(bundle().includes('MLRNMapView')).toBe(platform === 'android');
  });
});
