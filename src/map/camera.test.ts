import { describe, expect, it, vi } from 'vitest';
import { destination, distanceM } from '@/trench/geometry';
import { cameraAt, cameraFitting, isWellInView, screenOf } from './camera';
import { cameraControl } from './cameraControl';
import { regionOf } from './mapkit/coordinates';
import { pointAt } from './markers';

const size = { width: 360, height: 400 };
const oslo = { lat: 59.9139, lon: 10.7522 };

describe('the camera', () => {
  it.each([0, 59.9, 78.2])(
    'at latitude %d can part points half a metre apart by a thumb',
    (lat) => {
      const a = { lat, lon: 15 };
      const b = destination(a, 0.5, 90);
      const camera = cameraAt(a, Infinity);
      const { toXy, toPosition } = screenOf(camera, size);
      expect(toXy(b)[0] - toXy(a)[0]).toBeGreaterThan(50);

      const points = [a, b].map((position, id) => ({ id: String(id), name: '', position }));
      const tapped = (x) => pointAt(points, [], toPosition([x, 200]), camera);
      expect([tapped(160), tapped(toXy(b)[0] + 20), tapped(140)]).toEqual(['0', '1', undefined]);
    },
  );

  it.each([0.5, 25, 3000])('fits a trench of %d m', (lengthM) => {
    const ends = [oslo, destination(oslo, lengthM, 70)];
    const { toXy } = screenOf(cameraFitting(ends, size), size);
    const [from, to] = ends.map((end) => toXy(end)[0]);
    expect((from + to) / 2).toBeCloseTo(lengthM > 10 ? 172 : 180, 3);
    expect(from).toBeGreaterThan(19);
    if (lengthM > 10) expect(from).toBeLessThan(21);
  });

  it('fits a trench and its names between the controls of a low map', () => {
    const ends = [oslo, destination(oslo, 25, 80)];
    const low = { width: 360, height: 140 };
    const { toXy } = screenOf(cameraFitting(ends, low, { right: 64 }), low);
    expect(ends.map((end) => Math.round(toXy(end)[0]))).toEqual([20, 260]);
  });

  it('opens on one point at working scale, and on Norway with none', () => {
    expect(cameraFitting([oslo], size).metresPerDp).toBeCloseTo(0.1);
    expect(isWellInView(oslo, cameraFitting([], size), size)).toBe(true);
  });

  it('gives a longitude that can be saved after a drag round the world', () => {
    expect(cameraAt({ lat: 60, lon: 370.75 }, 4).centre.lon).toBeCloseTo(10.75);
  });

  it('asks MapKit for a region as wide as the view', () => {
    const { longitudeDelta } = regionOf({ centre: oslo, metresPerDp: 0.1 }, size);
    expect(distanceM(oslo, { ...oslo, lon: oslo.lon + longitudeDelta })).toBeCloseTo(36, 0);
  });
});

describe('the handle', () => {
  it('keeps a move made before the map was ready, and then reads from the map itself', async () => {
    const control = cameraControl();
    control.centreOn(oslo, 0.1);
    control.resize(size);
    expect((await control.readCamera()).centre).toEqual(oslo);

    const gliding = { centre: destination(oslo, 3, 0), metresPerDp: 0.1 };
    const surface = { read: async () => gliding, jumpTo: vi.fn() };
    control.attach(surface);
    expect(surface.jumpTo.mock.lastCall[0].centre).toEqual(oslo);
    expect(await control.readCamera()).toBe(gliding);
  });

  it('moves to reveal a point only when that is out of view', async () => {
    const handle = cameraControl();
    handle.open({ centre: oslo, metresPerDp: 0.1 });
    handle.resize(size);
    handle.reveal(destination(oslo, 8, 90));
    expect((await handle.readCamera()).centre).toEqual(oslo);
    const far = destination(oslo, 17, 90);
    handle.reveal(far);
    expect((await handle.readCamera()).centre).toEqual(far);
  });
});
