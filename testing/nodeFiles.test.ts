import { test } from 'vitest';
import { filesContract } from './filesContract';
import { nodeFiles } from './nodeFiles';
import { scratchFolder } from './testCore';

for (const [title, check] of Object.entries(filesContract)) {
  test(`Files ${title}`, () => check(nodeFiles(scratchFolder())));
}
