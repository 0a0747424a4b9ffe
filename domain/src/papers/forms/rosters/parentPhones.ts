import { z } from 'zod';
import { showDay } from '../../../dates/dayNames';
import { rosterOf } from '../../../records/kinds/students';
import { parentLabel } from '../../../rosters/rosterView';
import { idField } from '../../../validation/fields';
import { dialledPhone } from '../../../validation/phone';
import { classPaper } from '../../classPaper';
import { defineForm } from '../../form';
import { DOTTED_DATE, formTeacherSigner, rosterCells, rosterColumns } from '../../parts';
import { rosterPaperStrings } from './strings';

/** Blank, it goes round at a parents' meeting to be filled in. */
export const parentPhones = defineForm({
  params: z.object({ classId: idField, blank: z.boolean().default(false) }),
  build(source, { classId, blank }) {
    const { records, language, today } = source;
    const t = rosterPaperStrings.in(language);
    const schoolClass = records.need('classes', classId);
    const roster = rosterOf(records, classId);
    const date = blank ? DOTTED_DATE : showDay(today);
    return classPaper(source, schoolClass, t('parentPhones'), {
      blocks: [
        {
          type: 'table',
          columns: [
            ...rosterColumns(language),
            { heading: t('parent'), weight: 3.4 },
            { heading: t('phone'), width: 100, align: 'center' },
          ],
          rows: roster.map((pupil, index) => [
            ...rosterCells(pupil, index),
            ...(blank ? ['', ''] : [parentLabel(pupil), dialledPhone(pupil.parentPhone)]),
          ]),
        },
        {
          type: 'text',
          text: `${t('count', { count: roster.length })}\n${t('date', { date })}`,
        },
      ],
      signatures: { signers: [formTeacherSigner(source, schoolClass.grade)] },
    });
  },
});
