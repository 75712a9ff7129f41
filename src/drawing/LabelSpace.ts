import { inks } from './inks';
import { rectangle, segment } from './paths';
import { path, text, type Box, type Lettering, type Shape, type Xy } from './shapes';
import { textWidth } from './textWidth';

export interface LabelLine {
  words: string;
  style: Lettering;
}

export interface Placing {
  /** How far from its place the label may stand, nearest first. */
  gaps: readonly number[];
  /** Where its leader begins. With none given, only a label that stands far off has a leader. */
  leaderFrom?: number;
  leaderColor?: string;
}

const CELL = 2;
const LEADING = 1.2;
const NEAR = 9;
const [LINE, SOLID] = [1, 2];
const D = Math.SQRT1_2;
// prettier-ignore
const directions: Xy[] = [[D, -D], [D, D], [-D, -D], [-D, D], [1, 0], [-1, 0], [0, -1], [0, 1]];

/** Knows what is drawn where, and finds each label a place that covers no other. */
export class LabelSpace {
  private readonly columns: number;
  private readonly rows: number;
  private readonly cells: Uint8Array;
  private readonly overMap: boolean;

  /** `overMap` gives every label a backing, since a map's own lines are not kept track of. */
  constructor(width: number, height: number, overMap = false) {
    this.overMap = overMap;
    this.columns = Math.ceil(width / CELL);
    this.rows = Math.ceil(height / CELL);
    this.cells = new Uint8Array(this.columns * this.rows);
  }

  /** No label may cover this box. */
  block({ x, y, width, height }: Box): void {
    const left = Math.max(0, Math.floor(x / CELL));
    const right = Math.min(this.columns, Math.ceil((x + width) / CELL));
    const bottom = Math.min(this.rows, Math.ceil((y + height) / CELL));
    for (let row = Math.max(0, Math.floor(y / CELL)); row < bottom && left < right; row++) {
      this.cells.fill(SOLID, row * this.columns + left, row * this.columns + right);
    }
  }

  blockAround([x, y]: Xy, radius: number): void {
    this.block({ x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius });
  }

  /** A label covers this line only if it has nowhere else to go. */
  avoid(line: readonly Xy[]): void {
    for (let i = 1; i < line.length; i++) {
      this.walk(line[i - 1]!, line[i]!, (cell) => {
        this.cells[cell] ||= LINE;
        return true;
      });
    }
  }

  isFreeAround([x, y]: Xy, radius: number, worst?: number): boolean {
    return this.isFree(
      { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius },
      worst,
    );
  }

  /** With `worst` 0, not even a line may cross the box. */
  isFree({ x, y, width, height }: Box, worst: number = LINE): boolean {
    const left = Math.floor(x / CELL);
    const top = Math.floor(y / CELL);
    const right = Math.ceil((x + width) / CELL);
    const bottom = Math.ceil((y + height) / CELL);
    if (left < 1 || top < 1 || right >= this.columns || bottom >= this.rows) return false;
    const { cells, columns } = this;
    for (let row = top; row < bottom; row++) {
      for (let cell = row * columns + left, end = cell + right - left; cell < end; cell++) {
        if (cells[cell]! > worst) return false;
      }
    }
    return true;
  }

  /** The label's shapes, or nothing when there is no room for it. */
  place(at: Xy, lines: readonly LabelLine[], placing: Placing): Shape[] | undefined {
    const width = Math.max(...lines.map(({ words, style }) => textWidth(words, style))) + 2;
    const height = lines.reduce((sum, { style }) => sum + style.size * LEADING, 0);
    for (const worst of [0, LINE]) {
      for (const gap of placing.gaps) {
        for (const direction of directions) {
          const dx = direction[0];
          const dy = direction[1];
          const x = at[0] + dx * gap + (width * (Math.sign(dx) - 1)) / 2;
          const y = at[1] + dy * gap + (height * (Math.sign(dy) - 1)) / 2;
          const box = { x, y, width, height };
          if (!this.isFree(box, worst)) continue;
          const along = (reach: number): Xy => [at[0] + dx * reach, at[1] + dy * reach];
          const { leaderFrom = gap > NEAR ? 2 : undefined } = placing;
          // What the leader starts from is solid too, so only the way on from there must be clear.
          const clearFrom = Math.max(6, 2 * (leaderFrom ?? 0) + 3);
          const clear = (cell: number): boolean => this.cells[cell] !== SOLID;
          if (gap > clearFrom && !this.walk(along(clearFrom), along(gap), clear)) continue;
          const leader = leaderFrom === undefined ? [] : [along(leaderFrom), along(gap)];
          return this.take(box, lines, leader, placing.leaderColor ?? inks.pencil, dx < 0);
        }
      }
    }
    return undefined;
  }

  private take(
    box: Box,
    lines: readonly LabelLine[],
    [from, to]: Xy[],
    stroke: string,
    flushRight: boolean,
  ): Shape[] {
    const shapes: Shape[] = [];
    if (this.overMap || !this.isFree(box, 0))
      shapes.push(path(rectangle(box), { fill: inks.paper }));
    if (from && to) {
      shapes.push(path(segment(...from, ...to), { stroke, strokeWidth: 0.4 }));
      this.walk(from, to, (cell) => !!(this.cells[cell] = SOLID));
    }
    this.block(box);
    const x = flushRight ? box.x + box.width - 1 : box.x + 1;
    let top = box.y;
    for (const { words, style } of lines) {
      shapes.push(text(words, [x, top + style.size * 0.95], style, flushRight ? 'end' : 'start'));
      top += style.size * LEADING;
    }
    return shapes;
  }

  /** Visits the cells under a line, for as long as `visit` says yes. */
  private walk(from: Xy, to: Xy, visit: (cell: number) => boolean): boolean {
    const dx = to[0] - from[0];
    const dy = to[1] - from[1];
    const steps = Math.ceil(Math.hypot(dx, dy) / CELL) || 1;
    for (let step = 0; step <= steps; step++) {
      const column = Math.floor((from[0] + (dx * step) / steps) / CELL);
      const row = Math.floor((from[1] + (dy * step) / steps) / CELL);
      const inside = column >= 0 && column < this.columns && row >= 0 && row < this.rows;
      if (inside && !visit(row * this.columns + column)) return false;
    }
    return true;
  }
}
