import type { ItemFinding } from '@divit/domain/inspection/findings';
import { targetNames, type FilePart } from '@divit/domain/inspection/targets';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/fields/CheckRow';
import { useStrings } from '../../lib/i18n/useStrings';
import { themedStyles } from '../../theme/theme';
import { FindingLines } from '../inspection/FindingLines';

type Props = {
  offered: readonly FilePart[];
  chosen: readonly FilePart[];
  findings: Partial<Record<FilePart, ItemFinding[]>>;
  onToggle: (part: FilePart) => void;
};

export function FileParts({ offered, chosen, findings, onToggle }: Props) {
  const styles = useStyles();
  const nameOf = useStrings(targetNames);
  return (
    <Card style={styles.card}>
      {offered.map((part, at) => (
        <View key={part} style={[styles.part, at > 0 && styles.ruled]}>
          <CheckRow
            label={nameOf(part)}
            value={chosen.includes(part)}
            onChange={() => onToggle(part)}
          />
          <FindingLines findings={findings[part]} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: 0, paddingVertical: 0 },
  part: { paddingTop: 2, paddingBottom: 12 },
  ruled: { borderTopWidth: 1, borderTopColor: palette.border },
}));
