import type { PaperFormat } from '@divit/domain/requests/letter';
import { renderDocx } from '../papers/docx/renderDocx';
import { renderPdf } from '../papers/pdf/renderPdf';
import { warmUp } from '../papers/warmUp';
import { serveTasks } from './serveTasks';

const RENDERERS = { docx: renderDocx, pdf: renderPdf };

const renderPacked = ({ contents, format }: { contents: string; format: PaperFormat }) =>
  RENDERERS[format](JSON.parse(contents));

const tasks = { renderDocx, renderPdf, renderPacked, warmUp };

export type PaperTasks = typeof tasks;
export default serveTasks(tasks);
