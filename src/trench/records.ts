import type * as z from 'zod';
import type { Kind, Reference } from './Kind';
import * as schema from './schema';

/** Every kind of record in a trench, under the name of its array in a backup. */
export const kinds = {
  lines: schema.lineKind,
  points: schema.pointKind,
  areas: schema.areaKind,
  readings: schema.readingKind,
  linearInstallations: schema.linearInstallationKind,
  pointInstallations: schema.pointInstallationKind,
  depths: schema.depthKind,
  photos: schema.photoKind,
  attachments: schema.attachmentKind,
  backfillStretches: schema.backfillStretchKind,
  backfillLayers: schema.backfillLayerKind,
  logos: schema.logoKind,
  deletions: schema.deletionKind,
};

export type Table = keyof typeof kinds;
export type Row<T extends Table> = z.infer<(typeof kinds)[T]['schema']>;
/** Each table is in the order of recording, which neither ids nor times can give. */
export type Tables = { readonly [T in Table]: readonly Row<T>[] };

/** A whole trench. It is never changed in place: an edit shares what it leaves alone. */
export type TrenchRecords = Tables & { readonly trench: schema.Trench };

export const tables = Object.keys(kinds) as Table[];

/** A record of any kind, for code that goes by the table of kinds. */
export type AnyRow = { id: string; trenchId: string } & Record<string, unknown>;
type AnyKind = Omit<Kind<z.ZodType<AnyRow>>, 'references'> & {
  references: Record<string, Reference<AnyRow>>;
};

export const kindOf = (table: Table): AnyKind => kinds[table] as unknown as AnyKind;

export function mapTables(rowsOf: (table: Table) => readonly AnyRow[]): Tables {
  return Object.fromEntries(tables.map((table) => [table, rowsOf(table)])) as unknown as Tables;
}

export const emptyTables: Tables = mapTables(() => []);

export function filePathsOf({ photos, attachments }: Tables): string[] {
  return [...photos, ...attachments].map((record) => record.filePath);
}

export interface Difference {
  /** New or changed. */
  put: readonly AnyRow[];
  /** The rows as they were, that `put` replaces or that are gone. */
  old: readonly AnyRow[];
  goneIds: readonly string[];
}

type Rows = readonly AnyRow[];

const noDifference: Difference = { put: [], old: [], goneIds: [] };
const differences = new WeakMap<Rows, WeakMap<Rows, Difference>>();

function compared(before: Rows, after: Rows): Difference {
  let [start, beforeEnd, afterEnd] = [0, before.length, after.length];
  const shorter = Math.min(beforeEnd, afterEnd);
  while (start < shorter && before[start] === after[start]) start++;
  while (beforeEnd > start && afterEnd > start && before[beforeEnd - 1] === after[afterEnd - 1]) {
    beforeEnd--;
    afterEnd--;
  }
  const [earlier, current] = [before.slice(start, beforeEnd), after.slice(start, afterEnd)];
  const [earlierRows, currentRows] = [new Set(earlier), new Set(current)];
  const put = current.filter((row) => !earlierRows.has(row));
  const old = earlier.filter((row) => !currentRows.has(row));
  const putIds = new Set(put.map(({ id }) => id));
  return { put, old, goneIds: old.map(({ id }) => id).filter((id) => !putIds.has(id)) };
}

/**
 * Records are never changed in place, so an unchanged one is the same object. Computed once for two
 * states of a table, as the fit, the checks and the write all ask.
 */
export function difference(before: Rows, after: Rows): Difference {
  if (before === after) return noDifference;
  if (before.length === 0) return { ...noDifference, put: after };
  const known = differences.get(before) ?? differences.set(before, new WeakMap()).get(before)!;
  return known.get(after) ?? known.set(after, compared(before, after)).get(after)!;
}
