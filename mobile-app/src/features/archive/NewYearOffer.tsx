import { carryToOffer } from '@divit/domain/classes/carryUp';
import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { router } from 'expo-router';
import { Button } from '../../components/Button';
import { SummaryBand } from '../../components/Figures';
import { Words } from '../../components/Words';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useStrings } from '../../lib/i18n/useStrings';
import { archiveStrings } from './strings';

export function NewYearOffer() {
  const t = useStrings(archiveStrings);
  const today = useToday();
  const example = useRecords((records) => carryToOffer(records, today));
  if (!example) return null;

  const { from, to } = example;
  return (
    <SummaryBand>
      <Words type="cardTitle" ink="onNavy" role="heading" aria-level={2}>
        {t(to.academicYear === schoolYearOf(today) ? 'begun' : 'prepare', {
          year: to.academicYear,
        })}
      </Words>
      <Words ink="onNavyMuted">{t('offer', { from: from.name, to: to.name })}</Words>
      <Button
        look="gold"
        icon="trending-up"
        label={t('carryUp')}
        onPress={() => router.push('/new-year')}
      />
    </SummaryBand>
  );
}
