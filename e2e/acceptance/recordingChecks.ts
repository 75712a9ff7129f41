import assert from 'node:assert/strict';
import { metadataOf, quartersOf, UPRIGHT } from '../../testing/pictures';
import { oslo, seededTrench } from '../../testing/seededTrench';
import type { Flow } from './Flow';
import { photoFromCamera, spot } from './givens';

export const newTrench: Flow = async (app, driver) => {
  await app.createTrench('Test', /^Drainage/);
  await driver.launch('/');
  await driver.tap(/^Test/);
  await driver.tap('Checklist');
  for (const text of ['0 of 7', 'Drain', 'Fall', 'Chamber']) await driver.sees(text);
  await driver.seesNo('Water pipe');
  const { trenches } = await app.stored();
  assert.deepEqual(
    trenches.map(({ name, purpose, status }) => [name, purpose, status]),
    [['Test', 'drainage', 'open']],
  );
};

export const gpsPoint: Flow = async (app, driver) => {
  await app.createTrench('Test');
  await app.map.addPoint('P1', { ...oslo, accuracyM: 4 });
  await app.map.addPoint('P2', { ...spot(0, -6), accuracyM: 7 });
  await app.map.seesStretch('P1', 'P2');
  await driver.back();
  await driver.tap('Checklist');
  await driver.seesControl(/^Line with two or more points\s*1 recorded/);
  const { points } = await app.stored();
  assert.deepEqual(
    points.map(({ lat, lon, accuracyM, source }) => ({ lat, lon, accuracyM, source })),
    [
      { ...oslo, accuracyM: 4, source: 'gps' },
      { ...spot(0, -6), accuracyM: 7, source: 'gps' },
    ],
  );
};

export const permissionDenied: Flow = async (app, driver) => {
  await driver.denyLocation();
  await app.map.open(await app.seed(seededTrench(1, { points: 1, bare: true })));
  await driver.sees('Location access is off. You can place points with the crosshair.');
  await driver.seesNo('Add point here');
  await app.map.seesInMiddle('P1');
  await driver.dragMap([60, 40]);
  await driver.tap('Add point at crosshair');
  await app.map.seesInMiddle('P2');
  const [first, added] = (await app.stored()).points.sort((a, b) => a.seq - b.seq);
  assert.deepEqual([added!.source, added!.accuracyM], ['crosshair', undefined]);
  assert.ok(added!.lat > first!.lat && added!.lon < first!.lon, 'it lies to the north-west');
};

export const branch: Flow = async (app, driver) => {
  await app.createTrench('Test');
  for (const n of [1, 2, 3]) await app.map.addPoint(`P${n}`, spot(0, 4 - 4 * n));
  await driver.tap('Open P3');
  await driver.tap('Previous point');
  await driver.seesOnMap('P2', ({ markers }) => !!markers.P2);
  await driver.tap('Start branch');
  await app.map.addPoint('P4', spot(-5, -4));
  await app.map.addPoint('P5', spot(-5, -8));
  await app.map.seesStretch('P2', 'P4');
  await app.map.seesStretch('P4', 'P5');
  const { lines, points } = await app.stored();
  const namesOn = (kind: string) => {
    const line = lines.find((one) => one.kind === kind)!;
    const onIt = points.filter(({ id, lineId }) => id === line.parentPointId || lineId === line.id);
    return onIt.map(({ name }) => name);
  };
  assert.deepEqual(namesOn('main'), ['P1', 'P2', 'P3']);
  assert.deepEqual(namesOn('branch'), ['P2', 'P4', 'P5']);
};

export const offlineRecording: Flow = async (app, driver) => {
  await driver.airplaneMode();
  await app.createTrench('Test');
  await app.map.addPoint('P1', oslo);
  await driver.seesOnMap('a grid', ({ hasGrid }) => hasGrid);
  await app.map.addDepth('120');
  await app.map.takePhoto(await photoFromCamera());
  const { points, depths, photos } = await app.stored();
  const pointId = points[0]!.id;
  assert.deepEqual(
    [depths.map((depth) => [depth.pointId, depth.depthCm]), photos.map((photo) => photo.pointId)],
    [[[pointId, 120]], [pointId]],
  );
};

export const photoMetadata: Flow = async (app) => {
  const photo = await photoFromCamera();
  assert.ok((await metadataOf(photo.bytes)).includes('exif'));
  await app.createTrench('Test');
  await app.map.addPoint('P1', oslo);
  await app.map.takePhoto(photo);
  const { photos, files } = await app.stored();
  const jpeg = Buffer.from(files[photos[0]!.filePath]!);
  assert.deepEqual(await metadataOf(jpeg), []);
  assert.doesNotMatch(jpeg.toString('latin1'), /Exif|Secret camera/);
  assert.deepEqual(await quartersOf(jpeg), UPRIGHT);
};

export const depthLimit: Flow = async (app, driver) => {
  const id = await app.seed(seededTrench(1, { points: 1, bare: true }));
  await driver.launch(`/trench/${id}/depths`);
  await driver.tap('Add depth');
  await driver.type('Depth', '2500');
  await driver.tap('Save');
  await driver.sees('Must be between 0 and 2000.');
  await driver.type('Depth', '0');
  await driver.tap('Save');
  await driver.route(/\/depths$/);
  const { depths } = await app.stored();
  assert.deepEqual(
    depths.map(({ depthCm }) => depthCm),
    [0],
  );
};
