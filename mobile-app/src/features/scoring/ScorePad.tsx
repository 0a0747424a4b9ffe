import type { DaySpan } from '@divit/domain/dates/days';
import { criterionName } from '@divit/domain/scoring/criterionNames';
import { sameCriterionOfNext, spotAfter, type ScoreSpot } from '@divit/domain/scoring/entry';
import type { PupilResult } from '@divit/domain/scoring/results';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { FieldFault } from '../../components/fields/Field';
import { Column, Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { CriteriaStrip } from './CriteriaStrip';
import { PadHead } from './PadHead';
import { PadKeys, type PadCommand } from './PadKeys';
import { ScoreBox } from './ScoreBox';
import { scoringStrings } from './strings';
import { useScoreEntry, type EntryTarget } from './useScoreEntry';
import { useSteadyHandler } from './useSteadyHandler';

// With very large text, or on a phone held sideways, the pad scrolls within this much of the window.
const MOST_OF_WINDOW = 0.62;

type Props = EntryTarget & {
  results: readonly PupilResult[];
  participationTerm: DaySpan | null;
  /** Null closes the pad. */
  onMove: (spot: ScoreSpot | null) => void;
};

export function ScorePad({ results, participationTerm, onMove, ...target }: Props) {
  const t = useStrings(scoringStrings);
  const maxHeight = useWindowDimensions().height * MOST_OF_WINDOW;
  const { assessment, spot, result, criterion } = target;
  const criteria = assessment.criteriaSnapshot;
  const name = criterionName(assessment.kind, criterion, useLanguage());
  const max = criterion.maxScore;
  const entry = useScoreEntry(target);
  const mark = result.score?.mark ?? null;

  const lastOfStudent = { ...spot, at: criteria.length - 1 };
  const following = spotAfter(mark ? lastOfStudent : spot, results, criteria);
  const below = sameCriterionOfNext(spot, results);

  function next() {
    if (!entry.fault) onMove(following);
  }
  function giveMaximum() {
    entry.type(String(max));
    onMove(spotAfter(spot, results, criteria));
  }

  const onDigit = useSteadyHandler(entry.addDigit);
  const onChoose = useSteadyHandler((at: number) => onMove({ ...spot, at }));
  const onCommand = useSteadyHandler((command: PadCommand) => {
    if (command === 'next') next();
    else if (command === 'absent' || command === 'cheated') entry.toggleMark(command);
    else entry[command]();
    // It stays on the student, so that a double tap cannot score two.
    if (command === 'fullMarks') onMove(lastOfStudent);
  });

  return (
    <>
      <PadHead
        result={result}
        participationTerm={participationTerm}
        onSkip={below ? () => onMove(below) : undefined}
        onClose={() => onMove(null)}
      />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="always"
        style={{ maxHeight }}
        contentContainerStyle={styles.pad}
      >
        <CriteriaStrip
          assessment={assessment}
          score={result.score}
          at={spot.at}
          onChoose={onChoose}
        />
        <Column gap={2}>
          <Row gap={6}>
            <Words type="strong" grow numberOfLines={3} aria-live="polite">
              {name}
            </Words>
            <ScoreBox
              label={t('scoreFor', { criterion: name, max })}
              spot={spot}
              entry={entry}
              onNext={next}
            />
            <Button
              look="secondary"
              label={t('giveMaximum', { max })}

              onPress={giveMaximum}
            />
          </Row>
          {!!entry.fault && <FieldFault text={entry.fault} />}
        </Column>
        <PadKeys mark={mark} last={following === null} onDigit={onDigit} onCommand={onCommand} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ pad: { gap: 8 } });
