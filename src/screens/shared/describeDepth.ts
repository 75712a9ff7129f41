import type { Language } from '@/i18n/language';
import { formTexts } from '@/i18n/texts/forms';
import { terms } from '@/i18n/texts/terms';
import { installationName } from '@/trench/names';
import type { Tables } from '@/trench/records';
import type { Depth } from '@/trench/schema';

type Way = Pick<Depth, 'reference' | 'installationId' | 'measuredFrom'>;

/** "Top of pipe · Water 32 mm PE · from ground now". */
export function describeDepth(records: Tables, depth: Way, language: Language): string {
  const t = terms[language];
  const pipe = records.linearInstallations.find(({ id }) => id === depth.installationId);
  const level = depth.measuredFrom && t.measuredFrom[depth.measuredFrom].toLowerCase();
  return [
    t.depthReference[depth.reference],
    pipe && installationName(pipe, language),
    level && formTexts[language].depth.from(level),
  ]
    .filter(Boolean)
    .join(' · ');
}
