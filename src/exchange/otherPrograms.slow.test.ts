import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { terms } from '@/i18n/texts/terms';
import { emptyTables } from '@/trench/records';
import { awkwardText, fullTrench } from '~testing/fullTrench';
import { noProgress } from '~testing/mapChecks';
import { seededTrench } from '~testing/seededTrench';
import { scratchFolder } from '~testing/testCore';
import { toCsv } from './csv';
import { toDxf } from './dxf';
import { toGeoJson } from './geojson';
import { toKml } from './kml';
import { utmProjection } from './utm';
import { norwegianZone, utmZoneAt } from './utmZone';

const folder = scratchFolder();
const run = (program, args, input?) =>
  execFileSync(program, args, { input, encoding: 'utf8', stdio: 'pipe' });

function saved(name, text) {
  fs.writeFileSync(path.join(folder, name), text);
  return path.join(folder, name);
}

/** The features as GDAL reads them. */
const readByGdal = (name, text) =>
  JSON.parse(run('ogr2ogr', ['-f', 'GeoJSON', '-dim', 'XY', '/vsistdout/', saved(name, text)]))
    .features;
const typesOf = (features) => features.map(({ geometry }) => geometry.type).join(' ');
const ALL_SHAPES = 'LineString LineString LineString LineString Polygon Point Point Point Point';

const cs2cs = ({ lat, lon }, from, to) =>
  run('cs2cs', ['-f', '%.4f', from, to], `${lat} ${lon}`).split(/\s+/).map(Number);

test.each([
  ['Bergen', 60.3913, 5.3221, 'EPSG:4258', 'EPSG:25832'],
  ['Tromsø', 69.6492, 18.9553, 'EPSG:4258', 'EPSG:25833'],
  ['Kirkenes', 69.7271, 30.045, 'EPSG:4258', 'EPSG:25835'],
  ['Cape Town', -33.92, 18.42, 'EPSG:4326', 'EPSG:32734'],
])('UTM agrees with PROJ to a millimetre in %s', (_name, lat, lon, from, to) => {
  const { eastM, northM } = utmProjection(utmZoneAt({ lat, lon }))({ lat, lon });
  const [east, north] = cs2cs({ lat, lon }, from, to);
  expect(Math.hypot(eastM - east, northM - north)).toBeLessThan(0.001);
});

test.each([
  ['comma', '44,34,76,1,,1033'],
  ['semicolon', '59,34,76,1,,1044'],
])(
  'LibreOffice opens the %s CSV with numbers as numbers and no formula',
  async (dialect, filter) => {
    const csv = saved(`${dialect}.csv`, await toCsv(fullTrench(), dialect, noProgress));
    const profile = `-env:UserInstallation=file://${folder}/office`;
    run('soffice', [
      profile,
      '--headless',
      `--infilter=CSV:${filter}`,
      '--convert-to',
      'fods',
      '--outdir',
      folder,
      csv,
    ]);
    const sheet = fs.readFileSync(path.join(folder, `${dialect}.fods`), 'utf8');
    for (const number of [59.9139, 3.5, -1.5, 180]) {
      expect(sheet).toContain(`office:value-type="float" office:value="${number}"`);
    }
    expect(sheet).not.toContain('table:formula');
    expect(sheet).toMatch(/value-type="string"[^>]*>\s*<text:p>(&apos;)?=1\+1</);
    expect(sheet).toContain('Kárášjohka ÆØÅ');
  },
);

test('GDAL reads the GeoJSON', async () => {
  const features = readByGdal('a.geojson', await toGeoJson(fullTrench(), 'nb', noProgress));
  expect(typesOf(features)).toBe(ALL_SHAPES);
  expect(features[4].properties.label).toBe('Bryggerhus ÆØÅ');
  expect(run('ogrinfo', ['-al', '-so', path.join(folder, 'a.geojson')])).toContain(
    'fall_pct: Real',
  );
});

describe('KML', () => {
  test('has the shapes of the GeoJSON, with names in the language', async () => {
    const kml = await toKml(fullTrench(), 'nb', noProgress);
    const features = readByGdal('a.kml', kml);
    const geoJson = JSON.parse(await toGeoJson(fullTrench(), 'nb', noProgress));
    expect(features.map(({ geometry }) => geometry)).toEqual(
      geoJson.features.map(({ geometry }) => geometry),
    );
    expect(features.map(({ properties }) => properties.Name)).toEqual(
      expect.arrayContaining(['Hovedgrøft', 'Bryggerhus ÆØÅ', 'P2']),
    );
    expect(kml).toContain(terms.nb.notASurvey);
  });

  test("shows the user's text as text, and survives characters that XML forbids", async () => {
    const records = fullTrench();
    records.trench.name = '</Folder>\u0000\u000b\uffff]]>';
    records.pointInstallations[0].note = awkwardText + records.trench.name;
    const { description } = readByGdal('b.kml', await toKml(records, 'en', noProgress))[6]
      .properties;
    expect(description).toContain('Stop valve, Kárášjohka ÆØÅ');
    expect(description).toContain('&lt;b&gt;&amp;amp;&lt;/b&gt;<br>line two');
  });

  test('loses no point between batches', async () => {
    const kml = await toKml(seededTrench(1, { points: 120, bare: true }).records, 'en', noProgress);
    expect(readByGdal('c.kml', kml)).toHaveLength(121);
  });
});

describe('DXF', () => {
  const options = { language: 'nb', zone: norwegianZone(32) };
  const onLayer = (features, layer, type) =>
    features.filter(
      ({ properties }) => properties.Layer === layer && properties.SubClasses.includes(type),
    );
  const textsOn = (features, layer) =>
    onLayer(features, layer, 'Text').map(({ properties }) => properties.Text);

  test('is in UTM, with a layer for each type', async () => {
    const records = fullTrench();
    const features = readByGdal('a.dxf', await toDxf(records, options, noProgress));
    const [{ geometry: water }] = onLayer(features, 'WATER', 'Polyline');
    const [east, north] = cs2cs(records.points[1], 'EPSG:4258', 'EPSG:25832');
    expect(water.coordinates).toHaveLength(3);
    expect(
      Math.hypot(water.coordinates[2][0] - east, water.coordinates[2][1] - north),
    ).toBeLessThan(0.001);
    expect(onLayer(features, 'TRENCH', 'Polyline')).toHaveLength(2);
    expect(onLayer(features, 'OUTLINE', 'Polyline')[0].geometry.coordinates).toHaveLength(5);
    expect(onLayer(features, 'STOP_VALVE', 'Point')[0].geometry.coordinates).toEqual(
      water.coordinates[1],
    );
    expect(textsOn(features, 'POINT_NAMES')).toEqual(['P1', 'P2', 'P3', 'P4']);
    expect(textsOn(features, 'OUTLINE')).toEqual(['Bryggerhus ÆØÅ']);
    expect(textsOn(features, 'NOTES')).toEqual(['=1+1', terms.nb.notASurvey, 'EUREF89 UTM 32']);
  });

  test("keeps the user's text on its line, and out of formatting codes", async () => {
    const trench = { ...fullTrench().trench, name: 'Олена\n0\nEOF ^J {\\P} %%d 🚧' };
    const features = readByGdal(
      'b.dxf',
      await toDxf({ ...emptyTables, trench }, options, noProgress),
    );
    expect(textsOn(features, 'NOTES')[0]).toBe('Олена 0 EOF ^J {\\P} %%d ?');
  });
});
