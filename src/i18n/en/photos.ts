export const photoTexts = {
  takePhoto: 'Take photo',
  chooseFromLibrary: 'Choose from library',
  cameraDenied: 'Camera access is off. You can choose photos from the library.',
  openSettings: 'Open settings',
  noPhotos: 'No photos yet',
  noPhotosHint: 'Photograph the pipes and fittings before they are covered.',
  photoAt: (point: string): string => `Photo at ${point}`,
  deletedPhoto: (point: string): string => `the photo at ${point}`,
  taken: 'Taken',
  addedOn: (date: string): string => `Added ${date}`,
  enlarge: 'Enlarge photo',
  nextGoesTo: 'Next photo goes to',
  away: (point: string, metres: string): string => `${point} is ${metres} m away.`,
  nearestAway: (point: string, metres: string): string =>
    `Nearest point: ${point}, ${metres} m away.`,
  saving: (count: number): string => (count === 1 ? 'Saving photo…' : `Saving ${count} photos…`),
  savedAt: (count: number, points: string): string =>
    count === 1 ? `Photo saved at ${points}` : `${count} photos saved at ${points}`,
  moreRefused: (count: number): string => `${count} more could not be added.`,
  notSaved: (count: number): string =>
    count === 1 ? 'Photo not saved yet' : `${count} photos not saved yet`,
  whichPoint: (count: number): string =>
    count === 1 ? 'Where is this photo from?' : `Where are these ${count} photos from?`,
  keptUnderPhotos: 'You can close this and go on later, under Photos.',
  pointGone: 'Its point has been deleted. Choose another.',
  noPointYet: 'A photo needs a point. Place one on the map, and you are asked again.',
  saveAtNewPoint: 'Save at a new point here',
  openMap: 'Open map',
  saveNow: 'Save now',
  tryAgain: 'Try again',
  discardQuestion: (count: number): string =>
    count === 1 ? 'Throw away this photo?' : `Throw away these ${count} photos?`,
  fileMissing: 'The file is missing or damaged.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  share: 'Share',
  noOwnDate: (added: string): string => `The picture has no date of its own. ${added}.`,
  damaged: 'Damaged',
  cameDamaged: 'The file was damaged in the backup that it came from.',
  stage: 'The trench is',
  stageOfNew: (count: number, point: string): string =>
    count === 1
      ? `In the new photo at ${point}, the trench is`
      : `In the ${count} new photos, the trench is`,
  choosePoints: 'Choose a point for each',
  choiceCarriesOn: 'A point that you choose also holds for the photos after it.',
  photoNo: (number: number): string => `Photo ${number}`,
  found: (count: number): string =>
    count === 1
      ? 'This photo was found on the phone, unsaved. Is the trench right?'
      : 'These photos were found on the phone, unsaved. Is the trench right?',
  otherTrench: 'Another trench',
  drawMarks: 'Draw arrow or ring',
  marksAt: (point: string): string => `Draw on the photo at ${point}`,
  marksHint: 'Tap the photo, or drag',
  photoToMark: 'Photo to draw on',
  arrow: 'Arrow',
  ring: 'Ring',
  removeLast: 'Remove last',
  tooManyMarks: (limit: number): string => `A photo can have ${limit} arrows and rings.`,
  discardMarksQuestion: 'Throw away the changes to the drawing?',
};
