import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = path.resolve(fileURLToPath(import.meta.url), '../..');

export const inProject = (...parts) => path.join(root, ...parts);

/** Runs a program in the project with its output shown, and throws if it fails. */
export function run(program, args, { env, ...options } = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd: root,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  if (status !== 0) throw new Error(`${program} ${args.join(' ')} failed`, { cause: error });
}

/** Runs Expo's command line without the network. */
export function expo(args, { env, ...options } = {}) {
  run(process.execPath, [inProject('node_modules/expo/bin/cli'), ...args], {
    ...options,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}
