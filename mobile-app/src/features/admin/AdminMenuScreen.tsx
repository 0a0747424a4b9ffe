import { Menu } from '../../components/Menu';
import { useStrings } from '../../lib/i18n/useStrings';
import { SharedContentScreen } from './SharedContentScreen';
import { adminStrings } from './strings';

const ENTRIES = [
  { key: 'reports', icon: 'flag', to: '/admin/reports' },
  { key: 'outcomes', icon: 'book-open', to: '/admin/outcomes' },
  { key: 'templates', icon: 'clipboard', to: '/admin/templates' },
  { key: 'library', icon: 'folder', to: '/admin/library' },
  { key: 'calendar', icon: 'calendar', to: '/admin/calendar' },
  { key: 'inspection', icon: 'check-square', to: '/admin/inspection' },
  { key: 'criteria', icon: 'sliders', to: '/admin/criteria-sets' },
] as const;

export function AdminMenuScreen() {
  const t = useStrings(adminStrings);
  return (
    <SharedContentScreen title={t('title')} subtitle={t('subtitle')}>
      <Menu strings={adminStrings} entries={ENTRIES} />
    </SharedContentScreen>
  );
}
