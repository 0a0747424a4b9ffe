import { dutyList } from './dutyList';
import { teacherFile } from './teacherFile';

export const schoolForms = { dutyList, teacherFile };
