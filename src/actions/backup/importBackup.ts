import sumBy from 'lodash/sumBy';
import { copyTrench } from '@/exchange/backup/copyTrench';
import type { Backup } from '@/exchange/backup/readBackup';
import { selectEditTimes } from '@/storage/backupRows';
import { inTransaction } from '@/storage/Database';
import { writeTrench } from '@/storage/writeTrench';
import { partOf } from '@/trench/partOf';
import type { Progress } from '@/trench/Progress';
import { filePathsOf, type TrenchRecords } from '@/trench/records';
import type { Core } from '../Core';
import { importFiles } from './importFiles';
import { requireSpace } from './requireSpace';

/** What to do with a trench that this device has already. */
export type OnDuplicate = 'skip' | 'copy';

export interface ImportOutcome {
  imported: number;
  skipped: number;
}

/** A record takes up to twice its JSON in the database, and about as long as ten times in a file. */
const DATABASE_GROWTH = 2;
const RECORD_COST = 10;

function commitAll(core: Core, trenches: TrenchRecords[], progress: Progress): Promise<void> {
  return core.database(async (sql) => {
    await inTransaction(sql, async () => {
      for (const [index, records] of trenches.entries()) {
        await writeTrench(sql, records, undefined, () => progress(index / trenches.length));
      }
    });
    core.state.setState(({ revision }) => ({ revision: revision + 1 }));
  });
}

async function importNow(
  core: Core,
  backup: Backup,
  onDuplicate: OnDuplicate,
  progress: Progress,
): Promise<ImportOutcome> {
  const present = await core.database(selectEditTimes);
  const chosen = backup.trenches.filter(
    ({ trench }) => onDuplicate === 'copy' || !present.has(trench.id),
  );
  const outcome = { imported: chosen.length, skipped: backup.trenches.length - chosen.length };
  if (chosen.length === 0) return outcome;
  const fileBytes = sumBy(
    chosen.flatMap(filePathsOf),
    (path) => backup.entries.get(path)?.size ?? 0,
  );
  await requireSpace(core, fileBytes + backup.dataBytes * DATABASE_GROWTH);

  const totalBytes = fileBytes + backup.dataBytes * RECORD_COST;
  let doneBytes = 0;
  const onBytes = (count: number): Promise<void> =>
    progress(Math.min((doneBytes += count), fileBytes) / totalBytes);
  const files = await importFiles(core, backup, onBytes);
  try {
    const ready: TrenchRecords[] = [];
    for (const records of chosen) {
      const isCopy = present.has(records.trench.id);
      const own = isCopy ? await copyTrench(records, core.newId, () => onBytes(0)) : records;
      ready.push(await files.store(own));
    }
    await commitAll(core, ready, partOf(progress, fileBytes / totalBytes, 1));
  } catch (error) {
    await files.discard();
    throw error;
  }
  return outcome;
}

/** Two imports at once would each take the same ids and file names to be free. */
const lastImport = new WeakMap<Core, Promise<unknown>>();

/**
 * Adds all of the backup or none of it, and never changes what is here. Files come first, under
 * names that no record has; one transaction then makes them count. It needs no subscription.
 */
export function importBackup(
  core: Core,
  backup: Backup,
  onDuplicate: OnDuplicate,
  progress: Progress,
): Promise<ImportOutcome> {
  const run = (): Promise<ImportOutcome> => importNow(core, backup, onDuplicate, progress);
  const outcome = Promise.resolve(lastImport.get(core)).then(run, run);
  lastImport.set(core, outcome);
  return outcome;
}
