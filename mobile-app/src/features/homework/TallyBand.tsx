import { markName } from '@divit/domain/homework/markNames';
import { TALLY_ORDER, type MarkTally } from '@divit/domain/homework/tally';
import { SummaryBand } from '../../components/Figures';
import { useLanguage } from '../../lib/i18n/useStrings';
import { MARK_LOOKS } from './markLooks';

export function TallyBand({ tally }: { tally: MarkTally }) {
  const language = useLanguage();
  const figures = TALLY_ORDER.map((status) => ({
    label: markName(status, language),
    value: tally[status],
    icon: MARK_LOOKS[status].icon,
  }));
  return <SummaryBand slim figures={figures} />;
}
