import { say } from '@/i18n/language';
import { refusal } from '@/i18n/Refusal';
import { mergeTexts, refusalTexts } from '@/i18n/texts';
import type { Files } from '@/storage/Files';
import { COPY_CHUNK_BYTES, fillFile, readChunk } from '@/storage/storeFile';
import { join } from '@/trench/merge/join';
import type { Merge } from '@/trench/merge/merge';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import type { StoredFile } from '@/trench/schema';
import { withNoSteps, type Core } from '../Core';
import { readTrench } from '../readTrench';
import { renewCopies } from '../recovery';
import { announceFiles } from '../releaseFiles';
import { deleteTrench } from '../trenches';
import { changeTrench, editTrench, requireEntitlement } from '../writePath';

/** A missing file stays missing. */
async function copyFile(files: Files, from: string, to: string): Promise<void> {
  const source = await files.open(from);
  if (!source) return;
  await fillFile(
    files,
    to,
    async (sink) => {
      for (let at = 0; at < source.size; at += COPY_CHUNK_BYTES) {
        await sink.write(await readChunk(source, at, COPY_CHUNK_BYTES));
      }
    },
    // The other trench may be deleted a moment later.
    { flush: true },
  ).finally(source.close);
}

async function requireTrench(core: Core, trenchId: string): Promise<TrenchRecords> {
  const records = await readTrench(core, trenchId);
  if (!records) throw refusal(refusalTexts, (t) => t.trenchGone);
  return records;
}

/** Adds the other trench's records and files as one edit, and leaves that trench as it is. */
export async function joinTrenches(
  core: Core,
  { trenchId, otherId, pointId }: { trenchId: string; otherId: string; pointId?: string },
  progress: Progress,
): Promise<Merge> {
  requireEntitlement(core);
  const [ours, other] = [await requireTrench(core, trenchId), await requireTrench(core, otherId)];
  const planned = join(ours, other, pointId, core.newId).records;
  const paths = new Map(
    (['photos', 'attachments'] as const).flatMap((table) =>
      planned[table].slice(ours[table].length).map(({ filePath }) => {
        const extension = /\.\w+$/.exec(filePath)?.[0] ?? '';
        return [filePath, `${table}/${core.newId()}${extension}`] as const;
      }),
    ),
  );
  const copied = <R extends StoredFile>(rows: readonly R[]): R[] =>
    rows.flatMap((row) =>
      paths.has(row.filePath) ? { ...row, filePath: paths.get(row.filePath)! } : [],
    );
  const theirs = { ...other, photos: copied(other.photos), attachments: copied(other.attachments) };
  try {
    await announceFiles(core, [...paths.values()]);
    for (const [index, [from, to]] of [...paths].entries()) {
      await progress(index / paths.size);
      await copyFile(core.files, from, to);
    }
    let joined!: Merge;
    await editTrench(core, trenchId, {
      apply: (records, { newId }) => (joined = join(records, theirs, pointId, newId)).records,
      name: () => say(mergeTexts, (t) => t.joinStep(other.trench.name)),
    });
    return joined;
  } catch (error) {
    for (const path of paths.values()) await core.files.remove(path).catch(() => undefined);
    throw error;
  }
}

/** From now on the joined trench holds the only copy, so the join must not be undone. */
export async function deleteJoined(core: Core, trenchId: string, otherId: string): Promise<void> {
  await changeTrench(core, trenchId, ({ records }) => withNoSteps(records));
  await renewCopies(core);
  await deleteTrench(core, otherId);
}
