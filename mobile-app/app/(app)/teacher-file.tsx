export { TeacherFileScreen as default } from '../../src/features/teacherFile/TeacherFileScreen';
