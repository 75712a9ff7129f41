import partition from 'lodash/partition';
import type { Offset } from '@/trench/geometry';
import { notASurvey } from '@/trench/notASurvey';
import { partOf } from '@/trench/partOf';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import type { Corner } from '@/trench/schema';
import { captionsOf, captionText, isMinor, type Caption } from './captions';
import { toGrid } from './coordinates/projection';
import { DxfDrawing, TEXT_HEIGHT_M, type Spot } from './DxfDrawing';
import { inBatches } from './inBatches';
import { onGrid, type GridOptions } from './onGrid';
import { crossingLinesIn, shapedIn } from './shapes';
import { stationsOf } from './stations';

const LINE_PITCH_M = TEXT_HEIGHT_M * 1.7;
const MARGIN_M = 8;

const note = (title: string): Caption => ({ layer: 'notes', title, details: [] });

/** The corners of the drawing, a margin outside what is in it. */
function cornersAround(spots: Iterable<Offset>): [southWest: Offset, northEast: Offset] {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { eastM, northM } of spots) {
    [west, east] = [Math.min(west, eastM), Math.max(east, eastM)];
    [south, north] = [Math.min(south, northM), Math.max(north, northM)];
  }
  if (west > east) [west, south, east, north] = [0, 0, 0, 0];
  return [
    { eastM: west, northM: south - MARGIN_M },
    { eastM: east, northM: north + MARGIN_M },
  ];
}

/** The trench in UTM, with a layer for each type of installation. */
export async function toDxf(
  records: TrenchRecords,
  options: GridOptions,
  progress: Progress,
): Promise<string> {
  const stations = await stationsOf(records, progress);
  const { spots, outlineOf, warning } = await onGrid(records, options, partOf(progress, 0, 0.2));
  const captions = captionsOf(records, options.language);
  const [job, ...belowPlan] = captions.ofJob();
  const drawing = new DxfDrawing();
  function withHeight(place: Corner): Spot {
    const { eastM, northM } = spots.get(place)!;
    return { eastM, northM, heightM: place.heightM };
  }

  /** All that is said of one spot stands in a column to its right, the hidden layers last. */
  const columns = new Map<Offset, Caption[]>();
  function write(spot: Offset, column: Caption[]): void {
    const shownFirst = column
      .filter(({ layer }) => !isMinor(layer))
      .concat(column.filter(({ layer }) => isMinor(layer)));
    let northM = spot.northM + TEXT_HEIGHT_M;
    for (const caption of shownFirst) {
      const topLeft = { eastM: spot.eastM + TEXT_HEIGHT_M, northM };
      northM -= LINE_PITCH_M * drawing.text(caption.layer, topLeft, captionText(caption));
    }
  }

  for (const shaped of shapedIn(records)) {
    await progress(0.2);
    const [outline, told] = [outlineOf(shaped), captions.along(shaped)];
    if (!outline) {
      belowPlan.push(...told);
      continue;
    }
    // A point's height is the ground's, or whatever was surveyed there, and not each pipe's.
    const isGround = shaped.table === 'lines' || shaped.table === 'areas';
    const path = outline.places.map((place) => (isGround ? withHeight(place) : spots.get(place)!));
    await progress(0.2);
    drawing.path(told[0].layer, path, outline.ring);
    if (shaped.table === 'areas')
      for (const spot of path as Spot[])
        if (spot.heightM !== undefined) drawing.point('corners', spot);
    await progress(0.2);
    drawing.flush();
    const start = spots.get(outline.places[0]!)!;
    // Only its name stands in the plan. The rest would run across the next points.
    const [own, ...more] = told;
    const [minor, listed] = partition(more, ({ layer }) => isMinor(layer));
    columns.set(start, (columns.get(start) ?? []).concat({ ...own, details: [] }, minor));
    if (own.details.length > 0) belowPlan.push(own, ...listed);
  }

  for (const { part, ends } of crossingLinesIn(records)) {
    const line = ends.flatMap((end) => toGrid(options.zone.grid, end) ?? []);
    if (line.length > 1) drawing.path(part.kind, line, false);
  }

  await inBatches([...stations.values()], partOf(progress, 0.2, 1), (batch) => {
    for (const station of batch) {
      const { point, installations } = station;
      const spot = spots.get(point);
      const told = [captions.ofPoint(point)].concat(captions.at(station));
      if (!spot) {
        belowPlan.push(...told);
        continue;
      }
      drawing.point('points', withHeight(point));
      for (const { kind } of installations) drawing.point(kind, withHeight(point));
      const name = { layer: 'point_names', title: point.name, details: [] as string[] };
      write(spot, [name].concat(told, columns.get(spot) ?? []));
      columns.delete(spot);
    }
    drawing.flush();
  });
  for (const [spot, column] of columns) write(spot, column);

  const [southWest, northEast] = cornersAround(spots.values());
  const about = [
    job.title,
    ...job.details,
    notASurvey(records, options.language),
    warning ?? [],
  ].flat();
  const below = { ...southWest, northM: southWest.northM - 2 * LINE_PITCH_M };
  write(below, [...about.map(note), ...belowPlan]);
  drawing.flush();
  await progress(1);
  // The zone stands at opposite corners, so the drawing opens on the whole trench.
  for (const corner of [southWest, northEast]) drawing.text('notes', corner, options.zone.name);
  return drawing.finish();
}
