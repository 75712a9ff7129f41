import Papa from 'papaparse';
import { formatNumber, joined } from '@/i18n/format';
import { stretchesOf, type Stretch } from '@/trench/backfill';
import { cornerLetter } from '@/trench/names';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import type { Area, LinearInstallation, Position, Reading } from '@/trench/schema';
import { toGrid } from './coordinates/projection';
import { factReader, roundDegrees, type Fact, type Facts } from './facts';
import { inBatches } from './inBatches';
import { placeOfReading, readingsByPlace, stationsOf, type Station } from './stations';
import { ownZoneOf, type UtmZone } from './utmZone';

/** Commas with decimal points, or semicolons with decimal commas. */
export type CsvDialect = 'comma' | 'semicolon';

const dialects = {
  comma: { delimiter: ',', numbers: 'en' },
  semicolon: { delimiter: ';', numbers: 'nb' },
} as const;

const columnKinds = {
  trench: 'text',
  record_type: 'code',
  line: 'text',
  seq: 'number',
  lat: 'number',
  lon: 'number',
  source: 'code',
  accuracy_m: 'number',
  kind: 'code',
  size_mm: 'number',
  material: 'text',
  fall_pct: 'number',
  depth_cm: 'number',
  note: 'text',
};
const columns = Object.keys(columnKinds);
/** Text is always quoted, so a spreadsheet that splits at both signs leaves it whole. */
const quotes = Object.values(columnKinds).map((kind) => kind === 'text');

const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
const FORMULA = /^(\s*[=+\-@]|[\t\r])/;

/** What lies inside a fact is named by the way to it: "found_lat", "marks_1_kind". */
function addPairs(pairs: string[], name: string, fact: Fact): void {
  if (fact === undefined || fact === false) return;
  if (typeof fact !== 'object') pairs.push(`${name}=${fact === true ? 'yes' : fact}`);
  else if (Array.isArray(fact))
    fact.forEach((item, i) => addPairs(pairs, `${name}_${i + 1}`, item));
  else for (const inner in fact) addPairs(pairs, `${name}_${inner}`, fact[inner]);
}

/** "point=P3; measured_from=ground | The user's own text". */
function noteOf(row: Facts): string {
  const pairs: string[] = [];
  for (const name in row) if (!(name in columnKinds)) addPairs(pairs, name, row[name]);
  return joined([pairs.join('; '), row.note as string], ' | ');
}

const row = (type: string, ...parts: (Facts | false | undefined)[]): Facts =>
  Object.assign({ record_type: type }, ...parts);

const at = ({ lat, lon }: Position): Facts => ({ lat: roundDegrees(lat), lon: roundDegrees(lon) });

/** Every row, in small groups that are made only when asked for. */
function rowGroups(
  records: TrenchRecords,
  stations: ReadonlyMap<string, Station>,
  zone: UtmZone,
): (() => Facts[])[] {
  const facts = factReader(records, 'en');
  const readings = readingsByPlace(records);

  function placeOf(pointId: string | undefined): Facts | undefined {
    const station = stations.get(pointId ?? '');
    if (!station) return undefined;
    const { point, line, seq } = station;
    const { lat, lon } = at(point);
    return { line: facts.nameOf('lines', line.id), seq, point: point.name, lat, lon };
  }

  function inUtm(position: Position): Facts | undefined {
    const spot = toGrid(zone.grid, position);
    return spot && { utm_zone: zone.name, utm_north: spot.northM, utm_east: spot.eastM };
  }

  /** A point's own row, and then those of what was recorded at it. */
  function stationRows(station: Station): Facts[] {
    const { point, line, seq } = station;
    const place = placeOf(point.id);
    const own = facts.of('points', point);
    const ofLine = seq === 1 && { ...facts.of('lines', line), kind: undefined, label: undefined };
    const told = { seq, name: undefined, ties: undefined };
    return [row('point', place, ofLine, own, told, inUtm(point))].concat(
      station.readings.map((reading) => row('tie', place, facts.of('readings', reading))),
      (own.ties as Facts[] | undefined)?.map((tie) => row('tie', place, tie)) ?? [],
      station.installations.map((part) =>
        row('point_installation', place, facts.of('pointInstallations', part)),
      ),
      station.depths.map((depth) =>
        row('depth', place, facts.of('depths', depth), {
          kind: depth.reference,
          reference: undefined,
        }),
      ),
      station.photos.map((photo) => row('photo', place, facts.of('photos', photo))),
    );
  }

  /** An installation has the place of its first point. */
  function pipeRows(pipe: LinearInstallation): Facts[] {
    const { changes: _changes, ...own } = facts.of('linearInstallations', pipe);
    // Depths and changes name their pipe, and like pipes differ in nothing else.
    const named = { kind: pipe.type, installation: facts.nameOf('linearInstallations', pipe.id) };
    return [
      row('linear_installation', placeOf(pipe.fromPointId), { point: undefined }, own, named),
      ...pipe.changes.map(({ pointId, note }) => row('change', placeOf(pointId), named, { note })),
    ];
  }

  function areaRows(area: Area): Facts[] {
    const { corners, ...own } = facts.of('areas', area);
    const cornerOf = (reading: Reading): number =>
      (placeOfReading(reading) as { corner: number }).corner;
    return [
      ...(corners as Facts[]).map((corner, i) =>
        row(
          'area_corner',
          own,
          { seq: i + 1, corner: cornerLetter(i) },
          corner,
          inUtm(area.corners[i]!),
        ),
      ),
      ...(readings.get(area.id) ?? []).map((reading) =>
        row('tie', at(area.corners[cornerOf(reading)]!), facts.of('readings', reading)),
      ),
    ];
  }

  function layerRows({ named, layers }: Stretch): Facts[] {
    const { name: _name, ...extent } = named ? facts.of('backfillStretches', named) : ({} as Facts);
    return layers.map((layer, i) =>
      row('backfill_layer', facts.of('backfillLayers', layer), { seq: i + 1 }, extent),
    );
  }

  return [
    ...Array.from(stations.values(), (station) => () => stationRows(station)),
    ...records.linearInstallations.map((pipe) => () => pipeRows(pipe)),
    ...records.areas.map((area) => () => areaRows(area)),
    ...stretchesOf(records).map((stretch) => () => layerRows(stretch)),
    () => records.attachments.map((each) => row('attachment', facts.of('attachments', each))),
  ];
}

/** One row for each record. */
export async function toCsv(
  records: TrenchRecords,
  dialect: CsvDialect,
  progress: Progress,
  zone = ownZoneOf(records),
): Promise<string> {
  const { delimiter, numbers } = dialects[dialect];
  function cellsOf(facts: Facts): Fact[] {
    facts.trench = records.trench.name;
    facts.note = noteOf(facts);
    return columns.map((column) => {
      const value = facts[column];
      if (typeof value === 'number') return formatNumber(value, numbers, 8);
      // Papa Parse's own guard would also turn "-1,5" into text.
      return typeof value === 'string' && FORMULA.test(value) ? `'${value}` : value;
    });
  }
  const groups = rowGroups(records, await stationsOf(records, progress), zone);
  const batches = await inBatches(groups, progress, (batch) => {
    const rows = batch.flatMap((group) => group()).map(cellsOf);
    if (rows.length === 0) return '';
    // Joining makes one flat string. With `+`, every cell would stay a live piece until the end.
    return [Papa.unparse(rows, { delimiter, quotes, newline: NEWLINE }), NEWLINE].join('');
  });
  return BYTE_ORDER_MARK + columns.join(delimiter) + NEWLINE + batches.join('');
}
