import { seededTrench } from '../../testing/seededTrench';
import { expect, expectAccessible, test } from '../chromium/fixtures';

test('a depth is edited, moved to another point, deleted and brought back', async ({
  app,
  driver,
  page,
}) => {
  const id = await app.createTrench('Depths');
  await app.map.addPoint('P1', { lat: 59.9075, lon: 10.7531 });
  await app.map.addPoint('P2', { lat: 59.9076, lon: 10.7531 });
  await app.map.addDepth('120');
  await driver.launch(`/trench/${id}`);
  await driver.tap('Depths');
  await driver.tap(/120 cm/);
  await driver.type('Depth', '1,2');
  await driver.tap('Save');
  await driver.sees(/^Type whole centimetres/);
  await driver.sees('Not saved. See: Depth');
  await driver.type('Depth', '125');
  await driver.tap('Previous point');
  await driver.tap('Save');
  await driver.tap(/^P1\s*125 cm/);
  await driver.tap('Delete');
  await driver.sees('This deletes 1 depth.');
  await expectAccessible(page);
  await driver.tap('Delete');
  await driver.sees('No depths yet');
  await driver.tap('Back');
  await driver.tap('Undo last: delete depth');
  await driver.tap('Undo');
  await driver.sees('Undone: delete depth');
  const { depths, points } = await app.stored();
  expect(depths).toMatchObject([{ depthCm: 125, pointId: points[0].id }]);
});

test('a closed trench reopens only when an edit is agreed to, and Cancel changes nothing', async ({
  app,
  driver,
}) => {
  await app.createTrench('Closed');
  await driver.tap('Back');
  await driver.tap('Close trench');
  await driver.tap('Edit details');
  await driver.type('Name', 'Renamed');
  await driver.tap('Save');
  await driver.sees('This trench is closed. Reopen it to edit?');
  await driver.tap('Cancel');
  await driver.tap('Cancel');
  await driver.tap('Throw away');
  await driver.seesControl('Reopen trench');
  await driver.tap('Edit details');
  await driver.seesValue('Name', 'Closed');
  await driver.type('Name', 'Renamed');
  await driver.tap('Save');
  await driver.tap('Reopen');
  await driver.seesControl('Close trench');
  expect((await app.stored()).trenches).toMatchObject([{ name: 'Renamed', status: 'open' }]);
});

test('without a subscription a tie can be deleted, and not changed', async ({ app, driver }) => {
  const seeded = seededTrench(1, { points: 1, bare: true });
  const ties = ['Gate', 'Wall'].map((from) => ({ from, distanceM: 4.2 }));
  Object.assign(seeded.records.points[0], { ties });
  const id = await app.seed(seeded);
  await driver.endSubscription();
  await driver.launch(`/trench/${id}/ties`);
  await driver.type('Distance 2', '5');
  await driver.tap('Remove tie 1');
  await driver.seesControl('Save', { disabled: true });
  await driver.type('Distance 1', '4.2');
  await driver.tap('Save');
  await driver.route(/\/map$/);
  expect((await app.stored()).points[0].ties).toEqual([ties[1]]);
});

test('the list leads back to a form that was cut off', async ({ app, driver, page }) => {
  const id = await app.createTrench('Cut off');
  await driver.launch(`/trench/${id}/checklist`);
  await driver.tap(/^Sewer pipe/);
  await driver.type('Fall', '1:60');
  await page.setViewportSize({ width: 844, height: 390 });
  await driver.seesValue('Fall', '1:60');
  await driver.launch('/');
  await driver.sees('Not saved yet: Installation, Cut off');
  await driver.tap('Continue');
  await driver.tap('Save');
  await driver.route(/^\/$/);
  await driver.seesNo(/^Not saved yet/);
  expect((await app.stored()).linearInstallations).toMatchObject([
    { type: 'sewer', fallUnit: 'ratio' },
  ]);
});

test('on a tablet the list searches, sorts by nearest and stays beside the overview', async ({
  app,
  driver,
  page,
}) => {
  await page.setViewportSize({ width: 768, height: 1024 });
  const [far, near] = [{ lat: 60, lon: 10 }, undefined].map((origin, seed) =>
    seededTrench(seed, { points: 2, origin }),
  );
  Object.assign(far.records.trench, { name: 'Østre vei', updatedAt: '2027-01-02T00:00:00.000Z' });
  Object.assign(near.records.trench, { name: 'Åsen', updatedAt: '2027-01-01T00:00:00.000Z' });
  await app.seed(far, near);
  await driver.launch('/');
  const rows = page.getByRole('button', { name: /\d points/ });
  const top = async (name: string) => (await rows.filter({ hasText: name }).boundingBox())!.y;
  expect(await top('Østre')).toBeLessThan(await top('Åsen'));
  await driver.tap('Nearest first');
  await driver.sees(/^\d+ km$/);
  await expect.poll(async () => (await top('Åsen')) < (await top('Østre'))).toBe(true);

  await driver.tap(/^Åsen/);
  await driver.route(/^\/trench/);
  await driver.type('Search by name', ' øSTRE');
  await expect(rows).toHaveText([/Østre vei/]);
  await rows.click();
  await expect(page.getByRole('heading', { name: 'Østre vei' })).toBeVisible();
});

test('the language and the firm are kept, and the firm goes into a new trench', async ({
  app,
  driver,
}) => {
  await driver.launch('/settings');
  await driver.type('Contractor', 'Graving AS ');
  await driver.tap('Norwegian', 'radio');
  await driver.launch('/settings');
  await driver.seesValue('Utførende firma', 'Graving AS ');
  await driver.tap('English', 'radio');
  await app.createTrench('With a firm');
  expect((await app.stored()).trenches[0].firm).toEqual({ name: 'Graving AS' });
});

test('a draft about an undone point goes, and Save on an untouched record is no edit', async ({
  app,
  driver,
  page,
}) => {
  await app.createTrench('Drafts');
  await app.map.addPoint('P1', { lat: 59.9075, lon: 10.7531 });
  await app.map.addDepth('120');
  await driver.tap('Open P1');
  await driver.tap(/120 cm/);
  await driver.tap('Save');
  await driver.seesControl('Undo last: add depth');

  await driver.tap('Add point here');
  await driver.sees('P2 · Main line');
  await driver.tap('Add depth');
  await driver.control('Pipe invert', 'radio').press('Space');
  await expect(page.getByRole('radio', { name: 'Pipe invert' })).toBeChecked();
  await driver.tap('Back');
  await driver.tap('Undo last: add P2');
  await driver.sees('Undone: add P2');
  await driver.launch('/');
  await driver.sees('Drafts');
  await driver.seesNo(/^Not saved yet/);
});
