const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** How the language names itself, and writes numbers and dates. */
export const conventions = {
  name: 'English',
  /** The device's language tags that give it. */
  tags: /^en\b/i,
  decimalSign: '.',
  date: (day: number, month: number, year: number): string => `${day} ${MONTHS[month - 1]} ${year}`,
};
