import { resizeKey, USUAL_QUESTION_COUNT } from '@divit/domain/exams/examKey';
import { ASSESSMENT_KINDS } from '@divit/domain/records/kinds/assessments';
import {
  draftOfAssessment,
  lastUsedSetId,
  type AssessmentDraft,
} from '@divit/domain/scoring/assessmentDraft';
import { withTypedMaxima } from '@divit/domain/scoring/criteria';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { GoneScreen } from '../../components/GoneScreen';
import { useToday } from '../../hooks/useToday';
import { useDesk, useServices } from '../../providers/session';
import { useUsableSets } from '../criteria/useUsableSets';
import { DraftScreen } from './DraftScreen';
import { useSuggestedTitle } from './useSuggestedTitle';

type Params = { classId?: string; kind?: string; copyOf?: string };

/** Starts an assessment of a `kind` in a class, or from a `copyOf` another. */
export function NewAssessmentScreen() {
  const { classId = '', kind: kindAsked, copyOf = '' } = useLocalSearchParams<Params>();
  const { ledger, save } = useDesk();
  const { newId } = useServices();
  const [sets, date, suggest] = [useUsableSets(), useToday(), useSuggestedTitle()];

  function startingPoint(): Omit<
    AssessmentDraft,
    'id' | 'title' | 'date' | 'wholeClass' | 'chosen'
  > {
    const original = ledger.records.get('assessments', copyOf);
    if (original) return draftOfAssessment(original);
    const kind = ASSESSMENT_KINDS.find((known) => known === kindAsked) ?? 'performance';
    if (kind === 'exam')
      return { classId, kind, criteriaSetId: null, criteria: resizeKey([], USUAL_QUESTION_COUNT) };
    const lastUsed = lastUsedSetId(ledger.records, kind);
    const set = sets.find(({ id }) => id === lastUsed);
    return {
      classId,
      kind,
      criteriaSetId: set?.id ?? null,
      criteria: withTypedMaxima(set?.criteria ?? []),
    };
  }

  const [initial] = useState(() => {
    const draft = { ...startingPoint(), id: newId(), date, wholeClass: true, chosen: [] };
    return ledger.records.get('classes', draft.classId) && { ...draft, title: suggest(draft) };
  });
  if (!initial) return <GoneScreen />;

  return (
    <DraftScreen
      purpose={copyOf ? 'copy' : 'new'}
      initial={initial}
      onSave={(data) => save({ kind: 'assessments', op: 'create', data })}
      onSaved={() => router.replace(`/assessment/${initial.id}`)}
    />
  );
}
