import * as z from 'zod';
import type { FactNames, Kind, Loss } from '../Kind';
import { anchorPosition } from '../layout';
import { limits } from '../limits';
import { anchorSchema, id, inTrench, label, note, positionSchema, time } from './fields';

/** Size and checksums are taken as the file is stored, so a backup need not compute them. */
const storedFileSchema = z.object({
  filePath: z.string().min(1),
  sizeBytes: z.int().min(0),
  crc32: z.int().min(0),
  sha256: z.string().length(64).optional(),
  /** The file came in a backup, and was not the one that these checksums were taken of. */
  damaged: z.boolean().optional(),
});

const fileFacts: FactNames<StoredFile> = {
  filePath: 'file',
  sizeBytes: null,
  crc32: null,
  sha256: null,
  damaged: 'damaged',
};

/** A spot on a picture, as shares of its width and height from the top left. */
const spot = z.object({ x: z.number().min(0).max(1), y: z.number().min(0).max(1) });

/** An arrow points `from` its tail `to` its head. A ring goes round `from` and through `to`. */
const markSchema = z.object({ kind: z.enum(['arrow', 'ring']), from: spot, to: spot });

export const photoSchema = z.object({
  ...inTrench,
  pointId: id,
  ...storedFileSchema.shape,
  takenAt: time,
  /** The picture had no date, so `takenAt` is only when it was added. */
  undated: z.boolean().optional(),
  stage: z.enum(['open', 'covered', 'finished']).optional(),
  marks: z.array(markSchema).max(limits.listEntries).optional(),
  caption: note.optional(),
});

export const photoKind: Kind<typeof photoSchema> = {
  schema: photoSchema,
  most: limits.photos,
  references: { pointId: { to: 'points', whenGone: 'delete' } },
  facts: {
    pointId: 'point',
    ...fileFacts,
    takenAt: 'taken_at',
    undated: 'undated',
    stage: 'stage',
    marks: 'marks',
    caption: 'note',
  },
};

/** Holds a spot on the picture to the ground: to `anchor` wherever that is, else to the position. */
export const pinSchema = z.object({
  ...spot.shape,
  ...positionSchema.shape,
  anchor: anchorSchema.optional(),
});

export const attachmentSchema = z.object({
  ...inTrench,
  kind: z.enum([
    'excavation_plan',
    'locating_survey',
    'site_map',
    'test_report',
    'product_sheet',
    'other',
  ]),
  title: label,
  ...storedFileSchema.shape,
  mimeType: label,
  /** Lays the picture under the plan. */
  underlay: z
    .object({
      widthPx: z.int().min(1),
      heightPx: z.int().min(1),
      pins: z.array(pinSchema).length(2),
    })
    .optional(),
});

/** The picture stays where it lay. */
function withPinsLeftInPlace(attachment: Attachment, { before, holds }: Loss): Attachment {
  const pins = attachment.underlay!.pins.map((pin) => {
    if (!pin.anchor || holds(pin.anchor)) return pin;
    const { lat, lon } = anchorPosition(before, pin.anchor) ?? pin;
    return { x: pin.x, y: pin.y, lat, lon };
  });
  return { ...attachment, underlay: { ...attachment.underlay!, pins } };
}

export const attachmentKind: Kind<typeof attachmentSchema> = {
  schema: attachmentSchema,
  references: { underlay: { to: 'anchors', whenGone: withPinsLeftInPlace } },
  facts: {
    kind: 'kind',
    title: 'title',
    ...fileFacts,
    mimeType: 'mime_type',
    underlay: 'underlay',
  },
};

export type StoredFile = z.infer<typeof storedFileSchema>;
export type Mark = z.infer<typeof markSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type Pin = z.infer<typeof pinSchema>;
export type Attachment = z.infer<typeof attachmentSchema>;
