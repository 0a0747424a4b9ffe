import type { ClassPart } from '@divit/domain/inspection/holdings';
import type { InspectionTarget } from '@divit/domain/inspection/targets';

const planSearch = (tag: string) => `/additional-plans?q=${encodeURIComponent(tag)}`;

export const SECTION_OF_PART: Record<ClassPart, string> = {
  students: 'students',
  homework: 'homework',
  performance: 'assessments',
  project: 'assessments',
  examAnalysis: 'assessments',
  parents: 'parents',
  interviews: 'interviews',
  health: 'health',
  seating: 'seating',
};

export const SCREEN_OF_TARGET: Record<Exclude<InspectionTarget, ClassPart>, string> = {
  annualPlan: '/annual-plan',
  lessonPlan: '/lesson-plan',
  groupReport: '/group-report?meetingType=subjectGroup',
  classBoard: '/group-report?meetingType=classBoard',
  parentsMeeting: '/group-report?meetingType=parents',
  dutyLists: '/duty-lists',
  timetable: '/timetable',
  guidancePlan: planSearch('rehberlik'),
  clubPlan: planSearch('kulüp'),
  individualPlan: planSearch('BEP'),
  additionalPlans: '/additional-plans',
  library: '/library',
};
