import { defineStrings } from '@divit/domain/i18n/strings';
import { router } from 'expo-router';
import { useStrings } from '../lib/i18n/useStrings';
import { Scroller } from './Screen';
import { EmptyCard } from './States';

const strings = defineStrings('noStudents', {
  en: {
    title: 'No students yet',
    message: 'This section needs the class’s students first.',
    action: 'Add students',
  },
  tr: {
    title: 'Henüz öğrenci yok',
    message: 'Bu bölüm için önce sınıfın öğrencilerini ekleyin.',
    action: 'Öğrenci ekle',
  },
});

/** The empty state of any class section that has nothing to show without students. */
export function NoStudentsCard() {
  const t = useStrings(strings);
  const action = { label: t('action'), onPress: () => router.setParams({ section: 'students' }) };
  return (
    <Scroller>
      <EmptyCard icon="users" title={t('title')} message={t('message')} action={action} />
    </Scroller>
  );
}
