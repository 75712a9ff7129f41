import truncate from 'lodash/truncate';
import { refusal } from '@/i18n/Refusal';
import { attachmentTexts } from '@/i18n/texts';
import type { ByteSource, PickedFile } from '@/storage/Files';
import { readPicture, reencode, withPicked } from '@/storage/picture/readPicture';
import { isPdf, PDF_HEADER_BYTES, type PictureHeader } from '@/storage/picture/sniff';
import { putRow, rowById } from '@/trench/edits/rows';
import { limits } from '@/trench/limits';
import type { Progress } from '@/trench/Progress';
import type { Tables } from '@/trench/records';
import type { Attachment } from '@/trench/schema';
import { underlayOf } from '@/trench/underlay';
import { addFileRecord } from './addFileRecord';
import type { Core } from './Core';
import { deleteRecord, saving } from './records';
import { changeTrench, requireEntitlement } from './writePath';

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

/** A PDF is kept byte for byte. A picture is re-encoded without metadata, like a photo. */
export async function addAttachment(
  core: Core,
  trenchId: string,
  picked: PickedFile,
  details: AttachmentDetails,
  progress?: Progress,
): Promise<Attachment> {
  requireEntitlement(core);
  function add(
    bytes: Uint8Array | ByteSource,
    ending: string,
    mimeType: string,
  ): Promise<Attachment> {
    const file = { filePath: `attachments/${core.newId()}.${ending}`, bytes, progress };
    return addFileRecord(core, trenchId, 'attachments', file, (records, stored, stamp) =>
      putRow(records, 'attachments', { ...details, ...stored, mimeType }, stamp),
    );
  }
  async function addIfPdf(source: ByteSource): Promise<Attachment | undefined> {
    const head = await source.read(0, Math.min(source.size, PDF_HEADER_BYTES));
    return isPdf(head) ? add(source, 'pdf', PDF_TYPE) : undefined;
  }
  const pdf = await withPicked(picked, addIfPdf, progress);
  if (pdf) return pdf;
  const picture = await readPicture(picked, 'notAnAttachment');
  const options = { maxEdgePx: longestEdgePx(picture), quality: PLAN_QUALITY, progress };
  return add(await reencode(core.images, picture, options), 'jpg', 'image/jpeg');
}

/** Takes back an attachment that was just added. If nothing came after it, it leaves no trace. */
export async function withdrawAttachment(core: Core, trenchId: string, id: string): Promise<void> {
  const isIn = ({ attachments }: Tables): boolean => attachments.some((row) => row.id === id);
  const records = await changeTrench(core, trenchId, (loaded) => {
    const step = loaded.undoSteps.at(-1);
    if (!step || isIn(step.before) || !isIn(loaded.records)) return loaded;
    return { records: step.before, undoSteps: loaded.undoSteps.slice(0, -1), redoSteps: [] };
  });
  if (isIn(records)) await deleteRecord(core, trenchId, 'attachments', id);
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

/** Lays the picture under the plan, in place of any other. With no pins it is taken up again. */
export const pinAttachment = saving(
  'attachments',
  (before, { id, underlay }: Pick<Attachment, 'id' | 'underlay'>, stamp) => {
    const attachment = { ...rowById(before, 'attachments', id), underlay };
    if (underlay && !underlayOf(before, attachment)) {
      throw refusal(attachmentTexts, (t) => t.pinsTooClose);
    }
    const others = before.attachments.filter((row) => underlay && row.underlay && row.id !== id);
    return [...others.map((row) => ({ ...row, underlay: undefined })), attachment].reduce(
      (records, row) => putRow(records, 'attachments', row, stamp),
      before,
    );
  },
);
