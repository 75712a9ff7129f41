import type * as en from '../en/photos';

export const photoTexts: typeof en.photoTexts = {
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
};
