import { expect, test } from 'vitest';
import { utmZoneAt } from './utmZone';

test.each([
  ['Bergen, which longitude puts in 31', 60.39, 5.32, 'EUREF89 UTM 32'],
  ['Trysil, which longitude puts in 33', 61.31, 12.26, 'EUREF89 UTM 32'],
  ['Leka, in Trøndelag', 65.09, 11.71, 'EUREF89 UTM 32'],
  ['Terråk, as far north but in Nordland', 65.087, 12.37, 'EUREF89 UTM 33'],
  ['Tromsø, which longitude puts in 34', 69.65, 18.96, 'EUREF89 UTM 33'],
  ['Burfjord, in Troms', 69.94, 22.05, 'EUREF89 UTM 33'],
  ['Loppa, further west but in Finnmark', 70.34, 21.45, 'EUREF89 UTM 35'],
  ['Kirkenes, which longitude puts in 36', 69.73, 30.05, 'EUREF89 UTM 35'],
  ['Longyearbyen', 78.22, 15.63, 'EUREF89 UTM 33'],
  ['Jan Mayen', 70.92, -8.72, 'EUREF89 UTM 29'],
  ['Berlin', 52.52, 13.4, 'WGS 84 UTM 33N'],
  ['Cape Town', -33.92, 18.42, 'WGS 84 UTM 34S'],
])('%s', (_name, lat, lon, zone) => {
  expect(utmZoneAt({ lat, lon }).name).toBe(zone);
});
