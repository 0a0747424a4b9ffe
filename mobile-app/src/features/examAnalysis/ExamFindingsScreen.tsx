import { analyseExam, type ExamFindings, type Success } from '@divit/domain/exams/analysis';
import { bandName, examStrings, questionNames } from '@divit/domain/exams/wording';
import type { Assessment } from '@divit/domain/records/kinds/assessments';
import { resultsOf } from '@divit/domain/scoring/results';
import { router } from 'expo-router';
import { Button } from '../../components/Button';
import { GoneScreen } from '../../components/GoneScreen';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHead } from '../../components/SectionHead';
import { EmptyCard } from '../../components/States';
import { useRecords } from '../../hooks/useRecords';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useRouteAssessment, type ClassAssessment } from '../assessments/useRouteAssessment';
import { openPaper } from '../papers/openPaper';
import { FindingsBand } from './FindingsBand';
import { MeasuresCard } from './MeasuresCard';
import { PercentBars, type PercentBar } from './PercentBars';
import { findingsStrings } from './strings';

function Findings({ exam, findings }: { exam: Assessment; findings: ExamFindings }) {
  const t = useStrings(findingsStrings);
  const rules = useStrings(examStrings);
  const language = useLanguage();
  const { incomplete, reteach, byQuestion, byOutcome, bands } = findings;
  const questionBar = (success: Success): PercentBar => ({
    ...success,
    label: questionNames(success, language),
  });
  const outcomeBar = (success: Success): PercentBar =>
    success.outcome
      ? { ...success, label: success.outcome, note: questionNames(success, language) }
      : questionBar(success);

  return (
    <>
      <FindingsBand findings={findings} />
      {incomplete > 0 && <Notice tone="warning" text={t('incomplete', { count: incomplete })} />}
      {byQuestion.some(({ outcome }) => !outcome) && (
        <Notice
          tone="warning"
          text={t('missingOutcomes')}
          onPress={() => router.push(`/assessment/edit?id=${exam.id}`)}
        />
      )}
      <SectionHead title={t('reteach')} />
      {reteach.length > 0 ? (
        <PercentBars bars={reteach.map(outcomeBar)} />
      ) : (
        <Notice tone="success" text={t('nothingWeak')} />
      )}
      <MeasuresCard exam={exam} findings={findings} />
      <SectionHead title={t('byQuestion')} hint={rules('questionRule')} />
      <PercentBars bars={byQuestion.map(questionBar)} />
      {byOutcome.length > 0 && (
        <>
          <SectionHead title={t('byOutcome')} hint={rules('outcomeRule')} />
          <PercentBars bars={byOutcome.map(outcomeBar)} />
        </>
      )}
      <SectionHead title={t('bands')} />
      <PercentBars
        bars={bands.map((band) => ({
          label: bandName(band, language),
          note: t('students', { count: band.count }),
          percent: band.percent,
        }))}
      />
    </>
  );
}

function Analysis({ assessment: exam, schoolClass }: ClassAssessment) {
  const t = useStrings(findingsStrings);
  const findings = useRecords((records) =>
    analyseExam(exam.criteriaSnapshot, resultsOf(records, exam), schoolClass),
  );
  const print = () => openPaper('examAnalysis', { classId: exam.classId, assessmentId: exam.id });
  const enterScores = () => router.dismissTo(`/assessment/${exam.id}`);
  return (
    <Screen
      title={t('title')}
      subtitle={`${schoolClass.name} · ${exam.title}`}
      footer={<Button icon="printer" label={t('print')} onPress={print} />}
    >
      {findings.sitters > 0 ? (
        <Findings exam={exam} findings={findings} />
      ) : (
        <EmptyCard
          icon="bar-chart-2"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ icon: 'edit-3', label: t('enterScores'), onPress: enterScores }}
        />
      )}
    </Screen>
  );
}

export function ExamFindingsScreen() {
  const found = useRouteAssessment();
  return found?.assessment.kind === 'exam' ? <Analysis {...found} /> : <GoneScreen />;
}
