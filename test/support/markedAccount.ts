import { randomUUID } from 'node:crypto';
import { TEST_MONDAY, TEST_TODAY } from './defaults';
import { create, put } from './edits';

/** One record of every kind, with every field set and `marker` in every text. */
export function markedRecords(marker) {
  const [date, weekStart, academicYear] = [TEST_TODAY, TEST_MONDAY, '2025-2026'];
  const texts = (...fields) =>
    Object.fromEntries(fields.map((field) => [field, `${marker} ${field}`]));
  const course = { ...texts('subject'), grade: 7 };
  const [classId, studentId, homeworkId, criteriaSetId, assessmentId, criterionId] = Array.from(
    { length: 6 },
    () => randomUUID(),
  );
  const criterion = { id: criterionId, ...texts('label'), maxScore: 100 };
  const outcome = texts(
    'unit',
    'topic',
    'code',
    'text',
    'processComponents',
    'assessment',
    'socialEmotional',
    'values',
    'literacy',
  );

  return [
    create('classes', { id: classId, ...texts('name'), ...course, academicYear }),
    create('students', {
      id: studentId,
      classId,
      number: 12,
      ...texts('fullName', 'parentName', 'parentRelation', 'notes'),
      parentPhone: '05000009876',
      active: true,
    }),
    create('homework-items', {
      id: homeworkId,
      classId,
      weekStart,
      ...texts('title'),
      position: 1,
    }),
    put('marks', { homeworkId, studentId, status: 'partial' }),
    create('criteria-sets', {
      id: criteriaSetId,
      kind: 'project',
      ...texts('name'),
      criteria: [criterion],
    }),
    create('assessments', {
      id: assessmentId,
      classId,
      criteriaSetId,
      kind: 'project',
      criteriaSnapshot: [{ ...criterion, ...texts('outcome') }],
      ...texts('title', 'measures'),
      date,
      participants: [{ studentId, ...texts('topic') }],
    }),
    put('scores', { assessmentId, studentId, values: { [criterionId]: 85 }, mark: null }),
    create('measurements', { studentId, date, heightCm: 150, weightKg: 45.5 }),
    create('interviews', {
      studentId,
      date,
      mode: 'phone',
      ...texts('parentName', 'parentRelation', 'topic', 'notes', 'actions'),
      followUpDate: date,
    }),
    put('participation', { studentId, date, plus: 2, minus: 1 }),
    put('seating-plans', {
      classId,
      blocks: 1,
      rows: 1,
      deskSize: 2,
      doorSide: 'left',
      seats: [studentId, null],
      picked: [studentId],
    }),
    put('lessons', { academicYear, day: 3, period: 2, classId }),
    create('duty-lists', {
      weekStart,
      shift: 'morning',
      locations: [`${marker} location`],
      entries: [{ day: 1, ...texts('location', 'teacher') }],
      administrators: [{ day: 1, ...texts('name') }],
      ...texts('vicePrincipal'),
    }),
    create('calendar-entries', { ...texts('title'), kind: 'exam', date, endDate: '2026-03-05' }),
    put('inspection-ticks', {
      academicYear,
      itemId: randomUUID(),
      done: true,
      notApplicable: false,
    }),
    put('meeting-drafts', {
      meetingType: 'parents',
      term: 'second',
      academicYear: '2025-2026',
      circle: classId,
      date,
      time: '15:30',
      ...texts('place', 'chair'),
      attendees: [marker],
      agenda: [{ id: randomUUID(), wording: texts('title', 'text', 'decision') }],
    }),
    put('course-plans', { ...course, weeklyHours: 5, ...texts('methods', 'materials'), moves: {} }),
    put('own-outcomes', { ...course, outcomes: [{ ...outcome, week: 1, weekEnd: 2, hours: 10 }] }),
  ];
}

const freshMarker = () => `zq${randomUUID().slice(0, 8)}`;

/**
 * A teacher who has used everything. `secret` is in all that is hers alone, `name` is what other
 * teachers see of her, and `posted` is in her forum text.
 */
export async function markedAccount(server) {
  const [secret, name, posted] = [freshMarker(), freshMarker(), freshMarker()];
  const owner = await server.teacher({
    displayName: name,
    schoolName: secret,
    principalName: secret,
    province: secret,
    district: secret,
    subjects: [{ subject: secret, grade: 7 }],
    colleagues: [secret],
  });
  const partner = await server.teacher();
  const edits = markedRecords(secret);
  await owner.save(edits);
  const rows = Object.fromEntries(edits.map(({ kind, data }) => [kind, data]));
  // A refused change leaves a verdict behind.
  await owner.sync([put('scores', { ...rows.scores, values: { [secret]: 1 } })]);

  const topic = await owner.post('/forum/topics', {
    category: 'general',
    title: posted,
    body: posted,
  });
  const partnersTopic = await partner.post('/forum/topics', {
    category: 'general',
    title: 'Zümre',
    body: 'Ne zaman?',
  });
  const reply = await owner.post(`/forum/topics/${partnersTopic.id}/replies`, { body: posted });
  await owner.post('/forum/reports', { targetPath: `topics/${partnersTopic.id}`, reason: name });

  const conversation = await owner.post('/conversations', { userId: partner.id });
  const socket = await owner.socket();
  await socket.emitWithAck('message:send', { conversationId: conversation.id, text: secret });
  socket.close();

  const request = await owner.post('/requests', {
    type: 'checklist',
    params: { classId: rows.classes.id, weekStart: TEST_MONDAY },
  });
  return { owner, partner, secret, name, posted, rows, topic, reply, conversation, request };
}
