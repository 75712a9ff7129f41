import type { Language } from '@/i18n/language';

/** A phone's screen reader picks its voice from the system's language, so there is nothing to set. */
export function setDocumentLanguage(_language: Language, _title: string): void {}
