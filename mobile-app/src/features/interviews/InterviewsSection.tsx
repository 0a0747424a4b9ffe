import { showDay } from '@divit/domain/dates/dayNames';
import {
  interviewModeName,
  interviewsOfClass,
  type PupilInterview,
} from '@divit/domain/pupils/interviews';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { router } from 'expo-router';
import { Badge } from '../../components/Badge';
import { Button, GlyphButton } from '../../components/Button';
import { Row, Column } from '../../components/Layout';
import { LongList } from '../../components/LongList';
import { NoStudentsCard } from '../../components/NoStudentsCard';
import { pupilLabel, PupilLine } from '../../components/PupilLine';
import { SectionBar } from '../../components/SectionBar';
import { SplitCard } from '../../components/SplitCard';
import { EmptyCard } from '../../components/States';
import { useRecords } from '../../hooks/useRecords';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { openPaper } from '../papers/openPaper';
import { interviewStrings } from './strings';

function InterviewCard({
  interview: { id, pupil, date, topic, mode, followUpDate },
}: {
  interview: PupilInterview;
}) {
  const t = useStrings(interviewStrings);
  const { classId } = pupil;
  const name = `${pupilLabel(pupil)}, ${topic}`;
  return (
    <SplitCard
      dense

      onPress={() => router.push(`/interview?classId=${classId}&id=${id}`)}
      beside={
        <GlyphButton
          icon="printer"
          label={t('print', { name })}
          onPress={() => openPaper('interviewForm', { classId, interviewId: id })}
        />
      }
    >
      <Column gap={6} grow>
        <PupilLine pupil={pupil} hint={topic} />
        <Row gap={4} wrap>
          <Badge
            tone="neutral"
            text={`${showDay(date)} · ${interviewModeName(mode, useLanguage())}`}
          />
          {followUpDate !== null && (
            <Badge icon="clock" text={t('followUpOn', { date: showDay(followUpDate) })} />
          )}
        </Row>
      </Column>
    </SplitCard>
  );
}

export function InterviewsSection({ schoolClass: { id: classId } }: { schoolClass: SchoolClass }) {
  const t = useStrings(interviewStrings);
  const hasStudents = useRecords((records) => records.under('students', classId).length > 0);
  const interviews = useRecords((records) => interviewsOfClass(records, classId).reverse());
  if (!hasStudents) return <NoStudentsCard />;

  const add = { label: t('add'), onPress: () => router.push(`/interview?classId=${classId}`) };
  const blank = {
    label: t('blank'),
    onPress: () => openPaper('interviewForm', { classId, blank: true }),
  };
  return (
    <>
      <LongList
        items={interviews}
        keyOf={({ id }) => id}
        row={(interview) => <InterviewCard interview={interview} />}
        empty={
          <EmptyCard
            icon="message-square"
            title={t('none')}
            message={t('noneMessage')}
            action={add}
          >
            <Button look="secondary" icon="printer" {...blank} />
          </EmptyCard>
        }
      />
      {interviews.length > 0 && (
        <SectionBar main={{ ...add, icon: 'plus' }} others={[{ ...blank, icon: 'printer' }]} />
      )}
    </>
  );
}
