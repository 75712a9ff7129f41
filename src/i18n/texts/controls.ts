import { defineTexts } from '../language';

/** Words that controls on any screen use. */
export const controlTexts = defineTexts(
  {
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    save: 'Save',
    delete: 'Delete',
    done: 'Done',
    saved: 'Saved',
    deleted: 'Deleted',
    undo: 'Undo',
    optional: 'optional',
    previousPoint: 'Previous point',
    nextPoint: 'Next point',
    choosePoint: 'Choose a point',
    toTrenches: 'All trenches',
    reopenQuestion: 'This trench is closed. Reopen it to edit?',
    reopen: 'Reopen',
    reopensOnDelete: 'The trench is closed, and will be reopened.',
    deleteQuestion: (what: string) => `Delete ${what}?`,
    thisDeletes: (what: string) => `This deletes ${what}.`,
    depthsLosePipe: (count: number) =>
      count === 1
        ? '1 depth is kept, but no longer says which installation it was measured to.'
        : `${count} depths are kept, but no longer say which installation they were measured to.`,
    discardQuestion: 'Throw away what you have typed?',
    discard: 'Throw away',
    keepTyping: 'Keep it',
    problem: {
      required: 'Fill this in.',
      choose: 'Choose one.',
      notANumber: 'Type one number, with digits only. A decimal comma or point is fine.',
      notWhole: 'Type a whole number, without decimals.',
      outOfRange: (min: string, max: string) => `Must be between ${min} and ${max}.`,
      tooLong: (max: number) => `At most ${max} characters.`,
      see: (fields: string) => `Not saved. See: ${fields}`,
    },
  },
  {
    back: 'Tilbake',
    close: 'Lukk',
    cancel: 'Avbryt',
    save: 'Lagre',
    delete: 'Slett',
    done: 'Ferdig',
    saved: 'Lagret',
    deleted: 'Slettet',
    undo: 'Angre',
    optional: 'valgfritt',
    previousPoint: 'Forrige punkt',
    nextPoint: 'Neste punkt',
    choosePoint: 'Velg et punkt',
    toTrenches: 'Alle grøfter',
    reopenQuestion: 'Grøfta er lukket. Vil du åpne den igjen for å endre?',
    reopen: 'Åpne igjen',
    reopensOnDelete: 'Grøfta er lukket og blir åpnet igjen.',
    deleteQuestion: (what) => `Slette ${what}?`,
    thisDeletes: (what) => `Dette sletter ${what}.`,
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
      notANumber: 'Skriv ett tall, bare med sifre. Desimalkomma eller punktum går fint.',
      notWhole: 'Skriv et helt tall, uten desimaler.',
      outOfRange: (min, max) => `Må være mellom ${min} og ${max}.`,
      tooLong: (max) => `Høyst ${max} tegn.`,
      see: (fields) => `Ikke lagret. Se: ${fields}`,
    },
  },
);
