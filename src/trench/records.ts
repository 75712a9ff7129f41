import type * as z from 'zod';
import {
  areaSchema,
  attachmentSchema,
  backfillLayerSchema,
  depthSchema,
  linearInstallationSchema,
  lineSchema,
  photoSchema,
  pointInstallationSchema,
  pointSchema,
  type Trench,
} from './schema';

/** Every kind of record in a trench, under the name of its table and of its array in a backup. */
export const tableSchemas = {
  lines: lineSchema,
  points: pointSchema,
  areas: areaSchema,
  linearInstallations: linearInstallationSchema,
  pointInstallations: pointInstallationSchema,
  depths: depthSchema,
  photos: photoSchema,
  attachments: attachmentSchema,
  backfillLayers: backfillLayerSchema,
};

export type Table = keyof typeof tableSchemas;
export type Row<T extends Table> = z.infer<(typeof tableSchemas)[T]>;
export type Tables = { readonly [T in Table]: readonly Row<T>[] };

/** A whole trench. It is never changed in place: an edit shares what it leaves alone. */
export type TrenchRecords = Tables & { readonly trench: Trench };

export const tables = Object.keys(tableSchemas) as Table[];

export const emptyTables: Tables = {
  lines: [],
  points: [],
  areas: [],
  linearInstallations: [],
  pointInstallations: [],
  depths: [],
  photos: [],
  attachments: [],
  backfillLayers: [],
};

export function filePathsOf({ photos, attachments }: Tables): string[] {
  return [...photos, ...attachments].map((record) => record.filePath);
}

/** Bottom layer first. */
export function layersOf({ backfillLayers }: Tables): Row<'backfillLayers'>[] {
  return [...backfillLayers].sort((a, b) => a.order - b.order);
}
