import { defineTexts } from '../language';

export const photoTexts = defineTexts(
  {
    takePhoto: 'Take photo',
    chooseFromLibrary: 'Choose from library',
    cameraDenied: 'Camera access is off. You can choose photos from the library.',
    openSettings: 'Open settings',
    noPhotos: 'No photos yet',
    noPhotosHint: 'Photograph the pipes and fittings before they are covered.',
    photoAt: (point: string) => `Photo at ${point}`,
    deletedPhoto: (point: string) => `the photo at ${point}`,
    taken: 'Taken',
    addedOn: (date: string) => `Added ${date}`,
    enlarge: 'Enlarge photo',
    nextGoesTo: 'Next photo goes to',
    away: (point: string, metres: string) => `${point} is ${metres} m away.`,
    nearestAway: (point: string, metres: string) => `Nearest point: ${point}, ${metres} m away.`,
    saving: (count: number) => (count === 1 ? 'Saving photo…' : `Saving ${count} photos…`),
    savedAt: (count: number, points: string) =>
      count === 1 ? `Photo saved at ${points}` : `${count} photos saved at ${points}`,
    moreRefused: (count: number) => `${count} more could not be added.`,
    notSaved: (count: number) =>
      count === 1 ? 'Photo not saved yet' : `${count} photos not saved yet`,
    whichPoint: (count: number) =>
      count === 1 ? 'Where is this photo from?' : `Where are these ${count} photos from?`,
    keptUnderPhotos: 'You can close this and go on later, under Photos.',
    pointGone: 'Its point has been deleted. Choose another.',
    noPointYet: 'A photo needs a point. Place one on the map, and you are asked again.',
    saveAtNewPoint: 'Save at a new point here',
    openMap: 'Open map',
    saveNow: 'Save now',
    tryAgain: 'Try again',
    discardQuestion: (count: number) =>
      count === 1 ? 'Throw away this photo?' : `Throw away these ${count} photos?`,
    fileMissing: 'The file is missing or damaged.',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    share: 'Share',
    noOwnDate: (added: string) => `The picture has no date of its own. ${added}.`,
    damaged: 'Damaged',
    cameDamaged: 'The file was damaged in the backup that it came from.',
    stage: 'The trench is',
    stageOfNew: (count: number, point: string) =>
      count === 1
        ? `In the new photo at ${point}, the trench is`
        : `In the ${count} new photos, the trench is`,
    choosePoints: 'Choose a point for each',
    choiceCarriesOn: 'A point that you choose also holds for the photos after it.',
    photoNo: (number: number) => `Photo ${number}`,
    found: (count: number): string =>
      count === 1
        ? 'This photo was found on the phone, unsaved. Is the trench right?'
        : 'These photos were found on the phone, unsaved. Is the trench right?',
    otherTrench: 'Another trench',
    drawMarks: 'Draw arrow or ring',
    marksAt: (point: string) => `Draw on the photo at ${point}`,
    marksHint: 'Tap the photo, or drag',
    photoToMark: 'Photo to draw on',
    arrow: 'Arrow',
    ring: 'Ring',
    removeLast: 'Remove last',
    tooManyMarks: (limit: number) => `A photo can have ${limit} arrows and rings.`,
    discardMarksQuestion: 'Throw away the changes to the drawing?',
  },
  {
    takePhoto: 'Ta bilde',
    chooseFromLibrary: 'Velg fra bilder',
    cameraDenied: 'Appen har ikke tilgang til kameraet. Du kan velge fra bildene dine.',
    openSettings: 'Åpne innstillinger',
    noPhotos: 'Ingen bilder ennå',
    noPhotosHint: 'Ta bilder av rør og deler før de dekkes til.',
    photoAt: (point) => `Bilde ved ${point}`,
    deletedPhoto: (point) => `bildet ved ${point}`,
    taken: 'Tatt',
    addedOn: (date) => `Lagt til ${date}`,
    enlarge: 'Forstørr bildet',
    nextGoesTo: 'Neste bilde lagres på',
    away: (point, metres) => `${point} er ${metres} m unna.`,
    nearestAway: (point, metres) => `Nærmeste punkt: ${point}, ${metres} m unna.`,
    saving: (count) => (count === 1 ? 'Lagrer bilde …' : `Lagrer ${count} bilder …`),
    savedAt: (count, points) =>
      count === 1 ? `Bilde lagret på ${points}` : `${count} bilder lagret på ${points}`,
    moreRefused: (count) => `${count} til kunne ikke legges til.`,
    notSaved: (count) =>
      count === 1 ? 'Bildet er ikke lagret ennå' : `${count} bilder er ikke lagret ennå`,
    whichPoint: (count) =>
      count === 1 ? 'Hvor er dette bildet fra?' : `Hvor er disse ${count} bildene fra?`,
    keptUnderPhotos: 'Lukker du her, kan du fortsette under Bilder.',
    pointGone: 'Punktet er slettet. Velg et annet.',
    noPointYet: 'Et bilde må høre til et punkt. Sett et i kartet, så blir du spurt igjen.',
    saveAtNewPoint: 'Lagre på et nytt punkt her',
    openMap: 'Åpne kartet',
    saveNow: 'Lagre nå',
    tryAgain: 'Prøv igjen',
    discardQuestion: (count) =>
      count === 1 ? 'Forkaste dette bildet?' : `Forkaste disse ${count} bildene?`,
    fileMissing: 'Filen mangler eller er skadet.',
    zoomIn: 'Zoom inn',
    zoomOut: 'Zoom ut',
    share: 'Del',
    noOwnDate: (added) => `Bildet har ingen egen dato. ${added}.`,
    damaged: 'Skadet',
    cameDamaged: 'Filen var skadet i sikkerhetskopien den kom fra.',
    stage: 'Grøfta er',
    stageOfNew: (count, point) =>
      count === 1
        ? `På det nye bildet ved ${point} er grøfta`
        : `På de ${count} nye bildene er grøfta`,
    choosePoints: 'Velg punkt for hvert bilde',
    choiceCarriesOn: 'Punktet du velger, gjelder også bildene under.',
    photoNo: (number) => `Bilde ${number}`,
    found: (count) =>
      count === 1
        ? 'Dette bildet lå ulagret på telefonen. Er det riktig grøft?'
        : 'Disse bildene lå ulagret på telefonen. Er det riktig grøft?',
    otherTrench: 'En annen grøft',
    drawMarks: 'Tegn pil eller ring',
    marksAt: (point) => `Tegn på bildet ved ${point}`,
    marksHint: 'Trykk på bildet, eller dra',
    photoToMark: 'Bilde å tegne på',
    arrow: 'Pil',
    ring: 'Ring',
    removeLast: 'Fjern siste',
    tooManyMarks: (limit) => `Et bilde kan ha høyst ${limit} piler og ringer.`,
    discardMarksQuestion: 'Forkaste endringene i tegningen?',
  },
);
