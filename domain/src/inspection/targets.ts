import { defineStrings } from '../i18n/strings';

/** What the teacher's file can hold, in the order that an inspector goes through it. */
export const FILE_PARTS = [
  'annualPlan',
  'groupReport',
  'students',
  'homework',
  'performance',
  'project',
  'parents',
  'interviews',
  'health',
  'dutyLists',
  'lessonPlan',
  'examAnalysis',
  'seating',
  'classBoard',
  'parentsMeeting',
  'timetable',
] as const;
export type FilePart = (typeof FILE_PARTS)[number];

/** What a checklist item can stand for: it decides the item's link and what is said beside it. */
export const INSPECTION_TARGETS = [
  ...FILE_PARTS,
  'guidancePlan',
  'clubPlan',
  'individualPlan',
  'additionalPlans',
  'library',
] as const;
export type InspectionTarget = (typeof INSPECTION_TARGETS)[number];

export const targetNames = defineStrings<InspectionTarget>('inspectionTargets', {
  en: {
    annualPlan: 'Annual plans',
    groupReport: 'Subject group minutes',
    students: 'Class lists',
    homework: 'Homework summaries',
    performance: 'Performance score sheets',
    project: 'Project score sheets',
    parents: 'Parent phone lists',
    interviews: 'Interview forms',
    health: 'Height–weight tables',
    dutyLists: 'Duty lists',
    lessonPlan: 'Weekly lesson plans',
    examAnalysis: 'Exam analyses',
    seating: 'Seating plans',
    classBoard: 'Class teachers’ board minutes',
    parentsMeeting: 'Parents’ meeting minutes',
    timetable: 'Timetable',
    guidancePlan: 'Guidance plan',
    clubPlan: 'Club plan',
    individualPlan: 'Individual education plan',
    additionalPlans: 'Additional plans',
    library: 'File library',
  },
  tr: {
    annualPlan: 'Yıllık planlar',
    groupReport: 'Zümre tutanakları',
    students: 'Sınıf listeleri',
    homework: 'Ödev özetleri',
    performance: 'Performans/katılım ölçekleri',
    project: 'Proje ölçekleri',
    parents: 'Veli iletişim listeleri',
    interviews: 'Veli görüşme formları',
    health: 'Boy-kilo çizelgeleri',
    dutyLists: 'Nöbet çizelgeleri',
    lessonPlan: 'Haftalık ders planları',
    examAnalysis: 'Sınav analizleri',
    seating: 'Oturma planları',
    classBoard: 'ŞÖK tutanakları',
    parentsMeeting: 'Veli toplantısı tutanakları',
    timetable: 'Haftalık ders programı',
    guidancePlan: 'Rehberlik planı',
    clubPlan: 'Kulüp planı',
    individualPlan: 'BEP',
    additionalPlans: 'Ek planlar',
    library: 'Dosya kütüphanesi',
  },
});
