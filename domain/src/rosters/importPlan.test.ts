import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { classWith, create, put, update } from '../../../test/support/edits';
import { paperSource } from '../../../test/support/paperSource';
import { rosterForms } from '../papers/forms/rosters/index';
import { rosterOf } from '../records/kinds/students';
import { compareRoster } from './compareRoster';
import { placeLists } from './importPlan';
import { readPastedRoster } from './readRoster';
import { mergeEdits } from './rosterEdits';
import { findPupils, sharedNumbers } from './rosterView';

const MOTHER = { parentName: 'Ayşe Kurgu', parentRelation: 'Annesi', parentPhone: '05000000001' };

function classOfTwo() {
  const {
    classId,
    studentIds: [can, ali],
    edits,
  } = classWith(['Can Taslak', 'Ali Kurgu']);
  const source = paperSource({ edits: [...edits, update('students', { id: ali, ...MOTHER })] });

  function importing(text, { leavers = [], replaceParents = false } = {}) {
    const [{ students }] = readPastedRoster(text, 'tr').classes;
    const comparison = compareRoster(
      source.records.under('students', classId),
      students,
      replaceParents,
    );
    const made = mergeEdits(classId, comparison, new Set(leavers), randomUUID);
    made.forEach(source.apply);
    return made;
  }
  return {
    ...source,
    classId,
    can,
    ali,
    importing,
    roster: () => rosterOf(source.records, classId),
  };
}

test('importing 012 again renames student 12, and keeps his scores and parent', () => {
  const { records, content, apply, classId, ali, importing, roster } = classOfTwo();
  const [{ id: criteriaSetId, criteria }] = content['criteria-sets'];
  const task = create('assessments', {
    classId,
    criteriaSetId,
    title: 'Proje',
    date: '2026-03-02',
  });
  apply(task);
  apply(
    put('scores', { assessmentId: task.data.id, studentId: ali, values: { [criteria[0].id]: 4 } }),
  );

  importing('012;Ali Can Kurgu\n40;Ece Model');
  expect(roster()).toMatchObject([
    { number: 11 },
    { id: ali, fullName: 'Ali Can Kurgu', ...MOTHER },
    { number: 40 },
  ]);
  expect(records.all('scores')).toMatchObject([{ studentId: ali, total: 4 }]);
  expect(importing('012;Ali Can Kurgu\n40;Ece Model')).toEqual([]);
});

test('two imported students of one name are stored and printed with their numbers and whole phones', () => {
  const source = classOfTwo();
  source.importing(
    '12;Ali Kurgu;Ayşe Kurgu;05000000001\n31;Ali Kurgu;Su Kurgu;+90 (500) 000 00 01',
  );
  const namesakes = [12, 31].map((number) => ({
    number,
    fullName: 'Ali Kurgu',
    parentPhone: '05000000001',
  }));
  expect(source.roster().slice(1)).toMatchObject(namesakes);

  const { sheets } = rosterForms.parentPhones.build(source, { classId: source.classId });
  const { rows } = sheets[0].blocks.find(({ type }) => type === 'table');
  expect(rows.slice(1)).toEqual(
    namesakes.map((cells) => expect.arrayContaining(Object.values(cells).map(String))),
  );
});

test('a missing student becomes inactive only when ticked, and returns with the next list', () => {
  const { can, ali, importing, roster } = classOfTwo();
  importing('12;Ali Kurgu');
  expect(roster()).toHaveLength(2);
  importing('12;Ali Kurgu', { leavers: [can, ali] });
  expect(roster()).toMatchObject([{ id: ali }]);
  importing('11;Can Taslak');
  expect(roster()).toMatchObject([{ id: can }, { id: ali }]);
});

test('a list fills in missing parent details, and replaces hers only when she asks', () => {
  const { importing, roster } = classOfTwo();
  const list = '11;Can Taslak;Derya Taslak;05000000003\n12;Ali Kurgu;Hakan Kurgu;05000000002';
  importing(list);
  expect(roster()).toMatchObject([{ parentPhone: '05000000003' }, MOTHER]);
  importing(list, { replaceParents: true });
  expect(roster()[1]).toMatchObject({
    parentName: 'Hakan Kurgu',
    parentRelation: '',
    parentPhone: '05000000002',
  });
});

test('two students with one number are flagged, and a list updates the one that it names', () => {
  const { apply, classId, importing, roster } = classOfTwo();
  apply(create('students', { classId, number: 12, fullName: 'Ece Model' }));
  expect(sharedNumbers(roster())).toEqual([12]);
  importing('12;ECE MODEL');
  expect(roster().map(({ fullName }) => fullName)).toEqual([
    'Can Taslak',
    'Ali Kurgu',
    'ECE MODEL',
  ]);
});

test('a school file finds her classes of this year, however she spelled them', () => {
  const held = [
    { name: '10-ı' },
    { name: '10I', subject: 'Fizik' },
    { name: '10/İ', academicYear: '2024-2025' },
  ];
  const { records, profile } = paperSource({
    edits: held.flatMap((fields) => classWith([], fields).edits),
  });
  const { classes } = readPastedRoster('10/I\n1;Ali Kurgu\n10/İ\n2;Can Taslak', 'tr');
  const settings = { academicYear: '2025-2026', taught: profile.subjects, described: {} };
  expect(placeLists(records, classes, settings)).toMatchObject([
    { suggested: true, target: { name: '10-ı' } },
    { suggested: true, target: { name: '10I' } },
    {
      suggested: false,
      target: { name: '10/İ', grade: 10, subject: 'Matematik', academicYear: '2025-2026' },
    },
  ]);
});

test('names sort by the Turkish alphabet, and are found without their dots', () => {
  const { edits } = classWith(['Zeynep', 'İpek', 'Çağla', 'Irmak', 'Can']);
  const pupils = paperSource({ edits }).records.all('students');
  const found = (query) => findPupils(pupils, query, 'name').map(({ fullName }) => fullName);
  expect(found('')).toEqual(['Can', 'Çağla', 'Irmak', 'İpek', 'Zeynep']);
  expect([found('ipek'), found('cagl'), found('14')]).toEqual([['İpek'], ['Çağla'], ['Irmak']]);
});
