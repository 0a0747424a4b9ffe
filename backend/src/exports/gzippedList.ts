import { crc32 } from 'node:zlib';
import { deflatePiece } from './deflatePiece';

// RFC 1952: deflate, with no name, time or system.
const GZIP_HEADER = Buffer.from('1f8b08000000000000ff', 'hex');

/**
 * `{data: […]}` as gzip, from runs of JSON items. Each is deflated as it comes, so a long list is never
 * in memory whole, and a slow reader keeps no database connection waiting.
 */
export async function gzippedList(
  fill: (add: (items: string) => void) => Promise<void>,
): Promise<Buffer> {
  const pieces = [GZIP_HEADER];
  let [checksum, size, separator] = [0, 0, ''];
  function write(text: string, isLast = false): void {
    const bytes = Buffer.from(text);
    checksum = crc32(bytes, checksum);
    size += bytes.length;
    pieces.push(deflatePiece(bytes, isLast));
  }

  write('{"data":[');
  await fill((items) => {
    write(separator + items);
    separator = ',';
  });
  write(']}', true);

  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(checksum, 0);
  trailer.writeUInt32LE(size >>> 0, 4);
  return Buffer.concat([...pieces, trailer]);
}
