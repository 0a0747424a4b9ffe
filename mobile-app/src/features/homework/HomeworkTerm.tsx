import { classHomework, missedMost, type HomeworkStanding } from '@divit/domain/homework/tally';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { Card } from '../../components/Card';
import { ClassTermPills, useClassTerm } from '../../components/ClassTermPills';
import { Column } from '../../components/Layout';
import { LongList } from '../../components/LongList';
import { Notice } from '../../components/Notice';
import { PupilLine } from '../../components/PupilLine';
import { SectionBar } from '../../components/SectionBar';
import { SectionHead } from '../../components/SectionHead';
import { EmptyCard } from '../../components/States';
import { useRecords } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { openPaper } from '../papers/openPaper';
import { MarkCount, StandingCard } from './StandingCard';
import { homeworkStrings } from './strings';
import { TallyBand } from './TallyBand';

function MissedMost({ standings }: { standings: HomeworkStanding[] }) {
  const t = useStrings(homeworkStrings);
  const behind = missedMost(standings);
  if (behind.length === 0) return <Notice tone="success" text={t('nobodyMissed')} />;
  return (
    <Column gap={8} role="group" aria-label={t('missedMost')}>
      <SectionHead title={t('missedMost')} />
      <Card>
        {behind.map(({ pupil, tally }) => (
          <PupilLine
            key={pupil.id}
            pupil={pupil}
            badge={<MarkCount status="missing" count={tally.missing} />}
          />
        ))}
      </Card>
    </Column>
  );
}

type Props = { schoolClass: SchoolClass; onShowWeek: () => void };

export function HomeworkTerm({ schoolClass, onShowWeek }: Props) {
  const t = useStrings(homeworkStrings);
  const classId = schoolClass.id;
  const chosen = useClassTerm(schoolClass);
  const { assignments, total, standings } = useRecords((records) =>
    classHomework(records, classId, chosen.span),
  );

  return (
    <>
      <LongList
        items={assignments > 0 ? standings : []}
        keyOf={({ pupil }) => pupil.id}
        row={(standing) => <StandingCard {...standing} />}
        empty={
          <EmptyCard
            icon="bar-chart-2"
            title={t('emptyTermTitle')}
            message={t('emptyTermMessage')}
          />
        }
        header={
          <>
            <ClassTermPills {...chosen} />
            {assignments > 0 && (
              <>
                <TallyBand tally={total} />
                <MissedMost standings={standings} />
                <SectionHead
                  title={t('wholeClass')}
                  hint={t('assignments', { count: assignments })}
                />
              </>
            )}
          </>
        }
      />
      <SectionBar
        main={{ icon: 'chevron-left', label: t('backToWeek'), onPress: onShowWeek }}
        others={[
          {
            icon: 'printer',
            label: t('printTotals'),
            onPress: () => openPaper('homeworkSummary', { classId, term: chosen.term }),
          },
        ]}
      />
    </>
  );
}
