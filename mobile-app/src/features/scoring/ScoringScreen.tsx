import type { ScoreSpot } from '@divit/domain/scoring/entry';
import { placeInYear } from '@divit/domain/scoring/naming';
import { progressOf, resultsOf, type PupilResult } from '@divit/domain/scoring/results';
import { showNumber } from '@divit/domain/text/numbers';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { SummaryBand } from '../../components/Figures';
import { GoneScreen } from '../../components/GoneScreen';
import { LongList } from '../../components/LongList';
import { Screen } from '../../components/Screen';
import { useRecords, useSharedContent } from '../../hooks/useRecords';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useDesk } from '../../providers/session';
import { useRouteAssessment, type ClassAssessment } from '../assessments/useRouteAssessment';
import { CriteriaKey } from './CriteriaKey';
import { NO_SCORE } from './marks';
import { NextSteps } from './NextSteps';
import { NobodyToScore } from './NobodyToScore';
import { ResultRow } from './ResultRow';
import { ScorePad } from './ScorePad';
import { ScoringMenu } from './ScoringMenu';
import { scoringStrings } from './strings';

const ROOM_FOR_BAND_AND_PAD = 700;
// About two rows, each of some twenty figures.
const DRAWN_AHEAD = 220;

function ProgressBand({ results }: { results: readonly PupilResult[] }) {
  const t = useStrings(scoringStrings);
  const language = useLanguage();
  const { done, of, average } = progressOf(results);
  return (
    <SummaryBand
      figures={[
        {
          icon: 'bar-chart-2',
          label: t('average'),
          value: average === null ? NO_SCORE : showNumber(average, language),
        },
        { icon: 'check-circle', label: t('scored'), value: done },
        { icon: 'clock', label: t('waiting'), value: of - done },
      ]}
    />
  );
}

function Scoring({ assessment, schoolClass }: ClassAssessment) {
  const { records } = useDesk().ledger;
  const content = useSharedContent();
  const { height, fontScale } = useWindowDimensions();
  const list = useRef<FlashListRef<PupilResult>>(null);
  const [spot, setSpot] = useState<ScoreSpot | null>(null);

  const results = useRecords((live) => resultsOf(live, assessment));
  const participationTerm = useMemo(
    () =>
      assessment.kind === 'performance'
        ? placeInYear({ records, content }, assessment).termSpan
        : null,
    [records, content, assessment],
  );
  const shared = { assessment, participationTerm };
  const row = results.findIndex(({ pupil }) => pupil.id === spot?.studentId);
  const [result, criterion] = [results[row], spot && assessment.criteriaSnapshot[spot.at]];
  const pad = spot && result && criterion && (
    <ScorePad
      {...shared}
      spot={spot}
      result={result}
      criterion={criterion}
      results={results}
      onMove={setSpot}
    />
  );

  useEffect(() => {
    if (row >= 0) void list.current?.scrollToIndex({ index: row });
  }, [row]);

  return (
    <Screen
      steady
      title={schoolClass.name}
      subtitle={assessment.title}
      scroll={false}
      actions={<ScoringMenu assessment={assessment} pupil={result?.pupil} />}
      footer={
        pad ??
        (results.length > 0 && (
          <NextSteps assessment={assessment} results={results} onOpen={setSpot} />
        ))
      }
    >
      {(!pad || height / fontScale >= ROOM_FOR_BAND_AND_PAD) && <ProgressBand results={results} />}
      <LongList
        ref={list}
        items={results}
        drawDistance={DRAWN_AHEAD}
        keyOf={({ pupil }) => pupil.id}
        keyboardShouldPersistTaps="always"
        header={
          assessment.kind !== 'exam' && <CriteriaKey criteria={assessment.criteriaSnapshot} />
        }
        empty={<NobodyToScore assessment={assessment} />}
        row={(one) => <ResultRow {...one} {...shared} active={one === result} onOpen={setSpot} />}
      />
    </Screen>
  );
}

export function ScoringScreen() {
  const found = useRouteAssessment();
  return found ? <Scoring key={found.assessment.id} {...found} /> : <GoneScreen />;
}
