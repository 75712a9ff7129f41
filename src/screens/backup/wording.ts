import type { FileTrouble } from '@/actions/backup/fileTroubles';
import type { Comparison } from '@/actions/backup/previewBackup';
import { joined } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { backupTexts, mergeTexts, terms } from '@/i18n/texts';
import type { Tally } from '@/trench/edits/deletion';
import type { Differing } from '@/trench/merge/differing';
import type { Merge } from '@/trench/merge/merge';
import { anchorName, areaName, lineName, nameInTrench, pointName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';

const MOST_LISTED = 20;

/** The first few, worded, and how many more there are. */
export function some<Item>(
  items: readonly Item[],
  word: (item: Item) => string,
  language: Language,
): string[] {
  const more = items.length - MOST_LISTED;
  const words = items.slice(0, MOST_LISTED).map(word);
  return more > 0 ? [...words, backupTexts[language].more(more)] : words;
}

export function troubleLines(troubles: readonly FileTrouble[], language: Language): string[] {
  const t = backupTexts[language];
  const word = ({ trenchName, table, label, fault, filePath }: FileTrouble): string =>
    t.trouble(trenchName, t.file[table](label), t.fault[fault], filePath.slice(0, 100));
  return some(troubles, word, language);
}

export const countsText = (tallies: readonly Tally[], language: Language): string =>
  joined(tallies.map(({ what, count }) => terms[language].count[what](count)));

export const newsText = ({ added, mendedFileIds }: Comparison, language: Language): string =>
  joined([
    countsText(added, language),
    mendedFileIds.size > 0 && mergeTexts[language].wholeFiles(mendedFileIds.size),
  ]);

/** What adding does to their records, beyond adding them. */
export function mergeLines(merge: Omit<Merge, 'records'>, language: Language): string[] {
  const { branched, renamed, stacked, leftOut } = merge;
  const t = mergeTexts[language];
  const pairs = some(renamed, ({ from, to }) => `${from} → ${to}`, language);
  return [
    ...some(branched, ({ from, last }) => t.branched(from, last), language),
    ...(pairs.length > 0 ? [t.renamed(joined(pairs))] : []),
    ...(stacked ? [t.stacked] : []),
    ...(leftOut.length > 0 ? [t.leftOut(countsText(leftOut, language))] : []),
  ];
}

function differingText(theirs: TrenchRecords, differing: Differing, language: Language): string {
  const t = mergeTexts[language];
  const at = (what: string, { pointId }: { pointId: string }): string =>
    t.at(what, pointName(theirs, pointId));
  if (differing.table === 'trenches') return t.details;
  const { table, row } = differing;
  switch (table) {
    case 'lines':
      return lineName(row, language);
    case 'points':
    case 'backfillStretches':
      return row.name;
    case 'areas':
      return areaName(row, language);
    case 'readings':
      return t.reading(
        [row.from, row.to].map((end) => anchorName(theirs, end, language)).join('–'),
      );
    case 'linearInstallations':
      return nameInTrench(theirs, row, language);
    case 'pointInstallations':
      return at(nameInTrench(theirs, row, language), row);
    case 'depths':
      return at(t.depth(row.depthCm), row);
    case 'photos':
      return joined([at(t.photo, row), row.caption?.slice(0, 80)]);
    case 'attachments':
      return row.title;
    case 'backfillLayers':
      return `${row.material}, ${row.thicknessCm} cm`;
    case 'logos':
    case 'deletions':
      return '';
  }
}

export function differingLines(
  theirs: TrenchRecords,
  { differing }: Comparison,
  language: Language,
): string[] {
  if (differing.length === 0) return [];
  const word = (each: Differing): string => `• ${differingText(theirs, each, language)}`;
  return [mergeTexts[language].differing, ...some(differing, word, language)];
}
