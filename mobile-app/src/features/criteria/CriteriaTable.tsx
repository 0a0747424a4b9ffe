import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Words } from '../../components/Words';

type Props = { criteria: readonly { id: string; label: string; maxScore: number | string }[] };

/** Criteria with their maxima, to read. */
export function CriteriaTable({ criteria }: Props) {
  return (
    <Card>
      {criteria.map(({ id, label, maxScore }, index) => (
        <Row key={id} top accessible>
          <Words ink="muted" style={styles.figure}>
            {index + 1}
          </Words>
          <Words grow>{label}</Words>
          <Words type="strong" ink="action" style={styles.figure}>
            {maxScore}
          </Words>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { minWidth: 20, flexShrink: 0, textAlign: 'right' } });
