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

/** Why a picked file was not taken in. */
export const pictureTexts = {
  notAPicture: (name: string): string => `“${name}” is not a picture, or it is damaged.`,
  pdfIsNoPhoto: (name: string): string => `“${name}” is a PDF. Add it under Attachments.`,
  notAnAttachment: (name: string): string =>
    `“${name}” is not a PDF or a picture, or it is damaged.`,
  empty: (name: string): string =>
    `“${name}” is empty. If it is kept in the cloud, download it and try again.`,
  damaged: (name: string, format: string): string =>
    `“${name}” is a ${format} picture that is damaged or cannot be read here.`,
  undecodable: (name: string, format: string): string =>
    `“${name}” is in the ${format} format, which cannot be read here. Save it as JPEG or PNG and try again.`,
  tooManyPixels: (name: string, megapixels: number, limit: number): string =>
    `“${name}” has ${megapixels} megapixels. The limit is ${limit}.`,
  tooLarge: (name: string, megabytes: number, limit: number): string =>
    `“${name}” is ${megabytes} MB. The limit is ${limit} MB.`,
  cutShort: 'The photo’s file is incomplete, and cannot be saved.',
  takeAgain: (point?: string): string =>
    `The app was closed before the photo${point ? ` at ${point}` : ''} was saved. Take it again.`,
};

export const attachmentTexts = {
  attachment: 'Attachment',
  add: 'Add attachment',
  adding: 'Adding attachment…',
  saved: 'Attachment saved',
  none: 'No attachments yet',
  noneHint:
    'Keep the site map, the locating survey or a test report with the trench, as a PDF or a picture.',
  open: 'Open',
  edit: (title: string): string => `Edit ${title}`,
  quoted: (title: string): string => `“${title}”`,
  picture: 'Picture',
  locked: 'This PDF has a password.',
  unreadable: 'This PDF cannot be shown here. Share it to open it in another app.',
  password: 'Password',
  wrongPassword: 'That is not the password.',
  opening: 'Opening the PDF…',
  layUnderMap: 'Lay under the map',
  liesUnderMap: 'Lies under the map',
  changePins: 'Adjust under the map',
  unpin: 'Take away from the map',
  pictureOfPdf:
    'Only a picture can lie under the map. Open the PDF, zoom in on the site and take a screenshot, or save the page as PNG or JPEG. Then add that picture as an attachment.',
  pinning: (title: string): string => `${title} under the map`,
  placeOnPicture: (place: number): string => `Place ${place} on the picture`,
  placeOnMap: (place: number): string => `Place ${place} on the map`,
  tapPlace: [
    'Tap a place that you can also find on the map, such as a house corner. Zoom in and tap again to adjust.',
    'Tap a second place, as far from the first as you can.',
  ],
  tapAnchor: 'Tap the same place, if it is a point or a corner. Or slide it under the crosshair.',
  aimCrosshair: 'Slide the map until the same place is under the crosshair.',
  next: 'Next',
  chooseAnchor: 'Choose point or corner',
  useCrosshair: 'Use the crosshair',
  spotOnMap: 'Crosshair',
  changePlace: (place: number): string => `Change place ${place}`,
  checkFit: 'Does the picture lie right? If not, change one of the two places.',
  pinsTooClose: 'The two places are on the same spot. Change one of them.',
  pinned: 'The picture lies under the map',
  discardPinsQuestion: 'Throw away the places that you chose?',
};
