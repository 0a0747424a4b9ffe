import { blankAnnualPlan } from './blankAnnualPlan';
import { blankLessonPlan } from './blankLessonPlan';
import { blankTimetable } from './blankTimetable';
import { makeUpPlan } from './makeUpPlan';

export const planShelf = { blankAnnualPlan, blankLessonPlan, blankTimetable, makeUpPlan };
