import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { classWith, put } from '../../../../../test/support/edits';
import { paperSource } from '../../../../../test/support/paperSource';
import { classContents } from '../../../classes/classContents';
import { classRemovalEdits } from '../../../classes/classRemoval';
import { MEETING_KINDS } from '../../../content/templates';
import { lastingWording, withEntry, withEntryAt } from '../../../meetings/agenda';
import { circleChoices, circleName } from '../../../meetings/circles';
import { draftEdit, meetingDetailsSchema } from '../../../meetings/draftEdits';
import { draftsToCopy } from '../../../meetings/drafts';
import { meetingOf } from '../../../meetings/meeting';
import { DOTTED_LINE } from '../../parts';
import { groupReport } from './groupReport';

const FIRST = { meetingType: 'subjectGroup', term: 'first' };
const SECOND = { ...FIRST, term: 'second' };
const PRIMARY = { subjects: ['Türkçe', 'Matematik'].map((subject) => ({ subject, grade: 1 })) };

const minutes = (source, choice = FIRST) => groupReport.build(source, choice).sheets[0];
const listsOf = (sheet) =>
  sheet.blocks.filter(({ type }) => type === 'list').map(({ items }) => items);
const factsOf = (sheet) =>
  Object.fromEntries(sheet.blocks[0].facts.map(({ label, value }) => [label, value]));

test.each([
  ['tr', 'Açılış ve yoklama', 'Dilek, temenniler ve kapanış'],
  ['en', 'Opening and roll call', 'Wishes and closing'],
])(
  'all ten samples differ, discuss every item and leave no placeholder (%s)',
  (language, opening, closing) => {
    const source = paperSource({ language });
    const agendas = MEETING_KINDS.map((kind) => {
      const sheet = minutes(source, kind);
      const [agenda, decisions] = listsOf(sheet);
      expect([agenda[0], agenda.at(-1)]).toEqual([opening, closing]);
      expect(
        sheet.blocks.filter(({ type, text }) => type === 'text' && text.length > 80),
      ).toHaveLength(agenda.length);
      expect(decisions.length).toBeGreaterThanOrEqual(agenda.length - 2);
      expect(JSON.stringify(sheet)).not.toContain('{{');
      return agenda.join();
    });
    expect(new Set(agendas).size).toBe(10);
  },
);

test('only a subject group meets in mid-term, once a term, and no other meeting is renumbered', () => {
  const source = paperSource();
  const [november, april] = ['firstMid', 'secondMid'].map((term) => ({ ...FIRST, term }));
  write(source, november, 'Kasım');
  expect([november, april].map((choice) => firstItem(source, choice))).toEqual([
    'Kasım',
    'Açılış ve yoklama',
  ]);
  expect(minutes(source, april).title[1]).toBe(
    'MATEMATİK 2. DÖNEM ARA ZÜMRE ÖĞRETMENLER KURULU TOPLANTI TUTANAĞI',
  );
  expect(
    [november, SECOND].map((choice) => factsOf(minutes(source, choice))['Toplantı No']),
  ).toEqual(['1. ara toplantı', '2']);
  expect(JSON.stringify(minutes(paperSource({ profile: PRIMARY }), april))).not.toMatch(/sınav/i);

  const ofParents = { ...april, meetingType: 'parents' };
  expect(groupReport.params.safeParse(ofParents).success).toBe(false);
  expect(() => source.apply(put('meeting-drafts', ofParents))).toThrow('invalid');
});

test('her colleagues attend and sign, once each, and the principal approves', () => {
  const sheet = minutes(paperSource({ profile: { colleagues: ['Can Deneme', 'Işıl Kurgu'] } }));
  expect(sheet.title).toEqual([
    '2025-2026 EĞİTİM-ÖĞRETİM YILI',
    'MATEMATİK SENE BAŞI ZÜMRE ÖĞRETMENLER KURULU TOPLANTI TUTANAĞI',
  ]);
  expect(factsOf(sheet)['Toplantıya Katılanlar']).toBe('Işıl Kurgu, Can Deneme');
  expect(sheet.signatures).toMatchObject({
    signers: [
      { name: 'Işıl KURGU', role: 'Zümre Başkanı' },
      { name: 'Can DENEME', role: 'Üye' },
    ],
    approval: { verdict: 'UYGUNDUR', name: 'İlker ŞABLON' },
  });
});

test('when a colleague chairs, she signs as a member', () => {
  const edits = [
    put('meeting-drafts', { ...FIRST, chair: 'Can Deneme', attendees: ['Can Deneme'] }),
  ];
  expect(minutes(paperSource({ edits })).signatures.signers).toEqual([
    { name: 'Can DENEME', role: 'Zümre Başkanı' },
    { name: 'Işıl KURGU', role: 'Üye' },
  ]);
});

test('a class board with nobody named leaves a place for each subject’s teacher to sign', () => {
  const sheet = minutes(paperSource(), { meetingType: 'classBoard', term: 'first' });
  expect(sheet.signatures.signers.filter(({ name }) => name === DOTTED_LINE)).toHaveLength(10);
});

test('a primary school meets by grade, but its English teachers by subject', () => {
  const source = paperSource({
    profile: { subjects: [...PRIMARY.subjects, { subject: 'İngilizce', grade: 3 }] },
  });
  expect(circleChoices(source, 'subjectGroup', '2025-2026').map(({ name }) => name)).toEqual([
    '1. Sınıflar',
    'İngilizce',
  ]);
  expect(minutes(source).title[1]).toMatch(/^1\. SINIFLAR SENE BAŞI/);
});

test.each(['tr', 'en'])('no primary meeting speaks of exams (%s)', (language) => {
  const source = paperSource({ language, profile: PRIMARY });
  for (const kind of MEETING_KINDS)
    expect(JSON.stringify(minutes(source, kind))).not.toMatch(/sınav|\bexams?\b/i);
});

test('items that she adds, moves and drops print in her order, with their decisions', () => {
  const source = paperSource();
  const [opening, second, ...rest] = meetingOf(source, FIRST).agenda.map(({ entry }) => entry);
  const own = {
    id: randomUUID(),
    wording: {
      title: 'Pi Günü',
      text: 'Görüşüldü.',
      decision: 'Sergi açılacak.\n\nPano yapılacak.',
    },
  };
  const added = withEntry([opening, second, rest.at(-1)], own);
  expect(added[2]).toBe(own);
  source.apply(put('meeting-drafts', { ...FIRST, agenda: withEntryAt(added, own, 1) }));

  const [agenda, decisions] = listsOf(minutes(source));
  expect(agenda).toEqual([
    'Açılış ve yoklama',
    'Pi Günü',
    expect.stringContaining('önceki toplantı'),
    'Dilek, temenniler ve kapanış',
  ]);
  expect(decisions).toEqual([
    'Sergi açılacak.',
    'Pano yapılacak.',
    expect.stringContaining('Geçen yıldan'),
  ]);
});

test('next year her draft is there, without last year’s date, year or principal', () => {
  const source = paperSource();
  const meeting = meetingOf(source, FIRST);
  const typed = { title: 'Açılış', text: '2025-2026 yılını İlker Şablon açtı.', decision: '' };
  const agenda = [{ id: randomUUID(), wording: lastingWording(typed, meeting.values) }];
  source.apply(draftEdit(meeting, { date: '2025-09-03', place: 'Kütüphane', agenda }));
  expect(factsOf(minutes(source))['Toplantı Tarihi']).toBe('03.09.2025');

  const later = minutes({
    ...source,
    today: '2026-09-02',
    profile: { ...source.profile, principalName: 'Yeni Müdür' },
  });
  expect(factsOf(later)).toMatchObject({
    'Toplantı Yeri': 'Kütüphane',
    'Toplantı Tarihi': '..... / ..... / ..........',
  });
  expect(JSON.stringify(later)).toContain('2026-2027 yılını Yeni Müdür açtı.');
});

const agendaTitled = (title) => [
  { id: randomUUID(), wording: { title, text: 'Görüşüldü.', decision: '' } },
];
const write = (source, choice, title) =>
  source.apply(draftEdit(meetingOf(source, choice), { agenda: agendaTitled(title) }));
const firstItem = (source, choice) => listsOf(minutes(source, choice))[0][0];

test('a new year starts from last year’s text, and changing it leaves last year’s minutes whole', () => {
  const source = paperSource();
  const nextYear = { ...FIRST, academicYear: '2026-2027' };
  write(source, FIRST, 'Geçen yıl');
  source.apply(draftEdit(meetingOf(source, FIRST), { date: '2025-09-03' }));
  const before = minutes(source);
  expect(meetingOf(source, nextYear).textFrom).toBe('2025-2026');

  source.apply(draftEdit(meetingOf(source, nextYear), { date: '2026-09-02', place: 'Salon' }));
  expect(firstItem(source, nextYear)).toBe('Geçen yıl');
  write(source, nextYear, 'Bu yıl');
  expect(firstItem(source, nextYear)).toBe('Bu yıl');
  expect(minutes(source)).toEqual(before);
});

test('each subject group has minutes of its own, in either language', () => {
  const source = paperSource({ profile: PRIMARY });
  const english = { ...FIRST, subject: 'İngilizce', grade: 3 };
  write(source, FIRST, 'Okuma bayramı');
  expect(firstItem(source, english)).toBe('Açılış ve yoklama');
  write(source, english, 'Şarkılar');
  expect(firstItem({ ...source, language: 'en' }, FIRST)).toBe('Okuma bayramı');
});

test('each class has minutes of its own, which go when the last of its subjects is deleted', () => {
  const classes = [{}, { subject: 'Fen Bilimleri' }, { name: '7/B' }].map((fields) =>
    classWith([], fields),
  );
  const source = paperSource({ edits: classes.flatMap(({ edits }) => edits) });
  const [maths, science, other] = classes.map(({ classId }) => ({
    meetingType: 'parents',
    term: 'first',
    classId,
  }));
  write(source, maths, 'Gezi');
  expect([science, other].map((choice) => firstItem(source, choice))).toEqual([
    'Gezi',
    'Açılış ve yoklama',
  ]);

  const offered = () =>
    draftsToCopy(source.records, meetingOf(source, other).draft).map(({ circle }) =>
      circleName(source, circle),
    );
  expect(offered()).toEqual(['7/A']);

  expect(classContents(source.records, maths.classId)).toEqual([]);
  classRemovalEdits(source.records, maths.classId).forEach(source.apply);
  expect(firstItem(source, science)).toBe('Gezi');
  expect(classContents(source.records, science.classId)).toEqual([
    { kind: 'meeting-drafts', count: 1 },
  ]);
  classRemovalEdits(source.records, science.classId).forEach(source.apply);
  expect(source.records.all('meeting-drafts')).toEqual([]);
});

test('a draft that a phone stored with no year or circle still prints, and takes edits', () => {
  const source = paperSource();
  const details = { date: '2025-09-03', time: '', place: 'Salon', chair: '', attendees: null };
  source.records.load('meeting-drafts', [{ ...FIRST, ...details, agenda: agendaTitled('Eski') }]);
  expect(firstItem(source, FIRST)).toBe('Eski');
  source.apply(draftEdit(meetingOf(source, FIRST), { time: '14.30' }));
  expect(meetingOf(source, FIRST).draft).toMatchObject({ ...details, time: '14.30' });
  expect(firstItem(source, FIRST)).toBe('Eski');
});

test('next term starts from this term’s room and people, and keeps them once edited', () => {
  const edits = [
    put('meeting-drafts', {
      ...FIRST,
      date: '2025-09-03',
      place: 'Kütüphane',
      attendees: ['Can Deneme'],
    }),
  ];
  const source = paperSource({ edits });
  source.apply(draftEdit(meetingOf(source, SECOND), { time: '14.30' }));
  expect(meetingOf(source, SECOND).draft).toMatchObject({
    date: null,
    time: '14.30',
    place: 'Kütüphane',
    attendees: ['Can Deneme'],
  });
  expect(draftEdit(meetingOf(source, SECOND), { place: '' }).data).toEqual({
    ...SECOND,
    academicYear: '2025-2026',
    circle: 'Matematik',
    place: '',
  });
});

test('minutes prepared in August for September carry the coming year', () => {
  const edits = [put('meeting-drafts', { ...FIRST, date: '2026-09-02' })];
  expect(minutes(paperSource({ edits, today: '2026-08-28' })).title[0]).toContain('2026-2027');
});

test('a date from a past year and an impossible time are turned down', () => {
  const source = paperSource();
  const schema = meetingDetailsSchema(meetingOf(source, FIRST));
  const accepted = [
    { date: '2025-06-01' },
    { time: '25:00' },
    { date: '2025-09-01', time: '9.05' },
  ].map((details) => schema.safeParse(details).success);
  expect(accepted).toEqual([false, false, true]);
});

test('a parents’ meeting carries its class’s own year and lists the students to sign for', () => {
  const { classId, edits } = classWith(['Ali Kurgu', 'Ece Örnek'], { academicYear: '2024-2025' });
  const { sheets } = groupReport.build(paperSource({ edits }), {
    meetingType: 'parents',
    term: 'second',
    classId,
  });
  expect(sheets[0].title).toEqual([
    '2024-2025 EĞİTİM-ÖĞRETİM YILI',
    '7/A SINIFI 2. DÖNEM VELİ TOPLANTISI TUTANAĞI',
  ]);
  expect(sheets[1].blocks[1].rows.map((row) => row[2])).toEqual(['Ali Kurgu', 'Ece Örnek']);
});
