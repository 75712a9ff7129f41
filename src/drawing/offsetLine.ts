import type { Xy } from './shapes';

/** A corner sharper than about 60° is cut off, because its mitre would reach far out. */
const MIN_MITRE = 0.5;

/** The line moved to its right by `offsets[i]` along stretch i. Stretches of no length drop out. */
export function offsetLine(points: readonly Xy[], offsets: readonly number[]): Xy[] {
  const moved: Xy[] = [];
  let last: { nx: number; ny: number; offset: number } | undefined;
  for (let i = 1; i < points.length; i++) {
    const from = points[i - 1]!;
    const to = points[i]!;
    const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
    if (length === 0) continue;
    const nx = (from[1] - to[1]) / length;
    const ny = (to[0] - from[0]) / length;
    const offset = offsets[i - 1]!;
    const mitre = last?.offset === offset ? 1 + last.nx * nx + last.ny * ny : 0;
    if (last && mitre >= MIN_MITRE) {
      const reach = offset / mitre;
      moved[moved.length - 1] = [
        from[0] + (last.nx + nx) * reach,
        from[1] + (last.ny + ny) * reach,
      ];
    } else {
      moved.push([from[0] + nx * offset, from[1] + ny * offset]);
    }
    moved.push([to[0] + nx * offset, to[1] + ny * offset]);
    last = { nx, ny, offset };
  }
  return moved;
}
