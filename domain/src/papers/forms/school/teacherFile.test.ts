import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { dutyListOf } from '../../../../../test/support/duties';
import { classWith, put } from '../../../../../test/support/edits';
import { filedYear } from '../../../../../test/support/filedYear';
import { makeOutcomes } from '../../../../../test/support/outcomes';
import { paperSource } from '../../../../../test/support/paperSource';
import { FILE_PARTS } from '../../../inspection/targets';
import { teacherFile } from './teacherFile';

const { edits, fullClassId, bareClassId } = filedYear();
const PRIVATE = ['05000000001', 'Aile içi durum', '45,5'];

const fileOf = (params, given = {}) =>
  teacherFile.build(
    paperSource({ edits, outcomes: makeOutcomes(12), ...given }),
    teacherFile.params.parse(params),
  );
const contentsOf = ({ sheets }) => sheets.flatMap(({ contentsEntry }) => contentsEntry ?? []);
const like = (...patterns) => patterns.map((pattern) => expect.stringMatching(pattern));
const privateIn = (paper) =>
  PRIVATE.filter((text) =>
    JSON.stringify(paper)
      .replaceAll(/(?<=\d) (?=\d)/g, '')
      .includes(text),
  );

test('the usual file holds this year’s papers in an inspector’s order, and nothing private', () => {
  const lastYear = classWith(['Eski Öğrenci'], {
    name: '6/A',
    grade: 6,
    academicYear: '2024-2025',
  });
  const file = fileOf({}, { edits: [...edits, ...lastYear.edits] });
  expect(contentsOf(file)).toEqual(
    like(
      /^7. Sınıf Matematik Yıllık/,
      /Sene Başı Zümre/,
      /2. Dönem Başı Zümre/,
      /^7\/A Öğrenci/,
      /^7\/B Öğrenci/,
      /^7\/A.*Ödev/,
      /^7\/A.*Katılım/,
      /^7\/A.*Proje/,
      /^7\/A.*Analiz/,
      /Ders Programı/,
    ),
  );
  expect(privateIn(file)).toEqual([]);
});

test('phones, interviews and health go in when she ticks them', () => {
  expect(privateIn(fileOf({ parts: ['health', 'parents', 'interviews'] }))).toEqual(PRIVATE);
});

test.each(FILE_PARTS)('the part %s gives a paper once it has records', (part) => {
  const drafts = ['classBoard', 'parents'].map((meetingType) =>
    put('meeting-drafts', { meetingType, term: 'first' }),
  );
  const file = fileOf(
    { parts: [part] },
    { edits: [...edits, ...drafts, dutyListOf([[1, 'Bahçe', 'Ali']])], language: 'en' },
  );
  expect(contentsOf(file).length).toBeGreaterThan(0);
});

test('what has no records is skipped, down to an account with nothing in it', () => {
  const bare = { outcomes: [], profile: { subjects: [] } };
  expect(fileOf({ parts: FILE_PARTS }, { ...bare, edits: [] }).sheets).toHaveLength(2);
  const oneEmptyClass = fileOf({ parts: FILE_PARTS }, { ...bare, edits: classWith([]).edits });
  expect(contentsOf(oneEmptyClass)).toEqual(like(/Zümre/, /Zümre/));
});

test('only the classes that she picks go in, and one that is not hers is refused', () => {
  expect(
    contentsOf(fileOf({ classIds: [bareClassId, bareClassId], parts: ['students', 'homework'] })),
  ).toEqual(like(/^7\/B/));
  expect(() => fileOf({ classIds: [randomUUID()] })).toThrow('not_found');
});

test.each([
  ['2025-10-01', 1],
  ['2026-02-02', 2],
  ['2026-06-15', 3],
])('on %s the subject group has met %i times', (today, meetings) => {
  expect(contentsOf(fileOf({ parts: ['groupReport'] }, { edits: [], today }))).toHaveLength(
    meetings,
  );
});

test('board minutes go in for each picked class that has them', () => {
  const drafts = [fullClassId, bareClassId].map((circle) =>
    put('meeting-drafts', { meetingType: 'classBoard', term: 'second', circle }),
  );
  const boardsOf = (classIds, held = drafts) =>
    contentsOf(fileOf({ parts: ['classBoard'], classIds }, { edits: [...edits, ...held] }));
  expect(boardsOf()).toEqual(like(/^7\/A/, /^7\/B/));
  expect(boardsOf([bareClassId])).toEqual(like(/^7\/B/));
  expect(boardsOf(undefined, drafts.slice(0, 1))).toEqual(like(/^7\/A/));
});

test('last year’s file, made in September, says last year on every sheet', () => {
  const source = { ...paperSource({ edits, outcomes: makeOutcomes(12) }), today: '2026-09-01' };
  const file = teacherFile.build(source, teacherFile.params.parse({ academicYear: '2025-2026' }));
  expect(contentsOf(file)).toHaveLength(11);
  expect(JSON.stringify(file.sheets.map(({ title }) => title))).not.toContain('2026-2027');
});
