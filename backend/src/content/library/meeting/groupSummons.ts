import { defineStrings } from '@divit/domain/i18n/strings';
import { meetingOf, nearestMeetingTerm } from '@divit/domain/meetings/meeting';
import { agendaList } from '@divit/domain/papers/forms/meetings/groupReport';
import { orDots } from '@divit/domain/papers/parts';
import {
  approved,
  columnsOf,
  factsToFill,
  headed,
  heading,
  inRole,
  numberedRows,
  paragraph,
  ROW_NUMBER,
  tableToFill,
} from '../formParts';
import { blankSource } from '../blankSource';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.groupSummons', {
  en: {
    title: 'Notice of a Subject Group Meeting',
    description:
      'Announces the agenda of the coming subject group meeting, with a list for members to sign.',
    tags: 'subject group|agenda|notice',
    body: 'The {{group}} subject group will meet on the day and at the time and place below to discuss this agenda. Please send any item that you wish to add before the meeting, and come prepared.',
    facts: 'Meeting No.|Date=..... / ..... / ..........|Time|Place',
    agenda: 'AGENDA',
    receipt: 'ACKNOWLEDGEMENT OF RECEIPT',
    columns: 'NO.|FULL NAME|DATE|SIGNATURE',
    chair: 'Head of Group',
  },
  tr: {
    title: 'Zümre Toplantısı Çağrı Yazısı',
    description: 'Sıradaki zümre toplantısının gündemini duyuran yazı ve tebliğ-tebellüğ listesi.',
    tags: 'zümre|gündem|duyuru',
    body: '{{group}} zümre öğretmenler kurulu, aşağıda belirtilen gün, saat ve yerde gündem maddelerini görüşmek üzere toplanacaktır. Gündeme eklenmesini istediğiniz konuları toplantıdan önce bildirmenizi ve toplantıya hazırlıklı katılmanızı rica ederim.',
    facts: 'Toplantı No|Toplantı Tarihi=..... / ..... / ..........|Toplantı Saati|Toplantı Yeri',
    agenda: 'GÜNDEM MADDELERİ',
    receipt: 'TEBLİĞ-TEBELLÜĞ LİSTESİ',
    columns: 'S.NO|ADI SOYADI|TARİH|İMZA',
    chair: 'Zümre Başkanı',
  },
});

export const groupSummons = starterForm(strings, (source, t) => {
  const { circle, agenda, members } = meetingOf(blankSource(source), {
    meetingType: 'subjectGroup',
    term: nearestMeetingTerm(source.today),
  });
  const named = members.map((name, index) => [String(index + 1), name]);
  return {
    orientation: 'portrait',
    ...headed(source, t('title')),
    blocks: [
      paragraph(t('body', { group: orDots(circle.subject) })),
      factsToFill(t('facts'), 2),
      heading(t('agenda')),
      agendaList(agenda),
      heading(t('receipt')),
      tableToFill(
        columnsOf(t('columns'), [ROW_NUMBER, 2, 1, 1]),
        named.length > 0 ? named : numberedRows(4),
      ),
    ],
    signatures: approved(source, [inRole(source, t('chair'))]),
  };
});
