import { TEST_TODAY } from '../support/defaults';
import { classWith, put } from '../support/edits';
import { pdfPages } from '../support/paperText';
import { assessedClass, scoredClass } from '../support/scoring';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const NAMES = ['Ali Kurgu', 'Ece Taslak', 'Can Örnek', 'Nil Model'];

async function press(phone, ...keys) {
  for (const key of keys) await phone.tap(key);
}

test('acceptance check 5: 45 out of 40 shows an error, 30 and 50 make 80, and nothing typed is lost or moved', async ({
  open,
  server,
}) => {
  const others = Array.from({ length: 36 }, (_, at) => `Öğrenci ${at + 5}`);
  const [teacher, work] = [await server.teacher(), assessedClass([...NAMES, ...others])];
  const pluses = (date, plus) =>
    put('participation', { studentId: work.studentIds[0], date, plus, minus: 1 });
  await teacher.save([...work.edits, pluses(TEST_TODAY, 3), pluses('2025-10-06', 9)]);
  const phone = await open(teacher, { path: work.path });
  const { keyboard, mouse } = phone.page;

  await phone.tap('Start scoring');
  await phone.goOffline();
  await press(phone, '4', '5', 'Next');
  await expect(phone.text('Enter a whole number from 0 to 40.')).toBeVisible();
  await expectAccessible(phone);
  await expect(phone.labelled('11 Ali Kurgu, not scored, Participation +3 −1')).toBeVisible();
  await press(phone, 'Backspace', 'Backspace', '3', '0', 'Next', '5', '0');
  await expect(phone.labelled('Total: 80')).toBeVisible();

  await phone.tap('Next');
  await keyboard.type('0\n0\n');
  await phone.tap('Full marks');
  await expect(phone.labelled('13 Can Örnek, total 100')).toBeVisible();
  await phone.tap('Clear');
  await expect(phone.labelled('13 Can Örnek, not scored')).toBeVisible();
  await phone.tap('Next');
  await phone.tap('Absent', 'checkbox');
  await expect(phone.labelled('Average: 40')).toBeVisible();

  await mouse.move(200, 300);
  await expect(async () => {
    await mouse.wheel(0, 9000);
    await expect(phone.labelled('50 Öğrenci 40, not scored')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await phone.tap('50 Öğrenci 40, not scored');
  await keyboard.type('1');
  await expect(async () => {
    await mouse.wheel(0, -9000);
    await expect(phone.labelled(/^11 Ali Kurgu, total 80/)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await keyboard.type('7');
  await expect(phone.byRole('heading', '50 Öğrenci 40')).toBeVisible();
  const box = phone.byRole('textbox', 'Düzen, out of 40');
  await expect(box).toBeFocused();
  await expect(box).toHaveValue('17');

  await phone.page.reload();
  await phone.goOnline();
  await expect
    .poll(async () => {
      const scores = await teacher.get(`/scores?assessmentId=${work.assessmentId}`);
      return Object.fromEntries(
        scores.map(({ studentId, total, mark }) => [
          work.studentIds.indexOf(studentId),
          mark ?? total,
        ]),
      );
    })
    .toEqual({ 0: 80, 1: 0, 2: null, 3: 'absent', 39: 17 });

  for (const row of [/^11 Ali Kurgu, total 80/, '13 Can Örnek, not scored'])
    await expect(phone.labelled(row)).toBeVisible();
  await phone.tap('12 Ece Taslak, total 0');
  await keyboard.type('0\n12');
  await expect(phone.byRole('textbox', 'Doğruluk, out of 60')).toHaveValue('12');
});

test('acceptance check 7: Print gives a one-page PDF with all 35 students and their totals', async ({
  open,
  server,
}) => {
  const [teacher, work] = [await server.teacher(), scoredClass({ students: 35, criteria: 10 })];
  await teacher.save(work.edits);
  const phone = await open(teacher, { path: work.path });
  await phone.tap('Print');
  await expect(phone.page.locator('iframe[title]')).toBeVisible();
  await phone.tap('Print');

  const printer = await phone.page.context().newPage();
  await printer.setContent(await phone.page.locator('#print-frame').getAttribute('srcdoc'));
  const pages = await pdfPages(await printer.pdf({ preferCSSPageSize: true }));
  expect(pages).toMatchObject([{ width: 595, height: 842 }]);

  const scores = await teacher.get(`/scores?assessmentId=${work.assessmentId}`);
  expect(scores).toHaveLength(35);
  for (const { studentId, values, total } of scores) {
    const name = work.names[work.studentIds.indexOf(studentId)];
    expect(pages[0].text).toContain(
      [name, ...work.criteria.map(({ id }) => values[id]), total].join(' '),
    );
  }
});

test('a project is given to chosen students with their topics, then changed, copied without them and deleted', async ({
  open,
  server,
}) => {
  const [teacher, { classId, edits }] = [await server.teacher(), classWith(NAMES)];
  await teacher.save([...edits, ...classWith(['Alp Eskiz'], { name: '7/B' }).edits]);
  const phone = await open(teacher, { path: `/class/${classId}?section=assessments` });
  await press(phone, 'New assessment', 'Project', 'Save');
  await expect(phone.text('Choose a criteria set.')).toBeVisible();
  await expect(phone.byRole('textbox', 'Title')).toHaveValue('2. Dönem 1. Proje');
  await phone.tap('Criteria set: Choose');
  await phone.tap('Research project', 'radio');
  await phone.tap('Criteria set: Research project');
  await phone.tap('Group project', 'radio');
  await expect(phone.text('Görev dağılımına katılma')).toBeVisible();
  await phone.tap('Chosen students', 'radio');
  for (const [name, topic] of [
    ['12 Ece Taslak', 'Simetri'],
    ['14 Nil Model', 'Altın oran'],
  ]) {
    await phone.tap(name, 'checkbox');
    await phone.fill(`Topic of ${name}`, topic);
  }
  await phone.tap('Save');
  await expect(phone.labelled('12 Ece Taslak, not scored, Simetri')).toBeVisible();
  await expect(phone.labelled('To score: 2')).toBeVisible();

  await press(phone, 'More actions', 'Edit');
  await phone.tap('12 Ece Taslak', 'checkbox');
  await press(phone, 'Save', '14 Nil Model, not scored, Altın oran', 'Full marks', 'Done', 'Back');
  await expect(phone.text('1 of 1 scored')).toBeVisible();

  await press(phone, /2. Dönem 1. Proje/, 'More actions', 'Make a copy');
  await phone.tap('Chosen students', 'radio');
  await phone.tap('11 Ali Kurgu', 'checkbox');
  await phone.tap('Class: 7/A Matematik');
  await phone.tap('7/B Matematik', 'radio');
  await phone.tap('11 Alp Eskiz', 'checkbox');
  await phone.tap('Save');
  await expect
    .poll(async () =>
      (await teacher.get('/assessments')).map(
        ({ participants }) => Object.keys(participants).length,
      ),
    )
    .toEqual([1, 1]);

  await press(phone, 'Back', 'More actions', 'Delete');
  await expect(phone.text('All of its scores will be deleted with it.')).toBeVisible();
  await phone.tap('Delete');
  await expect(phone.text('No assessments yet')).toBeVisible();
});

test('an exam is keyed, scored, corrected, analysed and copied to another class', async ({
  open,
  server,
}) => {
  const [teacher, { classId, edits }] = [await server.teacher(), classWith(NAMES.slice(0, 2))];
  const outcomes = [{ code: 'M.1', text: 'Oran kurar.' }];
  const parallel = classWith(['Alp Eskiz'], { name: '7/B' });
  await teacher.save([
    ...edits,
    ...parallel.edits,
    put('own-outcomes', { subject: 'Matematik', grade: 7, outcomes }),
  ]);
  const phone = await open(teacher, { path: `/assessment/new?classId=${classId}&kind=exam` });
  await phone.byRole('button', 'Decrease Number of questions').click({ clickCount: 8 });
  await phone.tap('Pick the outcome of question 1');
  await phone.tap('M.1 Oran kurar.', 'radio');
  await press(phone, 'Save', 'Start scoring');
  await phone.page.keyboard.type('50\n24\n30\n5\n');

  await phone.tap('Exam analysis');
  await expect(phone.labelled('Average: 54.5')).toBeVisible();
  await phone.tap(/Some questions name no outcome/);
  await phone.fill('Outcome of question 2', 'Açı ölçer.');
  await phone.tap('Save');
  await expect(phone.byRole('progressbar', 'Açı ölçer.')).toHaveAttribute('aria-valuenow', '0');
  await expect(phone.byRole('progressbar', 'M.1 Oran kurar.')).toHaveAttribute(
    'aria-valuenow',
    '100',
  );

  await phone.tap('Edit measures');
  await expect(phone.byRole('textbox', 'Measures')).toHaveValue(/^Bu kazanımlar/);
  await phone.fill('Measures', 'İletkiyle ölçüm yapılacak.');
  await press(phone, 'Save', 'Print the analysis');
  await expect(
    phone.page.frameLocator('iframe[title]').getByText('İletkiyle ölçüm yapılacak.'),
  ).toBeVisible();

  await press(phone, 'Back', 'Back', 'More actions', 'Make a copy', 'Class: 7/A Matematik');
  await phone.tap('7/B Matematik', 'radio');
  await phone.tap('Save');
  await expect
    .poll(() => teacher.get(`/assessments?classId=${parallel.classId}`))
    .toMatchObject([
      {
        title: '2. Dönem 1. Sınav',
        measures: '',
        criteriaSnapshot: [{ outcome: 'M.1 Oran kurar.' }, { outcome: 'Açı ölçer.' }],
      },
    ]);
});
