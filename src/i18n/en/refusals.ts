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
