import { defineTexts } from '../language';

export const troubleTexts = defineTexts(
  {
    crashed: 'This screen stopped working',
    crashedHint: 'What you had saved is still there. Go back, or make a backup first.',
    cannotStart: 'The trenches cannot be opened',
    tryAgain: 'Try again',
    noSuchPage: 'There is nothing at this address.',
  },
  {
    crashed: 'Dette skjermbildet sluttet å virke',
    crashedHint: 'Det du hadde lagret, er der fortsatt. Gå tilbake, eller ta sikkerhetskopi først.',
    cannotStart: 'Grøftene kan ikke åpnes',
    tryAgain: 'Prøv igjen',
    noSuchPage: 'Det er ingenting på denne adressen.',
  },
);
