import { defineTexts } from '../language';

/** Why a write was refused. */
export const refusalTexts = defineTexts(
  {
    needsSubscription: 'Recording and editing need a subscription.',
    storageFull: 'Storage full. Nothing was saved. Free some space and try again.',
    newerDatabase:
      'Your trenches were saved by a newer version of the app. Update the app to open them. Nothing has been changed.',
    trenchGone: 'This trench has been deleted.',
    recordGone: 'This has been deleted or undone.',
    cannotStore: (field: string) => `This value cannot be stored, so nothing was saved. (${field})`,
    tooManyPoints: (limit: number) =>
      `A trench holds at most ${limit} points. Go on in a new trench.`,
    tooManyPhotos: (limit: number) =>
      `A trench holds at most ${limit} photos. Go on in a new trench.`,
    ringNeedsThree: 'A ring needs at least three points.',
    areaNeedsThree: 'An area needs at least three corners.',
    samePoint: 'Choose two different points.',
    changeOffRoute: (point: string) => `The change at ${point} is not along this installation.`,
    undoOvertaken: 'Something else was saved just now, so nothing was undone.',
    unexpected: (detail: string) => `That did not work. Try again. (${detail})`,
  },
  {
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
  },
);
