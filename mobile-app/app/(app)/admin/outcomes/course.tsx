export { CourseOutcomesScreen as default } from '../../../../src/features/outcomesAdmin/CourseOutcomesScreen';
