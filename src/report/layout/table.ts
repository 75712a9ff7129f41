import { inks, lettering } from '@/drawing/inks';
import { rectangle, segment } from '@/drawing/paths';
import { group, path, text, type Face, type Lettering, type Shape } from '@/drawing/shapes';
import type { Progress } from '@/trench/Progress';
import { body, LEADING, textLines, type Block, type Flow } from './Flow';
import { wrap } from './wrap';

export interface Column<Row> {
  title: string;
  /** Its share of the page's width, in proportion to the others'. */
  share: number;
  cell(row: Row): string | undefined;
  face?: Face;
  /** Figures stand flush right. */
  figures?: boolean;
  /** Drawn before the text, from x 0 to `width` and centred on y 0. */
  icon?: { width: number; of(row: Row): Shape };
}

interface Laid<Row> extends Column<Row> {
  x: number;
  width: number;
  indent: number;
  style: Lettering;
}

const SIZE = 8;
const LINE = SIZE * LEADING;
const [PAD_X, PAD_Y] = [4, 2.8];
/** A row with more lines than this may go on over a page break. */
const UNBROKEN_LINES = 10;
const linesIn = (height: number): number => Math.floor((height - 2 * PAD_Y - 0.01) / LINE);
const rulePaint = { stroke: inks.rule, strokeWidth: 0.5 };

function laidOut<Row>(columns: readonly Column<Row>[]): Laid<Row>[] {
  const unit = body.width / columns.reduce((sum, { share }) => sum + share, 0);
  let right = 0;
  return columns.map((column) => {
    const [x, width] = [right, column.share * unit];
    right += width;
    const indent = PAD_X + (column.icon ? column.icon.width + PAD_X : 0);
    const style = lettering(SIZE, column.face ?? (column.figures ? 'mono' : 'sans'));
    return { ...column, x, width, indent, style };
  });
}

function cellShapes<Row>(column: Laid<Row>, lines: readonly string[]): Shape[] {
  const { x, width, indent, style } = column;
  if (!column.figures) return textLines(lines, x + indent, PAD_Y, style);
  return lines.map((line, i) =>
    text(line, [x + width - PAD_X, PAD_Y + SIZE + i * LINE], style, 'end'),
  );
}

/** A ruled table, with its head repeated on every page. A column with nothing in it is left out. */
export async function table<Row>(
  flow: Flow,
  columns: readonly Column<Row>[],
  rows: readonly Row[],
  progress: Progress,
): Promise<void> {
  const laid = laidOut(columns.filter((column) => rows.some((row) => column.cell(row))));
  const linesOf = ({ style, width, indent }: Laid<Row>, words: string | undefined): string[] =>
    words ? wrap(flow.faces, words, style, width - indent - PAD_X) : [];
  const rules = new Map<number, Shape>();

  function block(of: readonly Laid<Row>[], cells: string[][], first: Shape[]): Block {
    const height = Math.max(1, ...cells.map((lines) => lines.length)) * LINE + 2 * PAD_Y;
    if (!rules.has(height)) {
      const uprights = [...laid.map(({ x }) => x), body.width].map((x) => segment(x, 0, x, height));
      rules.set(
        height,
        path(uprights.join('') + segment(0, height, body.width, height), rulePaint),
      );
    }
    const words = of.flatMap((column, i) => cellShapes(column, cells[i]!));
    return { height, shapes: [...first, rules.get(height)!, ...words] };
  }

  const titles = laid.map((column) => ({
    ...column,
    indent: PAD_X,
    style: lettering(7.5, 'bold'),
  }));
  const bare = block(
    titles,
    titles.map((column) => linesOf(column, column.title)),
    [],
  );
  const strip = rectangle({ x: 0, y: 0, width: body.width, height: bare.height });
  const head = {
    ...bare,
    shapes: [path(strip, { ...rulePaint, fill: inks.wash }), ...bare.shapes],
  };
  flow.lead(head);
  let begun = false;

  for (let index = 0; index < rows.length; index++) {
    if (index % 16 === 0) await progress(index / rows.length);
    const row = rows[index]!;
    let cells = laid.map((column) => linesOf(column, column.cell(row)));
    let icons = laid.flatMap(({ icon, x }) =>
      icon ? group([icon.of(row)], { at: [x + PAD_X, PAD_Y + LINE / 2] }) : [],
    );
    for (let left = Math.max(1, ...cells.map((lines) => lines.length)); left > 0;) {
      const fitting = linesIn(flow.room);
      const fitsHere = fitting >= Math.min(left, UNBROKEN_LINES);
      if (!fitsHere && begun) {
        flow.carryOn();
        flow.lead(head);
      }
      begun = true;
      const taken = Math.min(left, fitsHere ? fitting : linesIn(flow.roomOnNewPage));
      flow.add(
        block(laid, taken < left ? cells.map((lines) => lines.slice(0, taken)) : cells, icons),
      );
      left -= taken;
      if (left > 0) [cells, icons] = [cells.map((lines) => lines.slice(taken)), []];
    }
  }
}
