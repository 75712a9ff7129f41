import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { v7 } from 'uuid';
import { openCore } from '@/actions/Core';
import { entitlementPreference, savePreference } from '@/actions/preferences';
import { standIn } from '@/subscription/standIn';
import { nodeAssets } from './nodeAssets';
import { nodeFiles } from './nodeFiles';
import { nodeSql } from './nodeSql';

export const scratchFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), 'trench-'));

export const setEntitled = (core, active) =>
  savePreference(core, entitlementPreference, {
    active,
    kind: active ? 'trial' : 'none',
    checkedAt: core.now(),
  });

/** The devices of an app installed in `folder`. The clock moves a second each time it is read. */
export function testDevices(folder) {
  let nowMs = Date.parse('2027-01-06T08:00:00Z');
  return {
    sql: nodeSql(path.join(folder, 'trenches.db')),
    files: nodeFiles(folder),
    // The encoder is a native module, loaded only by the tests that use it.
    images: {
      toJpeg: async (...request) =>
        (await import('./nodeImages')).nodeImages(folder).toJpeg(...request),
    },
    assets: nodeAssets(),
    store: standIn(),
    appVersion: '1.0.0',
    now: () => new Date((nowMs += 1000)).toISOString(),
    newId: () => v7(),
  };
}

/** An entitled core on real SQLite and real files. Opening the same folder again is a restart. */
export async function testCore(folder = scratchFolder(), devices = {}) {
  const core = await openCore({ ...testDevices(folder), ...devices });
  // Tests cannot cut the power, so they need not wait for the disk.
  await core.database((sql) => sql.exec('PRAGMA synchronous = OFF'));
  await setEntitled(core, true);
  return Object.assign(core, { folder });
}

/** The app's folder as a kill at this moment would leave it. */
export function copyOfApp(folder) {
  const copy = scratchFolder();
  fs.cpSync(folder, copy, { recursive: true });
  return copy;
}

export const ENOSPC = new Error('write failed: ENOSPC (No space left on device)');

/** A copy of the installed app that calls `onWrite` before each write to a file or the database. */
export async function watchedApp(installed, onWrite) {
  const folder = copyOfApp(installed);
  const { sql, files } = testDevices(folder);
  let [watching, made] = [false, 0];
  const watched =
    (write) =>
    async (...args) => {
      if (watching && args[0] !== 'ROLLBACK') onWrite(folder);
      return write(...args);
    };
  const create = async (file) => {
    const sink = await files.create(file);
    return { write: watched(sink.write), close: watched(sink.close) };
  };
  const core = await testCore(folder, {
    sql: { ...sql, exec: watched(sql.exec), run: watched(sql.run) },
    files: { ...files, create: watched(create), remove: watched(files.remove) },
    newId: () => `new-${String(++made).padStart(4, '0')}`,
    now: () => '2027-01-06T09:00:00.000Z',
  });
  // With no cache, a half-done transaction is in the file, and only the journal can take it back.
  await sql.exec('PRAGMA cache_size = 0');
  watching = true;
  return core;
}
