import { joined } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { Refusal } from '@/i18n/Refusal';
import { importPointTexts } from '@/i18n/texts';
import { isSameSpot, withImported, type ImportOutcome, type Run } from '@/trench/edits/imported';
import { previewOf } from '@/trench/edits/settled';
import { FAR_M } from '@/trench/farFromRest';
import { distanceM, nearest } from '@/trench/geometry';
import { positionsOf } from '@/trench/layout';
import type { Tables, TrenchRecords } from '@/trench/records';
import { runsOf, type Picks, type PlacedGroup, type PlacedRow } from './placing';
import type { PointFile } from './PointFile';

/** What an import would do, with the user's picks so far. */
export interface ImportPreview {
  picks: Picks;
  runs: Run[];
  after: TrenchRecords;
  outcome?: ImportOutcome;
  /** Why it cannot be done. */
  refusal?: Refusal;
  /** The first row that may belong to another site, or have lost a digit. */
  far?: { row: PlacedRow; apartM: number };
}

/** Each jump is held against all the points, and a file that goes to and fro has thousands. */
const MOST_JUMPS = 100;

function farRowIn(records: Tables, rows: readonly PlacedRow[]): ImportPreview['far'] {
  const rest = positionsOf(records);
  let jumps = 0;
  for (const row of rows) {
    const last = rest.at(-1);
    if (last && distanceM(last, row) > FAR_M && jumps++ < MOST_JUMPS) {
      const apartM = nearest(rest, row)!.distanceM;
      if (apartM > FAR_M) return { row, apartM };
    }
    rest.push(row);
  }
  return undefined;
}

export function previewImport(
  records: TrenchRecords,
  groups: readonly PlacedGroup[],
  fileName: string,
  picks: Picks,
): ImportPreview {
  const runs = runsOf(groups, fileName, picks);
  const far = farRowIn(
    records,
    groups.flatMap(({ rows }) => rows.filter((row) => !picks.leftOut.has(row))),
  );
  try {
    let outcome: ImportOutcome | undefined;
    const after = previewOf(
      records,
      (before, stamp) => (outcome = withImported(before, runs, stamp)).records,
    );
    return { picks, runs, far, after, outcome };
  } catch (error) {
    if (error instanceof Refusal) return { picks, runs, after: records, refusal: error };
    throw error;
  }
}

/** The rows that bear the name of a recorded point, as when a surveyor sends the app's KOF back. */
export function matchedByName(
  records: Tables,
  groups: readonly PlacedGroup[],
  { sameAs, leftOut }: Picks,
): Map<PlacedRow, string> {
  const given = new Set(sameAs.values());
  const free = new Map(
    records.points.filter(({ id }) => !given.has(id)).map(({ id, name }) => [name, id]),
  );
  const [matched, firstOfName] = [new Map<PlacedRow, string>(), new Map<string, PlacedRow>()];
  for (const row of groups.flatMap(({ rows }) => rows)) {
    const id = free.get(row.name ?? '');
    if (!id || sameAs.has(row) || leftOut.has(row)) continue;
    if (!firstOfName.has(id)) firstOfName.set(id, row);
    // Another spot under the same name is another point.
    if (isSameSpot(firstOfName.get(id)!, row)) matched.set(row, id);
  }
  return matched;
}

const MOST_NAMED = 3;

/** Whatever does not come in just as the file has it. */
export function remarksOn(
  { outcome }: ImportPreview,
  { skipped }: PointFile,
  language: Language,
): string[] {
  const t = importPointTexts[language];
  const some = <Item>(items: readonly Item[], text: (item: Item) => string): string =>
    joined(items.slice(0, MOST_NAMED).map(text)) +
    (items.length > MOST_NAMED ? t.andMore(items.length - MOST_NAMED) : '');
  const { renamed = [], opened = 0, merged = 0 } = outcome ?? {};
  return [
    skipped.length > 0 ? t.skipped(some(skipped, ({ line, text }) => t.line(line, text))) : [],
    renamed.length > 0 ? t.renamed(some(renamed, ([from, to]) => `${from} → ${to}`)) : [],
    opened > 0 ? t.opened(opened) : [],
    merged > 0 ? t.merged(merged) : [],
  ].flat();
}
