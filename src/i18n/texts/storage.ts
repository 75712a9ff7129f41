import { defineTexts } from '../language';

/** Why the browser's storage cannot be opened. */
export const storageTexts = defineTexts(
  {
    otherTab:
      'Trench Recording is already open in another tab or window. Use that one, or close it and reload this page.',
    noStorage:
      'This browser gives the app nowhere to keep your trenches. Open it over HTTPS in an up-to-date browser, outside a private window.',
  },
  {
    otherTab:
      'Grøfteregistrering er allerede åpen i en annen fane eller et annet vindu. Bruk den, eller lukk den og last inn denne siden på nytt.',
    noStorage:
      'Denne nettleseren gir ikke appen noe sted å lagre grøftene dine. Åpne den over HTTPS i en oppdatert nettleser, utenfor et privat vindu.',
  },
);
