import { refusal, Refusal } from '@/i18n/Refusal';
import { importTexts } from '@/i18n/texts/import';
import { limits } from '@/trench/limits';
import type { Progress } from '@/trench/Progress';
import { tables } from '@/trench/records';
import type { Trench } from '@/trench/schema';
import type { ZipEntry } from '../zip/readZip';
import { arrayNames, DATA_NAME, rowSchemas, type ArrayName, type ReadTrench } from './format';
import { splitJson } from './splitJson';

/** A phone's engine checks the rows in this much text in about 20 ms. */
const STEP_BYTES = 1 << 16;

/** No trench of the app's own can have more. Every branch has a point. */
const mostRows: Partial<Record<ArrayName, number>> = {
  points: limits.points,
  photos: limits.photos,
  lines: limits.points + 1,
};

const withoutNull = (_key: string, value: unknown): unknown => value ?? undefined;

function parseRow(
  array: ArrayName,
  index: number,
  json: string,
): { id: string; trenchId?: string } {
  const row: unknown = JSON.parse(json, json.includes('null') ? withoutNull : undefined);
  const { data, error } = rowSchemas[array].safeParse(row);
  if (data) return data;
  const place = [`${array}[${index}]`, ...error.issues[0]!.path].join('.');
  throw refusal(importTexts, (t) => t.invalidValue(DATA_NAME, place));
}

/** Only `trenches` must be there: a table with no records may be left out. */
function checkFrame(frame: unknown): void {
  for (const array of arrayNames) {
    const rows: unknown = Object(frame)[array] ?? (array === 'trenches' ? undefined : []);
    if (!Array.isArray(rows) || rows.some((row) => typeof row !== 'object' || !row)) {
      throw refusal(importTexts, (t) => t.invalidValue(DATA_NAME, array));
    }
  }
}

function asJson(read: () => void): void {
  try {
    read();
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const cause = error instanceof RangeError ? 'oversizedRecord' : 'notJson';
    throw refusal(importTexts, (t) => t[cause](DATA_NAME));
  }
}

/** Checks each record against its schema as it comes, and sorts the records into their trenches. */
export async function readData(entry: ZipEntry, progress: Progress): Promise<ReadTrench[]> {
  const trenches = new Map<string, ReadTrench>();
  const counts = new Map(arrayNames.map((array) => [array as string, 0]));

  function add(key: string, json: string): void {
    const index = counts.get(key);
    if (index === undefined) return;
    counts.set(key, index + 1);
    const array = key as ArrayName;
    const row = parseRow(array, index, json);
    const trenchId = row.trenchId ?? row.id;
    let records = trenches.get(trenchId);
    if (!records) {
      records = Object.fromEntries(tables.map((table) => [table, []])) as unknown as ReadTrench;
      trenches.set(trenchId, records);
    }
    if (array === 'trenches') {
      if (records.trench) throw refusal(importTexts, (t) => t.repeatedTrench(trenchId));
      records.trench = row as Trench;
    } else if (records[array].push(row as never) > (mostRows[array] ?? Infinity)) {
      throw refusal(importTexts, (t) => t.tooMany(array, mostRows[array]!));
    }
  }

  const [decoder, splitter] = [new TextDecoder('utf-8', { fatal: true }), splitJson(add)];
  let done = 0;
  await entry.read(async (chunk) => {
    for (let at = 0; at < chunk.length; at += STEP_BYTES) {
      const step = chunk.subarray(at, at + STEP_BYTES);
      asJson(() => splitter.push(decoder.decode(step, { stream: true })));
      await progress((done += step.length) / entry.size);
    }
  });
  asJson(() => checkFrame(splitter.end()));
  for (const [trenchId, { trench }] of trenches) {
    if (!trench) throw refusal(importTexts, (t) => t.unknownTrench(trenchId));
  }
  return [...trenches.values()];
}
