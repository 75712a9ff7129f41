import { expect, it } from 'vitest';
import { parseDateTime, parseDay } from './parseDateTime';

const NOW = '2027-01-06T12:00:00Z';

it.each([
  '14 May 2026 13:30',
  '14.05.2026 13:30',
  '14. mai 2026 13:30',
  ' 14/5/2026, 13.30',
  '14.5.26 1330',
  'torsdag 14. mai 2026 kl. 13.30',
  'Thu, 14th May 2026 at 1:30\u202fPM',
  'May 14, 2026 1:30 pm',
  '\u200e14.\u200e05.\u200e2026\u00a013:30',
  '2026-05-14T13:30',
  '2026:05:14 13:30:00',
  '14.05.2026 - 13:30',
])('reads %j as local time', (text) => {
  expect(parseDateTime(text, NOW)).toEqual({ value: new Date(2026, 4, 14, 13, 30).toISOString() });
});

it('keeps a time zone that is given', () => {
  expect(parseDateTime('2026-05-14T13:30:05+02:00', NOW).value).toBe('2026-05-14T11:30:05.000Z');
});

it.each([
  ['', 'a date and a time'],
  ['06.01.2027', 'a date and a time'],
  ['31.02.2026 10:00', 'no such date'],
  ['5/14/2026 10:00', 'no such date'],
  ['6 foo 2026 10:00', 'no such date'],
  ['6.1.2026 10:75', 'no such time'],
  ['6.1.2026 24:00', 'no such time'],
  ['14.05.2207 13:30', '14 May 2207 has not come yet'],
  ['14.05.0226 13:30', 'before 1900'],
])('refuses the time %j with its cause', (text, cause) => {
  expect(parseDateTime(text, NOW).problem.en).toContain(cause);
});

it.each([
  '3.10.2026',
  '03.10.26',
  '3/10-26',
  '3. okt. 2026',
  '3 October 2026',
  'Oct 3, 2026',
  'lørdag 3. oktober 2026',
  '2026-10-03',
  '031026',
  '03102026',
  '20261003',
  '03.10.2026 13:30',
])('reads %j as a day', (text) => {
  expect(parseDay(text, NOW)).toEqual({ value: '2026-10-03' });
});

it.each([
  ['3.10', 'Give a date'],
  ['26-10-03', 'Give a date'],
  ['31. des 2027', '31 Dec 2027 has not come yet'],
])('refuses the day %j with its cause', (text, cause) => {
  expect(parseDay(text, NOW).problem.en).toContain(cause);
});
