import { textOf } from '../acceptance/pdf';
import { expect, expectAccessible, test } from '../chromium/fixtures';
import { Worker } from '../pages/Worker';

test.use({ locale: 'nb-NO' });

test('a zigzag from a poor phone is taped into a 22 m house connection', async ({
  driver,
  page,
}) => {
  const worker = new Worker(driver, 'nb');
  const { tape, words } = worker;
  await worker.begin('Tomt 4', 'water_sewer');
  await tape.house('10', '8');
  // It runs 12 m north from 4 m along the wall, and then 10 m on after a bend of 30°.
  await worker.pointAt('P1', 9, 3, 7);
  await driver.tap(words.editor.open('P1'));
  await tape.onWall('A', '4');
  await driver.tap(words.close);
  await worker.pointAt('P2', -1, 1, 6);
  await worker.pointAt('P3', 9, 12, 8);
  await worker.pointAt('P4', -1, 14, 5);
  await worker.pointAt('P5', 11, 13, 7);
  await worker.pointAt('P6', 5, 25, 6);
  await worker.part('stop_valve');
  await driver.tap(words.editor.open('P6'));
  await tape.distances({ A: '22,54', B: '20,68' });
  await driver.tap(words.close);

  await worker.tool('lengths');
  await expect(driver.field('P1 til P2')).toBeFocused();
  await driver.type('P1 til P2', '0,4');
  await page.keyboard.press('Enter');
  await expect(driver.field('P2 til P3')).toBeFocused();
  await driver.type('P2 til P3', '4,0,0');
  await driver.type('P3 til P4', '400 cm');
  await driver.type('P4 til P5', '5');
  await driver.type('P5 til P6', '5.00 m');
  for (const point of ['P2', 'P3', 'P5']) await driver.tap(`Rett fram i ${point}`, 'checkbox');
  await driver.tap('Lagre');
  await expect(driver.field('P2 til P3')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);

  // What was typed outlives a restart, and a length that is too short to reach is asked about.
  await driver.launch(`/trench/${worker.trenchId}/lengths`);
  await driver.type('P2 til P3', '4');
  await driver.tap('Lagre');
  await driver.sees('Se over dette målet');
  await driver.tap('Endre det');
  await driver.type('P1 til P2', '4');
  await worker.save();

  await driver.launch(`/trench/${worker.trenchId}/find`);
  for (const text of ['Finn P6', '22,54 m fra Hus, hjørne A', 'GPS ±6 m, tilpasset målene']) {
    await driver.sees(text);
  }
  await expect(page.getByRole('img', { name: /^Skisse av P6/ })).toContainText(/ABCD.*22,54 m/);

  await driver.launch(`/trench/${worker.trenchId}`);
  const pdf = (await worker.report()).bytes;
  const text = textOf(pdf);
  expect(text).toMatch(/(?<!ca\. )\b22 m\b/);
  expect(text).toContain('20,68 m fra Hus, hjørne B');
  expect(text).not.toContain('på tegningen');
});
