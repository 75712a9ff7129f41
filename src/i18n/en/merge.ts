import { counted } from '../phrasing';

const files = counted('file', 'files');

/** Adding a colleague's records, and joining two trenches. */
export const mergeTexts = {
  hasNew: (counts: string): string => `The file has ${counts} that this device lacks.`,
  nothingNew: 'The file has nothing that this device lacks.',
  added: (trench: string, counts: string): string => `Added to “${trench}”: ${counts}.`,
  wholeFiles: (count: number): string => `a whole copy of ${files(count)}`,
  branched: (from: string, last: string): string =>
    `Their stretch to ${last} becomes a branch from ${from}, with the pipes that they have along it.`,
  renamed: (pairs: string): string =>
    `These names were taken, so their points have new ones: ${pairs}.`,
  stacked:
    'You have both recorded layers for the same stretch, and theirs go on top. Look for doubles under Backfill.',
  leftOut: (counts: string): string =>
    `Not added, as it belongs to something deleted here: ${counts}. A copy has it.`,
  differing: 'Different in the file, and kept as it is on this device:',
  details: 'The trench’s details',
  at: (what: string, point: string): string => `${what} at ${point}`,
  photo: 'Photo',
  depth: (depthCm: number): string => `Depth of ${depthCm} cm`,
  reading: (ends: string): string => `Tape reading ${ends}`,
  whatToDo: (trench: string): string => `What to do with “${trench}”`,
  joinTitle: 'Join trenches',
  chooseOther: 'Choose the other half. Its records are added to this trench.',
  noOther: 'There is no other trench. Import your colleague’s from Backup first.',
  brings: (trench: string, counts: string): string => `“${trench}” brings ${counts}.`,
  bringsNothing: (trench: string): string => `“${trench}” has nothing that this trench lacks.`,
  meetsAt: 'It goes on from',
  gap: (from: string, to: string, length: string): string =>
    `A stretch of ${length} m is drawn from ${from} to the other trench’s ${to}.`,
  join: 'Join',
  chooseAnother: 'Choose another',
  joining: 'Joining',
  joined: 'Joined',
  joinStep: (trench: string): string => `join with ${trench}`,
  deleteOther: (trench: string): string => `Delete “${trench}”?`,
  deleteOtherWhy:
    'Its records are in this trench now. Once it is deleted, the join cannot be undone.',
  keepIt: 'Keep it',
};
