import type { MarkStatus } from '@divit/domain/records/kinds/homework';
import type { GlyphName } from '../../components/Glyph';
import type { Tone } from '../../theme/palette';

export const MARK_LOOKS: Record<MarkStatus, { icon: GlyphName; tone: Tone }> = {
  notChecked: { icon: 'circle', tone: 'neutral' },
  done: { icon: 'check', tone: 'success' },
  partial: { icon: 'pie-chart', tone: 'warning' },
  missing: { icon: 'x', tone: 'danger' },
};
