import { z } from 'zod';
import { showDay } from '../../../dates/dayNames';
import { termHalves } from '../../../dates/schoolWeeks';
import type { Language } from '../../../i18n/language';
import { defineStrings } from '../../../i18n/strings';
import { measurementsOf, showBmi } from '../../../pupils/growth';
import type { Measurement } from '../../../records/kinds/measurements';
import { rosterOf, type Pupil } from '../../../records/kinds/students';
import { showNumber } from '../../../text/numbers';
import { idField } from '../../../validation/fields';
import { classPaper } from '../../classPaper';
import { defineForm } from '../../form';
import type { PaperColumn } from '../../paper';
import { rosterCells, rosterColumns, teacherSigner } from '../../parts';

const strings = defineStrings('heightWeightForm', {
  en: {
    name: 'Height and Weight Table',
    term: 'TERM {{term}}',
    date: 'DATE',
    height: 'HT\n(cm)',
    weight: 'WT\n(kg)',
    bmi: 'BMI',
    note: 'Each term shows its latest measurement. BMI = weight (kg) ÷ height (m)².',
  },
  tr: {
    name: 'Boy-Kilo Ölçüm Çizelgesi',
    term: '{{term}}. DÖNEM',
    date: 'TARİH',
    height: 'BOY (cm)',
    weight: 'KİLO (kg)',
    bmi: 'BKİ',
    note: 'Her dönemin son ölçümü gösterilmiştir. BKİ = kilo (kg) ÷ boy (m)².',
  },
});

function termColumns(term: number, language: Language): PaperColumn[] {
  const t = strings.in(language);
  return (['date', 'height', 'weight', 'bmi'] as const).map((key) => ({
    group: t('term', { term }),
    heading: t(key),
    width: key === 'date' ? 56 : 33,
    align: 'center',
  }));
}

function termCells(measurement: Measurement | undefined, language: Language): string[] {
  if (!measurement) return ['', '', '', ''];
  const { date, heightCm, weightKg } = measurement;
  return [
    showDay(date),
    showNumber(heightCm, language),
    showNumber(weightKg, language),
    showBmi(measurement, language),
  ];
}

export const heightWeight = defineForm({
  params: z.object({ classId: idField, blank: z.boolean().default(false) }),
  build(source, { classId, blank }) {
    const { records, content, language } = source;
    const t = strings.in(language);
    const schoolClass = records.need('classes', classId);
    const turn = termHalves(content.calendar, schoolClass.academicYear)[2].from;

    function rowOf(pupil: Pupil, index: number): string[] {
      const taken = blank ? [] : measurementsOf(records, pupil.id);
      return [
        ...rosterCells(pupil, index),
        ...termCells(taken.filter(({ date }) => date < turn).at(-1), language),
        ...termCells(taken.filter(({ date }) => date >= turn).at(-1), language),
      ];
    }

    const columns = [
      ...rosterColumns(language),
      ...termColumns(1, language),
      ...termColumns(2, language),
    ];
    return classPaper(source, schoolClass, t('name'), {
      blocks: [
        {
          type: 'table',
          dense: true,
          columns,
          rows: rosterOf(records, classId).map(rowOf),
          minRowHeight: 14,
        },
        { type: 'text', size: 'small', text: t('note') },
      ],
      signatures: { signers: [teacherSigner(source, schoolClass)] },
    });
  },
});
