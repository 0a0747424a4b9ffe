import { monthOf } from '@divit/domain/dates/dayNames';
import { schoolYearOf, schoolYearSpan } from '@divit/domain/dates/schoolYear';
import { localize } from '@divit/domain/i18n/language';
import { defineStrings } from '@divit/domain/i18n/strings';
import { groupInto } from '@divit/domain/lists';
import { DOTTED_LINE } from '@divit/domain/papers/parts';
import { entriesWithin } from '@divit/domain/plans/weekWords';
import { clubSignatures } from '../clubSignatures';
import { columnsOf, headed, monthTitle, narrow, rowLabel } from '../formParts';
import { starterForm } from '../starterForm';
import { clubWork } from './clubWork';

const strings = defineStrings('starter.clubPlan', {
  en: {
    title: 'Club Annual Work Plan',
    description:
      'Aims, activities and commemorative days from September to June, to suit any club.',
    tags: 'club|social activities|annual plan',
    heading: 'Club Annual Work Plan',
    columns: 'MONTH|AIM|ACTIVITIES|COMMEMORATIVE DAYS AND WEEKS',
  },
  tr: {
    title: 'Kulüp Yıllık Çalışma Planı',
    description:
      'Her kulübe uyan, eylülden hazirana amaçlar, etkinlikler, belirli gün ve haftalar.',
    tags: 'kulüp|sosyal etkinlik|yıllık plan',
    heading: 'Kulübü Yıllık Çalışma Planı',
    columns: 'AY|AMAÇ|YAPILACAK ETKİNLİKLER|BELİRLİ GÜN VE HAFTALAR',
  },
});

export const clubPlan = starterForm(strings, (source, t) => {
  const year = schoolYearSpan(schoolYearOf(source.today));
  const occasions = groupInto(
    entriesWithin(source.content.calendar, 'commemoration', year),
    ({ date }) => monthOf(date),
  );
  return {
    orientation: 'landscape',
    ...headed(source, t('heading'), DOTTED_LINE),
    blocks: [
      {
        type: 'table',
        columns: columnsOf(t('columns'), [narrow(76), 2, 5, 3]),
        rows: localize(clubWork, source.language).map(({ month, aim, activities }) => [
          rowLabel(monthTitle(source, month)),
          aim,
          activities,
          (occasions.get(month) ?? []).map(({ title }) => title).join('\n'),
        ]),
      },
    ],
    signatures: clubSignatures(source),
  };
});
