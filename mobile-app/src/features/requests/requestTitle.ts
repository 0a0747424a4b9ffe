import type { Language } from '@divit/domain/i18n/language';
import { defineStrings } from '@divit/domain/i18n/strings';
import { FORM_NAMES } from '@divit/domain/papers/catalogue';
import type { RecordReader } from '@divit/domain/records/recordSet';
import type { NewRequest } from '@divit/domain/requests/request';

const strings = defineStrings('requestTitles', {
  en: {
    annualPlan: 'Annual plan',
    lessonPlan: 'Lesson plan',
    groupReport: 'Group report',
    classList: 'Class list',
    parentPhones: 'Parent phone list',
    checklist: 'Homework checklist',
    homeworkSummary: 'Homework summary',
    seatingPlan: 'Seating plan',
    timetable: 'Timetable',
    scoreSheet: 'Score sheet',
    scoreForms: 'Student score forms',
    examAnalysis: 'Exam analysis',
    heightWeight: 'Height–weight table',
    interviewForm: 'Interview form',
    studentSummary: 'Student summary',
    dutyList: 'Duty list',
    teacherFile: 'Teacher’s file',
    paper: 'Document',
    libraryFiles: '{{count}} library files',
    libraryFiles_one: '1 library file',
  },
  tr: {
    annualPlan: 'Yıllık plan',
    lessonPlan: 'Ders planı',
    groupReport: 'Toplantı tutanağı',
    classList: 'Öğrenci listesi',
    parentPhones: 'Veli iletişim listesi',
    checklist: 'Ödev kontrol çizelgesi',
    homeworkSummary: 'Ödev özeti',
    seatingPlan: 'Oturma planı',
    timetable: 'Ders programı',
    scoreSheet: 'Değerlendirme ölçeği',
    scoreForms: 'Öğrenci değerlendirme formları',
    examAnalysis: 'Sınav analizi',
    heightWeight: 'Boy-kilo çizelgesi',
    interviewForm: 'Veli görüşme formu',
    studentSummary: 'Öğrenci durum özeti',
    dutyList: 'Nöbet çizelgesi',
    teacherFile: 'Öğretmen dosyası',
    paper: 'Belge',
    libraryFiles: 'Kütüphaneden {{count}} dosya',
  },
});

/** Names a request that the server has not yet given its title. */
export function provisionalTitle(
  { type, params }: NewRequest,
  records: RecordReader,
  language: Language,
): string {
  const kind = FORM_NAMES.find((name) => name === params.form) ?? type;
  const count = Array.isArray(params.fileIds) ? params.fileIds.length : 0;
  const course = [params.subject, params.grade].join(' ').trim();
  const about = records.get('classes', String(params.classId))?.name ?? course;
  return [strings.in(language)(kind, { count }), about].filter(Boolean).join(' · ');
}
