export { OutcomeCoursesScreen as default } from '../../../../src/features/outcomesAdmin/OutcomeCoursesScreen';
