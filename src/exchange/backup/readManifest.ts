import minBy from 'lodash/minBy';
import { refusal, type Refusal } from '@/i18n/Refusal';
import { importTexts } from '@/i18n/texts';
import type { ZipEntry } from '../zip/readZip';
import { DATA_NAME, FORMAT_VERSION, MANIFEST_NAME, manifestSchema, type Manifest } from './format';

/** Room to list 200,000 missing files. */
const MOST_MANIFEST_BYTES = 12_000_000;

type Entries = ReadonlyMap<string, ZipEntry>;

export function requireWithin(name: string, entry: ZipEntry, mostBytes: number): void {
  if (entry.size > mostBytes) throw refusal(importTexts, (t) => t.tooLarge(name, mostBytes / 1e6));
}

/** Share everything makes a ZIP with a report and its data files, all of one name. */
function notBackup(entries: Entries): Refusal {
  const isHandover = [...entries.keys()].some(
    (name) => name.endsWith('.geojson') && entries.has(name.replace(/geojson$/, 'pdf')),
  );
  return refusal(importTexts, (t) => (isHandover ? t.handover : t.notBackup(MANIFEST_NAME)));
}

/** The folder that the backup is in: none, unless it has been unpacked and zipped again. */
function findFolder(entries: Entries): string {
  const folders = [...entries.keys()]
    .filter((name) => `/${name}`.endsWith(`/${MANIFEST_NAME}`) && !name.includes('__MACOSX/'))
    .map((name) => name.slice(0, -MANIFEST_NAME.length));
  const whole = folders.filter((folder) => entries.has(folder + DATA_NAME));
  if (whole.length > 1) throw refusal(importTexts, (t) => t.severalBackups);
  const folder = whole[0] ?? minBy(folders, 'length');
  if (folder === undefined) throw notBackup(entries);
  return folder;
}

async function readJson(entry: ZipEntry): Promise<Record<string, unknown> | undefined> {
  requireWithin(MANIFEST_NAME, entry, MOST_MANIFEST_BYTES);
  const decoder = new TextDecoder();
  let text = '';
  await entry.read(async (chunk) => void (text += decoder.decode(chunk, { stream: true })));
  try {
    return Object(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export async function readManifest(
  entries: Entries,
): Promise<{ manifest: Manifest; folder: string }> {
  const folder = findFolder(entries);
  const json = await readJson(entries.get(folder + MANIFEST_NAME)!);
  // Many kinds of ZIP have a manifest.json.
  const isOurs = json
    ? 'formatVersion' in json || 'exportedAt' in json
    : entries.has(folder + DATA_NAME);
  if (!isOurs) throw refusal(importTexts, (t) => t.foreign);
  if (!json) throw refusal(importTexts, (t) => t.notJson(MANIFEST_NAME));
  // Asked first, as a later version may change everything else.
  if (typeof json.formatVersion === 'number' && json.formatVersion > FORMAT_VERSION) {
    throw refusal(importTexts, (t) => t.newerVersion);
  }
  const { data: manifest, error } = manifestSchema.safeParse(json);
  if (manifest) return { manifest, folder };
  if (!entries.has(folder + DATA_NAME)) throw refusal(importTexts, (t) => t.foreign);
  throw refusal(importTexts, (t) => t.invalidValue(MANIFEST_NAME, error.issues[0]!.path.join('.')));
}
