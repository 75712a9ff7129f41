import sortBy from 'lodash/sortBy';
import { say, type Words } from '@/i18n/language';
import { refusal, Refusal } from '@/i18n/Refusal';
import { importTexts } from '@/i18n/texts';
import type { ByteSource } from '@/storage/Files';
import { findFault } from '@/trench/integrity';
import { layoutOf } from '@/trench/layout';
import { limits } from '@/trench/limits';
import { withFreeNames } from '@/trench/merge/freeNames';
import { partOf } from '@/trench/partOf';
import type { Progress } from '@/trench/Progress';
import { filePathsOf, type TrenchRecords } from '@/trench/records';
import { recordCount, soundPart } from '@/trench/soundPart';
import { fromVersion1 } from '@/trench/version1';
import { normalName, readZip, type ZipEntry } from '../zip/readZip';
import { DATA_NAME, rowSchemasOf, type Manifest } from './format';
import { readData, type TrenchRows } from './readData';
import { readManifest, requireWithin } from './readManifest';

/** An archive whose records have passed every check. Its files' bytes have not been read. */
export interface Backup {
  manifest: Manifest;
  /** Each `filePath` is still the archive's, and sizes and checksums may be absent. */
  trenches: TrenchRecords[];
  /** By `filePath`. A file that is missing, or past the limit, has none. */
  entries: ReadonlyMap<string, ZipEntry>;
  dataBytes: number;
  /** What could not be read and is not in `trenches`, a line for each trench. */
  flaws: Words[];
}

/** Names the points that have no name, along the trench. */
function withNames(records: TrenchRecords): TrenchRecords {
  if (records.points.every(({ name }) => name)) return records;
  const laid = layoutOf(records).points;
  const inOrder = [...new Set([...laid, ...records.points])];
  const { points, lastPointNo } = withFreeNames(inOrder, records.trench.lastPointNo);
  const named = new Map(inOrder.map((point, index) => [point, points[index]!]));
  return {
    ...records,
    trench: { ...records.trench, lastPointNo },
    points: records.points.map((point) => named.get(point)!),
  };
}

/** Notes the first broken reference among the trench's bad places, and mends them all. */
function mendedTrench(records: TrenchRecords, rows: TrenchRows): TrenchRecords {
  const fault = findFault(records);
  if (!fault && records.lines.length > 0) return records;
  if (fault) rows.places.push(`${fault.table}.${fault.field}`);
  const sound = soundPart(records, () => true);
  rows.rowsLeftOut += Math.max(0, recordCount(records) - recordCount(sound));
  return sound;
}

function completeTrench(rows: TrenchRows, { formatVersion }: Manifest): TrenchRecords {
  const read = rows.records as TrenchRecords;
  const records = mendedTrench(withNames(read), rows);
  if (formatVersion > 1) return records;
  const current = mendedTrench(fromVersion1(records), rows);
  if (read.points.every(({ name }) => name)) return current;
  // Names given here say nothing of the order of recording.
  return { ...current, points: sortBy(current.points, ({ createdAt }) => Date.parse(createdAt)) };
}

function flawOf({ records, name, places, rowsLeftOut, fatal }: TrenchRows, id: string): Words {
  const where = places.slice(0, 3).join(', ') + (places.length > 3 ? ', …' : '');
  return say(importTexts, (t, language) => {
    if (fatal) return t.trenchLeftOut(name ?? id, fatal[language]);
    if (records.trench) return t.recordsLeftOut(name!, rowsLeftOut, where);
    if (name !== undefined) return t.trenchLeftOut(name, t.invalidAt(where));
    return t.strayRecords(rowsLeftOut + recordCount(records as TrenchRecords), where || id);
  });
}

/** Gives all that is sound and names the rest. It refuses only when nothing is. */
export async function readBackup(source: ByteSource, progress: Progress): Promise<Backup> {
  const zip = await readZip(source, partOf(progress, 0, 0.2));
  const { manifest, folder } = await readManifest(zip);
  const data = zip.get(folder + DATA_NAME);
  if (!data) throw refusal(importTexts, (t) => t.notBackup(DATA_NAME));
  requireWithin(DATA_NAME, data, limits.dataJsonBytes);
  const schemas = await rowSchemasOf(manifest.formatVersion, () => progress(0.2));
  const read = await readData(data, schemas, partOf(progress, 0.2, 0.9));

  const [trenches, flaws] = [[] as TrenchRecords[], [] as Words[]];
  const entries = new Map<string, ZipEntry>();
  for (const [id, rows] of read) {
    await progress(0.9 + (0.1 * trenches.length) / read.size);
    const records = rows.records.trench && !rows.fatal && completeTrench(rows, manifest);
    if (!records || rows.places.length > 0) flaws.push(flawOf(rows, id));
    if (!records) continue;
    trenches.push(records);
    for (const path of filePathsOf(records)) {
      const entry = zip.get(folder + normalName(path));
      if (entry && entry.size <= limits.attachmentBytes) entries.set(path, entry);
    }
  }
  if (trenches.length === 0 && flaws[0]) throw new Refusal(flaws[0]);
  return { manifest, trenches, entries, dataBytes: data.size, flaws };
}
