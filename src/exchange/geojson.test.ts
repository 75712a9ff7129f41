import { expect, test } from 'vitest';
import { everyExport } from '~testing/everyExport';
import { emptyTables } from '@/trench/records';
import { awkwardText, fullTrench } from '~testing/fullTrench';
import { noProgress } from '~testing/mapChecks';
import { toGeoJson } from './geojson';

const read = async (records) => JSON.parse(await toGeoJson(records, 'en', noProgress));
const byId = ({ features }) => Object.fromEntries(features.map((feature) => [feature.id, feature]));

test('a branch starts at its parent point, and a pipe follows the trench through it', async () => {
  const { branch, water, ...others } = byId(await read(fullTrench()));
  const spots = (...ids) => ids.map((id) => others[id].geometry.coordinates);
  expect(others.p1.geometry).toEqual({ type: 'Point', coordinates: [10.7522, 59.9139] });
  expect(branch.geometry).toEqual({ type: 'LineString', coordinates: spots('p2', 'p4') });
  expect(water.geometry.coordinates).toEqual(spots('p4', 'p2', 'p1'));
});

test('an area is closed and anticlockwise, whichever way it was drawn', async () => {
  const records = fullTrench();
  const [area] = records.areas;
  records.areas.push({
    ...area,
    id: 'mirror',
    corners: [area.corners[0], ...area.corners.slice(1).reverse()],
  });
  const { house, mirror } = byId(await read(records));
  const [[first, second, , , last]] = house.geometry.coordinates;
  expect(last).toEqual(first);
  expect(second[0]).toBeGreaterThan(first[0]);
  expect(mirror.geometry).toEqual(house.geometry);
});

test('a point carries what was recorded at it, and the trench what has no shape', async () => {
  const collection = await read(fullTrench());
  expect(byId(collection).p2.properties).toMatchObject({
    name: 'P2',
    installations: [{ kind: 'stop_valve', note: awkwardText }],
    depths: [
      {
        depth_cm: 180,
        reference: 'top_of_pipe',
        installation_id: 'water',
        measured_from: 'ground',
      },
    ],
    ties: [{ from: 'Hjørne NØ', distance_m: 4.2 }],
    readings: [
      { kind: 'turn', from: 'P1', to: 'P4', turn_deg: 90 },
      { kind: 'wall', along_m: 10 },
    ],
    photos: [{ note: '@SUM(A1)' }],
  });
  expect(byId(collection).sewer.properties).toMatchObject({
    fall_pct: -1.5,
    fall_as_typed: '-15 ‰',
    changes: [{ point: 'P2', note: 'To PP' }],
  });
  expect(collection.trench).toMatchObject({
    address: 'Åsveien 3',
    firm: { org_no: '000 000 000' },
    backfill_layers: [
      { stretch: 'Driveway', seq: 1 },
      { thickness_cm: 15, seq: 1 },
      { thickness_cm: 30, seq: 2 },
    ],
    attachments: [{ title: 'Plan' }, { title: 'Map' }],
  });
  expect(collection.description).toContain('not a survey');
});

test('one point makes no LineString, and its pipe is kept all the same', async () => {
  const { trench, lines, points, linearInstallations } = fullTrench();
  const pipe = { ...linearInstallations[1], toPointId: 'p1', changes: [] };
  const collection = await read({
    ...emptyTables,
    trench,
    lines: [lines[1]],
    points: [points[1]],
    linearInstallations: [pipe],
  });
  expect(collection.features.map(({ geometry }) => geometry.type)).toEqual(['Point']);
  expect(collection.trench.unplaced_installations).toMatchObject([{ kind: 'sewer', size_mm: 110 }]);
});

test('corners that bound no area are the line round them, and repeated ones are given once', async () => {
  const records = fullTrench();
  const [a, b, c, d] = records.areas[0].corners;
  const area = (id, corners) => ({ ...records.areas[0], id, corners });
  records.areas.push(
    area('bowTie', [a, c, b, d]),
    area('twice', [a, b, b, c, a]),
    area('spot', [a, a, a]),
  );
  const collection = await read(records);
  const { bowTie, twice, kerb } = byId(collection);
  expect([bowTie, twice, kerb].map(({ geometry }) => geometry.type)).toEqual([
    'LineString',
    'Polygon',
    'LineString',
  ]);
  expect(bowTie.geometry.coordinates).toHaveLength(5);
  expect(twice.geometry.coordinates[0]).toHaveLength(4);
  expect(collection.trench.unplaced_areas).toMatchObject([{ id: 'spot', label: 'Bryggerhus ÆØÅ' }]);
});

test('a line is cut where it crosses 180°', async () => {
  const { main } = byId(await read(fullTrench({ lat: -17, lon: 179.99995 })));
  expect(main.geometry.type).toBe('MultiLineString');
  const [west, east] = main.geometry.coordinates;
  expect([west.at(-1), east[0]]).toEqual([
    [180, -17],
    [-180, -17],
  ]);
});

test('a photo with no date of its own is not said to be taken on the day it was added', async () => {
  const records = fullTrench();
  records.photos[0].undated = true;
  const [photo] = byId(await read(records)).p2.properties.photos;
  expect(photo.added_at).toBe(records.photos[0].takenAt);
  expect(photo).not.toHaveProperty('taken_at');
});

test('a pin is exported where its corner is now, and like pipes under names of their own', async () => {
  const records = fullTrench();
  Object.assign(records.areas[0].corners[0], { lat: 59.914, lon: 10.752 });
  records.linearInstallations[1] = { ...records.linearInstallations[0], id: 'twin' };
  const { csv, geojson } = await everyExport(records);
  const { trench, features } = JSON.parse(geojson);
  expect(trench.attachments[1].underlay.pins[0]).toMatchObject({ lat: 59.914, lon: 10.752 });
  expect(features.find(({ id }) => id === 'twin').properties.name).toMatch(/\(2\)$/);
  expect(csv).toMatch(/linear_installation.*installation=Water.*\(2\)/);
});
