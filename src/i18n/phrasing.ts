import truncate from 'lodash/truncate';

/** "1 point", "2 points", for a language that uses the singular for 1 alone. */
export function counted(one: string, many: string): (count: number) => string {
  return (count) => `${count} ${count === 1 ? one : many}`;
}

export const clipped = (name: string): string => truncate(name, { length: 100, omission: '…' });

const MOST_NAMED = 5;

export const someOf = (names: string[]): string =>
  names.slice(0, MOST_NAMED).join('\n') + (names.length > MOST_NAMED ? '\n…' : '');

export const twoDigits = (value: number): string => String(value).padStart(2, '0');
