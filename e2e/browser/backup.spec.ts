import { buildSync } from 'esbuild';
import { filesContract } from '../../testing/filesContract';
import { seededJpeg } from '../../testing/seededJpeg';
import { seededTrench } from '../../testing/seededTrench';
import { writeArchive } from '../../testing/backupArchive';
import { expect, expectAccessible, test } from '../chromium/fixtures';

const small = () =>
  seededTrench(1, { points: 3, photos: [seededJpeg(1)], trench: { name: 'Åsveien 4' } });

test('one trench is exported, skipped as a duplicate, and imported as a copy', async ({
  app,
  driver,
  page,
}) => {
  const id = await app.seed(small(), seededTrench(2));
  await driver.launch(`/trench/${id}`);
  const { name, bytes } = await driver.shared(() => driver.tap('Send to a colleague'));
  expect(name).toMatch(/^Åsveien 4.*\.zip$/);

  await app.backup.open();
  await app.backup.pick(bytes);
  await driver.sees('1 trench in this backup');
  await expectAccessible(page);
  await driver.tap('Import');
  await driver.sees('0 trenches imported, 1 skipped');

  await app.backup.pick(bytes);
  await driver.tap('Import as copies', 'radio');
  await driver.tap('Import');
  await driver.tap('Show trenches');
  await expect(page.getByText('Åsveien 4')).toHaveCount(2);
  await expect(page.getByText(/Copy, imported/)).toHaveCount(1);
});

test('a colleague’s points are added only when the user says so, and a half is joined on', async ({
  app,
  driver,
  page,
}) => {
  const theirs = seededTrench(1, { points: 15, bare: true, trench: { name: 'Åsveien 4' } });
  const sent = { ...theirs.records, points: theirs.records.points.slice(0, 3) };
  const { lat, lon } = theirs.records.points[14];
  const half = seededTrench(2, { points: 2, origin: { lat, lon }, trench: { name: 'Street' } });
  const id = await app.seed({ ...theirs, records: sent }, half);
  await app.backup.pick(await writeArchive([theirs]));
  await driver.sees('The file has 12 points that this device lacks.');
  await driver.seesControl('Import', { disabled: true });
  await expectAccessible(page);
  await driver.tap('Add what is new', 'radio');
  await driver.tap('Import');
  await driver.sees('Added to “Åsveien 4”: 12 points.');

  await driver.launch(`/trench/${id}`);
  await driver.tap('Join with another trench');
  await driver.tap(/^Street/);
  await driver.sees(/drawn from P15 to the other trench’s P1\./);
  await expectAccessible(page);
  await driver.tap('Join');
  await driver.sees('Delete “Street”?');
  await driver.tap('Delete');
  await driver.route(new RegExp(`${id}$`));
  const { trenches, lines, points } = await app.stored();
  expect([trenches.length, lines.length, points.length]).toEqual([1, 1, 17]);
});

test('the browser’s files keep the contract', async ({ driver, page }) => {
  const contents = `export { files } from './src/device/files.web';
    export { filesContract } from './testing/filesContract';`;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: '.' },
    ...{ bundle: true, write: false, globalName: 'suite' },
  });
  await driver.launch('/');
  await page.addScriptTag({ content: outputFiles[0].text });
  for (const title of Object.keys(filesContract)) {
    await test.step(title, () =>
      page.evaluate((name) => suite.filesContract[name](suite.files), title),
    );
  }
});

test('the list reminds of a backup until one is made', async ({ app, driver }) => {
  await app.seed(small());
  await driver.launch('/');
  await driver.sees('No backup yet');
  await driver.tap('Back up');
  await app.backup.exportAll();
  await driver.sees('Edited since');
  await driver.back();
  await driver.sees('Åsveien 4');
  await driver.seesNo('No backup yet');
});

test('storage is asked to persist, and a second tab is turned away', async ({ app, page }) => {
  const asked = page.waitForEvent('console', (message) => message.text() === 'persist');
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (console.log('persist'), true);
  });
  await app.seed(small());
  await asked;
  const second = await page.context().newPage();
  await second.goto('/');
  await expect(second.getByText(/already open in another tab/)).toBeVisible();
  await page.close();
  await second.reload();
  await expect(second.getByText('Åsveien 4')).toBeVisible();
});

test('an import that fills the storage, or is killed, changes nothing', async ({
  app,
  driver,
  page,
  baseURL,
}) => {
  await app.seed(small());
  const large = await writeArchive([seededTrench(3, { points: 10_000 })]);
  const devTools = await page.context().newCDPSession(page);
  const origin = new URL(baseURL!).origin;

  await app.backup.pick(large);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1e6 });
  await driver.tap('Import');
  await driver.sees(/^Storage full/);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin });

  // The database goes silent at the commit, when half of the rows are in its file already.
  await app.backup.open();
  await app.backup.pick(large);
  const atCommit = page.waitForEvent('console', (message) => message.text() === 'commit');
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message, ...rest) {
      if (message.data?.source === 'COMMIT') console.log('commit');
      else postMessage.call(this, message, ...rest);
    };
  });
  await driver.tap('Import');
  await atCommit;

  const data = await app.stored();
  expect([data.trenches.length, data.points.length]).toEqual([1, 3]);
});
