const SECTIONS = [
  'students',
  'homework',
  'assessments',
  'participation',
  'parents',
  'health',
  'interviews',
  'seating',
];

/** `route` names a file of mobile-app/app, and `path` is an address that opens it. */
function screen(route, params = {}) {
  const query = new URLSearchParams(params);
  const place = route.replace(/\[(\w+)\]/, (_, name) => (query.delete(name), params[name]));
  const path = String(query) ? `${place}?${query}` : place;
  return { route, path, name: [route, params.section].filter(Boolean).join(' ') };
}

export const SIGNED_OUT_SCREENS = [screen('/welcome'), screen('/sign-in')];

/** Every screen and class section of an administrator who teaches. `ids` come from `idsToShow`. */
export function everyScreen(ids) {
  const { classId, studentId, examId, course } = ids;
  const plain = (...routes) => routes.map((route) => screen(route));
  return [
    ...plain('/documents', '/forum', '/calendar', '/more', '/classes'),

    ...SECTIONS.map((section) => screen('/class/[classId]', { classId, section })),
    screen('/import-roster', { classId }),
    screen('/measure-class', { classId }),
    screen('/interview', { classId }),
    screen('/growth', { studentId }),
    screen('/student-summary', { studentId }),
    screen('/assessment/new', { classId }),
    screen('/assessment/[id]', { id: examId }),
    screen('/assessment/edit', { id: examId }),
    screen('/assessment/analysis', { id: examId }),
    screen('/criteria-sets/[id]', { id: ids.criteriaSetId }),
    ...plain('/criteria-sets', '/criteria-sets/new', '/timetable', '/archive', '/new-year'),

    screen('/annual-plan', course),
    screen('/lesson-plan', course),
    screen('/own-outcomes', course),
    screen('/paper', { form: 'classList', with: JSON.stringify({ classId }) }),
    ...plain('/group-report', '/library', '/additional-plans', '/requests'),

    screen('/duty-list', { id: ids.dutyListId }),
    ...plain('/duty-lists', '/inspection', '/teacher-file'),

    screen('/topic/[id]', { id: ids.topicId }),
    ...plain('/topic/new', '/forum-rules', '/blocked', '/messages'),
    screen('/messages/[id]', { id: ids.conversationId }),

    ...plain('/profile', '/devices', '/privacy', '/delete-data', '/not-saved'),

    ...plain('/admin', '/admin/outcomes', '/admin/outcomes/import', '/admin/templates'),
    screen('/admin/outcomes/course', course),
    screen('/admin/template', { paper: 'planNote' }),
    ...plain('/admin/criteria-sets', '/admin/criteria-sets/edit', '/admin/library'),
    ...plain('/admin/calendar', '/admin/inspection', '/admin/reports'),
  ];
}

/** Picks what the screens open, from the edits that a teacher has made and what `get` reads as her. */
export async function idsToShow(edits, { get }) {
  const first = (kind, fits = () => true) =>
    edits.find((edit) => edit.kind === kind && fits(edit.data)).data;
  const exam = first('assessments', ({ kind }) => kind === 'exam');
  const { id: classId, subject, grade } = first('classes', ({ id }) => id === exam.classId);
  const [[topic], [conversation]] = await Promise.all([
    get('/forum/topics'),
    get('/conversations'),
  ]);
  return {
    classId,
    course: { subject, grade },
    examId: exam.id,
    studentId: first('students', (student) => student.classId === classId).id,
    criteriaSetId: first('criteria-sets').id,
    dutyListId: first('duty-lists').id,
    topicId: topic.id,
    conversationId: conversation.id,
  };
}
