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
