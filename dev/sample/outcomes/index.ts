import { readdir, readFile } from 'node:fs/promises';
import type { SharedSampler } from '../sampler';

/** Imports this folder's files. They are made up for trying Divit, and are no ministry's curriculum. */
export const addSampleOutcomes: SharedSampler = async ({ admin }) => {
  const folder = new URL('.', import.meta.url);
  for (const name of (await readdir(folder)).filter((file) => file.endsWith('.csv'))) {
    const part = new File([await readFile(new URL(name, folder), 'utf8')], name);
    await admin.upload('/admin/outcomes/import', { name, size: part.size, part });
  }
};
