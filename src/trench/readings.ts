import { anchorsOfReading, readingsNaming } from './fit/figures';
import { bearingDeg, distanceM, signedDeg } from './geometry';
import { anchorId, anchorKey, anchorPosition } from './layout';
import type { Tables } from './records';
import type { Anchor, Position, Reading } from './schema';

/** Further than this from the plan, a reading has the plan's figure shown beside it. */
export const SHOWN_MISFIT_M = 0.05;
/** Further than this, the user is asked to check it. */
export const CHECKED_MISFIT_M = 0.3;

const RADIANS = Math.PI / 180;

/** The reading as a tape would give it on the plan, and how far that is from what was typed. */
export function onPlan<R extends Reading>(
  records: Tables,
  reading: R,
): { drawn: R; misfitM: number } {
  const places = anchorsOfReading(reading).map((anchor) => anchorPosition(records, anchor)!);
  const [from, second, to] = [places[0], places[1], places.at(-1)] as [
    Position,
    Position,
    Position,
  ];
  if (reading.kind === 'distance') {
    const apartM = distanceM(from, to);
    return {
      drawn: { ...reading, distanceM: apartM },
      misfitM: Math.abs(apartM - reading.distanceM),
    };
  }
  const start = reading.kind === 'turn' ? places.at(-2)! : from;
  const turnDeg = signedDeg(bearingDeg(start, to) - bearingDeg(from, second));
  const legM = distanceM(start, to);
  if (reading.kind === 'wall') {
    const [alongM, outM] = [Math.cos(turnDeg * RADIANS) * legM, Math.sin(turnDeg * RADIANS) * legM];
    const misfitM = Math.hypot(alongM - reading.alongM, outM - reading.outM);
    return { drawn: { ...reading, alongM, outM }, misfitM };
  }
  // A turn is off by what it swings its shorter leg. A short leg must not hide a large angle.
  const armM = Math.max(1, Math.min(legM, distanceM(from, second)));
  const misfitM = Math.abs(signedDeg(turnDeg - reading.turnDeg)) * RADIANS * armM;
  return { drawn: { ...reading, turnDeg }, misfitM };
}

export const misfitM = (records: Tables, reading: Reading): number =>
  onPlan(records, reading).misfitM;

export const isSame = (a: Anchor, b: Anchor): boolean => anchorKey(a) === anchorKey(b);

/** Those that say where it is: distances from or to it, its turn, and its place on a wall. */
export function readingsAt(records: Tables, anchor: Anchor): Reading[] {
  return readingsNaming(records, anchorId(anchor)).filter((reading) =>
    reading.kind === 'turn'
      ? isSame(reading.at, anchor)
      : isSame(reading.to, anchor) || (reading.kind === 'distance' && isSame(reading.from, anchor)),
  );
}

export type Distance = Extract<Reading, { kind: 'distance' }>;
export type Turn = Extract<Reading, { kind: 'turn' }>;

/** The latest, whichever end it was taped from. */
export function distanceBetween(records: Tables, a: Anchor, b: Anchor): Distance | undefined {
  return readingsAt(records, a)
    .filter((reading) => reading.kind === 'distance')
    .filter(({ from, to }) => isSame(from, b) || isSame(to, b))
    .at(-1);
}

/** The latest, whichever way it was walked. */
export function turnBetween(records: Tables, a: Anchor, at: Anchor, b: Anchor): Turn | undefined {
  return readingsAt(records, at)
    .filter((reading) => reading.kind === 'turn')
    .filter(({ from, to, toward }) => {
      return !toward && ((isSame(from, a) && isSame(to, b)) || (isSame(from, b) && isSame(to, a)));
    })
    .at(-1);
}
