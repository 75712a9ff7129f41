import { bearingDeg, distanceM } from '@/trench/geometry';
import { expect, expectAccessible, test } from '../chromium/fixtures';

test.use({ viewport: { width: 360, height: 640 } });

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
  await driver.type('Depth B to C', '12,0 m');
  await driver.tap('Turn 15° right');
  await driver.tap('Add house');

  await tapeBy(/^Two distances/);
  await fromCorners('1,414', '5');
  await driver.tap('Add point');
  await driver.sees(/They add up to 6.41 m, and the two places are 10 m apart/);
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

  const { points, areas } = await app.stored();
  const { corners, taped } = areas[0];
  expect(taped).toEqual({ wallM: 10, depthM: 12 });
  expect(bearingDeg(corners[0], corners[1])).toBeCloseTo(120, 1);
  expect(points.map(({ source }) => source)).toEqual(Array(5).fill('tape'));
  expect(points[2].measurements).toEqual([
    { from: { pointId: points[1].id }, distanceM: 14, turnDeg: 90 },
  ]);
  expect(distanceM(points[0], points[4])).toBeLessThan(0.01);
  for (const [i, corner] of corners.entries()) {
    expect(distanceM(corner, points[i])).toBeCloseTo(Math.SQRT2, 2);
  }
});
