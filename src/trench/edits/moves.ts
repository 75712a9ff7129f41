import { anchorsOfReading, awaitsFit, figureOf, readingsNaming, withPlaces } from '../fit/figures';
import { withFigureFitted } from '../fit/fit';
import { bearingDeg, distanceM, planeAt } from '../geometry';
import { anchorId, anchorPosition, layoutOf } from '../layout';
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

/** Whether the readings let it lie there while every other hold stays, to a tenth of the move. */
function goesAlone(
  moved: TrenchRecords,
  anchor: Anchor,
  holds: readonly Anchor[],
  wayM: number,
): boolean {
  const figure = figureOf(moved, anchorId(anchor))!;
  if (holds.length === 0 || awaitsFit(figure)) return false;
  const fitted = withFigureFitted(moved, figure);
  return [anchor, ...holds].every(
    (each) =>
      distanceM(anchorPosition(fitted, each)!, anchorPosition(moved, each)!) < wayM / 10 + STILL_M,
  );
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
  // A corner of a typed house has no place of its own: the house hangs on its corner A.
  const isTypedCorner = 'areaId' in anchor && from.source === 'tape';
  if (!isRead) return alone;

  const placeOf = (other: Anchor): Corner => anchorPosition(records, other)!;
  const others = membersOf(records, id).filter((other) => !isSame(other, anchor));
  const holds = others.filter((other) => !['gps', 'tape'].includes(placeOf(other).source ?? ''));
  const isOfTypedHouse = others.some(
    (other) => anchorId(other) === id && placeOf(other).source === 'tape',
  );
  if (!isOfTypedHouse && goesAlone(alone, anchor, holds, distanceM(from, to))) return alone;

  const [surveyed, second] = holds.map(placeOf).filter(({ source }) => source === 'survey');
  if (second) return alone;
  // It swings about another hold, but a house is turned only when the user turns it.
  const hold =
    surveyed ?? (others.some((other) => 'areaId' in other) ? undefined : holds.map(placeOf)[0]);
  const turnDeg = hold ? bearingDeg(hold, to) - bearingDeg(hold, from) : 0;
  const along = carried(records, id, { from: surveyed ?? from, to: surveyed ?? to, turnDeg });
  return isTypedCorner ? along : withOneByHand(along, anchor, to);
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
