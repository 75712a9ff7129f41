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

/** Why a file of points cannot be read. */
export const pointFileTexts = {
  otherFormat: 'This is not a KOF, CSV or GPX file. Save a spreadsheet as CSV first.',
  tooLarge: (megabytes: number): string =>
    `The file is larger than ${megabytes} MB, which is the most that can be imported.`,
  noPoints: 'There are no points in this file.',
  noCoordinates:
    'No coordinates were found. The file must be KOF, GPX, or CSV with columns such as North and East or Latitude and Longitude.',
  atLine: (line: number, cause: string): string => `Line ${line}: ${cause}`,
  cause: {
    notText:
      'this is not text, so the file is damaged or not a KOF, CSV or GPX file. Save a spreadsheet as CSV first.',
    noPosition: 'the point has no position.',
    noPair: (text: string): string => `two coordinates could not be found in “${text}”.`,
    noBlock: (text: string): string => `“${text}” has coordinates, but does not begin with 05.`,
    notACoordinate: (text: string): string => `“${text}” is not a coordinate.`,
    notAHeight: (text: string): string => `“${text}” is not a height in metres.`,
    notAnAccuracy: (text: string): string => `“${text}” is not an accuracy in metres.`,
    unlikeFirst: 'the file mixes degrees and metres.',
    noSystem: (numbers: string): string => `${numbers} is neither degrees, UTM nor NTM.`,
    notIn: (numbers: string, system: string): string =>
      `${numbers} is no position in this system: ${system}.`,
    otherSystem: (name: string): string =>
      `the position is in ${name}. Ask for the file in EUREF89 UTM, NTM or degrees.`,
    moreFields:
      'there are more fields than headings. With decimal commas, part the fields with semicolons.',
    openQuote: 'a quotation mark is not closed.',
    brokenXml: 'the GPX is damaged or cut short.',
    longCode: (most: number): string => `the code is longer than ${most} characters.`,
    longLine: 'the line is too long to be a point.',
    manyLines: (most: number): string => `the file has more than ${most} lines.`,
    tooMany: (most: number): string =>
      `the file has more than the ${most} points that a trench can hold.`,
  },
  tooFewLeft: 'A line or an area needs at least two points. Take more of them, or leave it out.',
};

export const coordinateTexts = {
  title: 'Type coordinates',
  coordinates: 'Coordinates',
  hint: 'Latitude and longitude, UTM or a link to a map',
  fault: {
    unreadable: 'This is not a position. Write it like 59.90750, 10.75310 or 32V 598049 6642408.',
    outOfRange: 'These numbers are neither degrees nor UTM. Check that no digit is missing.',
    emptyLink: 'This link does not hold the place. Open it, and copy the coordinates there.',
    otherSystem: 'The app does not know this system. Use EUREF89 UTM, NTM or degrees.',
  },
  system: 'Coordinate system',
  chooseSystem: 'Choose the zone that the numbers are in.',
  order: { latLon: 'Latitude first', lonLat: 'Longitude first' },
  readAs: (position: string): string => `Read as ${position}`,
  compass: { north: 'N', south: 'S', east: 'E', west: 'W' },
  height: (metres: string): string => `height ${metres}\u00a0m`,
  addPoint: 'Add point',
};
