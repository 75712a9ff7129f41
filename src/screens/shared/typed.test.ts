import { expect, it } from 'vitest';
import { depthSchema, tapeDistanceSchema, trenchSchema } from '@/trench/schema';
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
  ['120,0', 120],
  ['2000', 2000],
  ['2500', 'Must be between 0 and 2000.'],
  ['−5', 'Must be between 0 and 2000.'],
  ['', 'Fill this in.'],
  ['1,2', 'Type a whole number, without decimals.'],
  ['1.000', 'Type a whole number, without decimals.'],
  ...['1,5,2', '12abc', '1e3', '0x10', '12 5'].map((text) => [
    text,
    expect.stringMatching(/one number/),
  ]),
])('reads the depth %j', (text, expected) => {
  expect(read(typedNumber(depthSchema.shape.depthCm), text)).toEqual(expected);
});

it.each(['1,5', '1.5', ' 1,50 ', '1, 5', '+1.5'])('reads the distance %j as 1.5', (text) => {
  expect(read(typedNumber(tapeDistanceSchema), text)).toBe(1.5);
});

it.each([
  ['  Tomt 4 ', 'Tomt 4'],
  ['   ', 'Fill this in.'],
  ['x'.repeat(81), 'At most 80 characters.'],
])('reads the name %j', (text, expected) => {
  expect(read(typedText(trenchSchema.shape.name), text)).toBe(expected);
});
