import { seededTrench } from '../../testing/seededTrench';
import { photoFromCamera, spot } from '../acceptance/givens';
import { expect, test } from '../chromium/fixtures';

test('a damaged database comes back from the second copy, and a later photo is offered', async ({
  app,
  driver,
  page,
}) => {
  const id = await app.createTrench('Lost and found');
  await app.map.addPoint('P1', spot(0, 0));
  await app.map.takePhoto(await photoFromCamera());
  await driver.back();
  await driver.back();
  const copies = () =>
    page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      const names: string[] = [];
      const look = async (folder) => {
        for await (const [name, entry] of folder.entries()) {
          if (entry.kind === 'directory') await look(entry);
          else if (folder.name === 'copies') names.push(name);
        }
      };
      await look(root);
      return names.join();
    });
  await expect.poll(copies).toContain(`${id}.3.json`);
  await expect.poll(copies).toContain('@preferences');
  await driver.tap(/Lost and found/);
  await driver.tap('Map');
  await driver.seesNo(/^Photo saved/);
  // As a kill would, this gives the app no time for another copy.
  await page.evaluate(() => {
    const { getDirectoryHandle } = FileSystemDirectoryHandle.prototype;
    FileSystemDirectoryHandle.prototype.getDirectoryHandle = function (name, options) {
      return name === 'copies'
        ? new Promise(() => {})
        : getDirectoryHandle.call(this, name, options);
    };
  });
  await app.map.takePhoto(await photoFromCamera());
  await driver.launch('/manifest.webmanifest');
  // Each file in SQLite's pool has its name in a header of 4 kB. The database's own comes after.
  const spoilHeaders = async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const file of pool.values()) {
      const stream = await file.createWritable({ keepExistingData: true });
      if ((await file.getFile()).size > 4096)
        await stream.write({ type: 'write', position: 4096, data: 'X' });
      await stream.close();
    }
  };
  await expect(() => page.evaluate(spoilHeaders)).toPass();
  await driver.launch('/');
  await driver.sees(/“Lost and found” was recovered from its copy of \d+ \w+ \d{4} \d\d:\d\d/);
  await driver.tap('Got it');
  await driver.sees('1 photo or file belongs to no trench.');
  await driver.tap('Show');
  await driver.tap('Add to a trench');
  await driver.tap(/Lost and found/);
  await driver.sees('Where is this photo from?');
  await driver.tap('Save');
  await driver.sees(/^Photo saved/);
  const { points, photos } = await app.stored();
  expect([points.length, photos.length]).toEqual([1, 2]);
  await driver.launch('/');
  await driver.seesControl(/Lost and found/);
  await driver.seesNo(/recovered/);
});

test('the overview lists what is unfinished, asks before Undo, and keeps the date it was filled in', async ({
  app,
  driver,
}) => {
  const id = await app.createTrench('Half done');
  for (const [i, name] of ['P1', 'P2', 'P3'].entries())
    await app.map.addPoint(name, spot(12 * i, 0));
  await driver.tap('Add depth');
  await driver.type('Depth', '14');
  await driver.sees('Not saved yet · Half done');
  await driver.back();
  await driver.back();
  await driver.sees('Not saved yet: Depth at P3');

  await driver.tap('Undo last: add P3');
  await driver.tap('Undo');
  await driver.seesNo('Not saved yet: Depth at P3');
  await driver.tap('Redo: add P3');
  await driver.sees('Not saved yet: Depth at P3');
  await driver.tap('Close trench');
  await driver.sees('Close the trench with work unfinished?');
  await driver.tap('Close trench');
  await driver.seesControl('Reopen trench');

  await driver.tap('Edit details');
  await driver.type('Filled in', '3.10.25');
  await driver.type('Case number', '25/1234');
  await driver.tap('Save');
  await driver.tap('Reopen');
  await driver.sees('3 Oct 2025');
  await driver.doubleTap('Close trench');
  await driver.tap('Close trench');
  await driver.seesControl('Reopen trench');
  await driver.launch('/');
  await driver.tap('Continue');
  await driver.sees('You typed this earlier, and it is not saved.');
  await driver.seesValue('Depth', '14');
  expect((await app.stored()).trenches).toMatchObject([
    { id, status: 'closed', filledOn: '2025-10-03', caseNo: '25/1234' },
  ]);
});

test('on a tablet the search outlives a tap on its result, and the last deletion', async ({
  app,
  driver,
  page,
}) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await app.seed(
    ...['Kárášjohka', 'Åsveien'].map((name, seed) =>
      seededTrench(seed, { trench: { name, address: '' } }),
    ),
  );
  await driver.launch('/');
  for (const [search, name, other] of [
    ['karasjohka', 'Kárášjohka', 'Åsveien'],
    ['åsv', 'Åsveien', 'Kárášjohka'],
  ]) {
    await driver.type('Search by name', search);
    await driver.seesNo(other);
    await driver.tap(new RegExp(`^${name}`));
    await driver.route(/^\/trench\//);
    await driver.seesValue('Search by name', search);
    await driver.tap('Delete');
    await driver.tap('Delete');
    await driver.sees(name === 'Åsveien' ? 'No trenches yet' : 'No trench matches');
  }
});
