import * as z from 'zod';
import { limits } from './limits';

const id = z.string().min(1).max(64);
const time = z.iso.datetime({ offset: true });
const label = z.string().max(limits.labelChars);
const note = z.string().max(limits.noteChars);
const sizeMm = z.int().min(1).max(10_000);
const inTrench = { id, trenchId: id };

export const tapeDistanceSchema = z.number().min(0).max(limits.tapeM);

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const firmSchema = z.object({
  name: label.optional(),
  orgNo: label.optional(),
  phone: label.optional(),
  recordedBy: label.optional(),
});

export const trenchSchema = z.object({
  id,
  name: z.string().min(1).max(limits.nameChars),
  purpose: z.enum(['water_sewer', 'drainage', 'cable', 'other']),
  note: note.optional(),
  jobRef: label.optional(),
  address: label.optional(),
  propertyNo: label.optional(),
  firm: firmSchema.optional(),
  status: z.enum(['open', 'closed']),
  countryCode: z.string().max(3).optional(),
  /** The highest number given to a point, so that a deleted point's name is not used again. */
  lastPointNo: z.int().min(0).optional(),
  example: z.boolean().optional(),
  createdAt: time,
  updatedAt: time,
  closedAt: time.optional(),
});

export const lineSchema = z.object({
  ...inTrench,
  kind: z.enum(['main', 'branch']),
  parentPointId: id.optional(),
  label,
  /** The line runs on from its last point back to where it began. */
  ring: z.boolean().optional(),
});

export const tieSchema = z.object({ from: label.min(1), distanceM: tapeDistanceSchema });

/** Something on the plan that a tape was held to. `corner` counts from 0. */
const anchorSchema = z.union([
  z.object({ pointId: id }),
  z.object({ areaId: id, corner: z.int().min(0) }),
]);

const measurementSchema = z.object({
  from: anchorSchema,
  distanceM: tapeDistanceSchema,
  /** The turn made before this distance; right is positive. */
  turnDeg: z.number().min(-180).max(180).optional(),
});

export const pointSchema = z.object({
  ...inTrench,
  lineId: id,
  seq: z.number(),
  name: z.string().min(1).max(20),
  ...positionSchema.shape,
  accuracyM: z.number().min(0).optional(),
  source: z.enum(['gps', 'crosshair', 'tape']),
  ties: z.array(tieSchema).optional(),
  measurements: z.array(measurementSchema).optional(),
  createdAt: time,
});

export const areaSchema = z.object({
  ...inTrench,
  kind: z.enum(['dug_out', 'outline']).default('dug_out'),
  label,
  corners: z.array(positionSchema).min(3),
  /** A taped rectangle: the wall from corner A to B, and the depth from B to C. */
  taped: z.object({ wallM: tapeDistanceSchema, depthM: tapeDistanceSchema }).optional(),
  note: note.optional(),
});

export const changeSchema = z.object({ pointId: id, note });

export const linearInstallationSchema = z.object({
  ...inTrench,
  type: z.enum([
    'water',
    'sewer',
    'stormwater',
    'combined',
    'drain',
    'cable',
    'duct',
    'gas',
    'other',
  ]),
  sizeMm: sizeMm.optional(),
  material: label.optional(),
  fallPct: z.number().min(-1000).max(1000).optional(),
  fallUnit: z.enum(['percent', 'permille', 'ratio']).optional(),
  warningTape: z.enum(['yes', 'no', 'unknown']),
  /** Set when it runs the whole of this line: its ends then follow the line as that grows. */
  wholeLineId: id.optional(),
  /** The ends are absent only while the whole line has no point. */
  fromPointId: id.optional(),
  toPointId: id.optional(),
  changes: z.array(changeSchema).default([]),
  note: note.optional(),
});

export const pointInstallationSchema = z.object({
  ...inTrench,
  pointId: id,
  kind: z.enum([
    'stop_valve',
    'connection',
    'chamber',
    'joint',
    'bend',
    'wall_entry',
    'crossing',
    'unidentified_service',
    'rodding_point',
    'outlet',
    'end_cap',
    'deviation',
    'other',
  ]),
  sizeMm: sizeMm.optional(),
  material: label.optional(),
  note: note.optional(),
});

export const depthSchema = z.object({
  ...inTrench,
  pointId: id,
  depthCm: z.int().min(0).max(limits.depthCm),
  reference: z.enum(['top_of_pipe', 'pipe_invert', 'trench_bottom', 'other']),
  /** The linear installation that was measured to. */
  installationId: id.optional(),
  measuredFrom: z.enum(['ground', 'finished_ground', 'foundation_top']).optional(),
  note: note.optional(),
});

/** Size and checksums are taken as the file is stored, so a backup need not compute them. */
const storedFileSchema = z.object({
  filePath: z.string().min(1),
  sizeBytes: z.int().min(0),
  crc32: z.int().min(0),
  sha256: z.string().length(64).optional(),
});

export const photoSchema = z.object({
  ...inTrench,
  pointId: id,
  ...storedFileSchema.shape,
  takenAt: time,
  caption: note.optional(),
});

export const attachmentSchema = z.object({
  ...inTrench,
  kind: z.enum(['excavation_plan', 'locating_survey', 'other']),
  title: label,
  ...storedFileSchema.shape,
  mimeType: label,
});

export const backfillLayerSchema = z.object({
  ...inTrench,
  /** The lowest is the bottom layer. */
  order: z.number(),
  material: label.min(1),
  thicknessCm: z.int().min(0).max(limits.depthCm),
  compaction: note.optional(),
  warningTape: z.boolean(),
});

export type Position = z.infer<typeof positionSchema>;
export type Firm = z.infer<typeof firmSchema>;
export type Trench = z.infer<typeof trenchSchema>;
export type Line = z.infer<typeof lineSchema>;
export type Tie = z.infer<typeof tieSchema>;
export type Anchor = z.infer<typeof anchorSchema>;
export type Measurement = z.infer<typeof measurementSchema>;
export type Point = z.infer<typeof pointSchema>;
export type Area = z.infer<typeof areaSchema>;
export type LinearInstallation = z.infer<typeof linearInstallationSchema>;
export type PointInstallation = z.infer<typeof pointInstallationSchema>;
export type Depth = z.infer<typeof depthSchema>;
export type StoredFile = z.infer<typeof storedFileSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type Attachment = z.infer<typeof attachmentSchema>;
export type BackfillLayer = z.infer<typeof backfillLayerSchema>;
