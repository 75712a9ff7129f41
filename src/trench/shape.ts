import { refusal, type Refusal } from '@/i18n/Refusal';
import { readingTexts, refusalTexts } from '@/i18n/texts';
import { planeAt, type Offset, type Side } from './geometry';
import { cornerLetter } from './names';
import type { Tables } from './records';
import { fewestCorners, type Area, type Position } from './schema';
import type { Wall } from './taped';

/** Closer than this, two corners are one, and a corner lies on a side. Exports round to 1 cm. */
const TOUCH_M = 0.02;

type Shape = { kind: Area['kind']; corners: readonly Position[] };

/** A side is known by the corner that it starts from. */
export type ShapeFault =
  { cause: 'tooFew' } | { cause: 'sameSpot' | 'crossing'; first: number; second: number };

const across = (a: Offset, b: Offset, p: Offset): number =>
  (b.eastM - a.eastM) * (p.northM - a.northM) - (b.northM - a.northM) * (p.eastM - a.eastM);

const apartM = (a: Offset, b: Offset): number => Math.hypot(a.eastM - b.eastM, a.northM - b.northM);

function touches(a: Offset, b: Offset, p: Offset): boolean {
  const lengthM = apartM(a, b);
  const isBeside = Math.max(apartM(a, p), apartM(b, p)) < lengthM;
  return isBeside && Math.abs(across(a, b, p)) < TOUCH_M * lengthM;
}

/** What keeps it from being a valid polygon, or for an open line a valid line. */
export function shapeFault({ kind, corners }: Shape): ShapeFault | undefined {
  const count = corners.length;
  if (count < fewestCorners({ kind })) return { cause: 'tooFew' };
  const at = corners.map(planeAt(corners[0]!).toOffset);
  if (kind === 'existing') {
    const first = at.findIndex((here, i) => i < count - 1 && apartM(here, at[i + 1]!) < TOUCH_M);
    return first < 0 ? undefined : { cause: 'sameSpot', first, second: first + 1 };
  }
  const sides = at
    .map((a, index) => {
      const b = at[(index + 1) % count]!;
      const [west, east] = [Math.min(a.eastM, b.eastM), Math.max(a.eastM, b.eastM) + TOUCH_M];
      const [south, north] = [Math.min(a.northM, b.northM), Math.max(a.northM, b.northM) + TOUCH_M];
      return { index, a, b, west, east, south, north };
    })
    .sort((one, other) => one.west - other.west);
  let crossing: ShapeFault | undefined;
  for (let i = 0; i < count; i++) {
    const { index, a, b, east, south, north } = sides[i]!;
    for (let j = i + 1; j < count && sides[j]!.west <= east; j++) {
      const other = sides[j]!;
      if (other.south > north || other.north < south) continue;
      const pair = { first: Math.min(index, other.index), second: Math.max(index, other.index) };
      if (apartM(a, other.a) < TOUCH_M) return { cause: 'sameSpot', ...pair };
      const meet =
        touches(a, b, other.a) ||
        touches(other.a, other.b, a) ||
        (across(a, b, other.a) * across(a, b, other.b) < 0 &&
          across(other.a, other.b, a) * across(other.a, other.b, b) < 0);
      if (meet) crossing ??= { cause: 'crossing', ...pair };
    }
  }
  return crossing;
}

/** The same, in words for the user. */
export function shapeRefusal(shape: Shape): Refusal | undefined {
  const fault = shapeFault(shape);
  if (!fault) return undefined;
  if (fault.cause === 'tooFew') {
    return shape.kind === 'existing'
      ? refusal(readingTexts, (t) => t.lineNeedsTwo)
      : refusal(refusalTexts, (t) => t.areaNeedsThree);
  }
  const side = (corner: number): string =>
    `${cornerLetter(corner)}–${cornerLetter((corner + 1) % shape.corners.length)}`;
  return refusal(readingTexts, (t) =>
    fault.cause === 'sameSpot'
      ? t.cornersCoincide(cornerLetter(fault.first), cornerLetter(fault.second))
      : t.sidesCross(side(fault.first), side(fault.second)),
  );
}

/** The side of a wall that lies outside its area. For what has no inside, the right. */
export function outsideOf(records: Tables, { from, toward }: Wall): Side {
  if (!('areaId' in from && 'areaId' in toward) || from.areaId !== toward.areaId) return 'right';
  const area = records.areas.find(({ id }) => id === from.areaId);
  if (!area || area.kind === 'existing') return 'right';
  const at = area.corners.map(planeAt(area.corners[0]!).toOffset);
  const winding = at.slice(1).reduce((sum, here, i) => sum + across(at[0]!, at[i]!, here), 0);
  const isForward = (toward.corner - from.corner + at.length) % at.length <= at.length / 2;
  return winding > 0 === isForward ? 'right' : 'left';
}
