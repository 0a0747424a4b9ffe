import { PAGE_FRAMES } from '@divit/domain/papers/layout/metrics';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Services } from '../services';
import type { PaperServices, PrintJob } from './printing';
import { WebPaperView } from './WebPaperView';

const OUTGOING = 'Outgoing';
/** Ours, then the folders of the cache that expo-print and expo-document-picker write to. */
const USED_FOLDERS = [OUTGOING, 'Print', 'DocumentPicker'];
/** How iOS reports a print sheet that was closed. */
const PRINT_CANCELLED = 'ERR_PRINT_INCOMPLETE';

/** The file stays until sign-out, because Android reads it after the sheet's promise has settled. */
function outgoingFile(name: string): File {
  const folder = new Directory(Paths.cache, OUTGOING);
  folder.create({ idempotent: true });
  const file = new File(folder, name.replace(/[/\\]/g, '-'));
  if (file.exists) file.delete();
  return file;
}

async function makePdf({ html, fileName, orientation }: PrintJob): Promise<string> {
  const { width, height } = PAGE_FRAMES[orientation];
  // The margins are inside the HTML's pages, the same on both systems.
  const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
  const named = outgoingFile(fileName);
  await new File(uri).move(named);
  return named.uri;
}

export const phonePrinting: PaperServices & Pick<Services, 'clearFiles'> = {
  PaperView: WebPaperView,

  async printPaper(job) {
    const { orientation } = job;
    const { width, height } = PAGE_FRAMES[orientation];
    await printAsync({ uri: await makePdf(job), orientation, width, height }).catch(
      (error: { code?: string }) => {
        if (error.code !== PRINT_CANCELLED) throw error;
      },
    );
  },

  async sharePaper(job) {
    await shareAsync(await makePdf(job), { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareFile({ name, mimeType, contents }) {
    const file = outgoingFile(name);
    file.write(contents);
    await shareAsync(file.uri, { mimeType });
  },

  async clearFiles() {
    const folders = USED_FOLDERS.map((name) => new Directory(Paths.cache, name));
    for (const folder of folders) if (folder.exists) folder.delete();
  },
};
