export const importPointTexts = {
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
  imported: (points: string): string => `${points} imported`,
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
  unnamed: (number: number): string => `No. ${number}`,
  match: 'Same as',
  matchOf: (name: string): string => `${name}: same as a recorded point`,
  matchTitle: (name: string): string => `${name} is the position of`,
  matched: (name: string): string => `= ${name}`,
  newPoint: 'No recorded point',
  matchHint: 'The point keeps its name, depths and photos. What is taped from it follows.',
  sameNames: (count: number): string =>
    count === 1
      ? '1 point has the name of a recorded point.'
      : `${count} points have the names of recorded points.`,
  matchByName: 'Use as their positions',
  onLine: (line: number): string => `The point on line ${line}`,
  far: (name: string, kilometres: string): string =>
    `${name} lies ${kilometres} km from the rest of the trench.`,
  renamed: (names: string): string => `Names that are taken or too long get new ones: ${names}.`,
  opened: (count: number): string =>
    count === 1
      ? '1 polygon crosses itself or has no inside, and comes in as a line.'
      : `${count} polygons cross themselves or have no inside, and come in as lines.`,
  merged: (count: number): string =>
    count === 1
      ? '1 corner repeats the one before it, and is taken once.'
      : `${count} corners repeat the one before them, and are taken once.`,
  skipped: (lines: string): string => `Not read as points: ${lines}.`,
  line: (number: number, text: string): string => `line ${number} “${text}”`,
  andMore: (count: number): string => ` and ${count} more`,
};
