import { router, useLocalSearchParams } from 'expo-router';
import { SectionTabs } from '../../components/Choices';
import { GoneScreen } from '../../components/GoneScreen';
import { Screen } from '../../components/Screen';
import { useRecords } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { ClassMenu } from './ClassMenu';
import { CLASS_SECTIONS, sectionStrings } from './sections';

export function ClassDetailScreen() {
  const t = useStrings(sectionStrings);
  const { classId, section } = useLocalSearchParams<{ classId: string; section?: string }>();
  const schoolClass = useRecords((records) => records.get('classes', classId));
  if (!schoolClass) return <GoneScreen />;

  const shown = CLASS_SECTIONS.find(({ key }) => key === section) ?? CLASS_SECTIONS[0];
  return (
    <Screen
      wide
      steady
      scroll={false}
      actions={<ClassMenu schoolClass={schoolClass} />}
      title={schoolClass.name}
      subtitle={`${schoolClass.subject} · ${schoolClass.academicYear}`}
    >
      <SectionTabs
        label={t('sections')}
        choices={CLASS_SECTIONS.map(({ key }) => ({ value: key, label: t(key) }))}
        value={shown.key}
        onChange={(chosen) => router.setParams({ section: chosen })}
      />
      <shown.Section key={schoolClass.id} schoolClass={schoolClass} />
    </Screen>
  );
}
