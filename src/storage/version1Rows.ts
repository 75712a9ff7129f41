import type { Table } from '@/trench/records';
import type { Sql } from './Sql';

/** Version 1 had a table for each of these, with no checksums and no order but that of the ids. */
export const version1Tables: Table[] = [
  'lines',
  'points',
  'areas',
  'linearInstallations',
  'pointInstallations',
  'depths',
  'photos',
  'attachments',
  'backfillLayers',
];

export async function selectVersion1Bodies(
  sql: Sql,
  table: Table,
  trenchId: string,
): Promise<string[]> {
  const rows = await sql.all<{ body: string }>(
    `SELECT body FROM ${table} WHERE trenchId = ? ORDER BY id`,
    [trenchId],
  );
  return rows.map(({ body }) => body);
}
