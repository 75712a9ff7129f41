import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refusal } from '@/i18n/Refusal';
import { checkChanges } from '@/trench/integrity';
import { emptyTables } from '@/trench/records';
import { everyExport } from '~testing/everyExport';
import { fullTrench } from '~testing/fullTrench';
import { placedFile, pointList } from '~testing/pointFiles';
import { oslo } from '~testing/seededTrench';
import { readTyped } from '../coordinates/typed';
import { noPicks } from './placing';
import { previewImport } from './preview';

const numRuns = Number(process.env.FUZZ_RUNS ?? 400);
const seed = Number(process.env.FUZZ_SEED ?? 1);

const pieces = [
  ...'\n\r\t;,."<>&-_ 059e',
  '\0',
  '\xff',
  '\xc3',
  ' 09_91\n',
  ' 09_96\n',
  ' 09_73\n',
  ' 05 ',
  '1e999',
  '9'.repeat(400),
  'UTM 99',
  'EPSG:4326',
  '[kind=branch]',
  '[source=gps accuracy_m=9]',
  '__proto__',
  '<trk>',
  '<wpt lat="1" lon="1"/>',
  'Lat;Lon\n',
  '°',
  'N',
];

/** Cuts, repeats and puts in pieces, at shares of the text's length. */
const damages = fc.array(
  fc.tuple(
    fc.nat(1000),
    fc.nat(30),
    fc.constantFrom('cut', 'repeat', 'put'),
    fc.constantFrom(...pieces),
  ),
  { minLength: 1, maxLength: 5 },
);
const damaged = (sound, changes) =>
  changes.reduce((text, [share, length, how, piece]) => {
    const at = Math.floor((text.length * share) / 1000);
    const put = { cut: '', repeat: text.slice(at, at + 3 * length), put: piece }[how];
    return text.slice(0, at) + put + text.slice(how === 'cut' ? at + length : at);
  }, sound);

const full = fullTrench();
const empty = { ...emptyTables, trench: full.trench, lines: [full.lines[1]] };
const samples = {
  kof: async () => (await everyExport(full)).kof,
  csv: async () => pointList('csv', 6),
  'headless csv': async () => pointList('csv', 6).replace(/.*\n/, ''),
  gpx: async () => pointList('gpx', 6),
};

test.each(Object.keys(samples))(
  'a damaged %s is refused in words, or gives a trench that can be stored',
  async (format) => {
    const sound = await samples[format]();
    let read = 0;
    const property = fc.asyncProperty(
      damages,
      fc.constantFrom(empty, full),
      async (changes, records) => {
        const file = await placedFile(
          Buffer.from(damaged(sound, changes), 'latin1'),
          oslo,
          25832,
        ).catch((error) => {
          expect(error).toBeInstanceOf(Refusal);
        });
        if (!file) return;
        read++;
        expect(
          checkChanges(previewImport(records, file.groups, 'a', noPicks).after, records),
        ).toBeUndefined();
      },
    );
    await fc.assert(property, { seed, numRuns });
    expect(read).toBeGreaterThan(numRuns / 50);
  },
);

test('damaged typed coordinates are a position on the globe, or a fault', () => {
  const texts = fc.constantFrom(
    '32V 598 049 6 642 408 h 41,2',
    `Pos: 59°54'27.0"N 10°45'11.16"E`,
    'https://maps.example/dir/59.95,10.70/59.9,10.75/data=!3d59.9!4d10.7%2C',
  );
  const property = fc.property(texts, damages, (text, changes) => {
    const { lat = 0, lon = 0 } = readTyped(damaged(text, changes), oslo).read?.position ?? {};
    expect(Math.abs(lat) <= 90 && Math.abs(lon) <= 180).toBe(true);
  });
  fc.assert(property, { seed, numRuns: 3 * numRuns });
});
