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
