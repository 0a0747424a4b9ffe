import { CHANGE_KINDS, type CourseChange } from '@divit/domain/outcomes/revision';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { courseLabel } from '../plans/courseLabel';
import { outcomesAdminStrings } from './strings';

const LOOKS = {
  added: { tone: 'success', icon: 'plus' },
  changed: { tone: 'warning', icon: 'edit-2' },
  removed: { tone: 'danger', icon: 'minus' },
  unchanged: { tone: 'neutral', icon: 'check' },
} as const;

export function CourseChangeCard({ change }: { change: CourseChange }) {
  const t = useStrings(outcomesAdminStrings);
  const kinds = [...CHANGE_KINDS, 'unchanged' as const].filter((kind) => change[kind] > 0);
  return (
    <Card>
      <Words type="cardTitle">{courseLabel(change, useLanguage())}</Words>
      <Row wrap gap={6}>
        {kinds.map((kind) => (
          <Badge
            key={kind}
            {...LOOKS[kind]}
            text={t('counted', { kind: t(kind), number: change[kind] })}
          />
        ))}
        {change.reordered && <Badge icon="shuffle" text={t('reordered')} />}
      </Row>
      {change.examples.map(({ kind, line }, at) => (
        <Row key={at} accessible role="group" aria-label={`${t(kind)}: ${line}`}>
          <Glyph name={LOOKS[kind].icon} ink={LOOKS[kind].tone} size={15} />
          <Words type="small" ink="muted" numberOfLines={2} grow>
            {line}
          </Words>
        </Row>
      ))}
    </Card>
  );
}
