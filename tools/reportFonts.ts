// Prepares the report's fonts in assets/fonts, so that a phone need not parse and subset them.
import fs from 'node:fs';
import { openSync, type Font } from 'fontkit';
import partition from 'lodash/partition';

/** The licence reserves the name "Plex" for the fonts as IBM made them. */
const faces = {
  sans: ['TrenchSans', 'ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'],
  bold: ['TrenchSans-SemiBold', 'ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf'],
  mono: ['TrenchMono', 'ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf'],
};

/** Latin-1, North Sami, and the signs that the app or a phone's keyboard puts in. */
const EVERYDAY = /[ -ÿČčĐđŊŋŠšŦŧŽž–—‘’“”„•…‰€←↑→↓]/;

/** The glyphs in this order after the missing-glyph box, even where two characters share one. */
function programOf(font: Font, characters: string[]): Uint8Array {
  const subset = font.createSubset();
  subset.glyphs.push(...characters.map((sign) => font.glyphForCodePoint(sign.charCodeAt(0)).id));
  return subset.encode();
}

/** The content of `report.db`, which is the font programs one after another, and of its index. */
export function reportFonts(): { programs: Buffer; index: object } {
  let programs = Buffer.alloc(0);
  const prepared = Object.entries(faces).map(([face, [postscriptName, file]]) => {
    const font = openSync(`node_modules/@expo-google-fonts/${file}`) as Font;
    const [everyday, rare] = partition(
      font.characterSet
        .filter((code) => code >= 0x20 && font.hasGlyphForCodePoint(code))
        .map((code) => String.fromCharCode(code)),
      (sign) => EVERYDAY.test(sign),
    );
    const characters = [...everyday, ...rare];
    const glyphs = characters.map((sign) => font.glyphForCodePoint(sign.charCodeAt(0)));
    const { unitsPerEm, ascent, descent, capHeight, xHeight, italicAngle, bbox } = font;
    const entry = {
      metrics: {
        ...{ postscriptName, unitsPerEm, ascent, descent, capHeight, xHeight, italicAngle },
        bbox: { ...bbox },
        post: { isFixedPitch: face === 'mono' },
        head: { macStyle: { italic: false } },
      },
      characters: characters.join(''),
      advances: [font.getGlyph(0), ...glyphs].map(({ advanceWidth }) => advanceWidth),
      programs: [everyday, characters].map((held) => {
        const offset = programs.length;
        programs = Buffer.concat([programs, programOf(font, held)]);
        return { lastGlyph: held.length, offset, length: programs.length - offset };
      }),
    };
    return [face, entry];
  });
  return { programs, index: Object.fromEntries(prepared) };
}

if (process.argv[1]?.endsWith('reportFonts.ts')) {
  const { programs, index } = reportFonts();
  fs.writeFileSync('assets/fonts/report.db', programs);
  fs.writeFileSync('assets/fonts/report.json', JSON.stringify(index));
}
