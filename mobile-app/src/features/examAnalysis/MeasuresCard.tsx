import type { ExamFindings } from '@divit/domain/exams/analysis';
import { measuresFor } from '@divit/domain/exams/wording';
import {
  LONGEST_MEASURES,
  measuresField,
  type Assessment,
} from '@divit/domain/records/kinds/assessments';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextPrompt } from '../../components/forms/TextPrompt';
import { Row } from '../../components/Layout';
import { SectionHead } from '../../components/SectionHead';
import { Words } from '../../components/Words';
import { usePaperLanguage } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { useDesk } from '../../providers/session';
import { findingsStrings } from './strings';

export function MeasuresCard({ exam, findings }: { exam: Assessment; findings: ExamFindings }) {
  const t = useStrings(findingsStrings);
  const { save } = useDesk();
  const [editing, setEditing] = useState(false);
  const lines = measuresFor(exam.measures, findings, usePaperLanguage());
  const text = lines.join('\n');

  async function store(measures: string) {
    // Suggestions that she left as they are go on following the scores.
    if (measures !== text)
      await save({ kind: 'assessments', op: 'update', data: { id: exam.id, measures } });
  }

  return (
    <>
      <SectionHead title={t('measures')} />
      <Card>
        {lines.map((line, index) => (
          <Row key={index} top>
            <Words type="strong" ink="action">{`${index + 1}.`}</Words>
            <Words grow>{line}</Words>
          </Row>
        ))}
        <Button
          look="secondary"
          icon="edit-2"
          label={t('editMeasures')}
          onPress={() => setEditing(true)}
        />
      </Card>
      {editing && (
        <TextPrompt
          title={t('editMeasures')}
          label={t('measures')}
          hint={t('measuresHint')}
          lines={10}
          limit={LONGEST_MEASURES}
          rule={measuresField}
          initial={text}
          onSave={store}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
