import {
  assessmentDraftSchema,
  type AssessmentDraft,
  type DraftedAssessment,
} from '@divit/domain/scoring/assessmentDraft';
import { FormProvider, useWatch } from 'react-hook-form';
import { FormScreen } from '../../components/forms/FormScreen';
import { GoneScreen } from '../../components/GoneScreen';
import { SectionHead } from '../../components/SectionHead';
import { useRecords } from '../../hooks/useRecords';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStrings } from '../../lib/i18n/useStrings';
import { CriteriaTable } from '../criteria/CriteriaTable';
import { RunningSum } from '../criteria/RunningSum';
import { criteriaStrings } from '../criteria/strings';
import { ExamKeyField } from './ExamKeyField';
import { HeadFields } from './HeadFields';
import { ParticipantsField } from './ParticipantsField';
import { SetField } from './SetField';
import { assessmentStrings } from './strings';

type Props = {
  purpose: 'new' | 'copy' | 'edit';
  initial: AssessmentDraft;
  onSave: (assessment: DraftedAssessment) => Promise<void>;
  onSaved?: () => void;
};

/** The form of an assessment of any kind. */
export function DraftScreen({ purpose, initial, ...saving }: Props) {
  const t = useStrings(assessmentStrings);
  const criteriaTitle = useStrings(criteriaStrings)('criteria');
  const form = useSchemaForm(assessmentDraftSchema, initial);
  const classId = useWatch({ control: form.control, name: 'classId' });
  const schoolClass = useRecords((records) => records.get('classes', classId));
  if (!schoolClass) return <GoneScreen />;

  const [isExam, isStored] = [initial.kind === 'exam', purpose === 'edit'];
  return (
    <FormProvider {...form}>
      <FormScreen
        {...saving}
        form={form}
        title={t(isStored ? 'editTitle' : initial.kind)}
        subtitle={`${schoolClass.name} · ${schoolClass.subject}`}
        footer={isExam && !isStored && <RunningSum />}
      >
        <HeadFields form={form} schoolClass={schoolClass} askClass={purpose === 'copy'} />
        {isExam && <ExamKeyField form={form} course={schoolClass} pointsFixed={isStored} />}
        {!isExam && purpose === 'new' && <SetField form={form} />}
        {initial.kind === 'project' && <ParticipantsField form={form} />}
        {!isExam && purpose !== 'new' && (
          <>
            <SectionHead title={criteriaTitle} hint={t('criteriaKept')} />
            <CriteriaTable criteria={initial.criteria} />
          </>
        )}
      </FormScreen>
    </FormProvider>
  );
}
