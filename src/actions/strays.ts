import partition from 'lodash/partition';
import { say } from '@/i18n/language';
import { stepTexts } from '@/i18n/texts';
import { checksum } from '@/storage/storeFile';
import { putRow } from '@/trench/edits/rows';
import type { Progress } from '@/trench/Progress';
import { PDF_TYPE } from './attachments';
import type { Core } from './Core';
import { heldPaths } from './releaseFiles';
import { adoptPhotos } from './photos/capture';
import { editTrench, requireEntitlement } from './writePath';

// A stray is a stored file that no record names, as after damage to the database.

export const isStrayPdf = (path: string): boolean => path.endsWith('.pdf');

function settle(core: Core, paths: readonly string[]): void {
  core.state.setState(({ strayPaths }) => ({
    strayPaths: strayPaths.filter((path) => !paths.includes(path)),
  }));
}

/** An import may have given a stray its record back since the sweep. */
async function stillStray(core: Core, paths: readonly string[]): Promise<string[]> {
  const held = await heldPaths(core);
  return paths.filter((path) => !held.has(path));
}

async function adoptAttachment(
  core: Core,
  trenchId: string,
  filePath: string,
  progress: Progress,
): Promise<void> {
  const source = await core.files.open(filePath);
  if (!source) return;
  const crc32 = await checksum(source, (_, fraction) => progress(fraction)).finally(source.close);
  const mimeType = isStrayPdf(filePath) ? PDF_TYPE : 'image/jpeg';
  const row = {
    kind: 'other',
    title: '',
    filePath,
    sizeBytes: source.size,
    crc32,
    mimeType,
  } as const;
  await editTrench(core, trenchId, {
    apply: (records, stamp) => putRow(records, 'attachments', row, stamp),
    name: () => say(stepTexts, (t) => t.add(t.noun.attachments)),
  });
}

/** Attachments become the trench's at once. Photos wait in its inbox for their points. */
export async function adoptStrays(
  core: Core,
  trenchId: string,
  paths: readonly string[],
  progress: Progress,
): Promise<void> {
  requireEntitlement(core);
  const [attachments, photos] = partition(await stillStray(core, paths), (path) =>
    path.startsWith('attachments/'),
  );
  for (const path of attachments) {
    await adoptAttachment(core, trenchId, path, progress);
    settle(core, [path]);
  }
  await adoptPhotos(core, trenchId, photos);
  settle(core, paths);
}

export async function deleteStrays(core: Core, paths: readonly string[]): Promise<void> {
  for (const path of await stillStray(core, paths)) await core.files.remove(path);
  settle(core, paths);
}

/** Gives the ZIP's path. It needs no subscription. */
export async function packStrays(
  core: Core,
  paths: readonly string[],
  fileName: string,
  progress: Progress,
): Promise<string> {
  const { writeZip } = await import('@/exchange/zip/writeZip');
  const inputs = paths.map((name) => ({ name, size: 0, open: () => core.files.open(name) }));
  await writeZip(core.files, `outbox/${fileName}`, inputs, progress);
  return `outbox/${fileName}`;
}
