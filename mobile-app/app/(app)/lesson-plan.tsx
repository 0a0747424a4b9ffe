export { LessonPlanScreen as default } from '../../src/features/lessonPlans/LessonPlanScreen';
