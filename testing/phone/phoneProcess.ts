import { installHermesGlobals } from './hermesGlobals';

const node = process;
const load = require;
installHermesGlobals();

const jobs = {
  ...load(node.argv[2]),
  peakMemoryMb: () => node.resourceUsage().maxRSS / 1024,
};

node.on('message', async ({ name, args }) => {
  try {
    node.send({ result: await jobs[name](...args) });
  } catch (error) {
    node.send({ error: error.stack ?? String(error) });
  }
});
