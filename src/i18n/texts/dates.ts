import { defineTexts } from '../language';

export const dateTexts = defineTexts(
  {
    /** Any three letters or more of these are read, whatever the app's language. */
    months: 'january february march april may june july august september october november december',
    notADay: (example: string) => `Give a date, such as ${example}.`,
    notATime: (example: string) => `Give a date and a time, such as ${example}.`,
    noSuchDay: 'There is no such date. The day comes before the month.',
    noSuchTime: 'There is no such time of day.',
    toCome: (date: string) => `${date} has not come yet. Check the date.`,
    tooEarly: (year: number) => `Check the year. It is before ${year}.`,
  },
  {
    months: 'januar februar mars april mai juni juli august september oktober november desember',
    notADay: (example) => `Oppgi en dato, for eksempel ${example}.`,
    notATime: (example) => `Oppgi dato og klokkeslett, for eksempel ${example}.`,
    noSuchDay: 'Den datoen finnes ikke. Skriv dagen før måneden.',
    noSuchTime: 'Det klokkeslettet finnes ikke.',
    toCome: (date) => `${date} er fram i tid. Sjekk datoen.`,
    tooEarly: (year) => `Sjekk årstallet. Det er før ${year}.`,
  },
);
