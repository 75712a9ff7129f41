import type * as en from '../en/storage';

export const storageTexts: typeof en.storageTexts = {
  otherTab:
    'Grøfteregistrering er allerede åpen i en annen fane eller et annet vindu. Bruk den, eller lukk den og last inn denne siden på nytt.',
  noStorage:
    'Denne nettleseren gir ikke appen noe sted å lagre grøftene dine. Åpne den over HTTPS i en oppdatert nettleser, utenfor et privat vindu.',
};
