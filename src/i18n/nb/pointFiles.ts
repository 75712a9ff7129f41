import type * as en from '../en/pointFiles';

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
