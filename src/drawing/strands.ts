import groupBy from 'lodash/groupBy';
import { layoutOf, routeOf } from '@/trench/layout';
import type { Tables } from '@/trench/records';
import type { LinearInstallation, Point } from '@/trench/schema';

/** A piece of a linear installation's way along the trench, beside the others that share it. */
export interface Strand {
  id: string;
  installation: LinearInstallation;
  /** How many pipes of its type it stands for. */
  count: number;
  points: Point[];
  /** For each stretch, how many lanes to the right of the trench's centre: -0.5 and 0.5 for two. */
  lanes: number[];
}

/** The band is never wider. Where more pipes share a stretch, one line stands for each type. */
const MOST_LANES = 6;

interface Place {
  lane: number;
  count: number;
}

/** Where each is drawn of the pipes that share a stretch. One that another stands for is left out. */
function placesOf(sharing: LinearInstallation[]): Map<LinearInstallation, Place> {
  const groups =
    sharing.length > MOST_LANES
      ? Object.values(groupBy(sharing, 'type'))
      : sharing.map((pipe) => [pipe]);
  const squeeze = Math.min(1, (MOST_LANES - 1) / (groups.length - 1));
  return new Map(
    groups.map((group, i) => [
      group[0]!,
      { lane: (i - (groups.length - 1) / 2) * squeeze, count: group.length },
    ]),
  );
}

/** The usual case, and a quick one: pipes that run whole lines never change lane. */
function wholeLineStrands(records: Tables): Strand[] {
  return records.linearInstallations.flatMap((installation, _, pipes) => {
    const beside = pipes.filter(({ wholeLineId }) => wholeLineId === installation.wholeLineId);
    const place = placesOf(beside).get(installation);
    if (!place) return [];
    const points = routeOf(records, installation);
    const lanes = Array(Math.max(0, points.length - 1)).fill(place.lane);
    return { id: installation.id, installation, count: place.count, points, lanes };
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
  /** A stretch goes by the point that it leads to, and a ring's closing one by its line. */
  const keyOf = (from: Point, to: Point): Point | string =>
    before.get(from) === to ? from : before.get(to) === from ? to : from.lineId;

  const sharing = new Map<Point | string, LinearInstallation[]>();
  const routes = records.linearInstallations.map((installation) => {
    const route = routeOf(records, installation);
    for (let i = 1; i < route.length; i++) {
      const key = keyOf(route[i - 1]!, route[i]!);
      if (!sharing.get(key)?.push(installation)) sharing.set(key, [installation]);
    }
    return { installation, route };
  });
  const places = new Map([...sharing].map(([key, pipes]) => [key, placesOf(pipes)]));

  const strands: Strand[] = [];
  for (const { installation, route } of routes) {
    let strand: Strand | undefined;
    for (let i = 1; i < route.length; i++) {
      const from = route[i - 1]!;
      const to = route[i]!;
      const place = places.get(keyOf(from, to))!.get(installation);
      if (place?.count !== strand?.count) strand = undefined;
      if (!place) continue;
      const { count, lane } = place;
      const id = `${installation.id}/${i}`;
      if (!strand) strands.push((strand = { id, installation, count, points: [from], lanes: [] }));
      strand.points.push(to);
      strand.lanes.push(before.get(from) === to ? -lane : lane);
    }
  }
  return strands;
}
