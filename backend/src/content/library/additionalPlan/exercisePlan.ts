import { localize } from '@divit/domain/i18n/language';
import { defineStrings } from '@divit/domain/i18n/strings';
import {
  DOTTED_DATE,
  DOTTED_LINE,
  principalApproval,
  rosterColumns,
} from '@divit/domain/papers/parts';
import {
  approved,
  asSubjectTeacher,
  columnsOf,
  factsToFill,
  headed,
  itemsOf,
  monthTitle,
  numberedRows,
  paragraph,
  tableToFill,
} from '../formParts';
import { starterForm } from '../starterForm';
import { chessSessions } from './chessSessions';

const strings = defineStrings('starter.exercisePlan', {
  en: {
    title: 'Extracurricular Training Plan',
    description:
      '32 weeks of training outside lessons, written for chess, with a student list and district approval.',
    tags: 'extracurricular|training|chess',
    heading: 'Extracurricular Training Plan',
    facts: 'Field=Chess|Hours a Week|First and Last Dates',
    aim: 'Aim: that students use their free time well, and gain concentration, planning, judgement and a sense of fair play.',
    columns: 'DATE|DAY|TIME|PLACE|TOPIC',
    students: 'Students Taking Part in the Training',
    studentColumns: 'CLASS|PARENT’S CONSENT',
    consent: 'AUTHORISED',
    director: 'District Director of National Education',
  },
  tr: {
    title: 'Egzersiz Planı',
    description:
      'Satranç örneğiyle 32 haftalık ders dışı eğitim planı, öğrenci listesi ve ilçe onayı.',
    tags: 'egzersiz|ders dışı eğitim|satranç',
    heading: 'Ders Dışı Eğitim (Egzersiz) Planı',
    facts: 'Çalışma Alanı=Satranç|Haftalık Saat|Başlama ve Bitiş Tarihi',
    aim: 'Amaç: Öğrencilerin serbest zamanlarını verimli değerlendirmeleri; dikkat, planlama ve karar verme becerileri ile centilmenlik anlayışı kazanmaları.',
    columns: 'TARİH|GÜN|SAAT|YER|KONU',
    students: 'Ders Dışı Eğitim Çalışmasına Katılacak Öğrenciler',
    studentColumns: 'SINIFI|VELİ İZNİ',
    consent: 'OLUR',
    director: 'İlçe Millî Eğitim Müdürü',
  },
});

export const exercisePlan = starterForm(strings, (source, t) => {
  const sessions = localize(chessSessions, source.language).flatMap(({ month, topics }) => [
    { band: monthTitle(source, month) },
    ...itemsOf(topics).map((topic) => ['', '', '', '', topic]),
  ]);
  const listColumns = [...rosterColumns(source.language), ...columnsOf(t('studentColumns'), [])];
  return [
    {
      orientation: 'landscape',
      ...headed(source, t('heading')),
      blocks: [
        factsToFill(t('facts'), 3),
        paragraph(t('aim')),
        { type: 'table', columns: columnsOf(t('columns'), [1, 1, 1, 1, 6]), rows: sessions },
      ],
      signatures: {
        signers: [asSubjectTeacher(source), principalApproval(source)],
        approval: {
          verdict: t('consent'),
          date: DOTTED_DATE,
          name: DOTTED_LINE,
          role: t('director'),
        },
      },
    },
    {
      orientation: 'portrait',
      ...headed(source, t('students')),
      blocks: [tableToFill(listColumns, numberedRows(20))],
      signatures: approved(source, [asSubjectTeacher(source)]),
    },
  ];
});
