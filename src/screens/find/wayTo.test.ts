import { describe, expect, it } from 'vitest';
import { destination } from '@/trench/geometry';
import { distanceText, sectorOf, wayTo } from './wayTo';

const here = { lat: 69.6492, lon: 18.9553 };

describe('the way to a point', () => {
  it.each([0, 45, 135, -90])('points along %d° from true north, also in the far north', (deg) => {
    const way = wayTo(destination(here, 30, deg), { ...here, accuracyM: 4 });
    expect(way.distanceM).toBeCloseTo(30, 2);
    expect(way.bearingDeg).toBeCloseTo(deg, 1);
  });

  it('gives no direction within the phone’s own error', () => {
    const target = destination(here, 6, 90);
    expect(wayTo(target, { ...here, accuracyM: 8 }).bearingDeg).toBeUndefined();
    expect(wayTo(target, { ...here, accuracyM: 4 }).bearingDeg).toBeCloseTo(90);
    expect(wayTo(here, here)).toEqual({ distanceM: 0, bearingDeg: undefined });
  });

  it('claims neither a way nor nearness from a position that is too poor', () => {
    const target = destination(here, 1500, 90);
    expect(wayTo(target, { ...here, accuracyM: 2000 })).toBeUndefined();
    expect(wayTo(here, { ...here, accuracyM: 65 })).toBeUndefined();
    expect(wayTo(target, { ...here, accuracyM: 65 }).bearingDeg).toBeCloseTo(90);
  });

  it('names the sector of any angle', () => {
    const angles = [0, 22, 23, 180, -180, -23, -22, 359, -450];
    expect(angles.map((deg) => sectorOf(deg, 8))).toEqual([0, 0, 1, 4, 4, 7, 0, 0, 6]);
  });

  it('says a distance no finer than it is known', () => {
    const texts = [4.4, 999.6, 1540, 839_400].map((metres) => distanceText(metres, 'nb'));
    expect(texts).toEqual(['4 m', '1 km', '1,5 km', '839 km']);
  });
});
