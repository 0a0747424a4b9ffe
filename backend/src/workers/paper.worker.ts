import { renderDocx } from '../papers/docx/renderDocx';
import { renderPdf } from '../papers/pdf/renderPdf';
import { serveTasks } from './serveTasks';

const tasks = { renderDocx, renderPdf };

export type PaperTasks = typeof tasks;
export default serveTasks(tasks);
