import { z } from 'zod';
import { showDay } from '../../../dates/dayNames';
import type { Language } from '../../../i18n/language';
import { defineStrings } from '../../../i18n/strings';
import { fromTheLeft, landmarkStrings } from '../../../seating/landmarks';
import { pupilAt, roomOf, seatRows, type Desks, type Room } from '../../../seating/room';
import { idField } from '../../../validation/fields';
import { classPaper } from '../../classPaper';
import { defineForm } from '../../form';
import type { Block, PaperCell, PaperColumn, StyledCell, TableBlock } from '../../paper';
import { formTeacherSigner } from '../../parts';

const FLOOR: StyledCell = { text: '', open: true };
const AISLE_WIDTH = 12;
// The desks share this height, so that the largest room still takes one page.
const DESKS_HEIGHT = 470;
const TALLEST_DESK = 76;
const MOST_ROOMY_SEATS = 6;
const MOST_ROOMY_ROWS = 7;
const LONGEST_WHOLE_NAME = 28;

const strings = defineStrings('seatingPlanForm', {
  en: {
    name: 'Seating Plan',
    empty: 'EMPTY',
    unseated: 'Not yet seated: {{names}}',
    closing: 'Students: {{students}} · Date: {{date}}',
  },
  tr: {
    name: 'Oturma Planı',
    empty: 'BOŞ',
    unseated: 'Yeri belirlenmeyen öğrenciler: {{names}}',
    closing: 'Sınıf Mevcudu: {{students}} · Tarih: {{date}}',
  },
});

/** A very long name keeps its first and last words, with initials between. */
function deskName(fullName: string): string {
  if (fullName.length <= LONGEST_WHOLE_NAME) return fullName;
  return fullName.replace(/ (\S)\S*(?= )/gu, ' $1.');
}

function frontOfRoom({ doorSide }: Desks, language: Language): TableBlock {
  const t = landmarkStrings.in(language);
  const landmark = (text: string): StyledCell => ({ text, bold: true, shaded: true });
  const parts: [PaperColumn, PaperCell][] = [
    [{ weight: 2 }, landmark(t('window'))],
    [{ width: AISLE_WIDTH }, FLOOR],
    [{ weight: 2 }, t('teacherDesk')],
    [{ width: AISLE_WIDTH }, FLOOR],
    [{ weight: 6 }, landmark(t('board'))],
    [{ weight: 2.7 }, FLOOR],
    [{ weight: 2 }, landmark(t('door'))],
  ];
  const placed = fromTheLeft(doorSide, parts);
  return {
    type: 'table',
    columns: placed.map(([column]) => ({ ...column, align: 'center' })),
    rows: [placed.map(([, cell]) => cell)],
  };
}

function withAisles<Item>(desks: Item[][], aisle: Item): Item[] {
  return desks.flatMap((desk, block) => (block === 0 ? desk : [aisle, ...desk]));
}

function deskTable(room: Room, emptySeat: string): TableBlock {
  const { blocks, rows, deskSize } = room.desks;
  const layout = seatRows(room.desks);
  const seatColumn = (): PaperColumn => ({ align: 'center' });
  const seatCell = (seat: number): PaperCell => {
    const pupil = pupilAt(room, seat);
    return pupil ? `${deskName(pupil.fullName)}\n${pupil.number}` : emptySeat;
  };
  return {
    type: 'table',
    columns: withAisles(
      (layout[0] ?? []).map((desk) => desk.map(seatColumn)),
      { width: AISLE_WIDTH },
    ),
    rows: layout.map((row) =>
      withAisles(
        row.map((desk) => desk.map(seatCell)),
        FLOOR,
      ),
    ),
    dense: blocks * deskSize > MOST_ROOMY_SEATS || rows > MOST_ROOMY_ROWS,
    minRowHeight: Math.min(TALLEST_DESK, Math.floor(DESKS_HEIGHT / rows)),
  };
}

/** Seen from above with the board at the top, as on the screen. */
export const seatingPlan = defineForm({
  params: z.object({ classId: idField, blank: z.boolean().default(false) }),
  build(source, { classId, blank }) {
    const { records, language, today } = source;
    const t = strings.in(language);
    const schoolClass = records.need('classes', classId);
    const room = roomOf(records, classId);
    const names = room.unseated.map(({ number, fullName }) => `${fullName} (${number})`).join(', ');
    const unseated: Block[] =
      names && !blank ? [{ type: 'text', size: 'small', text: t('unseated', { names }) }] : [];

    return classPaper(source, schoolClass, t('name'), {
      blocks: [
        frontOfRoom(room.desks, language),
        blank ? deskTable({ ...room, seats: [] }, '') : deskTable(room, t('empty')),
        ...unseated,
        {
          type: 'text',
          text: t('closing', { students: room.roster.length, date: showDay(today) }),
        },
      ],
      signatures: { signers: [formTeacherSigner(source, schoolClass.grade)] },
    });
  },
});
