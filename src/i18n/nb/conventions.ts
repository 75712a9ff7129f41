import type * as en from '../en/conventions';
import { twoDigits } from '../phrasing';

export const conventions: typeof en.conventions = {
  name: 'Norsk',
  tags: /^(nb|nn|no)\b/i,
  decimalSign: ',',
  date: (day, month, year) => `${twoDigits(day)}.${twoDigits(month)}.${year}`,
};
