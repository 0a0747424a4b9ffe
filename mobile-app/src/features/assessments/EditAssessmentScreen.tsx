import type { Assessment } from '@divit/domain/records/kinds/assessments';
import { changedFields } from '@divit/domain/records/sameValue';
import { draftOfAssessment } from '@divit/domain/scoring/assessmentDraft';
import { useState } from 'react';
import { GoneScreen } from '../../components/GoneScreen';
import { useDesk } from '../../providers/session';
import { DraftScreen } from './DraftScreen';
import { useRouteAssessment } from './useRouteAssessment';

function Editor({ assessment }: { assessment: Assessment }) {
  const { save } = useDesk();
  const [opened] = useState(assessment);
  return (
    <DraftScreen
      purpose="edit"
      initial={draftOfAssessment(opened)}
      onSave={(values) =>
        save({
          kind: 'assessments',
          op: 'update',
          data: { ...changedFields(opened, values), id: opened.id, seen: opened },
        })
      }
    />
  );
}

export function EditAssessmentScreen() {
  const found = useRouteAssessment();
  return found ? <Editor assessment={found.assessment} /> : <GoneScreen />;
}
