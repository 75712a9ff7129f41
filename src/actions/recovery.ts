import isEqual from 'lodash/isEqual';
import type { Files } from '@/storage/Files';
import { isStorageFull } from '@/storage/isStorageFull';
import { selectPreferenceBodies } from '@/storage/preferenceRows';
import { queue } from '@/storage/queue';
import { RECOVERIES_KEY, recoveriesSchema, type Recovery } from '@/storage/recovery/rebuild';
import {
  listCopies,
  PREFERENCES,
  readCopy,
  writeCopy,
  type CopyFile,
  type TrenchCopy,
} from '@/storage/recovery/secondCopy';
import type { Sql } from '@/storage/Sql';
import { writeFile } from '@/storage/storeFile';
import { markCopied, selectEditNos, selectTrench } from '@/storage/trenchRows';
import type { Core } from './Core';
import { inboxPreference } from './photos/inbox';
import type { Preference } from './preferences';

/** Kept until the user has read it. */
export const recoveriesPreference: Preference<Recovery[]> = {
  key: RECOVERIES_KEY,
  fallback: [],
  schema: recoveriesSchema,
};

async function renewPreferences(sql: Sql, files: Files, earlier?: CopyFile[]): Promise<void> {
  const bodies = await selectPreferenceBodies(sql);
  // An old list of waiting photos would mislead. Their files are offered as strays.
  delete bodies[inboxPreference.key];
  if (isEqual(bodies, await readCopy(files, earlier))) return;
  const number = (earlier?.[0]?.number ?? 0) + 1;
  await writeCopy(files, { name: PREFERENCES, number }, bodies, earlier);
}

async function renewNow(core: Core): Promise<void> {
  const { files } = core;
  const [listed, editNos] = await core.database(async (sql) => {
    const copies = await listCopies(files);
    await renewPreferences(sql, files, copies.get(PREFERENCES));
    return [copies, await selectEditNos(sql)] as const;
  });
  for (const [name, seen] of editNos) {
    const earlier = listed.get(name);
    if (seen.copiedNo === seen.editNo && earlier?.[0]?.number === seen.editNo) continue;
    // A turn each, so that recording never waits for more than one.
    await core.database(async (sql) => {
      const { editNo, copiedNo } = (await selectEditNos(sql, name)).get(name) ?? {};
      const loaded = core.state.getState().trenches.get(name);
      const records = loaded?.records ?? (await selectTrench(sql, name));
      // It may have been deleted since, or rebuilt with a new copy.
      if (!records || !editNo || copiedNo !== seen.copiedNo) return;
      const copy: TrenchCopy = { savedAt: core.now(), editNo, records };
      await writeCopy(files, { name, number: editNo }, copy, earlier);
      await markCopied(sql, name, editNo);
    });
  }
}

const renewals = queue();

/** Renews the second copy of each trench that has changed, and of the preferences. */
export const renewCopies = (core: Core): Promise<void> => renewals(() => renewNow(core));

const RESERVE_PATH = 'reserve/space';
const RESERVE_BYTES = 1 << 20;

/** SQLite needs room even to delete, so some is held back for that. */
export async function holdReserve({ files }: Core): Promise<void> {
  const held = await files.open(RESERVE_PATH);
  await held?.close();
  if (held?.size !== RESERVE_BYTES)
    await writeFile(files, RESERVE_PATH, new Uint8Array(RESERVE_BYTES));
}

/** Runs a deletion. On a full disk it tries again after freeing the reserve, the cache and then `more`. */
export async function makingRoom<Result>(
  { files }: Core,
  deletion: () => Promise<Result>,
  more: readonly string[] = [],
): Promise<Result> {
  for (const spare of [[RESERVE_PATH], ['cache'], more]) {
    try {
      return await deletion();
    } catch (error) {
      if (!isStorageFull(error)) throw error;
      for (const path of spare) await files.remove(path);
    }
  }
  return deletion();
}
