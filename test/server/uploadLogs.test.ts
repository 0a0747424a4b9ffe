import { utils, write } from '@e965/xlsx';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';
import { callerAt } from '../support/caller';
import { startTestServer } from '../support/server';
import { startServerProcess } from '../support/serverProcess';

// SheetJS quotes a condition that it does not know.
const ODD_STYLE =
  '<number:number-style style:name="a"><style:map style:condition="Ali Kurgu"/></number:number-style>';

test('nothing of an uploaded workbook is printed among the logs', async () => {
  const book = utils.book_new(utils.aoa_to_sheet([[12, 'Ali Kurgu']]), '7-A');
  const parts = unzipSync(write(book, { bookType: 'ods', type: 'buffer' }));
  const file = zipSync({ ...parts, 'styles.xml': strToU8(ODD_STYLE) });

  const settings = { PROCESS_ROLE: 'api' };
  const server = await startTestServer({ now: new Date().toISOString(), settings });
  onTestFinished(() => server.stop());
  const running = await startServerProcess(server.environment);
  const teacher = callerAt(running.url, (await server.teacher()).token);
  const { data } = await teacher.upload('/rosters/preview', 'liste.ods', file);
  await running.stop();

  expect(data.classes[0].students).toMatchObject([{ number: 12 }]);
  expect(running.complaints()).toBe('');
});
