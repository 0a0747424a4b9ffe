import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { emptyRoom, shuffleSeats } from '@divit/domain/seating/moves';
import { seatedCount } from '@divit/domain/seating/room';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { NoStudentsCard } from '../../components/NoStudentsCard';
import { Scroller } from '../../components/Screen';
import { SectionBar } from '../../components/SectionBar';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { openPaper } from '../papers/openPaper';
import { DesksDialog } from './DesksDialog';
import { RandomPick } from './RandomPick';
import { RoomMap } from './RoomMap';
import { SeatingTray } from './SeatingTray';
import { seatingStrings } from './strings';
import { useSeating } from './useSeating';

export function SeatingSection({ schoolClass: { id: classId } }: { schoolClass: SchoolClass }) {
  const t = useStrings(seatingStrings);
  const seating = useSeating(classId);
  const { room, rearrange } = seating;
  const [settingDesks, setSettingDesks] = useState(false);

  if (room.roster.length === 0) return <NoStudentsCard />;
  return (
    <>
      <Scroller>
        <RoomMap {...seating} />
        {room.unseated.length === 0 && (
          <Words type="small" ink="muted" center>
            {t('allSeated')}
          </Words>
        )}
        <RandomPick classId={classId} roster={room.roster}>
          {(pick) => <Button look="secondary" {...pick} />}
        </RandomPick>
        {seatedCount(room) > 0 && (
          <Button
            look="quiet"
            label={t('emptyAll')}
            onPress={() => rearrange(emptyRoom(room), t('emptied'))}
          />
        )}
      </Scroller>
      <SectionBar
        main={{
          icon: 'shuffle',
          label: t('shuffle'),
          onPress: () => rearrange(shuffleSeats(room, Math.random), t('shuffled')),
        }}
        others={[
          { icon: 'grid', label: t('desks'), onPress: () => setSettingDesks(true) },
          {
            icon: 'printer',
            label: t('printPlan'),
            onPress: () => openPaper('seatingPlan', { classId }),
          },
        ]}
      >
        <SeatingTray {...seating} />
      </SectionBar>
      {settingDesks && (
        <DesksDialog
          room={room}
          onClose={() => setSettingDesks(false)}
          onSave={(changed) => {
            setSettingDesks(false);
            void rearrange(changed, t('desksChanged'));
          }}
        />
      )}
    </>
  );
}
