import * as z from 'zod';
import type { Kind, Loss } from '../Kind';
import { routeOf, type Extent } from '../layout';
import { limits } from '../limits';
import { day, id, inTrench, label, note } from './fields';

const sizeMm = z.int().min(1).max(10_000);

/** What runs between two points is shortened when one of them goes, until no length is left. */
function shortened<R extends Extent>(row: R, { before, isGone }: Loss): R | undefined {
  const route = [...new Set(routeOf(before, row))];
  const left = route.filter((point) => !isGone('points', point.id));
  // One that was saved before its line had any length goes on waiting for it.
  const waiting = row.wholeLineId !== undefined && route.length < 2;
  if (left.length < 2 && !waiting) return undefined;
  return { ...row, fromPointId: left[0]?.id, toPointId: left.at(-1)?.id };
}

const end = { to: 'points', whenGone: shortened } as const;
const atPoint = { to: 'points', whenGone: 'delete' } as const;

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
  /** The colour, number or class that tells it from its like. */
  marking: label.optional(),
  fallPct: z.number().min(-1000).max(1000).optional(),
  fallUnit: z.enum(['percent', 'permille', 'ratio']).optional(),
  warningTape: z.enum(['yes', 'no', 'unknown']),
  laidOn: day.optional(),
  /** Set when it runs the whole of this line: its ends then follow the line as that grows. */
  wholeLineId: id.optional(),
  /** The ends are absent only while the whole line has no point. */
  fromPointId: id.optional(),
  toPointId: id.optional(),
  changes: z.array(changeSchema).default([]),
  note: note.optional(),
});

export const linearInstallationKind: Kind<typeof linearInstallationSchema> = {
  schema: linearInstallationSchema,
  references: {
    wholeLineId: { to: 'lines', whenGone: 'delete' },
    fromPointId: end,
    toPointId: end,
    changes: {
      to: 'anchors',
      whenGone: (pipe, { holds }) => ({ ...pipe, changes: pipe.changes.filter(holds) }),
    },
  },
  invalidField: (pipe) =>
    (['fromPointId', 'toPointId'] as const).find((field) => !pipe.wholeLineId && !pipe[field]),
  facts: {
    type: 'kind',
    sizeMm: 'size_mm',
    material: 'material',
    marking: 'marking',
    fallPct: 'fall_pct',
    fallUnit: 'fall_as_typed',
    warningTape: 'warning_tape',
    laidOn: 'laid_on',
    wholeLineId: 'whole_line',
    fromPointId: 'from_point',
    toPointId: 'to_point',
    changes: 'changes',
    note: 'note',
  },
};

export const pointInstallationSchema = z.object({
  ...inTrench,
  pointId: id,
  kind: z.enum([
    'stop_valve',
    'connection',
    'tapping',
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
  /** The way a crossing runs, clockwise from the way its line does: 90 is square across. */
  crossingDeg: z.number().min(0).max(180).optional(),
  owner: label.optional(),
  note: note.optional(),
});

export const pointInstallationKind: Kind<typeof pointInstallationSchema> = {
  schema: pointInstallationSchema,
  references: { pointId: atPoint },
  facts: {
    pointId: 'point',
    kind: 'kind',
    sizeMm: 'size_mm',
    material: 'material',
    crossingDeg: 'crossing_deg',
    owner: 'owner',
    note: 'note',
  },
};

export const depthSchema = z.object({
  ...inTrench,
  pointId: id,
  depthCm: z.int().min(0).max(limits.depthCm),
  reference: z.enum(['top_of_pipe', 'pipe_invert', 'trench_bottom', 'other']),
  /** The linear installation that was measured to. */
  installationId: id.optional(),
  /** Or the point installation, such as a crossing. */
  partId: id.optional(),
  measuredFrom: z.enum(['ground', 'finished_ground', 'foundation_top']).optional(),
  note: note.optional(),
});

export const depthKind: Kind<typeof depthSchema> = {
  schema: depthSchema,
  references: {
    pointId: atPoint,
    installationId: { to: 'linearInstallations', whenGone: 'clear' },
    partId: {
      to: 'pointInstallations',
      // A bare "top of pipe" would be read as the depth of the pipes that were laid.
      whenGone: (depth) => ({ ...depth, partId: undefined, reference: 'other' }),
    },
  },
  facts: {
    pointId: 'point',
    depthCm: 'depth_cm',
    reference: 'reference',
    installationId: 'installation',
    partId: 'part',
    measuredFrom: 'measured_from',
    note: 'note',
  },
};

export const backfillStretchSchema = z.object({
  ...inTrench,
  name: label.min(1),
  fromPointId: id,
  toPointId: id,
});

export const backfillStretchKind: Kind<typeof backfillStretchSchema> = {
  schema: backfillStretchSchema,
  references: { fromPointId: end, toPointId: end },
  facts: { name: 'name', fromPointId: 'from_point', toPointId: 'to_point' },
};

export const backfillLayerSchema = z.object({
  ...inTrench,
  /** Without it, the layer lies wherever no named stretch does. */
  stretchId: id.optional(),
  /** The lowest is the bottom layer. */
  order: z.number(),
  material: label.min(1),
  thicknessCm: z.int().min(0).max(limits.depthCm),
  compaction: note.optional(),
  warningTape: z.boolean(),
  /** The user has said that the pipes lie in this layer. */
  holdsPipes: z.boolean().optional(),
});

export const backfillLayerKind: Kind<typeof backfillLayerSchema> = {
  schema: backfillLayerSchema,
  references: { stretchId: { to: 'backfillStretches', whenGone: 'delete' } },
  facts: {
    stretchId: 'stretch',
    order: 'seq',
    material: 'material',
    thicknessCm: 'thickness_cm',
    compaction: 'compaction',
    warningTape: 'warning_tape',
    holdsPipes: 'holds_pipes',
  },
};

export type LinearInstallation = z.infer<typeof linearInstallationSchema>;
export type PointInstallation = z.infer<typeof pointInstallationSchema>;
export type Depth = z.infer<typeof depthSchema>;
export type BackfillStretch = z.infer<typeof backfillStretchSchema>;
export type BackfillLayer = z.infer<typeof backfillLayerSchema>;
