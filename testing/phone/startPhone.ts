import { fork } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { bundleForPhone } from './bundleForPhone';

export interface Phone {
  /** Calls a function that the jobs file exports, and waits for it. One call at a time. */
  call<Result = any>(name: string, ...args: unknown[]): Promise<Result>;
  /** The most that the process has held since it started. */
  peakMemoryMb(): Promise<number>;
  stop(): void;
}

/** By jobs file, since a benchmark launches the same one many times. */
const bundles = new Map<string, Buffer>();

/**
 * The stand-in for Hermes: a `node --jitless` process with a phone's globals and a phone's modules.
 * `jobsFile` is relative to the project. It keeps its state from call to call.
 */
export async function startPhone(jobsFile: string, nodeFlags = ['--jitless']): Promise<Phone> {
  // Inside the project, where the picture encoder finds its native part.
  fs.mkdirSync('.cache', { recursive: true });
  const folder = fs.mkdtempSync(path.resolve('.cache/phone-'));
  const [main, jobs] = [path.join(folder, 'main.cjs'), path.join(folder, 'jobs.cjs')];
  const entryPoints = ['testing/phone/phoneProcess.ts'];
  buildSync({ entryPoints, outfile: main, bundle: true, platform: 'node' });
  if (bundles.has(jobsFile)) fs.writeFileSync(jobs, bundles.get(jobsFile));
  else {
    await bundleForPhone(jobsFile, jobs);
    bundles.set(jobsFile, fs.readFileSync(jobs));
  }
  const execArgv = [...nodeFlags, '--no-warnings'];
  const child = fork(main, [jobs], { execArgv, serialization: 'advanced' });
  const exited = once(child, 'exit').then(([code]) => [{ error: `The phone exited with ${code}` }]);
  async function call(name: string, ...args: unknown[]): Promise<any> {
    child.send({ name, args });
    const [{ result, error }] = await Promise.race([once(child, 'message'), exited]);
    if (error) throw new Error(error);
    return result;
  }
  return {
    call,
    peakMemoryMb: () => call('peakMemoryMb'),
    stop() {
      child.kill();
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
}
