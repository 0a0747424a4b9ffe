import type {
  OutgoingFile,
  PaperServices,
  PrintJob,
} from '@divit/mobile-app/src/lib/printing/printing';
import type { Services } from '@divit/mobile-app/src/lib/services';
import { FramePaperView } from './FramePaperView';

const PRINT_FRAME = 'print-frame';

const removePrintFrame = () => document.getElementById(PRINT_FRAME)?.remove();

async function download({ name, mimeType, contents }: OutgoingFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** The frame stays until the next job, since some browsers print after `print()` has returned. */
async function printInFrame({ html }: PrintJob) {
  removePrintFrame();
  const frame = Object.assign(document.createElement('iframe'), { id: PRINT_FRAME, srcdoc: html });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export const browserPrinting: PaperServices & Pick<Services, 'clearFiles'> = {
  PaperView: FramePaperView,
  printPaper: printInFrame,
  // A browser makes a PDF only in its print dialog, so Share downloads the printable page.
  sharePaper: ({ html, fileName }) =>
    download({ name: fileName.replace(/pdf$/, 'html'), mimeType: 'text/html', contents: html }),
  shareFile: download,
  clearFiles: async () => removePrintFrame(),
};
