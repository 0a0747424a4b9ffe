import { readdirSync, readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { callerAt } from '../support/caller';
import { headlessPhone } from '../support/headlessPhone';
import { memoryStorage } from '../support/phoneParts';
import { startTestServer } from '../support/server';

const FIXTURES = new URL('../fixtures/stored/', import.meta.url);

test.each(readdirSync(FIXTURES))(
  'what version %s stored on the server and the phone opens whole',
  async (version) => {
    const read = (name) => readFileSync(new URL(`${version}/${name}`, FIXTURES), 'utf8');
    const expected = JSON.parse(read('expected.json'));
    const server = await startTestServer({ dump: read('database.sql') });
    const teacher = callerAt(server.url, await server.tokenFor(expected.email));
    const storage = memoryStorage(new Map(Object.entries(JSON.parse(read('phone.json')))));
    const phone = await headlessPhone(server, teacher.token, { storage, network: 'down' });
    onTestFinished(() => Promise.all([phone.stop(), server.stop()]));

    for (const [kind, row] of Object.entries(expected.rows)) {
      expect(await teacher.get(`/${kind}`)).toContainEqual(expect.objectContaining(row));
      expect(phone.records.all(kind)).toContainEqual(expect.objectContaining(row));
    }
    expect(phone.desk.ledger.profile.get().schoolName).toBe(expected.secret);
    expect(await teacher.get(`/forum/topics/${expected.topicId}`)).toMatchObject({
      body: expected.posted,
    });
    expect(await teacher.get(`/conversations/${expected.conversationId}/messages`)).toMatchObject([
      { text: expected.secret },
    ]);
    expect(await teacher.get(`/requests/${expected.requestId}`)).toMatchObject({ status: 'sent' });
    expect(await teacher.get('/outcomes?subject=Matematik&grade=7')).toHaveLength(3);
    expect(
      String((await teacher.call('GET', `/library-files/${expected.uploadId}/file`)).bytes),
    ).toBe('Yüklenen dosya');
    const touched = (await teacher.get('/inspection-items')).filter(({ id }) =>
      [expected.editedItemId, expected.deletedItemId].includes(id),
    );
    expect(touched).toMatchObject([{ label: expect.stringMatching(/Değişti|Edited/) }]);

    await Object.assign(phone, { network: 'up' }).sync();
    expect((await teacher.get('/students')).at(-1).fullName).toBe('Bekleyen Öğrenci');
    expect(phone.desk.ledger.notSaved.items.get()).toMatchObject([
      { change: { data: { notes: 'Geri çevrilen not' } } },
    ]);
  },
);
