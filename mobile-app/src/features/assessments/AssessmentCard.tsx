import { showDay } from '@divit/domain/dates/dayNames';
import type { Assessment } from '@divit/domain/records/kinds/assessments';
import { progressOf, resultsOf } from '@divit/domain/scoring/results';
import { showNumber } from '@divit/domain/text/numbers';
import { router } from 'expo-router';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { Column, Row } from '../../components/Layout';
import { GlyphTile } from '../../components/MenuCard';
import { Meter } from '../../components/Meter';
import { Words } from '../../components/Words';
import { useRecords } from '../../hooks/useRecords';
import { useIsCramped } from '../../hooks/useTextRoom';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useKindChoice } from '../criteria/kinds';
import { assessmentStrings } from './strings';

export function AssessmentCard({ assessment }: { assessment: Assessment }) {
  const t = useStrings(assessmentStrings);
  const language = useLanguage();
  const kind = useKindChoice()(assessment.kind);
  const { done, of, average } = useRecords((records) => progressOf(resultsOf(records, assessment)));
  const cramped = useIsCramped();
  const finished = done > 0 && done === of;
  const progress = t('progress', { done, of });

  return (
    <Card onPress={() => router.push(`/assessment/${assessment.id}`)}>
      <Row gap={12}>
        {!cramped && <GlyphTile icon={kind.icon} />}
        <Column gap={0} grow>
          <Words type="strong">{assessment.title}</Words>
          <Words type="small" ink="muted">{`${kind.label} · ${showDay(assessment.date)}`}</Words>
        </Column>
        {average !== null && (
          <Column gap={0}>
            <Words type="section" ink="action" center>
              {showNumber(average, language)}
            </Words>
            <Words type="caption" ink="muted" center>
              {t('average')}
            </Words>
          </Column>
        )}
      </Row>
      <Row>
        <Column grow aria-hidden>
          <Meter label={progress} share={done && done / of} ink={finished ? 'success' : 'action'} />
        </Column>
        {finished && <Glyph name="check-circle" ink="success" size={15} />}
        <Words type="label" ink={finished ? 'success' : 'muted'}>
          {progress}
        </Words>
      </Row>
    </Card>
  );
}
