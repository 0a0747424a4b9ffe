import { z } from 'zod';
import { countFrom } from '../../../lists';
import { rosterOf } from '../../../records/kinds/students';
import { idField } from '../../../validation/fields';
import { classPaper } from '../../classPaper';
import { defineForm } from '../../form';
import { rosterCells, rosterColumns } from '../../parts';
import { rosterPaperStrings } from './strings';

/** For whatever she is collecting or ticking off that day. */
const SPARE_COLUMNS = countFrom(1, 5).map(() => ({ heading: '', width: 44 }));

export const classList = defineForm({
  params: z.object({ classId: idField }),
  build(source, { classId }) {
    const { records, language } = source;
    const t = rosterPaperStrings.in(language);
    const schoolClass = records.need('classes', classId);
    const roster = rosterOf(records, classId);
    return classPaper(source, schoolClass, t('classList'), {
      blocks: [
        {
          type: 'table',
          columns: [...rosterColumns(language), ...SPARE_COLUMNS],
          rows: roster.map((pupil, index) => [
            ...rosterCells(pupil, index),
            ...SPARE_COLUMNS.map(() => ''),
          ]),
        },
        { type: 'text', text: t('count', { count: roster.length }), bold: true },
      ],
    });
  },
});
