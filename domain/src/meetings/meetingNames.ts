import { defineStrings } from '../i18n/strings';

/** Keyed by meeting type and by term. */
export const meetingNames = defineStrings('meetingNames', {
  en: {
    subjectGroup: 'Subject group',
    classBoard: 'Class teachers’ board',
    parents: 'Parents’ meeting',
    first: 'First term',
    second: 'Second term',
    yearEnd: 'Year end',
    firstMid: 'Mid-term 1',
    secondMid: 'Mid-term 2',
    midTerm: 'Mid-term',
    gradeGroup: 'Grade {{grade}}',
    preSchool: 'Pre-school',
  },
  tr: {
    subjectGroup: 'Zümre',
    classBoard: 'Şube öğretmenler kurulu',
    parents: 'Veli toplantısı',
    first: '1. dönem',
    second: '2. dönem',
    yearEnd: 'Sene sonu',
    firstMid: '1. dönem ara',
    secondMid: '2. dönem ara',
    midTerm: 'Ara toplantı',
    gradeGroup: '{{grade}}. Sınıflar',
    preSchool: 'Okul Öncesi',
  },
});
