import { apart, wayOf, type Link, type Xy } from './links';

/** Where one reading lets a member lie: on a circle round a placed member, or on a ray from one. */
export interface Locus {
  isRay: boolean;
  from: number;
  /** The radius, or the ray's way clockwise from north. */
  value: number;
  /** How far a ray goes. */
  reach: number;
  /** The placed members that it depends on. */
  needs: number[];
}

export type Spot = [x: number, y: number];

export const circle = (from: number, value: number): Locus => ({
  isRay: false,
  from,
  value,
  reach: 0,
  needs: [from],
});

const ray = (from: number, value: number, needs: number[], reach = Infinity): Locus => ({
  isRay: true,
  from,
  value,
  reach,
  needs,
});

/** Two places closer than this give no direction. */
const SAME_SPOT_M = 0.005;

/** What a link says of the unplaced member `m`, once its other ends are placed. */
export function locusOf(link: Link, m: number, xy: Xy, placed: Uint8Array): Locus | undefined {
  const { a, b, c, d, value } = link;
  if (!link.isTurn) {
    const other = a === m ? b : a;
    return placed[other] ? circle(other, value) : undefined;
  }
  const isKnown = (from: number, to: number): boolean =>
    placed[from]! + placed[to]! === 2 && apart(xy, from, to) > SAME_SPOT_M;
  const other = m === d ? c : m === c ? d : m === b ? a : b;
  if (!placed[other]) return undefined;
  if (isKnown(a, b)) {
    return ray(other, wayOf(xy, a, b) + value + (m === d ? 0 : Math.PI), [a, b, other]);
  }
  if (isKnown(c, d)) {
    return ray(other, wayOf(xy, c, d) - value + (m === b ? 0 : Math.PI), [c, d, other]);
  }
  const isBetween = m === b && m === c && value === 0 && isKnown(a, d);
  return isBetween ? ray(a, wayOf(xy, a, d), [a, d], apart(xy, a, d)) : undefined;
}

/** The spot on the locus that is nearest to (x, y), but at least `gap` from a ray's ends. */
export function nearestOn(locus: Locus, xy: Xy, x: number, y: number, gap = 0): Spot {
  const [fromX, fromY] = [xy[2 * locus.from]!, xy[2 * locus.from + 1]!];
  const way = locus.isRay ? locus.value : Math.atan2(x - fromX, y - fromY);
  const [east, north] = [Math.sin(way), Math.cos(way)];
  const least = Math.min(gap, locus.reach / 2);
  const along = locus.isRay
    ? Math.min(locus.reach - least, Math.max(least, (x - fromX) * east + (y - fromY) * north))
    : locus.value;
  return [fromX + along * east, fromY + along * north];
}

/** How far the spot is from satisfying all the loci. */
export function missOf(loci: readonly Locus[], xy: Xy, [x, y]: Spot): number {
  let sum = 0;
  for (const locus of loci) {
    const nearest = nearestOn(locus, xy, x, y);
    sum += (nearest[0] - x) ** 2 + (nearest[1] - y) ** 2;
  }
  return Math.sqrt(sum);
}

export interface Meeting {
  pair: [Locus, Locus];
  /** One, or two that mirror each other. */
  spots: Spot[];
  /** The sine of the angle that the loci cross at: 1 is the surest. */
  sine: number;
}

/** Loci that miss each other still give two spots, this far to each side, so a side can be kept. */
const LEAST_ACROSS_M = 0.01;
/** Rays that are more nearly parallel than this say one thing twice. */
const LEAST_SINE = 0.1;

function meet(first: Locus, second: Locus, xy: Xy): Meeting | undefined {
  const pair: Meeting['pair'] = [first, second];
  const [x, y] = [xy[2 * first.from]!, xy[2 * first.from + 1]!];
  const [toX, toY] = [xy[2 * second.from]! - x, xy[2 * second.from + 1]! - y];
  const baseM = Math.sqrt(toX * toX + toY * toY);
  if (!first.isRay) {
    if (baseM < SAME_SPOT_M) return undefined;
    const exact = (first.value ** 2 - second.value ** 2 + baseM ** 2) / (2 * baseM);
    const along = Math.max(-first.value, Math.min(first.value, exact));
    const across = Math.max(LEAST_ACROSS_M, Math.sqrt(first.value ** 2 - along ** 2));
    const spots = [across, -across].map((off): Spot => [
      x + (along * toX + off * toY) / baseM,
      y + (along * toY - off * toX) / baseM,
    ]);
    return { pair, spots, sine: (across * baseM) / (first.value * second.value + 1) };
  }
  const [east, north] = [Math.sin(first.value), Math.cos(first.value)];
  const at = (along: number): Spot => [x + along * east, y + along * north];
  if (second.isRay) {
    const sine = Math.sin(first.value - second.value);
    const along = (toX * Math.cos(second.value) - toY * Math.sin(second.value)) / sine;
    if (Math.abs(sine) < LEAST_SINE || along < 0) return undefined;
    return { pair, spots: [at(along)], sine: Math.abs(sine) };
  }
  if (first.from === second.from) return { pair, spots: [at(second.value)], sine: 1 };
  const foot = toX * east + toY * north;
  const half = Math.sqrt(Math.max(LEAST_ACROSS_M ** 2, second.value ** 2 - baseM ** 2 + foot ** 2));
  const spots = [foot - half, foot + half].filter((along) => along >= 0).map(at);
  return spots.length > 0 ? { pair, spots, sine: half / (second.value + 1) } : undefined;
}

/** Of more loci than this, the rest only judge the spots. */
const MOST_PAIRED = 6;

/** Where the surest pair of loci meet. */
export function bestMeeting(loci: readonly Locus[], xy: Xy): Meeting | undefined {
  let best: Meeting | undefined;
  const count = Math.min(loci.length, MOST_PAIRED);
  for (let i = 0; i < count; i++) {
    for (let j = i + 1; j < count; j++) {
      const [one, other] = [loci[i]!, loci[j]!];
      const meeting = other.isRay ? meet(other, one, xy) : meet(one, other, xy);
      if (meeting && meeting.sine > (best?.sine ?? -1)) best = meeting;
      if (best?.sine === 1) return best;
    }
  }
  return best;
}

/** Positive for one of a meeting's two spots and negative for the other, however the figure lies. */
export function handedness({ pair }: Meeting, xy: Xy, [x, y]: Spot): number {
  const [one, other] = pair.map(({ isRay, from }): Spot => {
    const [east, north] = [x - xy[2 * from]!, y - xy[2 * from + 1]!];
    return isRay ? [north, -east] : [east, north];
  }) as [Spot, Spot];
  return one[0] * other[1] - one[1] * other[0];
}
