import { clipped, counted } from '../phrasing';

const trenches = counted('trench', 'trenches');

export const backupTexts = {
  title: 'Backup',
  onlyCopy:
    'Your trenches are on this device and nowhere else, not even in its cloud backup. The ZIP is the only copy, so keep it somewhere other than here.',
  lastBackup: 'Last backup',
  never: 'None yet',
  editedSince: 'Edited since',
  yes: 'Yes',
  no: 'No',
  exportAll: 'Export all as ZIP',
  keepOpen: 'Keep the app open until this is done.',
  exporting: 'Making the ZIP',
  exported: (count: number, fileName: string): string =>
    `${trenches(count)} exported as ${fileName}`,
  shareAgain: 'Share again',
  sendToColleague: 'Send to a colleague',
  join: 'Join with another trench',
  copyOf: (date: string): string => `Copy, imported ${date}`,
  nothingToExport: 'There are no trenches to back up. To bring them here, use Import ZIP.',
  notSaved: 'The ZIP was not saved or sent, so this is no backup yet.',
  wasItSaved: 'Was the ZIP saved or sent? Until then it is no backup.',
  itIsSaved: 'Yes, it is saved',
  file: {
    photos: (point: string): string => `a photo at ${point}`,
    attachments: (title: string): string => `the attachment “${title}”`,
  },
  fault: { missing: 'is missing', damaged: 'is damaged' },
  trouble: (trench: string, file: string, fault: string, path: string): string =>
    `“${trench}”: ${file} ${fault} (${path})`,
  troublesHere: 'The ZIP has everything else.',
  troublesThere: 'The records are kept, and show that the file is missing or damaged.',
  tooManyRecords: 'There are too many records for one backup. Export the trenches one at a time.',
  needsSpace: (megabytes: number): string => `This needs ${megabytes} MB more.`,
  restore: 'Restore',
  restoreHelp: 'Adds the trenches in a backup to those here. Nothing is overwritten.',
  importZip: 'Import ZIP',
  checking: 'Checking the backup',
  holds: (count: number): string => `${trenches(count)} in this backup`,
  madeAt: 'Made',
  photos: 'Photos',
  attachments: 'Attachments',
  alreadyHere: (count: number): string => `Already on this device: ${count}`,
  skip: 'Skip',
  copy: 'Import as copies',
  add: 'Add what is new',
  addToAll: 'Add to all of them',
  chooseEach: 'Choose for each trench',
  chooseFirst: 'Choose what to do with the new records first.',
  showMore: 'Show more',
  isHere: 'Already on this device',
  more: (count: number): string => `and ${count} more`,
  import: 'Import',
  cancel: 'Cancel',
  importing: 'Importing',
  imported: (count: number): string => `${trenches(count)} imported`,
  skipped: (count: number): string => `${count} skipped`,
  showTrenches: 'Show trenches',
  reminderNever: 'No backup yet',
  reminderSince: (date: string): string => `New work since the backup of ${date}`,
  backUp: 'Back up',
};

const records = counted('record', 'records');

/** Why a backup, or a part of it, is refused. Fields are named as they are in the file, for whoever will mend it. */
export const importTexts = {
  newerVersion: 'Backup made by a newer version.',
  notBackup: (name: string): string =>
    `This ZIP file is not a backup from the app: it has no ${name}.`,
  foreign: 'This ZIP file is not a backup from the app.',
  handover:
    'This ZIP file was made with Share everything. It holds the report and files for the client, and cannot be imported. Ask for one made with Send to a colleague or Export all as ZIP.',
  severalBackups: 'This ZIP file holds several backups. Zip and import them one at a time.',
  notJson: (name: string): string => `The backup is damaged: ${name} is not valid JSON in UTF-8.`,
  invalidValue: (name: string, place: string): string =>
    `The backup is damaged: ${name} has a missing or invalid value at ${place}.`,
  oversizedRecord: (name: string): string =>
    `The backup is damaged: a record in ${name} is too large.`,
  tooMany: (array: string, limit: number): string =>
    `It has too many ${array}. The limit is ${limit}.`,
  invalidAt: (places: string): string => `It has a missing or invalid value at ${places}.`,
  trenchLeftOut: (name: string, why: string): string =>
    `“${clipped(name)}” cannot be imported. ${why}`,
  recordsLeftOut: (name: string, count: number, places: string): string =>
    `“${name}” is damaged at ${places}. ${count ? `It is imported without ${records(count)}.` : 'It is imported without what stood there.'}`,
  strayRecords: (count: number, places: string): string =>
    `The backup has ${records(count)} whose trench is missing (${clipped(places)}).`,
  tooLarge: (name: string, limitMb: number): string =>
    `“${clipped(name)}” in the backup is too large. The limit is ${limitMb} MB.`,
};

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

/** Why a ZIP file cannot be read. */
export const zipTexts = {
  notZip: 'This is not a ZIP file, so it is not a backup.',
  damaged: 'The ZIP file is incomplete or damaged. Copy or download it again.',
  damagedEntry: (name: string): string =>
    `The ZIP file is damaged: “${clipped(name)}” is not as it was saved. Copy or download it again.`,
  password: 'The ZIP file has a password. Unpack it and zip it again without one.',
  unsafeName: (name: string): string =>
    `The ZIP file has a path that leads out of its folder: “${clipped(name)}”.`,
  repeatedName: (name: string): string => `The ZIP file holds two files named “${clipped(name)}”.`,
  unknownCompression:
    'The ZIP file is compressed in a way the app cannot read. Unpack it and zip it again with the standard settings.',
};
