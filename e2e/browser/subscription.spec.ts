import { expect, expectAccessible, test } from '../chromium/fixtures';

test('a lapsed user subscribes from the prompt and can record again', async ({ driver, page }) => {
  await driver.launch('/settings');
  await driver.tap('Expired', 'radio');
  await driver.sees('No subscription');
  await driver.launch('/');
  await driver.seesControl('New trench', { disabled: true });
  await driver.tap('Subscribe');
  await driver.tap(/^Yearly/, 'radio');
  await expectAccessible(page);
  await driver.tap('Subscribe');
  await driver.seesControl('New trench', { disabled: false });
  await driver.launch('/settings');
  await driver.sees('Yearly');
});

test('a silent store brings the banner after a week, and never the lock', async ({
  driver,
  page,
}) => {
  await driver.launch('/settings');
  await driver.tap('Store unreachable', 'radio');
  await driver.tap('Restore purchases');
  await driver.sees(/The store did not answer/);
  for (const [day, banners] of [
    [6, 0],
    [8, 1],
    [30, 1],
  ]) {
    await page.clock.setSystemTime(Date.now() + day * 86_400_000);
    await driver.launch('/');
    await driver.seesControl('New trench', { disabled: false });
    await expect(page.getByText(/refresh your subscription/)).toHaveCount(banners);
  }
});
