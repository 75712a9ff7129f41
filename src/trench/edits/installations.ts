import difference from 'lodash/difference';
import { dayOf } from '@/i18n/format';
import { refusal } from '@/i18n/Refusal';
import { contentTexts, refusalTexts } from '@/i18n/texts';
import { usualSurface } from '../depths';
import { routeOf } from '../layout';
import type { TrenchRecords } from '../records';
import { putRow, revise, rowById, type Input, type Stamp } from './rows';

export function withLinearInstallation(
  records: TrenchRecords,
  input: Input<'linearInstallations'>,
  stamp: Stamp,
): TrenchRecords {
  if (input.wholeLineId) {
    rowById(records, 'lines', input.wholeLineId);
  } else {
    for (const end of [input.fromPointId, input.toPointId]) rowById(records, 'points', end ?? '');
    if (input.fromPointId === input.toPointId) throw refusal(refusalTexts, (t) => t.samePoint);
  }
  const route = routeOf(records, input);
  for (const change of input.changes) {
    const point = rowById(records, 'points', change.pointId);
    if (!route.includes(point)) throw refusal(refusalTexts, (t) => t.changeOffRoute(point.name));
  }
  const old =
    input.id === undefined ? undefined : rowById(records, 'linearInstallations', input.id);
  const givenUp = old ? difference(routeOf(records, old), route) : [];
  const measuredAt = new Set(
    records.depths.filter((depth) => depth.installationId === input.id).map((d) => d.pointId),
  );
  const stranded = givenUp.find(({ id }) => measuredAt.has(id));
  if (stranded) throw refusal(contentTexts, (t) => t.depthLeftBehind(stranded.name));
  return putRow(records, 'linearInstallations', input, stamp);
}

export type PartInput = Input<'pointInstallations'> & {
  /** To its top, recorded with it. */
  depthCm?: number;
};

/** A part that is moved to another point takes its depths along. */
export function withPart(records: TrenchRecords, input: PartInput, stamp: Stamp): TrenchRecords {
  const { pointId, depthCm } = input;
  const after = putRow(records, 'pointInstallations', input, stamp);
  const partId = input.id ?? after.pointInstallations.at(-1)!.id;
  const depths = revise(after.depths, (depth) =>
    depth.partId === partId && depth.pointId !== pointId ? { ...depth, pointId } : depth,
  );
  if (depthCm === undefined) return { ...after, depths };
  const measuredFrom = usualSurface(records);
  const depth = { pointId, partId, depthCm, measuredFrom, reference: 'top_of_pipe' } as const;
  return putRow({ ...after, depths }, 'depths', depth, stamp);
}

/** Today, unless the trench has been filled in and no point of it was recorded since. */
export function likelyDayLaid({ trench, points }: TrenchRecords, now: string): string {
  const { filledOn } = trench;
  const isOfficeWork = filledOn && points.every(({ createdAt }) => dayOf(createdAt) <= filledOn);
  return isOfficeWork ? filledOn : dayOf(now);
}

/** Moves the ends of whole-line installations to where their lines now begin and end. */
export function withEndsFollowingLines(records: TrenchRecords): TrenchRecords {
  const linearInstallations = revise(records.linearInstallations, (pipe) => {
    if (!pipe.wholeLineId) return pipe;
    const route = routeOf(records, pipe);
    const [fromPointId, toPointId] = [route[0]?.id, route.at(-1)?.id];
    const unmoved = fromPointId === pipe.fromPointId && toPointId === pipe.toPointId;
    return unmoved ? pipe : { ...pipe, fromPointId, toPointId };
  });
  return { ...records, linearInstallations };
}
