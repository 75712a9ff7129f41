import groupBy from 'lodash/groupBy';
import { joined } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { terms } from '@/i18n/texts';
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

export type Installation = LinearInstallation | PointInstallation;

/** "Water 32 mm PE", "Duct 40 mm PE, red", "Crossing, Telenor". In a trench, use `nameInTrench`. */
export function installationName(
  installation:
    Pick<LinearInstallation, 'type' | 'sizeMm' | 'material' | 'marking'> | PointInstallation,
  language: Language,
): string {
  const { linearType, pointKind } = terms[language];
  const { sizeMm, material } = installation;
  const [what, mark] =
    'type' in installation
      ? [linearType[installation.type], installation.marking]
      : [pointKind[installation.kind], installation.owner];
  return joined([joined([what, sizeMm && `${sizeMm} mm`, material], ' '), mark]);
}

const likeness = (each: Installation): string =>
  'type' in each
    ? `${each.type} ${each.sizeMm} ${each.marking || ''}`
    : `${each.pointId} ${installationName(each, 'en')}`;

const numberings = new WeakMap<readonly Installation[], Map<string, string>>();

/** " (2)" for the second recorded of those that look alike, and nothing for one that has no like. */
function numberAmongLike(records: Tables, installation: Installation): string {
  const all: readonly Installation[] =
    'type' in installation ? records.linearInstallations : records.pointInstallations;
  if (!numberings.has(all)) {
    const numbered = Object.values(groupBy(all, likeness))
      .filter((like) => like.length > 1)
      .flatMap((like) => like.map(({ id }, index) => [id, ` (${index + 1})`] as const));
    numberings.set(all, new Map(numbered));
  }
  return numberings.get(all)!.get(installation.id) ?? '';
}

/** A name that no other pipe in the trench has, or no other part at its point. */
export function nameInTrench(
  records: Tables,
  installation: Installation,
  language: Language,
): string {
  return installationName(installation, language) + numberAmongLike(records, installation);
}

/** As `nameInTrench`, for a drawing or a column: "W 32", "DU 40 red", "DU 40 (2)". */
export function pipeCode(records: Tables, pipe: LinearInstallation, language: Language): string {
  const code = joined([terms[language].linearCode[pipe.type], pipe.sizeMm, pipe.marking], ' ');
  return code + numberAmongLike(records, pipe);
}
