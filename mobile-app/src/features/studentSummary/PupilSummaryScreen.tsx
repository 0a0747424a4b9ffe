import { completionPercent } from '@divit/domain/homework/tally';
import { showPlusMinus } from '@divit/domain/participation/totals';
import { standingOf } from '@divit/domain/pupils/standing';
import { standingStrings } from '@divit/domain/pupils/standingStrings';
import { showPercent } from '@divit/domain/text/numbers';
import { useLocalSearchParams } from 'expo-router';
import { Button } from '../../components/Button';
import { SummaryBand } from '../../components/Figures';
import { GoneScreen } from '../../components/GoneScreen';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useRecords } from '../../hooks/useRecords';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { openPaper } from '../papers/openPaper';
import { HomeworkStandingCard, InterviewsHeldCard, ResultsCard } from './StandingCards';
import { summaryStrings } from './strings';

export function PupilSummaryScreen() {
  const [t, label, common] = [
    useStrings(summaryStrings),
    useStrings(standingStrings),
    useStrings(commonStrings),
  ];
  const language = useLanguage();
  const { studentId = '' } = useLocalSearchParams<{ studentId?: string }>();
  const pupil = useRecords((records) => records.get('students', studentId));
  const schoolClass = useRecords((records) => pupil && records.get('classes', pupil.classId));
  const standing = useRecords((records) => pupil && standingOf(records, pupil));
  if (!pupil || !schoolClass || !standing) return <GoneScreen />;

  const { classId, number } = pupil;
  const completion = completionPercent(standing.homework);

  return (
    <Screen
      title={pupil.fullName}
      subtitle={t('subtitle', { schoolClass: schoolClass.name, number })}
      footer={
        <Row wrap>
          <Button
            grow
            icon="printer"
            label={common('print')}
            onPress={() => openPaper('studentSummary', { classId, studentId })}
          />
          <Button
            grow
            look="secondary"
            label={t('printClass')}
            onPress={() => openPaper('studentSummary', { classId })}
          />
        </Row>
      }
    >
      <SummaryBand
        figures={[
          {
            icon: 'check-square',
            label: label('homework'),
            value: completion === null ? '–' : showPercent(completion, language),
          },
          {
            icon: 'star',
            label: label('participation'),
            value: showPlusMinus(standing.participation),
          },
        ]}
      />
      <HomeworkStandingCard {...standing} />
      <ResultsCard {...standing} />
      <InterviewsHeldCard {...standing} />
    </Screen>
  );
}
