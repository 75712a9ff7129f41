import type * as en from '../en/facts';

export const factTexts: typeof en.factTexts = {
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
};
