import type * as en from '../en/numbers';

export const numberTexts: typeof en.numberTexts = {
  notWhole: {
    cm: 'Skriv hele centimeter, som 120, eller ta med enheten, som i 1,2 m.',
    mm: 'Skriv hele millimeter, som 110.',
  },
  notANumber: (unit) => `Skriv ett tall i ${unit}. Både komma og punktum går fint.`,
};
