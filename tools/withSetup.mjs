// Runs a command on a Node that is new enough, with the packages installed.
import { spawnSync } from 'node:child_process';
import { ensureNode, ensurePackages } from './setup.mjs';

ensureNode();
ensurePackages();
const [program, ...args] = process.argv.slice(2);
const { status, error } = spawnSync(program, args, { stdio: 'inherit' });
if (error) throw error;
process.exit(status ?? 1);
