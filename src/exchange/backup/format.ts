import mapValues from 'lodash/mapValues';
import * as z from 'zod';
import { kinds, type Row, type Table } from '@/trench/records';
import {
  changeSchema,
  firmSchema,
  trenchSchema,
  type StoredFile,
  type Trench,
} from '@/trench/schema';
import { version1Fields } from '@/trench/version1';

export const FORMAT_VERSION = 2;
export const MANIFEST_NAME = 'manifest.json';
export const DATA_NAME = 'data.json';

export const manifestSchema = z.object({
  formatVersion: z.literal([1, FORMAT_VERSION]),
  appVersion: z.string(),
  exportedAt: trenchSchema.shape.createdAt,
  /** The firm in Settings, so that a colleague's report can credit it. */
  exportedBy: firmSchema.optional().catch(undefined),
  /** Files that records name, and that were gone when the backup was made. */
  missingFiles: z.array(z.string()).nullish(),
  /** Files that had changed since they were stored. They are in the backup as they were found. */
  damagedFiles: z.array(z.string()).nullish(),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const fileTables = ['photos', 'attachments'] as const;
export type FileTable = (typeof fileTables)[number];

const tableSchemas = mapValues(kinds, 'schema') as { [T in Table]: (typeof kinds)[T]['schema'] };
const { lines, points, areas, linearInstallations, photos, attachments } = tableSchemas;
const checksums = { sizeBytes: true, crc32: true } as const;
const label = lines.shape.label.default('');
const change = changeSchema.extend({ note: changeSchema.shape.note.default('') });

/** The stored schemas, less what an archive may leave to the import. */
const lenientSchemas = {
  trenches: trenchSchema,
  ...tableSchemas,
  lines: lines.extend({ label }),
  points: points.partial({ name: true }),
  areas: areas.extend({ label }),
  linearInstallations: linearInstallations.extend({ changes: z.array(change).default([]) }),
  photos: photos.partial(checksums),
  attachments: attachments.partial(checksums).extend({ title: label }),
};

export type ArrayName = keyof typeof lenientSchemas;
export const arrayNames = Object.keys(lenientSchemas) as ArrayName[];

export type RowSchemas = Record<ArrayName, z.ZodType<{ id: string; trenchId?: string }>>;

export async function rowSchemasOf(
  version: Manifest['formatVersion'],
  pause: () => Promise<void>,
): Promise<RowSchemas> {
  const older = version === 1 && {
    points: lenientSchemas.points.extend(version1Fields.points),
    areas: lenientSchemas.areas.extend(version1Fields.areas),
  };
  const compiled: Record<string, z.ZodType> = {};
  for (const [array, schema] of Object.entries({ ...lenientSchemas, ...older })) {
    compiled[array] = z.compile(schema as z.ZodType);
    await pause();
  }
  return compiled as RowSchemas;
}

/** A trench as it is read. Points may lack their names, and files their sizes and checksums. */
export type ReadTrench = { [T in Table]: Row<T>[] } & { trench: Trench };
export type ArchivedFile = Pick<StoredFile, 'filePath'> & Partial<StoredFile>;
