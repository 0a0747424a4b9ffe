import type { Assessment } from '@divit/domain/records/kinds/assessments';
import { router } from 'expo-router';
import { EmptyCard } from '../../components/States';
import { useStrings } from '../../lib/i18n/useStrings';
import { scoringStrings } from './strings';

export function NobodyToScore({
  assessment: { id, classId, participants },
}: {
  assessment: Assessment;
}) {
  const t = useStrings(scoringStrings);
  const choose = {
    label: t('chooseStudents'),
    onPress: () => router.push(`/assessment/edit?id=${id}`),
  };
  const add = {
    label: t('addStudents'),
    onPress: () => router.dismissTo(`/class/${classId}?section=students`),
  };
  return (
    <EmptyCard
      icon="users"
      title={t('nobodyTitle')}
      message={t(participants ? 'nobodyChosen' : 'nobodyInClass')}
      action={participants ? choose : add}
    />
  );
}
