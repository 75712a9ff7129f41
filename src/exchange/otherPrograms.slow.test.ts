import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { linearStyles } from '@/drawing/installationStyle';
import { terms } from '@/i18n/texts';
import { emptyTables } from '@/trench/records';
import { awkwardText, fullTrench } from '~testing/fullTrench';
import { everyExport } from '~testing/everyExport';
import { edgeTrenches } from '~testing/reportEdges';
import { noProgress } from '~testing/mapChecks';
import { seededTrench } from '~testing/seededTrench';
import { scratchFolder } from '~testing/testCore';
import { toGrid } from './coordinates/projection';
import { toCsv } from './csv';
import { toDxf } from './dxf';
import { toGeoJson } from './geojson';
import { toKml } from './kml';
import { norwegianZone, utmZoneAt } from './utmZone';

const folder = scratchFolder();

/** GDAL tells of what it mends or drops in a warning, and still succeeds. */
function run(program, args, input?) {
  const { status, stdout, stderr } = spawnSync(program, args, {
    input,
    encoding: 'utf8',
    maxBuffer: 1e8,
  });
  expect(status, stderr).toBe(0);
  if (program !== 'soffice') expect(stderr).toBe('');
  return stdout;
}

function saved(name, text) {
  fs.writeFileSync(path.join(folder, name), text);
  return path.join(folder, name);
}

/** The features as GDAL reads them. */
const readByGdal = (name, text) =>
  JSON.parse(run('ogr2ogr', ['-f', 'GeoJSON', '-dim', 'XY', '/vsistdout/', saved(name, text)]))
    .features;
const typesOf = (features) => features.map(({ geometry }) => geometry.type).join(' ');
const ALL_SHAPES = `${'LineString '.repeat(5)}Polygon LineString Point Point Point Point`;

const cs2cs = ({ lat, lon }, from, to) =>
  run('cs2cs', ['-f', '%.4f', from, to], `${lat} ${lon}`).split(/\s+/).map(Number);

test.each([
  ['Bergen', 60.3913, 5.3221, 'EPSG:4258', 'EPSG:25832'],
  ['Tromsø', 69.6492, 18.9553, 'EPSG:4258', 'EPSG:25833'],
  ['Kirkenes', 69.7271, 30.045, 'EPSG:4258', 'EPSG:25835'],
  ['Cape Town', -33.92, 18.42, 'EPSG:4326', 'EPSG:32734'],
])('UTM agrees with PROJ to a millimetre in %s', (_name, lat, lon, from, to) => {
  const { eastM, northM } = toGrid(utmZoneAt({ lat, lon }).grid, { lat, lon });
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
  expect(features[5].properties.label).toBe('Bryggerhus ÆØÅ');
  expect(run('ogrinfo', ['-al', '-so', path.join(folder, 'a.geojson')])).toContain(
    'fall_pct: Real',
  );
});

describe('KML', () => {
  test('has the shapes of the GeoJSON and a line for the crossing, with names in the language', async () => {
    const kml = await toKml(fullTrench(), 'nb', noProgress);
    const features = readByGdal('a.kml', kml);
    const geoJson = JSON.parse(await toGeoJson(fullTrench(), 'nb', noProgress));
    const shapes = (some) => some.map(({ geometry }) => JSON.stringify(geometry)).sort();
    const [crossing] = features.splice(7, 1);
    expect(crossing.properties.Name).toMatch(/^Kryssing/);
    expect(shapes(features)).toEqual(shapes(geoJson.features));
    expect(features.map(({ properties }) => properties.Name)).toEqual(
      expect.arrayContaining(['Hovedgrøft', 'Bryggerhus ÆØÅ', 'P2']),
    );
    expect(kml).toContain(terms.nb.notASurvey);
  });

  test("shows the user's text as text, and survives characters that XML forbids", async () => {
    const records = fullTrench();
    records.trench.name = '</Folder>\u0000\u000b\uffff]]>';
    records.pointInstallations[0].note = awkwardText + records.trench.name;
    const { description } = readByGdal('b.kml', await toKml(records, 'en', noProgress))[9]
      .properties;
    expect(description).toContain('Stop valve – Note: Kárášjohka ÆØÅ');
    expect(description).toContain('&lt;b&gt;&amp;amp;&lt;/b&gt;<br>line two');
  });

  test("draws pipes in the report's colours, and lets the ground show through a house", async () => {
    const file = saved('styled.kml', await toKml(fullTrench(), 'en', noProgress));
    const info = run('ogrinfo', ['-al', '--config', 'LIBKML_RESOLVE_STYLE', 'YES', file]);
    const styleOf = (name) =>
      new RegExp(`Name \\(String\\) = ${name}[^]*?Style = (.*)`).exec(info)[1];
    expect(styleOf('Water')).toContain(linearStyles.water.color);
    expect(styleOf('Sewer')).toContain(linearStyles.sewer.color);
    expect(styleOf('Bryggerhus')).toMatch(/BRUSH\(fc:#\w{6}40\)/);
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
    // The line heads 63.4° at P3, the crossing 45° on from that, and the grid's north is 1.5° east.
    const [[e1, n1], [e2, n2]] = onLayer(features, 'CROSSING', 'Polyline')[0].geometry.coordinates;
    expect((Math.atan2(e2 - e1, n2 - n1) * 180) / Math.PI).toBeCloseTo(106.9, 0);
    expect(textsOn(features, 'POINT_NAMES')).toEqual(['P1', 'P2', 'P3', 'P4']);
    expect(textsOn(features, 'OUTLINE')).toEqual([
      'Bryggerhus ÆØÅ',
      'Bryggerhus ÆØÅ – Merknad: Timber',
    ]);
    expect(textsOn(features, 'NOTES')).toEqual(
      expect.arrayContaining([
        '=1+1',
        'Adresse: Åsveien 3',
        `Unntatt der det står Innmålt: ${terms.nb.notASurvey}`,
        'EUREF89 UTM 32',
      ]),
    );
  });

  test('has the heights that were given, and gives a line none unless all its points have one', async () => {
    const records = fullTrench();
    const heightsOn = async (layer, type) => {
      const file = saved('z.dxf', await toDxf(records, options, noProgress));
      const { features } = JSON.parse(run('ogr2ogr', ['-f', 'GeoJSON', '/vsistdout/', file]));
      return onLayer(features, layer, type).map(({ geometry }) => [geometry.coordinates].flat(2));
    };
    expect((await heightsOn('POINTS', 'Point')).map(([, , z]) => z)).toEqual([0, 0, 41.212, 0]);
    expect((await heightsOn('TRENCH', 'Polyline'))[0]).not.toContain(41.212);
    records.points = records.points.map((point) => ({ heightM: 40.5, ...point }));
    const [main] = await heightsOn('TRENCH', 'Polyline');
    expect([main[2], main[5], main[8]]).toEqual([40.5, 40.5, 41.212]);
  });

  test('keeps a long text to its end, in pieces of at most 250 characters', async () => {
    const note = 'Blåbær på ÆØÅ {1} \\ '.repeat(95).trim();
    const dxf = await toDxf(
      { ...emptyTables, trench: { ...fullTrench().trench, note } },
      options,
      noProgress,
    );
    expect(Math.max(...dxf.split('\n').map(({ length }) => length))).toBeLessThanOrEqual(250);
    expect(textsOn(readByGdal('long.dxf', dxf), 'NOTES')).toContain(`Merknad: ${note}`);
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

function fullTrenchWith(change) {
  const records = fullTrench();
  change(records, records.areas[0].corners);
  return { records };
}
const withCorners = (order) => () =>
  fullTrenchWith(({ areas }, corners) => (areas[0].corners = order.map((i) => corners[i])));
const stray = { lat: 0, lon: 99 };

const edgeCases = {
  ...edgeTrenches,
  'every record': () => ({ records: fullTrench() }),
  'a bow tie': withCorners([0, 2, 1, 3]),
  'a repeated corner': withCorners([0, 1, 1, 2, 3, 0]),
  'a corner visited twice': withCorners([0, 1, 2, 1]),
  'four corners on one spot': withCorners([0, 0, 0, 0]),
  'every point on one spot': () =>
    fullTrenchWith(({ points }) =>
      points.forEach((point) => Object.assign(point, { lat: 60, lon: 10 })),
    ),
  'a stray point': () => fullTrenchWith(({ points }) => Object.assign(points[0], stray)),
  'a stray first point': () => fullTrenchWith(({ points }) => Object.assign(points[1], stray)),
  'a stray corner': () => fullTrenchWith((_, corners) => Object.assign(corners[2], stray)),
  'a house on the date line': () => ({ records: fullTrench({ lat: -17, lon: 179.99995 }) }),
};

test.each(Object.keys(edgeCases))(
  'GDAL finds only valid shapes, and warns of nothing, for %s',
  async (name) => {
    const { kof, ...files } = await everyExport(edgeCases[name]().records, 'nb');
    expect(kof).not.toMatch(/NaN|Infinity|undefined/);
    for (const [format, text] of Object.entries(files)) {
      expect(text).not.toMatch(/NaN|Infinity|undefined|[:,[]null/);
      const file = saved(`edge.${format}`, text);
      const all = path.join(folder, `edge-${format}.sqlite`);
      fs.rmSync(all, { force: true });
      run('ogr2ogr', ['-f', 'SQLite', '-nln', 'shapes', '-nlt', 'GEOMETRY', all, file]);
      const sql = 'SELECT count(*) AS invalid FROM shapes WHERE ST_IsValid(geometry) = 0';
      expect(
        run('ogrinfo', ['-q', '-dialect', 'indirect_sqlite', '-sql', sql, all]),
        format,
      ).toContain('invalid (Integer) = 0');
    }
  },
);

test('a point that the zone does not reach is named in the DXF and the KOF, and the rest stay in their zone', async () => {
  const { dxf, kof } = await everyExport(edgeCases['a stray first point']().records);
  for (const text of [dxf, kof])
    expect(text).toMatch(/Too far from this zone to be placed: P1\r?\n/);
  expect(kof).toMatch(/ 05 P2 +6643119.256 +597989.897/);
});
