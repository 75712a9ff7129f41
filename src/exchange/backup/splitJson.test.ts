import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitJson } from './splitJson';

function split(text, step) {
  const rows = {};
  const splitter = splitJson((key, json) => (rows[key] ??= []).push(JSON.parse(json)));
  for (let at = 0; at < text.length; at += step) splitter.push(text.slice(at, at + step));
  splitter.end();
  return rows;
}

const awkward = fc.string({ unit: fc.constantFrom(...'"\\{}[],: a') });
const rows = fc.array(fc.dictionary(awkward, fc.oneof(awkward, fc.jsonValue())), { minLength: 1 });
const texts = fc
  .tuple(fc.record({ points: rows, depths: rows }), fc.constantFrom(0, 2))
  .map(([document, indent]) => JSON.stringify(document, null, indent));
const steps = fc.integer({ min: 1, max: 60 });

test('gives the rows that JSON.parse gives, wherever the text is cut', () => {
  fc.assert(
    fc.property(texts, steps, (text, step) => {
      expect(JSON.stringify(split(text, step))).toBe(JSON.stringify(JSON.parse(text)));
    }),
    { seed: 1 },
  );
});

test('accepts a text with one character changed only if JSON.parse does', () => {
  const succeeds = (work) => Promise.try(work).then(Boolean, () => false);
  const typos = fc.constantFrom('', ...'"\\{}[],: 1');
  return fc.assert(
    fc.asyncProperty(fc.nat(), typos, steps, async (place, typo, step) => {
      const sound = '{"a": [{"b": "}"}, {}, {"c": [{}]}], "d": [{}, 1]}';
      const at = place % sound.length;
      const text = sound.slice(0, at) + typo + sound.slice(at + 1);
      expect(await succeeds(() => split(text, step))).toBe(await succeeds(() => JSON.parse(text)));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
