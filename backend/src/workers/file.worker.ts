import { zipAccount } from '../exports/accountArchive';
import { readRosterFile } from '../files/readRosterFile';
import { coursesOfUnparsed, packUnparsed } from '../papers/packPaper';
import { libraryTasks } from './libraryTasks';
import { outcomeTasks } from './outcomeTasks';
import { serveTasks } from './serveTasks';

// SheetJS prints pieces of the files that it reads, and `repeat-deletions` trusts the log.
console.log = console.warn = console.error = () => undefined;

/** Starting the thread has loaded its libraries, which is all the warming that it needs. */
const warmUp = () => undefined;

const tasks = {
  readRosterFile,
  zipAccount,
  coursesOfUnparsed,
  packUnparsed,
  warmUp,
  ...outcomeTasks,
  ...libraryTasks,
};

export type FileTasks = typeof tasks;
export default serveTasks(tasks);
