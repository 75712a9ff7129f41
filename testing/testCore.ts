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
