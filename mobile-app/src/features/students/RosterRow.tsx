import type { Pupil } from '@divit/domain/records/kinds/students';
import { contactLine } from '@divit/domain/rosters/rosterView';
import { Badge } from '../../components/Badge';
import { GlyphButton } from '../../components/Button';
import { pupilLabel } from '../../components/PupilLine';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { PupilCard } from './PupilCard';
import { studentStrings } from './strings';

type Props = { pupil: Pupil; sharesNumber: boolean; onEdit: () => void; onMenu: () => void };

export function RosterRow({ pupil, sharesNumber, onEdit, onMenu }: Props) {
  const t = useStrings(studentStrings);
  const contact = contactLine(pupil);
  return (
    <PupilCard
      pupil={pupil}
      hint={t('edit')}
      onPress={onEdit}
      beside={
        <GlyphButton
          icon="more-vertical"
          label={t('actions', { name: pupilLabel(pupil) })}
          onPress={onMenu}
        />
      }
    >
      {!!contact && (
        <Words type="small" ink="muted">
          {contact}
        </Words>
      )}
      {sharesNumber && <Badge tone="warning" icon="alert-triangle" text={t('sameNumber')} />}
    </PupilCard>
  );
}
