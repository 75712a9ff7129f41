import { expect, it } from 'vitest';
import { distanceM } from '@/trench/geometry';
import { readTyped } from './typed';

const opera = { lat: 59.9075, lon: 10.7531 };
const trench = { lat: 59.9139, lon: 10.7522 };
const placeOf = (text, near?) => readTyped(text, near).read?.position ?? readTyped(text, near);

function expectOpera(text, near?) {
  const place = placeOf(text, near);
  expect(place).toHaveProperty('lat');
  expect(distanceM(place, opera)).toBeLessThan(0.01);
}

it.each([
  '59.9075, 10.7531',
  ' (59.9075,10.7531)\n',
  '59,9075 10,7531',
  '59,9075, 10,7531',
  '59,9075,10,7531',
  '59,9075;10,7531',
  '59,9075 10.7531',
  '59.9075\t10.7531',
  '59.9075\u00a010.7531.',
  '59,90750° N, 10,75310° Ø',
  'Lat: 59.9075 Long: 10.7531',
  'Lon 10.7531 Lat 59.9075',
  'Lon/Lat: 10.7531, 59.9075',
  'Position (lat, long): 59.9075, 10.7531',
  'lng=10.7531, lat=59.9075',
  '{"longitude": 10.7531, "latitude": 59.9075}',
  'Lengdegrad: 10,7531 Breddegrad: 59,9075',
  'Lat. 59.9075 N Lon. 10.7531 E',
  'Nord 59,9075 Øst 10,7531',
  'N59.9075E10.7531',
  '10.7531 E 59.9075 N',
  '10.7531E 59.9075',
  '10.7531, 59.9075',
  '59.9075-10.7531',
  '59.9075 - 10.7531',
  '59,9075–10,7531',
  '59.9075N-10.7531E',
  'Coordinates: 59.9075, 10.7531',
  'Koordinater: N 59,9075 Ø 10,7531',
  'Stop valve P3: 59.9075, 10.7531',
  'WGS84 59.9075, 10.7531',
  '\u200e59.9075,\u200f \u202a10.7531\u202c',
  `59°54'27.0"N 10°45'11.16"E`,
  `59°54'27"N 10.7531°E`,
  '59-54-27N 10-45-11.16E',
  '59°54′27″N 10°45′11,16″Ø',
  'N 59° 54.450 E 010° 45.186',
  'geo:59.9075,10.7531?z=18',
  'geo:0,0?q=59.9075,10.7531(Valve)',
  'https://maps.example/@59.9075,10.7531,17z',
  'www.maps.example.com/search/59.9075,+10.7531',
  'https://maps.example/place/x/@59.91,10.74,17z/data=!3d59.9075!4d10.7531',
  'https://maps.example/place/x/@59.91,10.74,17z/data=!8m2!3d59.9081!4d10.7541!3m5!8m2!3d59.9075!4d10.7531',
  'https://maps.example/?ll=59.9075%2C10.7531',
  'https://maps.example/?mlon=10.7531&mlat=59.9075#map=17/59.91/10.74',
  'https://maps.example/dir/59.95,10.70/59.9075,10.7531/@59.93,10.72,13z',
  'https://maps.example/dir//59.9075,10.7531',
  'https://maps.example/dir/Home/59.9075,10.7531/@59.93,10.72,13z/data=!1m1!1s0x1!2m2!1d10.70!2d59.95!1m0',
  'https://maps.example/dir/A/B/@59.93,10.72,13z/data=!1s0x1!2m2!1d10.70!2d59.95!1s0x2!2m2!1d10.7531!2d59.9075',
  'https://maps.example/dir/?api=1&origin=59.95,10.70&destination=59.9075%2C10.7531',
  'https://maps.example/?saddr=59.95,10.70&daddr=59.9075,10.7531',
  'https://maps.example/directions?engine=car&route=59.95%2C10.70%3B59.9075%2C10.7531#map=13/59.93/10.72',
  '32V 598049.092 6642407.746',
  '32 598049.092 6642407.746',
  'UTM 32N: 598049.092, 6642407.746',
  'EU89 UTM33 6648728.586 N 262565.011 Ø',
  'EUREF89 UTM sone 32, Nord 6642407.746 Øst 598049.092',
  '6648728.586,262565.011@25833',
  'EPSG:5972 598049.092 6642407.746',
  'NTM10 1212511.648 114162.364',
  'https://norgeskart.no/#!?zoom=14&lat=6649000&lon=262000&markerLat=6648728.586&markerLon=262565.011',
  'https://norgeskart.no/?lon=262565.011&lat=6648728.586&zoom=15',
])('reads %j as the same place, with or without a trench', (text) => {
  expectOpera(text);
  expectOpera(text, trench);
});

it.each([
  '6642407.746 598049.092',
  '598049.092 6642407.746',
  'N 6642407.746 Ø 598049.092',
  'X=6642407.746 Y=598049.092',
  '6 642 407,746 598 049,092',
  '6648728.586, 262565.011',
  '1212511.648 114162.364',
])('takes the zone of %j from the trench, and without one asks', (text) => {
  expectOpera(text, trench);
  const { read, candidates } = readTyped(text, undefined);
  expect(read).toBeUndefined();
  expect(candidates.filter(({ position }) => distanceM(position, opera) < 0.01)).toHaveLength(1);
});

it.each(['6642408 598049', '6642408,598049', '32V 598 049 6 642 408', '6 642 408 598 049'])(
  'reads %j in whole metres',
  (text) => expect(distanceM(placeOf(text, trench), opera)).toBeLessThan(1),
);

it.each([
  '−33.5 -0.5',
  '- 33.5, - 0.5',
  '33.5 S 0.5 W',
  'W 0.5 S 33.5',
  '33,5 sør 0,5 vest',
  `-33°30' -0°30'`,
  'lon -0.5 lat -33.5',
])('reads %j as south and west', (text) =>
  expect(placeOf(text)).toEqual({ lat: -33.5, lon: -0.5 }),
);

it('labels decide the axes, and without them the trench does', () => {
  expect(placeOf('Lat 10.7531 Lon 59.9075', trench)).toEqual({ lat: 10.7531, lon: 59.9075 });
  expect(placeOf('Position (lon, lat): 20.5, 40.5')).toEqual({ lat: 40.5, lon: 20.5 });
  const berlin = { lat: 52.52, lon: 13.4 };
  expect(placeOf('13.4, 52.52', berlin)).toEqual(berlin);
  expect(placeOf('13.4, 52.52')).toEqual({ lat: 13.4, lon: 52.52 });
  const karachi = { lat: 24.9, lon: 69.5 };
  expect(placeOf('24.9, 69.5', karachi)).toEqual(karachi);
});

it.each([
  '6642407.746 598049.092 41.2',
  'N 6642407.746 E 598049.092 H 41,2',
  '59.9075, 10.7531, 41.2',
  '59.9075, 10.7531 Høyde: 41,2 m',
  `59°54'27"N 10°45'11.16"E 41,2 moh`,
])('reads the height in %j', (text) => {
  expectOpera(text, trench);
  expect(readTyped(text, trench).heightM).toBe(41.2);
});

it.each([
  ['', 'unreadable'],
  ['59.9075', 'unreadable'],
  ['59,9075', 'unreadable'],
  ['Storgata 1, 0155', 'unreadable'],
  ['59.9 10.7 60.1 11.2', 'unreadable'],
  ['59.9 N 10.7 N', 'unreadable'],
  [`59°74' 10°45'`, 'unreadable'],
  ['https://maps.example/abc123', 'emptyLink'],
  ['https://maps.example/dir/59.95,10.70/Opera/@59.93,10.72,13z', 'emptyLink'],
  ['95.1, 10.7', 'outOfRange'],
  ['664268 59805', 'outOfRange'],
  ['UTM 32 1193605 83711', 'outOfRange'],
  ['ED50 UTM 32 6642408 598049', 'otherSystem'],
])('refuses %j as %s', (text, fault) => expect(readTyped(text, trench)).toBe(fault));
