import { courseKey } from '@divit/domain/outcomes/courses';
import { useStrings } from '../../lib/i18n/useStrings';
import { PreviewAndSend } from '../papers/PreviewAndSend';
import { PlanBrowser } from './PlanBrowser';
import { PlanFrame } from './PlanFrame';
import { PlanMenu } from './PlanMenu';
import { planStrings } from './strings';

export function AnnualPlanScreen() {
  const t = useStrings(planStrings);
  return (
    <PlanFrame
      title={t('title')}
      subtitle={(year) => t('subtitle', { year })}
      actions={(plan) => <PlanMenu {...plan} />}
      footer={({ course, year }) => (
        <PreviewAndSend form="annualPlan" params={{ ...course, academicYear: year }} />
      )}
    >
      {(plan) => <PlanBrowser key={courseKey(plan.course)} {...plan} />}
    </PlanFrame>
  );
}
