import { withArea } from './edits/areas';
import { withReadings, type ReadingInput } from './edits/readings';
import type { Stamp } from './edits/rows';
import { destination, distanceM, signedDeg } from './geometry';
import type { TrenchRecords } from './records';
import type { Anchor, Area, Corner, Position } from './schema';

export interface HouseWall {
  lengthM: number;
  /** At its end, into the next wall: 90 is right and -90 left. */
  turnDeg: number;
}

/** From corner A, the first wall running `headingDeg`. Two walls make a rectangle. */
export interface WalledHouse {
  origin: Position;
  headingDeg: number;
  walls: readonly HouseWall[];
}

/** An outline from a map, with the length of any wall that was taped: the first is A to B. */
export interface TracedHouse {
  corners: readonly Position[];
  lengthsM?: readonly (number | undefined)[];
}

export type House = (WalledHouse | TracedHouse) & { label: string };

/** A wall that ends this near corner A is the last one, typed like the others. */
const CLOSES_WITHIN_M = 0.5;

/** The corners so far. The last wall runs from the last of them back to A. */
export function houseCorners({ origin, headingDeg, walls }: WalledHouse): Position[] {
  const [first, second] = walls;
  const all =
    walls.length === 2 ? [first!, { ...second!, turnDeg: first!.turnDeg }, first!] : walls;
  const corners = [{ lat: origin.lat, lon: origin.lon }];
  let wayDeg = headingDeg;
  for (const [i, { lengthM, turnDeg }] of all.entries()) {
    corners.push(destination(corners.at(-1)!, lengthM, wayDeg));
    wayDeg += walls.length === 2 && i === 1 ? 180 - turnDeg : turnDeg;
  }
  const isClosed = walls.length > 2 && distanceM(origin, corners.at(-1)!) < CLOSES_WITHIN_M;
  return isClosed ? corners.slice(0, -1) : corners;
}

/** At B, C and A, which settles D. */
export function parallelTurns(turnDeg: number): (number | undefined)[] {
  const other = signedDeg(180 - turnDeg);
  return [turnDeg, other, undefined, other];
}

/** The turn at each corner that is known, beginning with B's. */
function turnsOf({ walls }: WalledHouse, count: number): (number | undefined)[] {
  const turns = walls.slice(0, -1).map(({ turnDeg }) => turnDeg);
  return walls.length === 2 ? parallelTurns(turns[0]!) : turns.slice(0, count - 1);
}

/** The first length is from A to B, and the first turn is at B. */
export function wallReadings(
  { id: areaId, corners }: Area,
  lengthsM: readonly (number | undefined)[],
  turnsDeg: readonly (number | undefined)[],
): ReadingInput[] {
  const at = (index: number): Anchor => ({ areaId, corner: index % corners.length });
  return [
    ...lengthsM.flatMap((lengthM, i): ReadingInput[] =>
      lengthM === undefined
        ? []
        : [{ kind: 'distance', from: at(i), to: at(i + 1), distanceM: lengthM }],
    ),
    ...turnsDeg.flatMap((turnDeg, i): ReadingInput[] =>
      turnDeg === undefined
        ? []
        : [{ kind: 'turn', from: at(i), at: at(i + 1), to: at(i + 2), turnDeg }],
    ),
  ];
}

/** Corner A was placed by hand, and the others follow from the walls. */
export const typedCorners = (corners: readonly Corner[]): Corner[] =>
  corners.map((corner, i) => (i === 0 ? corner : { ...corner, source: 'tape' }));

/** Adds an outline and its readings. The house is the last of `areas`. */
export function withHouse(records: TrenchRecords, house: House, stamp: Stamp): TrenchRecords {
  const isWalled = 'walls' in house;
  const corners = isWalled ? typedCorners(houseCorners(house)) : [...house.corners];
  const added = withArea(records, { kind: 'outline', label: house.label, corners }, stamp);
  const put = isWalled
    ? wallReadings(
        added.areas.at(-1)!,
        house.walls.map(({ lengthM }) => lengthM),
        turnsOf(house, corners.length),
      )
    : wallReadings(added.areas.at(-1)!, house.lengthsM ?? [], []);
  return withReadings(added, { put }, stamp);
}
