import type * as en from '../en/refusals';

export const refusalTexts: typeof en.refusalTexts = {
  needsSubscription: 'Du trenger abonnement for å registrere og endre.',
  storageFull: 'Lagringsplassen er full. Ingenting ble lagret. Frigjør plass og prøv igjen.',
  newerDatabase:
    'Grøftene dine er lagret med en nyere versjon av appen. Oppdater appen for å åpne dem. Ingenting er endret.',
  trenchGone: 'Denne grøfta er slettet.',
  recordGone: 'Dette er slettet eller angret.',
  cannotStore: (field) => `Denne verdien kan ikke lagres, så ingenting ble lagret. (${field})`,
  tooManyPoints: (limit) => `En grøft kan ha høyst ${limit} punkter. Fortsett i en ny grøft.`,
  tooManyPhotos: (limit) => `En grøft kan ha høyst ${limit} bilder. Fortsett i en ny grøft.`,
  ringNeedsThree: 'En ring må ha minst tre punkter.',
  areaNeedsThree: 'Et område må ha minst tre hjørner.',
  samePoint: 'Velg to ulike punkter.',
  changeOffRoute: (point) => `Endringen i ${point} ligger ikke langs denne ledningen.`,
  undoOvertaken: 'Noe annet ble lagret akkurat nå, så ingenting ble angret.',
  unexpected: (detail) => `Det gikk ikke. Prøv igjen. (${detail})`,
};
