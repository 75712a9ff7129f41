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
  put: AnyRow[];
  /** The rows as they were, that `put` replaces or that are gone. */
  old: AnyRow[];
  goneIds: string[];
}

/** Records are never changed in place, so an unchanged one is the same object. */
export function difference(before: readonly AnyRow[], after: readonly AnyRow[]): Difference {
  let same = before === after ? before.length : 0;
  while (same < before.length && before[same] === after[same]) same++;
  const [earlier, current] = [before.slice(same), after.slice(same)];
  const [earlierRows, currentRows] = [new Set(earlier), new Set(current)];
  const put = current.filter((row) => !earlierRows.has(row));
  const old = earlier.filter((row) => !currentRows.has(row));
  const putIds = new Set(put.map(({ id }) => id));
  return { put, old, goneIds: old.map(({ id }) => id).filter((id) => !putIds.has(id)) };
}
