import { hasRightToLeft, type CellStyle } from '@divit/domain/papers/layout/grid';
import bidiFactory from 'bidi-js';

const bidi = bidiFactory();

type DirectionRun = {
  text: string;
  rightToLeft: boolean;
  /** Sorts a line's runs as they stand on the page, from the left. */
  place: number;
};

/** Cuts a line wherever its direction changes, by Unicode's rules. The runs are in typed order. */
export function directionRuns(line: string, style: Pick<CellStyle, 'rightToLeft'>): DirectionRun[] {
  if (!hasRightToLeft(line)) return [{ text: line, rightToLeft: false, place: 0 }];

  const embedding = bidi.getEmbeddingLevels(line, style.rightToLeft ? 'rtl' : 'ltr');
  const fromTheLeft = bidi.getReorderedIndices(line, embedding);
  const starts = [...embedding.levels.entries()].filter(
    ([at, level]) => level !== embedding.levels[at - 1],
  );
  return starts.map(([start, level], run) => ({
    text: line.slice(start, starts[run + 1]?.[0]),
    rightToLeft: level % 2 === 1,
    place: fromTheLeft.indexOf(start),
  }));
}

/** Read from the right, an opening bracket faces the other way. */
export const mirrored = (text: string): string =>
  Array.from(text, (sign) => bidi.getMirroredCharacter(sign) ?? sign).join('');
