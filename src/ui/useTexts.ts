import { createContext, use } from 'react';
import type { Language, Texts } from '@/i18n/language';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useTexts<Phrases>(texts: Texts<Phrases>): Phrases {
  return texts[useLanguage()];
}
