import { serveTasks } from './serveTasks';

const tasks = {};

export type PaperTasks = typeof tasks;
export default serveTasks(tasks);
