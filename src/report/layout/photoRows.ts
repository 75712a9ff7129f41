import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { body } from './Flow';

export const GUTTER = 10;
/** A page takes six wide photos or nine upright ones, and something between of a mix. */
const PAGE_SHARES = 18;
const MOST_IN_ROW = 3;

export interface Fitted {
  /** Width by height. */
  aspect: number;
  /** The height of its words, in the narrowest place that it can get. */
  words: number;
}

export interface PhotoRow<Item> {
  items: Item[];
  /** Of the pictures, without their words. */
  height: number;
}

const shareOf = ({ aspect }: Fitted): number => (aspect < 1 ? 2 : 3);

/** In as few pages as will hold them, and about as many on each. */
export function pagesOf<Item extends Fitted>(items: readonly Item[]): Item[][] {
  const pages: Item[][] = [];
  let left = sumBy(items, shareOf);
  let [room, wanted] = [0, 0];
  for (const item of items) {
    if (shareOf(item) > room || wanted <= 0) {
      pages.push([]);
      room = PAGE_SHARES;
      // Only the last two pages are evened out, so that the others are full.
      wanted = left > PAGE_SHARES && left < 1.5 * PAGE_SHARES ? left / 2 : PAGE_SHARES;
    }
    pages.at(-1)!.push(item);
    room -= shareOf(item);
    wanted -= shareOf(item);
    left -= shareOf(item);
  }
  return pages;
}

/** Every way to cut so many into rows, as the rows' lengths. */
const cuts: (count: number) => number[][] = memoize((count: number) => {
  if (count === 0) return [[]];
  return range(1, Math.min(count, MOST_IN_ROW) + 1).flatMap((first) =>
    cuts(count - first).map((rest) => [first, ...rest]),
  );
});

/** The rows that show a page's photos largest, in their order and uncropped. */
export function rowsOf<Item extends Fitted>(items: Item[], room: number): PhotoRow<Item>[] {
  // A row is the same in every way that has it.
  const natural = items.map((_, start) =>
    range(1, MOST_IN_ROW + 1).map((length) => {
      const own = items.slice(start, start + length);
      const height = (body.width - (length - 1) * GUTTER) / sumBy(own, ({ aspect }) => aspect);
      return { own, height, words: Math.max(...own.map(({ words }) => words)) };
    }),
  );
  const ways = cuts(items.length).map((lengths) => {
    let start = 0;
    let left = room;
    const rows = lengths.map((length) => {
      const { own, height, words } = natural[start]![length - 1]!;
      start += length;
      left -= words;
      return { items: own, height };
    });
    // Short of room, only the tallest rows give way.
    rows
      .slice()
      .sort((a, b) => a.height - b.height)
      .forEach((row, i) => (left -= row.height = Math.min(row.height, left / (rows.length - i))));
    const score = rows.reduce(
      (sum, row) => sum + row.items.length * Math.log(Math.max(row.height, 1e-9)),
      0,
    );
    return { rows, score };
  });
  return maxBy(ways, 'score')!.rows;
}
