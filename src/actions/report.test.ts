import { describe, expect, it } from 'vitest';
import { POINTS_PER_METRE } from '@/drawing/plan/PlanView';
import { terms } from '@/i18n/texts';
import { destination } from '@/trench/geometry';
import { Cancelled } from '@/trench/Progress';
import { putTrench } from '~testing/putTrench';
import { everyFieldHolding, manyScripts } from '~testing/reportEdges';
import { fibreJob, houseJob, tapedDrainJob, withPhotos } from '~testing/reportJobs';
import { readReport, reportOf } from '~testing/reportOf';
import { berlin, seededTrench } from '~testing/seededTrench';
import { setEntitled, testCore } from '~testing/testCore';
import { makeReport, unprintableIn } from './report';

const count = (text, words) => text.replace(/\s+/g, ' ').split(words).length - 1;

async function reportOn(job, language) {
  const core = await testCore();
  return readReport(core, await job(core), language);
}

describe('the report', () => {
  it('is enough to dig by, file and sign on its first page', async () => {
    const { pages } = await reportOn(houseJob);
    expect(pages.length).toBeLessThanOrEqual(3);
    for (const words of [
      'Case number 27/00412',
      'post@example.com',
      'Length 22 m',
      'Filled in 5 Jan 2027',
      'P2 Stop valve W 180 cm S 198 cm SW 216 cm',
      'P3 Crossing, Power company 55 cm',
      'Street main',
      'Section 1: Driveway, P1–P4',
      'Point fixed by tape',
      'Stop valve 32 mm Spindle under an iron lid 18.42 m from House, corner A 21.34 m from House, corner B 3.15 m from the lamp post',
      '70° to the line 6 m along the trench from P1',
      'Place Date Signature',
    ])
      expect(pages[0].text.replace(/\s+/g, ' ')).toContain(words);
    expect(pages[0].pictures).toBe(1);
    expect(pages[0].text).not.toMatch(/GPS accuracy|on the plan:/);
  });

  it('tells the taped metres to a part, though nothing fixes the trench on the map', async () => {
    const core = await testCore();
    const records = await houseJob(core);
    const readings = records.readings.filter(({ from, to }) => from.pointId && to.pointId);
    const { pages } = await readReport(core, { ...records, readings });
    expect(count(pages[0].text, '6 m along the trench from P1')).toBe(1);
  });

  it('keeps the shallowest depth on a label that has no room for all', async () => {
    const core = await testCore();
    const records = await houseJob(core);
    const [{ id, trenchId }] = records.points;
    const depths = [99, 98, 97, 96, 95, 94, 93, 41].map((depthCm) => ({
      id: `d${depthCm}`,
      trenchId,
      pointId: id,
      depthCm,
      reference: 'top_of_pipe',
    }));
    const { text } = await readReport(core, { ...records, depths });
    expect(text).toMatch(/P1 Tapping\s+41 cm\s+93 cm/);
  });

  it('gives each fact once beside the drawings', async () => {
    const { text } = await reportOn(houseJob);
    expect(count(text, 'P4 170 cm 188 cm 206 cm')).toBe(1);
    expect(count(text, 'Sewer 110 mm PVC P1–P6 22 m 17 ‰ Yes 5 Jan 2027')).toBe(1);
    expect(count(text, 'GPS ±6 m, fitted to tape')).toBe(6);
    for (const words of [
      'Spindle',
      'lamp post',
      '13.42 m from',
      'P2, P3, P5 Straight on',
      'Asphalt',
    ])
      expect(count(text, words), words).toBe(1);
    expect(text.match(/61\.12\d{4}/g)).toHaveLength(6);
  });

  it('prints no length for points that lie closer than their GPS, and draws their circles', async () => {
    const { pages, text } = await reportOn((core) => houseJob(core, { taped: false }));
    const scale = Number(/Scale 1:(\d+)/.exec(text)[1]);
    const across = (12 * POINTS_PER_METRE) / scale;
    expect(pages[0].paths.some(({ width, height }) => Math.min(width, height) > across)).toBe(true);
    expect(pages[0].text).toMatch(/GPS accuracy.*61\.120153° N.*\(GPS ±6 m\)/s);
    expect(text).not.toMatch(/Length|fixed by tape/);
  });

  it('prints the plan’s figure beside every reading that does not hold on it', async () => {
    const core = await testCore();
    const records = await tapedDrainJob(core);
    const points = records.points.map((point, i) =>
      i === 2 ? { ...point, ...destination(point, 1, 0) } : point,
    );
    const { pages, text } = await readReport(core, { ...records, points });
    expect(pages[0].text).toContain('14.00 m (on the plan: 15.00 m)');
    expect(count(text, '14.00 m')).toBe(count(text, '14.00 m (on the plan: 15.00 m)'));
    expect(text).toMatch(/90° left \(on the plan: 94\.8° left\)/);
  });

  it('lays 400 m of duct in strips along the line, with their depths beneath', async () => {
    const { pages, text } = await reportOn(fibreJob);
    expect(pages.length).toBeLessThanOrEqual(4);
    const strips = text.match(/Main line: P\d+–P\d+, \d+–\d+ m from the start\sScale 1:1000/g);
    expect(strips.map((title) => /\d+–\d+(?= m)/.exec(title)[0])).toEqual([
      '0–133',
      '133–267',
      '267–400',
    ]);
    const { words } = pages[1];
    const under = (name) => words.filter((word) => word.text === name).at(-1);
    const apart = under('P12').x - under('P11').x;
    expect((apart * 1000) / POINTS_PER_METRE).toBeCloseTo(400 / 12, 1);
    expect(under('45 cm').y).toBeGreaterThan(under('70 cm').y);
    expect(pages[0].text).toMatch(/End cap\s61\.1232\d+° N/);
    for (const marking of ['red', 'green', 'yellow'])
      expect(pages[0].text).toContain(`DU 40 ${marking}`);
  });

  it('is in Norwegian throughout, with decimal commas and no word of approval', async () => {
    const { text, pages } = await reportOn((core) => houseJob(core, { taped: false }), 'nb');
    for (const words of [
      'Stoppekran',
      '3,15 m fra',
      '17 ‰',
      'Ikke i målestokk',
      'Den vurderer ikke',
    ])
      expect(text).toContain(words);
    expect(pages[0].text).toContain(`Side 1 av ${pages.length}`);
    expect(text.replace(/\d\d\.\d\d\.\d{4}|CC BY\s4\.0/g, '')).not.toMatch(/\d\.\d/);
    expect(text).not.toMatch(
      /Page|Scale|Depth|innmålt|stedfestet|godkjent|kontrollert|\bOK\b|m²|m³/i,
    );
  });

  it('prints a taped 10 × 12 m house, and the drain 1 m outside it, true to scale', async () => {
    const { pages } = await reportOn(tapedDrainJob);
    const { text, paths } = pages[0];
    const scale = Number(/Scale 1:(\d+)/.exec(text)[1]);
    const isOff = (length, metres) => Math.abs((length * scale) / POINTS_PER_METRE - metres) > 0.01;
    const drawn = (shortM, longM) =>
      paths.some(
        ({ width, height }) =>
          !isOff(Math.min(width, height), shortM) && !isOff(Math.max(width, height), longM),
      );
    expect(POINTS_PER_METRE).toBeCloseTo(2834.646, 3);
    expect([drawn(10, 12), drawn(12, 14), drawn(10.1, 12)]).toEqual([true, true, false]);
    expect(text.split('\n')).toEqual(
      expect.arrayContaining([...'ABCD', '10.00 m', '12.00 m', '14.00 m', '1.414 m']),
    );
  });

  it('names a surveyor’s points and their file, credits a colleague, and keeps its footer true', async () => {
    const trench = {
      alsoRecordedBy: [{ name: 'Graving AS', recordedBy: 'Driver 1' }],
      revisionNote: 'Extended to the garage',
    };
    const { records, files } = seededTrench(1, { points: 3, trench });
    const surveyed = {
      source: 'survey',
      accuracyM: 0.02,
      name: 'K17',
      code: '8250',
      heightM: 104.315,
      importedFrom: 'rover.kof',
    };
    const points = records.points.map((point, i) => (i ? point : { ...point, ...surveyed }));
    const { text, pages } = await reportOf({ records: { ...records, points }, files });
    expect(text.replace(/\s+/g, ' ')).toMatch(
      /K17 [\d. ]+104\.315 8250 Surveyed ±2 cm, from rover\.kof/,
    );
    expect(pages[0].text).toMatch(/Driver 1, Graving AS.*Extended to the garage/s);
    expect(count(text, `Except where marked Surveyed: ${terms.en.notASurvey}`)).toBe(pages.length);
  });

  it('fills pages with the photos, and tells their stage, an added one and a damaged one', async () => {
    const core = await testCore();
    const marks = [{ kind: 'ring', from: { x: 0.5, y: 0.5 }, to: { x: 0.75, y: 0.5 } }];
    const fields = [{ stage: 'covered', marks }, { undated: true }, { damaged: true }, {}, {}, {}];
    const { pages } = await readReport(core, await withPhotos(core, await houseJob(core), fields));
    const { text, pictures, paths } = pages.at(-1);
    expect(text).toMatch(
      /^Photos\s1\. P1 Tapping\sCovered · 5 Jan 2027.*Added 5 Jan 2027\sThe file is damaged/s,
    );
    expect(pictures).toBe(5);
    const sized = (wide, high) =>
      paths.filter(
        ({ width, height }) => Math.abs(width - wide) < 1 && Math.abs(height - high) < 1,
      );
    // Six frames, and a ring half as wide as its photo, in two strokes.
    expect([sized(252.5, 189.4).length >= 6, sized(126.25, 126.25).length]).toEqual([true, 2]);
  });

  it('prints look-alike signs, and names the texts that it cannot print', async () => {
    const core = await testCore();
    const { records } = seededTrench(1, { trench: { name: '⌀160 ∅110 5℃ 3㎜ 2⨯4' } });
    const points = records.points.map((point, i) => (i ? point : { ...point, name: 'Ω1' }));
    const { text } = await readReport(core, { ...records, points });
    expect(text).toContain('Ø160 Ø110 5°C 3mm 2×4');
    expect(text).not.toContain('\uFFFD');
    expect(unprintableIn({ ...records, points })).toBeUndefined();
    const trench = {
      ...records.trench,
      note: `${'Long. '.repeat(20)}Done 👷 by 王`,
      address: 'Åsveien 3',
    };
    expect(unprintableIn({ ...records, trench })).toEqual({
      characters: ['👷', '王'],
      excerpts: ['…g. Long. Long. Done 👷 by 王'],
    });
  });

  it('has a location map and UTM in Norway, and says plainly that it has no map in Berlin', async () => {
    const [inOslo, inBerlin] = [
      await reportOf(seededTrench(1)),
      await reportOf(seededTrench(1, { origin: berlin })),
    ];
    expect(inOslo.pages[0].text).toMatch(/Oslo.*OpenStreetMap/s);
    expect(inOslo.text).toContain('EUREF89 UTM 32');
    expect(inBerlin.text).toContain('No background map.');
    expect(inBerlin.text).not.toMatch(/OpenStreetMap|UTM/);
  });

  it('keeps Sami, Polish and Cyrillic letters, and line breaks, in every field', async () => {
    // Decomposed, as a Mac may give it, and with characters that mean something to a PDF.
    const typed = `${manyScripts.normalize('NFD')}\r\n) Tj ET \\ 👷`;
    const { text } = await reportOf(everyFieldHolding(typed));
    expect(count(text, `${manyScripts} ) Tj ET \\ \uFFFD`)).toBeGreaterThanOrEqual(37);
    expect(text).toContain(`${manyScripts}\n) Tj ET`);
  });

  it('carries the trench as CSV and GeoJSON', async () => {
    const { attachments } = await reportOf(seededTrench(1, { trench: { name: 'Åsveien 3' } }));
    const named = (ending) => Object.entries(attachments).find(([name]) => name.endsWith(ending));
    expect(named('.csv')[0]).toMatch(/^Åsveien 3/);
    expect(named('.csv')[1]).toMatch(/^trench,record_type,/);
    expect(JSON.parse(named('.geojson')[1]).features.length).toBeGreaterThan(10);
  });

  it('needs no subscription', async () => {
    const core = await testCore();
    const seeded = seededTrench(1);
    await putTrench(core, seeded);
    await setEntitled(core, false);
    expect((await readReport(core, seeded.records)).text).toContain(seeded.records.trench.name);
  });

  it('reports progress that only goes forward, and leaves no file when cancelled at any stage', async () => {
    const core = await testCore();
    const { records } = seededTrench(1, { points: 60 });
    const seen = [];
    const { path } = await makeReport(core, records, 'en', async (done) => void seen.push(done));
    expect(seen.filter((done, i) => done < seen[i - 1] - 1e-9)).toEqual([]);
    expect(seen.at(-1)).toBe(1);
    for (const stopAt of [0, 0.3, 0.8, 1]) {
      const progress = (done) =>
        done >= stopAt ? Promise.reject(new Cancelled()) : Promise.resolve();
      await expect(makeReport(core, records, 'en', progress)).rejects.toThrow(Cancelled);
    }
    expect(await core.files.list('outbox')).toEqual([path]);
  });
});
