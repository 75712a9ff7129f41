// npm test, and with --quick npm run test:quick.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { inProject, root } from './project.mjs';
import { ensureTestPrograms, findProgram } from './setup.mjs';

const isQuick = process.argv.includes('--quick');
if (!isQuick) ensureTestPrograms();

const webFolder = inProject('.cache/web');
const lint = ['eslint', '.', '--max-warnings=0', '--cache', '--cache-location=.cache/eslint'];
const types = ['tsc', '--noEmit', '--incremental', '--tsBuildInfoFile', '.cache/tsbuildinfo'];

// Several tests use the tiler, and two must not install it at once.
const tiler = ['tsx', '--eval', "require('./tools/basemap/gdal').gdal('ogrinfo', ['--version'])"];
// Both runners would leave one core idle, which is half of a small machine.
const vitest = ['vitest', 'run', '--maxWorkers=100%'];
const jest = ['jest', '--maxWorkers=2'];

/** Stages run in turn, and the steps of one stage side by side. */
const stages = isQuick
  ? [{ Types: types, 'Quick tests': [...vitest, '--exclude=**/*.slow.test.ts'] }]
  : [
      { Lint: lint, Types: types, 'Unused code': ['knip'], Tiler: tiler },
      { 'Core, and the phone builds': vitest },
      { 'Screens on iOS and Android': jest },
      { 'Browser build': ['node', 'tools/exportWeb.mjs', webFolder] },
      { 'Screens in Chromium': ['playwright', 'test'] },
    ];

// Whatever the tests leave in the temporary folder goes when they end. Metro's cache stays.
const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'trench-'));
const env = {
  CHROMIUM: findProgram('chromium'),
  ...process.env,
  TMPDIR: scratch,
  EXPO_METRO_CACHE_OUTPUT_DIR: path.join(os.tmpdir(), 'metro-cache'),
  WEB_DIST: webFolder,
};

async function runStep([step, [program, ...args]]) {
  console.log(`\n== ${step}`);
  const startMs = Date.now();
  const [code] = await once(spawn(program, args, { cwd: root, env, stdio: 'inherit' }), 'exit');
  return { step, passed: code === 0, seconds: Math.round((Date.now() - startMs) / 1000) };
}

const results = [];
for (const stage of stages) {
  results.push(...(await Promise.all(Object.entries(stage).map(runStep))));
}
fs.rmSync(scratch, { recursive: true, force: true });

console.log();
for (const { step, passed, seconds } of results) {
  console.log(`${passed ? 'passed' : 'FAILED'}  ${String(seconds).padStart(4)} s  ${step}`);
}
process.exit(results.every(({ passed }) => passed) ? 0 : 1);
