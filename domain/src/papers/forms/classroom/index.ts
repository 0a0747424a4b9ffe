import { checklist } from './checklist';
import { homeworkSummary } from './homeworkSummary';
import { seatingPlan } from './seatingPlan';
import { timetable } from './timetable';

export const classroomForms = { checklist, homeworkSummary, seatingPlan, timetable };
