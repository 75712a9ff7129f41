import { once } from 'node:events';
import PDFDocument from 'pdfkit';
import { seededTrench } from '../../testing/seededTrench';
import { expect, expectAccessible, test } from '../chromium/fixtures';

async function lockedPdf(userPassword) {
  const chunks = [];
  const pdf = new PDFDocument({ userPassword }).on('data', (chunk) => chunks.push(chunk));
  pdf.rect(50, 50, 200, 100).fill('red').end();
  await once(pdf, 'end');
  return Buffer.concat(chunks);
}

test('a locked PDF is added, titled, opened with its password, shared unchanged and deleted', async ({
  app,
  driver,
  page,
}) => {
  await driver.launch(`/trench/${await app.seed(seededTrench(1, { bare: true }))}/attachments`);
  const bytes = await lockedPdf('spade');
  await driver.giving({ name: 'scan 12.pdf', bytes }, () => driver.tap('Add attachment'));
  await driver.seesValue('Title', 'scan 12');
  await driver.type('Title', 'Påvisning: nord/sør');
  await driver.tap('Locating survey', 'radio');
  await expectAccessible(page);
  await driver.tap('Save');
  await driver.sees(/^Locating survey · PDF/);
  await expectAccessible(page);

  await driver.tap(/^Påvisning/);
  await driver.type('Password', 'shovel');
  await driver.tap('Open');
  await driver.sees('That is not the password.');
  await driver.type('Password', 'spade');
  await driver.tap('Open');
  await expect(page.getByRole('img', { name: /^Påvisning/ }).locator('canvas')).toBeVisible();
  expect(await driver.shared(() => driver.tap('Share'))).toEqual({
    name: 'Påvisning nord sør.pdf',
    bytes,
  });

  await driver.tap('Back');
  await driver.tap(/^Edit Påvisning/);
  await driver.tap('Delete');
  await driver.sees(/^Delete “Påvisning/);
  await driver.tap('Delete');
  await driver.sees('No attachments yet');
});
