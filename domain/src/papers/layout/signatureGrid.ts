import { countFrom } from '../../lists';
import type { Approver, Signatures } from '../paper';
import { gridCell, gridRow, headlessGrid, inRowsOf, type Grid, type GridRow } from './grid';
import type { Scale } from './metrics';

const NARROWEST_SIGNER = 127;

type Place = Partial<Approver>;

function columnCount({ signers, approval }: Signatures, width: number): number {
  if (signers.length === 2 && !approval) return 2;
  const places = signers.length + (approval ? 1 : 0);
  return Math.max(3, Math.min(places, Math.floor(width / NARROWEST_SIGNER)));
}

/** Signers fill rows from the left, and the approval takes the last place of the last row. */
function placesOf({ signers, approval }: Signatures, columns: number): Place[][] {
  if (!approval) return inRowsOf(columns, signers);
  const empty = countFrom(1, columns - 1 - (signers.length % columns)).map(() => ({}));
  return inRowsOf<Place>(columns, [...signers, ...empty, approval]);
}

export function signatureGrid(signatures: Signatures, width: number, scale: Scale): Grid {
  const columns = columnCount(signatures, width);

  const rows = placesOf(signatures, columns).flatMap((places, row): GridRow[] => {
    function line(field: keyof Place | null, bold = false, minHeight = 0) {
      const style = { size: scale.text, bold, padded: true, align: 'center' } as const;
      const cells = countFrom(0, columns - 1).map((at) =>
        gridCell((field && places[at]?.[field]) ?? '', width / columns, style),
      );
      return gridRow(cells, { minHeight, fromTop: true, keepWithNext: true });
    }
    const verdict = places.some((place) => place.verdict)
      ? [line('verdict', true), line('date')]
      : [];
    // A verdict must not seem to belong to the signer above it.
    const apart = row > 0 && verdict.length > 0 ? [line(null, false, scale.signingRoom / 2)] : [];
    return [
      ...apart,
      ...verdict,
      line(null, false, scale.signingRoom),
      line('name', true),
      line('role'),
    ];
  });
  return headlessGrid('table', rows, scale.gap + scale.air);
}
