import * as en from './en';
import * as nb from './nb';

/** A language is a folder of phrases. English sets their shape, so a missing one fails the type check. */
const phrasebooks = { en, nb } satisfies Record<string, typeof en>;

export type Language = keyof typeof phrasebooks;
export const languages = Object.keys(phrasebooks) as Language[];

/** The same phrases in every language. */
export type Texts<Phrases> = Record<Language, Phrases>;

/** One finished phrase in every language, for text that is made now and shown later. */
export type Words = Texts<string>;

export function byLanguage<Value>(valueIn: (language: Language) => Value): Texts<Value> {
  return Object.fromEntries(languages.map((each) => [each, valueIn(each)])) as Texts<Value>;
}

export function inEveryLanguage<Topic extends keyof typeof en>(
  topic: Topic,
): Texts<(typeof en)[Topic]> {
  return byLanguage((language) => phrasebooks[language][topic]);
}

export function say<Phrases>(
  texts: Texts<Phrases>,
  pick: (phrases: Phrases, language: Language) => string,
): Words {
  return byLanguage((language) => pick(texts[language], language));
}

/** The first of the device's languages that the app speaks, else English. */
export function languageFor(languageTags: readonly string[]): Language {
  const spoken = languageTags.map((tag) =>
    languages.find((language) => phrasebooks[language].conventions.tags.test(tag)),
  );
  return spoken.find(Boolean) ?? 'en';
}
