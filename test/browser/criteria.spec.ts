import { assessedClass } from '../support/scoring';
import { startTestServer } from '../support/server';
import { expect, test } from './support/fixtures';

async function dragCriterion({ page }, from, to) {
  const handles = page.getByTestId('drag-handle');
  await handles.nth(from).hover();
  const { x, y, height } = await handles.nth(to).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('acceptance check 4: a set of 40 + 40 is refused, and 40 + 60 is saved in the order she drags it to', async ({
  open,
  server,
}) => {
  const teacher = await server.teacher();
  const phone = await open(teacher, { path: '/criteria-sets' });
  await phone.tap('New set');
  await phone.fill('Set name', 'Afiş');
  for (const [at, label] of ['Düzen', 'Doğruluk'].entries()) {
    await phone.fill(`Criterion ${at + 1}`, label);
    await phone.fill(`Maximum score ${at + 1}`, '40');
  }
  await expect(phone.text('Total 80 / 100')).toBeVisible();
  await phone.tap('Save');
  const refusal = phone.text('The maximum scores must add up to 100.');
  await expect(refusal).toBeVisible();
  await phone.fill('Maximum score 2', '60');
  await expect(refusal).toBeHidden();

  await dragCriterion(phone, 0, 1);
  await expect(phone.byRole('textbox', 'Criterion 1')).toHaveValue('Doğruluk');
  await phone.tap('Save');

  await phone.tap(/^Oral presentation/);
  await phone.tap('Copy');
  await phone.tap('Save');
  await phone.tap('Actions for Oral presentation (copy)');
  await phone.tap('Rename');
  await phone.fill('Set name', 'Sunum');
  await phone.tap('Save');
  await phone.tap('Actions for Sunum');
  await phone.tap('Delete');
  await expect(phone.text('Delete “Sunum”?')).toBeVisible();
  await phone.tap('Delete');
  await expect(phone.text('Sunum')).toBeHidden();

  await expect
    .poll(() =>
      server.query('select name, criteria from criteria_sets where owner_id = $1', [teacher.id]),
    )
    .toMatchObject([
      {
        name: 'Afiş',
        criteria: [
          { label: 'Doğruluk', maxScore: 60 },
          { label: 'Düzen', maxScore: 40 },
        ],
      },
    ]);
});

test('acceptance check 6: a set in use can be edited but not deleted, and its assessment keeps the old label', async ({
  open,
  server,
}) => {
  const [teacher, work] = [await server.teacher(), assessedClass(['Ali Kurgu'])];
  await teacher.save([...work.edits, work.score(0, { a: 35, b: 50 })]);
  const phone = await open(teacher, { path: '/criteria-sets' });
  await phone.tap(/^Defter kontrolü/);
  await phone.fill('Criterion 1', 'Özen');
  await phone.fill('Maximum score 1', '20');
  await phone.tap('Actions for Criterion 2');
  await phone.tap('Remove');
  await phone.tap('Add criterion');
  await phone.fill('Criterion 2', 'İçerik');
  await phone.fill('Maximum score 2', '80');
  await phone.tap('Save');
  await phone.tap('Actions for Defter kontrolü');
  await phone.tap('Delete');
  await expect(phone.text(/This is in use, so it cannot be deleted/)).toBeVisible();
  await expect
    .poll(() => teacher.get(`/criteria-sets/${work.setId}`))
    .toMatchObject({ criteria: [{ id: 'a', label: 'Özen' }, { label: 'İçerik' }] });

  await phone.page.goto(work.path);
  await phone.tap('11 Ali Kurgu, total 85');
  await expect(phone.byRole('textbox', 'Düzen, out of 40')).toHaveValue('35');
});

test('an admin’s edit of a default set reaches a teacher’s screen in her language', async ({
  open,
}) => {
  const server = await startTestServer();
  try {
    const admin = await open(await server.admin(), { server, path: '/admin/criteria-sets' });
    await admin.tap(/^Group project/);
    await admin.fill('Set name (English)', 'Team project');
    await admin.fill('Criterion 1 (Turkish)', 'İş bölümü yapma');
    await admin.tap('Save');
    await expect(admin.byRole('button', /^Team project/)).toBeVisible();

    const phone = await open(await server.teacher(), {
      server,
      path: '/criteria-sets',
      language: 'tr',
    });
    await phone.tap(/^Grup projesi/);
    await expect(phone.text('İş bölümü yapma')).toBeVisible();
  } finally {
    await server.stop();
  }
});
