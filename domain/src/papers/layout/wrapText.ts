import { textWidth, type Lettering } from './letterWidths';

const WORD_WITH_ENDING = /([^ \n]*)( *\n?)/g;

/** Breaks text into lines that keep their own spaces and breaks, so joining them gives it back. */
export function wrapText(text: string, room: number, lettering: Lettering): string[] {
  if (!text.includes('\n') && textWidth(text, lettering) <= room) return [text];
  const lines: string[] = [];
  let [line, used] = ['', 0];

  function endLine() {
    lines.push(line);
    [line, used] = ['', 0];
  }
  function add(piece: string, width: number) {
    if (line !== '' && width > 0 && used + width > room) endLine();
    line += piece;
    used += width;
  }

  for (const [, word = '', ending = ''] of text.matchAll(WORD_WITH_ENDING)) {
    const width = textWidth(word, lettering);
    if (width <= room) add(word, width);
    else {
      // As in a browser, a word longer than a line starts a new one before it is cut.
      if (line !== '') endLine();
      for (const letter of word) add(letter, textWidth(letter, lettering));
    }
    line += ending;
    if (ending.endsWith('\n')) endLine();
    else used += textWidth(ending, lettering);
  }
  if (line !== '') endLine();
  return lines;
}

export function widestWord(text: string, lettering: Lettering): number {
  return text.split(/[ \n]/).reduce((most, word) => Math.max(most, textWidth(word, lettering)), 0);
}
