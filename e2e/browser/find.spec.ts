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
  Object.assign(points[1], {
    source: 'tape',
    measurements: [{ from: { pointId: points[0].id }, distanceM: 3.05 }],
  });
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
    'From NW house corner',
    '4.20 m',
    `${depths[0].depthCm} cm`,
  ];
  for (const text of seen) await driver.sees(text);
  await expect(page.getByTestId('arrow')).toHaveAttribute('transform', /^rotate\((135|134\.9)/);
  await driver.seesControl(/^Photo at P1/);
  await expectAccessible(page);

  await app.map.walkTo({ ...destination(oslo, 3, 90), accuracyM: 6 });
  await driver.sees('Closer than the phone can tell');
  await expect(page.getByTestId('arrow')).toHaveCount(0);

  await driver.tap('Next point');
  for (const text of ['Find P2', 'From P1', '3.05 m']) await driver.sees(text);
  await driver.denyLocation();
  await driver.sees('Location access is off.');
  await driver.sees('3.05 m');
});
