import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import range from 'lodash/range';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { emptyBasemap } from '@/basemap/Basemap';
import { POINTS_PER_METRE } from '@/drawing/plan/PlanView';
import { ownZoneOf } from '@/exchange/utmZone';
import { languages } from '@/i18n/language';
import { reportTexts, terms } from '@/i18n/texts';
import { bundledBackground } from '@/report/bundledBackground';
import { writeReport } from '@/report/writeReport';
import { fillFile } from '@/storage/storeFile';
import { planeAt } from '@/trench/geometry';
import { readPdf } from '~testing/readPdf';
import { edgeTrenches, everyFieldHolding, randomTrench } from '~testing/reportEdges';
import { fibreJob, houseJob, lillehammer, tapedDrainJob, withSiteMap } from '~testing/reportJobs';
import { readReport, reportOf } from '~testing/reportOf';
import { seededJpeg } from '~testing/seededJpeg';
import { seededTrench } from '~testing/seededTrench';
import { testCore } from '~testing/testCore';
import { REPORT_COPY_BYTES } from './photos/copies';

const PAGE_COPY_BYTES = 450_000;
const WALK = '../shared/files/tracks/walking-pixel7-2023.txt';
/** The title strip and the footer lie below this, counted up from the page's foot. */
const STRIP_Y = 72;

const overlap = (a, b) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > 0.5 &&
  Math.abs(a.y - b.y) < 0.75 * Math.min(a.height, b.height);

function expectSound({ file, pages }, language = 'en') {
  execFileSync('qpdf', ['--check', file]);
  for (const [index, { text, words }] of pages.entries()) {
    expect(text).toContain(reportTexts[language].page(index + 1, pages.length));
    expect(text).toContain(terms[language].notASurvey);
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

/** What stands between a plan's heading and its north arrow, which is drawn last. */
const plansOf = ({ text }) => text.match(/Scale 1:.*?\nN\n/gs) ?? [];
const namesOnPlans = (report) =>
  new Set(
    plansOf(report)
      .join()
      .match(/\bP\d+/g),
  );

describe('the report at the edges', () => {
  it.each(Object.keys(edgeTrenches))('is sound with %s', async (name) => {
    expectSound(await reportOf(edgeTrenches[name]()));
  });

  it.each([
    ['house', houseJob],
    ['untaped house', (core) => houseJob(core, { taped: false })],
    ['fibre', fibreJob],
    ['drain', (core) => tapedDrainJob(core, 70)],
  ])('is sound with the %s job, in both languages', async (_name, job) => {
    const core = await testCore();
    const records = await job(core);
    for (const language of languages)
      expectSound(await readReport(core, records, language), language);
  });

  it('names every point, gives every depth and tells every misfit, of 25 random trenches', async () => {
    const core = await testCore();
    for (const seed of range(1, 26)) {
      const { records } = randomTrench(seed * 77);
      const report = await readReport(core, records);
      const text = report.text.replace(/\s+/g, ' ');
      expectSound(report);
      const lacking = [
        ...records.points.map(({ name }) => name).filter((name) => !namesOnPlans(report).has(name)),
        ...records.depths.map(({ depthCm }) => `${depthCm} cm`).filter((cm) => !text.includes(cm)),
        ...records.readings
          .map(({ distanceM, alongM }) => `${(distanceM ?? alongM).toFixed(2)} m`)
          .filter((metres) => {
            const after = text.split(metres).slice(1);
            return !after.length || !after.every((rest) => /^[^(]{0,40}\(on the plan: /.test(rest));
          }),
      ];
      expect(lacking, `seed ${seed}`).toEqual([]);
      if (records.pointInstallations.some(({ kind }) => kind === 'stop_valve'))
        expect(report.pages[0].text).toMatch(/Where to find it.*Stop valve/s);
    }
  });

  it('shows the streets under the plan, and 20 m round the trench', async () => {
    const core = await testCore();
    const records = await houseJob(core);
    const road = [-60, 60].map((eastM) => planeAt(lillehammer).toPosition({ eastM, northM: -22 }));
    const map = emptyBasemap();
    map.lines.road.push(road);
    const background = {
      ...bundledBackground(core.assets),
      plan: async () => ({ level: 'street', map }),
    };
    const sources = {
      records,
      language: 'en',
      now: core.now(),
      assets: core.assets,
      background,
      utmZone: ownZoneOf(records),
      csvDialect: 'comma',
    };
    await fillFile(core.files, 'streets.pdf', (sink) =>
      writeReport(sources, sink, async () => undefined),
    );
    const file = `${core.folder}/streets.pdf`;
    const report = { file, ...(await readPdf(fs.readFileSync(file))) };
    expectSound(report);
    expect(report.pages).toHaveLength(3);
    expect(report.pages[0].text).toMatch(/Background\smap:\s©\sOpenStreetMap/);
    expect(report.pages[1].text).toMatch(/^Surroundings\sScale 1:750/);
  });

  it('lays the pinned map under the plan, with its house where the taped one is', async () => {
    const core = await testCore();
    const { file, pages } = await readReport(core, await withSiteMap(core, await houseJob(core)));
    const png = execFileSync('pdftoppm', ['-png', '-r', '72', '-singlefile', file]);
    const { data, info } = await sharp(png).raw().toBuffer({ resolveWithObject: true });
    const isHouse = (i) =>
      data[3 * i + 1] > data[3 * i] + 90 && data[3 * i] > 90 && data[3 * i] < 115;
    const green = range(info.width * info.height).filter(isHouse);
    const at = green.map((i) => ({
      x: i % info.width,
      y: info.height - Math.floor(i / info.width),
    }));
    for (const letter of 'ABCD') {
      const { x, y } = pages[0].words.find(({ text }) => text === letter);
      expect(Math.min(...at.map((spot) => Math.hypot(spot.x - x, spot.y - y)))).toBeLessThan(14);
    }
    expect(green.length / (10 * 12 * (POINTS_PER_METRE / 200) ** 2)).toBeCloseTo(0.9, 0.7);
    expect(pages.at(-1)).toMatchObject({
      pictures: 1,
      text: expect.stringMatching(/^Attachment 1: Site map/),
    });
  });

  it.each([
    'a 3 km line',
    'points half a metre apart in a long line',
    'a long line with thirty branches',
  ])('names every point of %s, on closer plans', async (name) => {
    const seeded = edgeTrenches[name]();
    const report = await reportOf(seeded);
    expect(plansOf(report).length).toBeGreaterThan(1);
    expect(namesOnPlans(report).size).toBe(seeded.records.points.length);
  });

  it('names both of two points on one spot', async () => {
    const report = await reportOf(edgeTrenches['two points on one spot']());
    expect(plansOf(report).map((text) => text.includes('P1, P2'))).toEqual([true]);
  });

  it('draws a trench across the date line at its own scale, with both its points', async () => {
    const [plan] = plansOf(await reportOf(edgeTrenches['a line across the date line']()));
    expect(plan).toMatch(/^Scale 1:150 .*P1.*P2/s);
  });

  it('gives 200 parts and 200 depths on one point a line each at most', async () => {
    const { pages, text } = await reportOf(edgeTrenches['200 parts and 200 depths on one point']());
    expect(pages.length).toBeLessThanOrEqual(7);
    for (const words of ['Chamber 425 mm (200)', '299 cm'])
      expect(text.split(words)).toHaveLength(2);
  });

  it('loses no word of a 2,000-character note', async () => {
    const words = Array.from({ length: 400 }, (_, i) => `w${100 + i}`);
    const { text } = await reportOf(everyFieldHolding(words.join(' ')));
    const counts = words.slice(40).map((word) => text.split(word).length - 1);
    // The site, the revision, an area, a photo, a chamber, two pipes with a change each, two depths
    // and three layers.
    expect(new Set(counts)).toEqual(new Set([14]));
  });

  it('says which photo is missing, and prints the others', async () => {
    const { text, pages } = await reportOf(edgeTrenches['a missing photo file']());
    expect(text).toMatch(/The file is missing or damaged\.\s2\. P2/);
    expect(pages.reduce((sum, { pictures }) => sum + pictures, 0)).toBe(2);
  });

  it('fits thirty photos and a site map in an 8 MB e-mail, however badly they compress', async () => {
    const withoutPhotoBytes = await reportOf(
      seededTrench(1, { points: 30, photos: Array(30).fill(seededJpeg(1, 8, 6)) }),
    );
    expect(
      fs.statSync(withoutPhotoBytes.file).size + 30 * REPORT_COPY_BYTES + PAGE_COPY_BYTES,
    ).toBeLessThan(8e6);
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
    expect(namesOnPlans(report).size).toBeGreaterThan(0.9 * fixes.length);
  });
});
