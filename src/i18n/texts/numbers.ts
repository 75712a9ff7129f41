import { defineTexts } from '../language';

/** Why a typed number was not understood. */
export const numberTexts = defineTexts(
  {
    notWhole: {
      cm: 'Type whole centimetres, such as 120, or add the unit, as in 1.2 m.',
      mm: 'Type whole millimetres, such as 110.',
    },
    notANumber: (unit: string) => `Type one number in ${unit}. A decimal comma or point is fine.`,
  },
  {
    notWhole: {
      cm: 'Skriv hele centimeter, som 120, eller ta med enheten, som i 1,2 m.',
      mm: 'Skriv hele millimeter, som 110.',
    },
    notANumber: (unit) => `Skriv ett tall i ${unit}. Både komma og punktum går fint.`,
  },
);
