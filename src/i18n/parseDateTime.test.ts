import { expect, it } from 'vitest';
import { parseDateTime } from './parseDateTime';

it.each([
  '6 Jan 2027 14:05',
  '06.01.2027 14:05',
  ' 6/1/2027, 14.05',
  '6. januar 2027 kl. 14.05',
  '2027-01-06 14:05',
])('reads %j as local time', (text) => {
  expect(parseDateTime(text)).toBe(new Date(2027, 0, 6, 14, 5).toISOString());
});

it.each([
  '',
  '06.01.2027',
  '31.02.2027 10:00',
  '6.13.2027 10:00',
  '6.1.2027 10:75',
  '6.1.2027 24:00',
  '6.1.27 10:00',
  '6 foo 2027 10:00',
])('refuses %j', (text) => {
  expect(parseDateTime(text)).toBeUndefined();
});
