import { defineStrings } from '@divit/domain/i18n/strings';
import { DOTTED_DATE, letterheadOf, orDots } from '@divit/domain/papers/parts';
import { capitals } from '@divit/domain/text/text';
import {
  approved,
  asSubjectTeacher,
  boxesToFill,
  columnsOf,
  emptyRows,
  factsToFill,
  heading,
  paragraph,
  tableToFill,
} from '../formParts';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.leavePetition', {
  en: {
    title: 'Petition for Excused Leave',
    description:
      'A request for leave, addressed to the principal’s office, with the lessons that it affects.',
    tags: 'leave|petition|personnel',
    addressee: 'TO THE PRINCIPAL OF {{office}}',
    body: 'I am a teacher at your school. For the reason given below, I ask to be granted .......... days of excused leave from ..... / ..... / ...........\nI respectfully submit this for your consideration.',
    reason: 'Reason',
    lessons: 'LESSONS AND DUTIES DURING THE LEAVE',
    columns: 'DATE|LESSON|CLASS|SUBJECT / DUTY|MAKE-UP DATE',
    contact: 'Identity Number|Address During Leave|Telephone|Enclosure, If Any',
  },
  tr: {
    title: 'Mazeret İzni Dilekçesi',
    description: 'Okul müdürlüğüne hitaben, o günlerdeki dersleri de gösteren izin dilekçesi.',
    tags: 'izin|dilekçe|özlük',
    addressee: '{{office}}NE',
    body: 'Okulunuzda öğretmen olarak görev yapmaktayım. Aşağıda belirttiğim mazeretim nedeniyle ..... / ..... / .......... tarihinden itibaren .......... gün süreyle mazeret izinli sayılmak istiyorum.\nBilgilerinizi ve gereğini arz ederim.',
    reason: 'Mazeretim',
    lessons: 'İZİN SÜRESİNE RASTLAYAN DERS VE NÖBETLER',
    columns: 'TARİH|SAAT|SINIF|DERS / GÖREV|TELAFİ TARİHİ',
    contact: 'T.C. Kimlik No|İzindeki Adresim|Telefon|Ek (varsa belge)',
  },
});

export const leavePetition = starterForm(strings, (source, t) => ({
  orientation: 'portrait',
  // A petition is her own letter, so it is addressed to the school and bears no letterhead.
  letterhead: [],
  title: [
    t('addressee', { office: letterheadOf(source).at(-1) ?? '' }),
    orDots(
      capitals([source.profile.district, source.profile.province].filter(Boolean).join(' / ')),
    ),
  ],
  blocks: [
    { type: 'text', align: 'right', text: DOTTED_DATE },
    paragraph(t('body')),
    ...boxesToFill(t('reason'), 4),
    heading(t('lessons')),
    tableToFill(columnsOf(t('columns'), [2, 1, 1, 4, 2]), emptyRows(6)),
    factsToFill(t('contact')),
  ],
  signatures: approved(source, [asSubjectTeacher(source)]),
}));
