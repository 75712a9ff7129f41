import { toCsv } from '@/exchange/csv';
import { toDxf } from '@/exchange/dxf';
import { toGeoJson } from '@/exchange/geojson';
import { toKml } from '@/exchange/kml';
import { toKof } from '@/exchange/kof';
import { ownZoneOf } from '@/exchange/utmZone';

const noProgress = async () => undefined;

/** The text of each data file, by its extension. */
export async function everyExport(records, language: 'en' | 'nb' = 'en') {
  const options = { language, zone: ownZoneOf(records) };
  return {
    csv: await toCsv(records, 'comma', noProgress),
    geojson: await toGeoJson(records, language, noProgress),
    kml: await toKml(records, language, noProgress),
    dxf: await toDxf(records, options, noProgress),
    kof: Buffer.from(await toKof(records, options, noProgress)).toString('latin1'),
  };
}
