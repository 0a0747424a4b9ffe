import { showSpan } from '@divit/domain/dates/dayNames';
import { distinct } from '@divit/domain/lists';
import { taughtIn, wordingsOf, type PlanWeek } from '@divit/domain/plans/schedule';
import { SummaryBand } from '../../components/Figures';
import { Words } from '../../components/Words';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { planStrings } from '../plans/strings';
import { lessonPlanStrings } from './strings';

export function TermOverview({ weeks }: { weeks: readonly PlanWeek[] }) {
  const [t, names, language] = [
    useStrings(lessonPlanStrings),
    useStrings(planStrings),
    useLanguage(),
  ];
  const outcomes = distinct(weeks.flatMap(taughtIn));
  const [from, to] = [weeks[0]?.dates?.from, weeks.at(-1)?.dates?.to];
  return (
    <SummaryBand
      figures={[
        { label: names('weeks'), value: weeks.length },
        { label: names('outcomes'), value: outcomes.length },
        { label: names('units'), value: wordingsOf(outcomes, 'unit').length || '–' },
      ]}
    >
      {!!from && !!to && (
        <Words type="label" ink="gold">
          {showSpan({ from, to }, language)}
        </Words>
      )}
      <Words type="cardTitle" ink="onNavy">
        {t('termPlans', { count: weeks.length })}
      </Words>
    </SummaryBand>
  );
}
