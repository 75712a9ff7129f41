/** Why a typed number was not understood. */
export const numberTexts = {
  notWhole: {
    cm: 'Type whole centimetres, such as 120, or add the unit, as in 1.2 m.',
    mm: 'Type whole millimetres, such as 110.',
  },
  notANumber: (unit: string): string =>
    `Type one number in ${unit}. A decimal comma or point is fine.`,
};
