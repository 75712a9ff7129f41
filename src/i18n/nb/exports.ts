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
