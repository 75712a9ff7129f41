import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import type { Backup } from '@/exchange/backup/readBackup';
import { refusal } from '@/i18n/Refusal';
import { refusalTexts } from '@/i18n/texts';
import { inTransaction } from '@/storage/Database';
import { queue } from '@/storage/queue';
import type { Sql } from '@/storage/Sql';
import { selectTrenchStates } from '@/storage/trenchRows';
import { writeTrench } from '@/storage/writeTrench';
import { revise } from '@/trench/edits/rows';
import { settled } from '@/trench/edits/settled';
import { requireSound } from '@/trench/integrity';
import { merge, withCredits } from '@/trench/merge/merge';
import { rekeyedRow } from '@/trench/merge/rekeyed';
import { partOf } from '@/trench/partOf';
import { ROWS_PER_PAUSE, type Progress } from '@/trench/Progress';
import { filePathsOf, mapTables, tables, type AnyRow, type TrenchRecords } from '@/trench/records';
import type { StoredFile } from '@/trench/schema';
import { withNoSteps, type Core, type LoadedTrench } from '../Core';
import { firmIn } from '../firm';
import { loadTrench } from '../readTrench';
import { releaseFiles } from '../releaseFiles';
import type { FileTrouble } from './fileTroubles';
import { importFiles } from './importFiles';
import { compare, type Comparison } from './previewBackup';
import { requireSpace } from './requireSpace';

/** What to do with a trench that this device has already. */
export type OnDuplicate = 'skip' | 'copy' | 'add';

export interface ImportOutcome {
  imported: number;
  skipped: number;
  /** The trenches that had something added. */
  merged: { name: string; comparison: Comparison }[];
  troubles: FileTrouble[];
}

/** A record takes up to twice its JSON in the database, and about as long as ten times in a file. */
const DATABASE_GROWTH = 2;
const RECORD_COST = 10;

/** A trench of the backup's on its way in. With `comparison` it is added to the one here. */
interface Incoming {
  records: TrenchRecords;
  comparison?: Comparison;
}

/** The same trench under new ids, marked as a copy. It shares no past with any other. */
async function copyOf(
  core: Core,
  records: TrenchRecords,
  pause: () => Promise<void>,
): Promise<TrenchRecords> {
  const ids = new Map<string, string>();
  const idFor = (id: string): string => ids.get(id) ?? ids.set(id, core.newId()).get(id)!;
  const trench = { ...records.trench, id: idFor(records.trench.id), copiedAt: core.now() };
  const copy = new Map(tables.map((table) => [table, [] as AnyRow[]]));
  for (const table of tables.filter((name) => name !== 'deletions')) {
    for (const row of records[table]) {
      const count = copy.get(table)!.push(rekeyedRow(table, row, idFor));
      if (count % ROWS_PER_PAUSE === 0) await pause();
    }
  }
  return { ...mapTables((table) => copy.get(table)!), trench };
}

/** Leaves out the photos and attachments whose files need no unpacking. */
function withWantedFiles(records: TrenchRecords, comparison: Comparison): TrenchRecords {
  const isWanted = ({ id }: { id: string }): boolean =>
    comparison.newFileIds.has(id) || comparison.mendedFileIds.has(id);
  return {
    ...records,
    photos: records.photos.filter(isWanted),
    attachments: records.attachments.filter(isWanted),
  };
}

/** The trench as it stands now, with what is new in theirs, and their files in place of broken ones. */
function withWhatIsNew(
  core: Core,
  ours: TrenchRecords,
  { records: theirs, comparison }: Required<Incoming>,
  { exportedBy }: Backup['manifest'],
): TrenchRecords {
  const whole = new Map([...theirs.photos, ...theirs.attachments].map((row) => [row.id, row]));
  function mend<R extends StoredFile & { id: string }>(row: R): R {
    const other = comparison.mendedFileIds.has(row.id) ? whole.get(row.id) : undefined;
    if (!other || other.damaged) return row;
    const file = pick(other, 'filePath', 'sizeBytes', 'crc32', 'mimeType');
    return { ...row, ...file, sha256: other.sha256, damaged: undefined };
  }
  const { records, added } = merge(ours, theirs, core.newId);
  const ownWork = comparison.hasOwnWork ? firmIn(core.state.getState()) : undefined;
  const trench = added.length ? withCredits(records.trench, [exportedBy, ownWork]) : records.trench;
  const files = {
    photos: revise(records.photos, mend),
    attachments: revise(records.attachments, mend),
  };
  return settled({ ...records, ...files, trench: { ...trench, updatedAt: core.now() } }, ours);
}

/**
 * One transaction for all. A trench that is added to loses its undo steps, as going back to one
 * would delete the colleague's records.
 */
async function commitAll(
  core: Core,
  sql: Sql,
  backup: Backup,
  incoming: Incoming[],
  progress: Progress,
): Promise<void> {
  const changes: { before?: LoadedTrench; after: LoadedTrench }[] = [];
  for (const { records: theirs, comparison } of incoming) {
    const before = comparison && (await loadTrench(core, sql, theirs.trench.id));
    if (comparison && !before) throw refusal(refusalTexts, (t) => t.trenchGone);
    const records = before
      ? withWhatIsNew(core, before.records, { records: theirs, comparison }, backup.manifest)
      : theirs;
    if (before) requireSound(records, before.records);
    changes.push({ before, after: withNoSteps(records) });
  }
  await inTransaction(sql, async () => {
    for (const [index, { before, after }] of changes.entries()) {
      const pause = (): Promise<void> => progress(index / changes.length);
      await writeTrench(sql, after.records, before?.records, pause);
    }
  });
  const loaded = changes.filter(({ before }) => before);
  core.state.setState(({ trenches, revision }) => ({
    trenches: new Map([
      ...trenches,
      ...loaded.map(({ after }) => [after.records.trench.id, after] as const),
    ]),
    revision: revision + 1,
  }));
  for (const { before, after } of loaded) await releaseFiles(core, before!, after);
}

async function importNow(
  core: Core,
  backup: Backup,
  choose: (trenchId: string) => OnDuplicate,
  progress: Progress,
): Promise<ImportOutcome> {
  const present = await core.database(selectTrenchStates);
  const pause = (): Promise<void> => progress(0);
  const incoming: Incoming[] = [];
  for (const records of backup.trenches) {
    const choice = present.has(records.trench.id) ? choose(records.trench.id) : undefined;
    const comparison = choice === 'add' && (await compare(core, backup, records, pause));
    if (choice === 'copy') incoming.push({ records: await copyOf(core, records, pause) });
    else if (comparison) {
      if (!comparison.hasNew) continue;
      incoming.push({ records: withWantedFiles(records, comparison), comparison });
    } else if (choice !== 'skip') incoming.push({ records });
  }
  const merged = incoming.flatMap(({ records, comparison }) =>
    comparison ? { name: records.trench.name, comparison } : [],
  );
  const skipped = backup.trenches.length - incoming.length;
  const counts = { imported: incoming.length - merged.length, skipped, merged };
  if (incoming.length === 0) return { ...counts, troubles: [] };

  const fileBytes = sumBy(
    incoming.flatMap(({ records }) => filePathsOf(records)),
    (path) => backup.entries.get(path)?.size ?? 0,
  );
  await requireSpace(core, fileBytes + backup.dataBytes * DATABASE_GROWTH);
  const totalBytes = fileBytes + backup.dataBytes * RECORD_COST;
  let doneBytes = 0;
  const files = await importFiles(core, backup, (count) =>
    progress(Math.min((doneBytes += count), fileBytes) / totalBytes),
  );
  try {
    for (const each of incoming) each.records = await files.store(each.records);
    const rest = partOf(progress, fileBytes / totalBytes, 1);
    await core.database((sql) => commitAll(core, sql, backup, incoming, rest));
  } catch (error) {
    await files.discard();
    throw error;
  }
  return { ...counts, troubles: files.troubles };
}

/** Two imports at once would each take the same ids and file names to be free. */
const turn = queue();

/**
 * Adds all that was chosen or none of it, and overwrites nothing. Files come first, under names
 * that no record has; one transaction then makes them count. It needs no subscription.
 */
export function importBackup(
  core: Core,
  backup: Backup,
  choose: (trenchId: string) => OnDuplicate,
  progress: Progress,
): Promise<ImportOutcome> {
  return turn(() => importNow(core, backup, choose, progress));
}
