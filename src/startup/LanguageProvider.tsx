import { useLocales } from 'expo-localization';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { setDocumentLanguage } from '@/device/documentLanguage';
import { languageFor, type Language } from '@/i18n/language';
import { terms } from '@/i18n/texts/terms';
import { LanguageContext } from '@/ui/useTexts';

interface Props {
  chosen: Language | 'system';
  children: ReactNode;
}

export function LanguageProvider({ chosen, children }: Props): ReactElement {
  const languageTags = useLocales().map((locale) => locale.languageTag);
  const language = chosen === 'system' ? languageFor(languageTags) : chosen;
  useEffect(() => setDocumentLanguage(language, terms[language].appName), [language]);
  return <LanguageContext value={language}>{children}</LanguageContext>;
}
