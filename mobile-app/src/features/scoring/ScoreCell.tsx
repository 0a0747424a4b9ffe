import { memo } from 'react';
import { Words } from '../../components/Words';
import { NO_SCORE } from './marks';

const CELL_TEXT_SCALE = 1.3;

type Props = { caption: string; points: number | undefined; active?: boolean };

/** The inside of a small cell: which criterion it is, over its points. */
export const ScoreCell = memo(function ScoreCell({ caption, points, active }: Props) {
  return (
    <>
      <Words
        type="caption"
        ink={active ? 'onActionTint' : 'muted'}
        center
        maxFontSizeMultiplier={CELL_TEXT_SCALE}
      >
        {caption}
      </Words>
      <Words
        type="strong"
        ink={active ? 'onActionTint' : 'text'}
        center
        maxFontSizeMultiplier={CELL_TEXT_SCALE}
      >
        {points ?? NO_SCORE}
      </Words>
    </>
  );
});
