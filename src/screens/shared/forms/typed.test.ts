import { expect, it } from 'vitest';
import {
  depthSchema,
  pointInstallationSchema,
  tapeDistanceSchema,
  trenchSchema,
} from '@/trench/schema';
import { describeIssue, typedNumber, typedText } from './typed';

function read(schema, text) {
  const { data, error } = schema.safeParse(text);
  return error ? describeIssue(error.issues[0], 'en') : data;
}

it.each([
  ['120', 120],
  [' 120 ', 120],
  ['0', 0],
  ['-0', 0],
  ['1 200', 1200],
  ['1\u00A0200', 1200],
  ...[
    '120cm',
    '120 CM',
    '120 cm.',
    '1,2 m',
    '1.20m',
    '1,200 m',
    '1200 mm',
    '1 m 20',
    '1m 20cm',
    '120,0 cm',
    '1,2 meter',
    '\u200e120',
    '１２０',
  ].map((text) => [text, 120]),
  ['1,15 m', 115],
  ['21 m', 'Must be between 0 and 2000.'],
  ['2000', 2000],
  ['2500', 'Must be between 0 and 2000.'],
  ['−5', 'Must be between 0 and 2000.'],
  ['', 'Fill this in.'],
  ...['1,2', '2,00', '2.0', '120,0', '1.000', '1,2 cm', '1,234 m'].map((text) => [
    text,
    expect.stringMatching(/whole centimetres/),
  ]),
  ...[
    '1,5,2',
    '12abc',
    '1e3',
    '0x10',
    '12 5',
    'Ø110',
    '12 km',
    '45°',
    'cm',
    '1.000 cm',
    '1 m 2',
  ].map((text) => [text, expect.stringMatching(/one number/)]),
])('reads the depth %j', (text, expected) => {
  expect(read(typedNumber(depthSchema.shape.depthCm, 'cm'), text)).toEqual(expected);
});

it.each(['1,5', '1.5', ' 1,50 ', '1, 5', '+1.5', '1.5 m', '1,5m', '150 cm'])(
  'reads the distance %j as 1.5',
  (text) => {
    expect(read(typedNumber(tapeDistanceSchema, 'm'), text)).toBe(1.5);
  },
);

it.each(['110', 'Ø110', 'ø 110 mm', '⌀110', 'DN110', '11 cm'])(
  'reads the size %j as 110',
  (text) => {
    expect(read(typedNumber(pointInstallationSchema.shape.sizeMm, 'mm'), text)).toBe(110);
  },
);

it.each([
  ['45°', 45],
  ['22,5 grader', 22.5],
  ['45 m', expect.stringMatching(/one number in °/)],
])('reads the angle %j', (text, expected) => {
  expect(read(typedNumber(pointInstallationSchema.shape.crossingDeg, '°'), text)).toEqual(expected);
});

it.each([
  ['  Tomt 4 ', 'Tomt 4'],
  ['   ', 'Fill this in.'],
  ['x'.repeat(81), 'At most 80 characters.'],
])('reads the name %j', (text, expected) => {
  expect(read(typedText(trenchSchema.shape.name), text)).toBe(expected);
});
