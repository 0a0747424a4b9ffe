import type { ItemFinding } from '@divit/domain/inspection/findings';
import { StyleSheet } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Column, Row } from '../../components/Layout';
import { Words } from '../../components/Words';

/** Sits under a `CheckRow`, with its signs under the box and its words under the label. */
export function FindingLines({ findings = [] }: { findings?: readonly ItemFinding[] }) {
  return (
    <Column gap={2}>
      {findings.map(({ text, lacking }) => (
        <Row key={text} top gap={16}>
          <Column style={styles.sign}>
            <Glyph
              name={lacking ? 'alert-circle' : 'check'}
              ink={lacking ? 'warning' : 'success'}
              size={14}
            />
          </Column>
          <Words type="small" ink={lacking ? 'warning' : 'muted'} grow>
            {text}
          </Words>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ sign: { paddingTop: 3, paddingLeft: 4 } });
