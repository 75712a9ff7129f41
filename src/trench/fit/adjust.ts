import { residual, type Link, type Xy } from './links';
import type { Net } from './net';
import { sparseMatrix, type SparseMatrix } from './sparse';

/** One weighted least-squares problem on a net. Weights are one over a squared standard error. */
export interface Problem {
  /** How firmly each member resists a step: `HELD` keeps it still. */
  damping: readonly number[];
  /** How hard each member is pulled to its aim. */
  pulls?: readonly number[];
  /** The least standard error of a link, in metres. Slack links let a loose figure swing sooner. */
  slackM: number;
  rounds: number;
}

export const HELD = 1e18;

/** Past this many standard errors a reading pulls no harder, so that one slip bends nothing else. */
const HUBER = 3;
/** The leg that turns slack in metres into slack in radians. */
const USUAL_LEG_M = 4;
/** Shorter legs are taken as this long, since the way of a leg with no length is not defined. */
const SHORTEST_LEG_M = 0.05;
const SETTLED_M = 2e-4;

const sigmaOf = (link: Link, slackM: number): number =>
  Math.max(link.sigma, link.isTurn ? slackM / USUAL_LEG_M : slackM);

/** The sum of the links' squared errors, each in its standard errors. */
export function costOf({ links }: Net, xy: Xy, slackM = 0): number {
  let sum = 0;
  for (const link of links) {
    const error = Math.abs(residual(xy, link)) / sigmaOf(link, slackM);
    sum += error > HUBER && link.role === 'reading' ? HUBER * (2 * error - HUBER) : error * error;
  }
  return sum;
}

interface Equations {
  matrix: SparseMatrix;
  /** For each link: its members, each once, and the slot of each pair of their unknowns. */
  rows: { ends: number[]; slots: number[] }[];
}

const known = new WeakMap<Net, Equations | undefined>();

function equationsOf(net: Net): Equations | undefined {
  if (known.has(net)) return known.get(net);
  const groups = net.links.map(({ a, b, c, d }) => [...new Set([a, b, c, d])]);
  const matrix = sparseMatrix(net.members.length, groups);
  const rows =
    matrix &&
    groups.map((ends) => {
      const slots: number[] = [];
      const unknown = (i: number): number => 2 * ends[i >> 1]! + (i & 1);
      for (let i = 0; i < 2 * ends.length; i++) {
        for (let j = 0; j <= i; j++) slots.push(matrix.slot(unknown(i), unknown(j)));
      }
      return { ends, slots };
    });
  known.set(net, matrix && { matrix, rows: rows! });
  return known.get(net);
}

/** Adds how the length or the way of the leg `from`–`to` changes with its ends. */
function addSlopes(
  slopes: Float64Array,
  ends: number[],
  xy: Xy,
  from: number,
  to: number,
  turn: number,
): void {
  const x = xy[2 * to]! - xy[2 * from]!;
  const y = xy[2 * to + 1]! - xy[2 * from + 1]!;
  const squared = x * x + y * y;
  const scale = turn ? turn / Math.max(squared, SHORTEST_LEG_M ** 2) : 1 / Math.sqrt(squared);
  const east = turn ? y * scale : squared ? x * scale : 1;
  const north = turn ? -x * scale : squared ? y * scale : 0;
  const start = 2 * ends.indexOf(from);
  const end = 2 * ends.indexOf(to);
  slopes[start]! -= east;
  slopes[start + 1]! -= north;
  slopes[end]! += east;
  slopes[end + 1]! += north;
}

/** Fills the matrix with the normal equations at `xy`, and gives their right-hand side. */
function linearise(net: Net, { matrix, rows }: Equations, xy: Xy, slackM: number): Float64Array {
  const values = matrix.values.fill(0);
  const side = new Float64Array(xy.length);
  const slopes = new Float64Array(8);
  net.links.forEach((link, index) => {
    const { ends, slots } = rows[index]!;
    addSlopes(slopes.fill(0), ends, xy, link.a, link.b, link.isTurn ? -1 : 0);
    if (link.isTurn) addSlopes(slopes, ends, xy, link.c, link.d, 1);
    const error = residual(xy, link);
    if (link.role === 'guess') {
      if (error === 0) return;
      for (let i = 0; i < 4; i++) slopes[i]! /= Math.exp(error);
    }
    const sigma = sigmaOf(link, slackM);
    const eased = link.role === 'reading' ? Math.min(1, (HUBER * sigma) / Math.abs(error)) : 1;
    const weight = eased / (sigma * sigma);
    for (let i = 0, pair = 0, size = 2 * ends.length; i < size; i++) {
      const weighted = weight * slopes[i]!;
      side[2 * ends[i >> 1]! + (i & 1)]! -= weighted * error;
      for (let j = 0; j <= i; j++) values[slots[pair++]!]! += weighted * slopes[j]!;
    }
  });
  return side;
}

/** Levenberg–Marquardt from `start`. It takes only steps that improve, so it always ends. */
export function adjusted(net: Net, start: Xy, { damping, pulls, slackM, rounds }: Problem): Xy {
  const { aims } = net;
  function cost(xy: Xy): number {
    let sum = costOf(net, xy, slackM);
    if (pulls) for (let i = 0; i < xy.length; i++) sum += pulls[i >> 1]! * (xy[i]! - aims[i]!) ** 2;
    return sum;
  }
  let [xy, least] = [start, cost(start)];
  const equations = least > 1e-4 && equationsOf(net);
  if (!equations) return xy;
  const { matrix } = equations;
  const { values } = matrix;

  let caution = 1;
  let side: Float64Array | undefined;
  let normal = values;
  for (let round = 0; round < rounds; round++) {
    if (side) values.set(normal);
    else [side, normal] = [linearise(net, equations, xy, slackM), values.slice()];
    const next = side.slice();
    for (let i = 0; i < next.length; i++) {
      const pull = pulls ? pulls[i >> 1]! : 0;
      values[i]! += pull + caution * damping[i >> 1]!;
      next[i]! += pull * (aims[i]! - xy[i]!);
    }
    matrix.factor();
    matrix.solve(next);
    let furthestM = 0;
    for (let i = 0; i < next.length; i++) {
      furthestM = Math.max(furthestM, Math.abs(next[i]!));
      next[i]! += xy[i]!;
    }
    const now = cost(next);
    const gain = least - now;
    if (gain > 0) [xy, least, side, caution] = [next, now, undefined, Math.max(0.01, caution / 4)];
    else caution *= pulls ? 6 : 40;
    if (
      furthestM < SETTLED_M ||
      (gain > 0 && (gain < (pulls ? 3e-3 : 3e-4) * least || least < 1e-4))
    )
      break;
  }
  return xy;
}

/** Each member's standard error from the readings alone, along its worst axis. */
export function standardErrorsM(net: Net, xy: Xy, isHeld: (m: number) => boolean): number[] {
  const equations = equationsOf(net);
  if (!equations) return net.members.map(() => Infinity);
  const { matrix } = equations;
  linearise(net, equations, xy, 0);
  for (let i = 0; i < xy.length; i++) matrix.values[i]! += isHeld(i >> 1) ? HELD : 1e-4;
  matrix.factor();
  const inverse = matrix.inverse();
  return net.members.map((_, m) => {
    const [east, north, both] = [
      inverse[2 * m]!,
      inverse[2 * m + 1]!,
      inverse[matrix.slot(2 * m, 2 * m + 1)]!,
    ];
    return Math.sqrt((east + north) / 2 + Math.hypot((east - north) / 2, both));
  });
}
