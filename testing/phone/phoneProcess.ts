import fs from 'node:fs';
import { installHermesGlobals } from './hermesGlobals';

const node = process;
const load = require;
installHermesGlobals();

/** On Linux `maxRSS` starts from the parent's at the fork, which would hide a smaller figure. */
function peakMemoryMb() {
  if (node.platform !== 'linux') return node.resourceUsage().maxRSS / 1024;
  return Number(/VmHWM:\s*(\d+)/.exec(fs.readFileSync('/proc/self/status', 'utf8'))[1]) / 1024;
}

const jobs = { ...load(node.argv[2]), peakMemoryMb };

node.on('message', async ({ name, args }) => {
  try {
    node.send({ result: await jobs[name](...args) });
  } catch (error) {
    node.send({ error: error.stack ?? String(error) });
  }
});
