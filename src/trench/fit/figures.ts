import { revise } from '../edits/rows';
import { anchorId } from '../layout';
import type { Tables, TrenchRecords } from '../records';
import type { Anchor, Corner, Reading } from '../schema';

/** What readings join. An area is in it with all its corners. */
export interface Figure {
  /** Of points and areas. */
  ids: ReadonlySet<string>;
  readings: Reading[];
}

export function anchorsOfReading(reading: Reading): Anchor[] {
  const { from, to } = reading;
  if (reading.kind === 'distance') return [from, to];
  if (reading.kind === 'wall') return [from, reading.toward, to];
  return reading.toward ? [from, reading.toward, reading.at, to] : [from, reading.at, to];
}

interface Index {
  readingsById: Map<string, Reading[]>;
  figureById: Map<string, Figure>;
}

const indexes = new WeakMap<Tables['readings'], Index>();

function indexOf({ readings }: Tables): Index {
  let index = indexes.get(readings);
  if (index) return index;
  index = { readingsById: new Map(), figureById: new Map() };
  for (const reading of readings) {
    for (const anchor of anchorsOfReading(reading)) {
      const own = index.readingsById.get(anchorId(anchor));
      if (!own) index.readingsById.set(anchorId(anchor), [reading]);
      else if (own.at(-1) !== reading) own.push(reading);
    }
  }
  indexes.set(readings, index);
  return index;
}

/** Those that name this point, or any corner of this area, in the order of recording. */
export function readingsNaming(records: Tables, id: string): readonly Reading[] {
  return indexOf(records).readingsById.get(id) ?? [];
}

/** Nothing for a point or an area that no reading names. Its members all give the same object. */
export function figureOf(records: Tables, memberId: string): Figure | undefined {
  const { readingsById, figureById } = indexOf(records);
  if (figureById.has(memberId) || !readingsById.has(memberId)) return figureById.get(memberId);
  const ids = new Set([memberId]);
  const figure: Figure = { ids, readings: [] };
  for (const id of ids) {
    figureById.set(id, figure);
    for (const reading of readingsById.get(id)!) {
      if (anchorId(reading.to) === id) figure.readings.push(reading);
      for (const anchor of anchorsOfReading(reading)) ids.add(anchorId(anchor));
    }
  }
  return figure;
}

/** It came from version 1 at odds with its readings. No fit moves it until the user agrees. */
export const awaitsFit = ({ readings }: Figure): boolean => readings.some((each) => each.unfitted);

/** Changes the corners of the areas that have these ids, and then the points, each in its order. */
export function withPlaces(
  records: TrenchRecords,
  ids: ReadonlySet<string>,
  change: <Place extends Corner>(place: Place, anchor: Anchor) => Place,
): TrenchRecords {
  const areas = revise(records.areas, (area) => {
    if (!ids.has(area.id)) return area;
    const corners = area.corners.map((each, corner) => change(each, { areaId: area.id, corner }));
    return corners.every((each, i) => each === area.corners[i]) ? area : { ...area, corners };
  });
  const points = revise(records.points, (point) =>
    ids.has(point.id) ? change(point, { pointId: point.id }) : point,
  );
  return { ...records, points, areas };
}
