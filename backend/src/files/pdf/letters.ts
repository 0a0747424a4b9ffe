import { getResolvedPDFJS, type getDocumentProxy } from 'unpdf';

export type PdfPage = Awaited<ReturnType<Awaited<ReturnType<typeof getDocumentProxy>>['getPage']>>;

/** One letter or space on a page. `baseline` grows downwards, and `size` is the type's height. */
export type Letter = { text: string; left: number; right: number; baseline: number; size: number };

/** A glyph, or a step back in thousandths of the type's size. */
type Shown = number | { unicode: string; width: number; isSpace: boolean };

const IDENTITY = [1, 0, 0, 1, 0, 0];
const THOUSANDTH = 0.001;
const FIRST_STYLE = { size: 0, unit: THOUSANDTH, leading: 0, letterGap: 0, wordGap: 0, stretch: 1 };

/** Adds the letters that start `advance` along a line, and gives where the next ones will. */
function setLetters(
  letters: Letter[],
  shown: Shown[],
  style: typeof FIRST_STYLE,
  matrix: number[],
  advance: number,
) {
  const [across = 0, slope = 0, , down = 0, start = 0, baseline = 0] = matrix;
  const { size, unit, letterGap, wordGap, stretch } = style;
  // Turned text, such as a watermark, belongs to no row and is given no height.
  const height = Math.abs(slope) < across / 10 ? Math.abs(size * down) : 0;

  for (const glyph of shown) {
    if (typeof glyph === 'number') {
      advance -= glyph * THOUSANDTH * size * stretch;
      continue;
    }
    const left = start + advance * across;
    advance += (glyph.width * unit * size + letterGap + (glyph.isSpace ? wordGap : 0)) * stretch;
    const right = start + advance * across;
    letters.push({ text: glyph.unicode, left, right, baseline, size: height });
  }
  return advance;
}

function unitOf(page: PdfPage, font: string): number {
  const loaded = page.commonObjs.has(font)
    ? (page.commonObjs.get(font) as { fontMatrix?: number[] })
    : {};
  return loaded.fontMatrix?.[0] ?? THOUSANDTH;
}

/**
 * A page's letters in the order that they are drawn. PDF.js's own text content will not do: it
 * joins the cells of a tight table with a space, so a surname cannot be told from a parent's name.
 */
export async function lettersOn(page: PdfPage): Promise<Letter[]> {
  const { OPS, Util, AnnotationMode } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await page.getOperatorList({
    annotationMode: AnnotationMode.DISABLE,
  });

  const letters: Letter[] = [];
  let state = { ...FIRST_STYLE, matrix: page.getViewport({ scale: 1 }).transform };
  const saved: (typeof state)[] = [];
  let [line, advance] = [IDENTITY, 0];
  const startLine = (matrix: number[]) => ([line, advance] = [matrix, 0]);
  const moveLine = (x: number, y: number) => startLine(Util.transform(line, [1, 0, 0, 1, x, y]));
  const transform = (matrix: number[]) => (state.matrix = Util.transform(state.matrix, matrix));
  const save = () => saved.push({ ...state });
  const restore = () => (state = saved.pop() ?? state);

  const steps: Record<number, (...args: never[]) => unknown> = {
    [OPS.save]: save,
    [OPS.restore]: restore,
    [OPS.transform]: (...matrix: number[]) => transform(matrix),
    [OPS.paintFormXObjectBegin](matrix: number[] | null) {
      save();
      transform(matrix ?? IDENTITY);
    },
    [OPS.paintFormXObjectEnd]: restore,
    [OPS.beginText]: () => startLine(IDENTITY),
    [OPS.setTextMatrix]: startLine,
    [OPS.moveText]: moveLine,
    [OPS.nextLine]: () => moveLine(0, -state.leading),
    [OPS.setLeadingMoveText](x: number, y: number) {
      state.leading = -y;
      moveLine(x, y);
    },
    [OPS.setLeading]: (leading: number) => (state.leading = leading),
    [OPS.setCharSpacing]: (gap: number) => (state.letterGap = gap),
    [OPS.setWordSpacing]: (gap: number) => (state.wordGap = gap),
    [OPS.setHScale]: (percent: number) => (state.stretch = percent / 100),
    [OPS.setFont]: (font: string, size: number) =>
      Object.assign(state, { size, unit: unitOf(page, font) }),
    [OPS.showText](shown: Shown[]) {
      advance = setLetters(letters, shown, state, Util.transform(state.matrix, line), advance);
    },
  };
  fnArray.forEach((operator, at) => steps[operator]?.(...((argsArray[at] ?? []) as never[])));
  return letters;
}
