// npm test, and with --quick npm run test:quick.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { inProject, root } from './project.mjs';
import { ensureTestPrograms } from './setup.mjs';

const isQuick = process.argv.includes('--quick');
if (!isQuick) ensureTestPrograms();

const webFolder = inProject('.cache/web');
const lint = ['eslint', '.', '--max-warnings=0', '--cache', '--cache-location=.cache/eslint'];
const types = ['tsc', '--noEmit', '--incremental', '--tsBuildInfoFile', '.cache/tsbuildinfo'];

// Several tests use the tiler, and two must not install it at once.
const tiler = ['tsx', '--eval', "require('./tools/basemap/gdal').gdal('ogrinfo', ['--version'])"];
const vitest = ['vitest', 'run'];
const halfTheCores = '--maxWorkers=50%';

/** Each worker warms up its own Babel, so two busy lanes cost less than one with twice the workers. */
const LANES = 2;

/** A free lane takes the next of these, and runs its steps in turn. The longest come first. */
const batches = isQuick
  ? [
      { Types: types },
      { 'Quick tests': [...vitest, '--maxWorkers=100%', '--project=app', '--project=core'] },
    ]
  : [
      {
        Tiler: tiler,
        'Browser build': ['node', 'tools/exportWeb.mjs', webFolder],
        'Screens in Chromium': ['playwright', 'test'],
      },
      { 'Screens on iOS and Android': ['jest', halfTheCores] },
      { Core: [...vitest, halfTheCores, '--project=!bundles'] },
      { 'Phone bundles': [...vitest, '--project=bundles'] },
      { Lint: lint },
      { Types: types },
      { 'Unused code': ['knip'] },
    ];

// Whatever the tests leave in the temporary folder goes when they end. Metro's cache stays.
const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'trench-'));
const env = {
  // Babel and React make much short-lived garbage.
  NODE_OPTIONS: '--max-semi-space-size=64',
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
async function runLane() {
  while (batches.length > 0) {
    for (const step of Object.entries(batches.shift())) results.push(await runStep(step));
  }
}
await Promise.all(Array.from({ length: LANES }, runLane));
fs.rmSync(scratch, { recursive: true, force: true });

console.log();
for (const { step, passed, seconds } of results) {
  console.log(`${passed ? 'passed' : 'FAILED'}  ${String(seconds).padStart(4)} s  ${step}`);
}
process.exit(results.every(({ passed }) => passed) ? 0 : 1);
