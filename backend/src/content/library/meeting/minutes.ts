import { defineStrings } from '@divit/domain/i18n/strings';
import { nearestMeetingTerm } from '@divit/domain/meetings/meeting';
import { groupReport } from '@divit/domain/papers/forms/meetings/groupReport';
import type { HeldSource } from '@divit/domain/papers/form';
import type { MeetingKind } from '@divit/domain/meetings/kinds';
import { blankSource } from '../blankSource';
import { starterForm } from '../starterForm';

/** The sample minutes of a meeting. With no term named, those of the one nearest to today. */
const minutesOf =
  (meetingType: MeetingKind['meetingType'], term?: MeetingKind['term']) => (source: HeldSource) =>
    groupReport.build(blankSource(source), {
      meetingType,
      term: term ?? nearestMeetingTerm(source.today),
    }).sheets;

export const groupMinutesFirst = starterForm(
  defineStrings('starter.groupMinutesFirst', {
    en: {
      title: 'Subject Group Minutes, Start of Year',
      description: 'Full minutes on planning, methods, assessment and individual plans.',
      tags: 'subject group|minutes|start of year',
    },
    tr: {
      title: 'Sene Başı Zümre Tutanağı',
      description:
        'Planlama, yöntem, ölçme ve BEP gündemiyle; görüşmeleri ve kararları yazılmış tutanak.',
      tags: 'zümre|tutanak|sene başı',
    },
  }),
  minutesOf('subjectGroup', 'first'),
);

export const groupMinutesSecond = starterForm(
  defineStrings('starter.groupMinutesSecond', {
    en: {
      title: 'Subject Group Minutes, Second Term',
      description: 'The review of the first term, the action plan and the second term’s dates.',
      tags: 'subject group|minutes|second term',
    },
    tr: {
      title: '2. Dönem Zümre Tutanağı',
      description: 'Birinci dönemin değerlendirmesi, eylem planı ve ikinci dönem takvimi.',
      tags: 'zümre|tutanak|ikinci dönem',
    },
  }),
  minutesOf('subjectGroup', 'second'),
);

export const groupMinutesYearEnd = starterForm(
  defineStrings('starter.groupMinutesYearEnd', {
    en: {
      title: 'Subject Group Minutes, Year End',
      description:
        'The review of the year, next year’s needs and the election of the head of group.',
      tags: 'subject group|minutes|year end',
    },
    tr: {
      title: 'Sene Sonu Zümre Tutanağı',
      description: 'Yılın değerlendirmesi, gelecek yılın ihtiyaçları ve zümre başkanı seçimi.',
      tags: 'zümre|tutanak|sene sonu',
    },
  }),
  minutesOf('subjectGroup', 'yearEnd'),
);

export const boardMinutes = starterForm(
  defineStrings('starter.boardMinutes', {
    en: {
      title: 'Class Teachers’ Board Minutes',
      description:
        'Agenda, discussion and decisions for this term’s meeting of one class’s teachers.',
      tags: 'ŞÖK|board|minutes',
    },
    tr: {
      title: 'ŞÖK Tutanağı',
      description:
        'Şube öğretmenler kurulunun bu dönemki toplantısı için gündem, görüşme ve kararlar.',
      tags: 'şube öğretmenler kurulu|tutanak',
    },
  }),
  minutesOf('classBoard'),
);

export const parentsMinutes = starterForm(
  defineStrings('starter.parentsMinutes', {
    en: {
      title: 'Parents’ Meeting Minutes and Signature List',
      description: 'The minutes of this term’s parents’ meeting, and a list for parents to sign.',
      tags: 'parent|meeting|minutes',
    },
    tr: {
      title: 'Veli Toplantı Tutanağı ve İmza Sirküsü',
      description: 'Bu dönemki veli toplantısının tutanağı ve velilerin imzalayacağı liste.',
      tags: 'veli|toplantı|tutanak',
    },
  }),
  minutesOf('parents'),
);
