import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { dropDatabase, ensureDatabase } from '@divit/dev/server/postgres';
import { utils, write } from '@e965/xlsx';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { makeOutcomes, outcomesCsv } from '../support/outcomes';
import { startTestServer } from '../support/server';

const CLI = fileURLToPath(new URL('../../backend/dist/cli.js', import.meta.url));
const SAMPLES = new URL('../../dev/sample/outcomes/', import.meta.url);

let server, folder;
beforeAll(async () => {
  server = await startTestServer();
  folder = await mkdtemp(join(tmpdir(), 'divit-cli-'));
});
afterAll(() => Promise.all([server.stop(), rm(folder, { recursive: true })]));

const run = (words, DATABASE_URL = server.environment.DATABASE_URL) =>
  new Promise((resolve) => {
    const options = { cwd: folder, env: { ...process.env, INIT_CWD: folder, DATABASE_URL } };
    execFile(process.execPath, [CLI, ...words], options, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, said: stdout + stderr }),
    );
  });
const ended = (code, said) => ({ code, said: expect.stringMatching(said) });

async function importFile(name, contents, databaseUrl) {
  await writeFile(join(folder, name), contents);
  return run(['import-outcomes', name], databaseUrl);
}

test('importing the same file twice writes nothing the second time', async () => {
  const stored = () => server.query('select xmin::text, * from outcomes order by id');
  const file = outcomesCsv([...makeOutcomes(20), ...makeOutcomes(1)]);
  expect(await importFile('k.csv', file)).toEqual(ended(0, /Matematik 7: 21 added/));
  const before = await stored();
  expect(await importFile('k.csv', file)).toEqual(ended(0, /Nothing changed/));
  expect(await stored()).toEqual(before);
});

test('a workbook’s merged unit cell and a range that Excel made a date are read as they were meant', async () => {
  const sheet = utils.aoa_to_sheet([
    ['Ders', 'Sınıf', 'Ünite', 'Hafta', 'Kazanım'],
    ['Müzik', 5, 'Ritim', 1, 'Dinler.'],
    ['Müzik', 5, null, new Date(2026, 4, 3), 'Çalar.'],
  ]);
  sheet['!merges'] = [utils.decode_range('C2:C3')];
  await importFile('k.xlsx', write(utils.book_new(sheet), { type: 'buffer' }));
  expect(await (await server.teacher()).get('/outcomes?subject=Müzik&grade=5')).toMatchObject([
    { unit: 'Ritim', week: 1, weekEnd: null },
    { unit: 'Ritim', week: 3, weekEnd: 5 },
  ]);
});

test('each bad row is named, and the good ones stay out too', async () => {
  const file = 'Ders;Sınıf;Hafta;Kazanım\nResim;5;1;Çizer.\nResim;5;99;Boyar.\nResim;5;2;';
  expect(await importFile('bad.csv', file)).toEqual(
    ended(1, /^Row 3: .*\nRow 4: .*\nNothing was imported/),
  );
  expect(await server.query("select 1 from outcomes where subject = 'Resim'")).toEqual([]);
});

test('a database that no server has ever opened is migrated first', async ({ onTestFinished }) => {
  const name = `divit_test_cli_${process.pid}`;
  onTestFinished(() => dropDatabase(name));
  const file = outcomesCsv(makeOutcomes(2));
  expect(await importFile('first.csv', file, await ensureDatabase(name))).toEqual(
    ended(0, /2 added/),
  );
});

test('grant makes a signed-in teacher an administrator at once', async () => {
  const teacher = await server.teacher();
  expect(await run(['grant', teacher.email.toUpperCase()])).toEqual(
    ended(0, /is now an administrator/),
  );
  expect(await teacher.get('/me')).toMatchObject({ isAdmin: true });
});

test.concurrent.each([
  [['--help'], 0, /^Usage/],
  [['import'], 2, /no command “import”[^]*Usage/],
  [['grant'], 2, /grant takes one EMAIL/],
  [['grant', 'nobody@example.test'], 1, /^No account has the address/],
  [['import-outcomes', 'missing.csv'], 1, /missing.csv: There is no such file/],
  [['repeat-deletions', '.'], 1, /This is a folder/],
])('%j ends with code %i and says why', async (words, code, said) => {
  expect(await run(words)).toEqual(ended(code, said));
});

test('a missing DATABASE_URL is named', async () => {
  expect(await run(['grant', 'a@example.test'], '')).toEqual(
    ended(1, /^The setting DATABASE_URL is missing/),
  );
});

test('the sample files import, and their units say that they are samples', async () => {
  const admin = await server.admin();
  const names = (await readdir(SAMPLES)).filter((name) => name.endsWith('.csv'));
  expect(names.length).toBeGreaterThanOrEqual(4);
  for (const name of names) {
    const { data } = await admin.upload(
      '/admin/outcomes/import',
      name,
      await readFile(new URL(name, SAMPLES)),
    );
    const [{ subject, grade }] = data.courses;
    const [{ unit }] = await admin.get(`/outcomes?subject=${subject}&grade=${grade}`);
    expect(unit).toMatch(/\((örnek|sample)\)$/);
  }
});
