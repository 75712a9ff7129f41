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
