import { someOf } from '../phrasing';

export const exportTexts = {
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
  zoneName: (number: number): string => `Zone ${number}`,
  working: 'Making the file',
  missing: (count: number): string =>
    count === 1
      ? '1 file is missing from this device'
      : `${count} files are missing from this device`,
  damaged: (count: number): string =>
    count === 1 ? '1 file is damaged' : `${count} files are damaged`,
  leftOut: (names: string[]): string => `The ZIP has everything but:\n${someOf(names)}`,
  shareAnyway: 'Share the rest',
};

/** Words for the exported facts that no form has a label for, by their names in the exports. */
export const factTexts = {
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
  outsideZone: (names: string): string => `Too far from this zone to be placed: ${names}`,
  notSurveyed: 'not surveyed',
};
