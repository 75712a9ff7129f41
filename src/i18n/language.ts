export const languages = ['en', 'nb'] as const;
export type Language = (typeof languages)[number];

/** The same phrases in every language. */
export type Texts<Phrases> = Record<Language, Phrases>;

/** One finished phrase in every language, for text that is made now and shown later. */
export type Words = Texts<string>;

/** English sets the shape, so a phrase missing from Bokmål fails the type check. */
export function defineTexts<Phrases>(en: Phrases, nb: NoInfer<Phrases>): Texts<Phrases> {
  return { en, nb };
}

export function say<Phrases>(
  texts: Texts<Phrases>,
  pick: (phrases: Phrases, language: Language) => string,
): Words {
  return { en: pick(texts.en, 'en'), nb: pick(texts.nb, 'nb') };
}

/** "1 point", "2 points". Both languages use the singular for 1 alone. */
export function counted(one: string, many: string): (count: number) => string {
  return (count) => `${count} ${count === 1 ? one : many}`;
}

/** The first of the device's languages that the app speaks, else English. */
export function languageFor(languageTags: readonly string[]): Language {
  const spoken = languageTags.find((tag) => /^(en|nb|nn|no)\b/i.test(tag));
  return spoken === undefined || /^en/i.test(spoken) ? 'en' : 'nb';
}
