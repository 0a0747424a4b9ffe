import type { AssessmentDraft, DraftedAssessment } from '@divit/domain/scoring/assessmentDraft';
import type { SchemaForm } from '../../hooks/useSchemaForm';

export type DraftFormProps = { form: SchemaForm<AssessmentDraft, DraftedAssessment> };
