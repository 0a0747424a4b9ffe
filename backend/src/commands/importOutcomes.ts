import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { sumOf } from '@divit/domain/lists';
import { nothingImported } from '@divit/domain/outcomes/importing';
import { altersCourse, CHANGE_KINDS, type CourseChange } from '@divit/domain/outcomes/revision';
import { StartupError } from '../config/startupError';
import { importOutcomeSets } from '../services/outcomeImport.service';
import { outcomeTasks } from '../workers/outcomeTasks';
import { readOperand } from './readOperand';
import { withDatabase } from './withDatabase';

async function readOutcomesAt(path: string) {
  const file = { name: basename(path), bytes: await readFile(path) };
  return outcomeTasks.readOutcomeFile({ file, language: 'en' });
}

function tally(changes: readonly CourseChange[]): string {
  return [...CHANGE_KINDS, 'unchanged' as const]
    .map((kind) => `${sumOf(changes.map((change) => change[kind]))} ${kind}`)
    .join(', ');
}

export async function importOutcomesCommand(file: string): Promise<string> {
  const { sets, problems } = await readOperand(file, readOutcomesAt);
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
