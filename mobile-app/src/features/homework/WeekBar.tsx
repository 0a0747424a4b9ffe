import type { Day } from '@divit/domain/dates/days';
import { useWindowDimensions } from 'react-native';
import { ActionMenu, type MenuAction } from '../../components/ActionMenu';
import { GlyphButton } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { WeekPicker } from '../../components/WeekPicker';
import { useStrings } from '../../lib/i18n/useStrings';
import { homeworkStrings } from './strings';

const TWO_SHORTCUTS_FROM = 375;

export type WeekActions = Record<'add' | 'email' | 'print' | 'term', MenuAction>;

type Props = { monday: Day; onWeek: (monday: Day) => void; actions: WeekActions };

export function WeekBar({ monday, onWeek, actions }: Props) {
  const t = useStrings(homeworkStrings);
  const { width, fontScale } = useWindowDimensions();
  return (
    <Row gap={0}>
      <Column grow>
        <WeekPicker monday={monday} onChange={onWeek} />
      </Column>
      <GlyphButton {...actions.email} />
      {width / fontScale >= TWO_SHORTCUTS_FROM && <GlyphButton {...actions.term} />}
      <ActionMenu title={t('actions')} label={t('actions')} actions={Object.values(actions)} />
    </Row>
  );
}
