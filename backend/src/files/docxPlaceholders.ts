import {
  braced,
  fillPlaceholders,
  PLACEHOLDER,
  PLACEHOLDER_NAMES,
  placeholderFault,
  type PlaceholderValues,
} from '@divit/domain/content/placeholders';
import { defineStrings } from '@divit/domain/i18n/strings';
import { badField } from '@divit/domain/validation/refusal';
import { strFromU8, strToU8, zipSync, type Unzipped } from 'fflate';
import { unpackDocx } from './docxParts';

const PART_WITH_TEXT = /^word\/(document|header|footer|footnotes|endnotes)\d*\.xml$/;
const PARAGRAPH_EDGE = /(?=<w:p[\s>]|<\/w:p>)/;
const RUN_TEXT = /<w:t(?:\s[^<>]*)?>([^<]*)<\/w:t>/g;
/** A known name that lacks a brace would reach every teacher as it stands. */
const MISBRACED = new RegExp(`\\{\\{? ?(${PLACEHOLDER_NAMES.join('|')}) ?\\}\\}?`);

/** Bounds how much a file can grow when it is filled. */
const MAX_PLACEHOLDERS = 5000;

const strings = defineStrings('docxPlaceholders', {
  en: {
    tooMany: 'A Word file can hold at most {{limit}} placeholders.',
    misbraced: 'A brace is missing in {{typed}}. Write {{meant}}.',
  },
  tr: {
    tooMany: 'Bir Word belgesinde en fazla {{limit}} yer tutucu olabilir.',
    misbraced: '{{typed}} yer tutucusunda süslü ayraç eksik. {{meant}} biçiminde yazın.',
  },
});

const asXmlText = (text: string) => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

const textOf = (paragraph: string) =>
  Array.from(paragraph.matchAll(RUN_TEXT), ([, text]) => text).join('');

const paragraphsByPart = (parts: Unzipped) =>
  Object.entries(parts)
    .filter(([name]) => PART_WITH_TEXT.test(name))
    .map(([name, xml]) => ({ name, paragraphs: strFromU8(xml).split(PARAGRAPH_EDGE) }));

/**
 * Word cuts text into runs wherever typing paused or the spell checker looked, so a placeholder may
 * lie across several. Its value goes into the run where it starts, and takes that run's formatting.
 */
function fillParagraph(paragraph: string, values: PlaceholderValues): string {
  const text = textOf(paragraph);
  const found = text.matchAll(PLACEHOLDER);
  let next = found.next().value;
  if (!next) return paragraph;

  let [copied, runEnd] = [0, 0];
  return paragraph.replace(RUN_TEXT, (_, run: string) => {
    let filled = '';
    for (runEnd += run.length; next && next.index < runEnd; next = found.next().value) {
      filled += text.slice(copied, next.index) + asXmlText(fillPlaceholders(next[0], values));
      copied = next.index + next[0].length;
    }
    filled += text.slice(copied, runEnd);
    copied = Math.max(copied, runEnd);
    return `<w:t xml:space="preserve">${filled}</w:t>`;
  });
}

/** Refuses a file that is no Word document, or one with a placeholder that could not be filled. */
export function docxHasPlaceholders(bytes: Uint8Array): boolean {
  const texts = paragraphsByPart(unpackDocx(bytes)).flatMap(({ paragraphs }) =>
    paragraphs.map(textOf),
  );
  const placeholders = texts.flatMap((text) => text.match(PLACEHOLDER) ?? []);
  if (placeholders.length > MAX_PLACEHOLDERS)
    throw badField('file', strings.phrase('tooMany', { limit: MAX_PLACEHOLDERS }));
  const fault = placeholderFault(placeholders.join(''));
  if (fault) throw badField('file', fault);
  const [typed, name = ''] = MISBRACED.exec(texts.join('\n').replace(PLACEHOLDER, '')) ?? [];
  if (typed) throw badField('file', strings.phrase('misbraced', { typed, meant: braced(name) }));
  return placeholders.length > 0;
}

export function fillDocx({ bytes, values }: { bytes: Uint8Array; values: PlaceholderValues }) {
  const parts = unpackDocx(bytes);
  for (const { name, paragraphs } of paragraphsByPart(parts)) {
    parts[name] = strToU8(paragraphs.map((paragraph) => fillParagraph(paragraph, values)).join(''));
  }
  return zipSync(parts, { level: 3 });
}
