import type { Feature, Geometry } from 'geojson';
import type { Language } from '@/i18n/language';
import { terms } from '@/i18n/texts/terms';
import { layoutOf, routeOf, type LaidLine } from '@/trench/layout';
import { lineName, pointName } from '@/trench/names';
import type { Progress } from '@/trench/Progress';
import { layersOf } from '@/trench/backfill';
import { type TrenchRecords } from '@/trench/records';
import type { LinearInstallation } from '@/trench/schema';
import * as facts from './facts';
import { lineThrough, pointAt, polygonOf } from './geometries';
import { inBatches } from './inBatches';
import { stationsOf, type Station } from './stations';

function featureOf(type: string, id: string, geometry: Geometry, properties: object): Feature {
  return { type: 'Feature', id, geometry, properties: { record_type: type, ...properties } };
}

function lineFeature(records: TrenchRecords, { line, path }: LaidLine): Feature {
  return featureOf('line', line.id, lineThrough(path), {
    name: lineName(line, 'en'),
    kind: line.kind,
    branches_from: pointName(records, line.parentPointId) || undefined,
    ring: line.ring ?? false,
  });
}

function linearProperties(records: TrenchRecords, installation: LinearInstallation): object {
  const changes = installation.changes.map(({ pointId, note }) => ({
    point: pointName(records, pointId),
    note,
  }));
  return { ...facts.linearFacts(records, installation), changes };
}

function pointFeature(records: TrenchRecords, station: Station): Feature {
  const { point, line, seq, installations, depths, photos } = station;
  return featureOf('point', point.id, pointAt(point), {
    name: point.name,
    line: lineName(line, 'en'),
    seq,
    ...facts.pointFacts(point),
    installations: installations.map(facts.pointInstallationFacts),
    depths: depths.map((depth) => ({
      ...facts.depthFacts(records, depth),
      installation_id: depth.installationId,
    })),
    ties: (point.ties ?? []).map(facts.tieFacts),
    measurements: (point.measurements ?? []).map((it) => facts.measurementFacts(records, it)),
    photos: photos.map(facts.photoFacts),
  });
}

/** What has no shape of its own. `unplaced` are the installations that have no length yet. */
function trenchMember(records: TrenchRecords, unplaced: LinearInstallation[]): object {
  const { trench } = records;
  const { firm } = trench;
  return {
    id: trench.id,
    name: trench.name,
    purpose: trench.purpose,
    status: trench.status,
    note: trench.note,
    job_ref: trench.jobRef,
    address: trench.address,
    property_no: trench.propertyNo,
    firm: firm && {
      name: firm.name,
      org_no: firm.orgNo,
      phone: firm.phone,
      recorded_by: firm.recordedBy,
    },
    country_code: trench.countryCode,
    example: trench.example,
    created_at: trench.createdAt,
    updated_at: trench.updatedAt,
    closed_at: trench.closedAt,
    backfill_layers: layersOf(records).map(facts.layerFacts),
    attachments: records.attachments.map(facts.attachmentFacts),
    unplaced_installations: unplaced.map((it) => ({ id: it.id, ...linearProperties(records, it) })),
  };
}

/** An RFC 7946 FeatureCollection with every recorded fact, one feature a line. */
export async function toGeoJson(
  records: TrenchRecords,
  language: Language,
  progress: Progress,
): Promise<string> {
  const stations = [...(await stationsOf(records, progress)).values()];
  const features: string[] = [];
  const add = (feature: Feature): unknown => features.push(JSON.stringify(feature));
  const unplaced: LinearInstallation[] = [];

  for (const laid of layoutOf(records).lines) {
    await progress(0);
    if (laid.path.length > 1) add(lineFeature(records, laid));
  }
  for (const it of records.linearInstallations) {
    await progress(0);
    const route = routeOf(records, it);
    if (route.length < 2) unplaced.push(it);
    else
      add(
        featureOf('linear_installation', it.id, lineThrough(route), linearProperties(records, it)),
      );
  }
  for (const area of records.areas) {
    await progress(0);
    add(featureOf('area', area.id, polygonOf(area.corners), facts.areaFacts(area)));
  }
  const points = await inBatches(stations, progress, (batch) =>
    batch.map((it) => JSON.stringify(pointFeature(records, it))).join(',\n'),
  );

  const head = JSON.stringify({
    type: 'FeatureCollection',
    name: records.trench.name,
    description: terms[language].notASurvey,
    trench: trenchMember(records, unplaced),
  });
  return `${head.slice(0, -1)},"features":[\n${features.concat(points).join(',\n')}\n]}\n`;
}
