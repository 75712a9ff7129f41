import { seededTrench } from '../../testing/seededTrench';
import { expect, expectAccessible, test } from '../chromium/fixtures';

const site = (seed, shape = {}) =>
  seededTrench(seed, { points: 5, bare: true, trench: { purpose: 'water_sewer' }, ...shape });

test('a stepped form takes its draft along, and a pipe’s draft needs no point', async ({
  app,
  driver,
}) => {
  const id = await app.seed(site(1));
  await app.map.open(id);
  await driver.tap('Add depth');
  await driver.type('Depth', '1,2 m');
  for (let step = 0; step < 3; step++) await driver.tap('Previous point');
  await driver.seesValue('Depth', '1,2 m');
  await driver.tap('Back');
  await driver.tap('Add depth');
  await driver.sees('Depth at P5');
  await driver.seesValue('Depth', '');
  await driver.type('Depth', '150');
  await driver.tap('Save');

  await driver.tap('Add installation');
  await driver.tap('Chamber', 'radio');
  await driver.tap('Previous point');
  await driver.tap('Back');
  await driver.tap('Add installation');
  await driver.seesControl('Point: P5');
  await driver.tap('Joint', 'radio');
  await driver.tap('Save');

  await driver.tap('Add point here');
  await driver.seesControl('Open P6');
  await driver.tap('Add installation');
  await driver.tap('Along the line', 'radio');
  await driver.tap('Gas', 'radio');
  await driver.type('Nominal size', 'Ø63');
  await driver.tap('Back');
  await driver.tap('Undo last: add P6');
  await driver.seesControl('Open P5');

  await driver.tap('Back');
  const drafts = ['Depth at P2', 'Installation at P4', 'Installation'];
  for (const draft of drafts) await driver.sees(`Not saved yet: ${draft}`);
  for (const _ of drafts) {
    await driver.tap('Continue');
    await driver.tap('Save');
    await driver.route(new RegExp(`${id}$`));
  }
  const { points, depths, pointInstallations, linearInstallations } = await app.stored();
  const at = ({ pointId }) => points.find((point) => point.id === pointId).name;
  expect(depths.map((depth) => `${at(depth)} ${depth.depthCm}`)).toEqual(['P5 150', 'P2 120']);
  expect(pointInstallations.map((part) => `${at(part)} ${part.kind}`)).toEqual([
    'P5 joint',
    'P4 chamber',
  ]);
  expect(linearInstallations).toMatchObject([{ type: 'gas', sizeMm: 63 }]);
});

test('pipes come from the last such job, and each keeps its own way of measuring', async ({
  app,
  driver,
  page,
}) => {
  const [last, next] = [site(1, { bare: false }), site(2)];
  await app.seed(last, next);
  const id = next.records.trench.id;
  await driver.launch(`/trench/${id}/installations`);
  await driver.tap('Add several pipes');
  await driver.sees(new RegExp(`^As in ${last.records.trench.name}`));
  await driver.tap('Change Sewer 110 mm PVC');
  await driver.tap('125');
  await expectAccessible(page);
  await driver.tap('Save');

  await driver.tap(/Sewer 125 mm PVC/);
  await driver.seesValue('Fall', '');
  await driver.type('Fall', '17');
  await driver.tap('‰', 'radio');
  await driver.tap('Save');
  await driver.tap('Add installation');
  await driver.tap('Drain', 'radio');
  await driver.type('Fall', '5');
  await driver.tap('Save');
  await driver.sees(/Fall 5 ‰/);

  await driver.launch(`/trench/${id}/depths`);
  await driver.tap('Add depth');
  await driver.type('Sewer 125 mm PVC', '2,00');
  await page.getByRole('radio', { name: 'Invert' }).nth(1).click();
  await driver.tap('Save');
  await driver.sees(/^Type whole centimetres/);
  await expectAccessible(page);
  await driver.type('Sewer 125 mm PVC', '2,00 m');
  await driver.tap('Save');
  await driver.tap('Add depth');
  await driver.tap('Previous point');
  await driver.type('Water 32 mm PE', '180');
  await driver.tap('As at P5: 200 cm');
  await driver.tap('Save');
  await driver.seesControl(/^P4 180 cm, Water 32 mm PE · Top of pipe/);
  await driver.seesControl(/^P4 200 cm, Sewer 125 mm PVC · Pipe invert/);
  await driver.seesControl(/^P5 200 cm, Sewer 125 mm PVC · Pipe invert/);
  await expectAccessible(page);
});

test('copying onto layers asks first, and a double tap moves a layer once', async ({
  app,
  driver,
  page,
}) => {
  const [other, own] = [site(1, { bare: false }), site(2)];
  await app.seed(other, own);
  const id = own.records.trench.id;
  await driver.launch(`/trench/${id}/backfill`);
  await driver.tap('Add layer');
  await driver.tap('Asphalt');
  await driver.type('Thickness', '5cm');
  await driver.tap('Save');
  const layers = page.getByRole('button', { name: /^\d.*cm/ });
  for (const [answer, stack] of [
    ['Add on top', [/Cover/, /Side fill/, /Bedding/, /Asphalt/]],
    ['Replace them', [/Cover/, /Side fill/, /Bedding/]],
  ] as const) {
    await driver.tap('Copy from another trench');
    await driver.tap(new RegExp(`^${other.records.trench.name}`));
    await driver.tap(answer);
    await expect(layers).toHaveText([...stack]);
  }
  await driver.doubleTap('Move layer 1 up');
  await driver.tap('Add stretch');
  await driver.sees('From point');
  await driver.tap('Back');
  await expect(layers).toHaveText([/Cover/, /Bedding/, /Side fill/]);
  await expectAccessible(page);
});
