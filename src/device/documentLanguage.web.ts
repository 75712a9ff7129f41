import type { Language } from '@/i18n/language';

export function setDocumentLanguage(language: Language, title: string): void {
  document.documentElement.lang = language;
  document.title = title;
}
