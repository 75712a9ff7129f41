import truncate from 'lodash/truncate';
import type { PickedFile } from '@/storage/Files';
import { readPicture, reencode, withPicked } from '@/storage/picture/readPicture';
import { isPdf, PDF_HEADER_BYTES, type PictureHeader } from '@/storage/picture/sniff';
import { storeFile } from '@/storage/storeFile';
import { putRow, rowById } from '@/trench/edits/rows';
import { limits } from '@/trench/limits';
import type { Progress } from '@/trench/Progress';
import type { Attachment, StoredFile } from '@/trench/schema';
import { addFileRecord } from './addFileRecord';
import type { Core } from './Core';
import { saving } from './records';
import { requireEntitlement } from './writePath';

export const PDF_TYPE = 'application/pdf';
/** Higher than a photo's, because a plan is thin lines and small print. */
const PLAN_QUALITY = 0.92;

export type AttachmentDetails = Pick<Attachment, 'kind' | 'title'>;

/** A first title: the file's name without its ending. */
export function titleFrom(fileName: string): string {
  const stem = fileName.normalize('NFC').replace(/\.[a-z]\w{1,4}$/i, '');
  return truncate(stem.trim(), { length: limits.labelChars / 2, omission: '…' });
}

function longestEdgePx({ widthPx, heightPx }: PictureHeader): number {
  const scale = Math.sqrt((limits.attachmentMegapixels * 1_000_000) / (widthPx * heightPx));
  return Math.floor(Math.max(widthPx, heightPx) * Math.min(1, scale));
}

async function storeAttachment(
  core: Core,
  picked: PickedFile,
  progress?: Progress,
): Promise<StoredFile & Pick<Attachment, 'mimeType'>> {
  const stem = `attachments/${core.newId()}`;
  const pdf = await withPicked(picked, async (source) =>
    isPdf(await source.read(0, Math.min(source.size, PDF_HEADER_BYTES)))
      ? storeFile(core.files, `${stem}.pdf`, source, progress)
      : undefined,
  );
  if (pdf) return { ...pdf, mimeType: PDF_TYPE };
  const picture = await readPicture(picked, 'notAnAttachment');
  const options = { maxEdgePx: longestEdgePx(picture), quality: PLAN_QUALITY };
  const jpeg = await reencode(core.images, picture, options);
  const stored = await storeFile(core.files, `${stem}.jpg`, jpeg, progress);
  return { ...stored, mimeType: 'image/jpeg' };
}

/** A PDF is kept byte for byte. A picture is re-encoded without metadata, like a photo. */
export async function addAttachment(
  core: Core,
  trenchId: string,
  picked: PickedFile,
  details: AttachmentDetails,
  progress?: Progress,
): Promise<Attachment> {
  requireEntitlement(core);
  const stored = await storeAttachment(core, picked, progress);
  return addFileRecord(core, trenchId, 'attachments', stored, (records, stamp) =>
    putRow(records, 'attachments', { ...details, ...stored }, stamp),
  );
}

export const editAttachment = saving(
  'attachments',
  (records, input: AttachmentDetails & { id: string }, stamp) =>
    putRow(
      records,
      'attachments',
      { ...rowById(records, 'attachments', input.id), ...input },
      stamp,
    ),
);
