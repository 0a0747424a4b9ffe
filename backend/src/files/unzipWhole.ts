import { crc32 } from 'node:zlib';
import { unzipSync, type UnzipFileFilter, type Unzipped } from 'fflate';

const DIRECTORY_ENTRY = 'PK\x01\x02';
const CHECKSUM_OFFSET = 16;

/** Throws for a damaged ZIP. fflate ignores checksums, and would unpack one to other words. */
export function unzipWhole(zipped: Uint8Array, filter: UnzipFileFilter): Unzipped {
  const parts = unzipSync(zipped, { filter });
  const [zip, listed] = [Buffer.from(zipped), new Set<number>()];
  for (let at = 0; (at = zip.indexOf(DIRECTORY_ENTRY, at + 1)) > 0;) {
    listed.add(zip.readUInt32LE(at + CHECKSUM_OFFSET));
  }
  if (Object.values(parts).every((part) => listed.has(crc32(part)))) return parts;
  throw new Error('A part does not match its checksum');
}
