import type * as en from '../en/trouble';

export const troubleTexts: typeof en.troubleTexts = {
  crashed: 'Dette skjermbildet sluttet å virke',
  crashedHint: 'Det du hadde lagret, er der fortsatt. Gå tilbake, eller ta sikkerhetskopi først.',
  cannotStart: 'Grøftene kan ikke åpnes',
  tryAgain: 'Prøv igjen',
  noSuchPage: 'Det er ingenting på denne adressen.',
};
