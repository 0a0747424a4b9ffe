import { showDayAndMonth } from '@divit/domain/dates/dayNames';
import type { Day } from '@divit/domain/dates/days';
import { showPlusMinus } from '@divit/domain/participation/totals';
import { MOST_IN_A_DAY } from '@divit/domain/records/kinds/participation';
import type { Pupil } from '@divit/domain/records/kinds/students';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Pills } from '../../components/Choices';
import { Dialog } from '../../components/Dialog';
import { DayField } from '../../components/fields/DayField';
import { Stepper } from '../../components/fields/Stepper';
import { pupilLabel } from '../../components/PupilLine';
import { Words } from '../../components/Words';
import { useRecords } from '../../hooks/useRecords';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { participationStrings } from './strings';
import { usePlusMinus } from './usePlusMinus';

const SIGNS = ['plus', 'minus'] as const;

type Props = { pupil: Pupil; today: Day; onClose: () => void };

export function CorrectionDialog({ pupil, today, onClose }: Props) {
  const t = useStrings(participationStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const [day, setDay] = useState(today);
  const { counts, add } = usePlusMinus(pupil.id, day);
  const recorded = useRecords((records) =>
    [...records.under('participation', pupil.id)].sort((a, b) => (a.date < b.date ? 1 : -1)),
  );

  return (
    <Dialog
      title={pupilLabel(pupil)}
      onClose={onClose}
      footer={<Button label={common('done')} onPress={onClose} />}
    >
      <DayField label={common('date')} value={day} latest={today} onChange={setDay} />
      {SIGNS.map((sign) => (
        <Stepper
          key={sign}
          label={t(sign)}
          value={counts[sign]}
          min={0}
          max={MOST_IN_A_DAY}
          onChange={(count) => void add(sign, count - counts[sign])}
        />
      ))}
      {recorded.length > 0 && (
        <>
          <Words type="label" ink="muted">
            {t('recordedDays')}
          </Words>
          <Pills
            label={t('recordedDays')}
            value={day}
            onChange={setDay}
            choices={recorded.map((entry) => ({
              value: entry.date,
              label: `${showDayAndMonth(entry.date, language, 'short')} · ${showPlusMinus(entry)}`,
            }))}
          />
        </>
      )}
    </Dialog>
  );
}
