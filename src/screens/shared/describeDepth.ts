import type { Language } from '@/i18n/language';
import { terms } from '@/i18n/texts/terms';
import { installationName } from '@/trench/names';
import type { Tables } from '@/trench/records';
import type { Depth } from '@/trench/schema';

/** What a depth was measured to and from, and its note, a line each. */
export function describeDepth(records: Tables, depth: Depth, language: Language): string[] {
  const t = terms[language];
  const pipe = records.linearInstallations.find(({ id }) => id === depth.installationId);
  return [
    [t.depthReference[depth.reference], pipe && installationName(pipe, language)]
      .filter(Boolean)
      .join(' · '),
    depth.measuredFrom ? `${t.field.measuredFrom}: ${t.measuredFrom[depth.measuredFrom]}` : '',
    depth.note ?? '',
  ];
}
