import { expect, test } from 'vitest';
import { madeUpSchool, schoolReport } from '../support/rosterFiles';
import { onBothServers } from './bothServers';

onBothServers('previewing a class list', (server) => {
  const preview = (caller, name, contents) => caller.upload('/rosters/preview', name, contents);

  test('a whole-school file gives its classes, and nothing is stored', async () => {
    const [teacher, school] = [await server.teacher(), madeUpSchool(3, 30)];
    const { data } = await preview(teacher, 'ŞUBE LİSTESİ.XLS', await schoolReport(school, 'xls'));
    expect(data).toEqual({ classes: school });
    expect(await teacher.get('/classes')).toEqual([]);
  });

  test('problems come by row, in her language, and no national ID reaches the answer or the log', async () => {
    const list =
      'T.C. Kimlik No;Okul No;Adı Soyadı\n99999999901;12;Ali Kurgu\n99999999902;;Can Taslak';
    const { data } = await preview(await server.teacher(), 'liste.csv', list);
    const message = 'Left out: there is no school number.';
    expect(data.classes).toEqual([
      {
        name: null,
        students: [{ number: 12, fullName: 'Ali Kurgu' }],
        problems: [{ row: 3, code: 'no_number', message, text: 'Can Taslak' }],
      },
    ]);
    expect(String(server.logLines)).not.toMatch(/9999999990|Taslak/);
  });

  test.each([
    ['a file over 5 MB', 413, /5 MB/, Buffer.alloc(5 * 2 ** 20 + 1, 'a')],
    ['a file that is not UTF-8', 400, /UTF-8/, Buffer.from('7;I\xfe\xfdl', 'latin1')],
    ['a file with no students', 400, /No students were found/, 'No;Adı Soyadı'],
  ])('%s is refused with its cause', async (_, status, message, contents) => {
    const answer = await preview(await server.teacher(), 'liste.txt', contents);
    expect(answer).toMatchObject({ status, error: { message: expect.stringMatching(message) } });
  });

  test('it takes a signed-in teacher and a file', async () => {
    expect((await preview(server.nobody, 'liste.txt', '12;Ali Kurgu')).status).toBe(401);
    expect((await (await server.teacher()).call('POST', '/rosters/preview', {})).status).toBe(400);
  });
});
