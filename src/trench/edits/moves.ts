import { anchorsOfReading, awaitsFit, figureOf, readingsNaming, withPlaces } from '../fit/figures';
import { withFigureFitted } from '../fit/fit';
import { bearingDeg, distanceM, planeAt } from '../geometry';
import { anchorId, anchorKey, anchorPosition, layoutOf } from '../layout';
import { isSame } from '../readings';
import type { Tables, TrenchRecords } from '../records';
import type { Anchor, Corner, Position } from '../schema';
import { existing } from './rows';

/** The points and corners that move with this point or area, itself included. */
export function membersOf(records: Tables, memberId: string): Anchor[] {
  const { pointById } = layoutOf(records);
  return [...(figureOf(records, memberId)?.ids ?? [memberId])].flatMap((id): Anchor[] => {
    if (pointById.has(id)) return [{ pointId: id }];
    const corners = records.areas.find((area) => area.id === id)?.corners ?? [];
    return corners.map((_, corner) => ({ areaId: id, corner }));
  });
}

/** Turns a figure clockwise about `from`, and slides `from` onto `to`. */
export interface FigureMove {
  from: Position;
  to: Position;
  turnDeg: number;
}

/** Less than this is no move. */
const STILL_M = 0.01;

function carried(records: TrenchRecords, memberId: string, move: FigureMove): TrenchRecords {
  const [before, after] = [planeAt(move.from), planeAt(move.to)];
  const angle = (move.turnDeg * Math.PI) / 180;
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  function moved(position: Position): Position {
    const { eastM, northM } = before.toOffset(position);
    return after.toPosition({
      eastM: eastM * cos + northM * sin,
      northM: northM * cos - eastM * sin,
    });
  }
  const figure = figureOf(records, memberId);
  return withPlaces(records, figure?.ids ?? new Set([memberId]), (place) => {
    if (place.source === 'survey' && figure) return place;
    const to = moved(place);
    if (distanceM(place, to) < 1e-6 && !place.found) return place;
    if (place.source === 'tape' || place.source === 'crosshair' || !place.source) {
      return { ...place, ...to, found: undefined };
    }
    if (!figure) return byHand(place, to);
    const found = place.found ?? { lat: place.lat, lon: place.lon };
    return { ...place, ...to, found, carriedTo: moved(place.carriedTo ?? found) };
  });
}

/** It keeps nothing of how it was found before. */
function byHand<Place extends Corner>(place: Place, { lat, lon }: Position): Place {
  const unset = { found: undefined, carriedTo: undefined, accuracyM: undefined };
  return { ...place, ...unset, lat, lon, source: 'crosshair', importedFrom: undefined };
}

function withOneByHand(records: TrenchRecords, anchor: Anchor, to: Position): TrenchRecords {
  return withPlaces(records, new Set([anchorId(anchor)]), (place, other) =>
    isSame(other, anchor) ? byHand(place, to) : place,
  );
}

/** `memberId` is any point or area of it. What was surveyed stays, and the fit holds the rest to it. */
export function withFigureMoved(
  records: TrenchRecords,
  memberId: string,
  move: FigureMove,
): TrenchRecords {
  const moved = carried(records, memberId, move);
  if (distanceM(move.from, move.to) < STILL_M) return moved;
  // A GPS point that the user puts on the crosshair no longer rests on its fix.
  const pivot = membersOf(records, memberId).find((anchor) => {
    const place = existing(anchorPosition(records, anchor));
    return place.source === 'gps' && distanceM(place, move.from) < STILL_M;
  });
  return pivot ? withOneByHand(moved, pivot, move.to) : moved;
}

/** Puts a point or a corner there by hand, and takes along what its readings make follow. */
export function withPlaceMoved(
  records: TrenchRecords,
  anchor: Anchor,
  to: Position,
): TrenchRecords {
  const from = existing(anchorPosition(records, anchor));
  const id = anchorId(anchor);
  const alone = withOneByHand(records, anchor, to);
  const isRead = readingsNaming(records, id).some((reading) =>
    anchorsOfReading(reading).some((other) => isSame(other, anchor)),
  );
  if (!isRead) return alone;

  const others = membersOf(records, id).filter((other) => anchorKey(other) !== anchorKey(anchor));
  const places = others.map((other) => anchorPosition(records, other)!);
  const surveyed = places.filter(({ source }) => source === 'survey');
  const holds = places.filter(({ source }) => source !== 'gps' && source !== 'tape');
  const hasHouse = others.some((other) => 'areaId' in other);
  const isTapedCorner =
    'areaId' in anchor &&
    others.some(
      (other, i) =>
        anchorId(other) === id && (places[i]!.source === 'tape' || from.source === 'tape'),
    );
  if (holds.length > 0 && !isTapedCorner && !awaitsFit(figureOf(records, id)!)) {
    // The readings may let it go there with the other holds left where they are.
    const fitted = withFigureFitted(alone, figureOf(alone, id)!);
    const shortM = distanceM(anchorPosition(fitted, anchor)!, to);
    const stays = (other: Anchor, i: number): boolean =>
      !holds.includes(places[i]!) ||
      distanceM(anchorPosition(fitted, other)!, places[i]!) < 0.1 * distanceM(from, to) + STILL_M;
    if (shortM < 0.1 * distanceM(from, to) + STILL_M && others.every(stays)) return alone;
  }
  if (surveyed.length > 1) return alone;
  const hold = surveyed[0] ?? (hasHouse ? undefined : holds[0]);
  const turnDeg = hold ? bearingDeg(hold, to) - bearingDeg(hold, from) : 0;
  const move = surveyed[0]
    ? { from: surveyed[0], to: surveyed[0], turnDeg }
    : { from, to, turnDeg };
  const along = carried(records, id, move);
  // A house that was typed wall by wall hangs on its corner A, whichever corner it is moved by.
  return isTapedCorner && from.source === 'tape' ? along : withOneByHand(along, anchor, to);
}

export interface Moved {
  points: number;
  corners: number;
}

/** How many lie elsewhere in `after`, for a question to count. */
export function movedBetween(before: Tables, after: Tables): Moved {
  const isMoved = (place: Position, anchor: Anchor): boolean =>
    distanceM(anchorPosition(before, anchor) ?? place, place) > STILL_M;
  return {
    points: after.points.filter((point) => isMoved(point, { pointId: point.id })).length,
    corners: after.areas.flatMap(({ id, corners }) =>
      corners.filter((place, corner) => isMoved(place, { areaId: id, corner })),
    ).length,
  };
}
