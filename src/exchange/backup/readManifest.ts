import minBy from 'lodash/minBy';
import { refusal } from '@/i18n/Refusal';
import { importTexts } from '@/i18n/texts/import';
import type { ZipEntry } from '../zip/readZip';
import { DATA_NAME, FORMAT_VERSION, MANIFEST_NAME, manifestSchema, type Manifest } from './format';

/** Room to list 200,000 missing files. */
const MOST_MANIFEST_BYTES = 12_000_000;

type Entries = ReadonlyMap<string, ZipEntry>;

export function requireWithin(name: string, entry: ZipEntry, mostBytes: number): void {
  if (entry.size > mostBytes) throw refusal(importTexts, (t) => t.tooLarge(name, mostBytes / 1e6));
}

/** The folder that the backup is in: none, unless it has been unpacked and zipped again. */
export function findFolder(entries: Entries): string {
  const folders = [...entries.keys()]
    .filter((name) => `/${name}`.endsWith(`/${MANIFEST_NAME}`) && !name.includes('__MACOSX/'))
    .map((name) => name.slice(0, -MANIFEST_NAME.length));
  if (folders.filter((folder) => entries.has(folder + DATA_NAME)).length > 1) {
    throw refusal(importTexts, (t) => t.severalBackups);
  }
  const folder = minBy(folders, 'length');
  if (folder === undefined) throw refusal(importTexts, (t) => t.notBackup(MANIFEST_NAME));
  return folder;
}

export async function readManifest(entry: ZipEntry): Promise<Manifest> {
  requireWithin(MANIFEST_NAME, entry, MOST_MANIFEST_BYTES);
  const decoder = new TextDecoder();
  let text = '';
  await entry.read(async (chunk) => void (text += decoder.decode(chunk, { stream: true })));
  let json: { formatVersion?: unknown };
  try {
    json = Object(JSON.parse(text));
  } catch {
    throw refusal(importTexts, (t) => t.notJson(MANIFEST_NAME));
  }
  // Asked first, as a later version may change everything else.
  if (typeof json.formatVersion === 'number' && json.formatVersion > FORMAT_VERSION) {
    throw refusal(importTexts, (t) => t.newerVersion);
  }
  const { data, error } = manifestSchema.safeParse(json);
  if (data) return data;
  throw refusal(importTexts, (t) => t.invalidValue(MANIFEST_NAME, error.issues[0]!.path.join('.')));
}
