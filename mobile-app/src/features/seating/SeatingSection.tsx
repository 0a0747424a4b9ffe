import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { emptyRoom, shuffleSeats } from '@divit/domain/seating/moves';
import { seatedCount } from '@divit/domain/seating/room';
import { useState } from 'react';
import { Button, GlyphButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { NoStudentsCard } from '../../components/NoStudentsCard';
import { Scroller } from '../../components/Screen';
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
        <Row wrap>
          <Button
            grow
            icon="shuffle"
            label={t('shuffle')}
            onPress={() => rearrange(shuffleSeats(room, Math.random), t('shuffled'))}
          />
          <Button
            grow
            look="secondary"
            icon="grid"
            label={t('desks')}
            onPress={() => setSettingDesks(true)}
          />
          <GlyphButton
            look="secondary"
            icon="printer"
            label={t('printPlan')}
            onPress={() => openPaper('seatingPlan', { classId })}
          />
        </Row>
        <RoomMap {...seating} />
        <RandomPick classId={classId} roster={room.roster} />
        {seatedCount(room) > 0 && (
          <Button
            look="quiet"
            label={t('emptyAll')}
            onPress={() => rearrange(emptyRoom(room), t('emptied'))}
          />
        )}
      </Scroller>
      <SeatingTray {...seating} />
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
