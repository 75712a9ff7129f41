import { inks } from './inks';
import { rectangle, segment } from './paths';
import { group, path, text, type Box, type Lettering, type Shape, type Xy } from './shapes';
import { textWidth } from './textWidth';
import { WeightGrid } from './WeightGrid';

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

const LEADING = 1.2;
const NEAR = 9;
const RIVAL_GAP = 28;
/** Kept free beside a label, so that two never read as one. */
const MARGIN = 2.5;

/** A way out from a place, and the share of its own size that a label there is moved by. */
interface Way {
  dx: number;
  dy: number;
  shiftX: number;
  shiftY: number;
}

function towards(degrees: number): Way {
  const turn = (degrees * Math.PI) / 180;
  const dx = Math.round(Math.sin(turn) * 1e3) / 1e3;
  const dy = Math.round(-Math.cos(turn) * 1e3) / 1e3;
  return { dx, dy, shiftX: (Math.sign(dx) - 1) / 2, shiftY: (Math.sign(dy) - 1) / 2 };
}

const usualWays = [45, 135, 315, 225, 0, 180, 90, 270].map(towards);
const otherWays = [20, 160, 340, 200, 70, 110, 290, 250].map(towards);
const attempts = [
  { worst: none, ways: usualWays },
  { worst: none, ways: otherWays },
  { worst: thin, ways: usualWays },
];

/** Knows what is drawn where, and finds each label a place that covers no other. */
export class LabelSpace {
  private readonly grid: WeightGrid;
  private readonly ground: string;

  /** Labels get a backing of the `ground`'s colour, since faint lines are not kept track of. */
  constructor(width: number, height: number, ground: string) {
    this.ground = ground;
    this.grid = new WeightGrid(width, height);
  }

  /** Gives the way back to how it is now. */
  checkpoint(): () => void {
    return this.grid.checkpoint();
  }

  /** No label may cover this box. */
  block(box: Box): void {
    this.grid.block(box);
  }

  blockAround(at: Xy, radius: number): void {
    this.block({ x: at[0] - radius, y: at[1] - radius, width: 2 * radius, height: 2 * radius });
  }

  avoid(line: readonly Xy[], weight: number = thin): void {
    for (let i = 1; i < line.length; i++) this.grid.draw(line[i - 1]!, line[i]!, weight);
  }

  /** Whether nothing heavier than `worst` lies in the box. */
  isFree({ x, y, width, height }: Box, worst: number): boolean {
    return this.grid.isFree(x, y, width, height, worst);
  }

  isFreeAround(at: Xy, radius: number, worst: number): boolean {
    return this.grid.isFree(at[0] - radius, at[1] - radius, 2 * radius, 2 * radius, worst);
  }

  /** The label's shapes, or nothing when there is no room for it. */
  place(at: Xy, lines: readonly LabelLine[], placing: Placing): Shape[] | undefined {
    const { grid } = this;
    const width = Math.max(...lines.map(({ words, style }) => textWidth(words, style))) + 2;
    const height = lines.reduce((sum, { style }) => sum + style.size * LEADING, 0);
    const reach = placing.gaps.at(-1)! + RIVAL_GAP;
    const rivals = placing.rivals?.filter(
      (rival) =>
        Math.abs(rival[0] - at[0]) < reach + width && Math.abs(rival[1] - at[1]) < reach + height,
    );
    for (const { worst, ways } of attempts) {
      for (const gap of placing.gaps) {
        for (let i = 0; i < ways.length; i++) {
          const way = ways[i]!;
          const x = at[0] + way.dx * gap + width * way.shiftX;
          const y = at[1] + way.dy * gap + height * way.shiftY;
          if (!grid.isFree(x, y, width, height, worst)) continue;
          const box = { x, y, width, height };
          if (worst === none && rivals && anyWithin(rivals, box, Math.min(gap, RIVAL_GAP)))
            continue;
          const { leaderFrom = gap > NEAR ? 2 : undefined } = placing;
          // What the leader starts from is solid too, so only the way on from there must be clear.
          const clearFrom = Math.max(6, 1.5 * (leaderFrom ?? 0) + 5);
          const end = moved(at, way, gap);
          if (gap > clearFrom && grid.meetsSolid(moved(at, way, clearFrom), end)) continue;
          const leader = leaderFrom === undefined ? [] : [moved(at, way, leaderFrom), end];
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
}

const moved = (at: Xy, { dx, dy }: Way, reach: number): Xy => [
  at[0] + dx * reach,
  at[1] + dy * reach,
];

function anyWithin(places: readonly Xy[], { x, y, width, height }: Box, reach: number): boolean {
  for (let i = 0; i < places.length; i++) {
    const at = places[i]!;
    const across = Math.max(x - at[0], 0, at[0] - x - width);
    if (across >= reach) continue;
    if (Math.hypot(across, Math.max(y - at[1], 0, at[1] - y - height)) < reach) return true;
  }
  return false;
}
