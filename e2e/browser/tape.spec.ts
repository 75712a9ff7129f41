import sortBy from 'lodash/sortBy';
import { bearingDeg, distanceM, planeAt } from '@/trench/geometry';
import { oslo } from '../../testing/seededTrench';
import { nearQuay } from '../../testing/smallExtract';
import { expect, expectAccessible, test } from '../chromium/fixtures';
import { serveStreets } from './serveStreets';
import { TapePage } from '../pages/TapePage';

test.use({ viewport: { width: 360, height: 640 } });

const spot = (eastM: number, northM: number) => planeAt(oslo).toPosition({ eastM, northM });

async function middleOf(page, name: string): Promise<[number, number]> {
  const { x, y, width, height } = await page.getByTestId(`map-point-${name}`).boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Each is inside the map, with room for its name, and left of the buttons. */
async function expectInSight(page, ...names: string[]) {
  await expect(async () => {
    const map = await page.getByTestId('map').boundingBox();
    const buttons = await page.getByRole('button', { name: 'Zoom in' }).boundingBox();
    for (const name of names) {
      const [x, y] = await middleOf(page, name);
      expect([name, x > 0, x < buttons.x - 20, y > map.y + 24, y < map.y + map.height]).toEqual([
        name,
        true,
        true,
        true,
        true,
      ]);
    }
  }).toPass({ timeout: 10_000 });
}

test('a drain 1 m outside a 10 × 12 m house, by tape alone, closes to a centimetre', async ({
  app,
  driver,
  page,
}) => {
  async function tapeBy(way: RegExp) {
    await driver.tap('Measure by tape');
    await driver.tap(way);
  }
  async function fromCorners(a: string, b: string) {
    await driver.type('Distance from A', a);
    await driver.type('Distance from B', b);
  }
  async function add(name: string) {
    await expect(page.getByTestId('map-point-?')).toBeVisible();
    await driver.tap('Add point');
    await driver.seesControl(`Undo last: add ${name}`);
  }

  const id = await app.createTrench('Drainage', /^Drainage/);
  await driver.seesControl('Add point here');
  await tapeBy(/^House/);
  await driver.type('Wall A to B', '10');
  await driver.type('Wall B to C', '12,0 m');
  await driver.tap('Turn 15° right');
  await expectInSight(page, 'A', 'B', 'C', 'D');
  await driver.tap('Add house');

  await tapeBy(/^Two distances/);
  await expectInSight(page, 'A', 'B', 'C', 'D');
  await fromCorners('1,414', '5');
  await driver.tap('Add point');
  await driver.sees('Check this reading');
  await driver.tap('Change it');
  await expectAccessible(page);
  await app.map.open(id);
  await driver.seesValue('Distance from A', '1,414');
  await driver.type('Distance from B', '11.045');
  await add('P1');
  await fromCorners('11.045', '1.414');
  await add('P2');
  await driver.tap('Cancel');

  await tapeBy(/^Distance and turn/);
  for (const [index, length] of ['14', '12', '14'].entries()) {
    await driver.type(`Distance from P${index + 2}`, length);
    await driver.tap('Right', 'radio');
    await add(`P${index + 3}`);
  }
  await driver.tap('Cancel');

  await driver.tap('Open P5');
  await driver.tap('Previous point');
  await driver.tap('Correct the tape to P4');
  await driver.tap('Cancel');
  for (const [from, to] of [
    ['12', '21'],
    ['21', '12'],
  ]) {
    await driver.tap('Correct the tape to P4');
    await driver.seesValue('Distance from P3', from);
    await driver.type('Distance from P3', to);
    await driver.tap('Save');
  }
  await driver.tap('Slide or turn taped figure');
  await driver.tap('Turn 15° right');
  await driver.tap('Place figure here');
  await driver.seesControl('Undo last: move taped figure');
  await driver.tap(/^Next point/);
  await driver.tap(/^House/);
  await driver.tap('Edit area');
  await driver.seesValue('Wall B to C', '12');
  await driver.type('Wall C to D', '10');
  await driver.tap('Save');
  await driver.route(/\/map$/);

  const { points, areas, readings } = await app.stored();
  const { corners } = areas[0];
  const lengths = readings.flatMap(({ distanceM: metres }) => metres ?? []);
  expect(lengths).toEqual([10, 12, 1.414, 11.045, 11.045, 1.414, 14, 12, 14, 10]);
  expect(bearingDeg(corners[0], corners[1])).toBeCloseTo(120, 1);
  expect(points.map(({ source }) => source)).toEqual(Array(5).fill('tape'));
  expect(distanceM(points[0], points[4])).toBeLessThan(0.01);
  for (const [i, corner] of corners.entries()) {
    expect(distanceM(corner, points[i])).toBeCloseTo(Math.SQRT2, 2);
  }
});

test('an L-shaped house, a leg square to its wall, and a GPS point taped to the kerb', async ({
  app,
  driver,
  page,
}) => {
  await app.createTrench('Corner plot');
  await driver.seesControl('Add point here');
  await new TapePage(driver).house('12', '5', ['right', '4'], ['left', '3'], ['right', '8']);

  await driver.tap('Measure by tape');
  await driver.tap(/^From a wall/);
  await driver.tap('From B instead');
  await driver.type('Along from B', '4,2 m');
  await driver.tap('Add point');
  await driver.seesControl('Undo last: add P1');
  await driver.tap('Cancel');
  await driver.tap('Measure by tape');
  await driver.tap(/^Distance and turn/);
  await driver.type('Distance from P1', '600 cm');
  await driver.tap('Add point');
  await driver.seesControl('Undo last: add P2');
  await driver.tap('Cancel');

  await driver.tap('Draw area');
  await driver.tap('Existing');
  await driver.tap('Kerb');
  for (const eastM of [0, 14]) {
    await app.map.walkTo(spot(eastM, 14));
    await driver.tap('Add corner here');
  }
  await driver.tap('Finish');
  await app.map.addPoint('P3', { ...spot(3, 16), accuracyM: 7 });

  await driver.tap('Open P3');
  await driver.sees('Rests on GPS');
  await driver.tap('Measure');
  await driver.tap('Change from House, corner A');
  await driver.tap('P2');
  await expectInSight(page, 'P3', 'P2', 'C');
  await driver.type('Distance from P2', '5');
  await driver.tap('Change from House, corner B');
  await driver.tap('Kerb, corner B');
  await driver.type('Distance from B', '7');
  await driver.tap('Save');
  await driver.sees('GPS ±7 m, fitted to tape');
  await driver.tap('Measure');
  await driver.seesControl('Change from Kerb, corner B');
  await driver.tap('Cancel');

  await driver.tap(/^7.00 m/);
  await driver.tap(/^Delete the reading/);
  await driver.tap('Delete');
  await driver.seesControl(/^5.00 m/);

  const { points, areas, readings } = await app.stored();
  const plane = planeAt(areas[0].corners[0]);
  const offsets = [...areas[0].corners, points[0], points[1]].map(plane.toOffset);
  expect(offsets.map(({ eastM, northM }) => [eastM, northM].map((m) => +m.toFixed(1) + 0))).toEqual(
    [
      [0, 0],
      [12, 0],
      [12, -5],
      [8, -5],
      [8, -8],
      [0, -8],
      [7.8, 0],
      [7.8, 6],
    ],
  );
  expect(areas[1]).toMatchObject({ kind: 'existing', label: 'Kerb' });
  expect(readings.filter(({ to }) => to.pointId === points[2].id)).toMatchObject([
    { distanceM: 5 },
  ]);
  expect(distanceM(points[1], points[2])).toBeCloseTo(5, 1);
});

test('a tapped building is the house, and a point is taped from two tapped corners and flipped', async ({
  app,
  driver,
  page,
}, { outputDir }) => {
  await serveStreets(page, outputDir);
  // In a building of 70 × 20 m.
  await driver.moveTo(nearQuay(0, 5));
  await app.createTrench('Quay');
  await driver.sees(/© OpenStreetMap contributors/);
  await driver.sees('10 m');
  await page.getByTestId('map').click({ position: { x: 150, y: 130 } });
  await driver.sees(/^The outline is the map’s/);
  await driver.seesValue('Wall A to B', '');
  await expectInSight(page, 'A', 'B', 'C', 'D');
  await driver.tap('Add house');
  await app.map.addPoint('P1', { ...nearQuay(-48, 5), accuracyM: 6 });

  await driver.tap('Open P1');
  await driver.tap('Measure');
  await expectInSight(page, 'P1', 'A', 'B', 'C', 'D');
  const corners = await Promise.all(
    ['A', 'B', 'C', 'D'].map(async (name) => ({ name, at: await middleOf(page, name) })),
  );
  const [north, south] = sortBy(sortBy(corners, 'at.0').slice(0, 2), 'at.1');
  for (const { name } of [south, north]) {
    await expectInSight(page, name);
    await page.mouse.click(...(await middleOf(page, name)));
    await driver.type(`Distance from ${name}`, '26');
  }
  await driver.tap('Save');
  await driver.sees('GPS ±6 m, fitted to tape');
  await driver.tap('Flip to the other side');
  await driver.seesControl('Undo last: flip P1');

  const { points, areas } = await app.stored();
  expect(areas[0].corners).toHaveLength(4);
  expect(distanceM(points[0], nearQuay(-6, 5))).toBeLessThan(0.5);
});
