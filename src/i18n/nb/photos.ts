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

export const pictureTexts: typeof en.pictureTexts = {
  notAPicture: (name) => `«${name}» er ikke et bilde, eller filen er skadet.`,
  pdfIsNoPhoto: (name) => `«${name}» er en PDF. Legg den til under Vedlegg.`,
  notAnAttachment: (name) => `«${name}» er ikke en PDF eller et bilde, eller filen er skadet.`,
  empty: (name) => `«${name}» er tom. Ligger filen i skyen, last den ned og prøv igjen.`,
  damaged: (name, format) =>
    `«${name}» er et ${format}-bilde som er skadet eller ikke kan leses her.`,
  undecodable: (name, format) =>
    `«${name}» har formatet ${format}, som ikke kan leses her. Lagre bildet som JPEG eller PNG og prøv igjen.`,
  tooManyPixels: (name, megapixels, limit) =>
    `«${name}» har ${megapixels} megapiksler. Grensen er ${limit}.`,
  tooLarge: (name, megabytes, limit) => `«${name}» er på ${megabytes} MB. Grensen er ${limit} MB.`,
  cutShort: 'Bildefilen er ufullstendig og kan ikke lagres.',
  takeAgain: (point) =>
    `Appen ble lukket før bildet${point ? ` ved ${point}` : ''} ble lagret. Ta det på nytt.`,
};

export const attachmentTexts: typeof en.attachmentTexts = {
  attachment: 'Vedlegg',
  add: 'Legg til vedlegg',
  adding: 'Legger til vedlegg …',
  saved: 'Vedlegg lagret',
  none: 'Ingen vedlegg ennå',
  noneHint:
    'Ta vare på situasjonskart, kabelpåvisning eller trykkprøving sammen med grøfta, som PDF eller bilde.',
  open: 'Åpne',
  edit: (title) => `Endre ${title}`,
  quoted: (title) => `«${title}»`,
  picture: 'Bilde',
  locked: 'Denne PDF-en har passord.',
  unreadable: 'Denne PDF-en kan ikke vises her. Del den for å åpne den i en annen app.',
  password: 'Passord',
  wrongPassword: 'Feil passord.',
  opening: 'Åpner PDF-en …',
  layUnderMap: 'Legg under kartet',
  liesUnderMap: 'Ligger under kartet',
  changePins: 'Juster under kartet',
  unpin: 'Ta bort fra kartet',
  pictureOfPdf:
    'Bare et bilde kan ligge under kartet. Åpne PDF-en, zoom inn på tomta og ta et skjermbilde, eller lagre siden som PNG eller JPEG. Legg så til bildet som vedlegg.',
  pinning: (title) => `${title} under kartet`,
  placeOnPicture: (place) => `Sted ${place} på bildet`,
  placeOnMap: (place) => `Sted ${place} i kartet`,
  tapPlace: [
    'Trykk på et sted du også finner i kartet, for eksempel et hushjørne. Zoom inn og trykk på nytt for å justere.',
    'Trykk på et sted til, så langt fra det første som mulig.',
  ],
  tapAnchor:
    'Trykk på samme sted hvis det er et punkt eller hjørne, eller dra det inn under trådkorset.',
  aimCrosshair: 'Dra kartet til samme sted ligger under trådkorset.',
  next: 'Neste',
  chooseAnchor: 'Velg punkt eller hjørne',
  useCrosshair: 'Bruk trådkorset',
  spotOnMap: 'Trådkors',
  changePlace: (place) => `Endre sted ${place}`,
  checkFit: 'Ligger bildet riktig? Hvis ikke, endrer du et av de to stedene.',
  pinsTooClose: 'De to stedene ligger oppå hverandre. Endre et av dem.',
  pinned: 'Bildet ligger under kartet',
  discardPinsQuestion: 'Forkaste stedene du har valgt?',
};
