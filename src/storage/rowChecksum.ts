import { str as crc32Of } from 'crc-32';

/** What is stored is not what was written. `core.database` answers it by rebuilding. */
export class Damaged extends Error {}

/** SQLite checks its own structure and never the text in it, where one changed byte is another depth. */
export const checksumOf = (table: string, body: string): number =>
  crc32Of(body, crc32Of(table)) >>> 0;

export function parseChecked<Row>(table: string, body: string, checksum: number): Row {
  if (checksumOf(table, String(body)) !== checksum)
    throw new Damaged(`A row of ${table} has changed`);
  return JSON.parse(body) as Row;
}
