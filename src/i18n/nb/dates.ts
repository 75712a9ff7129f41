import type * as en from '../en/dates';

export const dateTexts: typeof en.dateTexts = {
  months: 'januar februar mars april mai juni juli august september oktober november desember',
  notADay: (example) => `Oppgi en dato, for eksempel ${example}.`,
  notATime: (example) => `Oppgi dato og klokkeslett, for eksempel ${example}.`,
  noSuchDay: 'Den datoen finnes ikke. Skriv dagen før måneden.',
  noSuchTime: 'Det klokkeslettet finnes ikke.',
  toCome: (date) => `${date} er fram i tid. Sjekk datoen.`,
  tooEarly: (year) => `Sjekk årstallet. Det er før ${year}.`,
};
