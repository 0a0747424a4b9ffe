import { z } from 'zod';
import { showDay } from '../../../dates/dayNames';
import { markName } from '../../../homework/markNames';
import { completionPercent, TALLY_ORDER } from '../../../homework/tally';
import type { Language } from '../../../i18n/language';
import { standingsOf, type PupilStanding } from '../../../pupils/standing';
import { standingStrings as strings } from '../../../pupils/standingStrings';
import { rosterOf } from '../../../records/kinds/students';
import { scoreMarkName, showScore } from '../../../scoring/results';
import { showPercent } from '../../../text/numbers';
import { capitals } from '../../../text/text';
import { idField } from '../../../validation/fields';
import { missingRecord } from '../../../validation/refusal';
import { defineForm } from '../../form';
import type { Block, PaperColumn, Sheet } from '../../paper';
import { orDots, sheetHead, teacherSigner } from '../../parts';

/** How many of each list's latest rows leave the summary on one page. */
const ROOM = { missed: 5, scores: 12, interviews: 4 };

function tablesOf(
  { homework, missed, results, participation, interviews }: PupilStanding,
  language: Language,
): Block[] {
  const t = strings.in(language);
  const narrow = (heading: string): PaperColumn => ({ heading, width: 70, align: 'center' });

  const figures = (heading: string, cells: [label: string, value: string | number][]): Block[] => [
    { type: 'heading', text: heading },
    {
      type: 'table',
      columns: cells.map(([label]) => ({ heading: label, align: 'center' })),
      rows: [cells.map(([, value]) => String(value))],
    },
  ];

  function latest(list: keyof typeof ROOM, columns: PaperColumn[], all: string[][]): Block[] {
    const rows = all.slice(-ROOM[list]);
    const counts = { heading: t(list), shown: rows.length, all: all.length };
    return [
      { type: 'heading', text: rows.length < all.length ? t('latest', counts) : t(list) },
      rows.length > 0 ? { type: 'table', columns, rows } : { type: 'text', text: t('nothing') },
    ];
  }

  const completion = completionPercent(homework);
  const missedRows = missed.map(({ weekStart, title }) => [showDay(weekStart), title]);
  return [
    ...figures(t('homework'), [
      ...TALLY_ORDER.map((status): [string, number] => [
        markName(status, language),
        homework[status],
      ]),
      [t('completion'), completion === null ? '' : showPercent(completion, language)],
    ]),
    ...(missed.length > 0
      ? latest('missed', [narrow(t('week')), { heading: t('assignment') }], missedRows)
      : []),
    ...latest(
      'scores',
      [narrow(t('date')), { heading: t('assessment') }, narrow(t('score'))],
      results.map(({ date, title, score }) => [
        showDay(date),
        title,
        score?.mark ? scoreMarkName(score.mark, language) : showScore(score, language),
      ]),
    ),
    ...figures(t('participation'), [
      [t('plus'), participation.plus],
      [t('minus'), participation.minus],
    ]),
    ...latest(
      'interviews',
      [narrow(t('date')), { heading: t('parent') }, { heading: t('topic'), weight: 2 }],
      interviews.map(({ date, parentName, topic }) => [showDay(date), parentName, topic]),
    ),
  ];
}

export const studentSummary = defineForm({
  /** With no `studentId` it has a page for each student of the class. */
  params: z.object({ classId: idField, studentId: idField.optional() }),
  build(source, { classId, studentId }) {
    const { records, language, today } = source;
    const t = strings.in(language);
    const schoolClass = records.need('classes', classId);
    const pupils = studentId
      ? records.under('students', classId).filter(({ id }) => id === studentId)
      : rosterOf(records, classId);
    if (!pupils[0]) throw missingRecord();

    const head = sheetHead(source, schoolClass.academicYear, capitals(t('name'), language));
    const signatures = { signers: [teacherSigner(source, schoolClass)] };
    const sheets = standingsOf(records, classId, pupils).map((standing): Sheet => {
      const { pupil } = standing;
      const parentMet = standing.interviews.at(-1)?.parentName ?? '';
      const facts = [
        { label: t('student'), value: pupil.fullName },
        { label: t('number'), value: String(pupil.number) },
        { label: t('schoolClass'), value: schoolClass.name },
        { label: t('subject'), value: schoolClass.subject },
        { label: t('parent'), value: orDots(pupil.parentName || parentMet) },
        { label: t('date'), value: showDay(today) },
      ];
      return {
        orientation: 'portrait',
        ...head,
        blocks: [{ type: 'facts', perRow: 2, facts }, ...tablesOf(standing, language)],
        signatures,
      };
    });
    return {
      name: `${studentId ? pupils[0].fullName : schoolClass.name} ${t('name')}`,
      language,
      sheets,
    };
  },
});
