/**
 * A symmetric, positive definite matrix with two unknowns for each node, and its factors L D Lᵀ.
 * It holds only the entries that linked nodes fill, so a chain takes time in step with its length.
 */
export interface SparseMatrix {
  values: Float64Array;
  /** The place in `values` of the entry for two unknowns. The diagonal's are their own numbers. */
  slot(i: number, j: number): number;
  /** Replaces `values` by the factors. */
  factor(): void;
  /** Replaces the right-hand side by the solution. */
  solve(side: Float64Array): void;
  /** The inverse's entries at the same slots, by Takahashi's recurrence. */
  inverse(): Float64Array;
}

/** A figure so densely cross-taped that it needs more products than this is left as set out. */
const MOST_PRODUCTS = 3_000_000;

/** Takes the node with the fewest neighbours first, and links those neighbours with each other. */
function eliminate(count: number, groups: readonly number[][]): [number, number[]][] | undefined {
  const neighbours = Array.from({ length: count }, () => new Set<number>());
  function link(group: readonly number[]): void {
    for (const a of group) for (const b of group) if (a !== b) neighbours[a]!.add(b);
  }
  groups.forEach(link);
  const byDegree: number[][] = [];
  const file = (node: number): number => (byDegree[neighbours[node]!.size] ??= []).push(node);
  neighbours.forEach((_, node) => file(node));

  const columns: [number, number[]][] = [];
  const done = new Uint8Array(count);
  for (let degree = 0, products = 0; columns.length < count;) {
    const node = byDegree[degree]?.pop();
    if (node === undefined) degree++;
    else if (!done[node] && neighbours[node]!.size === degree) {
      products += 4 * degree * degree;
      if (products > MOST_PRODUCTS) return undefined;
      const later = [...neighbours[node]!];
      done[node] = 1;
      columns.push([node, later]);
      link(later);
      for (const other of later) {
        neighbours[other]!.delete(node);
        file(other);
      }
      degree = Math.max(0, degree - 1);
    }
  }
  return columns;
}

/** `groups` are the nodes that each equation joins. */
export function sparseMatrix(count: number, groups: readonly number[][]): SparseMatrix | undefined {
  const columns = eliminate(count, groups);
  if (!columns) return undefined;
  const size = 2 * count;
  const slots = new Map<number, number>();
  const key = (i: number, j: number): number => (i < j ? i * size + j : j * size + i);
  const slot = (i: number, j: number): number => (i === j ? i : slots.get(key(i, j))!);

  /** Column `k` is the unknown `pivots[k]`, with the slots from `starts[k]` up to the next start. */
  const [pivots, starts] = [[] as number[], [size]];
  const rowAt: number[] = Array.from({ length: size }, (_, i) => i);
  for (const [node, later] of columns) {
    for (const pivot of [2 * node, 2 * node + 1]) {
      if (pivot === 2 * node) rowAt.push(pivot + 1);
      for (const other of later) rowAt.push(2 * other, 2 * other + 1);
      for (let at = starts.at(-1)!; at < rowAt.length; at++) slots.set(key(rowAt[at]!, pivot), at);
      pivots.push(pivot);
      starts.push(rowAt.length);
    }
  }
  /** For each column in turn, the slot of each pair of its rows. */
  const pairs: number[] = [];
  for (let k = 0; k < size; k++) {
    for (let i = starts[k]!; i < starts[k + 1]!; i++) {
      for (let j = i; j < starts[k + 1]!; j++) pairs.push(slot(rowAt[i]!, rowAt[j]!));
    }
  }
  const values = new Float64Array(rowAt.length);

  function factor(): void {
    for (let k = 0, pair = 0; k < size; k++) {
      // Rounding can leave nothing of a pivot that only the damping holds.
      const pivot = (values[pivots[k]!] = Math.max(values[pivots[k]!]!, 1e-12));
      for (let i = starts[k]!, end = starts[k + 1]!; i < end; i++) {
        const share = values[i]! / pivot;
        for (let j = i; j < end; j++) values[pairs[pair++]!]! -= share * values[j]!;
        values[i] = share;
      }
    }
  }

  function solve(side: Float64Array): void {
    for (let k = 0; k < size; k++) {
      const known = side[pivots[k]!]!;
      for (let i = starts[k]!, end = starts[k + 1]!; i < end; i++)
        side[rowAt[i]!]! -= values[i]! * known;
    }
    for (let k = size - 1; k >= 0; k--) {
      let sum = side[pivots[k]!]! / values[pivots[k]!]!;
      for (let i = starts[k]!, end = starts[k + 1]!; i < end; i++)
        sum -= values[i]! * side[rowAt[i]!]!;
      side[pivots[k]!] = sum;
    }
  }

  function inverse(): Float64Array {
    const result = new Float64Array(values.length);
    for (let k = size - 1; k >= 0; k--) {
      let diagonal = 1 / values[pivots[k]!]!;
      for (let i = starts[k]!, end = starts[k + 1]!; i < end; i++) {
        for (let j = starts[k]!; j < end; j++) {
          result[i]! -= result[slot(rowAt[i]!, rowAt[j]!)]! * values[j]!;
        }
        diagonal -= values[i]! * result[i]!;
      }
      result[pivots[k]!] = diagonal;
    }
    return result;
  }

  return { values, slot, factor, solve, inverse };
}
