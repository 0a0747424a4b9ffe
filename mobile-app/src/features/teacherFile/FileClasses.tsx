import { nameAmong } from '@divit/domain/inspection/findings';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/fields/CheckRow';
import { Row } from '../../components/Layout';
import { SectionHead } from '../../components/SectionHead';
import { useStrings } from '../../lib/i18n/useStrings';
import { teacherFileStrings } from './strings';

type Props = {
  classes: readonly SchoolClass[];
  leftOut: readonly string[];
  onToggle: (classId: string) => void;
};

export function FileClasses({ classes, leftOut, onToggle }: Props) {
  const t = useStrings(teacherFileStrings);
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
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 4 }, choice: { width: '50%' } });
