import fs from 'node:fs';
import { create, openSync } from 'fontkit';
import { expect, it } from 'vitest';
import index from '../assets/fonts/report.json';
import { reportFonts } from './reportFonts';

const programs = fs.readFileSync('assets/fonts/report.db');

it('has prepared the bundled fonts from those that are installed', () => {
  const made = reportFonts();
  expect(made.index).toEqual(index);
  expect(made.programs.equals(programs)).toBe(true);
});

it.each([
  ['sans', 'ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'],
  ['bold', 'ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf'],
  ['mono', 'ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf'],
])('gives each character of the %s face its own outline and width', (face, file) => {
  const original = openSync(`node_modules/@expo-google-fonts/${file}`);
  for (const { lastGlyph, offset, length } of index[face].programs) {
    const program = create(programs.subarray(offset, offset + length));
    for (let id = 1; id <= lastGlyph; id++) {
      const glyph = original.glyphForCodePoint(index[face].characters.charCodeAt(id - 1));
      expect(program.getGlyph(id).path.toSVG()).toBe(glyph.path.toSVG());
      expect(index[face].advances[id]).toBe(glyph.advanceWidth);
    }
  }
});
