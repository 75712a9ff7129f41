import { destination, distanceM } from '@/trench/geometry';
import { seededJpeg } from '../../testing/seededJpeg';
import { oslo, seededTrench } from '../../testing/seededTrench';
import { expect, expectAccessible, test } from '../chromium/fixtures';

test.use({ viewport: { width: 360, height: 640 } });

async function middleOf(locator): Promise<[number, number]> {
  await expect(locator).toBeVisible();
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

const marker = (page, name) => page.getByTestId(`map-point-${name}`);

async function drag(page, [x, y], [dx, dy]) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: 4 });
  await page.mouse.up();
}

async function openMap(app, points, shape = {}) {
  const { records, files } = seededTrench(1, { points, bare: true, ...shape });
  await app.map.open(await app.seed({ records, files }));
  await app.driver.seesControl(`Open P${points}`);
  return records;
}

/** The names on each line, in order. The main line comes first. */
const namesByLine = ({ lines, points }) =>
  lines.map((line) =>
    points
      .filter(({ lineId }) => lineId === line.id)
      .sort((a, b) => a.seq - b.seq)
      .map(({ name }) => name)
      .join(' '),
  );

test('an active branch and a half-drawn area come back after a kill and a turn', async ({
  app,
  driver,
  page,
}) => {
  const { trench, points } = await openMap(app, 3);
  await driver.tap('Start branch');
  await driver.tap('Previous point');
  await driver.tap('Start branch from P2');
  await driver.doubleTap('Add point here');
  await driver.seesControl('Open P5');
  await driver.tap('Draw area');
  await driver.seesControl('Undo last', { disabled: true });
  await page.mouse.click(...(await middleOf(driver.control('Undo last'))));
  await page.mouse.click(60, 180);
  await driver.tap('Add corner here');
  await driver.sees('Dug-out area · 2 corners');
  await expectAccessible(page);

  await app.map.open(trench.id);
  await driver.sees('Dug-out area · 2 corners');
  await page.setViewportSize({ width: 640, height: 360 });
  await driver.tap('Undo last: corner B');
  await driver.sees('Dug-out area · 1 corner');
  await app.map.walkTo(destination(oslo, 5, 90));
  await driver.tap('Add corner here');
  await app.map.walkTo(destination(oslo, 5, 180));
  await driver.tap('Add corner here');
  await driver.doubleTap('Finish');
  await driver.seesControl('Next point: Branch 1');
  await driver.tap('Add point here');
  await driver.tap('Back to main line');
  await driver.tap('Add point here');
  await driver.seesControl('Open P7');

  const stored = await app.stored();
  expect(namesByLine(stored)).toEqual(['P1 P2 P3 P7', 'P4 P5 P6']);
  expect(stored.lines[1].parentPointId).toBe(points[1].id);
  expect(stored.areas.map(({ corners }) => corners.length)).toEqual([3]);
});

test('points half a metre apart are each selected, and a sheet does not shift the crosshair', async ({
  app,
  driver,
  page,
}) => {
  await app.createTrench('Tight');
  await app.map.addPoint('P1', oslo);
  await app.map.addPoint('P2', destination(oslo, 0.5, 90));
  // The offer of Lengths takes its room from the map, which then finds its middle again.
  await driver.sees(/too close for the GPS/);
  await app.map.seesInMiddle('P1');
  // The map opens at 0.1 m to the pixel, on the first position.
  for (const [name, rightPx] of [
    ['P1', 0],
    ['P2', 5],
  ] as const) {
    const [x, y] = await middleOf(marker(page, 'P1'));
    await page.mouse.click(x + rightPx, y);
    await driver.sees(`${name} · Main line`);
    await app.map.seesInMiddle(name);
    await driver.tap('Close');
    await expect.poll(async () => (await middleOf(marker(page, 'P1')))[1]).toBeGreaterThan(y - 1);
  }

  await driver.tap('Crosshair mode');
  await driver.tap('Open P2');
  await expectAccessible(page);
  await driver.tap('Add point at crosshair');
  await driver.sees('P3 · Main line');
  await drag(page, [60, 170], [40, -20]);
  await expect(async () => {
    const before = await middleOf(marker(page, 'P3'));
    await page.waitForTimeout(100);
    expect(await middleOf(marker(page, 'P3'))).toEqual(before);
  }).toPass();
  await driver.tap('Add point at crosshair');
  await driver.sees('P4 · Main line');
  const [point, crosshair] = await Promise.all(
    [marker(page, 'P4'), page.getByTestId('crosshair')].map(middleOf),
  );
  expect(Math.hypot(point[0] - crosshair[0], point[1] - crosshair[1])).toBeLessThan(1);

  const [, second, third, fourth] = (await app.stored()).points;
  expect(distanceM(second, third)).toBeLessThan(0.001);
  expect(distanceM(third, fourth)).toBeGreaterThan(2);
  expect(fourth.source).toBe('crosshair');
});

test('a line is mended by a drag, an insert, a prepend and a ring, and Undo names each step', async ({
  app,
  driver,
  page,
}) => {
  const { points } = await openMap(app, 3);
  await driver.tap('Open P3');
  await driver.tap('Previous point');
  await app.map.seesInMiddle('P2');
  for (const answer of ['Cancel', 'Move']) {
    await drag(page, await middleOf(marker(page, 'P2')), [30, 30]);
    await driver.sees(/^Move P2 by [\d.]+ m\?$/);
    await driver.tap(answer);
    await driver.seesControl(answer === 'Move' ? 'Undo last: move P2' : 'Next point');
  }

  await driver.tap('Insert point after');
  await driver.tap('Add point here');
  await driver.tap('Undo last: add P4');
  await driver.seesControl('Next point: After P2');
  await driver.tap('Add point here');
  await driver.tap('Next point: Main line');
  await driver.tap('Add before the first');
  await driver.tap('Next point: Start of Main line');
  await driver.tap('Type coordinates');
  await driver.type('Coordinates', '59,9138° N 10,7521° Ø');
  await driver.tap('Add point');
  await driver.tap('Next point: Start of Main line');
  await driver.tap('Close ring');
  await driver.seesControl('Undo last: close ring');

  await app.map.takePhoto({ name: 'pipe.jpg', bytes: seededJpeg(1) });
  await driver.tap('Undo last: add photo');
  await driver.sees('This deletes 1 photo.');
  await driver.tap('Cancel');

  const stored = await app.stored();
  expect(namesByLine(stored)).toEqual(['P5 P1 P2 P4 P3']);
  expect(stored.lines[0].ring).toBe(true);
  expect(stored.photos).toHaveLength(1);
  expect(stored.points[4]).toMatchObject({ lat: 59.9138, lon: 10.7521, source: 'crosshair' });
  expect(stored.points[1].source).toBe('crosshair');
  expect(stored.points[1].accuracyM).toBeUndefined();
  expect(distanceM(stored.points[1], points[1])).toBeGreaterThan(1);
});

test('a corner is deleted and another added, and each leads back to the area', async ({
  app,
  driver,
}) => {
  await driver.launch('/');
  await driver.tap('Open an example');
  await driver.tap('Map');
  await driver.tap('Next point: Main line');
  await driver.tap(/^House/);
  await driver.tap('Edit corner D');
  await driver.tap('Delete corner D');
  await driver.tap('Cancel');
  await driver.tap('Delete corner D');
  await driver.tap('Delete');
  await driver.tap('Edit corner A');
  await driver.tap('New corner after A');
  await driver.seesControl('Edit corner D');
  expect((await app.stored()).areas[0].corners).toHaveLength(4);
});

test('a closed trench asks before it records, and a lapsed user can still delete', async ({
  app,
  driver,
}) => {
  const { trench } = await openMap(app, 3, { trench: { status: 'closed' } });
  await driver.tap('Add point here');
  await driver.tap('Cancel');
  await driver.tap('Add point here');
  await driver.tap('Reopen');
  await driver.seesControl('Open P4');

  await driver.launch('/settings');
  await driver.tap('Expired', 'radio');
  await driver.sees('No subscription');
  await app.map.open(trench.id);
  for (const name of ['Add point here', 'Start branch', 'Draw area', 'Add depth', 'Take photo']) {
    await driver.seesControl(name, { disabled: true });
  }
  await driver.tap('Open P4');
  await driver.tap('Delete point');
  await driver.tap('Delete');
  await driver.tap('Undo last: delete P4');
  await driver.sees('P4 · Main line');
});

test('on the smallest phone: a tap closes an area, and a point goes into a branch’s first stretch', async ({
  app,
  driver,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openMap(app, 3);
  await driver.tap('Draw area');
  await driver.sees('Dug-out area · 0 corners');
  const { y: top } = await page.getByTestId('map').boundingBox();
  for (const [count, [x, y]] of [
    [40, 50],
    [200, 50],
    [120, 120],
  ].entries()) {
    await page.mouse.click(x, top + y);
    await driver.sees(new RegExp(`· ${count + 1} corner`));
  }
  await page.mouse.click(44, top + 52);
  await driver.seesControl('Undo last: add area');

  await driver.tap('Start branch');
  await driver.tap('Previous point');
  await driver.tap('Start branch from P2');
  await driver.tap('Add point here');
  await driver.tap('Open P4');
  await driver.tap('Back to main line');
  await driver.tap('Open P4');
  await driver.tap('Previous point');
  await driver.tap('Previous point');
  await driver.tap('Insert point after');
  await driver.tap(/^Between P2 and P4/);
  await driver.tap('Add point here');
  await driver.tap('Undo last: add P5');
  await driver.tap('Redo: add P5');
  await driver.seesControl('Next point: Main line');

  await app.map.walkTo(destination(oslo, 36_000, 0));
  await driver.tap('Add point here');
  await driver.sees('This is 36 km from the rest of the trench. Save it there?');
  await driver.tap('Cancel');

  const stored = await app.stored();
  expect(namesByLine(stored)).toEqual(['P1 P2 P3', 'P5 P4']);
  expect(stored.areas.map(({ corners }) => corners.length)).toEqual([3]);
});

test('with no position, a new trench says whose site the map still shows', async ({
  app,
  driver,
}) => {
  await openMap(app, 3, { trench: { name: 'Last job' } });
  await driver.tap('Back');
  await driver.denyLocation();
  await app.createTrench('New job');
  await driver.sees(
    /^No position. The map is still at “Last job”. The middle of the map is at 59.91/,
  );
});
