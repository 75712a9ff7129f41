import { isSameSpot, type Role, type Run } from '@/trench/edits/imported';
import { limits } from '@/trench/limits';
import type { Progress } from '@/trench/Progress';
import type { Position } from '@/trench/schema';
import { gridName } from '../coordinates/grids';
import {
  candidatesFor,
  evidentAmong,
  isDegrees,
  placeIn,
  type Candidate,
  type System,
} from '../coordinates/systems';
import { inBatches } from '../inBatches';
import { refusalAt, type FileGroup, type FileRow, type PointFile } from './PointFile';

export interface SystemQuestion {
  /** Empty when the file says what its numbers are. */
  candidates: Candidate[];
  /** Absent when the user must be asked. */
  system: System | undefined;
}

/** The system is the file's own, else the one that puts it `near` the trench. */
export function systemOf({ groups }: PointFile, near: Position | undefined): SystemQuestion {
  const open = groups.flatMap(({ rows }) => rows).find(({ system }) => !system);
  if (!open) return { candidates: [], system: groups[0]!.rows[0]!.system };
  const candidates = candidatesFor(open.pair, near);
  if (candidates.length === 0) throw refusalAt(open.line, (t) => t.noSystem(open.pair.join(', ')));
  const onlyOrder = isDegrees(open.pair) && candidates.length === 1;
  return {
    candidates,
    system: (onlyOrder ? candidates[0] : evidentAmong(candidates, near))?.system,
  };
}

export type PlacedRow = FileRow & Position;

export interface PlacedGroup extends Omit<FileGroup, 'rows'> {
  /** What it becomes unless the user says otherwise. */
  role: Role;
  rows: PlacedRow[];
}

/**
 * Loose points and tracks go on from the main line, and so does the first line of a file that has
 * none. A line that begins on one of those is a branch. Other lines and polygons were there already.
 */
function withRoles(groups: (Omit<FileGroup, 'rows'> & { rows: PlacedRow[] })[]): PlacedGroup[] {
  const isLoose = ({ kind, rows }: (typeof groups)[number]): boolean =>
    kind === 'points' || kind === 'track' || rows.length === 1;
  const keyOf = ({ pair }: FileRow): string => pair.join();
  const ofTrench = new Set(groups.filter(isLoose).flatMap(({ rows }) => rows.map(keyOf)));
  return groups.map((group) => {
    const ofLine =
      ofTrench.size === 0 ? 'line' : ofTrench.has(keyOf(group.rows[0]!)) ? 'branch' : 'existing';
    const role =
      group.role ?? (isLoose(group) ? 'line' : group.kind === 'polygon' ? 'outline' : ofLine);
    if (role === 'line' || role === 'branch')
      for (const row of group.rows) ofTrench.add(keyOf(row));
    return { ...group, role };
  });
}

/** `system` is for the rows that have none of their own. */
export async function placeFile(
  file: PointFile,
  system: System,
  progress: Progress,
): Promise<PlacedGroup[]> {
  function placed(row: FileRow): PlacedRow {
    const own = row.system ?? system;
    const position = placeIn(own, row.pair);
    if (position) return { ...row, lat: position.lat, lon: position.lon };
    const numbers = row.pair.join(', ');
    throw refusalAt(row.line, (t) =>
      typeof own === 'string' ? t.noSystem(numbers) : t.notIn(numbers, gridName(own)),
    );
  }
  const groups = [];
  for (const group of file.groups) {
    const rows = await inBatches(group.rows, progress, (batch) => batch.map(placed));
    groups.push({ ...group, rows: rows.flat() });
  }
  return withRoles(groups);
}

/** What the user has said in the preview. */
export interface Picks {
  roles: ReadonlyMap<PlacedGroup, Role>;
  leftOut: ReadonlySet<PlacedRow>;
  /** The ids of recorded points. */
  sameAs: ReadonlyMap<PlacedRow, string>;
}

export const noPicks: Picks = { roles: new Map(), leftOut: new Set(), sameAs: new Map() };

export function runsOf(groups: readonly PlacedGroup[], fileName: string, picks = noPicks): Run[] {
  const importedFrom = fileName.slice(0, limits.labelChars);
  return groups.flatMap((group) => {
    const role = picks.roles.get(group) ?? group.role;
    const rows = group.rows.filter((row) => !picks.leftOut.has(row));
    const canClose = group.kind !== 'points' && group.kind !== 'track';
    const returns = canClose && rows.length > 3 && isSameSpot(rows[0]!, rows.at(-1)!);
    const places = (returns ? rows.slice(0, -1) : rows).map((row) => {
      const { lat, lon, name, code, heightM, accuracyM, source } = row;
      return {
        lat,
        lon,
        name,
        code,
        heightM,
        accuracyM,
        source,
        importedFrom,
        sameAs: picks.sameAs.get(row),
      };
    });
    const label = (group.label ?? '').slice(0, limits.labelChars);
    return places.length > 0
      ? { role, label, closed: returns || group.kind === 'polygon', places }
      : [];
  });
}
