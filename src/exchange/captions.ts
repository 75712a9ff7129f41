import { formatNumber, joined } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { terms } from '@/i18n/texts/terms';
import { formatFall } from '@/trench/fall';
import { installationName } from '@/trench/names';
import type { Tables } from '@/trench/records';
import type { Depth, LinearInstallation } from '@/trench/schema';
import type { Station } from './stations';

/** "Sewer 110 mm PVC, 17 ‰". */
export function linearCaption(installation: LinearInstallation, language: Language): string {
  return joined([installationName(installation, language), formatFall(installation, language)]);
}

/** "Depth 120 cm, Top of pipe, Water 32 mm PE, Measured from: Ground now". */
function depthCaption(records: Tables, depth: Depth, language: Language): string {
  const { field, depthReference, measuredFrom } = terms[language];
  const installation = records.linearInstallations.find(({ id }) => id === depth.installationId);
  return joined([
    `${field.depth} ${depth.depthCm} cm`,
    depthReference[depth.reference],
    installation && installationName(installation, language),
    depth.measuredFrom && `${field.measuredFrom}: ${measuredFrom[depth.measuredFrom]}`,
  ]);
}

/** One thing recorded at a point, in words. `layer` is its untranslated kind. */
export interface Caption {
  layer: string;
  text: string;
  note?: string;
}

export function captionsAt(records: Tables, station: Station, language: Language): Caption[] {
  return [
    ...station.installations.map((it) => ({
      layer: it.kind,
      text: installationName(it, language),
      note: it.note,
    })),
    ...station.depths.map((depth) => ({
      layer: 'depth',
      text: depthCaption(records, depth, language),
      note: depth.note,
    })),
    ...(station.point.ties ?? []).map(({ from, distanceM }) => ({
      layer: 'tie',
      text: `${from}: ${formatNumber(distanceM, language)} m`,
    })),
  ];
}
