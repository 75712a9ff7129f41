import { str as crc32Of } from 'crc-32';
import isEqual from 'lodash/isEqual';
import { layoutOf, routeOf } from '../layout';
import type { Tables } from '../records';
import type { LinearInstallation, Point } from '../schema';

type Pipe = LinearInstallation;

// A pipe has one route. Where the other device has it along a stretch that it does not reach here,
// that stretch gets a like pipe. Its id tells which pipe it is a part of, on every device.
const PART_SUFFIX = /_on_[\da-f]{1,8}$/;
export const wholeId = (pipeId: string): string => pipeId.replace(PART_SUFFIX, '').slice(0, 52);

const partId = (pipe: Pipe, first: Point): string =>
  `${wholeId(pipe.id)}_on_${(crc32Of(first.id) >>> 0).toString(16)}`;

const idsOf = (route: readonly Point[]): string[] => route.map(({ id }) => id);

/** A pipe that stops following its line, and keeps the way it runs now. */
export function pinned(pipe: Pipe, route: readonly Point[]): Pipe {
  const open = [...new Set(route)];
  return { ...pipe, wholeLineId: undefined, fromPointId: open[0]!.id, toPointId: open.at(-1)!.id };
}

/** Finds, for a pipe and a point, the pipe or the part of it that reaches the point. */
export function pipeFinder(records: Tables): (pipeId: string, pointId: string) => Pipe | undefined {
  const routes = new Map<Pipe, Set<string>>();
  const reaches = (pipe: Pipe, pointId: string): boolean =>
    (routes.get(pipe) ?? routes.set(pipe, new Set(idsOf(routeOf(records, pipe)))).get(pipe)!).has(
      pointId,
    );
  return (pipeId, pointId) => {
    const whole = wholeId(pipeId);
    const parts = records.linearInstallations.filter(
      (pipe) => pipe.id.startsWith(whole) && wholeId(pipe.id) === whole && reaches(pipe, pointId),
    );
    return parts.find(({ id }) => id === pipeId) ?? parts[0];
  };
}

/** Their new pipe. It follows a line here only if all that it passed is on that line. */
function laidHere(pipe: Pipe, route: Point[], merged: Tables): Pipe | undefined {
  if (pipe.wholeLineId) {
    const onLine = new Set(idsOf(routeOf(merged, pipe)));
    const hasLine = merged.lines.some(({ id }) => id === pipe.wholeLineId);
    if (hasLine && route.every(({ id }) => onLine.has(id))) return pipe;
  }
  return new Set(route).size > 1 ? pinned(pipe, route) : undefined;
}

/** The stretches of the route that end in a new point which the pipe does not reach here. */
function partsOf(
  pipe: Pipe,
  route: Point[],
  merged: Tables,
  isUnreached: (point: Point) => boolean,
): Pipe[] {
  const stretches: Point[][] = [];
  route.forEach((point, index) => {
    const previous = route[index - 1];
    if (!previous || !(isUnreached(point) || isUnreached(previous))) return;
    if (stretches.at(-1)?.at(-1) === previous) stretches.at(-1)!.push(point);
    else stretches.push([previous, point]);
  });
  return stretches.map((stretch) => {
    const first = stretch.find(isUnreached)!;
    const part = { ...pinned(pipe, stretch), id: partId(pipe, first), changes: [] };
    const isWholeLine = isEqual(routeOf(merged, { wholeLineId: first.lineId }), stretch);
    return isWholeLine ? { ...part, wholeLineId: first.lineId } : part;
  });
}

/** Our pipes and theirs along the merged lines, and how many of theirs had no length left here. */
export function mergePipes(
  ours: Tables,
  theirs: Tables,
  merged: Tables,
  isDeleted: (id: string) => boolean,
): { pipes: readonly Pipe[]; leftOut: Pipe[] } {
  const [{ pointById }, ourPoints] = [layoutOf(merged), layoutOf(ours).pointById];
  const [pipes, leftOut] = [[...ours.linearInstallations], [] as Pipe[]];
  const known = new Set(pipes.map(({ id }) => wholeId(id)));
  const ourPipeAt = pipeFinder(merged);
  const has = (id: string): boolean => isDeleted(id) || pipes.some((pipe) => pipe.id === id);
  for (const pipe of theirs.linearInstallations) {
    if (isDeleted(pipe.id) || (!known.has(wholeId(pipe.id)) && isDeleted(wholeId(pipe.id))))
      continue;
    const route = routeOf(theirs, pipe).flatMap(({ id }) => pointById.get(id) ?? []);
    if (known.has(wholeId(pipe.id))) {
      const isUnreached = ({ id }: Point): boolean => !ourPoints.has(id) && !ourPipeAt(pipe.id, id);
      for (const part of partsOf(pipe, route, merged, isUnreached)) {
        if (!has(part.id)) pipes.push(part);
      }
      continue;
    }
    const laid = laidHere(pipe, route, merged);
    if (laid) pipes.push({ ...laid, changes: [] });
    else leftOut.push(pipe);
  }

  const pipeAt = pipeFinder({ ...merged, linearInstallations: pipes });
  const noted = new Set(
    pipes.flatMap(({ id, changes }) => changes.map(({ pointId }) => `${wholeId(id)} ${pointId}`)),
  );
  const added = new Map<Pipe | undefined, Pipe['changes']>();
  for (const { id, changes } of theirs.linearInstallations) {
    for (const change of changes) {
      if (noted.has(`${wholeId(id)} ${change.pointId}`)) continue;
      const pipe = pipeAt(id, change.pointId);
      added.set(pipe, [...(added.get(pipe) ?? []), change]);
    }
  }
  const withChanges = (pipe: Pipe): Pipe =>
    added.has(pipe) ? { ...pipe, changes: pipe.changes.concat(added.get(pipe)!) } : pipe;
  return { pipes: pipes.map(withChanges), leftOut };
}
