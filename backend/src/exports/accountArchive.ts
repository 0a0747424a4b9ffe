import type { Profile } from '@divit/domain/account/profile';
import { fileNamer } from '@divit/domain/text/fileNames';
import { groupInto } from '@divit/domain/lists';
import { RECORD_KINDS } from '@divit/domain/records/catalogue';
import {
  ACCOUNT_BUCKET,
  classBucket,
  recordsIn,
  rootOfBucket,
  type PackedBucket,
} from '@divit/domain/sync/buckets';
import { unpackRows } from '@divit/domain/sync/packing';
import { utils, writeXLSX } from '@e965/xlsx';
import { Zip, ZipPassThrough } from 'fflate';
import { classSheets } from './classSheets';
import { deflatePiece } from './deflatePiece';

const ZIP_METHOD_DEFLATE = 8;
const COLUMN_WIDTHS = [11, 28, ...Array<number>(30).fill(16)].map((wch) => ({ wch }));

type AccountContents = {
  exportedAt: string;
  profile: Profile;
  buckets: Record<string, PackedBucket>;
};

/** Deflated by zlib, which is several times as fast as fflate's own code. */
class DeflatedFile extends ZipPassThrough {
  override compression = ZIP_METHOD_DEFLATE;

  protected override process(piece: Uint8Array, isLast: boolean): void {
    this.ondata(null, deflatePiece(piece, isLast), isLast);
  }
}

function workbookOf(sheets: ReturnType<typeof classSheets>): Uint8Array {
  const book = utils.book_new();
  for (const [name, rows] of sheets) {
    // A string becomes a text cell, never a formula, whatever it begins with.
    utils.book_append_sheet(
      book,
      { ...utils.aoa_to_sheet(rows, { dense: true }), '!cols': COLUMN_WIDTHS },
      name,
    );
  }
  return writeXLSX(book, { type: 'buffer', bookSST: true });
}

/** `{...rest, records}` as JSON, a bucket at a time: many years' marks at once would fill the memory. */
function* jsonPieces(rest: object, buckets: readonly PackedBucket[]) {
  yield `${JSON.stringify(rest).slice(0, -1)},"records":{`;
  for (const [at, kind] of RECORD_KINDS.entries()) {
    yield `${at > 0 ? ',' : ''}"${kind}":[`;
    const held = buckets.map((bucket) => bucket[kind]).filter((rows) => !!rows);
    for (const [index, rows] of held.entries()) {
      yield (index > 0 ? ',' : '') + JSON.stringify(unpackRows(rows)).slice(1, -1);
    }
    yield ']';
  }
  yield '}}';
}

/** One ZIP: everything as JSON, and a workbook for each class. */
export function zipAccount({ buckets, ...rest }: AccountContents): Uint8Array {
  const byRoot = groupInto(Object.entries(buckets), ([name]) => rootOfBucket(name));
  const recordsUnder = (root: string) => recordsIn(Object.fromEntries(byRoot.get(root) ?? []));
  const nameFile = fileNamer();
  const zipped: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    zipped.push(bytes);
  });
  function addFile(name: string, pieces: Iterable<string | Uint8Array>) {
    const file = new DeflatedFile(name);
    zip.add(file);
    for (const piece of pieces) file.push(Buffer.from(piece));
    file.push(new Uint8Array(), true);
  }

  addFile('divit.json', jsonPieces(rest, Object.values(buckets)));
  for (const { id, academicYear, name, subject } of recordsUnder(ACCOUNT_BUCKET).all('classes')) {
    const sheets = classSheets(recordsUnder(classBucket(id)), id, rest.profile.language);
    addFile(nameFile(`${academicYear} ${name} ${subject}`, 'xlsx'), [workbookOf(sheets)]);
  }
  zip.end();
  return Buffer.concat(zipped);
}
