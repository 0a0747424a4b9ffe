export { PupilSummaryScreen as default } from '../../src/features/studentSummary/PupilSummaryScreen';
