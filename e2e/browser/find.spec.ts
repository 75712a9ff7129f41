import fs from 'node:fs';
import { destination } from '@/trench/geometry';
import { oslo, seededTrench } from '../../testing/seededTrench';
import { expect, expectAccessible, test } from '../chromium/fixtures';

test('a lapsed user with no signal is led back to a point', async ({ app, driver, page }) => {
  const trench = seededTrench(1, {
    points: 3,
    photos: [fs.readFileSync('assets/example/pipes.jpg')],
  });
  const { points, depths } = trench.records;
  points[0].ties = [{ from: 'NW house corner', distanceM: 4.2 }];
  const [from, to] = points.map(({ id }) => ({ pointId: id }));
  Object.assign(points[1], destination(points[0], 3.05, 90));
  const reading = { id: 'r', trenchId: points[0].trenchId, kind: 'distance', distanceM: 3.05 };
  Object.assign(trench.records, { readings: [{ ...reading, from, to }] });
  const id = await app.seed(trench);
  await driver.launch('/settings');
  await driver.tap('Expired', 'radio');
  await driver.sees('No subscription');
  await driver.launch(`/trench/${id}/map?point=${points[0].id}`);
  await driver.seesControl('Find this point');
  await page.context().setOffline(true);
  await driver.tap('Find this point');

  await app.map.walkTo({ ...destination(oslo, 30, 315), accuracyM: 4 });
  const seen = [
    'Find P1',
    '30 m',
    'to the south-east',
    /north is up/,
    '4.20 m from NW house corner',
    `${depths[0].depthCm} cm`,
  ];
  for (const text of seen) await driver.sees(text);
  await expect(page.getByTestId('arrow')).toHaveAttribute('transform', /^rotate\((135|134\.9)/);
  await driver.seesControl(/^Photo at P1/);
  await expectAccessible(page);

  await app.map.walkTo({ ...destination(oslo, 3, 90), accuracyM: 6 });
  await driver.sees('Closer than the phone can tell');
  await expect(page.getByTestId('arrow')).toHaveCount(0);

  await app.map.walkTo({ ...destination(oslo, 1500, 90), accuracyM: 2000 });
  await driver.sees('The position is too poor to lead you');
  await driver.seesNo('Closer than the phone can tell');

  await driver.tap('Next point');
  for (const text of ['Find P2', '3.05 m from P1']) await driver.sees(text);
  await driver.denyLocation();
  await driver.sees('Location access is off.');
  await driver.sees('3.05 m from P1');
});
