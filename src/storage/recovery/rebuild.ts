import * as z from 'zod';
import { mapTables, type AnyRow, type TrenchRecords } from '@/trench/records';
import type { Trench } from '@/trench/schema';
import { recordCount, soundPart } from '@/trench/soundPart';
import { fromVersion1 } from '@/trench/version1';
import { unlessDamaged } from '../damage';
import { inTransaction } from '../Database';
import type { Files } from '../Files';
import { migrate } from '../migrate';
import { selectPreferenceBodies, Unchecked, writePreferenceBody } from '../preferenceRows';
import type { Sql } from '../Sql';
import { markCopied } from '../trenchRows';
import { writeTrench } from '../writeTrench';
import { salvage, type Salvaged } from './salvage';
import {
  listCopies,
  PREFERENCES,
  readCopy,
  removeCopies,
  writeCopy,
  type TrenchCopy,
} from './secondCopy';

export const RECOVERIES_KEY = 'recoveries';

/** What became of each trench that the database had lost, in whole or in part. */
export const recoveriesSchema = z.array(
  z.object({
    /** Absent when nothing of it could be read. */
    name: z.string().optional(),
    /** When the second copy that it came from was made. */
    copiedAt: z.string().optional(),
    /** Nothing that was recorded is missing. */
    isWhole: z.boolean(),
    /** How many records are known to be lost. */
    lost: z.number(),
  }),
);

export type Recovery = z.infer<typeof recoveriesSchema>[number];

/** The copy's records, with what the database still had of the edits made since. */
function combined(
  trench: Trench,
  salvaged: Salvaged,
  copy: TrenchRecords | undefined,
): TrenchRecords {
  const deleted = new Set(salvaged.rows.deletions.map(({ id }) => id));
  const rows = mapTables((table) => {
    const older: readonly AnyRow[] = copy?.[table].filter(({ id }) => !deleted.has(id)) ?? [];
    return [...new Map([...older, ...salvaged.rows[table]].map((row) => [row.id, row])).values()];
  });
  return { ...rows, trench };
}

function recover(
  id: string,
  salvaged: Salvaged | undefined,
  copy: TrenchCopy | undefined,
  now: string,
): { records?: TrenchRecords; recovery?: Recovery } {
  const { editNo = Infinity } = salvaged ?? {};
  if (
    copy &&
    (!salvaged || editNo < copy.editNo || (editNo === copy.editNo && !salvaged.isWhole))
  ) {
    const { records, savedAt: copiedAt } = copy;
    return {
      records,
      recovery: { name: records.trench.name, copiedAt, isWhole: editNo === copy.editNo, lost: 0 },
    };
  }
  if (!salvaged) return { recovery: { isWhole: false, lost: 0 } };
  const nameless = {
    id,
    name: '?',
    purpose: 'other',
    status: 'open',
    createdAt: now,
    updatedAt: now,
  } as const;
  const trench = salvaged.trench ?? copy?.records.trench ?? nameless;
  if (salvaged.isWhole && !salvaged.isVersion1) return { records: { ...salvaged.rows, trench } };

  const all = combined(trench, salvaged, copy?.records);
  const sound = soundPart(all);
  const fromCopy = recordCount(all) - recordCount({ ...salvaged.rows, trench });
  const lost =
    Math.max(0, salvaged.unreadable - fromCopy) +
    Math.max(0, recordCount(all) - recordCount(sound));
  const recovery = { name: trench.name, copiedAt: copy?.savedAt, isWhole: false, lost };
  return {
    records: salvaged.isVersion1 ? soundPart(fromVersion1(sound)) : sound,
    recovery: salvaged.isWhole && lost === 0 ? undefined : recovery,
  };
}

/**
 * Makes the database anew from what it still holds, the second copies and the trenches in memory.
 * All of that is in new second copies before the old database goes, so a kill or a full disk on
 * the way loses nothing, and the next start goes on from there.
 */
export async function rebuild(
  { sql, files }: { sql: Sql; files: Files },
  inMemory: ReadonlyMap<string, { records: TrenchRecords }>,
  now: string,
): Promise<Recovery[]> {
  const [salvaged, copies] = [await salvage(sql), await listCopies(files)];
  const preferenceCopies = copies.get(PREFERENCES);
  copies.delete(PREFERENCES);
  const stored = await unlessDamaged(() => selectPreferenceBodies(sql));
  const isLost = !stored || Object.keys(stored).length === 0;
  const preferences =
    (isLost ? await readCopy<typeof stored>(files, preferenceCopies) : stored) ?? {};

  const recoveries =
    new Unchecked(preferences[RECOVERIES_KEY] ?? '[]').read(recoveriesSchema) ?? [];
  const trenches: TrenchCopy[] = [];
  for (const id of new Set([...salvaged.keys(), ...copies.keys(), ...inMemory.keys()])) {
    const copy = await readCopy<TrenchCopy>(files, copies.get(id));
    const known = inMemory.get(id);
    const { records, recovery } = known
      ? { ...known, recovery: undefined }
      : recover(id, salvaged.get(id), copy, now);
    // A rebuild that was cut short may have told of this one already.
    const isTold = !!copy?.isRebuilt && recoveries.some(({ name }) => name === recovery?.name);
    if (recovery && !isTold) recoveries.push(recovery);
    const editNo =
      Math.max(Number(salvaged.get(id)?.editNo) || 0, copies.get(id)?.[0]?.number ?? 0) + 1;
    if (records)
      trenches.push({ savedAt: recovery?.copiedAt ?? now, editNo, records, isRebuilt: true });
  }

  preferences[RECOVERIES_KEY] = JSON.stringify(recoveries);
  const number = (preferenceCopies?.[0]?.number ?? 0) + 1;
  await writeCopy(files, { name: PREFERENCES, number }, preferences, preferenceCopies);
  for (const copy of trenches) {
    const name = copy.records.trench.id;
    await writeCopy(files, { name, number: copy.editNo }, copy, copies.get(name));
    copies.delete(name);
  }
  await removeCopies(files, [...copies.values()].flat());

  await sql.startOver();
  await migrate(sql);
  await inTransaction(sql, async () => {
    for (const { records, editNo } of trenches) {
      await writeTrench(sql, records);
      await markCopied(sql, records.trench.id, editNo);
    }
    for (const [key, body] of Object.entries(preferences))
      await writePreferenceBody(sql, key, body);
  });
  return recoveries;
}
