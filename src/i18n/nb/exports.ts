import type * as en from '../en/exports';
import { someOf } from '../phrasing';

export const exportTexts: typeof en.exportTexts = {
  handOver: 'Overlevering',
  everything: 'Del alt',
  everythingHolds: 'Én ZIP til kunden: PDF-en, datafilene, bilder og vedlegg.',
  dataFiles: 'Datafiler',
  share: {
    csv: 'Del CSV',
    geojson: 'Del GeoJSON',
    kml: 'Del KML',
    dxf: 'Del DXF',
    kof: 'Del KOF',
  },
  usedFor:
    'CSV er for regneark, GeoJSON for GIS, KML for Google Earth, DXF for CAD og KOF for landmåleren.',
  choices: 'Tallformat og UTM-sone',
  dialect: 'Tall i CSV-filen',
  dialects: { comma: '1.5 mellom komma', semicolon: '1,5 mellom semikolon' },
  zone: 'UTM-sone i PDF-en og datafilene',
  zoneName: (number) => `Sone ${number}`,
  working: 'Lager filen',
  missing: (count) => `${count} ${count === 1 ? 'fil' : 'filer'} mangler på denne enheten`,
  damaged: (count) => `${count} ${count === 1 ? 'fil' : 'filer'} er skadet`,
  leftOut: (names) => `ZIP-filen har alt unntatt:\n${someOf(names)}`,
  shareAnyway: 'Del resten',
};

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
