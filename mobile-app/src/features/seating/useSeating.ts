import { setSeat, swapSeats } from '@divit/domain/seating/moves';
import { pupilAt, roomEdit, roomOf, type Room } from '@divit/domain/seating/room';
import { useState } from 'react';
import { useQuickSave } from '../../hooks/useAction';
import { useRecords } from '../../hooks/useRecords';
import { useOverlays } from '../../providers/overlays';
import { useDesk } from '../../providers/session';

/** The room, the student `held` to be moved, and who is `next` for an empty seat. */
export function useSeating(classId: string) {
  const save = useQuickSave();
  const { ledger } = useDesk();
  const { toast } = useOverlays();
  const room = useRecords((records) => roomOf(records, classId));
  const [heldId, setHeldId] = useState<string | null>(null);
  const [chosenId, choose] = useState<string | null>(null);

  const heldSeat = heldId ? room.seats.indexOf(heldId) : -1;
  const held = pupilAt(room, heldSeat);
  const next = room.unseated.find(({ id }) => id === chosenId) ?? room.unseated[0];

  function arrange(changed: Room) {
    setHeldId(null);
    return save(roomEdit(ledger.records, classId, changed));
  }

  return {
    room,
    held,
    next,
    choose,
    unseatHeld: () => arrange(setSeat(room, heldSeat, null)),
    tapSeat(seat: number) {
      const sitterId = room.seats[seat];
      if (seat === heldSeat) setHeldId(null);
      else if (held) void arrange(swapSeats(room, heldSeat, seat));
      else if (sitterId) setHeldId(sitterId);
      else if (next) void arrange(setSeat(room, seat, next.id));
    },
    async rearrange(changed: Room, news: string) {
      if (await arrange(changed)) toast({ text: news, onUndo: () => void arrange(room) });
    },
  };
}

export type Seating = ReturnType<typeof useSeating>;
