import fs from 'node:fs';
import JSZip from 'jszip';
import { seededTrench } from '../../testing/seededTrench';
import { expect, expectAccessible, test } from '../chromium/fixtures';

const picture = fs.readFileSync('assets/example/stop-valve.jpg');
const trench = seededTrench(1, { photos: [picture, picture], trench: { name: 'Åsveien 3/B' } });
const textOf = ({ bytes }) => Buffer.from(bytes).toString();

test('a trench is handed over as one ZIP, and as KML, DXF, KOF and CSV in the chosen zone and dialect', async ({
  app,
  driver,
  page,
  outsideRequests,
}) => {
  await driver.launch(`/trench/${await app.seed(trench)}/report`);
  const share = (button) => driver.shared(() => driver.tap(button));

  const kml = await share('Share KML');
  expect(kml.name).toMatch(/^Åsveien 3 B \d{4}-\d\d-\d\d\.kml$/);
  expect(textOf(kml)).toContain('<coordinates>10.7522,59.9139</coordinates>');
  expect(textOf(kml)).toContain('not a survey');
  expect(textOf(await share('Share DXF'))).toContain('EUREF89 UTM 32');
  expect(textOf(await share('Share CSV'))).toContain(',59.9139,10.7522,');
  expect(textOf(await share('Share KOF'))).toMatch(/ 05 P1 +6643118.991 +597979.903/);
  await expectAccessible(page);

  await driver.tap('CSV numbers and UTM zone');
  await driver.tap('Zone 33', 'radio');
  await driver.tap('1,5 between semicolons', 'radio');
  const everything = await share('Share everything');
  const zip = await JSZip.loadAsync(everything.bytes, { checkCRC32: true });
  const entry = (extension) =>
    zip.file(everything.name.replace(/zip$/, extension))!.async('string');
  expect(await entry('pdf')).toMatch(/^%PDF/);
  expect(await entry('dxf')).toContain('EUREF89 UTM 33');
  expect(await entry('kof')).toMatch(/ 01 .* 23 +\$11/);
  expect(await entry('csv')).toContain(';59,9139;10,7522;');
  expect(JSON.parse(await entry('geojson')).features).toHaveLength(13);
  expect(zip.file(/jpg$/).map(({ name }) => name)).toEqual([
    'Photos/P1 chamber 1.jpg',
    'Photos/P2 1.jpg',
  ]);
  expect(outsideRequests).toEqual([]);
});
