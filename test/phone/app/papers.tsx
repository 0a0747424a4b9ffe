import { phonePrinting } from '@divit/mobile-app/src/lib/printing/phonePrinting';
import { screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { TEST_MONDAY } from '../../support/defaults';
import { classWith } from '../../support/edits';
import { fill, openApp, tap, visit } from '../support/openApp';

function cached(folderName, name) {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.write('contents');
  return file;
}

beforeEach(() => {
  printToFileAsync
    .mockReset()
    .mockImplementation(async () => ({ uri: cached('Print', '1f3a.pdf').uri }));
  printAsync.mockReset().mockResolvedValue();
  shareAsync.mockReset().mockResolvedValue();
});

async function openChecklist(profile = {}) {
  const { classId, edits } = classWith(['Kâmil Işık Çağrı']);
  const app = await openApp({ edits, profile, services: phonePrinting });
  await visit({
    pathname: '/paper',
    params: { form: 'checklist', with: JSON.stringify({ classId, weekStart: TEST_MONDAY }) },
  });
  return app;
}

test('a paper prints on A4 and is shared under its name; a cancel is silent and a failure offers Retry', async () => {
  await openChecklist();
  const html = expect.stringContaining('Kâmil Işık Çağrı');
  const uri = expect.stringMatching(/\/7-A-[\w-]*Odev-Kontrol-Cizelgesi[\w-]*\.pdf$/);
  expect((await screen.findByLabelText(/^Preview: 7\/A/)).props).toMatchObject({
    javaScriptEnabled: false,
    source: { html },
  });

  printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
  await tap('Print');
  expect(printToFileAsync.mock.calls).toMatchObject([[{ html, width: 842, height: 595 }]]);
  expect(printAsync.mock.calls).toMatchObject([[{ uri, orientation: 'landscape' }]]);
  expect(screen.queryByText('The PDF could not be made')).toBeNull();

  printToFileAsync.mockRejectedValueOnce(new Error('No space left'));
  await tap('Share');
  expect(await screen.findByText('The PDF could not be made')).toBeOnTheScreen();
  await tap('Retry');
  expect(shareAsync.mock.calls).toMatchObject([[uri, { mimeType: 'application/pdf' }]]);
  expect(screen.queryByText('The PDF could not be made')).toBeNull();

  printAsync.mockReturnValueOnce(new Promise(() => undefined));
  await tap('Print');
  await tap('Share');
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('e-mail asks for the principal’s name first, then shows a failure and a success', async () => {
  const { memory, mails } = await openChecklist({ principalName: '' });
  await tap('E-mail checklist');
  await tap('Open Profile');
  await fill(/^Principal/, 'İlker Şablon');
  await tap('Save');

  memory.state.mailFailure = 'The mailbox is full.';
  await tap('E-mail checklist');
  expect(await screen.findByText('Failed. The mailbox is full.')).toBeOnTheScreen();

  memory.state.mailFailure = null;
  await visit('/requests');
  await tap('Send again');
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(mails).toMatchObject([{ subject: expect.stringContaining('İlker Şablon') }]);
});

test('signing out removes what printing, sharing and picking left, and nothing else', async () => {
  await phonePrinting.shareFile({
    name: 'takvim.ics',
    mimeType: 'text/calendar',
    contents: 'BEGIN',
  });
  const files = [
    new File(shareAsync.mock.calls[0][0]),
    cached('Print', 'a.pdf'),
    cached('DocumentPicker', 'b.xls'),
    cached('Fonts', 'Inter.ttf'),
  ];
  expect(files[0].exists).toBe(true);
  await phonePrinting.clearFiles();
  expect(files.map(({ exists }) => exists)).toEqual([false, false, false, true]);
});
