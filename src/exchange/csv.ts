import Papa from 'papaparse';
import { formatNumber, joined } from '@/i18n/format';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import { csvRowGroups } from './csvRows';
import type { Facts } from './facts';
import { inBatches } from './inBatches';
import { stationsOf } from './stations';

/** Commas with decimal points, or semicolons with decimal commas. */
export type CsvDialect = 'comma' | 'semicolon';

const dialects = {
  comma: { delimiter: ',', numbers: 'en' },
  semicolon: { delimiter: ';', numbers: 'nb' },
} as const;

const columnKinds = {
  trench: 'text',
  record_type: 'code',
  line: 'text',
  seq: 'number',
  lat: 'number',
  lon: 'number',
  source: 'code',
  accuracy_m: 'number',
  kind: 'code',
  size_mm: 'number',
  material: 'text',
  fall_pct: 'number',
  depth_cm: 'number',
  note: 'text',
};
const columns = Object.keys(columnKinds);
/** Text is always quoted, so a spreadsheet that splits at both signs leaves it whole. */
const quotes = Object.values(columnKinds).map((kind) => kind === 'text');

const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
const FORMULA = /^(\s*[=+\-@]|[\t\r])/;

/** "point=P3; measured_from=ground | The user's own text". */
function noteOf(row: Facts): string {
  const extras: string[] = [];
  for (const name in row) {
    const value = row[name];
    if (value !== undefined && value !== '' && !(name in columnKinds))
      extras.push(`${name}=${value}`);
  }
  return joined([extras.join('; '), row.note], ' | ');
}

/** One row for each record. */
export async function toCsv(
  records: TrenchRecords,
  dialect: CsvDialect,
  progress: Progress,
): Promise<string> {
  const { delimiter, numbers } = dialects[dialect];
  const cellOf = (value: Facts[string]): Facts[string] => {
    if (typeof value === 'number') return formatNumber(value, numbers, 8);
    // Papa Parse's own guard would also turn "-1,5" into text.
    return typeof value === 'string' && FORMULA.test(value) ? `'${value}` : value;
  };
  const cellsOf = (row: Facts): Facts[string][] => {
    row.trench = records.trench.name;
    row.note = noteOf(row);
    return columns.map((column) => cellOf(row[column]));
  };
  const groups = csvRowGroups(records, await stationsOf(records, progress));
  const batches = await inBatches(groups, progress, (batch) => {
    const rows = batch.flatMap((group) => group()).map(cellsOf);
    if (rows.length === 0) return '';
    // Joining makes one flat string. With `+`, every cell would stay a live piece until the end.
    return [Papa.unparse(rows, { delimiter, quotes, newline: NEWLINE }), NEWLINE].join('');
  });
  return BYTE_ORDER_MARK + columns.join(delimiter) + NEWLINE + batches.join('');
}
