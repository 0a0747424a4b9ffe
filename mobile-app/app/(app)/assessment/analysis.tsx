export { ExamFindingsScreen as default } from '../../../src/features/examAnalysis/ExamFindingsScreen';
