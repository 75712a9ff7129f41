import { formatFall } from '@/trench/fall';
import { anchorName, installationName, pointName } from '@/trench/names';
import type { Tables } from '@/trench/records';
import type * as Records from '@/trench/schema';

/** A record in the untranslated names and codes that CSV and GeoJSON share. */
export type Facts = Record<string, string | number | boolean | undefined>;

/** Eight decimals are a millimetre, so a taped figure keeps its shape. */
export const roundDegrees = (degrees: number): number => Math.round(degrees * 1e8) / 1e8;

export function pointFacts({ source, accuracyM, createdAt }: Records.Point): Facts {
  // A phone that does not know its accuracy says 0.
  const accuracy = accuracyM ? Math.round(accuracyM * 100) / 100 : undefined;
  return { source, accuracy_m: accuracy, recorded_at: createdAt };
}

export function tieFacts({ from, distanceM }: Records.Tie): Facts {
  return { from, distance_m: distanceM };
}

export function measurementFacts(records: Tables, measurement: Records.Measurement): Facts {
  const { from, distanceM, turnDeg } = measurement;
  return { from: anchorName(records, from, 'en'), distance_m: distanceM, turn_deg: turnDeg };
}

export function areaFacts({ kind, label, taped, note }: Records.Area): Facts {
  return { kind, label, taped_wall_m: taped?.wallM, taped_depth_m: taped?.depthM, note };
}

export function linearFacts(records: Tables, installation: Records.LinearInstallation): Facts {
  return {
    kind: installation.type,
    size_mm: installation.sizeMm,
    material: installation.material,
    fall_pct: installation.fallPct,
    from_point: pointName(records, installation.fromPointId) || undefined,
    to_point: pointName(records, installation.toPointId) || undefined,
    fall_as_typed: formatFall(installation, 'en') || undefined,
    warning_tape: installation.warningTape,
    note: installation.note,
  };
}

export function pointInstallationFacts(installation: Records.PointInstallation): Facts {
  const { kind, sizeMm, material, note } = installation;
  return { kind, size_mm: sizeMm, material, note };
}

export function depthFacts(records: Tables, depth: Records.Depth): Facts {
  const installation = records.linearInstallations.find(({ id }) => id === depth.installationId);
  return {
    depth_cm: depth.depthCm,
    reference: depth.reference,
    installation: installation && installationName(installation, 'en'),
    measured_from: depth.measuredFrom,
    note: depth.note,
  };
}

export function photoFacts({ takenAt, filePath, caption }: Records.Photo): Facts {
  return { taken_at: takenAt, file: filePath, note: caption };
}

export function attachmentFacts({ kind, title, mimeType, filePath }: Records.Attachment): Facts {
  return { kind, title, mime_type: mimeType, file: filePath };
}

/** `index` counts from the bottom layer, at 0. */
export function layerFacts(layer: Records.BackfillLayer, index: number): Facts {
  return {
    seq: index + 1,
    material: layer.material,
    thickness_cm: layer.thicknessCm,
    warning_tape: layer.warningTape ? 'yes' : 'no',
    compaction: layer.compaction,
  };
}
