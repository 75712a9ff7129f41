import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import { parseDecimal, parseMeasure } from '@/i18n/parseDecimal';
import { refusal } from '@/i18n/Refusal';
import { pointFileTexts } from '@/i18n/texts';
import type { Progress } from '@/trench/Progress';
import { pointSchema } from '@/trench/schema';
import { statedIn, type Stated } from '../coordinates/grids';
import type { Pair } from '../coordinates/systems';
import { angleIn } from '../coordinates/written';
import { columnsLike, columnsNamedBy, type Columns } from './csvColumns';
import { excerpt, holdsCoordinate, PointFileBuilder, refusalAt, type PointFile } from './PointFile';

interface Cells {
  line: number;
  cells: string[];
  /** A quotation mark in it is never closed. */
  broken: boolean;
}

/** Titles and headings are looked for among so many rows. */
const HEAD_ROWS = 60;
const BATCH_LINES = 100;
const MOST_CELLS = 200;
const DELIMITERS = [';', '\t', ',', '|', ' '];
const SUMMARY = /^(sum|totalt?|average|gjennomsnitt):?$/i;
const NO_VALUE = /^(|-+|–|n\/?a|#n\/a|null|none|nan|\?)$/i;

/** A spreadsheet keeps the zeros of 001 by writing ="001". */
const tidied = (cell: string): string =>
  cell.includes('"') ? cell.trim().replace(/^=?"(.*)"$/, '$1') : cell.trim();

/** The rows that hold anything, in `lines`, of which the first has the number `line`. */
function rowsIn(lines: readonly string[], delimiter: string, line: number): Cells[] {
  const parted =
    delimiter === ' ' ? lines.map((text) => text.trim().split(/\s+/).join(' ')) : lines;
  const rows: Cells[] = [];
  Papa.parse<string[]>(parted.join('\n'), {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      const text = data.join('');
      const broken = errors.length > 0;
      if (broken || text.trim())
        rows.push({ line, cells: data.slice(0, MOST_CELLS).map(tidied), broken });
      line += text.includes('\n') ? text.split('\n').length : 1;
      if (broken) parser.abort();
    },
  });
  return rows;
}

/** A few lines at a time, so that a long file is refused at its first fault and never held as cells. */
function* batchesOf(lines: readonly string[], delimiter: string): Generator<Cells[]> {
  for (let start = 0; start < lines.length;) {
    const rows = rowsIn(lines.slice(start, start + BATCH_LINES), delimiter, start + 1);
    const last = rows.at(-1);
    // A quoted cell may go on into the next batch, which then begins with its row.
    start = last?.broken && last.line > start + 1 ? rows.pop()!.line - 1 : start + BATCH_LINES;
    yield rows;
  }
}

/** The library's own guess goes by even rows, and a title or a decimal comma misleads it. */
function delimiterOf(lines: readonly string[]): string {
  const head = lines.filter((line) => /\w/.test(line)).slice(0, HEAD_ROWS);
  return maxBy(DELIMITERS, (delimiter) => {
    const rows = rowsIn(head, delimiter, 1);
    const headed = rows.some(({ cells }) => columnsNamedBy(cells));
    const placed = rows.filter(({ cells }) => columnsLike(cells)).length;
    // Quotation marks look unclosed to any delimiter but the right one.
    const whole = rows.at(-1)?.broken ? 0 : 0.25;
    // A title such as "Points X Y" is headings to a space.
    return placed + whole + (headed ? (delimiter === ' ' ? 0.5 : HEAD_ROWS) : 0);
  })!;
}

/** A spreadsheet's 6.64241E+06 has lost its metres, so an exponent needs this many decimals. */
const EXPONENT = /^-?\d[.,]\d{7,}e[+-]?0?\d$/i;

function coordinateIn(text: string): number | undefined {
  if (EXPONENT.test(text)) return Number(text.replace(',', '.'));
  const isAngle = /[°º]|^[NSEØWV]|[NSEØWV]$/.test(text);
  return isAngle ? angleIn(text) : parseDecimal(text.replace(/ ?m$/, ''));
}

/** A sign that stands twice in one of the two, or before another sign, parts thousands in both. */
function pairIn(texts: string[], line: number): Pair {
  const thousands = /^-?\d{1,3}([.,'’])\d{3}[.,'’]\d/;
  const sign = texts.map((text) => thousands.exec(text)?.[1]).find(Boolean);
  const [first, second] = texts.map((text) => {
    if (NO_VALUE.test(text)) throw refusalAt(line, (t) => t.noPosition);
    const digits = sign ? text.split(sign).join('') : text;
    const value = text.length < 40 ? coordinateIn(digits) : undefined;
    if (value === undefined) throw refusalAt(line, (t) => t.notACoordinate(excerpt(text)));
    return value;
  });
  return [first!, second!];
}

const metresIn: Record<string, number> = { mm: 0.001, cm: 0.01, ft: 0.3048 };

/** A list of points, as people and rovers save it. */
export async function readCsv(lines: readonly string[], progress: Progress): Promise<PointFile> {
  const batches = batchesOf(lines, delimiterOf(lines));
  const head: Cells[] = [];
  for (let next; head.length < HEAD_ROWS && !(next = batches.next()).done;)
    head.push(...next.value);
  const headingAt = head.findIndex(
    ({ cells }) => columnsNamedBy(cells) && !holdsCoordinate(cells.join(' ')),
  );
  let start = headingAt >= 0 ? headingAt + 1 : head.findIndex(({ cells }) => columnsLike(cells));
  if (start < 0) {
    const odd = head.find(({ cells, broken }) => broken || holdsCoordinate(cells.join(' ')));
    if (!odd) throw refusal(pointFileTexts, (t) => t.noCoordinates);
    throw refusalAt(odd.line, (t) =>
      odd.broken ? t.openQuote : t.noPair(excerpt(odd.cells.join(' '))),
    );
  }
  const headings = head[headingAt]?.cells ?? [];
  const columns: Columns = columnsNamedBy(headings) ?? columnsLike(head[start]!.cells)!;
  // With no headings, a first row may have had too few decimals to be known for a point.
  const hasNumbers = ({ cells }: Cells): boolean =>
    columns.pairs[0]!.at.every((at) => parseDecimal(cells[at]?.slice(0, 40) ?? '') !== undefined);
  while (start > 0 && hasNumbers(head[start - 1]!)) start--;
  const above = head.slice(0, start).flatMap(({ cells }) => cells);
  const besides = headingAt < 0 ? head[start]!.cells.slice(columns.pairs[0]!.at[1] + 1) : [];
  const ofFile =
    [...above, ...besides].map((cell) => statedIn(cell.slice(0, 300))).find(Boolean) ??
    statedIn(above.join(' ').slice(0, 1000));
  const file = new PointFileBuilder();
  let chosen: Columns['pairs'][number] | undefined;

  function skip({ line, cells }: Cells): void {
    const text = cells.filter(Boolean).join(' ');
    if (holdsCoordinate(text)) throw refusalAt(line, (t) => t.noPair(excerpt(text)));
    file.skip(line, text);
  }

  /** In metres, whatever unit its heading has. */
  function lengthIn({ line, cells }: Cells, column: 'height' | 'accuracy'): number | undefined {
    const at = columns[column] ?? -1;
    const text = (cells[at] ?? '')
      .replace(/^±/, '')
      .replace(/^-?\d([.,]\d+)?e[+-]?0?\d$/i, (number) =>
        Number(number.replace(',', '.')).toFixed(4),
      );
    if (NO_VALUE.test(text)) return undefined;
    const measure = text.length < 30 ? parseMeasure(text, 'm') : undefined;
    if (!measure || (column === 'accuracy' && measure.value < 0))
      throw refusalAt(line, (t) =>
        (column === 'height' ? t.notAHeight : t.notAnAccuracy)(excerpt(text)),
      );
    const unit = /(?:^|[^a-z])(mm|cm|ft)(?![a-z])/i.exec(headings[at] ?? '')?.[1]?.toLowerCase();
    return unit && !measure.hasUnit
      ? Number((measure.value * metresIn[unit]!).toFixed(4))
      : measure.value;
  }

  function statedBy(cell = ''): Stated | undefined {
    const named = /^\d{4,5}$/.test(cell)
      ? `EPSG:${cell}`
      : /^\d\d[a-z]?$/i.test(cell)
        ? `${headings[columns.system!]} ${cell}`
        : cell;
    return statedIn(named.slice(0, 300)) ?? ofFile;
  }

  function read(row: Cells): void {
    const { line, cells } = row;
    const cell = (column: number | undefined): string | undefined =>
      cells[column ?? -1] || undefined;
    if (row.broken) throw refusalAt(line, (t) => t.openQuote);
    if (columns.recordType !== undefined && cell(columns.recordType) !== 'point')
      return file.skip(line, cells.slice(columns.recordType).join(' '));
    const isComment = cells[0]!.startsWith('#') && !cell(columns.pairs[0]!.at[0]);
    if (isComment || SUMMARY.test(cells[0]!)) return file.skip(line, cells.join(' '));
    const filled = ({ at }: Columns['pairs'][number]): boolean =>
      at.some((i) => /\d/.test(cells[i] ?? ''));
    chosen ??= columns.pairs.find(filled);
    const isPoint = chosen && filled(chosen);
    // A remark, a row of units or the headings once more. A named point with no position is none.
    const hasMore = [columns.height, columns.code].some(cell) && !!cell(columns.name);
    if (!isPoint && (!hasMore || chosen?.at.every(cell) || columns.pairs[0]!.at.every(cell)))
      return skip(row);
    if (headings.length > 0 && cells.slice(headings.length).some(Boolean))
      throw refusalAt(line, (t) => t.moreFields);
    const { at, labelled } = chosen ?? columns.pairs[0]!;
    file.add({
      line,
      pair: pairIn(
        at.map((i) => cells[i] ?? ''),
        line,
      ),
      labelled,
      stated: statedBy(cell(columns.system)),
      name: cell(columns.name),
      code: columns.recordType === undefined ? cell(columns.code) : undefined,
      heightM: lengthIn(row, 'height'),
      accuracyM: lengthIn(row, 'accuracy') || undefined,
      source:
        pointSchema.shape.source.safeParse(cell(columns.source)?.toLowerCase()).data ?? 'survey',
    });
  }

  for (const title of head.slice(0, headingAt >= 0 ? headingAt : start)) skip(title);
  head.slice(start).forEach(read);
  for (const rows of batches) {
    await progress((rows[0]?.line ?? 0) / lines.length);
    rows.forEach(read);
  }
  return file;
}
