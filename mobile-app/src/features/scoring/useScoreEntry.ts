import type { Assessment } from '@divit/domain/records/kinds/assessments';
import type { Score, ScoreMark } from '@divit/domain/records/kinds/scores';
import type { Criterion } from '@divit/domain/records/kinds/criteriaSets';
import {
  afterTyping,
  backTo,
  fullMarks,
  typingFault,
  type ScorePatch,
  type ScoreSpot,
} from '@divit/domain/scoring/entry';
import { pointsOf, type PupilResult } from '@divit/domain/scoring/results';
import { useState } from 'react';
import { pupilLabel } from '../../components/PupilLine';
import { useQuickSave } from '../../hooks/useAction';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { scoringStrings } from './strings';

// One more than any score has, so that 1000 is refused and not taken for 100.
const MOST_TYPED = 4;

export type EntryTarget = {
  assessment: Assessment;
  spot: ScoreSpot;
  result: PupilResult;
  criterion: Criterion;
};

/** What she has typed since she came to a spot, and the score that she found there. */
type Typing = { spot: ScoreSpot; text: string; before: Score | undefined };

/** Entering the score at one spot. Every key is stored as it is pressed, so there is nothing to save. */
export function useScoreEntry({
  assessment,
  spot,
  result: { pupil, score },
  criterion,
}: EntryTarget) {
  const t = useStrings(scoringStrings);
  const language = useLanguage();
  const { toast } = useOverlays();
  const quickSave = useQuickSave();
  const [lastTyping, setTyping] = useState<Typing | null>(null);
  const typing = lastTyping?.spot === spot ? lastTyping : null;
  const criteria = assessment.criteriaSnapshot;

  async function store(patch: ScorePatch): Promise<boolean> {
    const data = { ...patch, assessmentId: assessment.id, studentId: pupil.id };
    const saved = await quickSave({ kind: 'scores', op: 'put', data });
    if (!saved) setTyping(null);
    return saved;
  }

  function type(text: string) {
    if (text.length > MOST_TYPED) return;
    const before = typing ? typing.before : score;
    setTyping(text === '' ? null : { spot, text, before });
    void store(afterTyping(text, criterion, before));
  }

  async function replaceAll(patch: ScorePatch, news: 'fullMarksGiven' | 'cleared') {
    setTyping(null);
    const hadPoints = Object.keys(score?.values ?? {}).length > 0;
    if ((await store(patch)) && hadPoints) {
      toast({
        text: t(news, { name: pupilLabel(pupil) }),
        onUndo: () => void store(backTo(score, criteria)),
      });
    }
  }

  return {
    text: typing?.text ?? String(pointsOf(score, criterion.id) ?? ''),
    /** Until she types, the next digit replaces what is shown. */
    untouched: typing === null,
    fault: typing ? typingFault(typing.text, criterion)?.(language) : undefined,
    type,
    addDigit: (digit: string) => type((typing?.text ?? '') + digit),
    backspace: () => type(typing?.text.slice(0, -1) ?? ''),
    fullMarks: () => void replaceAll(fullMarks(criteria), 'fullMarksGiven'),
    clear: () => void replaceAll(backTo(undefined, criteria), 'cleared'),
    toggleMark(mark: ScoreMark) {
      setTyping(null);
      void store({ values: {}, mark: score?.mark === mark ? null : mark });
    },
  };
}

export type ScoreEntry = ReturnType<typeof useScoreEntry>;
