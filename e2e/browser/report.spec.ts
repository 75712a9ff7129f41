import { readPdf } from '../../testing/readPdf';
import { seededJpeg } from '../../testing/seededJpeg';
import { seededTrench } from '../../testing/seededTrench';
import { expect, expectAccessible, test } from '../chromium/fixtures';

test('tells what the PDF would lack, keeps its preview, and never shares an old one', async ({
  app,
  driver,
  page,
  outsideRequests,
}) => {
  const trench = { note: 'Dug by 👷' };
  const id = await app.seed(seededTrench(1, { photos: [seededJpeg(1)], trench }));
  const shared = async () => readPdf((await driver.shared(() => driver.tap('Share PDF'))).bytes);
  const preview = page.getByRole('img', { name: 'Preview of the PDF' });
  await driver.launch('/settings');
  await driver.type('Contractor', 'Eksempel Rør AS');
  await driver.launch(`/trench/${id}/report`);
  await driver.sees(/cannot print 👷.*“Dug by 👷”/);
  await driver.tap('Generate PDF');
  await expect(preview.locator('canvas').first()).toBeVisible();
  await expectAccessible(page);
  const first = await shared();
  expect(first.text).toContain('EUREF89 UTM 32');
  expect(first.text).not.toContain('Eksempel Rør AS');
  expect(first.pages.at(-1).pictures).toBe(1);

  await driver.tap(/UTM/);
  await driver.tap(/33/, 'radio');
  await expect(preview).toBeVisible();
  expect((await shared()).text).toContain('EUREF89 UTM 33');

  await driver.tap('Add my firm');
  await driver.sees(/Something has changed/);
  await expect(page.getByRole('button', { name: /Share PDF|Add my firm/ })).toHaveCount(0);
  await driver.tap('Generate PDF');
  expect((await shared()).text).toContain('Eksempel Rør AS');
  expect(outsideRequests).toEqual([]);
});

test('a long report outlasts a double tap, and can be cancelled', async ({ app, driver, page }) => {
  const id = await app.seed(seededTrench(1, { points: 3000 }));
  await driver.launch(`/trench/${id}/report`);
  await driver.seesControl('Generate PDF');
  const throttle = await page.context().newCDPSession(page);
  await throttle.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await page.getByRole('button', { name: 'Generate PDF' }).dblclick({ delay: 40 });
  const progress = page.getByRole('progressbar');
  await expect(progress).toHaveAttribute('aria-valuenow', /[1-9]\d|\.[1-9]/, { timeout: 30_000 });
  await driver.tap('Cancel');
  await driver.seesControl('Generate PDF');
  await expect(page.getByRole('button', { name: 'Share PDF' })).toHaveCount(0);
});
