import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

const paragraph = (runs) =>
  `<w:p>${runs.map((text) => `<w:r><w:rPr><w:b/></w:rPr><w:t>${text}</w:t></w:r>`).join('<w:proofErr/>')}</w:p>`;

/** The skeleton of a Word file. Each part is a list of paragraphs, and each paragraph a list of runs. */
export function wordFile(parts, otherEntries = {}) {
  const entries = Object.entries(parts).map(([name, paragraphs]) => [
    `word/${name}.xml`,
    strToU8(paragraphs.map(paragraph).join('')),
  ]);
  return zipSync({ ...Object.fromEntries(entries), ...otherEntries });
}

/** One part's paragraphs as a reader sees them. */
export const wordParagraphs = (bytes, part = 'document') =>
  strFromU8(unzipSync(new Uint8Array(bytes))[`word/${part}.xml`])
    .split('</w:p>')
    .slice(0, -1)
    .map((xml) =>
      xml.replace(/<[^>]*>/g, '').replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code)),
    );
