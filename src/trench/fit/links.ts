import { anchorId } from '../layout';
import type { Anchor, Reading } from '../schema';
import type { Net } from './net';
import { Rank } from './Rank';

const RADIANS = Math.PI / 180;
/** Standard errors, in metres and radians. */
const sigma = {
  tape: 0.02,
  turn: 2 * RADIANS,
  wall: 0.01,
  corner: 0.3 * RADIANS,
  drawnSide: 0.3,
  drawnCorner: 3 * RADIANS,
};

/** A length from `a` to `b`, or the turn from the way `a`–`b` to the way `c`–`d`. */
export interface Link {
  isTurn: boolean;
  a: number;
  b: number;
  c: number;
  d: number;
  /** Metres, or radians clockwise. */
  value: number;
  sigma: number;
  /**
   * `own` is a reading within one area, and `drawn` keeps the shape that an area was drawn in.
   * `guess` is a turn's leg that has no length. It only keeps the leg from shrinking to nothing.
   */
  role: 'reading' | 'own' | 'drawn' | 'guess';
}

/** Metres east and north, as x, y, x, y … in the order of the members. */
export type Xy = Float64Array;

const wrapped = (angle: number): number => angle - 2 * Math.PI * Math.round(angle / (2 * Math.PI));

/** Clockwise from north. */
export const wayOf = (xy: Xy, a: number, b: number): number =>
  Math.atan2(xy[2 * b]! - xy[2 * a]!, xy[2 * b + 1]! - xy[2 * a + 1]!);

export function apart(xy: Xy, a: number, b: number): number {
  const [x, y] = [xy[2 * b]! - xy[2 * a]!, xy[2 * b + 1]! - xy[2 * a + 1]!];
  return Math.sqrt(x * x + y * y);
}

/** What the positions give, less what was read. */
export function residual(xy: Xy, link: Link): number {
  if (link.role === 'guess') return Math.min(0, Math.log(apart(xy, link.a, link.b) + 0.01));
  if (!link.isTurn) return apart(xy, link.a, link.b) - link.value;
  return wrapped(wayOf(xy, link.c, link.d) - wayOf(xy, link.a, link.b) - link.value);
}

const length = (a: number, b: number, value: number, sigma: number, role: Link['role']): Link => ({
  isTurn: false,
  a,
  b,
  c: a,
  d: b,
  value,
  sigma,
  role,
});

export function addLinks(links: Link[], reading: Reading, at: (anchor: Anchor) => number): void {
  const [from, to] = [at(reading.from), at(reading.to)];
  const isOwn = 'areaId' in reading.from && anchorId(reading.from) === anchorId(reading.to);
  const role = isOwn ? 'own' : 'reading';
  if (reading.kind === 'distance') {
    const error = isOwn ? sigma.wall : sigma.tape;
    links.push(length(Math.min(from, to), Math.max(from, to), reading.distanceM, error, role));
  } else if (reading.kind === 'turn') {
    const [b, c] = [at(reading.toward ?? reading.at), at(reading.at)];
    const [value, error] = [reading.turnDeg * RADIANS, isOwn ? sigma.corner : sigma.turn];
    links.push({ isTurn: true, a: from, b, c, d: to, value, sigma: error, role });
  } else {
    const reachM = Math.hypot(reading.alongM, reading.outM);
    links.push(length(from, to, reachM, sigma.tape, role));
    if (reachM < sigma.tape) return;
    const [b, value] = [at(reading.toward), Math.atan2(reading.outM, reading.alongM)];
    links.push({
      isTurn: true,
      a: from,
      b,
      c: from,
      d: to,
      value,
      sigma: sigma.tape / reachM,
      role,
    });
  }
}

/** Weak links that keep what was drawn by hand in shape, wherever no reading says better. */
export function drawnLinks(
  { members, aims }: Net,
  corners: number[],
  own: readonly Link[],
): Link[] {
  const count = corners.length;
  const isClosed = members[corners[0]!]!.area!.kind !== 'existing';
  const isDrawn = (m: number | undefined): m is number =>
    m !== undefined && members[m]!.rank > Rank.receiver && members[m]!.rank !== Rank.gps;
  const read = new Set(own.map(({ isTurn, a, b }) => (isTurn ? `${b}` : `${a} ${b}`)));
  const links: Link[] = [];
  corners.forEach((a, i) => {
    const [b, d] = [1, 2].map((step) => corners[isClosed ? (i + step) % count : i + step]);
    if (!isDrawn(a) || !isDrawn(b)) return;
    if (!read.has(`${Math.min(a, b)} ${Math.max(a, b)}`)) {
      links.push(length(a, b, apart(aims, a, b), sigma.drawnSide, 'drawn'));
    }
    if (!isDrawn(d) || read.has(`${b}`)) return;
    const value = wrapped(wayOf(aims, b, d) - wayOf(aims, a, b));
    links.push({ isTurn: true, a, b, c: b, d, value, sigma: sigma.drawnCorner, role: 'drawn' });
  });
  return links;
}

const SHORTEST_GUESS_M = 2;

export function guessedLinks({ links, aims, members }: Net): Link[] {
  const key = (a: number, b: number): number => Math.min(a, b) * members.length + Math.max(a, b);
  const known = new Set<number>();
  for (const { isTurn, a, b } of links) if (!isTurn) known.add(key(a, b));
  const guesses: Link[] = [];
  function guess(a: number, b: number): void {
    if (known.has(key(a, b)) || (members[a]!.rank < Rank.gps && members[b]!.rank < Rank.gps))
      return;
    known.add(key(a, b));
    const lengthM = Math.max(SHORTEST_GUESS_M, apart(aims, a, b));
    guesses.push(length(Math.min(a, b), Math.max(a, b), lengthM, 1, 'guess'));
  }
  for (const { isTurn, role, a, b, c, d } of links) {
    if (!isTurn || role !== 'reading') continue;
    guess(a, b);
    guess(c, d);
  }
  return guesses;
}

export const inOrder = (one: Link, other: Link): number =>
  one.d - other.d ||
  one.a - other.a ||
  one.b - other.b ||
  one.c - other.c ||
  Number(one.isTurn) - Number(other.isTurn) ||
  one.value - other.value;
