import { joined } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { terms } from '@/i18n/texts/terms';
import { layoutOf } from './layout';
import type { Tables } from './records';
import type { Anchor, Area, Line, LinearInstallation, PointInstallation } from './schema';

export function pointName(records: Tables, pointId: string | undefined): string {
  return layoutOf(records).pointById.get(pointId ?? '')?.name ?? '';
}

/** A branch is labelled with its number until the user names it. */
export function lineName({ kind, label }: Line, language: Language): string {
  const kindName = terms[language].lineKind[kind];
  if (kind === 'main') return kindName;
  return /^\d*$/.test(label) ? `${kindName} ${label}`.trim() : label;
}

export function areaName({ kind, label }: Area, language: Language): string {
  return label || terms[language].areaKind[kind];
}

/** A, B, … Z, AA, AB, … */
export function cornerLetter(corner: number): string {
  const letter = String.fromCharCode(65 + (corner % 26));
  return corner < 26 ? letter : cornerLetter(Math.floor(corner / 26) - 1) + letter;
}

export function anchorName(records: Tables, anchor: Anchor, language: Language): string {
  if ('pointId' in anchor) return pointName(records, anchor.pointId);
  const area = records.areas.find(({ id }) => id === anchor.areaId);
  return area ? terms[language].corner(areaName(area, language), cornerLetter(anchor.corner)) : '';
}

/** "Water 32 mm PE", "Stop valve". */
export function installationName(
  installation: LinearInstallation | PointInstallation,
  language: Language,
): string {
  const { linearType, pointKind } = terms[language];
  const { sizeMm, material } = installation;
  const what =
    'type' in installation ? linearType[installation.type] : pointKind[installation.kind];
  return joined([what, sizeMm && `${sizeMm} mm`, material], ' ');
}
