import { pupilAt, seatRows } from '@divit/domain/seating/room';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { useNarrowMargins } from '../../hooks/useNarrowMargins';
import { TOUCH } from '../../theme/theme';
import { RoomFront } from './RoomFront';
import { Seat } from './Seat';
import type { Seating } from './useSeating';

const AISLE = { shareOfScreen: 0.023, widest: 24 };
const BETWEEN_SEATS = 1;

/** The room from above, with the board at the top. A room wider than the phone scrolls sideways. */
export function RoomMap({ room, held, tapSeat }: Seating) {
  const { width, fontScale } = useWindowDimensions();
  const aisle = Math.min(AISLE.widest, Math.round(width * AISLE.shareOfScreen));
  const { blocks, deskSize, doorSide } = room.desks;
  const narrowestDesk = deskSize * (TOUCH * Math.max(1, fontScale) + BETWEEN_SEATS) - BETWEEN_SEATS;
  const narrowestRoom = blocks * (narrowestDesk + aisle) - aisle;

  return (
    <Card style={[styles.walls, useNarrowMargins()]}>
      <ScrollView horizontal bounces={false} contentContainerStyle={styles.floor}>
        <Column gap={8} style={[styles.furniture, { width: narrowestRoom }]}>
          <RoomFront doorSide={doorSide} />
          {seatRows(room.desks).map((desks, row) => (
            <Row key={row} gap={aisle} style={styles.even}>
              {desks.map((desk, block) => (
                <Row key={block} gap={BETWEEN_SEATS} grow style={styles.even}>
                  {desk.map((seat, side) => (
                    <Seat
                      key={seat}
                      row={row + 1}
                      place={block * deskSize + side + 1}
                      pupil={pupilAt(room, seat)}
                      held={room.seats[seat] === held?.id}
                      onPress={() => tapSeat(seat)}
                    />
                  ))}
                </Row>
              ))}
            </Row>
          ))}
        </Column>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  walls: { padding: 0 },
  floor: { flexGrow: 1, paddingHorizontal: 6, paddingVertical: 10 },
  furniture: { flexGrow: 1 },
  even: { alignItems: 'stretch' },
});
