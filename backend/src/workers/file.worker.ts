import { zipAccount } from '../exports/accountArchive';
import { readRosterFile } from '../files/readRosterFile';
import { libraryTasks } from './libraryTasks';
import { outcomeTasks } from './outcomeTasks';
import { serveTasks } from './serveTasks';

const tasks = { readRosterFile, zipAccount, ...outcomeTasks, ...libraryTasks };

export type FileTasks = typeof tasks;
export default serveTasks(tasks);
