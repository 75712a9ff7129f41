import { fileTables } from '@/exchange/backup/format';
import { isIntact } from '@/exchange/backup/packFiles';
import { readBackup, type Backup } from '@/exchange/backup/readBackup';
import { listedFault } from '@/exchange/backup/unpackFile';
import type { PickedFile } from '@/storage/Files';
import { selectTrench, selectTrenchStates } from '@/storage/trenchRows';
import { differingRecords, type Differing } from '@/trench/merge/differing';
import { merge, type Merge } from '@/trench/merge/merge';
import { partOf } from '@/trench/partOf';
import type { Progress } from '@/trench/Progress';
import { tables, type TrenchRecords } from '@/trench/records';
import type { Core } from '../Core';
import { namedFiles, troublesAmong, type FileTrouble } from './fileTroubles';

/** What a backup has of a trench that this device has too. */
export interface Comparison extends Omit<Merge, 'records'> {
  /** There are records or files to add. */
  hasNew: boolean;
  differing: Differing[];
  /** This device has records that the backup's copy lacks. */
  hasOwnWork: boolean;
  /** The photos and attachments that are new here. */
  newFileIds: ReadonlySet<string>;
  /** Those that are missing or damaged here, and that the backup has whole. */
  mendedFileIds: ReadonlySet<string>;
}

export interface BackupPreview {
  backup: Backup;
  /** By the trench's id. */
  duplicates: ReadonlyMap<string, Comparison>;
  troubles: FileTrouble[];
  /** Lets go of the picked file. Call it once the import is done or declined. */
  close(): Promise<void>;
}

/** Nothing when this device lacks the trench. */
export async function compare(
  core: Core,
  { entries }: Backup,
  theirs: TrenchRecords,
  pause: () => Promise<void>,
): Promise<Comparison | undefined> {
  const ours = await core.database((sql) => selectTrench(sql, theirs.trench.id, pause));
  if (!ours) return undefined;
  const { records, ...merged } = merge(ours, theirs, core.newId);
  const [newFileIds, mendedFileIds] = [new Set<string>(), new Set<string>()];
  for (const table of fileTables) {
    for (const { id } of records[table].slice(ours[table].length)) newFileIds.add(id);
    const own = new Map(ours[table].map((record) => [record.id, record]));
    for (const record of theirs[table]) {
      await pause();
      if (!own.has(record.id) || listedFault(record, entries.get(record.filePath))) continue;
      if (!(await isIntact(core.files, own.get(record.id)!, pause))) mendedFileIds.add(record.id);
    }
  }
  await pause();
  const theirIds = new Set(tables.flatMap((table) => theirs[table].map(({ id }) => id)));
  const hasOwnWork = tables.some((table) => ours[table].some(({ id }) => !theirIds.has(id)));
  const differing = differingRecords(ours, theirs);
  const hasNew = merged.added.length + mendedFileIds.size > 0;
  return { ...merged, hasNew, differing, hasOwnWork, newFileIds, mendedFileIds };
}

/** Reads and checks a backup, and changes nothing. */
export async function previewBackup(
  core: Core,
  picked: PickedFile,
  progress: Progress,
): Promise<BackupPreview> {
  const source = await picked.open(progress).catch((error: unknown) => {
    picked.release?.();
    throw error;
  });
  const close = (): Promise<void> => source.close().finally(() => picked.release?.());
  try {
    const backup = await readBackup(source, partOf(progress, 0, 0.8));
    const { trenches, entries } = backup;
    const here = await core.database(selectTrenchStates);
    const duplicates = new Map<string, Comparison>();
    for (const [index, theirs] of trenches.entries()) {
      const pause = (): Promise<void> => progress(0.8 + (0.2 * index) / trenches.length);
      const comparison = here.has(theirs.trench.id) && (await compare(core, backup, theirs, pause));
      if (comparison) duplicates.set(theirs.trench.id, comparison);
    }
    const troubles = troublesAmong(trenches.flatMap(namedFiles), (record) =>
      listedFault(record, entries.get(record.filePath)),
    );
    return { backup, duplicates, troubles, close };
  } catch (error) {
    await close();
    throw error;
  }
}
