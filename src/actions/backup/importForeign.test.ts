import fs from 'node:fs';
import path from 'node:path';
import mapKeys from 'lodash/mapKeys';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { layoutOf } from '@/trench/layout';
import { kinds, tables } from '@/trench/records';
import { everythingIn, exportZip, importZip, unzipped, zipOf } from '~testing/backups';
import { putFullTrench } from '~testing/putFullTrench';
import { seededJpeg } from '~testing/seededJpeg';
import { testCore } from '~testing/testCore';

let entries, original;

beforeAll(async () => {
  const core = await testCore();
  await putFullTrench(core);
  [entries, original] = [await unzipped(await exportZip(core)), await everythingIn(core)];
});

async function imported(file, core?) {
  core ??= await testCore();
  await importZip(core, await file);
  return everythingIn(core);
}

const renamed = (name) => mapKeys(entries, (_, key) => name(key));
const resaved = (text) => ({
  ...entries,
  'manifest.json': text(entries['manifest.json']),
  'data.json': text(entries['data.json']),
});

test.each(
  Object.entries({
    'deflated, with sizes after the data': () =>
      zipOf(entries, { compression: 'DEFLATE', streamFiles: true }),
    'in a folder, as a Mac zips it': () =>
      zipOf({
        ...renamed((name) => `__MACOSX/Grøfter/${name.replace(/[^/]*$/, '._$&')}`),
        ...renamed((name) => `Grøfter/${name}`),
        'Grøfter/.DS_Store': 'x',
      }),
    'with backslashes': () => zipOf(renamed((name) => `a/b/${name}`.replaceAll('/', '\\'))),
    'with ./ before each name': () => zipOf(renamed((name) => `./${name}`)),
    'with a BOM, indents and CRLF': () =>
      zipOf(resaved((json) => `\ufeff${JSON.stringify(json, null, 2).replaceAll('\n', '\r\n')}`)),
    'with its arrays in another order, among unknown fields': () =>
      zipOf(
        resaved((json) => {
          const unknown = { extra: [{ points: [{}] }, 1], more: { points: [1] } };
          return Object.fromEntries(Object.entries({ ...json, ...unknown }).reverse());
        }),
      ),
  }),
)('a backup imports the same %s', async (_, make) => {
  expect(await imported(make())).toEqual(original);
});

describe('an archive with only the required fields', () => {
  const at = '2026-09-14T10:30:00+02:00';
  const trench = { name: 'A', purpose: 'other', status: 'open', createdAt: at, updatedAt: at };
  const point = { trenchId: 't', lineId: 'l', lat: 1, lon: 2, source: 'gps', createdAt: at };
  const photo = { trenchId: 't', pointId: 'a', takenAt: at, caption: null };
  const archive = (filePath, bytes) =>
    zipOf({
      'manifest.json': { ...entries['manifest.json'], formatVersion: 1 },
      'data.json': {
        trenches: ['t', 'u'].map((id) => ({ ...trench, id, note: null })),
        lines: [{ id: 'l', trenchId: 't', kind: 'main', parentPointId: null }],
        points: [
          { ...point, id: 'a', seq: 20, accuracyM: null },
          { ...point, id: 'b', seq: 10, createdAt: '2026-09-14T09:00:00Z' },
          { ...point, id: 'c', seq: 30, name: 'P1' },
        ],
        photos: ['x', 'y'].map((id) => ({ ...photo, id, filePath })),
        depths: null,
      },
      [filePath]: bytes,
    });
  const jpeg = Buffer.from(seededJpeg(2, 40, 20));

  test('gets point names, a main line, checksums and a file for each record', async () => {
    const { trenches, files } = await imported(archive('Bilder/Bilde 1.JPG', jpeg));
    expect(layoutOf(trenches[0]).points.map(({ name }) => name)).toEqual(['P2', 'P3', 'P1']);
    expect(trenches[0].points.at(-1).id).toBe('b');
    expect(trenches[1].lines).toMatchObject([{ kind: 'main' }]);
    for (const table of tables) {
      for (const row of trenches[0][table]) expect(kinds[table].schema.parse(row)).toEqual(row);
    }
    const bytes = jpeg.toString('base64');
    expect(trenches[0].photos.map(({ filePath }) => files[filePath])).toEqual([bytes, bytes]);
    expect(Object.keys(files)).toHaveLength(2);
  });

  test('never replaces a stored file that has the same name', async () => {
    const core = await testCore();
    await importZip(core, await zipOf(entries));
    const { files } = await imported(archive(original.trenches[0].photos[0].filePath, jpeg), core);
    expect(files).toMatchObject(original.files);
    expect(Object.keys(files)).toHaveLength(4);
  });

  test.each(['jpeg', 'png'])('has its %s photos turned upright and stripped', async (format) => {
    const tagged = sharp(jpeg).withMetadata({ orientation: 6 }).toFormat(format);
    const bytes = await tagged.withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } }).toBuffer();
    const stored = Object.values((await imported(archive(`photos/a.${format}`, bytes))).files);
    expect(stored).toHaveLength(2);
    const { width, height, exif, icc } = await sharp(Buffer.from(stored[0], 'base64')).metadata();
    expect([width, height, exif, icc]).toEqual([20, 40, undefined, undefined]);
  });

  test('keeps the record, marked, of a picture that can be neither read nor stripped', async () => {
    const tagged = await sharp(jpeg)
      .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
      .toBuffer();
    const { trenches, files } = await imported(archive('photos/a.jpg', tagged.subarray(0, 500)));
    expect(trenches[0].photos).toMatchObject([{ damaged: true }, { damaged: true }]);
    expect(files).toEqual({});
  });

  test.each([0, 700])('marks a photo of which only %i bytes are left', async (length) => {
    const { trenches } = await imported(archive('photos/a.jpg', jpeg.subarray(0, length)));
    expect(trenches[0].photos[0].damaged).toBe(true);
  });
});

const shared = path.resolve('../shared/files');

describe.skipIf(!fs.existsSync(shared))('outside files', () => {
  test('an archive with only the specification’s fields imports whole', async () => {
    const file = `${shared}/backups/spec-only.zip`;
    const [{ trenches, files }, theirs] = [await imported(file), await unzipped(file)];
    const byId = (rows = []) => Object.fromEntries(rows.map((row) => [row.id, row]));
    for (const table of tables) {
      const rows = trenches.flatMap((records) => records[table]);
      expect(byId(rows)).toMatchObject(byId(theirs['data.json'][table]));
    }
    for (const { trench, points } of trenches) {
      const own = theirs['data.json'].points.filter(({ trenchId }) => trenchId === trench.id);
      expect(points.at(-1).id).toBe(own.at(-1).id);
    }
    expect(Object.keys(files)).toHaveLength(4);
    for (const name in files) expect(files[name]).toBe(theirs[name].toString('base64'));
  });

  test('other programs’ ZIP files are read, and told that they are not backups', async () => {
    for (const name of fs.readdirSync(`${shared}/zips`)) {
      await expect(imported(`${shared}/zips/${name}`)).rejects.toThrow('it has no manifest.json');
    }
  });
});
