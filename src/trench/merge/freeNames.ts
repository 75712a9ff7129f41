import type { Point } from '../schema';

export interface Renaming {
  from: string;
  to: string;
}

export const highestNumber = (names: readonly (string | undefined)[], least = 0): number =>
  names.reduce<number>(
    (most, name) => Math.max(most, Number(/^P?(\d{1,9})$/.exec(name ?? '')?.[1] ?? 0)),
    least,
  );

/** A point with no name, or one that an earlier point has, gets the next number. */
export function withFreeNames(
  points: readonly Point[],
  lastPointNo = 0,
): { points: Point[]; lastPointNo: number; renamed: Renaming[] } {
  let number = highestNumber(
    points.map(({ name }) => name).filter((name) => name?.[0] === 'P'),
    lastPointNo,
  );
  const [taken, renamed] = [new Set<string>(), [] as Renaming[]];
  const named = points.map((point) => {
    if (point.name && taken.size < taken.add(point.name).size) return point;
    const name = `P${++number}`;
    if (point.name) renamed.push({ from: point.name, to: name });
    return { ...point, name };
  });
  return { points: named, lastPointNo: number, renamed };
}
