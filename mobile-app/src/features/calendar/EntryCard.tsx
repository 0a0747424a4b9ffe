import type { ShownEntry } from '@divit/domain/calendar/entries';
import { entryTypeNames, typeOfEntry } from '@divit/domain/calendar/entryTypes';
import {
  dayOfMonth,
  monthName,
  monthOf,
  showSpan,
  weekdayName,
} from '@divit/domain/dates/dayNames';
import { weekdayOf } from '@divit/domain/dates/days';
import { spanOfEntry } from '@divit/domain/dates/schoolWeeks';
import { StyleSheet, View } from 'react-native';
import { Card, useToneStyle } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { Column, Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useIsCramped } from '../../hooks/useTextRoom';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { RADIUS } from '../../theme/theme';
import { ENTRY_SIGNS } from './entrySigns';

type Props = { entry: Omit<ShownEntry, 'own'>; onEdit?: () => void };

export function EntryCard({ entry, onEdit }: Props) {
  const language = useLanguage();
  const nameOf = useStrings(entryTypeNames);
  const type = typeOfEntry(entry);
  const { icon, tone } = ENTRY_SIGNS[type];
  const span = spanOfEntry(entry);
  const when =
    span.from === span.to
      ? weekdayName(weekdayOf(span.from), language)
      : showSpan(span, language, 'short');

  return (
    <Card onPress={onEdit}>
      <Row gap={12}>
        <View style={[styles.leaf, useToneStyle(tone)]}>
          <Words type="cardTitle" ink={tone}>
            {dayOfMonth(span.from)}
          </Words>
          <Words type="caption" ink={tone}>
            {monthName(monthOf(span.from), language, 'short')}
          </Words>
        </View>
        <Column gap={0} grow>
          <Words type="strong">{entry.title}</Words>
          <Row gap={6}>
            <Glyph name={icon} ink={tone} size={13} />
            <Words type="small" ink="muted">{`${nameOf(type)} · ${when}`}</Words>
          </Row>
        </Column>
        {!useIsCramped() && onEdit && <Glyph name="edit-2" ink="action" size={16} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  leaf: {
    minWidth: 46,
    alignItems: 'center',
    padding: 3,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
