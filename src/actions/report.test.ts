import { describe, expect, it } from 'vitest';
import { POINTS_PER_METRE } from '@/drawing/plan/PlanView';
import { terms } from '@/i18n/texts/terms';
import { Cancelled } from '@/trench/Progress';
import { putTrench } from '~testing/putTrench';
import { everyFieldHolding, manyScripts } from '~testing/reportEdges';
import { tapedDrainJob, waterAndSewerJob } from '~testing/reportJobs';
import { readReport, reportOf } from '~testing/reportOf';
import { berlin, seededTrench } from '~testing/seededTrench';
import { setEntitled, testCore } from '~testing/testCore';
import { makeReport } from './report';

describe('the report', () => {
  it('leads to the stop valve from its first page, and again on the plan', async () => {
    const core = await testCore();
    const { pages } = await readReport(core, await waterAndSewerJob(core));
    expect(pages[0].text).toMatch(
      /P2\sStop valve 32 mm.*?15\.20 m from the SW house corner.*?170 cm\s+Water 32 mm PE/s,
    );
    expect(pages[1].text).toContain('P2 Stop valve\n15.20 m from the SW house corner');
    for (const code of ['W 32 PE', 'S 110 PVC', 'SW 110 PVC'])
      expect(pages[1].text).toContain(code);
  });

  it('is in Norwegian throughout, with decimal commas and no word of approval', async () => {
    const core = await testCore();
    const { text, pages } = await readReport(core, await waterAndSewerJob(core), 'nb');
    for (const words of [
      'Stoppekran',
      '15,20 m fra',
      '17 ‰',
      'Ikke i målestokk',
      terms.nb.notASurvey,
    ]) {
      expect(text).toContain(words);
    }
    expect(pages[0].text).toContain(`Side 1 av ${pages.length}`);
    expect(text).not.toMatch(
      /Page|Scale|Depth|innmålt|stedfestet|godkjent|kontrollert|\bOK\b|m²|m³/i,
    );
  });

  it('prints a taped 10 × 12 m house, and the drain 1 m outside it, true to scale', async () => {
    const core = await testCore();
    const { pages } = await readReport(core, await tapedDrainJob(core));
    const { text, paths } = pages[1];
    const scale = Number(/Scale 1:(\d+)/.exec(text)[1]);
    const isOff = (length, metres) => Math.abs((length * scale) / POINTS_PER_METRE - metres) > 0.01;
    const drawn = (wideM, deepM) =>
      paths.some(({ width, height }) => !isOff(width, wideM) && !isOff(height, deepM));
    expect(POINTS_PER_METRE).toBeCloseTo(2834.646, 3);
    expect([drawn(10, 12), drawn(12, 14), drawn(10.1, 12)]).toEqual([true, true, false]);
    expect(text.split('\n')).toEqual(
      expect.arrayContaining([...'ABCD', '10.00 m', '12.00 m', '14.00 m', '1.414 m']),
    );
  });

  it('draws no dimension to a point that has since been moved, and still lists the reading', async () => {
    const core = await testCore();
    const records = await tapedDrainJob(core);
    const points = records.points.map((point, i) =>
      i === 1 ? { ...point, lat: point.lat - 2e-5 } : point,
    );
    const { pages, text } = await readReport(core, { ...records, points });
    expect(pages[1].text).not.toContain('14.00 m');
    expect(text).toContain('14.00 m');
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
    const count = (words) => text.replaceAll('\n', ' ').split(words).length - 1;
    expect(count(`${manyScripts} ) Tj ET \\ \uFFFD`)).toBeGreaterThanOrEqual(37);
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
