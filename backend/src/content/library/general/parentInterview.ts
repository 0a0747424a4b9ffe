import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { defineStrings } from '@divit/domain/i18n/strings';
import { interviewSheet } from '@divit/domain/papers/forms/pupils/interviewForm';
import { blankCourse } from '../blankSource';
import { SHORT_DOTS, subjectOf } from '../formParts';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.parentInterview', {
  en: {
    title: 'Parent Interview Form',
    description:
      'A blank form for an interview’s topic, notes and agreed actions, signed by teacher and parent.',
    tags: 'parent|interview|guidance',
  },
  tr: {
    title: 'Veli Görüşme Formu',
    description: 'Görüşmenin konusu, notları ve kararları için öğretmen ve veli imzalı boş form.',
    tags: 'veli|görüşme|rehberlik',
  },
});

export const parentInterview = starterForm(strings, (source) =>
  interviewSheet(source, {
    name: SHORT_DOTS,
    subject: subjectOf(source),
    grade: blankCourse(source).grade,
    academicYear: schoolYearOf(source.today),
  }),
);
