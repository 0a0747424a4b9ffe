import type { QueuedReport } from '@divit/domain/forum/report';
import { router } from 'expo-router';
import { Menu } from '../../components/Menu';
import { Notice } from '../../components/Notice';
import { usePagedQuery } from '../../hooks/useServerQuery';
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
  const reports = usePagedQuery<QueuedReport>('/admin/reports', { staleTime: 0 });
  const count = new Set(reports.data?.map(({ post }) => post.id)).size;
  return (
    <SharedContentScreen title={t('title')} subtitle={t('subtitle')}>
      {count > 0 && (
        <Notice
          tone="warning"
          icon="flag"
          text={t('waiting', { count })}
          onPress={() => router.push('/admin/reports')}
        />
      )}
      <Menu strings={adminStrings} entries={ENTRIES} />
    </SharedContentScreen>
  );
}
