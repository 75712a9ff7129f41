import type { Progress } from '@/trench/Progress';

/** A phone's engine writes this many records of the slowest format in some 20 ms. */
const BATCH_SIZE = 50;

/** What `work` makes of each batch of the items, with a pause for the screen before each. */
export async function inBatches<Item, Made>(
  items: readonly Item[],
  progress: Progress,
  work: (batch: Item[]) => Made,
): Promise<Made[]> {
  const made: Made[] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await progress(start / items.length);
    made.push(work(items.slice(start, start + BATCH_SIZE)));
  }
  return made;
}
