import mapValues from 'lodash/mapValues';
import * as z from 'zod';
import { kinds, type Row, type Table } from '@/trench/records';
import { changeSchema, trenchSchema, type StoredFile, type Trench } from '@/trench/schema';

export const FORMAT_VERSION = 1;
export const MANIFEST_NAME = 'manifest.json';
export const DATA_NAME = 'data.json';

export const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  appVersion: z.string(),
  exportedAt: trenchSchema.shape.createdAt,
  /** Files that records name, and that were gone when the backup was made. */
  missingFiles: z.array(z.string()).nullish(),
  /** Files that had changed since they were stored. They are in the backup as they were found. */
  damagedFiles: z.array(z.string()).nullish(),
});

export type Manifest = z.infer<typeof manifestSchema>;

export type FileTable = 'photos' | 'attachments';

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

export const rowSchemas = mapValues(lenientSchemas, (schema) =>
  z.compile(schema as z.ZodType),
) as unknown as Record<ArrayName, z.ZodType<{ id: string; trenchId?: string }>>;

/** A trench as it is read. Points may lack their names, and files their sizes and checksums. */
export type ReadTrench = { [T in Table]: Row<T>[] } & { trench: Trench };
export type ArchivedFile = Pick<StoredFile, 'filePath'> & Partial<StoredFile>;
