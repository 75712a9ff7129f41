import * as z from 'zod';
import type { Kind, Loss } from '../Kind';
import { laidLine } from '../layout';
import { limits } from '../limits';
import { anchorSchema, id, inTrench, label, note, positionSchema, time } from './fields';

export const tapeDistanceSchema = z.number().min(0).max(limits.tapeM);
export const heightSchema = z.number().min(-1000).max(10_000);
const turnDeg = z.number().min(-180).max(180);

export const lineSchema = z.object({
  ...inTrench,
  kind: z.enum(['main', 'branch']),
  parentPointId: id.optional(),
  label,
  /** The line runs on from its last point back to where it began. */
  ring: z.boolean().optional(),
});

/** A branch goes with its last point, and a ring opens when it has fewer than three. */
function withWhatIsLeft(line: Line, { before, isGone }: Loss): Line | undefined {
  const { points, path } = laidLine(before, line.id)!;
  const isLeft = (point: Point): boolean => !isGone('points', point.id);
  if (line.kind === 'branch' && points.length > 0 && !points.some(isLeft)) return undefined;
  return line.ring && new Set(path.filter(isLeft)).size < 3 ? { ...line, ring: undefined } : line;
}

export const lineKind: Kind<typeof lineSchema> = {
  schema: lineSchema,
  // Every branch has a point.
  most: limits.points + 1,
  references: { parentPointId: { to: 'points', whenGone: 'delete' } },
  afterLoss: withWhatIsLeft,
  facts: { kind: 'kind', parentPointId: 'branches_from', label: 'label', ring: 'ring' },
};

const source = z.enum(['gps', 'crosshair', 'tape', 'survey']);
const pointName = z.string().min(1).max(limits.pointNameChars);

/** What points and corners share. `lat` and `lon` are where it is drawn. */
const place = {
  ...positionSchema.shape,
  /** Where it was found, once a fit has drawn it elsewhere. */
  found: positionSchema.optional(),
  /** Where the user's moving of its figure has taken a GPS fix. The fit aims there instead. */
  carriedTo: positionSchema.optional(),
  /** The user has said which of two places that fit is the right one: the one where it is drawn. */
  sideChosen: z.boolean().optional(),
  accuracyM: z.number().min(0).optional(),
  /** As the surveyor gave it. Nothing is computed from it. */
  heightM: heightSchema.optional(),
  /** The surveyor's code for what is there. */
  code: label.optional(),
  /** The name of the file that the position came from. */
  importedFrom: label.optional(),
};

/** A distance to something that is not drawn. It stays words, and moves nothing. */
export const tieSchema = z.object({ from: label.min(1), distanceM: tapeDistanceSchema });

export const pointSchema = z.object({
  ...inTrench,
  lineId: id,
  seq: z.number(),
  name: pointName,
  ...place,
  source,
  ties: z.array(tieSchema).optional(),

  createdAt: time,
});

export const pointKind: Kind<typeof pointSchema> = {
  schema: pointSchema,
  most: limits.points,
  references: { lineId: { to: 'lines', whenGone: 'delete' } },
  facts: {
    lineId: 'line',
    seq: 'seq',
    name: 'name',
    lat: 'lat',
    lon: 'lon',
    found: 'found',
    carriedTo: null,
    sideChosen: null,
    accuracyM: 'accuracy_m',
    heightM: 'height_m',
    code: 'code',
    importedFrom: 'imported_from',
    source: 'source',
    ties: 'ties',

    createdAt: 'recorded_at',
  },
};

/** One with no source was placed by hand. Only a surveyor's has a name. */
export const cornerSchema = z.object({
  ...place,
  source: source.optional(),
  name: pointName.optional(),
});

export const areaSchema = z.object({
  ...inTrench,
  /** What was there already (`existing`) is an open line. The others are closed. */
  kind: z.enum(['dug_out', 'outline', 'existing']).default('dug_out'),
  label,
  corners: z.array(cornerSchema).min(2),
  note: note.optional(),
});

export const fewestCorners = ({ kind }: Pick<Area, 'kind'>): number =>
  kind === 'existing' ? 2 : 3;

export const areaKind: Kind<typeof areaSchema> = {
  schema: areaSchema,
  references: {},
  invalidField: (area) => (area.corners.length < fewestCorners(area) ? 'corners' : undefined),
  facts: { kind: 'kind', label: 'label', corners: 'corners', note: 'note' },
};

const reading = {
  ...inTrench,
  from: anchorSchema,
  to: anchorSchema,
  /** Its figure came from version 1 at odds with its readings, and stays so until the user agrees. */
  unfitted: z.boolean().optional(),
};

export const readingSchema = z.discriminatedUnion('kind', [
  z.object({ ...reading, kind: z.literal('distance'), distanceM: tapeDistanceSchema }),
  /**
   * Walking `from`, `at`, `to`. Right is positive, and 0 is straight on. With `toward`, the turn
   * is not from the way walked, but from the way that the wall `from`–`toward` runs.
   */
  z.object({
    ...reading,
    kind: z.literal('turn'),
    toward: anchorSchema.optional(),
    at: anchorSchema,
    turnDeg,
  }),
  /** `to` lies `alongM` along the wall `from`–`toward`, and `outM` square out to the right of it. */
  z.object({
    ...reading,
    kind: z.literal('wall'),
    toward: anchorSchema,
    alongM: tapeDistanceSchema,
    outM: z.number().min(-limits.tapeM).max(limits.tapeM),
  }),
]);

const measuredBetween = { to: 'anchors', whenGone: 'delete' } as const;

export const readingKind: Kind<typeof readingSchema> = {
  schema: readingSchema,
  references: {
    from: measuredBetween,
    at: measuredBetween,
    toward: measuredBetween,
    to: measuredBetween,
  },
  facts: {
    kind: 'kind',
    from: 'from',
    at: 'at',
    toward: 'toward',
    to: 'to',
    distanceM: 'distance_m',
    turnDeg: 'turn_deg',
    alongM: 'along_m',
    outM: 'out_m',
    unfitted: null,
  },
};

export type Line = z.infer<typeof lineSchema>;
export type Tie = z.infer<typeof tieSchema>;

export type Point = z.infer<typeof pointSchema>;
export type Corner = z.infer<typeof cornerSchema>;
export type Area = z.infer<typeof areaSchema>;
export type Reading = z.infer<typeof readingSchema>;
