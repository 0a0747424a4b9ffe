import { taughtIn, type PlanWeek } from '@divit/domain/plans/schedule';
import { continuationNote } from '@divit/domain/plans/weekWords';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { GlyphButton } from '../../components/Button';
import { ChoiceDialog } from '../../components/fields/SelectField';
import { SummaryBand } from '../../components/Figures';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { OutcomeCard } from '../plans/OutcomeCard';
import { weekChoice } from '../plans/weekChoice';
import { lessonPlanStrings } from './strings';

// A language course can have dozens in a week, which would bury her methods below them.
const OUTCOMES_SHOWN = 4;

type Props = { weeks: readonly PlanWeek[]; week: PlanWeek; onChange: (number: number) => void };

/** Steps through teaching weeks only, so a holiday can never be planned. */
function TeachingWeekPicker({ weeks, week, onChange }: Props) {
  const t = useStrings(commonStrings);
  const language = useLanguage();
  const [choosing, setChoosing] = useState(false);
  const { value: number, label, hint } = weekChoice(week, language);
  return (
    <SummaryBand>
      <Row gap={0}>
        <GlyphButton
          look="onNavy"
          icon="chevron-left"
          label={t('previousWeek')}
          disabled={number === 1}
          onPress={() => onChange(number - 1)}
        />
        <Tappable
          label={`${t('chooseWeek')}: ${label} ${hint}`}
          onPress={() => setChoosing(true)}
          style={styles.week}
        >
          <Words type="section" ink="onNavy" center>
            {label}
          </Words>
          {!!hint && (
            <Words type="label" ink="gold" center>
              {hint}
            </Words>
          )}
        </Tappable>
        <GlyphButton
          look="onNavy"
          icon="chevron-right"
          label={t('nextWeek')}
          disabled={number === weeks.length}
          onPress={() => onChange(number + 1)}
        />
      </Row>
      {choosing && (
        <ChoiceDialog
          label={t('chooseWeek')}
          choices={weeks.map((one) => weekChoice(one, language))}
          value={number}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </SummaryBand>
  );
}

export function LessonWeek(props: Props) {
  const t = useStrings(lessonPlanStrings);
  const language = useLanguage();
  const { week } = props;
  const taught = taughtIn(week);
  return (
    <Column gap={8}>
      <TeachingWeekPicker {...props} />
      {taught.length === 0 && <Notice tone="neutral" text={continuationNote(week, language)} />}
      {taught.slice(0, OUTCOMES_SHOWN).map((outcome) => (
        <OutcomeCard
          key={outcome.key}
          outcome={outcome}
          badges={
            outcome.first < week.number && (
              <Badge tone="neutral" icon="corner-down-right" text={t('continues')} />
            )
          }
        />
      ))}
      {taught.length > OUTCOMES_SHOWN && (
        <Notice tone="neutral" text={t('moreInPlan', { count: taught.length - OUTCOMES_SHOWN })} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ week: { flex: 1, justifyContent: 'center' } });
