import { weekdayName } from '@divit/domain/dates/dayNames';
import { mondayOf } from '@divit/domain/dates/days';
import { clashesIn, dutiesKept } from '@divit/domain/duty/dutyWeek';
import { distinctNames, isSameName } from '@divit/domain/duty/names';
import { locationsOf, type DutyList } from '@divit/domain/records/kinds/dutyLists';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { Column, Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useOwnProfile, useSharedContent } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { dutyStrings } from './strings';
import { dutyWeekName } from './wording';

export function DutyListCard({ list, onPress }: { list: DutyList; onPress: () => void }) {
  const [t, common] = [useStrings(dutyStrings), useStrings(commonStrings)];
  const language = useLanguage();
  const { displayName } = useOwnProfile();
  const isThisWeek = mondayOf(useToday()) === list.weekStart;

  const duties = dutiesKept(useSharedContent().calendar, list);
  const clashes = clashesIn(duties).length;
  const teachers = distinctNames(duties.map(({ teacher }) => teacher)).length;
  const hers = duties
    .filter(({ teacher }) => isSameName(teacher, displayName))
    .map(({ day, location }) => `${weekdayName(day, language)} (${location})`);

  return (
    <Card onPress={onPress}>
      <Row>
        <Column gap={4} grow>
          <Row wrap>
            <Words type="cardTitle">{dutyWeekName(list, language)}</Words>
            {isThisWeek && <Badge text={common('thisWeek')} />}
            {clashes > 0 && (
              <Badge tone="warning" icon="alert-triangle" text={t('clashes', { count: clashes })} />
            )}
          </Row>
          <Words type="small" ink="muted">
            {t('size', { locations: locationsOf(list).length, teachers })}
          </Words>
          {hers.length > 0 && (
            <Row gap={6}>
              <Glyph name="map-pin" ink="action" size={14} />
              <Words type="label" ink="action" numberOfLines={3}>
                {t('yours', { duties: hers.join(', ') })}
              </Words>
            </Row>
          )}
        </Column>
        <Glyph name="chevron-right" />
      </Row>
    </Card>
  );
}
