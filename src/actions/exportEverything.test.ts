import fs from 'node:fs';
import path from 'node:path';
import JSZip from 'jszip';
import { expect, test } from 'vitest';
import { storeFile, writeFile } from '@/storage/storeFile';
import { Cancelled } from '@/trench/Progress';
import { fullTrench } from '~testing/fullTrench';
import { noProgress } from '~testing/mapChecks';
import { berlin } from '~testing/seededTrench';
import { setEntitled, testCore } from '~testing/testCore';
import { csvDialectPreference, utmZoneOf, utmZonePreference } from './exportChoices';
import { exportEverything } from './exportEverything';
import { exportData } from './exports';
import { savePreference } from './preferences';

const bytesOf = (text) => new TextEncoder().encode(text);

async function lapsedUserWithFiles() {
  const core = await testCore();
  await setEntitled(core, false);
  const records = fullTrench();
  const stored = async (row, file, fields) => ({
    ...row,
    ...(await storeFile(core.files, file, bytesOf(file))),
    ...fields,
  });
  const [[photo], [plan]] = [records.photos, records.attachments];
  records.trench.name = 'Åsveien 3/B';
  records.photos = [
    await stored(photo, 'photos/a.jpg'),
    await stored(photo, 'photos/b.jpg'),
    await stored(photo, 'photos/c.jpg', { pointId: 'p1' }),
  ];
  records.attachments = [
    await stored(plan, 'attachments/d.pdf', { title: 'Plan.PDF' }),
    await stored(plan, 'attachments/e.pdf', { title: '../plan' }),
    await stored(plan, 'attachments/f.jpg', { title: '', mimeType: 'image/jpeg' }),
  ];
  await writeFile(core.files, 'outbox/report.pdf', bytesOf('the report'));
  const options = { language: 'en', makePdf: async () => ({ path: 'outbox/report.pdf' }) };
  const unzip = (file) =>
    JSZip.loadAsync(fs.readFileSync(path.join(core.folder, file.path)), { checkCRC32: true });
  return { core, records, options, unzip };
}

test('one ZIP holds the report, the data, and photos and attachments under telling names', async () => {
  const { core, records, options, unzip } = await lapsedUserWithFiles();
  const file = await exportEverything(core, records, options, noProgress);
  const zip = await unzip(file);
  const stem = file.fileName.replace('.zip', '');
  expect(stem).toMatch(/^Åsveien 3 B 2027-01-0\d$/);
  expect(Object.keys(zip.files)).toEqual([
    ...['pdf', 'csv', 'geojson', 'kml', 'dxf', 'kof'].map((extension) => `${stem}.${extension}`),
    'Photos/P1 1.jpg',
    'Photos/P2 stop valve 1.jpg',
    'Photos/P2 stop valve 2.jpg',
    'Attachments/Plan.pdf',
    'Attachments/plan 2.pdf',
    'Attachments/Excavation plan.jpg',
  ]);
  expect(await zip.file('Photos/P2 stop valve 2.jpg').async('string')).toBe('photos/b.jpg');
  expect(await zip.file(`${stem}.pdf`).async('string')).toBe('the report');
  expect((await core.files.list('outbox')).sort()).toEqual(['outbox/report.pdf', file.path]);
});

test('a photo whose file is gone is named, and the rest is handed over', async () => {
  const { core, records, options, unzip } = await lapsedUserWithFiles();
  await core.files.remove('photos/c.jpg');
  const file = await exportEverything(core, records, options, noProgress);
  expect(file.missing).toEqual(['Photos/P1 1.jpg']);
  expect(Object.keys((await unzip(file)).files)).toHaveLength(11);
});

test('the data files name each photo and attachment by its path in the ZIP', async () => {
  const { core, records, options, unzip } = await lapsedUserWithFiles();
  await core.files.remove('photos/c.jpg');
  const zip = await unzip(await exportEverything(core, records, options, noProgress));
  const inZip = zip
    .file(/\//)
    .map(({ name }) => name)
    .sort();
  const named = async (extension, pattern) =>
    [...(await zip.file(extension)[0].async('string')).matchAll(pattern)]
      .map(([, name]) => name)
      .sort();
  expect(inZip).toHaveLength(5);
  expect(await named(/csv$/, /file=([^;]+)/g)).toEqual(inZip);
  expect(await named(/geojson$/, /"file":"([^"]+)/g)).toEqual(inZip);
});

test('a damaged photo is named and left out, whether it changed here or came so in a backup', async () => {
  const { core, records, options, unzip } = await lapsedUserWithFiles();
  await writeFile(core.files, 'photos/a.jpg', bytesOf('photos/X.jpg'));
  await writeFile(core.files, 'attachments/d.pdf', bytesOf('cut'));
  records.photos[1].damaged = true;
  const file = await exportEverything(core, records, options, noProgress);
  expect(file.damaged).toEqual([
    'Photos/P2 stop valve 1.jpg',
    'Photos/P2 stop valve 2.jpg',
    'Attachments/Plan.pdf',
  ]);
  expect((await unzip(file)).file(/^Photos/).map(({ name }) => name)).toEqual(['Photos/P1 1.jpg']);
});

test.each([0.45, 0.55, 0.9])('cancelling at %d leaves no file behind', async (limit) => {
  const { core, records, options } = await lapsedUserWithFiles();
  const progress = async (fraction) =>
    fraction > limit ? Promise.reject(new Cancelled()) : undefined;
  await expect(exportEverything(core, records, options, progress)).rejects.toThrow(Cancelled);
  expect(await core.files.list('outbox')).toEqual(['outbox/report.pdf']);
});

test('the CSV dialect follows the language until the user picks one', async () => {
  const core = await testCore();
  const startOf = async (language) => {
    const file = await exportData(core, fullTrench(), { format: 'csv', language }, noProgress);
    return fs.readFileSync(path.join(core.folder, file.path), 'utf8').slice(0, 8);
  };
  expect([await startOf('en'), await startOf('nb')]).toEqual(['\ufefftrench,', '\ufefftrench;']);
  await savePreference(core, csvDialectPreference, 'comma');
  expect(await startOf('nb')).toBe('\ufefftrench,');
});

test('a picked UTM zone holds for that trench, and only in Norway', async () => {
  const core = await testCore();
  await savePreference(core, utmZonePreference('t'), 35);
  const zoneOf = (records) => utmZoneOf(core.state.getState(), records).name;
  const other = { ...fullTrench(), trench: { id: 'other' } };
  expect([fullTrench(), other, fullTrench(berlin)].map(zoneOf)).toEqual([
    'EUREF89 UTM 35',
    'EUREF89 UTM 32',
    'WGS 84 UTM 33N',
  ]);
});
