import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { callerAt } from '../support/caller';
import { classWith } from '../support/edits';
import { onBothServers } from './bothServers';

onBothServers('owning an account', (server) => {
  test('anyone can read the privacy notice, which says where to delete an account', async () => {
    const terms = await server.nobody.get('/terms');
    expect([terms.privacy.title, terms.rules.title]).toEqual(['Privacy notice', 'Forum rules']);
    expect(JSON.stringify(terms)).toContain('/delete-account');
    expect(JSON.stringify(terms)).not.toContain('{{');
  });

  test('signing the other devices out spares this one', async () => {
    const teacher = await server.teacher();
    const other = callerAt(server.url, await teacher.anotherToken());
    await teacher.delete('/me/sessions');
    expect(await teacher.get('/me/sessions')).toMatchObject([{ current: true }]);
    expect((await other.call('GET', '/me')).status).toBe(401);
  });

  test('two classes of one name each get a workbook, and after deletion her token hears why it fails', async () => {
    const teacher = await server.teacher();
    await teacher.save([...classWith(['Ali Kurgu']).edits, ...classWith([]).edits]);
    const files = unzipSync((await teacher.call('GET', '/me/export')).bytes);
    expect(Object.keys(files)).toEqual([
      'divit.json',
      '2025-2026 7-A Matematik.xlsx',
      '2025-2026 7-A Matematik (2).xlsx',
    ]);

    await teacher.delete('/me');
    expect(await teacher.call('GET', '/classes')).toMatchObject({
      status: 401,
      error: { code: 'account_deleted' },
    });
  });
});
