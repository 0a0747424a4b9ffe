import {
  LARGEST_DESK,
  MOST_BLOCKS,
  MOST_ROWS,
  ROOM_SIDES,
} from '@divit/domain/records/kinds/seatingPlans';
import type { Pupil } from '@divit/domain/records/kinds/students';
import { sameValue } from '@divit/domain/records/sameValue';
import { changeDesks } from '@divit/domain/seating/moves';
import { seatNumbers, type Room } from '@divit/domain/seating/room';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { CheckRow } from '../../components/fields/CheckRow';
import { Stepper } from '../../components/fields/Stepper';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { pupilLabel } from '../../components/PupilLine';
import { Words } from '../../components/Words';
import { useConfirmLeaving } from '../../hooks/useLeaveGuard';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { seatingStrings } from './strings';

const COUNTS = [
  ['blocks', MOST_BLOCKS],
  ['rows', MOST_ROWS],
  ['deskSize', LARGEST_DESK],
] as const;

const named = (pupils: Pupil[]) => ({ names: pupils.map(pupilLabel).join(', ') });

type Props = { room: Room; onSave: (room: Room) => void; onClose: () => void };

/** Names whoever the new desks would displace, before she saves. */
export function DesksDialog({ room: before, onSave, onClose }: Props) {
  const t = useStrings(seatingStrings);
  const common = useStrings(commonStrings);
  const { confirm } = useOverlays();
  const confirmLeaving = useConfirmLeaving();
  const [desks, setDesks] = useState(before.desks);
  const [seats, students] = [seatNumbers(desks).length, before.roster.length];

  async function save() {
    const { room, moved, standing } = changeDesks(before, desks);
    const message = [
      ...(moved.length > 0 ? [t('willMove', named(moved))] : []),
      ...(standing.length > 0 ? [t('willStand', named(standing))] : []),
    ].join('\n\n');
    if (
      !message ||
      (await confirm({ title: t('displaceTitle'), message, action: t('changeDesks') }))
    )
      onSave(room);
  }

  async function close() {
    if (sameValue(desks, before.desks) || (await confirmLeaving())) onClose();
  }

  return (
    <Dialog
      title={t('desks')}
      onClose={close}
      footer={<Button label={common('save')} onPress={save} />}
    >
      {COUNTS.map(([name, most]) => (
        <Stepper
          key={name}
          label={t(name)}
          value={desks[name]}
          min={1}
          max={most}
          onChange={(count) => setDesks({ ...desks, [name]: count })}
        />
      ))}
      <Notice
        tone={seats < students ? 'warning' : 'success'}
        text={t('capacity', { seats, students })}
      />
      <Column gap={0} role="radiogroup" aria-label={t('doorSide')}>
        <Words type="label" ink="muted">
          {t('doorSide')}
        </Words>
        {ROOM_SIDES.map((doorSide) => (
          <CheckRow
            key={doorSide}
            radio
            label={t(doorSide)}
            value={desks.doorSide === doorSide}
            onChange={() => setDesks({ ...desks, doorSide })}
          />
        ))}
      </Column>
    </Dialog>
  );
}
