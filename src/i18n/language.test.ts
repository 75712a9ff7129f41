import { expect, it } from 'vitest';
import { formatDateTime, formatNumber, formatTaped } from './format';
import { languageFor } from './language';
import * as topics from './texts';

it.each([
  [['nb-NO'], 'nb'],
  [['nn-NO'], 'nb'],
  [['no'], 'nb'],
  [['pl-PL', 'nb-NO', 'en-GB'], 'nb'],
  [['en-NO', 'nb-NO'], 'en'],
  [['nl-NL'], 'en'],
  [[], 'en'],
])('speaks to a device set to %j in %s', (tags, language) => {
  expect(languageFor(tags)).toBe(language);
});

it('writes numbers and times as each language does', () => {
  const time = new Date(2027, 0, 6, 14, 5).toISOString();
  expect([formatNumber(1.5, 'nb'), formatDateTime(time, 'nb')]).toEqual([
    '1,5',
    '06.01.2027 14:05',
  ]);
  expect([formatNumber(1.5, 'en'), formatDateTime(time, 'en')]).toEqual([
    '1.5',
    '6 Jan 2027 14:05',
  ]);
});

it('prints a tape reading as finely as it was read', () => {
  expect([4, 21.4, 11.045].map((m) => formatTaped(m, 'nb'))).toEqual(['4,00', '21,40', '11,045']);
});

const texts = Object.values(topics);

function phrases(value, path = '') {
  if (typeof value !== 'object') return [[path, String(value)]];
  return Object.entries(value).flatMap(([key, inner]) => phrases(inner, `${path}.${key}`));
}

it('has every phrase in both languages, and none blank', () => {
  expect(texts.length).toBeGreaterThan(10);
  for (const { en, nb } of texts) {
    expect(Object.keys(Object.fromEntries(phrases(nb))).sort()).toEqual(
      Object.keys(Object.fromEntries(phrases(en))).sort(),
    );
    expect(phrases({ en, nb }).filter(([, phrase]) => !phrase.trim())).toEqual([]);
  }
});

it('never calls a record surveyed, checked or approved in Bokmål', () => {
  const verdict = /(?<!ikke )innmålt|stedfestet|godkjent|kontrollert|\bOK\b|i henhold til/;
  expect(texts.flatMap(({ nb }) => phrases(nb)).filter(([, text]) => verdict.test(text))).toEqual(
    [],
  );
});
