import type { PaperServices } from '@divit/mobile-app/src/lib/printing/printing';
import type { Services } from '@divit/mobile-app/src/lib/services';

export const browserPrinting: PaperServices & Pick<Services, 'clearFiles'> = {
  async shareFile({ name, mimeType, contents }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([contents as BlobPart], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  // A browser hands files straight to its user and keeps none.
  clearFiles: async () => undefined,
};
