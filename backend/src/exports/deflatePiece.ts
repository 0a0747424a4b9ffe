import { constants, deflateRawSync } from 'node:zlib';

/** Pieces that are deflated one by one like this can be joined into one stream. */
export function deflatePiece(piece: Uint8Array, isLast: boolean) {
  const finishFlush = isLast ? constants.Z_FINISH : constants.Z_SYNC_FLUSH;
  // Copied, since zlib's answer would keep its whole working buffer alive.
  return Buffer.from(deflateRawSync(piece, { level: 1, finishFlush }));
}
