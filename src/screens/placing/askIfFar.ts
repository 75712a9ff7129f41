import { formatNumber } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { editorTexts } from '@/i18n/texts';
import { farFromRest } from '@/trench/farFromRest';
import { Cancelled } from '@/trench/Progress';
import type { Tables } from '@/trench/records';
import type { Position } from '@/trench/schema';
import { confirm } from '@/ui/messages';

/** Asks about a place that may be another site, and cancels the edit on a no. */
export async function askIfFar(records: Tables, to: Position, language: Language): Promise<void> {
  const apartM = farFromRest(records, to);
  if (apartM === undefined) return;
  const t = editorTexts[language];
  const km = formatNumber(apartM / 1000, language, apartM < 10_000 ? 1 : 0);
  if (!(await confirm({ title: t.farQuestion(km), confirmLabel: t.saveFar })))
    throw new Cancelled();
}
