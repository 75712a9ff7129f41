import { readPdf } from '../../testing/readPdf';
import { seededJpeg } from '../../testing/seededJpeg';
import { seededTrench } from '../../testing/seededTrench';
import { expect, expectAccessible, test } from '../chromium/fixtures';

test('previews the PDF, and never shares one made before a change', async ({
  app,
  driver,
  page,
  outsideRequests,
}) => {
  const id = await app.seed(seededTrench(1, { photos: [seededJpeg(1)] }));
  const shared = async () => readPdf((await driver.shared(() => driver.tap('Share PDF'))).bytes);
  await driver.launch(`/trench/${id}/report`);
  await driver.tap('Generate PDF');
  await expect(
    page.getByRole('img', { name: 'Preview of the PDF' }).locator('canvas').first(),
  ).toBeVisible();
  await expectAccessible(page);
  const first = await shared();
  expect(first.text).toContain('EUREF89 UTM 32');
  expect(first.pages.at(-1).pictures).toBe(1);

  await driver.tap(/33/, 'radio');
  await driver.sees(/Something has changed/);
  await expect(page.getByRole('button', { name: 'Share PDF' })).toHaveCount(0);
  await driver.tap('Generate PDF');
  expect((await shared()).text).toContain('EUREF89 UTM 33');
  expect(outsideRequests).toEqual([]);
});

test('a long report shows progress and can be cancelled', async ({ app, driver, page }) => {
  const id = await app.seed(seededTrench(1, { points: 10_000 }));
  await driver.launch(`/trench/${id}/report`);
  await driver.seesControl('Generate PDF');
  const throttle = await page.context().newCDPSession(page);
  await throttle.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await driver.tap('Generate PDF');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await driver.tap('Cancel');
  await driver.seesControl('Generate PDF');
  await expect(page.getByRole('button', { name: 'Share PDF' })).toHaveCount(0);
});
