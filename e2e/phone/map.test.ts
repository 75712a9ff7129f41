import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { destination, distanceM } from '@/trench/geometry';
import { withSiteMap } from '../../testing/pinnedSiteMap';
import { oslo, seededTrench } from '../../testing/seededTrench';
import type { Xy } from '../Driver';
import { App } from '../pages/App';
import { PhoneDriver } from './PhoneDriver';

let driver: PhoneDriver;
let app: App;
const complaints = jest.spyOn(console, 'error');

beforeEach(async () => {
  driver = new PhoneDriver();
  app = new App(driver);
  await driver.moveTo({ ...destination(oslo, 3, 180), accuracyM: 30 });
});

afterEach(async () => {
  await driver.finish();
  expect(complaints.mock.calls.splice(0)).toEqual([]);
});

/** Opens the map on P1, P2 that lies `apartM` to its north-east, and P3 as far to its north-west. */
async function openMap(apartM: number, change = async (trench) => trench) {
  const trench = seededTrench(1, { points: 3, bare: true });
  Object.assign(trench.records.points[1], destination(oslo, apartM, 45));
  Object.assign(trench.records.points[2], destination(oslo, apartM, 315));
  await app.map.open(await app.seed(await change(trench)));
  await driver.sees('±30 m');
  const map = await driver.map();
  await driver.settle();
  return { map, points: trench.records.points };
}

const near = ([x, y]: Xy) => [x, y].map((dp) => expect.closeTo(dp, 0));

test('a tap inside the accuracy circle and an area adds one corner, where the finger was', async () => {
  const { map } = await openMap(20);
  await driver.tap('Draw area');
  await driver.settle();
  const [x, y] = map.picture().markers.P1!;
  // The first is on the clear part of P1's annotation on Android.
  const spots: Xy[] = [
    [x - 17, y - 35],
    [x + 120, y - 20],
    [x + 120, y - 90],
    [x + 100, y - 40],
  ];
  const tapped = [];
  for (const spot of spots) {
    tapped.push(map.screen.toPosition([...spot]));
    map.tap(spot);
    await driver.settle();
    expect(driver.app!.screen.queryAllByText(/corner there already/).length).toBe(0);
  }
  await driver.tap('Finish');
  await driver.settle();
  const { corners } = (await app.stored()).areas[0]!;
  expect(corners).toHaveLength(4);
  for (const [i, corner] of corners.entries())
    expect(distanceM(corner, tapped[i])).toBeLessThan(0.01);
});

test('a name does not take the tap from a point beneath it, and only a held point is dragged', async () => {
  // At the closest fit, P2 lies 18 dp up and to the right of P1, under its name.
  const { map, points } = await openMap(1);
  await map.pan([0, 40]);
  await driver.settle();
  // Each tap is a little towards the other point, and so within that one's marker too.
  for (const [name, byDp] of [
    ['P1', 3],
    ['P2', -3],
    ['P1', 3],
  ] as const) {
    const [x, y] = map.picture().markers[name]!;
    map.tap([x + byDp, y - byDp]);
    await driver.sees(`${name} · Main line`);
    // Past the echo of the tap, and whatever the editor does to show the point.
    await new Promise((resolve) => setTimeout(resolve, 700));
    // It stands on its point without the map being moved.
    const point = points.find((each) => each.name === name)!;
    await driver.seesOnMap(`${name} on its point`, ({ markers }) => {
      const [[x, y], shown] = [map.screen.toXy(point), markers[name]!];
      return Math.hypot(shown[0] - x, shown[1] - y) < 1;
    });
  }

  const [x, y] = map.picture().markers.P1!;
  await map.drag([x, y], [-25, 0], false);
  await driver.settle();
  expect(map.picture().markers.P1).toEqual([expect.closeTo(x - 25, 0), expect.closeTo(y, -0.5)]);
  await driver.seesNo(/^Move P1/);
  await map.drag([x - 25, y], [-50, 0], true);
  await driver.sees(/^Move P1 by 2(\.0\d)? m\?$/);

  // The marker is made anew, and no move of the map puts it right.
  await driver.tap('Cancel');
  await driver.settle();
  await driver.seesOnMap(
    'P1 back on its point',
    ({ markers: { P1 } }) => Math.hypot(P1![0] - (x - 25), P1![1] - y) < 1,
  );
});

test('a turned site map lies on its corners, also after the map is dragged', async () => {
  const { map } = await openMap(20, (trench) => withSiteMap(trench, oslo, 60));
  const corners = [oslo, destination(oslo, 20, 60), destination(oslo, 10, 150)];
  for (const by of [
    [0, 0],
    [70, -30],
  ] as const) {
    await map.pan(by);
    await driver.look(() =>
      expect(map.underlay()!.corners).toEqual(corners.map(map.screen.toXy).map(near)),
    );
  }
  expect(fs.existsSync(fileURLToPath(map.underlay()!.uri))).toBe(true);
});

test('with one dead bar the bundled map shows, though the probe once had an answer', async () => {
  await driver.denyLocation();
  const id = await app.createTrench('Test');
  await driver.look(() => expect(driver.world.httpCache.size).toBe(1));
  await driver.seesNo(/OpenStreetMap contributors/);
  driver.world.deadBar = true;
  await app.map.open(id);
  await driver.sees(/OpenStreetMap contributors/);
});

test('the app goes on when its root is mounted again, and shows a receiver’s centimetres', async () => {
  await app.createTrench('Test');
  await app.map.addPoint('P1', oslo);
  await driver.remount();
  await driver.tap(/^Test/);
  await driver.tap('Map');
  await driver.moveTo({ ...oslo, accuracyM: Math.fround(0.02) });
  await driver.sees('±2 cm');
  await driver.tap('Add point here');
  await driver.seesControl('Open P2');
});
