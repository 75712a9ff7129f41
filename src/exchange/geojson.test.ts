import { expect, test } from 'vitest';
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
    backfill_layers: [{ thickness_cm: 15 }, { thickness_cm: 30 }],
    attachments: [{ title: 'Plan' }],
  });
  expect(collection.description).toContain('not a survey');
});

test('one point makes no LineString, and its pipe is kept all the same', async () => {
  const { trench, lines, points, linearInstallations } = fullTrench();
  const pipe = { ...linearInstallations[1], toPointId: 'p1', changes: [] };
  const empty = {
    areas: [],
    pointInstallations: [],
    depths: [],
    photos: [],
    attachments: [],
    backfillLayers: [],
  };
  const collection = await read({
    ...empty,
    trench,
    lines: [lines[1]],
    points: [points[1]],
    linearInstallations: [pipe],
  });
  expect(collection.features.map(({ geometry }) => geometry.type)).toEqual(['Point']);
  expect(collection.trench.unplaced_installations).toMatchObject([{ kind: 'sewer', size_mm: 110 }]);
});
