import { libraryTasks } from './libraryTasks';
import { outcomeTasks } from './outcomeTasks';
import { serveTasks } from './serveTasks';

const tasks = { ...outcomeTasks, ...libraryTasks };

export type FileTasks = typeof tasks;
export default serveTasks(tasks);
