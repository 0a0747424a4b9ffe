import { outcomeLine } from '@divit/domain/outcomes/outcome';
import { plannedHours } from '@divit/domain/plans/ownPlan';
import { taughtIn, wordingsOf, type PlanWeek } from '@divit/domain/plans/schedule';
import { continuationNote } from '@divit/domain/plans/weekWords';
import { SummaryBand } from '../../components/Figures';
import { Glyph } from '../../components/Glyph';
import { Column, Row } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useRecords } from '../../hooks/useRecords';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import type { ShownPlan } from './PlanFrame';
import { planStrings } from './strings';
import { weekChoice } from './weekChoice';

function WeekGlance({ week, onPress }: { week: PlanWeek; onPress: () => void }) {
  const [t, common, language] = [useStrings(planStrings), useStrings(commonStrings), useLanguage()];
  const { label, hint } = weekChoice(week, language);
  const [leading, ...others] = taughtIn(week);
  return (
    <Tappable accessibilityHint={t('showWeek')} onPress={onPress}>
      <Row>
        <Column gap={2} grow>
          <Words type="label" ink="gold">
            {[common('thisWeek'), label, hint].join(' · ')}
          </Words>
          <Words type="strong" ink="onNavy" numberOfLines={3}>
            {leading ? outcomeLine(leading) : continuationNote(week, language)}
          </Words>
          {others.length > 0 && (
            <Words type="small" ink="onNavyMuted">
              {t('moreOutcomes', { count: others.length })}
            </Words>
          )}
        </Column>
        <Glyph name="arrow-down-circle" ink="gold" size={22} />
      </Row>
    </Tappable>
  );
}

type Props = ShownPlan & { thisWeek: PlanWeek | undefined; onShowWeek: () => void };

/** This week at a glance, which leads to its place in the list, and the year in figures. */
export function PlanSummary({ course, year, schedule, thisWeek, onShowWeek }: Props) {
  const t = useStrings(planStrings);
  const hours = useRecords((records) => plannedHours(records, course, year));
  const { outcomes, weeks } = schedule;
  return (
    <SummaryBand
      figures={[
        { label: t('outcomes'), value: outcomes.length },
        { label: t('units'), value: wordingsOf(outcomes, 'unit').length || '–' },
        { label: t('weeks'), value: weeks.length },
        { label: t('totalHours'), value: hours ? hours * weeks.length : '–' },
      ]}
    >
      {thisWeek && <WeekGlance week={thisWeek} onPress={onShowWeek} />}
    </SummaryBand>
  );
}
