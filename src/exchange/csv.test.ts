import * as fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { emptyTables } from '@/trench/records';
import { awkwardText, fullTrench } from '~testing/fullTrench';
import { noProgress } from '~testing/mapChecks';
import { seededTrench } from '~testing/seededTrench';
import { toCsv } from './csv';

const HEADER =
  'trench,record_type,line,seq,lat,lon,source,accuracy_m,kind,size_mm,material,fall_pct,depth_cm,note';

async function rowsOf(records, dialect = 'comma') {
  const delimiter = dialect === 'comma' ? ',' : ';';
  const csv = await toCsv(records, dialect, noProgress);
  const { data, errors } = Papa.parse(csv, {
    header: true,
    delimiter,
    newline: '\r\n',
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  return data;
}
const ofType = (rows, type) => rows.filter((row) => row.record_type === type);

test('an empty trench is a byte order mark and the fourteen columns', async () => {
  const empty = { ...emptyTables, trench: fullTrench().trench };
  expect(await toCsv(empty, 'comma', noProgress)).toBe(`\ufeff${HEADER}\r\n`);
});

test('every record has one row, and points come in order along each line', async () => {
  const rows = await rowsOf(fullTrench());
  const counts = Object.entries(Object.groupBy(rows, (row) => row.record_type));
  expect(Object.fromEntries(counts.map(([type, some]) => [type, some.length]))).toEqual({
    point: 4,
    area_corner: 6,
    linear_installation: 2,
    change: 1,
    point_installation: 2,
    depth: 3,
    tie: 5,
    photo: 1,
    attachment: 2,
    backfill_layer: 3,
  });
  expect(ofType(rows, 'point').map(({ line, seq, accuracy_m }) => [line, seq, accuracy_m])).toEqual(
    [
      ['Main line', '1', '3.5'],
      ['Main line', '2', ''],
      ['Main line', '3', '0.016'],
      ['Branch 1', '1', ''],
    ],
  );
  expect(ofType(rows, 'point')[3].note).toContain('point=P4; branches_from=P2');
});

test("facts with no column go in the note, before the user's text", async () => {
  const rows = await rowsOf(fullTrench());
  expect(ofType(rows, 'point_installation')[0].note).toBe(`point=P2 | ${awkwardText}`);
  expect(ofType(rows, 'depth')).toMatchObject([
    {
      kind: 'top_of_pipe',
      depth_cm: '180',
      note: 'point=P2; installation=Water 32 mm =1+1; measured_from=ground',
    },
    { kind: 'trench_bottom', depth_cm: '0' },
    { note: 'point=P3; part=Crossing 50 mm PE, Grid owner | In a duct' },
  ]);
  expect(ofType(rows, 'point')[0].note).toContain(
    'utm_zone=EUREF89 UTM 32; utm_north=6643118.991; utm_east=597979.903',
  );
  expect(ofType(rows, 'tie').map(({ kind }) => kind)).toEqual([
    'turn',
    'wall',
    '',
    'distance',
    'distance',
  ]);
  expect(ofType(rows, 'backfill_layer')[0].note).toMatch(
    /^stretch=Driveway; .*from_point=P2; to_point=P3$/,
  );
  expect(ofType(rows, 'backfill_layer')[1]).toMatchObject({
    seq: '1',
    material: 'Pukk 8-16',
    depth_cm: '',
    note: 'thickness_cm=15; compaction=By hand; warning_tape=no; holds_pipes=yes',
  });
});

test('the semicolon dialect has decimal commas, and a negative fall stays a number', async () => {
  const rows = await rowsOf(fullTrench(), 'semicolon');
  expect(rows[0]).toMatchObject({ lat: '59,9139', lon: '10,7522', accuracy_m: '3,5' });
  expect(ofType(rows, 'linear_installation')[1].fall_pct).toBe('-1,5');
});

test('a long trench loses no row between batches', async () => {
  const rows = await rowsOf(seededTrench(1, { points: 333 }).records);
  expect(ofType(rows, 'point').map(({ seq }) => Number(seq))).toEqual(
    Array.from({ length: 333 }, (_, i) => i + 1),
  );
});

test('any text comes back whole, and never begins a formula', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@\t\r\n ",;aø1'), minLength: 1 });
  await fc.assert(
    fc.asyncProperty(text, fc.constantFrom('comma', 'semicolon'), async (material, dialect) => {
      const records = fullTrench();
      records.backfillLayers[2].material = material;
      const cell = ofType(await rowsOf(records, dialect), 'backfill_layer')[0].material;
      expect(cell).not.toMatch(/^\s*[=+\-@]/);
      expect(cell.replace(/^'/, '')).toBe(material);
    }),
    { seed: 1 },
  );
});
