import { exportZip, importZip } from './backups';
import { job } from './job';
import { testCore } from './testCore';

const withImport = (j: Awaited<ReturnType<typeof job>>) => ({
  ...j,
  addFrom: async (other) => importZip(j.core, await exportZip(other.core, j.id), 'add'),
});

export type Device = ReturnType<typeof withImport>;

/** Two devices, the second of which has been sent the trench that `begin` recorded on the first. */
export async function sharedTrench(points: number, begin?: (j: Device) => Promise<unknown>) {
  const [first, core] = [withImport(await job({ points })), await testCore()];
  await begin?.(first);
  await importZip(core, await exportZip(first.core, first.id));
  return [first, withImport(await job({ core, id: first.id }))];
}
