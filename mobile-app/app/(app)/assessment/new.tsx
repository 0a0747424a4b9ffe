export { NewAssessmentScreen as default } from '../../../src/features/assessments/NewAssessmentScreen';
