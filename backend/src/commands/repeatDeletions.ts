import { open } from 'node:fs/promises';
import {
  eraseAgain,
  loggedDeletionSchema,
  type LoggedDeletion,
} from '../services/deletion.service';
import { readOperand } from './readOperand';
import { withDatabase } from './withDatabase';

// PM2 or journald may have put a time before the JSON.
const DELETION_ENTRY = /\{[^{}]*"erasure":[^{}]*\}/;

async function deletionsIn(path: string): Promise<LoggedDeletion[]> {
  const deletions: LoggedDeletion[] = [];
  for await (const line of (await open(path)).readLines()) {
    const [entry] = DELETION_ENTRY.exec(line) ?? [];
    if (entry) deletions.push(loggedDeletionSchema.parse(JSON.parse(entry)));
  }
  return deletions;
}

export async function repeatDeletionsCommand(logFile: string): Promise<string> {
  const deletions = await readOperand(logFile, deletionsIn);
  const erased = await withDatabase((db) => eraseAgain(db, deletions));
  return `Deletions in the log: ${deletions.length}. Accounts deleted again: ${erased}.`;
}
