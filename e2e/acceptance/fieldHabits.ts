import assert from 'node:assert/strict';
import { oslo } from '../../testing/seededTrench';
import type { Flow } from './Flow';
import { photoFromCamera } from './givens';

export const threeTaps: Flow = async (app, driver) => {
  await app.createTrench('Test');
  const tapsBefore = driver.taps;
  await app.map.addPoint('P1', oslo);
  await driver.tap('Add depth');
  await driver.type('Depth', '140');
  await driver.giving(await photoFromCamera(), () => driver.tap('Save and take photo'));
  await driver.sees('Photo saved at P1');
  await driver.seesControl('Add point here');
  assert.equal(driver.taps - tapsBefore, 3);
  const { points, depths, photos } = await app.stored();
  assert.deepEqual([points.length, depths.length, photos.length], [1, 1, 1]);
};

export const doubleTapOnSave: Flow = async (app, driver) => {
  await app.createTrench('Test');
  await app.map.addPoint('P1', oslo);
  await driver.tap('Add depth');
  await driver.type('Depth', '140');
  await driver.doubleTap('Save');
  await driver.route(/\/map$/);
  await driver.seesControl('Add point here');
  const { points, depths } = await app.stored();
  assert.deepEqual([points.length, depths.length], [1, 1]);
};

export const halfFilledForm: Flow = async (app, driver) => {
  await app.createTrench('Test');
  await app.map.addPoint('P1', oslo);
  await driver.tap('Add depth');
  await driver.type('Depth', '13');
  await driver.type(/^Note/, 'Under the hedge');
  await driver.back();
  await driver.tap('Add depth');
  await driver.seesValue('Depth', '13');

  await driver.launch('/');
  await driver.sees(/^Not saved yet: Depth at P1/);
  await driver.tap('Continue');
  await driver.seesValue('Depth', '13');
  await driver.seesValue(/^Note/, 'Under the hedge');
};
