import { defineStrings } from '@divit/domain/i18n/strings';
import { meetingOf, nearestMeetingTerm } from '@divit/domain/meetings/meeting';
import { agendaList } from '@divit/domain/papers/forms/meetings/groupReport';
import { asFormTeacher, factsToFill, headed, heading, paragraph } from '../formParts';
import { blankSource } from '../blankSource';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.parentsInvitation', {
  en: {
    title: 'Invitation to a Parents’ Meeting',
    description: 'An invitation with the agenda and a reply slip to cut off and return.',
    tags: 'parent|meeting|invitation',
    body: 'Dear Parent,\nWe are holding a class meeting to review your child’s progress together and to hear your views. Your being there matters to your child. Please join us on the day and at the time below.',
    facts: 'Class|Date=..... / ..... / ..........|Time|Place',
    agenda: 'AGENDA',
    slip: 'REPLY (please fill in and return with your child)',
    reply:
      'Student’s Full Name|Parent’s Full Name|The Meeting=( ) I will come   ( ) I cannot come, and would like to meet separately|A Topic I Would Like Discussed|Date and Signature',
  },
  tr: {
    title: 'Veli Toplantı Davetiyesi',
    description: 'Gündemi ve kesilip geri gönderilecek yanıt bölümüyle veli daveti.',
    tags: 'veli|toplantı|davet',
    body: 'Sayın Velimiz,\nÖğrencimizin okuldaki gelişimini birlikte değerlendirmek ve görüşlerinizi almak üzere sınıf veli toplantısı yapılacaktır. Katılımınız öğrencimiz için değerlidir. Aşağıda belirtilen gün ve saatte toplantıya katılmanızı rica eder, saygılar sunarım.',
    facts: 'Sınıfı|Toplantı Tarihi=..... / ..... / ..........|Toplantı Saati|Toplantı Yeri',
    agenda: 'GÜNDEM',
    slip: 'YANIT BÖLÜMÜ (doldurup öğrencinizle geri gönderiniz)',
    reply:
      'Öğrencinin Adı Soyadı|Velinin Adı Soyadı|Toplantıya=( ) Katılacağım   ( ) Katılamayacağım, ayrıca görüşmek istiyorum|Görüşülmesini İstediğim Konu|Tarih ve İmza',
  },
});

export const parentsInvitation = starterForm(strings, (source, t) => {
  const term = nearestMeetingTerm(source.today);
  const { agenda } = meetingOf(blankSource(source), { meetingType: 'parents', term });
  const { name, role } = asFormTeacher(source);
  return {
    orientation: 'portrait',
    ...headed(source, t('title')),
    blocks: [
      paragraph(t('body')),
      factsToFill(t('facts'), 2),
      heading(t('agenda')),
      agendaList(agenda),
      // She signs above the cut, so that her name stays on the part that the parent keeps.
      { type: 'space', height: 30 },
      { type: 'text', align: 'right', text: `${name}\n${role}` },
      { type: 'space', height: 40 },
      { type: 'text', align: 'center', text: '- '.repeat(60) },
      heading(t('slip')),
      factsToFill(t('reply')),
    ],
  };
});
