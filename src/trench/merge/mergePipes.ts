import { laidLine, layoutOf, routeOf } from '../layout';
import type { Tables } from '../records';
import type { LinearInstallation, Point } from '../schema';
import { changeId, partId, wholeId } from './madeIds';

type Pipe = LinearInstallation;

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

/** Like pipes along our lines, for the points of its route that the pipe does not reach here. */
function partsOf(pipe: Pipe, route: Point[], unreached: Set<Point>, merged: Tables): Pipe[] {
  const place = new Map([...new Set(route)].map((point, index) => [point, index]));
  const lineIds = new Set([...unreached].map(({ lineId }) => lineId));
  return [...lineIds].flatMap((lineId) => {
    const { line, path: drawn } = laidLine(merged, lineId)!;
    const path = [...new Set(drawn)];
    const isOwn = (point?: Point): boolean => point?.lineId === lineId && unreached.has(point);
    return path.flatMap((first, start) => {
      if (!isOwn(first) || isOwn(path[start - 1])) return [];
      let end = start + 1;
      while (isOwn(path[end])) end++;
      const [from, to] = [
        place.has(path[start - 1]!) ? start - 1 : start,
        place.has(path[end]!) ? end + 1 : end,
      ];
      const stretch =
        to - from > 1 ? path.slice(from, to) : path.slice(Math.max(0, to - 2)).slice(0, 2);
      if (stretch.length < 2) return [];
      // It falls the way that theirs does.
      const isReversed = place.get(stretch[0]!)! > place.get(stretch.at(-1)!)!;
      const part = pinned(pipe, isReversed ? [...stretch].reverse() : stretch);
      const isWholeLine =
        !!pipe.wholeLineId && stretch.length === path.length && !line.ring && !isReversed;
      return {
        ...part,
        id: partId(pipe.id, first.id),
        wholeLineId: isWholeLine ? lineId : undefined,
        changes: [],
      };
    });
  });
}

/** Our pipes and theirs along the merged lines, and those of theirs that have no length left here. */
export function mergePipes(
  ours: Tables,
  theirs: Tables,
  merged: Tables,
  isDeleted: (id: string) => boolean,
): { pipes: readonly Pipe[]; leftOut: Pipe[] } {
  const [{ pointById }, ourPoints] = [layoutOf(merged), layoutOf(ours).pointById];
  const [pipes, leftOut] = [[...ours.linearInstallations], [] as Pipe[]];
  const known = new Set(pipes.map(({ id }) => wholeId(id)));
  const isTaken = (id: string): boolean => isDeleted(id) || pipes.some((pipe) => pipe.id === id);
  const reachingPipe = pipeFinder({ ...merged, linearInstallations: pipes });
  for (const pipe of theirs.linearInstallations) {
    const isKnown = known.has(wholeId(pipe.id));
    if (isDeleted(pipe.id) || (!isKnown && isDeleted(wholeId(pipe.id)))) continue;
    const route = routeOf(theirs, pipe).flatMap(({ id }) => pointById.get(id) ?? []);
    if (!isKnown) {
      const laid = laidHere(pipe, route, merged);
      (laid ? pipes : leftOut).push(laid ? { ...laid, changes: [] } : pipe);
      if (!laid) continue;
    }
    // How far a pipe runs among the points that this device had is for this device to say.
    const unreached = route.filter(
      ({ id }) => !(isKnown && ourPoints.has(id)) && !reachingPipe(pipe.id, id),
    );
    for (const part of partsOf(pipe, route, new Set(unreached), merged)) {
      if (!isTaken(part.id)) pipes.push(part);
    }
  }

  const noted = new Set(
    pipes.flatMap(({ id, changes }) => changes.map(({ pointId }) => changeId(id, pointId))),
  );
  const added = new Map<Pipe | undefined, Pipe['changes']>();
  for (const { id, changes } of theirs.linearInstallations) {
    for (const change of changes) {
      const entry = changeId(id, change.pointId);
      if (noted.has(entry) || isDeleted(entry)) continue;
      const pipe = reachingPipe(id, change.pointId);
      added.set(pipe, [...(added.get(pipe) ?? []), change]);
    }
  }
  const withChanges = (pipe: Pipe): Pipe =>
    added.has(pipe) ? { ...pipe, changes: pipe.changes.concat(added.get(pipe)!) } : pipe;
  return { pipes: pipes.map(withChanges), leftOut };
}
