import type { Box, Xy } from './shapes';

const CELL = 2;
/** Weights run from 0, which is nothing, to this. */
const SOLID = 3;

/** The bits of `word` that stand for the columns from `left` up to `right`. */
function maskOf(word: number, left: number, right: number): number {
  const first = word << 5;
  return (
    (left > first ? -1 << (left - first) : -1) &
    (right < first + 32 ? ~(-1 << (right - first)) : -1)
  );
}

/**
 * The weight of what is drawn in each cell of a drawing. A label tries a hundred places, so the
 * cells are bits and are asked 32 at a time: plane `n` has those that weigh more than `n`.
 */
export class WeightGrid {
  private readonly columns: number;
  private readonly rows: number;
  /** Plane by plane, and in each every row's first word, then every row's second. */
  private readonly bits: Int32Array;
  private readonly planeSize: number;

  constructor(width: number, height: number) {
    this.columns = Math.ceil(width / CELL);
    this.rows = Math.ceil(height / CELL);
    this.planeSize = Math.ceil(this.columns / 32) * this.rows;
    this.bits = new Int32Array(SOLID * this.planeSize);
  }

  checkpoint(): () => void {
    const saved = this.bits.slice();
    return () => this.bits.set(saved);
  }

  block({ x, y, width, height }: Box): void {
    const { bits, rows, planeSize } = this;
    const left = Math.max(0, Math.floor(x / CELL));
    const right = Math.min(this.columns, Math.ceil((x + width) / CELL));
    const top = Math.max(0, Math.floor(y / CELL));
    const bottom = Math.min(rows, Math.ceil((y + height) / CELL));
    for (let word = left >> 5; left < right && word << 5 < right; word++) {
      const mask = maskOf(word, left, right);
      for (let at = word * rows + top; at < word * rows + bottom; at++) {
        bits[at]! |= mask;
        bits[at + planeSize]! |= mask;
        bits[at + 2 * planeSize]! |= mask;
      }
    }
  }

  /** Whether the box is clear of the edge, and holds nothing heavier than `worst`. */
  isFree(x: number, y: number, width: number, height: number, worst: number): boolean {
    const { bits, rows } = this;
    const left = Math.floor(x / CELL);
    const top = Math.floor(y / CELL);
    const right = Math.ceil((x + width) / CELL);
    const bottom = Math.ceil((y + height) / CELL);
    if (left < 1 || top < 1 || right >= this.columns || bottom >= rows) return false;
    for (let word = left >> 5; word << 5 < right; word++) {
      const mask = maskOf(word, left, right);
      const start = worst * this.planeSize + word * rows;
      for (let at = start + top, end = start + bottom; at < end; at++)
        if (bits[at]! & mask) return false;
    }
    return true;
  }

  draw(from: Xy, to: Xy, weight: number): void {
    const { bits, planeSize } = this;
    const end = weight * planeSize;
    this.walk(from, to, (word, bit) => {
      for (let at = word; at < end; at += planeSize) bits[at]! |= bit;
      return 0;
    });
  }

  meetsSolid(from: Xy, to: Xy): boolean {
    const solids = (SOLID - 1) * this.planeSize;
    return this.walk(from, to, (word, bit) => this.bits[solids + word]! & bit);
  }

  /** Visits the cells under a line until `finds` gives other than 0, and tells whether it did. */
  private walk(from: Xy, to: Xy, finds: (word: number, bit: number) => number): boolean {
    const dx = to[0] - from[0];
    const dy = to[1] - from[1];
    const steps = Math.ceil(Math.hypot(dx, dy) / CELL) || 1;
    const { columns, rows } = this;
    for (let step = 0; step <= steps; step++) {
      const column = Math.floor((from[0] + (dx * step) / steps) / CELL);
      const row = Math.floor((from[1] + (dy * step) / steps) / CELL);
      const inside = column >= 0 && column < columns && row >= 0 && row < rows;
      if (inside && finds((column >> 5) * rows + row, 1 << (column & 31))) return true;
    }
    return false;
  }
}
