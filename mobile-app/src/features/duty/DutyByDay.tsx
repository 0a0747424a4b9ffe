import { showDayAndMonth, weekdayName } from '@divit/domain/dates/dayNames';
import { clashesIn, dutiesKept, dutyDays, type DutyDay } from '@divit/domain/duty/dutyWeek';
import { locationsOf } from '@divit/domain/records/kinds/dutyLists';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { LongList } from '../../components/LongList';
import { Notice } from '../../components/Notice';
import { Words } from '../../components/Words';
import { useSharedContent } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { PostRow, type PostsProps } from './PostRow';
import { dutyStrings } from './strings';

function DayCard({ weekday, date, holiday, ...posts }: DutyDay & PostsProps) {
  const t = useStrings(dutyStrings);
  const [language, today] = [useLanguage(), useToday()];
  return (
    <Card>
      <Row wrap>
        <Words type="cardTitle" role="heading" aria-level={2}>
          {weekdayName(weekday, language)}
        </Words>
        <Words type="small" ink="muted">
          {showDayAndMonth(date, language)}
        </Words>
        {date === today && <Badge text={t('today')} />}
      </Row>
      {holiday ? (
        <Notice tone="success" icon="sun" text={t('noDuty', { holiday })} />
      ) : (
        <Column gap={4}>
          {[...locationsOf(posts.list), null].map((location, at) => (
            <PostRow
              {...posts}
              key={at}
              label={location ?? t('administrator')}
              post={{ weekday, location }}
            />
          ))}
        </Column>
      )}
    </Card>
  );
}

export function DutyByDay(posts: PostsProps) {
  const t = useStrings(dutyStrings);
  const language = useLanguage();
  const { calendar } = useSharedContent();
  const warnings = clashesIn(dutiesKept(calendar, posts.list)).map(
    ({ teacher, weekday, locations }) =>
      t('clash', { teacher, day: weekdayName(weekday, language), locations: locations.join(', ') }),
  );
  return (
    <LongList
      items={dutyDays(calendar, posts.list)}
      keyOf={({ weekday }) => String(weekday)}
      header={
        warnings.length > 0 &&
        warnings.map((text) => <Notice key={text} tone="warning" text={text} />)
      }
      row={(day) => <DayCard {...day} {...posts} />}
    />
  );
}
