import { defineTexts } from '../language';

/** Why a file of points cannot be read. */
export const pointFileTexts = defineTexts(
  {
    otherFormat: 'This is not a KOF, CSV or GPX file. Save a spreadsheet as CSV first.',
    tooLarge: (megabytes: number) =>
      `The file is larger than ${megabytes} MB, which is the most that can be imported.`,
    noPoints: 'There are no points in this file.',
    noCoordinates:
      'No coordinates were found. The file must be KOF, GPX, or CSV with columns such as North and East or Latitude and Longitude.',
    atLine: (line: number, cause: string) => `Line ${line}: ${cause}`,
    cause: {
      notText:
        'this is not text, so the file is damaged or not a KOF, CSV or GPX file. Save a spreadsheet as CSV first.',
      noPosition: 'the point has no position.',
      noPair: (text: string) => `two coordinates could not be found in “${text}”.`,
      noBlock: (text: string) => `“${text}” has coordinates, but does not begin with 05.`,
      notACoordinate: (text: string) => `“${text}” is not a coordinate.`,
      notAHeight: (text: string) => `“${text}” is not a height in metres.`,
      notAnAccuracy: (text: string) => `“${text}” is not an accuracy in metres.`,
      unlikeFirst: 'the file mixes degrees and metres.',
      noSystem: (numbers: string) => `${numbers} is neither degrees, UTM nor NTM.`,
      notIn: (numbers: string, system: string) =>
        `${numbers} is no position in this system: ${system}.`,
      otherSystem: (name: string) =>
        `the position is in ${name}. Ask for the file in EUREF89 UTM, NTM or degrees.`,
      moreFields:
        'there are more fields than headings. With decimal commas, part the fields with semicolons.',
      openQuote: 'a quotation mark is not closed.',
      brokenXml: 'the GPX is damaged or cut short.',
      longCode: (most: number) => `the code is longer than ${most} characters.`,
      longLine: 'the line is too long to be a point.',
      manyLines: (most: number) => `the file has more than ${most} lines.`,
      tooMany: (most: number) =>
        `the file has more than the ${most} points that a trench can hold.`,
    },
    tooFewLeft: 'A line or an area needs at least two points. Take more of them, or leave it out.',
  },
  {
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
  },
);
