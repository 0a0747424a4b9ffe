import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Lettering } from '@divit/domain/papers/layout/letterWidths';
import { create as parseFont, type Font, type Glyph, type GlyphRun } from 'fontkit';

/** Composed Latin letters and punctuation, each of which is one glyph whatever stands beside it. */
const NEEDS_NO_SHAPING = /^[ -~\u00a0-\u024f\u2010-\u2027]*$/;
// Joiners and variation selectors draw nothing, so no font needs them.
const UNUSUAL_LETTER = /[^\n -~\u00a0-\u017f\p{Default_Ignorable_Code_Point}]/gu;

export const MISSING_LETTER = '□';
/** PDFKit hands a font only the text and its features, so this feature stands for the direction. */
export const FROM_THE_RIGHT = 'rtla';

type Run = Pick<GlyphRun, 'glyphs' | 'positions' | 'advanceWidth'>;

/**
 * The same font, setting plain words letter by letter as the page layout measured them.
 * Shaping would add only kerning and ligatures to those, and doubles the time of a PDF.
 */
function withPlainLayout(font: Font): Font {
  const known = new Map<string, { glyph: Glyph; width: number }>();
  function lookUp(letter: string) {
    const glyph = font.glyphForCodePoint(letter.charCodeAt(0));
    const found = { glyph, width: glyph.advanceWidth };
    known.set(letter, found);
    return found;
  }

  function layout(text: string, features?: string[]): Run {
    if (features?.includes(FROM_THE_RIGHT)) return font.layout(text, [], null, null, 'rtl');
    // Left to itself, fontkit would also reverse a number in Arabic digits.
    if (!NEEDS_NO_SHAPING.test(text)) return font.layout(text, [], null, null, 'ltr');
    const letters = Array.from(text, (letter) => known.get(letter) ?? lookUp(letter));
    const positions = letters.map(({ width }) => ({
      xAdvance: width,
      yAdvance: 0,
      xOffset: 0,
      yOffset: 0,
    }));
    return {
      glyphs: letters.map(({ glyph }) => glyph),
      positions,
      // As in fontkit's own runs, this follows the positions, which PDFKit rescales.
      get advanceWidth() {
        return positions.reduce((total, { xAdvance }) => total + xAdvance, 0);
      },
    };
  }
  return Object.create(font, { layout: { value: layout } }) as Font;
}

function loadFont(name: string) {
  const path = createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
  return withPlainLayout(parseFont(readFileSync(path)) as Font);
}

/** Parsed once for all documents. */
export const PDF_FONTS = {
  regular: loadFont('DejaVuSansCondensed'),
  bold: loadFont('DejaVuSansCondensed-Bold'),
};

/** The text with a mark in place of each letter that its font lacks, such as a Chinese one. */
export function drawable(text: string, { bold }: Lettering): string {
  const font = PDF_FONTS[bold ? 'bold' : 'regular'];
  return text.replace(UNUSUAL_LETTER, (letter) =>
    font.hasGlyphForCodePoint(letter.codePointAt(0) ?? 0) ? letter : MISSING_LETTER,
  );
}
