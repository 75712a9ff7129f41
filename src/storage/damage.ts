import { buf as crc32Of, str as crc32OfText } from 'crc-32';

/** What is stored is not what was written. */
export class Damaged extends Error {}

/** SQLite's code does not survive the way to JavaScript on every platform, so this goes by its words. */
const signs =
  /malformed|not a database|unsupported file format|readonly database|no such (table|column)|has no column|already (exists|another table)/;

/** A busy, full or unreachable database is not damaged, and must be left as it is. */
export function isDamage(error: unknown): boolean {
  return error instanceof Damaged || signs.test(String((error as Error | undefined)?.message));
}

const encoder = new TextEncoder();

/**
 * SQLite checks its own structure and never the text in it, where one changed byte is another depth.
 * Without a JIT, bytes are checksummed twice as fast as text.
 */
export const checksumOf = (table: string, body: string | Uint8Array): number =>
  crc32Of(typeof body === 'string' ? encoder.encode(body) : body, crc32OfText(table)) >>> 0;

/** Of each record that has been read or written, so that replacing or restoring it costs none. */
export const knownChecksums = new WeakMap<object, number>();

export function parseStored<Value>(body: string): Value {
  try {
    return JSON.parse(body) as Value;
  } catch {
    throw new Damaged('A row is not JSON');
  }
}

/** `bytes` is the body in UTF-8, for a caller that has it already. */
export function parseChecked<Row>(
  table: string,
  body: string,
  checksum: number,
  bytes?: Uint8Array,
): Row {
  if (checksumOf(String(table), bytes ?? String(body)) === checksum) return parseStored(body);
  throw new Damaged(`A row of ${table} has changed`);
}

/** Nothing in place of what is damaged. Any other failure stands. */
export async function unlessDamaged<Value>(
  read: () => Value | Promise<Value>,
): Promise<Value | undefined> {
  try {
    return await read();
  } catch (error) {
    if (isDamage(error)) return undefined;
    throw error;
  }
}
