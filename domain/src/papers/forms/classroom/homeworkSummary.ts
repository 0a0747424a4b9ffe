import { z } from 'zod';
import { termSpan } from '../../../dates/termSpan';
import { markName } from '../../../homework/markNames';
import {
  classHomework,
  completionPercent,
  TALLY_ORDER,
  type MarkTally,
} from '../../../homework/tally';
import type { Language } from '../../../i18n/language';
import { defineStrings } from '../../../i18n/strings';
import { showPercent } from '../../../text/numbers';
import { capitals } from '../../../text/text';
import { idField } from '../../../validation/fields';
import { defineForm } from '../../form';
import type { PaperColumn } from '../../paper';
import { lessonTitle, rosterCells, rosterColumns, sheetHead, teacherSigner } from '../../parts';

const strings = defineStrings('homeworkSummaryForm', {
  en: {
    yearSummary: 'Homework Summary',
    termSummary: 'Term {{term}} Homework Summary',
    completion: 'Rate',
    total: 'WHOLE CLASS',
    note: 'Assignments given: {{assignments}}. The rate counts checked homework only, and a partial one as half.',
  },
  tr: {
    yearSummary: 'Ödev Takip Özeti',
    termSummary: '{{term}}. Dönem Ödev Takip Özeti',
    completion: 'Oran',
    total: 'SINIF GENELİ',
    note: 'Verilen ödev sayısı: {{assignments}}. Oran, kontrol edilen ödevler üzerinden hesaplanır; kısmen yapılan ödev yarım sayılır.',
  },
});

function tallyCells(tally: MarkTally, language: Language): string[] {
  const percent = completionPercent(tally);
  return [
    ...TALLY_ORDER.map((status) => String(tally[status])),
    percent === null ? '' : showPercent(percent, language),
  ];
}

export const homeworkSummary = defineForm({
  params: z.object({ classId: idField, term: z.literal([1, 2]).optional() }),
  build(source, { classId, term }) {
    const { records, content, language } = source;
    const t = strings.in(language);
    const schoolClass = records.need('classes', classId);
    const { name, subject, academicYear } = schoolClass;
    const span = termSpan(content.calendar, academicYear, term);
    const { assignments, standings, total } = classHomework(records, classId, span);

    const summary = term ? t('termSummary', { term }) : t('yearSummary');
    const title = `${lessonTitle(schoolClass, language)} ${capitals(summary, language)}`;
    const names = rosterColumns(language);
    const figures = [
      ...TALLY_ORDER.map((status) => markName(status, language)),
      t('completion'),
    ].map((heading): PaperColumn => ({
      heading: capitals(heading, language),
      width: 58,
      align: 'center',
    }));
    const rows = standings.map(({ pupil, tally }, index) => [
      ...rosterCells(pupil, index),
      ...tallyCells(tally, language),
    ]);
    const totalRow = [
      { text: t('total'), span: names.length, align: 'right' as const },
      ...tallyCells(total, language).map((text) => ({ text })),
    ].map((cell) => ({ ...cell, bold: true, shaded: true }));

    return {
      name: `${name} ${subject} ${summary}`,
      language,
      sheets: [
        {
          orientation: 'portrait',
          ...sheetHead(source, academicYear, title),
          blocks: [
            {
              type: 'table',
              columns: [...names, ...figures],
              rows: [...rows, totalRow],
            },
            { type: 'text', size: 'small', text: t('note', { assignments }) },
          ],
          signatures: { signers: [teacherSigner(source, schoolClass)] },
        },
      ],
    };
  },
});
