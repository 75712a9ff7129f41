import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import { inks, lettering } from '@/drawing/inks';
import { rectangle, segment } from '@/drawing/paths';
import { group, path, text, type Face, type Lettering, type Shape } from '@/drawing/shapes';
import type { Progress } from '@/trench/Progress';
import { body, LEADING, type Block, type Flow } from './Flow';
import { wrap } from './wrap';

export interface Column<Row> {
  title: string;
  /** Its share of the page's width, in proportion to the others'. */
  share: number;
  cell?(row: Row): string | undefined;
  /** Free text. It follows the cell's own text, or runs across the table under the row if long. */
  note?(row: Row): string | undefined;
  face?: Face;
  /** Figures stand flush right. */
  figures?: boolean;
  /** Drawn before the text, from x 0 to `width` and centred on y 0. */
  icon?: { width: number; of(row: Row): Shape };
}

/** Where a column's text goes. */
interface Slot {
  left: number;
  textX: number;
  textWidth: number;
  style: Lettering;
  anchor?: 'end';
}

const SIZE = 8;
const LINE = SIZE * LEADING;
const [PAD_X, PAD_Y] = [4, 2.8];
const NOTE_LINES_IN_CELL = 5;
/** A row or a table with more lines than this may go on over a page break. */
const UNBROKEN_LINES = 10;
const rulePaint = { stroke: inks.rule, strokeWidth: 0.5 };

const linesIn = (height: number): number => Math.floor((height - 2 * PAD_Y - 0.01) / LINE);

function longest(cells: readonly string[][]): number {
  let most = 1;
  for (let i = 0; i < cells.length; i++) most = Math.max(most, cells[i]!.length);
  return most;
}

function slotsOf<Row>(columns: readonly Column<Row>[]): Slot[] {
  const unit = body.width / columns.reduce((sum, { share }) => sum + share, 0);
  let right = 0;
  return columns.map(({ share, icon, face, figures }) => {
    const left = right;
    right += share * unit;
    const start = left + PAD_X + (icon ? icon.width + PAD_X : 0);
    const style = lettering(SIZE, face ?? (figures ? 'mono' : 'sans'));
    const slot = { left, textX: start, textWidth: right - PAD_X - start, style };
    return figures ? { ...slot, textX: right - PAD_X, anchor: 'end' } : slot;
  });
}

function rowBlock(slots: readonly Slot[], cells: readonly string[][], shapes: Shape[]): Block {
  slots.forEach(({ textX, style, anchor }, column) => {
    const lines = cells[column]!;
    for (let i = 0; i < lines.length; i++) {
      shapes.push(text(lines[i]!, [textX, PAD_Y + SIZE + i * LINE], style, anchor));
    }
  });
  const height = longest(cells) * LINE + 2 * PAD_Y;
  shapes.push(rulesOf(slots)(height));
  return { height, shapes };
}

const rulesOf = memoize((slots: readonly Slot[]) =>
  memoize((height: number): Shape => {
    const uprights = [...slots.map(({ left }) => left), body.width].map((x) =>
      segment(x, 0, x, height),
    );
    return path(uprights.join('') + segment(0, height, body.width, height), rulePaint);
  }),
);
rulesOf.cache = new WeakMap();

/** A ruled table, with its head repeated on every page. A column with nothing in it is left out. */
export async function table<Row>(
  flow: Flow,
  allColumns: readonly Column<Row>[],
  rows: readonly Row[],
  progress: Progress,
): Promise<void> {
  const columns = allColumns.filter(({ cell, note }) =>
    rows.some((row) => cell?.(row) || note?.(row)),
  );
  const slots = slotsOf(columns);
  const across = slotsOf([{ title: '', share: 1 }]);
  const linesOf = ({ style, textWidth }: Slot, words: string | undefined): string[] =>
    words ? wrap(flow.faces, words, style, textWidth) : [];

  const titleSlots = slotsOf(columns.map((column) => ({ ...column, icon: undefined }))).map(
    (slot) => ({
      ...slot,
      style: lettering(7.5, 'bold'),
    }),
  );
  const titles = titleSlots.map((slot, i) => linesOf(slot, columns[i]!.title));
  const strip = { x: 0, y: 0, width: body.width, height: longest(titles) * LINE + 2 * PAD_Y };
  const head = rowBlock(titleSlots, titles, [
    path(rectangle(strip), { ...rulePaint, fill: inks.wash }),
  ]);
  flow.lead(head);
  let begun = false;

  function addRow(into: readonly Slot[], cells: string[][], icons: Shape[]): void {
    const count = longest(cells);
    const fitsHere = linesIn(flow.room) >= Math.min(count, UNBROKEN_LINES);
    if (!fitsHere && begun) {
      flow.carryOn();
      flow.lead(head);
    }
    begun = true;
    const taken = linesIn(fitsHere ? flow.room : flow.roomOnNewPage);
    if (taken >= count) return flow.add(rowBlock(into, cells, icons));
    flow.add(
      rowBlock(
        into,
        cells.map((lines) => lines.slice(0, taken)),
        icons,
      ),
    );
    addRow(
      into,
      cells.map((lines) => lines.slice(taken)),
      [],
    );
  }

  function layOut(row: Row): { cells: string[][]; icons: Shape[]; longNote?: string } {
    const icons: Shape[] = [];
    let longNote: string | undefined;
    const cells = columns.map(({ cell, note, icon }, i) => {
      const slot = slots[i]!;
      if (icon) icons.push(group([icon.of(row)], { at: [slot.left + PAD_X, PAD_Y + LINE / 2] }));
      const own = linesOf(slot, cell?.(row));
      if (!note) return own;
      const noted = linesOf(slot, note(row));
      if (noted.length <= NOTE_LINES_IN_CELL) return own.concat(noted);
      longNote = note(row);
      return own.concat('↓');
    });
    return { cells, icons, longNote };
  }

  if (rows.length <= UNBROKEN_LINES) {
    const lines = sumBy(rows, (row) => longest(layOut(row).cells));
    const height = lines * LINE + rows.length * 2 * PAD_Y;
    if (lines <= UNBROKEN_LINES && height > flow.room) flow.breakPage();
  }
  for (let index = 0; index < rows.length; index++) {
    if (index % 8 === 0) await progress(index / rows.length);
    const { cells, icons, longNote } = layOut(rows[index]!);
    addRow(slots, cells, icons);
    if (longNote) addRow(across, [linesOf(across[0]!, longNote)], []);
  }
}
