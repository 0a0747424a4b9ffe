import { markName } from '@divit/domain/homework/markNames';
import {
  checkedCount,
  CHECKED_STATUSES,
  completionPercent,
  type HomeworkStanding,
} from '@divit/domain/homework/tally';
import type { MarkStatus } from '@divit/domain/records/kinds/homework';
import { showPercent } from '@divit/domain/text/numbers';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { PupilLine } from '../../components/PupilLine';
import { Words } from '../../components/Words';
import { useLanguage } from '../../lib/i18n/useStrings';
import { MARK_LOOKS } from './markLooks';

export function MarkCount({ status, count }: { status: MarkStatus; count: number }) {
  return <Badge {...MARK_LOOKS[status]} text={`${markName(status, useLanguage())} ${count}`} />;
}

export function StandingCard({ pupil, tally }: HomeworkStanding) {
  const language = useLanguage();
  const percent = completionPercent(tally);
  return (
    <Card>
      <PupilLine pupil={pupil}>
        {percent !== null && <Words type="cardTitle">{showPercent(percent, language)}</Words>}
      </PupilLine>
      <Row gap={6} wrap>
        {CHECKED_STATUSES.filter((status) => tally[status] > 0).map((status) => (
          <MarkCount key={status} status={status} count={tally[status]} />
        ))}
        {checkedCount(tally) === 0 && <MarkCount status="notChecked" count={tally.notChecked} />}
      </Row>
    </Card>
  );
}
