import type { Language } from '@/i18n/language';
import { Refusal } from '@/i18n/Refusal';
import { refusalTexts } from '@/i18n/texts';
import { isStorageFull } from '@/storage/isStorageFull';

/** What to tell the user about any failure. */
export function explain(error: unknown, language: Language): string {
  if (error instanceof Refusal) return error.words[language];
  if (isStorageFull(error)) return refusalTexts[language].storageFull;
  return refusalTexts[language].unexpected(error instanceof Error ? error.message : String(error));
}
