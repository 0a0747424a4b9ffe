import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { DATA_FORMAT } from '@divit/domain/sync/format';
import { create, remove, update } from '../support/edits';
import { headlessPhone } from '../support/headlessPhone';
import { markedAccount } from '../support/markedAccount';
import { importOutcomes } from '../support/outcomes';
import { settledRequest } from '../support/requests';
import { startTestServer } from '../support/server';

// Keeps what this version stores, for every later one to open. Run it once for a release:
// npx tsx test/storedFormats/capture.ts 1.0.0

const folder = new URL(`../fixtures/stored/${process.argv[2]}/`, import.meta.url);
const server = await startTestServer();

/** Starter content would only add bulk: with its marks gone too, a start installs it again. */
async function keepOnlyEditedContent() {
  const admin = await server.admin();
  const [edited, deleted] = await admin.get('/admin/inspection-items');
  await server.query('delete from content_items where id <> all($1)', [[edited.id, deleted.id]]);
  await server.query('delete from installed_starters where id <> all($1)', [
    [edited.id, deleted.id],
  ]);
  await server.query('delete from library_files');

  await admin.patch(`/admin/inspection-items/${edited.id}`, {
    label: { tr: 'Değişti', en: 'Edited' },
  });
  await admin.delete(`/admin/inspection-items/${deleted.id}`);
  const upload = await admin.upload('/admin/library-files', 'form.txt', 'Yüklenen dosya');
  return { editedItemId: edited.id, deletedItemId: deleted.id, uploadId: upload.data.id };
}

try {
  const content = await keepOnlyEditedContent();
  await importOutcomes(server, 3);
  const { owner, rows, secret, posted, topic, conversation, request } = await markedAccount(server);
  await settledRequest(owner, request.id);

  const newStudent = (fullName) =>
    create('students', { classId: rows.classes.id, number: 99, fullName });
  const [leaver, waiting] = [newStudent('Giden Öğrenci'), newStudent('Bekleyen Öğrenci')];
  await owner.save([leaver]);
  const phone = await headlessPhone(server, owner.token);
  await owner.save([remove('students', leaver.data)]);
  await phone.save(update('students', { id: leaver.data.id, notes: 'Geri çevrilen not' }));
  await phone.sync();
  phone.network = 'down';
  await phone.save(waiting);
  phone.stop();

  const dumpOptions = [
    '--column-inserts',
    '--no-owner',
    '--no-privileges',
    '--exclude-schema=graphile_worker',
  ];
  const dump = execFileSync('pg_dump', [...dumpOptions, server.environment.DATABASE_URL], {
    encoding: 'utf8',
  });
  const ids = { topicId: topic.id, conversationId: conversation.id, requestId: request.id };
  const files = {
    // Without comments and psql's own commands, so that any client can run it.
    'database.sql': dump.replace(/^(--.*|\\.*)?\n/gm, ''),
    'phone.json': JSON.stringify(Object.fromEntries(phone.storage.values), null, 1),
    'expected.json': JSON.stringify(
      { format: DATA_FORMAT, email: owner.email, secret, posted, ...ids, ...content, rows },
      null,
      1,
    ),
  };
  mkdirSync(folder, { recursive: true });
  for (const [name, text] of Object.entries(files)) writeFileSync(new URL(name, folder), text);
} finally {
  await server.stop();
}
