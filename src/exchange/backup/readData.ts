import { say, type Words } from '@/i18n/language';
import { refusal, Refusal } from '@/i18n/Refusal';
import { importTexts } from '@/i18n/texts';
import type { Progress } from '@/trench/Progress';
import { kindOf, mapTables, type AnyRow } from '@/trench/records';
import type { Trench } from '@/trench/schema';
import type { ZipEntry } from '../zip/readZip';
import { arrayNames, DATA_NAME, type ArrayName, type ReadTrench, type RowSchemas } from './format';
import { splitJson } from './splitJson';

/** A phone's engine checks the rows in this much text in about 20 ms. */
const STEP_BYTES = 1 << 16;
/** A file with more is not worth saving in part, and would take long to go through. */
const MOST_BAD_ROWS = 1000;

/** The rows that name one trench. */
export interface TrenchRows {
  records: Omit<ReadTrench, 'trench'> & { trench?: Trench };
  /** Known also when the trench's own row is not sound. */
  name?: string;
  /** Where the file has a bad value, such as "depths[1].depthCm". */
  places: string[];
  rowsLeftOut: number;
  /** Why none of it can be imported. */
  fatal?: Words;
}

const withoutNull = (_key: string, value: unknown): unknown => value ?? undefined;

/** Only `trenches` must be there: a table with no records may be left out. */
function checkFrame(frame: unknown): void {
  for (const array of arrayNames) {
    if (!Array.isArray(Object(frame)[array] ?? (array === 'trenches' ? undefined : []))) {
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

/** A row that is no JSON may still show whose it is. */
function parseRow(json: string): Record<string, unknown> {
  try {
    return JSON.parse(json, json.includes('null') ? withoutNull : undefined);
  } catch {
    return { trenchId: /"trenchId"\s*:\s*"([\w-]+)"/.exec(json)?.[1] };
  }
}

/** A record can do without an optional field that is bad. `field` is the first that was. */
function checkRow(
  schemas: RowSchemas,
  array: ArrayName,
  given: Record<string, unknown>,
): { row?: AnyRow; field?: string } {
  const { data, error } = schemas[array].safeParse(given);
  const without = error?.issues.map(({ path }) => [path[0], undefined]);
  const row = (data ??
    schemas[array].safeParse({ ...given, ...Object.fromEntries(without!) }).data) as AnyRow;
  const broken = row && array !== 'trenches' ? kindOf(array).invalidField?.(row) : undefined;
  return { row: broken ? undefined : row, field: error?.issues[0]!.path.join('.') ?? broken };
}

/** Checks each record as it comes, and sorts the records into their trenches, by the trench's id. */
export async function readData(
  entry: ZipEntry,
  schemas: RowSchemas,
  progress: Progress,
): Promise<Map<string, TrenchRows>> {
  const trenches = new Map<string, TrenchRows>();
  const counts = new Map(arrayNames.map((array) => [array as string, 0]));
  let badRows = 0;

  function rowsOf(trenchId: string): TrenchRows {
    if (!trenches.has(trenchId)) {
      const records = mapTables(() => []) as TrenchRows['records'];
      trenches.set(trenchId, { records, places: [], rowsLeftOut: 0 });
    }
    return trenches.get(trenchId)!;
  }

  function add(key: string, json: string): void {
    const index = counts.get(key);
    if (index === undefined) return;
    counts.set(key, index + 1);
    const [array, given] = [key as ArrayName, parseRow(json)];
    const owner = array === 'trenches' ? given.id : given.trenchId;
    const rows = rowsOf(typeof owner === 'string' ? owner : '');
    const { row, field } = checkRow(schemas, array, given);
    const isTwin = array === 'trenches' && !!rows.records.trench;
    if (field !== undefined || isTwin) {
      const place = `${array}[${index}].${field || 'id'}`;
      if (++badRows > MOST_BAD_ROWS) {
        throw refusal(importTexts, (t) => t.invalidValue(DATA_NAME, place));
      }
      rows.places.push(place);
    }
    if (array === 'trenches' && typeof given.name === 'string') rows.name ??= given.name;
    if (!row || isTwin) rows.rowsLeftOut++;
    else if (array === 'trenches') rows.records.trench = row as unknown as Trench;
    else if (rows.records[array].length < (kindOf(array).most ?? Infinity)) {
      rows.records[array].push(row as never);
    } else rows.fatal ??= say(importTexts, (t) => t.tooMany(array, kindOf(array).most!));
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
  return trenches;
}
