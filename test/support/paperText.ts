import { renderDocx } from '@divit/backend/papers/docx/renderDocx';
import { renderPdf } from '@divit/backend/papers/pdf/renderPdf';
import { renderHtml } from '@divit/domain/papers/html/renderHtml';
import { strFromU8, unzipSync } from 'fflate';
import { getDocumentProxy } from 'unpdf';

const SIGNS = { lt: '<', gt: '>', quot: '"', apos: "'", amp: '&' };

const oneLine = (text) => text.replace(/\s+/g, ' ').trim();
const withoutTags = (markup) =>
  oneLine(markup.replace(/<[^>]*>/g, ' ').replace(/&(\w+);/g, (_, name) => SIGNS[name]));

export const htmlText = (html) => withoutTags(html.slice(html.indexOf('<body')));

export const docxXml = (bytes) => strFromU8(unzipSync(new Uint8Array(bytes))['word/document.xml']);
export const docxText = (bytes) => withoutTags(docxXml(bytes));

/** Each page's size in points, its text, and the pieces of that text with their places. */
export async function pdfPages(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const [, , width, height] = page.view.map(Math.round);
    pages.push({ width, height, items, text: oneLine(items.map(spacedText).join('')) });
  }
  return pages;
}

/** A browser may draw one word in several pieces, so only pieces that stand apart get a space. */
function spacedText({ str, transform }, at, items) {
  const before = items[at - 1];
  if (!before) return str;
  const distance = Math.hypot(
    transform[4] - before.transform[4],
    transform[5] - before.transform[5],
  );
  const sameLine = [4, 5].some((axis) => Math.abs(transform[axis] - before.transform[axis]) < 0.5);
  return sameLine && !before.hasEOL && Math.abs(distance - before.width) < 1 ? str : ` ${str}`;
}

export const pdfText = async (bytes) => (await pdfPages(bytes)).map(({ text }) => text).join(' ');

/** What a paper says in each format, on one line with single spaces. */
export async function paperTexts(paper) {
  return {
    html: htmlText(renderHtml(paper)),
    docx: docxText(await renderDocx(paper)),
    pdf: await pdfText(await renderPdf(paper)),
  };
}

export const paperPages = async (paper) => pdfPages(await renderPdf(paper));
