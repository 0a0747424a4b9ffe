import { seatedCount, seatNumbers } from '@divit/domain/seating/room';
import { GlyphButton } from '../../components/Button';
import { Pills } from '../../components/Choices';
import { Column } from '../../components/Layout';
import { pupilLabel, PupilLine } from '../../components/PupilLine';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { seatingStrings } from './strings';
import type { Seating } from './useSeating';

/** Stays below the room, and says what the next tap on a seat will do. */
export function SeatingTray({ room, held, next, choose, unseatHeld }: Seating) {
  const t = useStrings(seatingStrings);
  if (held)
    return (
      <PupilLine pupil={held} hint={t('moveHint')}>
        <GlyphButton look="secondary" icon="user-x" label={t('unseat')} onPress={unseatHeld} />
      </PupilLine>
    );
  if (!next) return null;

  const heading = t('unseated', { count: room.unseated.length });
  const isFull = seatedCount(room) === seatNumbers(room.desks).length;
  return (
    <Column gap={0}>
      <Words type="strong">{heading}</Words>
      <Words type="small" ink={isFull ? 'warning' : 'muted'}>
        {t(isFull ? 'roomFull' : 'placeHint')}
      </Words>
      <Pills
        scroll
        label={heading}
        choices={room.unseated.map((pupil) => ({ value: pupil.id, label: pupilLabel(pupil) }))}
        value={next.id}
        onChange={choose}
      />
    </Column>
  );
}
