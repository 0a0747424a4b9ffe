export { InterviewScreen as default } from '../../src/features/interviews/InterviewScreen';
