import type { Criterion } from '@divit/domain/records/kinds/criteriaSets';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Layout';
import { Words } from '../../components/Words';

/** Says which criterion each number over the students' points stands for. */
export function CriteriaKey({ criteria }: { criteria: readonly Criterion[] }) {
  return (
    <Row gap={2} wrap style={styles.key}>
      {criteria.map(({ id, label, maxScore }, index) => (
        <Row key={id} gap={4} top accessible style={styles.entry}>
          <Words type="caption" ink="action" style={styles.number}>
            {index + 1}
          </Words>
          <Words type="caption" ink="muted">{`${label} (${maxScore})`}</Words>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  key: { paddingHorizontal: 4 },
  entry: { maxWidth: '100%', paddingRight: 10 },
  number: { flexShrink: 0 },
});
