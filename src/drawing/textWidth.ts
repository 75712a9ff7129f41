import type { Lettering } from './shapes';

function emsOf(character: string): number {
  if (" .,:;'|!()-ijlftrI".includes(character)) return 0.34;
  if ('MWmwÆæ%‰…'.includes(character)) return 0.92;
  return character >= '0' && character <= 'z' && (character <= '9' || character >= 'a')
    ? 0.58
    : 0.7;
}

const knownEms: number[] = [];

/** A drawing has no font at hand. This is exact for the mono face, and a little wide otherwise. */
export function textWidth(words: string, { size, face }: Lettering): number {
  if (face === 'mono') return words.length * 0.6 * size;
  let ems = 0;
  for (const character of words) ems += knownEms[character.charCodeAt(0)] ??= emsOf(character);
  return ems * size * (face === 'bold' ? 1.05 : 1);
}

/** On one line, and cut short with an ellipsis if it is wider than `width`. */
export function shortened(words: string, style: Lettering, width: number): string {
  const line = words.replace(/\s+/g, ' ').trim();
  if (textWidth(line, style) <= width) return line;
  let kept = '';
  let room = width - textWidth('…', style);
  for (const character of line) {
    room -= textWidth(character, style);
    if (room < 0) break;
    kept += character;
  }
  return `${kept.trimEnd()}…`;
}
