import type { Geometry } from 'geojson';
import type { Language } from '@/i18n/language';
import { stretchesOf } from '@/trench/backfill';
import { cornerLetter } from '@/trench/names';
import { notASurvey } from '@/trench/notASurvey';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import type { Reading } from '@/trench/schema';
import { factReader, type FactReader, type Facts } from './facts';
import { inBatches } from './inBatches';
import { geometryOf, pointAt, shapedIn, type Shaped } from './shapes';
import { readingsByPlace, stationsOf, type Station } from './stations';

/** Each one's `record_type`, and the list in `trench` that it goes to when it has no length. */
const shapeTypes = {
  lines: ['line', 'unplaced_lines'],
  linearInstallations: ['linear_installation', 'unplaced_installations'],
  backfillStretches: ['backfill_stretch', 'unplaced_stretches'],
  areas: ['area', 'unplaced_areas'],
} as const;

function feature(type: string, id: string, geometry: Geometry, facts: Facts): string {
  return JSON.stringify({
    type: 'Feature',
    id,
    geometry,
    properties: { record_type: type, ...facts },
  });
}

function shapeFacts(facts: FactReader, { table, row }: Shaped, readings: Reading[] = []): Facts {
  const own = facts.of(table, row);
  if (table === 'lines') return { name: facts.nameOf(table, row.id), ...own, ring: !!row.ring };
  if (table === 'linearInstallations') return { name: facts.nameOf(table, row.id), ...own };
  if (table !== 'areas') return own;
  return {
    ...own,
    corners: (own.corners as Facts[]).map((corner, i) => ({ corner: cornerLetter(i), ...corner })),
    readings: readings.map((reading) => facts.of('readings', reading)),
  };
}

function pointFeature(facts: FactReader, { point, seq, ...station }: Station): string {
  const { lat: _lat, lon: _lon, ...own } = facts.of('points', point);
  return feature('point', point.id, pointAt(point), {
    ...own,
    seq,
    installations: station.installations.map((part) => facts.of('pointInstallations', part)),
    depths: station.depths.map((depth) => ({
      ...facts.of('depths', depth),
      installation_id: depth.installationId,
    })),
    ties: own.ties ?? [],
    readings: station.readings.map((reading) => facts.of('readings', reading)),
    photos: station.photos.map((photo) => facts.of('photos', photo)),
  });
}

/** An RFC 7946 FeatureCollection with every recorded fact, one feature a line. */
export async function toGeoJson(
  records: TrenchRecords,
  language: Language,
  progress: Progress,
): Promise<string> {
  const facts = factReader(records, 'en');
  const stations = [...(await stationsOf(records, progress)).values()];
  const readings = readingsByPlace(records);
  const features: string[] = [];
  const unplaced = Object.fromEntries(
    Object.values(shapeTypes).map(([, list]) => [list, [] as Facts[]]),
  );

  for (const shaped of shapedIn(records)) {
    await progress(0);
    const [{ id }, [type, list]] = [shaped.row, shapeTypes[shaped.table]];
    const [geometry, own] = [geometryOf(shaped), shapeFacts(facts, shaped, readings.get(id))];
    if (geometry) features.push(feature(type, id, geometry, own));
    else unplaced[list]!.push({ id, ...own });
  }
  const points = await inBatches(stations, progress, (batch) =>
    batch.map((station) => pointFeature(facts, station)).join(',\n'),
  );

  const head = JSON.stringify({
    type: 'FeatureCollection',
    name: records.trench.name,
    description: notASurvey(records, language),
    trench: {
      id: records.trench.id,
      ...facts.ofTrench(),
      backfill_layers: stretchesOf(records).flatMap(({ layers }) =>
        layers.map((layer, i) => ({ ...facts.of('backfillLayers', layer), seq: i + 1 })),
      ),
      attachments: records.attachments.map((each) => facts.of('attachments', each)),
      ...unplaced,
    },
  });
  return `${head.slice(0, -1)},"features":[\n${features.concat(points).join(',\n')}\n]}\n`;
}
