import { parseDecimal } from '@/i18n/parseDecimal';
import { refusal, type Refusal } from '@/i18n/Refusal';
import { pointFileTexts } from '@/i18n/texts';
import type { Role } from '@/trench/edits/imported';
import { limits } from '@/trench/limits';
import { heightSchema, type Point } from '@/trench/schema';
import type { Stated } from '../coordinates/grids';
import { isDegrees, isMetres, type Pair, type System } from '../coordinates/systems';

export interface FileRow extends Pick<Point, 'source' | 'accuracyM' | 'heightM' | 'code'> {
  /** Its line in the file, from 1. */
  line: number;
  name?: string;
  pair: Pair;
  /** Where the file says which it is. */
  system?: System;
}

export interface FileGroup {
  /** A file's loose points are one group, wherever in it they stand. */
  kind: 'points' | 'track' | 'line' | 'polygon';
  label?: string;
  /** Where the file says what it is, as the app's own do. */
  role?: Role;
  rows: FileRow[];
}

/** A file as it was read, before its numbers are positions. */
export interface PointFile {
  groups: FileGroup[];
  /** The lines that hold something, but neither a point, a heading nor a comment. */
  skipped: { line: number; text: string }[];
}

type Causes = (typeof pointFileTexts.en)['cause'];

export const refusalAt = (line: number, cause: (causes: Causes) => string): Refusal =>
  refusal(pointFileTexts, (t) => t.atLine(line, cause(t.cause)));

/** Enough of the file's own text to find it by. */
export const excerpt = (text: string): string => {
  const short = text.trim().slice(0, 200).replace(/\s+/g, ' ');
  return short.length > 40 ? `${short.slice(0, 40)}…` : short;
};

/** What the readers hand over for each point. */
export interface ReadRow extends Omit<FileRow, 'system'> {
  stated?: Stated;
  /** The file has told which of the two is north, and that is first. */
  labelled?: boolean;
}

/** Gathers a file's rows, and holds each to the rules that all formats share. */
export class PointFileBuilder implements PointFile {
  readonly groups: FileGroup[] = [];
  readonly skipped: PointFile['skipped'] = [];
  private loose?: FileGroup;
  private first?: Pair;
  /** A line repeats the points where it meets others, and an area's corners are no points. */
  private readonly room = { points: limits.points, inLines: 2 * limits.points };

  begin(group: Omit<FileGroup, 'rows'>): FileGroup {
    const begun = { ...group, rows: [] };
    this.groups.push(begun);
    return begun;
  }

  skip(line: number, text: string): void {
    this.skipped.push({ line, text: excerpt(text) });
  }

  add({ stated, labelled, ...row }: ReadRow, group?: FileGroup): void {
    const { line, pair, heightM, code } = row;
    const into = group ?? (this.loose ??= this.begin({ kind: 'points' }));
    const counted = into.kind === 'points' || into.kind === 'track' ? 'points' : 'inLines';
    if (this.room[counted]-- === 0) throw refusalAt(line, (t) => t.tooMany(limits.points));
    if (pair[0] === 0 && pair[1] === 0) throw refusalAt(line, (t) => t.noPosition);
    const degrees = isDegrees(pair);
    if (degrees !== isDegrees((this.first ??= pair))) throw refusalAt(line, (t) => t.unlikeFirst);
    // Degrees beside a foreign grid are sound. On an old datum they are hundreds of metres off.
    if (stated && 'other' in stated && (!degrees || /^(ED|NGO)/i.test(stated.other)))
      throw refusalAt(line, (t) => t.otherSystem(stated.other));
    if (!degrees && !stated && !isMetres(pair))
      throw refusalAt(line, (t) => t.noSystem(pair.join(', ')));
    if (heightM !== undefined && !heightSchema.safeParse(heightM).success)
      throw refusalAt(line, (t) => t.notAHeight(String(heightM)));
    if (code && code.length > limits.labelChars)
      throw refusalAt(line, (t) => t.longCode(limits.labelChars));
    const grid = stated && 'grid' in stated ? stated.grid : undefined;
    into.rows.push({ ...row, system: degrees ? (labelled ? 'latLon' : undefined) : grid });
  }
}

const decimals = (text: string): number => /[.,](\d+)$/.exec(text)?.[1]!.length ?? 0;
/** Only zone 33, used for all of Norway, has smaller eastings, and a height is never this large. */
const LEAST_EASTING_M = 10_000;

/** Where two coordinates stand side by side among fields that have no headings, or -1. */
export function pairIndexIn(fields: readonly string[]): number {
  const numbers = fields
    .slice(0, 40)
    .map((text) => (text.length < 30 && /\d$/.test(text) ? parseDecimal(text) : undefined));
  const find = (fits: (pair: Pair, fewestDecimals: number, at: number) => boolean): number =>
    numbers.findIndex((a, at) => {
      const b = numbers[at + 1];
      if (a === undefined || b === undefined) return false;
      return fits([a, b], Math.min(decimals(fields[at]!), decimals(fields[at + 1]!)), at);
    });
  const large = ([a, b]: Pair): boolean => Math.min(Math.abs(a), Math.abs(b)) >= LEAST_EASTING_M;
  // A point's number or code can look like a coordinate, but has no decimals.
  const tries = [
    () => find((pair, places) => places > 0 && large(pair)),
    () =>
      find(
        (pair, places, at) => places > 0 && isMetres(pair) && decimals(fields[at + 2] ?? '') > 0,
      ),
    () => find((pair) => isMetres(pair) && large(pair)),
    () => find((pair, places) => places > 3 && isDegrees(pair)),
  ];
  for (const attempt of tries) {
    const at = attempt();
    if (at >= 0) return at;
  }
  return -1;
}

/** A line with such a number in it is a point that cannot be read, and never a title. */
export const holdsCoordinate = (text: string): boolean =>
  /\d{6}[.,]\d|(?<![\d.,])\d{1,3}[.,]\d{5}/.test(text);
