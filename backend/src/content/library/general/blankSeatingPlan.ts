import { defineStrings } from '@divit/domain/i18n/strings';
import { seatingPlan } from '@divit/domain/papers/forms/classroom/seatingPlan';
import { factsToFill } from '../formParts';
import { BLANK_ID, blankClass, blankSource } from '../blankSource';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.blankSeatingPlan', {
  en: {
    title: 'Seating Plan',
    description: 'An empty room of 36 seats, with the board, door and windows marked.',
    tags: 'class|seating|room',
    closing: 'Students|Date=..... / ..... / ..........',
  },
  tr: {
    title: 'Oturma Planı',
    description: 'Tahta, kapı ve pencerenin gösterildiği, 36 kişilik boş sınıf krokisi.',
    tags: 'sınıf|oturma düzeni|kroki',
    closing: 'Sınıf Mevcudu|Tarih=..... / ..... / ..........',
  },
});

export const blankSeatingPlan = starterForm(strings, (source, t) => {
  const classId = BLANK_ID;
  const room = blankSource(source, [
    blankClass(source),
    { kind: 'seating-plans', op: 'put', data: { classId, blocks: 3, rows: 6 } },
  ]);
  return seatingPlan
    .build(room, seatingPlan.params.parse({ classId, blank: true }))
    .sheets.map((sheet) => ({
      ...sheet,
      blocks: [...sheet.blocks.filter(({ type }) => type !== 'text'), factsToFill(t('closing'), 2)],
    }));
});
