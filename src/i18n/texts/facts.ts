import { defineTexts } from '../language';

/** Words for the exported facts that no form has a label for, by their names in the exports. */
export const factTexts = defineTexts(
  {
    labels: {
      found: 'As found',
      imported_from: 'From the file',
      recorded_at: 'Recorded',
      branches_from: 'Branches from',
      ring: 'Closed ring',
      whole_line: 'Whole line',
      holds_pipes: 'The pipes lie in this layer',
      file: 'File',
      damaged: 'The file is damaged',
      also_recorded_by: 'Also recorded by',
      example: 'Example',
      copied_at: 'Copy made',
      created_at: 'Begun',
      updated_at: 'Last changed',
      closed_at: 'Closed',
    },
    photo: 'Photo',
    outsideZone: (names: string) => `Too far from this zone to be placed: ${names}`,
    notSurveyed: 'not surveyed',
  },
  {
    labels: {
      found: 'Opprinnelig posisjon',
      imported_from: 'Fra filen',
      recorded_at: 'Registrert',
      branches_from: 'Går ut fra',
      ring: 'Lukket ring',
      whole_line: 'Hele traseen',
      holds_pipes: 'Ledningene ligger i dette laget',
      file: 'Fil',
      damaged: 'Filen er skadet',
      also_recorded_by: 'Også registrert av',
      example: 'Eksempel',
      copied_at: 'Kopi laget',
      created_at: 'Påbegynt',
      updated_at: 'Sist endret',
      closed_at: 'Merket som gjenfylt',
    },
    photo: 'Bilde',
    outsideZone: (names) => `For langt fra denne sonen til å plasseres: ${names}`,
    notSurveyed: 'ikke innmålt',
  },
);
