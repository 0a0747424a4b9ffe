export { EditAssessmentScreen as default } from '../../../src/features/assessments/EditAssessmentScreen';
