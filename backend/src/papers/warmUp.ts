import type { Paper } from '@divit/domain/papers/paper';
import { renderDocx } from './docx/renderDocx';
import { renderPdf } from './pdf/renderPdf';

const LETTERS = 'abcçdefgğhıijklmnoöprsştuüvyz ABCÇDEFGĞHIİJKLMNOÖPRSŞTUÜVYZ 0123456789';

/** Loads the libraries and fonts, so that the first teacher after a start does not wait for them. */
export async function warmUp(): Promise<void> {
  const rows = Array.from({ length: 40 }, () => [LETTERS]);
  const paper: Paper = {
    name: 'Divit',
    language: 'tr',
    sheets: [
      {
        orientation: 'portrait',
        letterhead: [LETTERS],
        title: [],
        blocks: [{ type: 'table', columns: [{ heading: LETTERS }], rows }],
      },
    ],
  };
  await Promise.all([renderDocx(paper), renderPdf(paper)]);
}
