import { randomUUID } from 'node:crypto';
import { CONTENT_KINDS } from '@divit/domain/content/sharedContent';
import { definitionOf, RECORD_KINDS } from '@divit/domain/records/catalogue';
import { freshAddress } from '../support/caller';
import { markedAccount, markedRecords } from '../support/markedAccount';
import { makeOutcomes, outcomesCsv } from '../support/outcomes';

function form(name, contents, fields = {}) {
  const body = new FormData();
  for (const [field, value] of Object.entries(fields)) body.append(field, value);
  body.append('file', new Blob([contents]), name);
  return body;
}

function recordSamples(rows) {
  const samples = RECORD_KINDS.map((kind) => {
    const { cellKey, references, tiedTo } = definitionOf(kind);
    const [body, ids] = [rows[kind], [rows[kind].id]];
    // What hangs under her class is hers to add. Anything else, each teacher adds to her own account.
    const adders = references || tiedTo ? 'owner' : 'teachers';
    const reads = [
      [`GET /${kind}`, 'teachers'],
      ...(references ? [[`GET /${kind}`, 'owner', { query: { classId: rows.classes.id } }]] : []),
    ];
    if (cellKey)
      return [...reads, [`PUT /${kind}`, adders, { body }], [`DELETE /${kind}`, adders, { body }]];
    return [
      ...reads,
      [`POST /${kind}`, adders, { body: { ...body, id: undefined } }],
      [`GET /${kind}/:id`, 'owner', { ids }],
      [`PATCH /${kind}/:id`, 'owner', { ids, body: { ...body, criteriaSnapshot: undefined } }],
      [`DELETE /${kind}/:id`, 'owner', { ids }],
    ];
  });
  const deletions = samples.map((ofKind) => ofKind.pop()).reverse();
  // A set can go only after the class that holds its assessments.
  deletions.push(
    ...deletions.splice(
      deletions.findIndex(([route]) => route.includes('criteria-sets')),
      1,
    ),
  );
  return [...samples.flat(), ...deletions];
}

async function adminSamples(admin, { topic, partner }) {
  const course = { subject: 'Müzik', grade: 5 };
  const [outcome] = makeOutcomes(1, course);
  const outcomeFile = form('k.csv', outcomesCsv([outcome]));
  const upload = form('form.txt', 'Form', { title: 'Form', category: 'general' });
  const file = await admin.post('/admin/library-files', upload);
  const year = {
    firstTermStart: '2030-09-09',
    firstTermEnd: '2031-01-17',
    secondTermStart: '2031-02-03',
    secondTermEnd: '2031-06-20',
  };

  const content = [];
  for (const kind of CONTENT_KINDS) {
    const body = { ...(await admin.get(`/admin/${kind}`)).at(-1), id: randomUUID() };
    const one = { ids: [body.id], body };
    content.push(
      [`GET /admin/${kind}`],
      [`POST /admin/${kind}`, { body }],
      [`PATCH /admin/${kind}/:id`, one],
      [`DELETE /admin/${kind}/:id`, one],
    );
  }
  const samples = [
    ...content,
    ['POST /admin/calendar-years', { body: year }],
    ['POST /admin/outcomes', { body: outcome }],
    ['PATCH /admin/outcomes/:id', { ids: [outcome.id], body: outcome }],
    ['DELETE /admin/outcomes/:id', { ids: [outcome.id] }],
    ['POST /admin/outcomes/preview', { body: outcomeFile }],
    ['POST /admin/outcomes/import', { body: outcomeFile }],
    ['DELETE /admin/outcomes', { body: course }],
    ['GET /admin/library-files'],
    ['POST /admin/library-files', { body: upload }],
    ['PATCH /admin/library-files/:id', { ids: [file.id], body: { category: 'plan' } }],
    ['DELETE /admin/library-files/:id', { ids: [file.id] }],
    ['GET /admin/reports'],
    ['GET /admin/hidden-posts'],
    ['PUT /admin/posts/:id', { ids: [topic.id], body: { hidden: false } }],
    ['GET /admin/suspensions'],
    ['PUT /admin/suspensions/:userId', { ids: [partner.id] }],
    ['DELETE /admin/suspensions/:userId', { ids: [partner.id] }],
  ];
  return [
    ['GET /library-files/:id/file', 'teachers', { ids: [file.id] }],
    ...samples.map(([route, call]) => [route, 'admins', call]),
  ];
}

function communitySamples({ topic, reply, conversation, partner }) {
  const [ofTopic, ofReply, ofPair, ofPartner] = [
    [topic.id],
    [reply.topicId, reply.id],
    [conversation.id],
    [partner.id],
  ];
  const post = { category: 'general', title: 'Yeni konu', body: 'Merhaba' };
  return [
    ['GET /forum/topics', 'teachers'],
    ['POST /forum/topics', 'teachers', { body: post }],
    ['GET /forum/topics/:id', 'teachers', { ids: ofTopic }],
    ['PATCH /forum/topics/:id', 'owner', { ids: ofTopic, body: post }],
    ['GET /forum/topics/:id/replies', 'teachers', { ids: ofReply }],
    ['POST /forum/topics/:id/replies', 'teachers', { ids: ofTopic, body: { body: 'Yanıt' } }],
    [
      'PATCH /forum/topics/:id/replies/:replyId',
      'owner',
      { ids: ofReply, body: { body: 'Yanıt' } },
    ],
    ['DELETE /forum/topics/:id/replies/:replyId', 'owner', { ids: ofReply }],
    ['DELETE /forum/topics/:id', 'owner', { ids: ofTopic }],
    [
      'POST /forum/reports',
      'teachers',
      { body: { targetPath: `topics/${reply.topicId}`, reason: 'Reklam' } },
    ],
    ['GET /conversations', 'teachers'],
    ['POST /conversations', 'teachers', { body: { userId: partner.id } }],
    ['GET /conversations/unread', 'teachers'],
    ['GET /conversations/:id', 'owner', { ids: ofPair }],
    ['GET /conversations/:id/messages', 'owner', { ids: ofPair }],
    ['PUT /conversations/:id/read', 'owner', { ids: ofPair, body: { seq: 1 } }],
    ['PUT /me/blocked/:userId', 'teachers', { ids: ofPartner }],
    ['GET /me/blocked', 'teachers'],
    ['DELETE /me/blocked/:userId', 'teachers', { ids: ofPartner }],
  ];
}

function accountSamples({ inbox }) {
  async function mailedProof(caller, path, email = freshAddress()) {
    return {
      ...(await caller.post(path, { email })),
      code: await inbox.nextCode(email),
      createAccount: true,
    };
  }
  const address = { body: () => ({ email: freshAddress() }) };
  return [
    ['GET /health', 'anyone'],
    ['GET /terms', 'anyone'],
    ['POST /auth/code', 'anyone', address],
    ['POST /auth/signin', 'anyone', { body: (caller) => mailedProof(caller, '/auth/code') }],
    ['POST /auth/erased', 'anyone', { body: { ids: [randomUUID()] } }],
    ['GET /me', 'teachers'],
    [
      'PUT /me',
      'teachers',
      { body: { province: 'Van', subjects: [{ subject: 'Müzik', grade: 5 }] } },
    ],
    ['POST /me/doc-email', 'teachers', address],
    [
      'PUT /me/doc-email',
      'teachers',
      { body: (caller) => (caller.token ? mailedProof(caller, '/me/doc-email') : {}) },
    ],
    ['GET /me/export', 'teachers'],
    ['GET /me/sessions', 'teachers'],
    ['DELETE /me/sessions', 'teachers'],
    ['POST /auth/signout', 'teachers'],
    ['DELETE /me', 'teachers', { body: { eraseForumText: true } }],
  ];
}

/**
 * A good call to every route, aimed at one teacher's things, with who may make it: anyone, any
 * teacher, that owner alone, or admins. They are in an order in which each can succeed.
 */
export async function routeSamples(server) {
  const [world, admin] = [await markedAccount(server), await server.admin()];
  const course = { subject: 'Müzik', grade: 5 };
  const changes = markedRecords('Örnek').map((edit, seq) => ({ ...edit, seq }));
  const minutes = { type: 'groupReport', params: { meetingType: 'subjectGroup', term: 'first' } };

  const samples = [
    ['POST /rosters/preview', 'teachers', { body: form('liste.txt', '12;Ali Kurgu') }],
    ['GET /outcomes', 'teachers', { query: course }],
    ['GET /outcomes/courses', 'teachers'],
    [
      'POST /outcomes/preview',
      'teachers',
      { body: form('k.csv', outcomesCsv(makeOutcomes(1, course)), course) },
    ],
    ['GET /calendar', 'teachers'],
    ['GET /inspection-items', 'teachers'],
    ['GET /inspection-sendings', 'teachers'],
    ['GET /library-files', 'teachers'],
    ['POST /requests', 'teachers', { body: minutes }],
    ['GET /requests', 'teachers'],
    ['GET /requests/allowance', 'teachers'],
    ['GET /requests/:id', 'owner', { ids: [world.request.id] }],
    ...(await adminSamples(admin, world)),
    ...communitySamples(world),
    // Her ids with other text, so that an answer which echoes its call gives nothing away.
    ...recordSamples(JSON.parse(JSON.stringify(world.rows).replaceAll(world.secret, 'Örnek'))),
    ['POST /sync', 'teachers', { body: () => ({ launchId: randomUUID(), changes, known: {} }) }],
    ...accountSamples(server),
  ].map(([route, allowed, { ids = [], query = {}, body } = {}]) => ({
    route,
    allowed,
    callFor: async (caller) => ({
      ids,
      query,
      body: typeof body === 'function' ? await body(caller) : body,
    }),
  }));
  return { ...world, admin, samples };
}

export function makeCall(caller, route, { ids, query, body }) {
  const [method, pattern] = route.split(' ');
  const remaining = [...ids];
  const path = pattern.replace(/:\w+/g, () => remaining.shift());
  return caller.call(method, `${path}?${new URLSearchParams(query)}`, body);
}
