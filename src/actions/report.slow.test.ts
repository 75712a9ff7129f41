import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { describe, expect, it } from 'vitest';
import { terms } from '@/i18n/texts/terms';
import { edgeTrenches, everyFieldHolding } from '~testing/reportEdges';
import { reportOf } from '~testing/reportOf';
import { seededJpeg } from '~testing/seededJpeg';
import { seededTrench } from '~testing/seededTrench';
import { REPORT_COPY_BYTES } from './photoCopies';

const WALK = '../shared/files/tracks/walking-pixel7-2023.txt';
/** The title strip and the footer lie below this, counted up from the page's foot. */
const STRIP_Y = 72;

const overlap = (a, b) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > 0.5 &&
  Math.abs(a.y - b.y) < 0.75 * Math.min(a.height, b.height);

function expectSound({ file, pages }) {
  execFileSync('qpdf', ['--check', file]);
  for (const [index, { text, words }] of pages.entries()) {
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(text).toContain(terms.en.notASurvey);
    expect(text).not.toMatch(/undefined|NaN|Infinity/);
    const level = words.filter((word) => word.level);
    const content = level.filter(({ y }) => y > STRIP_Y - 10);
    expect(content.length, `page ${index + 1} is blank`).toBeGreaterThan(1);
    expect(
      content.filter(({ x, y, width }) => x < 39 || x + width > 556 || y < STRIP_Y + 8 || y > 804),
    ).toEqual([]);
    expect(level.filter((a, i) => level.slice(0, i).some((b) => overlap(a, b)))).toEqual([]);
  }
}

const sheetsOf = ({ pages }) => pages.filter(({ text }) => text.includes('Legend'));
const namesOnSheets = (report) =>
  new Set(sheetsOf(report).flatMap(({ text }) => text.match(/\bP\d+/g) ?? []));

describe('the report at the edges', () => {
  it.each(Object.keys(edgeTrenches))('is sound with %s', async (name) => {
    expectSound(await reportOf(edgeTrenches[name]()));
  });

  it.each([
    'a 3 km line',
    'points half a metre apart in a long line',
    'every type, every kind and forty layers',
  ])('names every point of %s, on detail sheets', async (name) => {
    const seeded = edgeTrenches[name]();
    const report = await reportOf(seeded);
    expect(sheetsOf(report).length).toBeGreaterThan(1);
    expect(namesOnSheets(report).size).toBe(seeded.records.points.length);
  });

  it('names both of two points on one spot', async () => {
    const report = await reportOf(edgeTrenches['two points on one spot']());
    expect(sheetsOf(report).map(({ text }) => text.includes('P1, P2'))).toEqual([true]);
  });

  it('loses no word of a 2,000-character note', async () => {
    const words = Array.from({ length: 400 }, (_, i) => `w${100 + i}`);
    const { text } = await reportOf(everyFieldHolding(words.join(' ')));
    const counts = words.slice(40).map((word) => text.split(word).length - 1);
    // The site, an area, a photo, a chamber, two pipes with a change each, two depths, three layers.
    expect(new Set(counts)).toEqual(new Set([13]));
  });

  it('says which photo is missing, and prints the others', async () => {
    const { text, pages } = await reportOf(edgeTrenches['a missing photo file']());
    expect(text).toMatch(/The photo file is missing\.\sP2/);
    expect(pages.reduce((sum, { pictures }) => sum + pictures, 0)).toBe(2);
  });

  it('fits thirty photos in an 8 MB e-mail, however badly they compress', async () => {
    const withoutPhotoBytes = await reportOf(
      seededTrench(1, { points: 30, photos: Array(30).fill(seededJpeg(1, 8, 6)) }),
    );
    expect(fs.statSync(withoutPhotoBytes.file).size + 30 * REPORT_COPY_BYTES).toBeLessThan(8e6);
  });

  it.skipIf(!fs.existsSync(WALK))('draws the loop of a real walk', async () => {
    const fixes = fs
      .readFileSync(WALK, 'utf8')
      .match(/^Fix,GPS,.*/gm)
      .map((line) => line.split(','));
    const { records, files } = seededTrench(1, { points: fixes.length, bare: true });
    const points = records.points.map((point, i) => ({
      ...point,
      lat: +fixes[i][2],
      lon: +fixes[i][3],
    }));
    const report = await reportOf({ records: { ...records, points }, files });
    expectSound(report);
    expect(namesOnSheets(report).size).toBeGreaterThan(0.9 * fixes.length);
  });
});
