import { layoutOf, routeOf } from '@/trench/layout';
import type { Tables } from '@/trench/records';
import type { LinearInstallation, Point } from '@/trench/schema';

/** A linear installation's way along the trench, beside the others that share it. */
export interface Strand {
  installation: LinearInstallation;
  points: Point[];
  /** For each stretch, how many lanes to the right of the trench's centre: -0.5 and 0.5 for two. */
  lanes: number[];
}

/** The usual case, and a quick one: pipes that run whole lines never change lane. */
function wholeLineStrands(records: Tables): Strand[] {
  return records.linearInstallations.map((installation, _, pipes) => {
    const beside = pipes.filter(({ wholeLineId }) => wholeLineId === installation.wholeLineId);
    const points = routeOf(records, installation);
    const lane = beside.indexOf(installation) - (beside.length - 1) / 2;
    return { installation, points, lanes: Array(Math.max(0, points.length - 1)).fill(lane) };
  });
}

export function strandsOf(records: Tables): Strand[] {
  if (records.linearInstallations.every((pipe) => pipe.wholeLineId))
    return wholeLineStrands(records);
  const before = new Map<Point, Point | undefined>();
  for (const { line, path } of layoutOf(records).lines) {
    const end = line.ring ? path.length - 1 : path.length;
    for (let i = 1; i < end; i++) before.set(path[i]!, path[i - 1]);
  }
  const sharing = new Map<Point | string, number>();
  const routes = records.linearInstallations.map((installation) => {
    const points = routeOf(records, installation);
    const stretches = points.slice(1).map((to, i) => {
      const from = points[i]!;
      const backwards = before.get(from) === to;
      // A stretch goes by the point that it leads to, and a ring's closing one by its line.
      const key = backwards ? from : before.get(to) === from ? to : from.lineId;
      const place = sharing.get(key) ?? 0;
      sharing.set(key, place + 1);
      return { key, place, side: backwards ? -1 : 1 };
    });
    return { installation, points, stretches };
  });
  return routes.map(({ installation, points, stretches }) => ({
    installation,
    points,
    lanes: stretches.map(({ key, place, side }) => side * (place - (sharing.get(key)! - 1) / 2)),
  }));
}
