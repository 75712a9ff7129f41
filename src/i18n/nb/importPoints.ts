import type * as en from '../en/importPoints';

export const importPointTexts: typeof en.importPointTexts = {
  title: 'Importer punkter',
  step: 'import av punkter',
  chooseFile: 'Velg fil',
  otherFile: 'Velg en annen fil',
  none: 'Punkter fra landmåler eller GPS',
  noneHint: 'Velg en KOF-, CSV- eller GPX-fil. Du ser punktene på kartet før noe lagres.',
  reading: 'Leser filen',
  import: 'Importer',
  importing: 'Importerer …',
  imported: (points) => `${points} importert`,
  whichSystem:
    'Filen sier ikke hvilket koordinatsystem den er i. Spør den som laget den, og velg det her.',
  inNorway: 'i Norge',
  abroad: 'utenfor Norge',
  degrees: 'Grader',
  kind: { points: 'Punkter', track: 'Spor', line: 'Linje', polygon: 'Polygon' },
  becomes: 'Importer som',
  role: {
    line: 'Hovedgrøft, videre fra enden',
    branch: 'Sidegrøft',
    existing: 'Eksisterende linje',
    outline: 'Omriss',
    dug_out: 'Utgravd område',
  },
  takeAll: 'Ta med alle',
  leaveAllOut: 'Utelat alle',
  unnamed: (number) => `Nr. ${number}`,
  match: 'Samme som',
  matchOf: (name) => `${name}: samme som et registrert punkt`,
  matchTitle: (name) => `${name} er posisjonen til`,
  matched: (name) => `= ${name}`,
  newPoint: 'Ingen av de registrerte punktene',
  matchHint: 'Punktet beholder navn, dybder og bilder. Det som er målt fra det, følger med.',
  sameNames: (count) =>
    `${count} ${count === 1 ? 'punkt' : 'punkter'} har samme navn som et registrert punkt.`,
  matchByName: 'Bruk som deres posisjon',
  onLine: (line) => `Punktet på linje ${line}`,
  far: (name, kilometres) => `${name} ligger ${kilometres} km fra resten av grøfta.`,
  renamed: (names) => `Navn som er opptatt eller for lange, blir endret: ${names}.`,
  opened: (count) =>
    count === 1
      ? '1 polygon krysser seg selv eller er ikke en flate, og tas inn som linje.'
      : `${count} polygoner krysser seg selv eller er ikke flater, og tas inn som linjer.`,
  merged: (count) =>
    `${count} ${count === 1 ? 'hjørne' : 'hjørner'} ligger oppå det forrige, og tas bare med én gang.`,
  skipped: (lines) => `Ikke lest som punkter: ${lines}.`,
  line: (number, text) => `linje ${number} «${text}»`,
  andMore: (count) => ` og ${count} til`,
};

export const pointFileTexts: typeof en.pointFileTexts = {
  otherFormat: 'Dette er ikke en KOF-, CSV- eller GPX-fil. Et regneark må først lagres som CSV.',
  tooLarge: (megabytes) =>
    `Filen er større enn ${megabytes} MB, som er det meste som kan importeres.`,
  noPoints: 'Det er ingen punkter i denne filen.',
  noCoordinates:
    'Fant ingen koordinater. Filen må være KOF, GPX eller CSV med kolonner som Nord og Øst eller Breddegrad og Lengdegrad.',
  atLine: (line, cause) => `Linje ${line}: ${cause}`,
  cause: {
    notText:
      'dette er ikke tekst, så filen er skadet eller ikke KOF, CSV eller GPX. Et regneark må først lagres som CSV.',
    noPosition: 'punktet mangler posisjon.',
    noPair: (text) => `fant ikke to koordinater i «${text}».`,
    noBlock: (text) => `«${text}» har koordinater, men begynner ikke med 05.`,
    notACoordinate: (text) => `«${text}» er ikke en koordinat.`,
    notAHeight: (text) => `«${text}» er ikke en høyde i meter.`,
    notAnAccuracy: (text) => `«${text}» er ikke en nøyaktighet i meter.`,
    unlikeFirst: 'filen blander grader og meter.',
    noSystem: (numbers) => `${numbers} er verken grader, UTM eller NTM.`,
    notIn: (numbers, system) => `${numbers} er ingen posisjon i dette systemet: ${system}.`,
    otherSystem: (name) =>
      `posisjonen er oppgitt i ${name}. Be om filen i EUREF89 UTM, NTM eller grader.`,
    moreFields:
      'det er flere felt enn overskrifter. Med desimalkomma må feltene skilles med semikolon.',
    openQuote: 'et anførselstegn er ikke avsluttet.',
    brokenXml: 'GPX-filen er skadet eller avkuttet.',
    longCode: (most) => `koden er lengre enn ${most} tegn.`,
    longLine: 'linjen er for lang til å være et punkt.',
    manyLines: (most) => `filen har mer enn ${most} linjer.`,
    tooMany: (most) => `filen har flere enn de ${most} punktene som en grøft kan ha.`,
  },
  tooFewLeft: 'En linje eller et område må ha minst to punkter. Ta med flere, eller utelat hele.',
};

export const coordinateTexts: typeof en.coordinateTexts = {
  title: 'Skriv koordinater',
  coordinates: 'Koordinater',
  hint: 'Bredde- og lengdegrad, UTM eller en kartlenke',
  fault: {
    unreadable:
      'Dette er ikke en posisjon. Skriv den som 59,90750 10,75310 eller 32V 598049 6642408.',
    outOfRange: 'Tallene er verken grader eller UTM. Se om det mangler et siffer.',
    emptyLink: 'Lenken inneholder ikke stedet. Åpne den, og kopier koordinatene derfra.',
    otherSystem: 'Appen kjenner ikke dette systemet. Bruk EUREF89 UTM, NTM eller grader.',
  },
  system: 'Koordinatsystem',
  chooseSystem: 'Velg sonen som tallene er oppgitt i.',
  order: { latLon: 'Breddegrad først', lonLat: 'Lengdegrad først' },
  readAs: (position) => `Lest som ${position}`,
  compass: { north: 'N', south: 'S', east: 'Ø', west: 'V' },
  height: (metres) => `høyde ${metres}\u00a0m`,
  addPoint: 'Legg til punkt',
};
