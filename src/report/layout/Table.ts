import memoize from 'lodash/memoize';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { inks, lettering } from '@/drawing/inks';
import { rectangle, segment } from '@/drawing/paths';
import { group, path, text, type Face, type Lettering, type Shape } from '@/drawing/shapes';
import type { Progress } from '@/trench/Progress';
import { typefaces } from '../pdf/Typeface';
import { body, LEADING, type Block, type Flow } from './Flow';
import { wrap } from './wrap';

export interface Column<Row> {
  title: string;
  cell?(row: Row): string | undefined | false;
  /** Free text. It follows the cell's own text, or runs across the table under the row if long. */
  note?(row: Row): string | undefined;
  face?: Face;
  /** Figures stand flush right. */
  figures?: boolean;
  /** Drawn before the text, from x 0 to `width` and centred on y 0. */
  icon?: { width: number; of(row: Row): Shape | undefined };
}

/** Where a column's text goes. */
interface Slot {
  left: number;
  right: number;
  textX: number;
  textWidth: number;
  style: Lettering;
  anchor?: 'end';
}

interface LaidRow {
  cells: string[][];
  icons: Shape[];
  longNote: string[];
}

const SIZE = 7.8;
const LINE = SIZE * LEADING;
const [PAD_X, PAD_Y] = [5, 2];
/** Figures keep this much further from the next column. */
const FIGURE_GAP = 4;
const MOST_AIR = 36;
const NOTE_LINES_IN_CELL = 6;
/** A row or a table with more lines than this may go on over a page break. */
const UNBROKEN_LINES = 10;
/** Of a longer table, this many rows are measured for the columns' widths. */
const MEASURED_ROWS = 200;
const titleStyle = lettering(7.2, 'bold');
const rulePaint = { stroke: inks.rule, strokeWidth: 0.5 };

const linesIn = (height: number): number => Math.floor((height - 2 * PAD_Y - 0.01) / LINE);

function longest(cells: readonly string[][]): number {
  let most = 1;
  for (let i = 0; i < cells.length; i++) most = Math.max(most, cells[i]!.length);
  return most;
}

const heightOf = (cells: readonly string[][]): number => longest(cells) * LINE + 2 * PAD_Y;

/**
 * Each gets what it wants and some air, and a last column of words gets the rest. Short of room,
 * only the widest give way.
 */
function shared(wanted: readonly number[], endsInFigures: boolean): number[] {
  const spare = body.width - sum(wanted);
  if (spare >= 0) {
    const widths = wanted.map((width) => width + Math.min(MOST_AIR, spare / wanted.length));
    if (!endsInFigures) widths[widths.length - 1]! += body.width - sum(widths);
    return widths;
  }
  let [left, count] = [body.width, wanted.length];
  for (const width of [...wanted].sort((a, b) => a - b)) {
    if (width * count > left) break;
    left -= width;
    count--;
  }
  return wanted.map((width) => Math.min(width, left / count));
}

function rowBlock(slots: readonly Slot[], cells: readonly string[][], shapes: Shape[]): Block {
  slots.forEach(({ textX, style, anchor }, column) => {
    const lines = cells[column]!;
    for (let i = 0; i < lines.length; i++) {
      shapes.push(text(lines[i]!, [textX, PAD_Y + SIZE + i * LINE], style, anchor));
    }
  });
  const height = heightOf(cells);
  shapes.push(rulesOf(slots)(height));
  return { height, shapes };
}

const rulesOf = memoize((slots: readonly Slot[]) =>
  memoize((height: number): Shape => {
    const { right } = slots.at(-1)!;
    const uprights = [...slots.map(({ left }) => left), right].map((x) => segment(x, 0, x, height));
    return path(uprights.join('') + segment(0, height, right, height), rulePaint);
  }),
);
rulesOf.cache = new WeakMap();

const across: Slot[] = [
  {
    left: 0,
    right: body.width,
    textX: PAD_X,
    textWidth: body.width - 2 * PAD_X,
    style: lettering(SIZE),
  },
];

/**
 * A ruled table, with its head repeated on every page. Columns are as wide as their text needs,
 * and one with nothing in it is left out.
 */
export class Table<Row> {
  private readonly columns: Column<Row>[];
  private readonly rows: readonly Row[];
  private readonly slots: Slot[];
  private readonly head: Block;

  constructor(allColumns: readonly Column<Row>[], rows: readonly Row[]) {
    this.rows = rows;
    const step = Math.ceil(rows.length / MEASURED_ROWS);
    const measured = rows.filter((_, i) => (rows.length - 1 - i) % step === 0);
    const widest = (words: string, { face, size }: Lettering): number =>
      words
        .split('\n')
        .reduce((most, part) => Math.max(most, typefaces[face].width(part, size)), 0);

    const used = allColumns.flatMap((column) => {
      const { title, cell, note, icon, face, figures } = column;
      const filled = rows.find((row) => cell?.(row) || note?.(row));
      if (!filled) return [];
      const style = lettering(SIZE, face ?? (figures ? 'mono' : 'sans'));
      const all = [filled, ...measured].map((row) => `${cell?.(row) || ''}\n${note?.(row) ?? ''}`);
      const indent = icon ? icon.width + PAD_X : 0;
      const own = indent + widest(typefaces.sans.printable(all.join('\n')), style);
      const pads = 2 * PAD_X + (figures ? FIGURE_GAP : 0);
      const width = Math.max(own, widest(title, titleStyle)) + pads + 1;
      return { column, style, indent, width: Math.min(width, body.width) };
    });
    this.columns = used.map(({ column }) => column);
    const widths = shared(
      used.map(({ width }) => width),
      !!this.columns.at(-1)?.figures,
    );
    const slotsOf = (isHead: boolean): Slot[] =>
      used.map(({ column, style, indent }, i) => {
        const [left, right] = [sum(widths.slice(0, i)), sum(widths.slice(0, i + 1))];
        const start = left + PAD_X + (isHead ? 0 : indent);
        const end = right - PAD_X - (column.figures ? FIGURE_GAP : 0);
        const slot = { left, right, textWidth: end - start, style: isHead ? titleStyle : style };
        return column.figures ? { ...slot, textX: end, anchor: 'end' } : { ...slot, textX: start };
      });
    this.slots = slotsOf(false);
    const titleSlots = slotsOf(true);
    const titles = titleSlots.map((slot, i) => this.linesOf(slot, this.columns[i]!.title));
    const strip = { x: 0, y: 0, width: sum(widths), height: heightOf(titles) };
    const shade = path(rectangle(strip), { ...rulePaint, fill: inks.wash });
    this.head = used.length > 0 ? rowBlock(titleSlots, titles, [shade]) : { height: 0, shapes: [] };
  }

  /** Of the head and the first rows. */
  heightOf(count: number): number {
    const rows = this.rows.slice(0, count);
    return this.head.height + sumBy(rows, (row) => heightOf(this.layOut(row).cells));
  }

  async addTo(flow: Flow, progress: Progress): Promise<void> {
    const { head, rows } = this;
    flow.lead(head);
    let begun = false;
    function addRow(slots: readonly Slot[], cells: string[][], icons: Shape[]): void {
      const count = longest(cells);
      const fitsHere = linesIn(flow.room) >= Math.min(count, UNBROKEN_LINES);
      if (!fitsHere && begun) {
        flow.carryOn();
        flow.lead(head);
      }
      begun = true;
      const taken = Math.max(1, linesIn(fitsHere ? flow.room : flow.roomOnNewPage));
      if (taken >= count) return flow.add(rowBlock(slots, cells, icons));
      const part = (from: number, to?: number): string[][] =>
        cells.map((lines) => lines.slice(from, to));
      flow.add(rowBlock(slots, part(0, taken), icons));
      addRow(slots, part(taken), []);
    }
    for (let index = 0; index < rows.length; index++) {
      if (index % 8 === 0) await progress(index / rows.length);
      const { cells, icons, longNote } = this.layOut(rows[index]!);
      addRow(this.slots, cells, icons);
      if (longNote.length > 0) addRow(across, [longNote], []);
    }
  }

  /** As `addTo`, under a heading. A short table begins a new page rather than be split. */
  async addUnder(title: string, flow: Flow, progress: Progress, note = ''): Promise<void> {
    if (this.rows.length === 0) return;
    flow.heading(title);
    if (note) flow.lead(flow.note(note));
    const first = this.heightOf(3);
    if (first > flow.room && first < UNBROKEN_LINES * LINE) flow.breakPage();
    await this.addTo(flow, progress);
  }

  private linesOf({ style, textWidth }: Slot, words: string | undefined | false): string[] {
    return words ? wrap(words, style, textWidth) : [];
  }

  private layOut(row: Row): LaidRow {
    const laid: LaidRow = { cells: [], icons: [], longNote: [] };
    laid.cells = this.columns.map(({ cell, note, icon }, i) => {
      const slot = this.slots[i]!;
      const shape = icon?.of(row);
      if (shape) laid.icons.push(group([shape], { at: [slot.left + PAD_X, PAD_Y + LINE / 2] }));
      const own = this.linesOf(slot, cell?.(row));
      if (!note) return own;
      const noted = this.linesOf(slot, note(row));
      if (noted.length <= NOTE_LINES_IN_CELL) return own.concat(noted);
      laid.longNote = this.linesOf(across[0]!, note(row));
      return own.concat('↓');
    });
    return laid;
  }
}
