import type { Day } from '@divit/domain/dates/days';
import { outcomeLine } from '@divit/domain/outcomes/outcome';
import { periodRuns, type ClassVisit } from '@divit/domain/timetable/teachingDay';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Column, Row } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { BRAND } from '../../theme/palette';
import { useWeekOutcomes } from '../plans/useCourseOutcomes';
import { todayStrings } from './strings';

/** One class of the day. Its outcome unfolds, to be copied into the class register. */
export function VisitRow({ schoolClass, periods, day }: ClassVisit & { day: Day }) {
  const t = useStrings(todayStrings);
  const { id, name, subject } = schoolClass;
  const outcomes = useWeekOutcomes(schoolClass, day).map(outcomeLine);
  const [unfolded, setUnfolded] = useState(false);
  const runs = periodRuns(periods);
  const heading = (
    <Words type="strong" ink="onNavy">
      {`${name} · ${subject}`}
    </Words>
  );

  return (
    <Row gap={6} style={styles.visit}>
      <Words type="label" ink="onNavy" center style={styles.periods}>
        {runs.join('\n')}
      </Words>
      {outcomes.length > 0 ? (
        <Tappable
          aria-expanded={unfolded}
          accessibilityHint={t(unfolded ? 'showBrief' : 'showWhole')}
          onPress={() => setUnfolded(!unfolded)}
          style={styles.lesson}
        >
          <Row gap={4}>
            {heading}
            <Glyph name={unfolded ? 'chevron-up' : 'chevron-down'} ink="onNavyMuted" size={15} />
          </Row>
          <Words
            type={unfolded ? 'body' : 'caption'}
            ink="onNavyMuted"
            numberOfLines={unfolded ? undefined : 2}
          >
            {outcomes.join('\n')}
          </Words>
        </Tappable>
      ) : (
        <Column grow>{heading}</Column>
      )}
      <Tappable
        label={t('openHomework', { name, periods: runs.join(', ') })}
        onPress={() => router.push(`/class/${id}?section=homework`)}
        style={styles.homework}
      >
        <Glyph name="check-square" ink="gold" />
        <Words type="caption" ink="onNavy" maxFontSizeMultiplier={1.3}>
          {t('homework')}
        </Words>
      </Tappable>
    </Row>
  );
}

const styles = StyleSheet.create({
  visit: { paddingLeft: 4, borderRadius: 8, backgroundColor: BRAND.tile },
  periods: { minWidth: 32, flexShrink: 0 },
  lesson: { flex: 1, justifyContent: 'center', paddingVertical: 6 },
  homework: {
    minWidth: 56,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderLeftWidth: 2,
    borderColor: BRAND.band,
  },
});
