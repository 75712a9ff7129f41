import { expect, it } from 'vitest';
import { distanceM } from './geometry';
import { parseCoordinates } from './parseCoordinates';

it.each([
  '59.9075, 10.7531',
  ' (59.9075,10.7531)\n',
  '59,9075 10,7531',
  '59,9075, 10,7531',
  '59,9075,10,7531',
  '59,9075;10,7531',
  '59.9075\t10.7531',
  '59,90750° N, 10,75310° Ø',
  'Lat: 59.9075 Long: 10.7531',
  'Nord 59,9075 Øst 10,7531',
  '10.7531 E 59.9075 N',
  `59°54'27.0"N 10°45'11.16"E`,
  '59°54′27″N 10°45′11,16″Ø',
  'N 59° 54.450 E 010° 45.186',
  'geo:59.9075,10.7531?z=18',
  'https://maps.example/@59.9075,10.7531,17z',
  'https://maps.example/place/x/@59.91,10.74,17z/data=!3d59.9075!4d10.7531',
  'https://maps.example/?ll=59.9075%2C10.7531',
  'https://maps.example/?mlat=59.9075&mlon=10.7531#map=17/59.91/10.74',
])('reads %j as the same place', (text) => {
  expect(distanceM(parseCoordinates(text), { lat: 59.9075, lon: 10.7531 })).toBeLessThan(0.01);
});

it.each(['−33.5 -0.5', '33.5 S 0.5 W', '33,5 sør 0,5 vest', `-33°30' -0°30'`])(
  'reads %j as south and west',
  (text) => expect(parseCoordinates(text)).toEqual({ lat: -33.5, lon: -0.5 }),
);

it.each([
  ['', 'unreadable'],
  ['59.9075', 'unreadable'],
  ['59,9075', 'unreadable'],
  ['Storgata 1, 0155', 'unreadable'],
  ['59.9 10.7 60.1 11.2', 'unreadable'],
  ['59.9 N 10.7 N', 'unreadable'],
  [`59°74' 10°45'`, 'unreadable'],
  ['https://maps.example/abc123', 'unreadable'],
  ['95.1, 10.7', 'outOfRange'],
  ['N 6642681.2 Ø 598056.4', 'projected'],
  ['32V 598 056 6 642 681', 'projected'],
])('refuses %j as %s', (text, fault) => expect(parseCoordinates(text)).toBe(fault));
