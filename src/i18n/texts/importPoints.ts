import { defineTexts } from '../language';

export const importPointTexts = defineTexts(
  {
    title: 'Import points',
    step: 'import of points',
    chooseFile: 'Choose file',
    otherFile: 'Choose another file',
    none: 'Points from a surveyor or a GPS',
    noneHint:
      'Choose a KOF, CSV or GPX file. You see the points on the map before anything is saved.',
    reading: 'Reading the file',
    import: 'Import',
    importing: 'Importing…',
    imported: (points: string) => `${points} imported`,
    whichSystem:
      'The file does not say which coordinate system it is in. Ask whoever made it, and choose it here.',
    inNorway: 'in Norway',
    abroad: 'outside Norway',
    degrees: 'Degrees',
    kind: { points: 'Points', track: 'Track', line: 'Line', polygon: 'Polygon' },
    becomes: 'Import as',
    role: {
      line: 'Main line, from its end',
      branch: 'Branch',
      existing: 'Existing line',
      outline: 'Outline',
      dug_out: 'Dug-out area',
    },
    takeAll: 'Take all',
    leaveAllOut: 'Leave all out',
    unnamed: (number: number) => `No. ${number}`,
    match: 'Same as',
    matchOf: (name: string) => `${name}: same as a recorded point`,
    matchTitle: (name: string) => `${name} is the position of`,
    matched: (name: string) => `= ${name}`,
    newPoint: 'No recorded point',
    matchHint: 'The point keeps its name, depths and photos. What is taped from it follows.',
    sameNames: (count: number) =>
      count === 1
        ? '1 point has the name of a recorded point.'
        : `${count} points have the names of recorded points.`,
    matchByName: 'Use as their positions',
    onLine: (line: number) => `The point on line ${line}`,
    far: (name: string, kilometres: string) =>
      `${name} lies ${kilometres} km from the rest of the trench.`,
    renamed: (names: string) => `Names that are taken or too long get new ones: ${names}.`,
    opened: (count: number) =>
      count === 1
        ? '1 polygon crosses itself or has no inside, and comes in as a line.'
        : `${count} polygons cross themselves or have no inside, and come in as lines.`,
    merged: (count: number) =>
      count === 1
        ? '1 corner repeats the one before it, and is taken once.'
        : `${count} corners repeat the one before them, and are taken once.`,
    skipped: (lines: string) => `Not read as points: ${lines}.`,
    line: (number: number, text: string) => `line ${number} “${text}”`,
    andMore: (count: number) => ` and ${count} more`,
  },
  {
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
  },
);
