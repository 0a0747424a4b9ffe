import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { Menu } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { useToday } from '../../hooks/useToday';
import { useStrings } from '../../lib/i18n/useStrings';
import { documentStrings } from './strings';

const ENTRIES = [
  { key: 'annualPlan', icon: 'book-open', to: '/annual-plan' },
  { key: 'lessonPlan', icon: 'edit-3', to: '/lesson-plan' },
  { key: 'groupReport', icon: 'clipboard', to: '/group-report' },
  { key: 'library', icon: 'folder', to: '/library' },
  { key: 'additionalPlans', icon: 'layers', to: '/additional-plans' },
  { key: 'requests', icon: 'send', to: '/requests' },
] as const;

export function DocumentsScreen() {
  const t = useStrings(documentStrings);
  return (
    <Screen tab title={t('title')} subtitle={t('subtitle', { year: schoolYearOf(useToday()) })}>
      <Menu strings={documentStrings} entries={ENTRIES} />
    </Screen>
  );
}
