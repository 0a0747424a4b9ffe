import type { RoomSide } from '@divit/domain/records/kinds/seatingPlans';
import { fromTheLeft, landmarkStrings } from '@divit/domain/seating/landmarks';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Glyph } from '../../components/Glyph';
import { Column, Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { BRAND } from '../../theme/palette';

const WALLS = [
  { name: 'window', icon: 'sun' },
  { name: 'door', icon: 'log-in' },
] as const;

/** The board between the two walls, and the teacher's desk on the windows' side. */
export function RoomFront({ doorSide }: { doorSide: RoomSide }) {
  const t = useStrings(landmarkStrings);
  const [left, right] = fromTheLeft(doorSide, WALLS).map(({ name, icon }) => (
    <Row key={name} gap={4}>
      <Glyph name={icon} size={13} />
      <Words type="caption" ink="muted">
        {t(name)}
      </Words>
    </Row>
  ));
  return (
    <Column gap={6}>
      <Row wrap>
        {left}
        <View style={styles.board}>
          <Words type="caption" ink="onNavy" center>
            {t('board')}
          </Words>
        </View>
        {right}
      </Row>
      <Row style={doorSide === 'left' && styles.atRight}>
        <Badge tone="neutral" text={t('teacherDesk')} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, padding: 4, borderRadius: 6, backgroundColor: BRAND.band },
  atRight: { justifyContent: 'flex-end' },
});
