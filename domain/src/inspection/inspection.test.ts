import { expect, test } from 'vitest';
import { put } from '../../../test/support/edits';
import { filedYear } from '../../../test/support/filedYear';
import { TEST_COURSE } from '../../../test/support/outcomes';
import { paperSource } from '../../../test/support/paperSource';
import { itemsAfterMove } from '../content/inspectionItems';
import { dayOf } from '../dates/days';
import { scopeOfFile } from './fileChoice';
import { findingsOf } from './findings';
import { readinessOf, tickedItems } from './readiness';
import { lastSendings } from './sendings';

const academicYear = '2025-2026';

function said(target, { edits = filedYear().edits, ...fromServer } = {}) {
  const source = paperSource({ edits, language: 'en' });
  return findingsOf({ ...source, ...scopeOfFile(source, {}), ...fromServer }, target).map(
    ({ text }) => text,
  );
}

const request = (day, type, params, fields = {}) => ({
  type,
  params,
  title: '',
  status: 'sent',
  createdAt: `${day}T12:00:00`,
  ...fields,
});

test('what does not apply leaves the percentage, and ticks belong to their year', () => {
  const { content, records, apply } = paperSource();
  const items = content['inspection-items'];
  const tick =
    (state) =>
    ({ id }) =>
      apply(put('inspection-ticks', { academicYear, itemId: id, ...state }));
  items.slice(0, 6).forEach(tick({ done: true }));
  items.slice(5, 7).forEach(tick({ notApplicable: true }));

  expect(readinessOf(tickedItems(items, records, academicYear))).toEqual({
    done: 5,
    left: 15,
    notApplicable: 2,
    share: 0.25,
  });
  expect(readinessOf(tickedItems(items, records, '2026-2027'))).toMatchObject({
    left: 22,
    share: 0,
  });
  expect(readinessOf(tickedItems(items.slice(5, 7), records, academicYear)).share).toBe(1);
  expect(readinessOf([]).share).toBe(0);
});

test('beside an item stands what is there and which class lacks it', () => {
  expect(said('performance')).toEqual(['1 assessment scored', 'No assessment yet in 7/B']);
  expect(said('students')).toEqual(['2 students listed']);
  expect(said('timetable')).toEqual(['1 lesson a week']);
  expect(said('dutyLists')).toEqual(['No duty list yet this year']);
  expect(said('health', { edits: [] })).toEqual(['No classes yet this year']);
});

test('a plan shows the day that it was last sent for this year, never a failed try', () => {
  const requests = [
    request('2025-10-01', 'annualPlan', TEST_COURSE, { status: 'failed' }),
    request('2025-09-12', 'annualPlan', { subject: 'MATEMATİK', grade: 7 }),
    request('2025-09-02', 'annualPlan', TEST_COURSE),
    request('2026-02-01', 'annualPlan', { ...TEST_COURSE, academicYear: '2026-2027' }),
  ];
  const sendings = lastSendings(requests, academicYear, dayOf);
  expect(said('annualPlan', { sendings })).toEqual(['Matematik 7: plan sent 12.09.2025']);
});

test('nothing is claimed about outcomes until the server has been asked', () => {
  expect(said('annualPlan')).toEqual([]);
  expect(said('annualPlan', { coursesWithOutcomes: [] })).toEqual([
    'No outcomes yet for Matematik 7',
  ]);
  expect(said('annualPlan', { coursesWithOutcomes: [TEST_COURSE] })).toEqual([
    'Ready to send: Matematik 7',
  ]);
});

test('minutes drafted for last year’s meeting do not count for this one', () => {
  const draft = (term, date) => put('meeting-drafts', { meetingType: 'subjectGroup', term, date });
  expect(
    said('groupReport', { edits: [draft('first', '2025-09-03'), draft('second', '2025-02-05')] }),
  ).toEqual(['First term: draft ready for Matematik', 'Only the sample so far: Second term']);
});

test('a mid-term meeting counts once she drafts it, and is never lacking', () => {
  const edits = [put('meeting-drafts', { meetingType: 'subjectGroup', term: 'secondMid' })];
  expect(said('groupReport', { edits, today: '2026-06-30' })).toEqual([
    'Mid-term 2: draft ready for Matematik',
    'Only the sample so far: First term, Second term, Year end',
  ]);
});

test('a teacher with no class still has her parents’ meeting counted', () => {
  const edits = [put('meeting-drafts', { meetingType: 'parents', term: 'first' })];
  expect(said('parentsMeeting', { edits })).toEqual([
    'First term: draft ready for Parents’ meeting',
  ]);
});

test('moving an item renumbers only what it passes, and settles equal positions', () => {
  const items = (...positions) => positions.map((position, at) => ({ id: 'abc'[at], position }));
  expect(itemsAfterMove(items(1, 2, 3), 2, 1)).toEqual([
    { id: 'c', position: 2 },
    { id: 'b', position: 3 },
  ]);
  expect(itemsAfterMove(items(9, 9, 9), 0, 1).map(({ id }) => id)).toEqual(['b', 'a', 'c']);
});
