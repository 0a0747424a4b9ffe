import type { ScoreMark } from '@divit/domain/records/kinds/scores';
import type { GlyphName } from '../../components/Glyph';
import type { Tone } from '../../theme/palette';

export const SCORE_MARK_LOOKS: Record<ScoreMark, { icon: GlyphName; tone: Tone }> = {
  absent: { icon: 'user-x', tone: 'warning' },
  cheated: { icon: 'slash', tone: 'danger' },
};

/** Stands where no score is, so that blank never looks like zero. */
export const NO_SCORE = '–';
