import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont, type Font, type Glyph, type GlyphRun } from 'fontkit';

/** Composed Latin letters and punctuation, each of which is one glyph whatever stands beside it. */
const NEEDS_NO_SHAPING = /^[ -~\u00a0-\u024f\u2010-\u2027]*$/;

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
    if (!NEEDS_NO_SHAPING.test(text)) return font.layout(text, features);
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
  // PDFKit takes a parsed font, though its published types do not say so yet.
  return withPlainLayout(parseFont(readFileSync(path)) as Font) as unknown as Buffer;
}

/** Parsed once for all documents. */
export const PDF_FONTS = {
  regular: loadFont('DejaVuSansCondensed'),
  bold: loadFont('DejaVuSansCondensed-Bold'),
};
