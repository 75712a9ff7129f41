import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { create } from 'fontkit';
import memoize from 'lodash/memoize';
import { fontFiles } from '@/ui/fonts';
import { font } from '@/ui/tokens';

/** A stretch of text in one type, at the size it is shown. */
export interface Run {
  text: string;
  fontFamily?: string;
  fontSize: number;
  lineHeight: number;
}

const face = memoize((family: string) => create(fs.readFileSync(fileURLToPath(fontFiles[family]))));

const ems = memoize(
  (text: string, family: string) =>
    face(family).layout(text).advanceWidth / face(family).unitsPerEm,
  (text, family) => `${family} ${text}`,
);

/** Breaks after spaces, hyphens and slashes, and within a word that is wider than a line. */
export function measureText(runs: Run[], roomDp: number, mostLines = Infinity) {
  let [lines, lineDp, width] = [1, 0, 0];
  for (const { text, fontFamily = font.regular, fontSize } of runs) {
    for (const word of text.match(/\n|[^ \n/-]*[ /-]*/g) ?? []) {
      const inkDp = word === '\n' ? Infinity : ems(word.replace(/ +$/, ''), fontFamily) * fontSize;
      if (word === '\n' || (lineDp > 0 && lineDp + inkDp > roomDp + 0.5))
        [lines, lineDp] = [lines + 1, 0];
      if (word === '\n') continue;
      width = Math.max(width, lineDp + inkDp);
      const breaks = Math.max(0, Math.ceil(inkDp / Math.max(roomDp + 0.5, fontSize)) - 1);
      lines += breaks;
      lineDp += ems(word, fontFamily) * fontSize - (breaks && breaks * roomDp);
    }
  }
  const lineHeight = Math.max(0, ...runs.map((run) => run.lineHeight));
  const wraps = lines > 1 && roomDp < Infinity && !runs.some(({ text }) => text.includes('\n'));
  return {
    width: wraps ? roomDp : Math.min(Math.ceil(width), roomDp),
    height: Math.min(lines, mostLines || Infinity) * lineHeight,
  };
}
