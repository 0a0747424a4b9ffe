import { expect, test } from 'vitest';
import { classWith, update } from '../../../../../test/support/edits';
import { paperSource } from '../../../../../test/support/paperSource';
import { layOutPaper } from '../../layout/layOutPaper';
import { classList } from './classList';
import { parentPhones } from './parentPhones';

test('the phone list keeps leading zeros and students with no phone, and prints no notes', () => {
  const { classId, studentIds, edits } = classWith(['Ali Kurgu', 'Ali Kurgu', 'Can Taslak']);
  const parent = {
    parentName: 'Ayşe Kurgu',
    parentRelation: 'Annesi',
    parentPhone: '500 000 00 01',
  };
  edits.push(
    update('students', { id: studentIds[0], ...parent, notes: 'Gizli' }),
    update('students', { id: studentIds[2], active: false }),
  );
  const [sheet] = parentPhones.build(paperSource({ edits }), { classId }).sheets;
  expect(sheet.title).toEqual([
    '2025-2026 EĞİTİM-ÖĞRETİM YILI',
    '7/A SINIFI VELİ İLETİŞİM LİSTESİ',
  ]);
  expect(sheet.blocks[0].rows).toEqual([
    ['1', '11', 'Ali Kurgu', 'Ayşe Kurgu (Annesi)', '05000000001'],
    ['2', '12', 'Ali Kurgu', '', ''],
  ]);
  expect(sheet.blocks[1].text).toBe('Öğrenci Sayısı: 2\nTarih: 04.03.2026');
  expect(sheet.signatures.signers).toEqual([
    { name: 'Işıl KURGU', role: 'Sınıf Rehber Öğretmeni' },
  ]);
  expect(
    JSON.stringify(parentPhones.build(paperSource({ edits }), { classId, blank: true })),
  ).not.toMatch(/Ayşe|0500/);
});

test.each(Object.entries({ classList, parentPhones }))(
  'forty students fit one page of the %s',
  (_, form) => {
    const { classId, edits } = classWith(Array(40).fill('Zeynep Naz Denemeci'));
    const paper = form.build(paperSource({ edits }), { classId });
    expect(layOutPaper(paper).sheets[0].pages).toHaveLength(1);
  },
);
