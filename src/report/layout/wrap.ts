import type { Lettering } from '@/drawing/shapes';
import { typefaces } from '../pdf/Typeface';

/** The text in lines no wider than `width`. Line breaks are kept, and at most one blank line. */
export function wrap(words: string, style: Lettering, width: number): string[] {
  const typeface = typefaces[style.face];
  const widthOf = (part: string): number => typeface.width(part, style.size);
  const text = typefaces.sans.printable(words);
  if (!text.includes('\n') && widthOf(text) <= width) return [text];

  const lines: string[] = [];
  for (const paragraph of text
    .trim()
    .replace(/\n\s*\n/g, '\n\n')
    .split('\n')) {
    let line = '';
    let room = width;
    function add(part: string): void {
      if (line && widthOf(part.trimEnd()) > room) {
        lines.push(line.trimEnd());
        line = '';
        room = width;
      }
      line += part;
      room -= widthOf(part);
    }
    for (const word of paragraph.match(/[^ ]+ *| +/g) ?? []) {
      if (widthOf(word) <= width) add(word);
      else for (const letter of word) add(letter);
    }
    lines.push(line.trimEnd());
  }
  return lines;
}

/** The text on one line, cut short if need be. Only for what stands in full elsewhere. */
export function firstLine(words: string, style: Lettering, width: number): string {
  const [first = '', more] = wrap(words.replace(/\s+/g, ' '), style, width - style.size);
  return more === undefined ? first : `${first}…`;
}
