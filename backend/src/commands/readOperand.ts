import { resolve } from 'node:path';
import { Refusal } from '@divit/domain/validation/refusal';
import { StartupError } from '../config/startupError';

const FILE_FAULTS: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'This is a folder. Name a file.',
  EACCES: 'You are not allowed to read this file.',
};

/** Reads the file that a command names, or says why it cannot be read. */
export async function readOperand<Contents>(
  file: string,
  read: (path: string) => Promise<Contents>,
): Promise<Contents> {
  // npm runs a script from the project's root, and keeps the caller's folder in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  try {
    return await read(path);
  } catch (error) {
    const { code = '', message } =
      error instanceof Refusal ? error.describe('en') : (error as NodeJS.ErrnoException);
    throw new StartupError(`${path}: ${FILE_FAULTS[code] ?? message}`);
  }
}
