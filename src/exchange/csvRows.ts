import { cornerLetter, installationName, lineName } from '@/trench/names';
import { layersOf } from '@/trench/backfill';
import { type TrenchRecords } from '@/trench/records';
import type { Area, LinearInstallation, Position } from '@/trench/schema';
import * as facts from './facts';
import type { Facts } from './facts';
import type { Station } from './stations';

type Stations = ReadonlyMap<string, Station>;

const row = (type: string, ...parts: (Facts | undefined)[]): Facts =>
  Object.assign({ record_type: type }, ...parts);

const at = ({ lat, lon }: Position): Facts => ({
  lat: facts.roundDegrees(lat),
  lon: facts.roundDegrees(lon),
});

function placeOf({ point, line, seq }: Station): Facts {
  return { line: lineName(line, 'en'), seq, point: point.name, ...at(point) };
}

/** A point's own row, and then those of what was recorded at it. */
function stationRows(records: TrenchRecords, stations: Stations, station: Station): Facts[] {
  const { point, line, seq, installations, depths, photos } = station;
  const place = placeOf(station);
  const start = seq === 1 && {
    branches_from: stations.get(line.parentPointId ?? '')?.point.name,
    ring: line.ring ? 'yes' : undefined,
  };
  return [
    row('point', place, start || undefined, facts.pointFacts(point)),
    ...(point.measurements ?? []).map((measurement) =>
      row('tie', place, { kind: 'placement' }, facts.measurementFacts(records, measurement)),
    ),
    ...(point.ties ?? []).map((tie) => row('tie', place, facts.tieFacts(tie))),
    ...installations.map((it) =>
      row('point_installation', place, facts.pointInstallationFacts(it)),
    ),
    ...depths.map((depth) => {
      const { reference, ...rest } = facts.depthFacts(records, depth);
      return row('depth', place, { kind: reference }, rest);
    }),
    ...photos.map((photo) => row('photo', place, facts.photoFacts(photo))),
  ];
}

/** An installation has the place of its first point. */
function linearRows(records: TrenchRecords, stations: Stations, it: LinearInstallation): Facts[] {
  const start = stations.get(it.fromPointId ?? '');
  const changed = { kind: it.type, installation: installationName(it, 'en') };
  return [
    row(
      'linear_installation',
      start && placeOf(start),
      { point: undefined },
      facts.linearFacts(records, it),
    ),
    ...it.changes.map(({ pointId, note }) =>
      row('change', placeOf(stations.get(pointId)!), changed, { note }),
    ),
  ];
}

function cornerRows(area: Area): Facts[] {
  return area.corners.map((corner, index) =>
    row('area_corner', at(corner), facts.areaFacts(area), {
      seq: index + 1,
      corner: cornerLetter(index),
    }),
  );
}

/** Every row of the CSV, in small groups that are made only when asked for. */
export function csvRowGroups(records: TrenchRecords, stations: Stations): (() => Facts[])[] {
  return [
    ...Array.from(stations.values(), (station) => () => stationRows(records, stations, station)),
    ...records.linearInstallations.map((it) => () => linearRows(records, stations, it)),
    ...records.areas.map((area) => () => cornerRows(area)),
    () => layersOf(records).map((layer, i) => row('backfill_layer', facts.layerFacts(layer, i))),
    () => records.attachments.map((it) => row('attachment', facts.attachmentFacts(it))),
  ];
}
