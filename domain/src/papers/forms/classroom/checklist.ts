import { z } from 'zod';
import { showDay } from '../../../dates/dayNames';
import { shiftDay } from '../../../dates/days';
import { assignmentsOfWeek } from '../../../homework/assignments';
import { markName } from '../../../homework/markNames';
import { markOf } from '../../../homework/marks';
import { CHECKED_STATUSES, countMarks, TALLY_ORDER } from '../../../homework/tally';
import { defineStrings } from '../../../i18n/strings';
import { countFrom } from '../../../lists';
import type { HomeworkItem, MarkStatus } from '../../../records/kinds/homework';
import { rosterOf, type Pupil } from '../../../records/kinds/students';
import { capitals } from '../../../text/text';
import { idField, mondayField } from '../../../validation/fields';
import { defineForm, type PaperSource } from '../../form';
import type { Block, PaperColumn } from '../../paper';
import { lessonTitle, rosterCells, rosterColumns, sheetHead, teacherSigner } from '../../parts';

const SIGNS: Record<MarkStatus, string> = { done: '+', partial: '±', missing: '−', notChecked: '' };
const COLUMNS_PER_SHEET = 10;
const COLUMNS_OF_AN_EMPTY_WEEK = 5;
// What the headings of one sheet can hold between them in three lines.
const HEADING_CHARACTERS = 240;
// The names' width, against that of all the assignments.
const NAME_SHARE = 0.4;
// With more, the titles' words would widen their columns until the names wrap.
const MOST_UPRIGHT_HEADINGS = 6;

const strings = defineStrings('checklistForm', {
  en: {
    name: '{{name}} {{subject}} Homework Checklist {{week}}',
    title: '{{lesson}} HOMEWORK CHECKLIST ({{from}} – {{to}})',
    numbered: 'Homework {{number}}',
    total: 'TOTAL',
    blank: 'blank',
  },
  tr: {
    name: '{{name}} {{subject}} Ödev Kontrol Çizelgesi {{week}}',
    title: '{{lesson}} ÖDEV KONTROL ÇİZELGESİ ({{from}} – {{to}})',
    numbered: '{{number}}. Ödev',
    total: 'TOPLAM',
    blank: 'boş',
  },
});

type Slot = { number: number; item: HomeworkItem | undefined };

/** A title too long for its column gives way to a number, and is written out under the table. */
function headingsOf({ language }: PaperSource, slots: Slot[]) {
  return slots.map(({ number, item }) => {
    const heading = strings.in(language)('numbered', { number });
    if (!item) return { heading };
    const fits = item.title.length <= HEADING_CHARACTERS / slots.length;
    return fits ? { heading: item.title } : { heading, note: `${heading}: ${item.title}` };
  });
}

function gridBlocks(source: PaperSource, roster: Pupil[], slots: Slot[], blank: boolean): Block[] {
  const { records, language } = source;
  const t = strings.in(language);
  const items = slots.flatMap(({ item }) => item ?? []);
  const headings = headingsOf(source, slots);
  const totalsOf = (pupils: Pupil[]) => {
    const tally = countMarks(records, items, pupils);
    return CHECKED_STATUSES.map((status) => (blank ? '' : String(tally[status])));
  };

  const columns: PaperColumn[] = [
    ...rosterColumns(language, Math.max(1, slots.length * NAME_SHARE)),
    ...headings.map(({ heading }) => ({
      heading,
      align: 'center' as const,
      rotated: slots.length > MOST_UPRIGHT_HEADINGS,
    })),
    ...CHECKED_STATUSES.map((status) => ({
      heading: capitals(markName(status, language), language),
      width: 54,
      align: 'center' as const,
    })),
  ];
  const rows = roster.map((pupil, index) => [
    ...rosterCells(pupil, index),
    ...slots.map(({ item }) => ({
      text: item && !blank ? SIGNS[markOf(records, item.id, pupil.id)] : '',
      bold: true,
    })),
    ...totalsOf([pupil]),
  ]);
  const totalRow = [
    { text: t('total'), span: columns.length - CHECKED_STATUSES.length, align: 'right' as const },
    ...totalsOf(roster).map((text) => ({ text })),
  ].map((cell) => ({ ...cell, bold: true, shaded: true }));

  const legend = TALLY_ORDER.map(
    (status) => `(${SIGNS[status] || t('blank')}) ${markName(status, language)}`,
  );
  const notes = [legend.join(' · '), ...headings.flatMap(({ note }) => note ?? [])];
  return [
    { type: 'table', columns, rows: [...rows, totalRow] },
    { type: 'text', size: 'small', text: notes.join('\n') },
  ];
}

export const checklist = defineForm({
  params: z.object({
    classId: idField,
    weekStart: mondayField,
    blank: z.boolean().default(false),
  }),
  build(source, { classId, weekStart, blank }) {
    const { records, language } = source;
    const t = strings.in(language);
    const schoolClass = records.need('classes', classId);
    const { name, subject, academicYear } = schoolClass;
    const roster = rosterOf(records, classId);
    const items = assignmentsOfWeek(records, classId, weekStart);
    const slots = countFrom(1, items.length || COLUMNS_OF_AN_EMPTY_WEEK).map((number) => ({
      number,
      item: items[number - 1],
    }));
    const title = t('title', {
      lesson: lessonTitle(schoolClass, language),
      from: showDay(weekStart),
      to: showDay(shiftDay(weekStart, 6)),
    });

    return {
      name: t('name', { name, subject, week: showDay(weekStart) }),
      language,
      sheets: countFrom(1, Math.ceil(slots.length / COLUMNS_PER_SHEET)).map((sheet) => ({
        orientation: 'landscape',
        ...sheetHead(source, academicYear, title),
        blocks: gridBlocks(
          source,
          roster,
          slots.slice((sheet - 1) * COLUMNS_PER_SHEET, sheet * COLUMNS_PER_SHEET),
          blank || items.length === 0,
        ),
        signatures: { signers: [teacherSigner(source, schoolClass)] },
      })),
    };
  },
});
