import chunk from 'lodash/chunk';
import { lettering } from '@/drawing/inks';
import { SAMPLE_WIDTH, type LegendEntry } from '@/drawing/plan/legend';
import { group } from '@/drawing/shapes';
import { body, LEADING, textLines, type Block, type Flow } from './Flow';
import { wrap } from './wrap';

const style = lettering(7.5);
const INDENT = SAMPLE_WIDTH + 5;

/** One block for each row of the legend. */
export function legendBlocks(
  flow: Flow,
  entries: readonly LegendEntry[],
  columns: number,
): Block[] {
  const width = body.width / columns;
  return chunk(entries, columns).map((row) => {
    const names = row.map(({ name }) => wrap(flow.faces, name, style, width - INDENT - 2));
    return {
      height: Math.max(...names.map((lines) => lines.length)) * style.size * LEADING + 4,
      shapes: row.flatMap(({ sample }, i) => [
        group([sample], { at: [i * width, 7] }),
        ...textLines(names[i]!, i * width + INDENT, 2, style),
      ]),
    };
  });
}
