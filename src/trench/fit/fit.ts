import { refusal } from '@/i18n/Refusal';
import { readingTexts } from '@/i18n/texts';
import { withFitAgreed } from '../edits/readings';
import { anchorId } from '../layout';
import { anchorName } from '../names';
import { misfitM, SHOWN_MISFIT_M } from '../readings';
import { difference, type TrenchRecords } from '../records';
import type { Anchor, Corner, Point, Position, Reading } from '../schema';
import { anchorsOfReading, awaitsFit, figureOf, withPlaces, type Figure } from './figures';
import { flipOf } from './holds';
import type { Xy } from './links';
import { aimOf, netOf, type Net } from './net';
import { solve } from './solve';

/** A member that the fit leaves this near its aim is drawn exactly there. */
const AT_AIM_M = 0.003;
/** A smaller move is not worth a write. */
const UNMOVED_M = 0.0003;

/** Drawn at `to`. The position as found is kept beside it, unless they are the same. */
function drawnAt<Place extends Corner>(place: Place, { lat, lon }: Position): Place {
  const asFound = place.found ?? { lat: place.lat, lon: place.lon };
  const isMoved = place.source !== 'tape' && (lat !== asFound.lat || lon !== asFound.lon);
  const isSame = lat === place.lat && lon === place.lon && isMoved === Boolean(place.found);
  return isSame ? place : { ...place, lat, lon, found: isMoved ? asFound : undefined };
}

function withSolution(records: TrenchRecords, figure: Figure, net: Net, xy: Xy): TrenchRecords {
  const { members, aims, drawn, plane } = net;
  const isWithin = (metres: number, of: Xy, m: number): boolean =>
    (xy[2 * m]! - of[2 * m]!) ** 2 + (xy[2 * m + 1]! - of[2 * m + 1]!) ** 2 < metres * metres;
  const positions = members.map(({ place }, m): Position => {
    if (place.source !== 'tape' && isWithin(AT_AIM_M, aims, m)) return aimOf(place);
    if (isWithin(UNMOVED_M, drawn, m)) return place;
    return plane.toPosition({ eastM: xy[2 * m]!, northM: xy[2 * m + 1]! });
  });
  // At a pole, or between surveyed points a world apart. The readings then show their misfit.
  if (!positions.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180))
    return records;
  let next = 0;
  return withPlaces(records, figure.ids, (place) => drawnAt(place, positions[next++]!));
}

export function withFigureFitted(records: TrenchRecords, figure: Figure): TrenchRecords {
  const net = netOf(records, figure);
  return withSolution(records, figure, net, solve(net).xy);
}

/** With its last reading gone, it goes back to where it was found. */
function released<Place extends Corner>(place: Place): Place {
  if (!place.found && !place.sideChosen && !place.carriedTo) return place;
  return {
    ...place,
    ...place.found,
    found: undefined,
    carriedTo: undefined,
    sideChosen: undefined,
  };
}

const fitFields = [
  'lat',
  'lon',
  'found',
  'carriedTo',
  'sideChosen',
  'source',
  'accuracyM',
] as const;

/** The ids of the points and areas whose readings or positions differ. */
function touchedIds(after: TrenchRecords, before: TrenchRecords): Set<string> {
  const ids = new Set<string>();
  const readings = difference(before.readings, after.readings);
  for (const reading of readings.put.concat(readings.old) as Reading[]) {
    for (const anchor of anchorsOfReading(reading)) ids.add(anchorId(anchor));
  }
  const points = difference(before.points, after.points);
  const oldPoints = new Map(points.old.map((point) => [point.id, point]));
  for (const point of points.put as Point[]) {
    const old = oldPoints.get(point.id);
    if (old && fitFields.some((field) => old[field] !== point[field])) ids.add(point.id);
  }
  for (const { id } of difference(before.areas, after.areas).put) ids.add(id);
  return ids;
}

/** Fits each figure that an edit has touched, and no other. */
export function withFiguresFitted(after: TrenchRecords, before: TrenchRecords): TrenchRecords {
  if (after.readings.length + before.readings.length === 0) return after;
  const [figures, alone] = [new Set<Figure>(), new Set<string>()];
  for (const id of touchedIds(after, before)) {
    const figure = figureOf(after, id);
    if (!figure) alone.add(id);
    else figures.add(figure);
  }
  let records = alone.size > 0 ? withPlaces(after, alone, released) : after;
  for (const figure of figures) {
    if (!awaitsFit(figure)) records = withFigureFitted(records, figure);
    // With its misfits corrected or deleted, there is nothing left to ask about.
    else if (figure.readings.every((reading) => misfitM(after, reading) <= SHOWN_MISFIT_M)) {
      records = withFitAgreed(records, [...figure.ids]);
    }
  }
  return records;
}

/** Takes the other of two places that fit, and keeps to it in later fits. */
export function withFlipped(records: TrenchRecords, anchor: Anchor): TrenchRecords {
  const flip = flipOf(records, anchor);
  if (!flip) {
    throw refusal(readingTexts, (t, language) =>
      t.nothingToFlip(anchorName(records, anchor, language)),
    );
  }
  const figure = figureOf(records, anchorId(anchor))!;
  let next = 0;
  return withPlaces(withSolution(records, figure, flip.net, flip.xy), figure.ids, (place) =>
    next++ === flip.member ? { ...place, sideChosen: true } : place,
  );
}
