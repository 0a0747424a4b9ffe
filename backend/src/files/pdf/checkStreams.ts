import { inflateSync } from 'node:zlib';
import { badFile } from '../fileRefusal';

const DEFLATED_STREAM = /\/Filter[\s[]{0,9}\/FlateDecode[^<>]{0,200}>>\s{0,9}stream\r?\n/g;
// A stream that unpacks to more is a picture, which is never read.
const LARGEST_CHECKED_BYTES = 4 * 1024 * 1024;

/** PDF.js ignores a stream's checksum, so a damaged page would read as other names, or fewer. */
export function checkStreams(pdf: Buffer): void {
  const text = pdf.toString('latin1');
  if (text.includes('/Encrypt')) return;
  for (const { 0: opening, index } of text.matchAll(DEFLATED_STREAM)) {
    const start = index + opening.length;
    // Without the line break, so that an empty stream is merely short.
    const { length } = text.slice(start, text.indexOf('endstream', start)).trimEnd();
    try {
      inflateSync(pdf.subarray(start, start + length), { maxOutputLength: LARGEST_CHECKED_BYTES });
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'Z_DATA_ERROR')
        throw badFile('unreadable_file');
    }
  }
}
