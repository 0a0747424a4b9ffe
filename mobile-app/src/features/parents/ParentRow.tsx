import type { Pupil } from '@divit/domain/records/kinds/students';
import { parentLabel } from '@divit/domain/rosters/rosterView';
import { dialledPhone, spacedPhone } from '@divit/domain/validation/phone';
import { Linking } from 'react-native';
import { Badge } from '../../components/Badge';
import { GlyphButton } from '../../components/Button';
import { pupilLabel } from '../../components/PupilLine';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { PupilCard } from '../students/PupilCard';
import { parentStrings } from './strings';

export function ParentRow({ pupil, onEdit }: { pupil: Pupil; onEdit: () => void }) {
  const t = useStrings(parentStrings);
  const { toast } = useOverlays();
  const [name, phone] = [pupilLabel(pupil), pupil.parentPhone];
  const call = () =>
    Linking.openURL(`tel:${dialledPhone(phone)}`).catch(() =>
      toast({ tone: 'warning', text: t('cannotCall') }),
    );

  return (
    <PupilCard
      pupil={pupil}

      onPress={onEdit}
      beside={
        phone ? (
          <GlyphButton look="secondary" icon="phone" label={t('call', { name })} onPress={call} />
        ) : (
          <GlyphButton icon="plus" label={t('addPhone', { name })} onPress={onEdit} />
        )
      }
    >
      <Words type="small" ink="muted">
        {parentLabel(pupil) || t('noName')}
      </Words>
      {phone ? (
        <Words type="small">{spacedPhone(phone)}</Words>
      ) : (
        <Badge tone="warning" icon="phone-off" text={t('noPhone')} />
      )}
    </PupilCard>
  );
}
