/** Words that controls on any screen use. */
export const controlTexts = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  delete: 'Delete',
  done: 'Done',
  more: 'More',
  saved: 'Saved',
  deleted: 'Deleted',
  undo: 'Undo',
  redo: 'Redo',
  notSavedYet: 'Not saved yet',
  resumed: 'You typed this earlier, and it is not saved.',
  optional: 'optional',
  redone: (step: string): string => `Redone: ${step}`,
  previousPoint: 'Previous point',
  nextPoint: 'Next point',
  choosePoint: 'Choose a point',
  toTrenches: 'All trenches',
  reopenQuestion: 'This trench is closed. Reopen it to edit?',
  reopen: 'Reopen',
  reopensOnDelete: 'The trench is closed, and will be reopened.',
  deleteQuestion: (what: string): string => `Delete ${what}?`,
  thisDeletes: (what: string): string => `This deletes ${what}.`,
  shortens: (what: string): string => `It shortens ${what}.`,
  opensRing: 'It opens the ring.',
  depthsLosePipe: (count: number): string =>
    count === 1
      ? '1 depth is kept, but no longer says which installation it was measured to.'
      : `${count} depths are kept, but no longer say which installation they were measured to.`,
  discardQuestion: 'Throw away what you have typed?',
  discard: 'Throw away',
  keepTyping: 'Keep it',
  problem: {
    required: 'Fill this in.',
    choose: 'Choose one.',
    outOfRange: (min: string, max: string): string => `Must be between ${min} and ${max}.`,
    tooLong: (max: number): string => `At most ${max} characters.`,
    see: (fields: string): string => `Not saved. See: ${fields}`,
  },
};

/** Why a typed number was not understood. */
export const numberTexts = {
  notWhole: {
    cm: 'Type whole centimetres, such as 120, or add the unit, as in 1.2 m.',
    mm: 'Type whole millimetres, such as 110.',
  },
  notANumber: (unit: string): string =>
    `Type one number in ${unit}. A decimal comma or point is fine.`,
};

export const dateTexts = {
  /** Any three letters or more of these are read, whatever the app's language. */
  months: 'january february march april may june july august september october november december',
  notADay: (example: string): string => `Give a date, such as ${example}.`,
  notATime: (example: string): string => `Give a date and a time, such as ${example}.`,
  noSuchDay: 'There is no such date. The day comes before the month.',
  noSuchTime: 'There is no such time of day.',
  toCome: (date: string): string => `${date} has not come yet. Check the date.`,
  tooEarly: (year: number): string => `Check the year. It is before ${year}.`,
};

/** Why a write was refused. */
export const refusalTexts = {
  needsSubscription: 'Recording and editing need a subscription.',
  storageFull: 'Storage full. Nothing was saved. Free some space and try again.',
  newerDatabase:
    'Your trenches were saved by a newer version of the app. Update the app to open them. Nothing has been changed.',
  trenchGone: 'This trench has been deleted.',
  recordGone: 'This has been deleted or undone.',
  cannotStore: (field: string): string =>
    `This value cannot be stored, so nothing was saved. (${field})`,
  tooManyPoints: (limit: number): string =>
    `A trench holds at most ${limit} points. Go on in a new trench.`,
  tooManyPhotos: (limit: number): string =>
    `A trench holds at most ${limit} photos. Go on in a new trench.`,
  ringNeedsThree: 'A ring needs at least three points.',
  areaNeedsThree: 'An area needs at least three corners.',
  samePoint: 'Choose two different points.',
  changeOffRoute: (point: string): string =>
    `The change at ${point} is not along this installation.`,
  undoOvertaken: 'Something else was saved just now, so nothing was undone.',
  unexpected: (detail: string): string => `That did not work. Try again. (${detail})`,
};

/** Why the browser's storage cannot be opened. */
export const storageTexts = {
  otherTab:
    'Trench Recording is already open in another tab or window. Use that one, or close it and reload this page.',
  noStorage:
    'This browser gives the app nowhere to keep your trenches. Open it over HTTPS in an up-to-date browser, outside a private window.',
};

export const troubleTexts = {
  crashed: 'This screen stopped working',
  crashedHint: 'What you had saved is still there. Go back, or make a backup first.',
  cannotStart: 'The trenches cannot be opened',
  tryAgain: 'Try again',
  noSuchPage: 'There is nothing at this address.',
};
