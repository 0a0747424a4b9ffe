import type { Language } from '@divit/domain/i18n/language';
import { layOutPaper, pageWord, type LaidSheet } from '@divit/domain/papers/layout/layOutPaper';
import {
  FOOTER_DROP,
  FOOTER_SIZE,
  leadingOf,
  PAGE_FRAMES,
} from '@divit/domain/papers/layout/metrics';
import { LIST_INDENT } from '@divit/domain/papers/layout/sheetGrids';
import type { Paper } from '@divit/domain/papers/paper';
import { cleanLine } from '@divit/domain/text/text';
import {
  Document,
  Footer,
  Packer,
  PageNumber,
  Paragraph,
  TextRun,
  type ISectionOptions,
} from 'docx';
import { paragraphStyles, twips } from './paragraphs';
import { sheetContent } from './sheetContent';

const PROOFING: Record<Language, string> = { tr: 'tr-TR', en: 'en-GB' };

const hanging = {
  paragraph: { indent: { left: twips(LIST_INDENT), hanging: twips(LIST_INDENT) } },
};
const LISTS = [
  { reference: 'numbers', levels: [{ level: 0, format: 'decimal', text: '%1.', style: hanging }] },
  { reference: 'bullets', levels: [{ level: 0, format: 'bullet', text: '•', style: hanging }] },
] as const;

function pageFooter(language: Language): Footer {
  const parts = [`${pageWord(language)} `, PageNumber.CURRENT, '/', PageNumber.TOTAL_PAGES];
  const children = parts.map((part) => new TextRun({ children: [part] }));
  return new Footer({ children: [new Paragraph({ style: 'Footer', children })] });
}

function pageSetup({ orientation }: LaidSheet): ISectionOptions['properties'] {
  const { top, bottom, side } = PAGE_FRAMES[orientation];
  // The library turns the page itself, so it is always given upright.
  const { width, height } = PAGE_FRAMES.portrait;
  const footer = twips(bottom - FOOTER_DROP - leadingOf(FOOTER_SIZE));
  return {
    page: {
      size: { orientation, width: twips(width), height: twips(height) },
      margin: {
        top: twips(top),
        bottom: twips(bottom),
        left: twips(side),
        right: twips(side),
        header: 0,
        footer,
      },
    },
  };
}

/** An editable Word file, with the PDF's widths and type sizes. Word breaks its pages. */
export function renderDocx(paper: Paper): Promise<Buffer> {
  const { sheets } = layOutPaper(paper);
  let lists = 0;
  const document = new Document({
    title: cleanLine(paper.name),
    creator: 'Divit',
    lastModifiedBy: 'Divit',
    numbering: { config: LISTS },
    styles: {
      default: {
        document: { run: { font: 'Arial', language: { value: PROOFING[paper.language] } } },
      },
      paragraphStyles: [
        {
          id: 'Footer',
          name: 'footer',
          run: { size: FOOTER_SIZE * 2 },
          paragraph: { alignment: 'center' },
        },
        ...paragraphStyles(sheets.flatMap(({ grids }) => grids)),
      ],
    },
    sections: sheets.map((sheet, at) => ({
      properties: pageSetup(sheet),
      // Later sections take over the first one's footer.
      ...(at === 0 && { footers: { default: pageFooter(paper.language) } }),
      children: sheetContent(sheet, at, () => lists++),
    })),
  });
  return Packer.toBuffer(document);
}
