import { pointList } from '../../testing/pointFiles';
import { seededTrench } from '../../testing/seededTrench';
import { expect, expectAccessible, test } from '../chromium/fixtures';

const file = (name, text) => ({ name, bytes: Buffer.from(text) });
const list = `Innmåling;;;
Punkt;Nord;Øst;Høyde
A;6643120,774;597982,118;41,212
B;6643124,310;597984,902;41,655
C;6643130,041;597989,377;42,108
`;

test("a surveyor's list is previewed, trimmed, matched to a recorded point and imported as one step", async ({
  app,
  driver,
  page,
}) => {
  const id = await app.seed(seededTrench(1, { points: 2 }));
  await driver.launch(`/trench/${id}`);
  await driver.giving(file('bad.csv', `${list}D;66431;x;`), () => driver.tap('Import points'));
  await driver.sees(/Line 6: “x” is not a coordinate/);

  await driver.giving(file('list.csv', list), () => driver.tap('Choose another file'));
  await driver.seesControl(/^list.csv.*EUREF89 UTM 32/);
  await driver.sees(/Not read as points: line 1 “Innmåling”/);
  await driver.tap(/^B · 41.655/, 'checkbox');
  await driver.tap('A: same as a recorded point');
  await driver.tap(/^P1/);
  await driver.seesOnMap(
    'C, and neither A nor B',
    ({ markers }) => !!markers.C && !markers.A && !markers.B,
  );
  await expectAccessible(page);
  await driver.tap('Import');
  await driver.sees('2 points imported');
  await driver.route(new RegExp(`/trench/${id}$`));
  await driver.seesControl(/import of points/);

  const records = await app.stored();
  expect(records.points).toMatchObject([
    { name: 'P1', source: 'survey', heightM: 41.212, importedFrom: 'list.csv' },
    { name: 'P2' },
    { name: 'C', source: 'survey' },
  ]);
});

test('a new trench asks for the system of a file that names none, and typed UTM is shown as it was read', async ({
  app,
  driver,
}) => {
  const id = await app.createTrench('New');
  await driver.launch(`/trench/${id}`);
  await driver.giving(file('points.txt', pointList('kof', 3).replace(/.*\n/, '')), () =>
    driver.tap('Import points'),
  );
  await driver.tap(/^EUREF89 UTM 32/, 'radio');
  await driver.tap('Import');
  await driver.sees('3 points imported');

  await app.map.open(id);
  await driver.tap(/^Next point/);
  await driver.tap('Type coordinates');
  await driver.type('Coordinates', '598049,092 6642407,746');
  await driver.type('Height', '2,5');
  await driver.sees('Read as 59.907500° N 10.753100° E, height 2.5 m (EUREF89 UTM 32)');
  await driver.tap('Add point');
  await driver.seesControl('Open P1');
  const records = await app.stored();
  expect(records.points.map(({ name }) => name)).toEqual(['S1', 'S2', 'S3', 'P1']);
  expect(records.points[3]).toMatchObject({ lat: expect.closeTo(59.9075, 7), heightM: 2.5 });
});
