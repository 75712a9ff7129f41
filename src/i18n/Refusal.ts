import { say, type Language, type Texts, type Words } from './language';

/** A failure whose cause can be told to the user. `message` is the English wording. */
export class Refusal extends Error {
  readonly words: Words;

  constructor(words: Words) {
    super(words.en);
    this.words = words;
  }
}

export function refusal<Phrases>(
  texts: Texts<Phrases>,
  pick: (phrases: Phrases, language: Language) => string,
): Refusal {
  return new Refusal(say(texts, pick));
}
