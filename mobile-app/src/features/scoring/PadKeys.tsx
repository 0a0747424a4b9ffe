import type { ScoreMark } from '@divit/domain/records/kinds/scores';
import { scoreMarkName } from '@divit/domain/scoring/results';
import { memo } from 'react';
import { useToneStyle } from '../../components/Card';
import { Glyph, type GlyphName } from '../../components/Glyph';
import { Column, Row } from '../../components/Layout';
import { Tappable, type TappableProps } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import type { Ink } from '../../theme/ink';
import { RADIUS, themedStyles } from '../../theme/theme';
import { SCORE_MARK_LOOKS } from './marks';
import { scoringStrings } from './strings';

const KEY_GAP = 6;
const KEY_TEXT_SCALE = 1.3;

type WordKeyProps = TappableProps & { label: string; icon: GlyphName; ink: Ink };

function WordKey({ icon, ink, style, ...key }: WordKeyProps) {
  return (
    <Tappable {...key} style={[useStyles().key, style]}>
      <Glyph name={icon} ink={ink} size={16} />
      <Words type="caption" ink={ink} center maxFontSizeMultiplier={KEY_TEXT_SCALE}>
        {key.label}
      </Words>
    </Tappable>
  );
}

function MarkKey({
  mark,
  on,
  onPress,
}: {
  mark: ScoreMark;
  on: boolean;
  onPress: (mark: ScoreMark) => void;
}) {
  const { icon, tone } = SCORE_MARK_LOOKS[mark];
  return (
    <WordKey
      role="checkbox"
      aria-checked={on}
      label={scoreMarkName(mark, useLanguage())}
      icon={icon}
      ink={on ? tone : 'muted'}
      style={useToneStyle(on ? tone : undefined)}
      onPress={() => onPress(mark)}
    />
  );
}

export type PadCommand = ScoreMark | 'fullMarks' | 'clear' | 'backspace' | 'next';

type Props = {
  mark: ScoreMark | null;
  /** At the end of the class, where Next becomes Done. */
  last: boolean;
  onDigit: (digit: string) => void;
  onCommand: (command: PadCommand) => void;
};

export const PadKeys = memo(function PadKeys({ mark, last, onDigit, onCommand }: Props) {
  const t = useStrings(scoringStrings);
  const common = useStrings(commonStrings);
  const styles = useStyles();
  const digits = (row: string) =>
    [...row].map((digit) => (
      <Tappable
        key={digit}
        label={digit}
        onPress={() => onDigit(digit)}
        style={[styles.key, styles.digit]}
      >
        <Words type="title" maxFontSizeMultiplier={KEY_TEXT_SCALE}>
          {digit}
        </Words>
      </Tappable>
    ));

  return (
    <Column gap={KEY_GAP}>
      <Row gap={KEY_GAP} style={styles.row}>
        {digits('123')}
        <WordKey
          label={t('fullMarks')}
          icon="star"
          ink="success"
          style={useToneStyle('success')}
          onPress={() => onCommand('fullMarks')}
        />
      </Row>
      <Row gap={KEY_GAP} style={styles.row}>
        {digits('456')}
        <MarkKey mark="absent" on={mark === 'absent'} onPress={onCommand} />
      </Row>
      <Row gap={KEY_GAP} style={styles.row}>
        {digits('789')}
        <MarkKey mark="cheated" on={mark === 'cheated'} onPress={onCommand} />
      </Row>
      <Row gap={KEY_GAP} style={styles.row}>
        <WordKey
          label={common('clear')}
          icon="rotate-ccw"
          ink="muted"
          onPress={() => onCommand('clear')}
        />
        {digits('0')}
        <Tappable label={t('backspace')} onPress={() => onCommand('backspace')} style={styles.key}>
          <Glyph name="delete" size={22} />
        </Tappable>
        <WordKey
          label={last ? common('done') : t('next')}
          icon={last ? 'check' : 'arrow-right'}
          ink="onAction"
          style={styles.next}
          onPress={() => onCommand('next')}
        />
      </Row>
    </Column>
  );
});

const useStyles = themedStyles((palette) => ({
  row: { alignItems: 'stretch' },
  key: {
    flex: 1,
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette.border,
  },
  digit: { borderColor: palette.neutral.border, backgroundColor: palette.neutral.fill },
  next: { borderColor: palette.action, backgroundColor: palette.action },
}));
