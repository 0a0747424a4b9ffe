import { takingTurns } from '../../workers/turns';

const inTurn = takingTurns(1);

/**
 * PDF.js tells of a fault on a page only through `console.warn`. This hands `read` those warnings as
 * they come, and prints none, since one can quote the file.
 */
export function hearingWarnings<Result>(read: (warnings: string[]) => Promise<Result>) {
  return inTurn(async () => {
    const [{ warn }, warnings] = [console, [] as string[]];
    console.warn = (warning: string) => warnings.push(warning);
    try {
      return await read(warnings);
    } finally {
      console.warn = warn;
    }
  });
}
