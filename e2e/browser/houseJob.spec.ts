import fs from 'node:fs';
import { readingTexts } from '@/i18n/texts';
import { planeAt } from '@/trench/geometry';
import { readArchive } from '../../testing/backupArchive';
import { readPdf } from '../../testing/readPdf';
import { expect, test } from '../chromium/fixtures';
import { Worker } from '../pages/Worker';

test.use({ locale: 'nb-NO', viewport: { width: 360, height: 640 } });

const { fixed, gps } = readingTexts.nb.hold;

/** Metres east and north of the house's corner A: where each point is, and where the phone says. */
const walk = [
  { truth: [4, 0], fix: [9, -2] },
  { truth: [4, 4], fix: [-2, 6] },
  { truth: [4, 8], fix: [-1, 11] },
  { truth: [4, 12], fix: [9, 9] },
  { truth: [8, 15], fix: [13, 13] },
  { truth: [12, 18], fix: [10, 23] },
];

test('a 22 m house connection, walked with a phone 5–8 m off and then taped, prints 22 m', async ({
  driver,
  page,
}, info) => {
  test.slow();
  const worker = new Worker(driver, 'nb');
  await worker.begin('Kirkeveien 14', 'water_sewer');
  await driver.seesControl('Legg til punkt her');
  await worker.tape.house('10', '8');
  for (const [i, { fix }] of walk.entries()) {
    await worker.pointAt(`P${i + 1}`, fix[0], fix[1], 7 + (i % 2));
    if (i === 4) await worker.part('stop_valve');
  }

  const offer = page.getByRole('button', { name: /^Punktene ligger for tett/ });
  await expect(offer).toBeVisible();
  await worker.lengths(['4', '4', '4', '5', '5'], ['P2', 'P3', 'P5']);
  await driver.tap('Åpne P6');
  await driver.tap('Forrige punkt');
  await worker.tape.distances({ A: '17', B: '15,13' });
  await driver.sees(fixed);
  await driver.tap('Forrige punkt');
  await driver.sees(gps);
  await worker.tape.distances({ A: '12,65' });
  for (const name of ['P3', 'P2', 'P1']) {
    await driver.tap('Forrige punkt');
    await driver.sees(`${name} · Hovedgrøft`);
  }
  await worker.tape.onWall('A', '4');
  for (const name of ['P2', 'P3', 'P4', 'P5', 'P6']) {
    await driver.tap('Neste punkt');
    await driver.sees(`${name} · Hovedgrøft`);
    await driver.sees(fixed);
  }
  await driver.tap('Lukk');
  await expect(offer).toHaveCount(0);

  await driver.tap('Tilbake');
  const { bytes } = await worker.report();
  fs.writeFileSync(info.outputPath('report.pdf'), bytes);
  const text = (await readPdf(bytes)).text.replace(/\s+/g, ' ');
  expect(text).toMatch(/(?<!ca\. |\d|,)22 m/);
  expect(text).toMatch(/17,00 m/);
  expect(text).toMatch(/15,13 m/);
  expect(text).not.toMatch(/på tegningen:/);

  await driver.launch('/backup');
  const backup = await driver.shared(() => driver.tap('Eksporter alt som ZIP'));
  const { points, areas } = await readArchive(backup.bytes);
  const plane = planeAt(areas[0].corners[0]);
  for (const [i, { truth }] of walk.entries()) {
    const { eastM, northM } = plane.toOffset(points[i]);
    expect(Math.hypot(eastM - truth[0], northM - truth[1])).toBeLessThan(0.15);
  }
});
