import { describe, expect, test } from 'vitest';
import { distanceM } from '@/trench/geometry';
import { everyExport } from '~testing/everyExport';
import { fullTrench } from '~testing/fullTrench';
import { placedFile, pointList } from '~testing/pointFiles';
import { oslo } from '~testing/seededTrench';

/** By PROJ: 6642407.746 north and 598049.092 east in UTM 32. */
const opera = { lat: 59.9075, lon: 10.7531 };
const [N, E] = ['6642407.746', '598049.092'];
const comma = (text) => text.replaceAll('.', ',');
const utf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');
const latin1 = (text) => Buffer.from(text, 'latin1');
const gpx = (inside) =>
  `<?xml version="1.0"?>\n<gpx xmlns="http://www.topografix.com/GPX/1/1">\n${inside}\n</gpx>`;

test.each<[string, string | Buffer]>([
  ['commas', `Name,Northing,Easting,Height,Code\nÆ1,${N},${E},41.2,KUM`],
  [
    'semicolons',
    comma(
      `\ufeffInnmåling;;\r\n;;\r\nPkt nr;Øst;Nord;Høyde;Kode\r\nÆ1;${E};${N};41.2;KUM\r\n;;\r\n`,
    ),
  ],
  ['Latin-1', latin1(comma(`Punkt;Nord;Øst;Høyde;Kode\nÆ1;${N};${E};41.2;KUM`))],
  ['UTF-16 with tabs', utf16(`Point\tY\tX\tZ\tDescription\r\nÆ1\t${N}\t${E}\t41.2\tKUM`)],
  ['X as north', `ID,X-koordinat,Y-koordinat,Z,Kode\rÆ1,${N},${E},41.2,KUM`],
  [
    'units in the headings',
    `Code|Point ID|North (m)|East [m]|Elevation (cm)\nKUM|Æ1|${N}|${E}|4120`,
  ],
  ['a row of units', `Navn;N;Ø;H;Kode\n;m;m;m;\nÆ1;6 642 407,746;598\u00a0049,092;41,2 m;KUM`],
  ['thousands', `Name,N,E,H,Code\nÆ1,"6,642,407.746","598,049.092",41.2,KUM`],
  [
    'quoted decimal commas',
    `sep=,\n"Name","N","E","H","Code"\n"Æ1","${comma(N)}","${comma(E)}","41,2","KUM"`,
  ],
  ['exponents', 'Name,N,E,H,Code\nÆ1,6.642407746E+06,5.98049092e5,4.12E+01,KUM'],
  ['no headings', `Æ1,${N},${E},41.2,KUM`],
  ['no headings, the code first', comma(`Job 12\nÆ1;KUM;${E};${N};41.2`)],
  ['spaces', `  Æ1   ${N}   ${E}  41.2  KUM\n`],
  [
    'degrees',
    `Name,Longitude,Latitude,Ellipsoidal height,Elevation,Code\nÆ1,10.7531,59.9075,80,41.2,KUM`,
  ],
  ['degrees with no headings', `Æ1,10.75310,59.90750,41.2,KUM`],
  [
    'minutes and seconds',
    `Navn;Breddegrad;Lengdegrad;Høyde;Kode\nÆ1;59°54'27"N;10°45'11,16"Ø;41,2;KUM`,
  ],
  [
    'empty degrees beside metres',
    `Name,Code,Lat,Lon,Easting,Northing,Elevation\nÆ1,KUM,,,${E},${N},41.2`,
  ],
  ['KOF', latin1(` 05 Æ1         KUM       ${N}  ${E}   41.200\r\n\u001a`)],
  [
    'KOF, east first against its flag',
    ` 01 Job          06012027   2      22      $11100000000\n 05 Æ1 KUM ${E} ${N} 41.2`,
  ],
  ['KOF with tabs', `05\tÆ1\tKUM\t${N}\t${E}\t41.2`],
  [
    'KOF in NTM',
    ` 01${' '.repeat(31)}210\n 05 Æ1         KUM        114162.364 1212511.648   41.200 1  Remark`,
  ],
  [
    'GPX',
    gpx(
      '<wpt lon="10.7531" lat="59.9075"><ele>41.2</ele><name><![CDATA[Æ]]>1</name><link><type>x</type></link><desc>KUM</desc></wpt>',
    ),
  ],
])('a file with %s gives the same point', async (kind, content) => {
  const { rows } = await placedFile(content, oslo);
  expect(rows).toMatchObject([
    { name: 'Æ1', code: 'KUM', heightM: 41.2, source: kind === 'GPX' ? 'gps' : 'survey' },
  ]);
  expect(distanceM(rows[0], opera)).toBeLessThan(0.002);
});

describe('the system', () => {
  const row = `1;${N};${E}`;
  const tromsø = { lat: 69.65, lon: 18.96 };

  test.each([
    [`EUREF89 UTM sone 33\nPunkt;Nord;Øst\n${row}`, 25833],
    [`UTM33, heights in EPSG:5941, site@2027\nPunkt;Nord;Øst\n${row}`, 25833],
    [`Punkt;Nord_UTM35;Øst_UTM35\n${row}`, 25835],
    [`Punkt;Nord;Øst;Sone\n${row};33`, 25833],
    [`Punkt;Nord;Øst;EPSG\n${row};5973`, 25833],
    [`Name;N;E;CS name\n${row};ETRS89 / UTM zone 33N + NN2000 height`, 25833],
    [` 00 EXPORT PROJECTION: ETRS_1989_NTM_Zone_11\n 05 1 1212511.648 114162.364`, 5111],
    [` 01 Job          06012027   2      23 0301 $11100000000\n 05 1 ${N} ${E}`, 25833],
  ])("is the file's own in %j, wherever the trench lies", async (content, grid) => {
    expect(await placedFile(content, oslo)).toMatchObject({ system: grid, candidates: [] });
  });

  test('is the one that puts the points by the trench, and is otherwise asked for', async () => {
    expect((await placedFile(row, oslo)).system).toBe(25832);
    expect((await placedFile('1;6648900.1;262600.1', oslo)).system).toBe(25833);
    expect((await placedFile('1;1212511.648;114162.364', oslo)).system).toBe(5110);
    for (const near of [undefined, tromsø]) {
      const { system, candidates } = await placedFile(row, near);
      expect(system).toBeUndefined();
      expect(candidates.map((each) => each.system)).toEqual([25832, 25833, 25835]);
    }
    expect((await placedFile('1,13.40000,52.52000')).system).toBeUndefined();
  });
});

test("a KOF file's name or code may be blank, and its height too", async () => {
  const { rows } = await placedFile(
    [
      ` 05            2213      ${N}  ${E}`,
      ` 05 1000001              ${N}  ${E}           1`,
      ` 05 Kum 1      8292      ${N}  ${E} -999.999`,
    ].join('\n'),
    oslo,
  );
  expect(rows.map(({ name, code, heightM }) => [name, code, heightM])).toEqual([
    [undefined, '2213', undefined],
    ['1000001', undefined, undefined],
    ['Kum 1', '8292', undefined],
  ]);
});

test("a KOF file's lines and polygons stay so, also when several lines were measured at once", async () => {
  const rows = (...names) => names.map((name) => ` 05 ${name} 66424${name}.000 ${E}`).join('\n');
  const kof = [
    rows(10, 11),
    ' 09_91',
    rows(11, 12),
    ' 09_99',
    ' 09 91',
    rows(20, 21, 22),
    ' 09 96',
    rows(13),
    ' 09_72',
    rows(30, 40, 31, 41),
    ' 09_82',
    rows(50, 60, 61, 51),
    ' 09_99',
  ];
  const { groups } = await placedFile(kof.join('\n'), oslo);
  expect(groups.map(({ role, rows: own }) => `${role} ${own.map(({ name }) => name)}`)).toEqual([
    'line 10,11,13',
    'branch 11,12',
    'outline 20,21,22',
    'existing 30,31',
    'existing 40,41',
    'existing 50,51',
    'existing 60,61',
  ]);
});

test('a first row with few decimals is a point, and no title', async () => {
  expect((await placedFile('1,59.91,10.75\n2,59.91001,10.75001', oslo)).rows).toHaveLength(2);
});

test("a trench's length and width are no position, though Norwegian has the same words for both", async () => {
  const list = `Punkt;Lengde;Bredde;Nord;Øst;Terrenghøyde\nA;12.5;0.6;${N};${E};41.2`;
  const [row] = (await placedFile(list, oslo)).rows;
  expect(distanceM(row, opera)).toBeLessThan(0.01);
  expect(row.heightM).toBe(41.2);
  expect((await placedFile('Lengde;Bredde\n10,7531;59,9075')).rows).toMatchObject([opera]);
});

test('a comment speaks only for the point that it names', async () => {
  const kof = ` 00 P1: not surveyed [source=gps accuracy_m=5]\n 05 P2 ${N} ${E}`;
  expect((await placedFile(kof, oslo)).rows).toMatchObject([{ source: 'survey' }]);
});

test("a comment's endless number is no accuracy", async () => {
  const kof = ` 00 1: [source=gps accuracy_m=${'9'.repeat(400)}]\n 05 1 ${N} ${E}`;
  expect((await placedFile(kof, oslo)).rows[0].accuracyM).toBeUndefined();
});

test('points numbered 01 to 06 in a list are no KOF blocks', async () => {
  const list = [1, 2, 3, 4, 5, 6].map((n) => `0${n} ${N} ${E} 41.2`).join('\n');
  expect((await placedFile(list, oslo)).rows).toHaveLength(6);
});

test('what is not read as a point is listed by its line', async () => {
  const csv = `Job 12\n\nName,N,E,Code\n1,${N},${E},"two\nlines"\nName,N,E,Code\n2,${N},${E},\nMeasured in rain\nSum,13284815.492,1196098.184`;
  const { rows, skipped } = await placedFile(csv, oslo);
  expect(rows.map(({ line }) => line)).toEqual([4, 7]);
  expect(skipped.map(({ line }) => line)).toEqual([1, 6, 8, 9]);
  const kof = await placedFile(
    ` 00 Job\n-05 1 ${N} ${E}\n 05 2 ${N} ${E}\n 03 3 100.1234 99.1234 12.345`,
    oslo,
  );
  expect(kof.skipped.map(({ line }) => line)).toEqual([2, 4]);
});

test('cells of several lines are whole, wherever in a long list they stand', async () => {
  const rows = Array.from({ length: 250 }, (_, i) => `${i},${N},${E},"a\nb\nc"`);
  const read = await placedFile(['Name,N,E,Code', ...rows].join('\n'), oslo);
  expect(read.rows.map(({ line, code }) => [line, code])).toEqual(
    rows.map((_, i) => [2 + 3 * i, 'a\nb\nc']),
  );
});

test("the app's own CSV gives its points, and a GPS point does not come back as surveyed", async () => {
  const { rows } = await placedFile((await everyExport(fullTrench())).csv);
  expect(rows.map(({ source, accuracyM }) => [source, accuracyM])).toEqual([
    ['gps', 3.5],
    ['gps', undefined],
    ['survey', 0.016],
    ['tape', undefined],
  ]);
});

const listed = (...rows) => ['Name;N;E;H;Code', `1;${N};${E};41.2;`, ...rows].join('\n');

test.each<[string | Buffer, RegExp]>([
  ['', /No coordinates/],
  ['Name;Price\nPipe;12,50', /No coordinates/],
  ['Name,Price\n"Pipe",12', /No coordinates/],
  ['Name;N;E\n', /no points/],
  [Buffer.from('PK\x03\x04\0\0'), /not a KOF, CSV or GPX/],
  ['<kml></kml>', /not a KOF, CSV or GPX/],
  [listed(`2;${N};59804g.092;;`), /^Line 3: “59804g.092” is not a coordinate/],
  [listed('2;6.64241E+06;598049;;'), /^Line 3: “6.64241E\+06”/],
  [listed('', `2;${N};;41.2;`), /^Line 4: the point has no position/],
  [listed('2;;;41.2;KUM'), /^Line 3: the point has no position/],
  [listed('2;0;0;0;'), /^Line 3: the point has no position/],
  [listed('2;59.9;10.7;;'), /^Line 3: the file mixes/],
  [listed(`2;664240.746;${E};;`), /^Line 3: .* neither degrees, UTM nor NTM/],
  [listed(`2;${N};${E};high;`), /^Line 3: “high” is not a height/],
  [listed(`2;${N};${E};41200;`), /^Line 3: “41200” is not a height/],
  [listed(`"2;${N};${E};;`, `3;${N};${E};;`), /^Line 3: a quotation mark/],
  [listed(`2,${N},${E}`), /^Line 3: two coordinates/],
  [comma(`Name,N,E\n1,${N},${E}`), /^Line 2: there are more fields than headings/],
  [comma(`1,${N},${E}`), /^Line 1: two coordinates/],
  [`1;${N};x\n2;${N};${E}`, /^Line 1: two coordinates/],
  [`ED50 UTM 32\n${listed()}`, /^Line 3: the position is in ED50/],
  ['Name,Lat,Lon\n1,95.1,10.7', /^Line 2: 95.1, 10.7/],
  [` 01 Job          06012027   2       3\n 05 1 ${N} ${E}`, /^Line 2: the position is in NGO1948/],
  [` 01 Job          06012027   2     210\n 05 1 ${N} ${E}`, /^Line 2: .*EUREF89 NTM 10/],
  [` 05 1 ${N} ${E}\n 05 2 ${N} 41.200`, /^Line 2: two coordinates/],
  [` 05 1 ${N} ${E}\n 05 2 ${N} ${E}\n3 ${N} ${E}`, /^Line 3: .*does not begin with 05/],
  [gpx('<wpt lat="59.9"/>'), /^Line 3: the point has no position/],
  [gpx('<wpt lat="north" lon="10"/>'), /^Line 3: “north” is not a coordinate/],
  [gpx('<wpt lat="59.9" lon="10.7"/>').slice(0, -4), /^Line 4: the GPX is damaged/],
  [
    '<!DOCTYPE gpx [<!ENTITY a "aaaa">]>\n<gpx><wpt lat="1" lon="1"><name>&a;</name></wpt></gpx>',
    /^Line 2: the GPX is damaged/,
  ],
])('%j is refused with the cause', async (content, cause) => {
  await expect(placedFile(content, oslo)).rejects.toThrow(cause);
});

test.each([
  ['kof', 10_002],
  ['csv', 10_002],
  ['gpx', 10_003],
])('%s past 10,000 points is refused at the first too many', async (format, line) => {
  await expect(placedFile(pointList(format, 10_050))).rejects.toThrow(
    `Line ${line}: the file has more than`,
  );
});
