import type { SchoolYear } from '@divit/domain/dates/schoolYear';
import type { FileChoice } from '@divit/domain/inspection/fileChoice';
import { nameAmong } from '@divit/domain/inspection/findings';
import { draftedTerms } from '@divit/domain/inspection/holdings';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/fields/CheckRow';
import { SelectField } from '../../components/fields/SelectField';
import { Row } from '../../components/Layout';
import { SectionHead } from '../../components/SectionHead';
import { useRecords } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { teacherFileStrings } from './strings';

type Props = Pick<FileChoice, 'meetingClassId'> & {
  year: SchoolYear;
  classes: readonly SchoolClass[];
  leftOut: readonly string[];
  onToggle: (classId: string) => void;
  onMeetingClass: (classId: string) => void;
};

export function FileClasses({
  year,
  classes,
  leftOut,
  meetingClassId,
  onToggle,
  onMeetingClass,
}: Props) {
  const t = useStrings(teacherFileStrings);
  const hasClassMinutes = useRecords((records) =>
    (['classBoard', 'parents'] as const).some((type) => draftedTerms(records, type, year).length),
  );
  const choices = classes.map((one) => ({ value: one.id, label: nameAmong(classes, one) }));
  if (choices.length === 0) return null;

  return (
    <>
      <SectionHead title={t('classes')} />
      <Card style={styles.card}>
        <Row wrap gap={0}>
          {choices.map(({ value, label }) => (
            <View key={value} style={styles.choice}>
              <CheckRow
                label={label}
                value={!leftOut.includes(value)}
                onChange={() => onToggle(value)}
              />
            </View>
          ))}
        </Row>
      </Card>
      {hasClassMinutes && choices.length > 1 && (
        <SelectField
          label={t('meetingClass')}
          hint={t('meetingClassHint')}
          choices={choices}
          value={meetingClassId}
          onChange={onMeetingClass}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 4 }, choice: { width: '50%' } });
