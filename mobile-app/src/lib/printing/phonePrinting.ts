import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Services } from '../services';
import type { PaperServices } from './printing';

export const phonePrinting: PaperServices & Pick<Services, 'clearFiles'> = {
  async shareFile({ name, mimeType, contents }) {
    const file = new File(Paths.cache, name);
    file.write(contents);
    await shareAsync(file.uri, { mimeType });
  },
  async clearFiles() {
    for (const entry of Paths.cache.list()) entry.delete();
  },
};
