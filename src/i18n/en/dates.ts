export const dateTexts = {
  /** Any three letters or more of these are read, whatever the app's language. */
  months: 'january february march april may june july august september october november december',
  notADay: (example: string): string => `Give a date, such as ${example}.`,
  notATime: (example: string): string => `Give a date and a time, such as ${example}.`,
  noSuchDay: 'There is no such date. The day comes before the month.',
  noSuchTime: 'There is no such time of day.',
  toCome: (date: string): string => `${date} has not come yet. Check the date.`,
  tooEarly: (year: number): string => `Check the year. It is before ${year}.`,
};
