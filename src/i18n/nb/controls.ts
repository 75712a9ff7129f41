import type * as en from '../en/controls';

export const controlTexts: typeof en.controlTexts = {
  back: 'Tilbake',
  close: 'Lukk',
  cancel: 'Avbryt',
  save: 'Lagre',
  delete: 'Slett',
  done: 'Ferdig',
  more: 'Mer',
  saved: 'Lagret',
  deleted: 'Slettet',
  undo: 'Angre',
  redo: 'Gjør om',
  notSavedYet: 'Ikke lagret ennå',
  resumed: 'Dette skrev du tidligere, og det er ikke lagret.',
  optional: 'valgfritt',
  redone: (step) => `Gjort om: ${step}`,
  previousPoint: 'Forrige punkt',
  nextPoint: 'Neste punkt',
  choosePoint: 'Velg et punkt',
  toTrenches: 'Alle grøfter',
  reopenQuestion: 'Grøfta er merket som gjenfylt. Vil du åpne den igjen for å endre?',
  reopen: 'Åpne igjen',
  reopensOnDelete: 'Grøfta er merket som gjenfylt, og blir åpnet igjen.',
  deleteQuestion: (what) => `Slette ${what}?`,
  thisDeletes: (what) => `Dette sletter ${what}.`,
  shortens: (what) => `Det korter inn ${what}.`,
  opensRing: 'Ringen blir åpnet.',
  depthsLosePipe: (count) =>
    count === 1
      ? '1 dybde beholdes, men viser ikke lenger hvilken ledning den ble målt til.'
      : `${count} dybder beholdes, men viser ikke lenger hvilken ledning de ble målt til.`,
  discardQuestion: 'Forkaste det du har skrevet?',
  discard: 'Forkast',
  keepTyping: 'Behold',
  problem: {
    required: 'Fyll ut dette.',
    choose: 'Velg én.',
    outOfRange: (min, max) => `Må være mellom ${min} og ${max}.`,
    tooLong: (max) => `Høyst ${max} tegn.`,
    see: (fields) => `Ikke lagret. Se: ${fields}`,
  },
};

export const numberTexts: typeof en.numberTexts = {
  notWhole: {
    cm: 'Skriv hele centimeter, som 120, eller ta med enheten, som i 1,2 m.',
    mm: 'Skriv hele millimeter, som 110.',
  },
  notANumber: (unit) => `Skriv ett tall i ${unit}. Både komma og punktum går fint.`,
};

export const dateTexts: typeof en.dateTexts = {
  months: 'januar februar mars april mai juni juli august september oktober november desember',
  notADay: (example) => `Oppgi en dato, for eksempel ${example}.`,
  notATime: (example) => `Oppgi dato og klokkeslett, for eksempel ${example}.`,
  noSuchDay: 'Den datoen finnes ikke. Skriv dagen før måneden.',
  noSuchTime: 'Det klokkeslettet finnes ikke.',
  toCome: (date) => `${date} er fram i tid. Sjekk datoen.`,
  tooEarly: (year) => `Sjekk årstallet. Det er før ${year}.`,
};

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

export const storageTexts: typeof en.storageTexts = {
  otherTab:
    'Grøfteregistrering er allerede åpen i en annen fane eller et annet vindu. Bruk den, eller lukk den og last inn denne siden på nytt.',
  noStorage:
    'Denne nettleseren gir ikke appen noe sted å lagre grøftene dine. Åpne den over HTTPS i en oppdatert nettleser, utenfor et privat vindu.',
};

export const troubleTexts: typeof en.troubleTexts = {
  crashed: 'Dette skjermbildet sluttet å virke',
  crashedHint: 'Det du hadde lagret, er der fortsatt. Gå tilbake, eller ta sikkerhetskopi først.',
  cannotStart: 'Grøftene kan ikke åpnes',
  tryAgain: 'Prøv igjen',
  noSuchPage: 'Det er ingenting på denne adressen.',
};
