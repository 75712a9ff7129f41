import fs from 'node:fs';
import mapKeys from 'lodash/mapKeys';
import omit from 'lodash/omit';
import set from 'lodash/set';
import { beforeAll, expect, test } from 'vitest';
import { Refusal } from '@/i18n/Refusal';
import {
  everythingIn,
  exportZip,
  fileOf,
  importZip,
  noProgress,
  unzipped,
  zipOf,
} from '~testing/backups';
import { putFullTrench } from '~testing/putFullTrench';
import { testCore } from '~testing/testCore';
import { exportEverything } from '../exportEverything';

let core, before, bytes, entries, data;

beforeAll(async () => {
  const other = await testCore();
  await putFullTrench(other);
  const file = await exportZip(other);
  [bytes, entries] = [fs.readFileSync(file), await unzipped(file)];
  data = entries['data.json'];
  core = await testCore();
  await putFullTrench(core);
  before = await everythingIn(core);
});

const withEntry = (name, content, options?) => zipOf({ ...entries, [name]: content }, options);
const withValue = (name, at, value) =>
  withEntry(name, set(structuredClone(entries[name]), at, value));
const inData = (at, value) => withValue('data.json', at, value);
const flipped = (at, from = bytes) => fileOf(from.map((byte, i) => (i === at ? byte ^ 1 : byte)));

/** Changes a field in the directory's record of the first entry, which is `data.json`. */
async function inDirectory(offset, value, width, options?) {
  const zip = fs.readFileSync(await zipOf(entries, options));
  zip.writeUIntLE(value, zip.indexOf('PK\x01\x02') + offset, width);
  return fileOf(zip);
}
const deflated = { compression: 'DEFLATE' };
const manyPoints = () =>
  Array.from({ length: 10_001 }, (_, i) => ({ ...data.points[1], id: `${i}` }));

async function handOver() {
  const [records] = before.trenches;
  const makePdf = async () => ({ path: records.attachments[0].filePath });
  const made = await exportEverything(core, records, { language: 'nb', makePdf }, noProgress);
  return `${core.folder}/${made.path}`;
}

test.each([
  ['an empty file', () => fileOf(''), /not a ZIP/],
  ['a PDF', () => fileOf('%PDF-1.4'.repeat(9)), /not a ZIP/],
  ['half an archive', () => fileOf(bytes.subarray(0, bytes.length / 2)), /incomplete or damaged/],
  ['a flipped bit in a depth', () => flipped(bytes.indexOf(':180') + 3), /damaged: “data.json/],
  ['a password', () => inDirectory(8, 1, 2), /password/],
  ['LZMA', () => inDirectory(10, 14, 2), /compressed in a way/],
  ['a data.json of 201 MB', () => inDirectory(24, 201e6, 4, deflated), /limit is 200 MB/],
  ['an entry larger than it claims', () => inDirectory(24, 99, 4, deflated), /damaged/],
  ['a path upwards', () => withEntry('../x', 'x'), /leads out of its folder: “\.\.\/x”/],
  ['a Windows path upwards', () => withEntry('a\\..\\..\\x', 'x'), /leads out/],
  ['an absolute path', () => withEntry('/x', 'x'), /leads out/],
  ['one name twice', () => withEntry('./data.json', '{}'), /two files named “data.json”/],
  ['no manifest', () => withEntry('manifest.json', undefined), /no manifest.json/],
  [
    'a browser extension',
    () => zipOf({ 'manifest.json': { version: 3 } }),
    /^This ZIP file is not a backup/,
  ],
  [
    'another app’s data',
    () => zipOf({ 'manifest.json': { a: 1 }, 'data.json': {} }),
    /not a backup/,
  ],
  ['a hand-over ZIP', handOver, /made with Share everything/],
  ['no data', () => withEntry('data.json', undefined), /no data.json/],
  ['two backups', () => zipOf({ ...entries, ...mapKeys(entries, (_, k) => `a/${k}`) }), /several/],
  [
    'version 99',
    () => withEntry('manifest.json', { formatVersion: 99 }),
    /^Backup made by a newer version\.$/,
  ],
  ['version 0', () => withValue('manifest.json', 'formatVersion', 0), /at formatVersion/],
  ['a manifest that is no JSON', () => withEntry('manifest.json', '{'), /manifest.json is not/],
  ['cut JSON', () => withEntry('data.json', JSON.stringify(data).slice(0, -2)), /not valid JSON/],
  ['Latin-1', () => withEntry('data.json', Buffer.from(JSON.stringify(data), 'latin1')), /UTF-8/],
  ['endless nesting', () => withEntry('data.json', '['.repeat(1e5)), /too large/],
  ['endless text', () => withEntry('data.json', 'x'.repeat(5e6)), /too large/],
  ['data of another kind', () => withEntry('data.json', '[]'), /at trenches\./],
  ['an id that is a path', () => inData('trenches[0].id', '../x'), /trenches\[0\]\.id/],
  ['10,001 points', () => inData('points', manyPoints()), /too many points. The limit is 10000/],
])('%s is refused with its cause, and changes nothing', async (_, make, cause) => {
  const error = await importZip(core, await make()).catch(Object);
  expect(error).toBeInstanceOf(Refusal);
  expect(error.message).toMatch(cause);
  expect(await everythingIn(core)).toEqual(before);
});

test('a bit flipped anywhere is refused, is named, or does not matter', async () => {
  const sound = await testCore();
  await importZip(sound, fileOf(bytes));
  const whole = await everythingIn(sound);
  let to = await testCore();
  const directoryAt = bytes.indexOf('PK\x01\x02');
  for (let at = 0; at < bytes.length; at += at < directoryAt ? 97 : 5) {
    const result = await importZip(to, flipped(at)).catch(Object);
    if (result instanceof Error) expect(result, `at ${at}`).toBeInstanceOf(Refusal);
    const found = await everythingIn(to);
    if (result.troubles?.length) {
      const [{ table }] = result.troubles;
      expect(result.troubles).toHaveLength(1);
      expect(found.trenches[0], `at ${at}`).toMatchObject({
        ...whole.trenches[0],
        [table]: [omit(whole.trenches[0][table][0], 'damaged')],
      });
      to = await testCore();
      continue;
    }
    const expected = result instanceof Error ? { trenches: [], files: {} } : whole;
    expect(found, `at ${at}`).toEqual(expected);
    if (result.imported) to = await testCore();
  }
});
