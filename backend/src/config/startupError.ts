/** A fault that whoever started the program can mend. It is printed without a stack trace. */
export class StartupError extends Error {}

/** Runs a program's start, and ends the process with a plain message when it cannot go on. */
export async function runOrExplain(start: () => Promise<void>): Promise<void> {
  try {
    await start();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
