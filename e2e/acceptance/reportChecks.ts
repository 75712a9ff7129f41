import assert from 'node:assert/strict';
import { areaColours, landColour } from '@/basemap/basemapStyle';
import { linearStyles } from '@/drawing/installationStyle';
import { berlin, seededTrench } from '../../testing/seededTrench';
import type { Flow } from './Flow';
import { coloursOf, textOf } from './pdf';

const FOOTER =
  'Positions as reported by the phone; not a survey. The app records and does not assess.';
const VERDICTS =
  /warning(?! tape)|\b(pass(ed)?|fail(ed)?|approved|ok|shallow|too \w+|minimum|required|compliant|checklist|volume)\b|[✓✔✗⚠]|m[²³]/i;

export const expiredEntitlement: Flow = async (app, driver) => {
  const id = await app.seed(seededTrench(1, { points: 3, trench: { name: 'Storgata 1' } }));
  await driver.endSubscription();
  await driver.launch('/');
  await driver.seesControl('New trench', { disabled: true });
  await driver.seesControl('Subscribe');
  await driver.tap(/^Storgata 1/);
  const addButtons = {
    Map: /^Add point (here|at crosshair)$/,
    Installations: 'Add installation',
    Depths: 'Add depth',
    Photos: 'Take photo',
    Attachments: 'Add attachment',
    Backfill: 'Add layer',
  };
  for (const [page, button] of Object.entries(addButtons)) {
    await driver.tap(page);
    await driver.seesControl(button, { disabled: true });
    await driver.back();
  }

  await driver.tap(/^Report/);
  assert.match(textOf(await app.report.generate()), /Storgata 1/);
  const textShared = async (format) => String(Buffer.from((await app.report.share(format)).bytes));
  assert.equal((await textShared('CSV')).match(/^"Storgata 1","?point"?,/gm)?.length, 3);
  assert.equal(JSON.parse(await textShared('GeoJSON')).type, 'FeatureCollection');
  assert.equal((await app.stored()).points.length, 3);

  await driver.launch(`/trench/${id}`);
  await driver.tap('Delete');
  await driver.sees(/^Delete “Storgata 1”/);
  await driver.tap('Delete');
  await driver.sees('No trenches yet');
};

async function drawnIn(pdf: Uint8Array) {
  const { first, plan } = await coloursOf(pdf);
  return {
    fjord: first.has(areaColours.water),
    ground: plan.has(landColour) || plan.has(areaColours.builtUp),
    line: plan.has(linearStyles.water.color.toUpperCase()),
  };
}

export const norwayReport: Flow = async (app, driver) => {
  const [inOslo, inBerlin] = [seededTrench(1), seededTrench(2, { origin: berlin })];
  await driver.airplaneMode();
  await app.seed(inOslo, inBerlin);

  await app.report.open(inOslo.records.trench.id);
  const withMap = await app.report.generate();
  assert.match(textOf(withMap), /The trench.*© OpenStreetMap contributors/);
  assert.deepEqual(await drawnIn(withMap), { fjord: true, ground: true, line: true });

  await app.report.open(inBerlin.records.trench.id);
  const without = await app.report.generate();
  assert.match(textOf(without), /No background map\./);
  assert.doesNotMatch(textOf(without), /OpenStreetMap/);
  assert.deepEqual(await drawnIn(without), { fjord: false, ground: false, line: true });
};

export const noJudgements: Flow = async (app, driver) => {
  const { records, files } = seededTrench(1, { points: 2 });
  const [water] = records.linearInstallations;
  const depths = [{ ...records.depths[0]!, depthCm: 10, installationId: water!.id }];
  const id = await app.seed({ records: { ...records, depths }, files });
  await driver.launch(`/trench/${id}`);
  await driver.tap('Depths');
  await driver.sees('10 cm');
  await driver.seesNo(VERDICTS);
  await driver.back();
  await driver.tap(/^Report/);
  const text = textOf(await app.report.generate());
  await driver.seesNo(VERDICTS);
  assert.match(text, /\b10 cm/);
  assert.doesNotMatch(text, VERDICTS);
  assert.equal(text.split(FOOTER).length - 1, text.match(/Page \d+ of \d+/g)!.length);
};
