import { refusal } from '@/i18n/Refusal';
import { pointFileTexts } from '@/i18n/texts';
import type { Progress } from '@/trench/Progress';
import { refusalAt, type PointFile } from './PointFile';
import { readCsv } from './readCsv';
import { readGpx } from './readGpx';
import { isKof, readKof } from './readKof';

/** A rover's list of 10,000 points has 4 MB, and a handheld's track about as much. */
export const POINT_FILE_BYTES = 10_000_000;
const MOST_LINES = 100_000;
const LONGEST_LINE = 20_000;

/** Field controllers and Excel write Latin-1 with no sign of it, so what is not UTF-8 is that. */
function textOf(bytes: Uint8Array): string {
  const marked = { 0xfffe: 'utf-16le', 0xfeff: 'utf-16be' }[bytes[0]! * 256 + bytes[1]!];
  try {
    return new TextDecoder(marked ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    return new TextDecoder('windows-1252').decode(bytes);
  }
}

async function readAny(text: string, progress: Progress): Promise<PointFile> {
  const zero = text.indexOf('\0');
  if (zero >= 0)
    throw refusalAt(text.slice(0, zero).split('\n', MOST_LINES).length, (t) => t.notText);
  if (/^\s*<[?!a-z]/i.test(text)) return readGpx(text, progress);
  // Old programs end a file with Ctrl-Z.
  const lines = text.replace(/\u001a/g, '').split(/\r\n|\r|\n/, MOST_LINES + 1);
  if (lines.length > MOST_LINES) throw refusalAt(MOST_LINES + 1, (t) => t.manyLines(MOST_LINES));
  const long = lines.findIndex(({ length }) => length > LONGEST_LINE);
  if (long >= 0) throw refusalAt(long + 1, (t) => t.longLine);
  return isKof(lines) ? readKof(lines, progress) : readCsv(lines, progress);
}

/** Reads KOF, CSV or GPX, whatever the file is called, or refuses it with the line and the cause. */
export async function readPointFile(bytes: Uint8Array, progress: Progress): Promise<PointFile> {
  const { groups, skipped } = await readAny(textOf(bytes), progress);
  const filled = groups.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw refusal(pointFileTexts, (t) => t.noPoints);
  return { groups: filled, skipped };
}
