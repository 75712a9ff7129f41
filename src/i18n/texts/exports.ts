import { defineTexts } from '../language';

const MOST_NAMED = 5;
const someOf = (names: string[]): string =>
  names.slice(0, MOST_NAMED).join('\n') + (names.length > MOST_NAMED ? '\n…' : '');

export const exportTexts = defineTexts(
  {
    handOver: 'Hand over',
    everything: 'Share everything',
    everythingHolds: 'One ZIP for the client: the PDF, the data files, photos and attachments.',
    dataFiles: 'Data files',
    share: {
      csv: 'Share CSV',
      geojson: 'Share GeoJSON',
      kml: 'Share KML',
      dxf: 'Share DXF',
      kof: 'Share KOF',
    },
    usedFor:
      'CSV is for spreadsheets, GeoJSON for GIS, KML for Google Earth, DXF for CAD and KOF for a surveyor.',
    choices: 'CSV numbers and UTM zone',
    dialect: 'Numbers in the CSV',
    dialects: { comma: '1.5 between commas', semicolon: '1,5 between semicolons' },
    zone: 'UTM zone in the PDF and the data files',
    zoneName: (number: number) => `Zone ${number}`,
    working: 'Making the file',
    missing: (count: number) =>
      count === 1
        ? '1 file is missing from this device'
        : `${count} files are missing from this device`,
    damaged: (count: number) => (count === 1 ? '1 file is damaged' : `${count} files are damaged`),
    leftOut: (names: string[]) => `The ZIP has everything but:\n${someOf(names)}`,
    shareAnyway: 'Share the rest',
  },
  {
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
  },
);
