import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { sumOf } from '@divit/domain/lists';
import { nothingImported } from '@divit/domain/outcomes/importing';
import { altersCourse, CHANGE_KINDS, type CourseChange } from '@divit/domain/outcomes/revision';
import { Refusal } from '@divit/domain/validation/refusal';
import { StartupError } from '../config/startupError';
import { importOutcomeSets } from '../services/outcomeImport.service';
import { outcomeTasks } from '../workers/outcomeTasks';
import { withDatabase } from './withDatabase';

const FILE_FAULTS: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'This is a folder. Name a CSV or XLSX file.',
  EACCES: 'You are not allowed to read this file.',
};

async function readOutcomesAt(path: string) {
  try {
    const file = { name: basename(path), bytes: await readFile(path) };
    return await outcomeTasks.readOutcomeFile({ file, language: 'en' });
  } catch (error) {
    const { code = '', message } =
      error instanceof Refusal ? error.describe('en') : (error as NodeJS.ErrnoException);
    throw new StartupError(`${path}: ${FILE_FAULTS[code] ?? message}`);
  }
}

function tally(changes: readonly CourseChange[]): string {
  return [...CHANGE_KINDS, 'unchanged' as const]
    .map((kind) => `${sumOf(changes.map((change) => change[kind]))} ${kind}`)
    .join(', ');
}

export async function importOutcomesCommand(file: string): Promise<string> {
  // npm runs a script from the project's root, and keeps the caller's folder in INIT_CWD.
  const { sets, problems } = await readOutcomesAt(resolve(process.env.INIT_CWD ?? '', file));
  if (problems.length > 0) {
    throw new StartupError([...problems, nothingImported(problems.length)('en')].join('\n'));
  }
  const changes = await withDatabase((db) => importOutcomeSets(db, sets));
  const altered = changes.filter(altersCourse);
  return [
    ...altered.map(
      (change) =>
        `${change.subject} ${change.grade}: ${tally([change])}${change.reordered ? ', in a new order' : ''}`,
    ),
    `Courses: ${changes.length} read, ${altered.length} replaced. Outcomes: ${tally(changes)}.`,
    ...(altered.length === 0 ? ['Nothing changed.'] : []),
  ].join('\n');
}
