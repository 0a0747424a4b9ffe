import type { InspectionItem } from '@divit/domain/content/inspectionItems';
import { targetNames, type InspectionTarget } from '@divit/domain/inspection/targets';
import type { Starters } from './starters';

const item = (targetScreen: InspectionItem['targetScreen'], tr: string, en: string) => ({
  targetScreen,
  label: { tr, en },
});
const asNamed = (target: InspectionTarget) =>
  item(target, targetNames.in('tr')(target), targetNames.in('en')(target));

const ITEMS = {
  annualPlan: asNamed('annualPlan'),
  groupReport: asNamed('groupReport'),
  students: asNamed('students'),
  homework: item('homework', 'Ödev kontrol çizelgeleri', 'Homework checklists'),
  performance: asNamed('performance'),
  project: asNamed('project'),
  parents: item('parents', 'Veli iletişim listesi', 'Parent phone list'),
  interviews: asNamed('interviews'),
  health: item('health', 'Boy-kilo çizelgesi', 'Height–weight table'),
  dutyLists: item('dutyLists', 'Nöbet çizelgesi', 'Duty list'),
  guidancePlan: asNamed('guidancePlan'),
  clubPlan: asNamed('clubPlan'),
  individualPlan: asNamed('individualPlan'),
  lessonPlan: item('lessonPlan', 'Ders planları', 'Lesson plans'),
  examAnalysis: asNamed('examAnalysis'),
  seating: item('seating', 'Oturma planı', 'Seating plan'),
  classBoard: asNamed('classBoard'),
  parentsMeeting: asNamed('parentsMeeting'),
  timetable: asNamed('timetable'),
  examPapers: item('', 'Sınav kâğıtları ve cevap anahtarları', 'Exam papers and answer keys'),
  register: item('', 'Sınıf defteri', 'Class register'),
  ministryRecords: item('', 'e-Okul kayıtları', 'e-Okul records'),
};

export const starterInspectionItems: Starters<'inspection-items'> = Object.fromEntries(
  Object.entries(ITEMS).map(([key, fields], at) => [key, { ...fields, position: at + 1 }]),
);
