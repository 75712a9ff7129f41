import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { describe, expect, test } from 'vitest';
import { importPoints } from '@/actions/pointFiles';
import { nearest } from '@/trench/geometry';
import { positionsOf } from '@/trench/layout';
import { job } from '~testing/job';
import { placedFile } from '~testing/pointFiles';
import { kofCodeOf, partsOf, statedByKofCode } from '../coordinates/grids';

const folder = '../shared/files/points';
const textOf = (name) => fs.readFileSync(`${folder}/${name}`, 'latin1');

/** Every position in the file by PROJ, found with none of the app's code. */
function byProj(name, epsg) {
  const text = textOf(name);
  if (!epsg)
    return [...text.matchAll(/lat="(.*?)" lon="(.*?)"/g)].map(([, lat, lon]) => ({
      lat: +lat,
      lon: +lon,
    }));
  const pairs = [...text.matchAll(/(\d{5,7}[.,]\d{3})[ ;,]+(\d{6,7}[.,]\d{3})/g)].map((match) =>
    match
      .slice(1)
      .map((number) => +number.replace(',', '.'))
      .sort((a, b) => (epsg < 6000 ? b - a : a - b)),
  );
  const input = pairs.map((pair) => pair.join(' ')).join('\n');
  return execFileSync('cs2cs', ['-f', '%.10f', `EPSG:${epsg}`, 'EPSG:4258'], {
    input,
    encoding: 'utf8',
  })
    .trim()
    .split('\n')
    .map((line) => line.split(/\s+/))
    .map(([lat, lon]) => ({ lat: +lat, lon: +lon }));
}

describe.skipIf(!fs.existsSync(folder))('real files', () => {
  test.each([
    ['arcgis-ntm10-east-first.kof', 5110, 132, true],
    ['controller-latin1.kof', 25832, 6, false],
    ['tabs-utm32.kof', 25832, 4, true],
    ['points-lines-polygons-utm32.kof', 25832, 59, false],
    ['rover.csv', 25832, 4, true],
    ['norwegian-excel.csv', 25832, 4, false],
    ['garmin-etrex20x.gpx', undefined, 104, true],
    ['osmand-one-point.gpx', undefined, 1, true],
  ])(
    'every point of %s is saved within a centimetre of where PROJ puts it',
    async (name, epsg, count, namesSystem) => {
      const expected = byProj(name, epsg);
      const bytes = fs.readFileSync(`${folder}/${name}`);
      expect(!!(await placedFile(bytes)).system).toBe(namesSystem);
      const { rows, runs } = await placedFile(bytes, expected[0]);
      expect([rows.length, expected.length]).toEqual([count, count]);
      const trench = await job();
      const saved = positionsOf(await importPoints(trench.core, trench.id, runs()));
      for (const position of expected)
        expect(nearest(saved, position).distanceM).toBeLessThan(0.01);
      for (const position of saved)
        expect(nearest(expected, position).distanceM).toBeLessThan(0.01);
    },
  );

  test('names, lines and polygons are as in the files', async () => {
    const read = (name) => placedFile(fs.readFileSync(`${folder}/${name}`), undefined, 25832);
    expect((await read('controller-latin1.kof')).rows[0]).toMatchObject({
      name: 'ÆØÅ1',
      heightM: 73.838,
    });
    expect((await read('rover.csv')).rows[1]).toMatchObject({
      name: '2',
      code: 'KRN',
      heightM: 41.655,
      accuracyM: 0.016,
    });
    const { groups } = await read('points-lines-polygons-utm32.kof');
    expect(groups.map(({ role, rows }) => `${role} ${rows.length}`)).toEqual([
      'line 17',
      'outline 9',
      'existing 9',
      'outline 7',
      'existing 17',
    ]);
  });

  test("KOF's codes for systems are those of the published table", () => {
    for (const line of textOf('kof-system-codes.csv').trim().split('\n')) {
      const [code, epsg] = line.split(';').slice(-2).map(Number);
      if (partsOf(epsg))
        expect([statedByKofCode(code), kofCodeOf(epsg)]).toEqual([{ grid: epsg }, code]);
      else expect(statedByKofCode(code)?.grid).toBeUndefined();
    }
  });
});
