import fs from 'node:fs';
import path from 'node:path';
import omitBy from 'lodash/omitBy';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildStreets } from '../../tools/basemap/buildStreets';
import { writeArchive } from '../backupArchive';
import { fileOf, unzipped, zipOf } from '../backups';
import { fullTrench } from '../fullTrench';
import { boxAround } from '../mapChecks';
import { readPdf } from '../readPdf';
import { oslo, seededTrench } from '../seededTrench';
import { quay, smallExtract } from '../smallExtract';
import { scratchFolder } from '../testCore';
import * as inNode from './hermesJobs';
import { startPhone, type Phone } from './startPhone';

let phone: Phone;

// The JIT changes only the speed, so it stays on.
beforeAll(async () => void (phone = await startPhone('testing/phone/hermesJobs.ts', [])), 60_000);
afterAll(() => phone.stop());

test.each([
  'WebAssembly',
  'CompressionStream',
  'crypto',
  'Buffer',
  'Response',
  'Intl.PluralRules',
  'Intl.Segmenter',
  '[].toSorted',
  'ArrayBuffer.prototype.transfer',
  'process.versions',
])('the stand-in for Hermes lacks %s', async (feature) => {
  expect([inNode.has(feature), await phone.call('has', feature)]).toEqual([true, false]);
});

test.each(['en', 'nb'])(
  'the report and the exports in %s come out as in Node',
  async (language) => {
    async function contents(zip) {
      const entries = await unzipped(fileOf(zip));
      const isPdf = (_bytes, name) => name.endsWith('.pdf');
      const [, pdf] = Object.entries(entries).find(([name]) => isPdf(undefined, name))!;
      return { ...omitBy(entries, isPdf), report: await readPdf(pdf) };
    }
    const onPhone = await contents(await phone.call('handOver', fullTrench(), language));
    expect(onPhone).toEqual(await contents(await inNode.handOver(fullTrench(), language)));
    expect(onPhone.report.text).toContain('Kárášjohka');
    expect(Object.keys(onPhone).map((name) => path.extname(name))).toEqual(
      expect.arrayContaining(['.csv', '.geojson', '.kml', '.dxf']),
    );
  },
);

test('photos reach the report, and a backup restores them, also when zipped again', async () => {
  const { pdf, photoCount, zipFile, stored } = await phone.call('recordAndBackUp');
  const { pages } = await readPdf(pdf);
  expect(photoCount).toBeGreaterThan(0);
  expect(pages.reduce((sum, page) => sum + page.pictures, 0)).toBe(photoCount);
  expect(await phone.call('restore', zipFile)).toEqual(stored);
  const deflated = await zipOf(await unzipped(zipFile), { compression: 'DEFLATE' });
  expect(await phone.call('restore', deflated)).toEqual(stored);
});

test('search ignores the case of ÆØÅ', async () => {
  const trenches = ['Ærfuglveien 3', 'Storgata 1'].map((name, i) =>
    seededTrench(i, { trench: { name } }),
  );
  const zipFile = fileOf(await writeArchive(trenches));
  expect(await phone.call('search', zipFile, 'ærfugl')).toEqual(['Ærfuglveien 3']);
});

test('both levels of the basemap read as in Node', async () => {
  const [extract, file] = ['quay.osm', 'streets.db'].map((name) =>
    path.join(scratchFolder(), name),
  );
  fs.writeFileSync(extract, smallExtract());
  await buildStreets(extract, file);
  const [district, plot] = [boxAround(oslo, 4000), boxAround(quay, 50)];
  const [overview, streets] = [
    await phone.call('overview', district),
    await phone.call('streets', file, plot),
  ];
  expect(overview).toEqual(await inNode.overview(district));
  expect(streets).toEqual(await inNode.streets(file, plot));
  expect([overview.areas.water.length, streets.areas.building.length]).not.toContain(0);
});

test('plurals need no Intl', async () => {
  expect(await phone.call('countsOfPoints', 'en')).toEqual(['0 points', '1 point', '2 points']);
  expect(await phone.call('countsOfPoints', 'nb')).toEqual(['0 punkter', '1 punkt', '2 punkter']);
});
