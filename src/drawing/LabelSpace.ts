import { inks } from './inks';
import { rectangle, segment } from './paths';
import { group, path, text, type Box, type Lettering, type Shape, type Xy } from './shapes';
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
  /** Places that it could be taken to name. It keeps away from them where it can. */
  rivals?: readonly Xy[];
}

/**
 * What a cell holds. A label covers a thin line only if it has nowhere else to go, and never a
 * heavy one. A leader crosses anything but what is solid.
 */
export const weights = { none: 0, thin: 1, heavy: 2, solid: 3 } as const;
const { none, thin, solid } = weights;

const CELL = 2;
const LEADING = 1.2;
const NEAR = 9;
const RIVAL_GAP = 28;
/** Kept free beside a label, so that two never read as one. */
const MARGIN = 2.5;
const towards = (degrees: number): Xy => {
  const turn = (degrees * Math.PI) / 180;
  return [Math.round(Math.sin(turn) * 1e3) / 1e3, Math.round(-Math.cos(turn) * 1e3) / 1e3];
};
const usualWays = [45, 135, 315, 225, 0, 180, 90, 270].map(towards);
const otherWays = [20, 160, 340, 200, 70, 110, 290, 250].map(towards);
const attempts = [
  { worst: none, ways: usualWays },
  { worst: none, ways: otherWays },
  { worst: thin, ways: usualWays },
];

/** Knows what is drawn where, and finds each label a place that covers no other. */
export class LabelSpace {
  private readonly columns: number;
  private readonly rows: number;
  private readonly cells: Uint8Array;
  private readonly ground: string;

  /** Labels get a backing of the `ground`'s colour, since faint lines are not kept track of. */
  constructor(width: number, height: number, ground: string) {
    this.ground = ground;
    this.columns = Math.ceil(width / CELL);
    this.rows = Math.ceil(height / CELL);
    this.cells = new Uint8Array(this.columns * this.rows);
  }

  /** Gives the way back to how it is now. */
  checkpoint(): () => void {
    const saved = this.cells.slice();
    return () => this.cells.set(saved);
  }

  /** No label may cover this box. */
  block({ x, y, width, height }: Box): void {
    const left = Math.max(0, Math.floor(x / CELL));
    const right = Math.min(this.columns, Math.ceil((x + width) / CELL));
    const bottom = Math.min(this.rows, Math.ceil((y + height) / CELL));
    for (let row = Math.max(0, Math.floor(y / CELL)); row < bottom && left < right; row++) {
      this.cells.fill(solid, row * this.columns + left, row * this.columns + right);
    }
  }

  blockAround(at: Xy, radius: number): void {
    this.block(boxAround(at, radius));
  }

  avoid(line: readonly Xy[], weight: number = thin): void {
    const { cells } = this;
    const mark = (cell: number): boolean => !!(cells[cell] = Math.max(cells[cell]!, weight));
    for (let i = 1; i < line.length; i++) this.walk(line[i - 1]!, line[i]!, mark);
  }

  isFreeAround(at: Xy, radius: number, worst: number): boolean {
    return this.isFree(boxAround(at, radius), worst);
  }

  /** Whether nothing heavier than `worst` lies in the box. */
  isFree({ x, y, width, height }: Box, worst: number): boolean {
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
    const isClear = (cell: number): boolean => this.cells[cell] !== solid;
    for (const { worst, ways } of attempts) {
      for (const gap of placing.gaps) {
        for (const direction of ways) {
          const dx = direction[0];
          const dy = direction[1];
          const x = at[0] + dx * gap + (width * (Math.sign(dx) - 1)) / 2;
          const y = at[1] + dy * gap + (height * (Math.sign(dy) - 1)) / 2;
          const box = { x, y, width, height };
          if (!this.isFree(box, worst)) continue;
          const misleads = (rival: Xy): boolean =>
            distanceTo(box, rival) < Math.min(gap, RIVAL_GAP);
          if (worst === none && placing.rivals?.some(misleads)) continue;
          const along = (reach: number): Xy => [at[0] + dx * reach, at[1] + dy * reach];
          const { leaderFrom = gap > NEAR ? 2 : undefined } = placing;
          // What the leader starts from is solid too, so only the way on from there must be clear.
          const clearFrom = Math.max(6, 1.5 * (leaderFrom ?? 0) + 5);
          if (gap > clearFrom && !this.walk(along(clearFrom), along(gap), isClear)) continue;
          const leader = leaderFrom === undefined ? [] : [along(leaderFrom), along(gap)];
          return this.take(box, lines, leader, placing.leaderColor ?? inks.pencil);
        }
      }
    }
    return undefined;
  }

  /** Writes along a line, never upside down, at the first of `offsets` to its right that is clear. At 0 the words stand in a gap in the line. */
  along(ends: [Xy, Xy], { words, style }: LabelLine, offsets: number[]): Shape | undefined {
    const way = ends[0][0] <= ends[1][0] ? 1 : -1;
    const [from, to] = way > 0 ? ends : [ends[1], ends[0]];
    const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
    const [cos, sin] = [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
    const width = textWidth(words, style);
    const steps = Math.ceil(width / 3);
    const shares = Array.from({ length: steps + 1 }, (_, step) => step / steps - 0.5);
    for (const offset of offsets) {
      for (const part of [0.5, 0.3, 0.7, 0.15, 0.85]) {
        const [x, y] = [(way > 0 ? part : 1 - part) * length, way * offset];
        if (Math.min(x, length - x) < width / 2) continue;
        const lettersAt = (off: number): Xy[] =>
          shares.map((share) => {
            const run = x + share * width;
            return [from[0] + run * cos - off * sin, from[1] + run * sin + off * cos];
          });
        const isClear = (off: number, worst: number): boolean =>
          lettersAt(off).every((at) => this.isFreeAround(at, 1.5, worst));
        if (!(y ? isClear(y, none) : isClear(0, thin) && isClear(-6, none) && isClear(6, none)))
          continue;
        for (const at of lettersAt(y)) this.blockAround(at, style.size / 2);
        const box = { x: x - width / 2, y: y - style.size / 2, width, height: style.size };
        return group(
          [this.backing(box), text(words, [x, y + style.size * 0.35], style, 'middle')],
          { at: from, turnDeg: (Math.atan2(sin, cos) * 180) / Math.PI },
        );
      }
    }
    return undefined;
  }

  private backing(box: Box): Shape {
    return path(rectangle(box), { fill: this.ground });
  }

  private take(box: Box, lines: readonly LabelLine[], [from, to]: Xy[], stroke: string): Shape[] {
    const shapes: Shape[] = [];
    if (from && to) {
      shapes.push(path(segment(...from, ...to), { stroke, strokeWidth: 0.4 }));
      this.avoid([from, to], solid);
    }
    this.block({
      x: box.x - MARGIN,
      y: box.y - 1,
      width: box.width + 2 * MARGIN,
      height: box.height + 2,
    });
    const flushRight = !!from && box.x + box.width < from[0] + 1;
    const x = flushRight ? box.x + box.width - 1 : box.x + 1;
    let top = box.y;
    for (const { words, style } of lines) {
      const [width, height] = [textWidth(words, style) + 2, style.size * LEADING];
      shapes.unshift(
        this.backing({ x: flushRight ? x + 1 - width : box.x, y: top, width, height }),
      );
      shapes.push(text(words, [x, top + style.size * 0.95], style, flushRight ? 'end' : 'start'));
      top += height;
    }
    return shapes;
  }

  /** Visits the cells under a line, for as long as `visit` says yes. */
  private walk(from: Xy, to: Xy, visit: (cell: number) => boolean): boolean {
    const dx = to[0] - from[0];
    const dy = to[1] - from[1];
    const steps = Math.ceil(Math.hypot(dx, dy) / CELL) || 1;
    const { columns, rows } = this;
    for (let step = 0; step <= steps; step++) {
      const column = Math.floor((from[0] + (dx * step) / steps) / CELL);
      const row = Math.floor((from[1] + (dy * step) / steps) / CELL);
      const inside = column >= 0 && column < columns && row >= 0 && row < rows;
      if (inside && !visit(row * columns + column)) return false;
    }
    return true;
  }
}

function distanceTo({ x, y, width, height }: Box, at: Xy): number {
  return Math.hypot(
    Math.max(x - at[0], 0, at[0] - x - width),
    Math.max(y - at[1], 0, at[1] - y - height),
  );
}

function boxAround(at: Xy, radius: number): Box {
  return { x: at[0] - radius, y: at[1] - radius, width: 2 * radius, height: 2 * radius };
}
