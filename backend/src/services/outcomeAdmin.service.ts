import type { Language } from '@divit/domain/i18n/language';
import type { CourseEdit } from '@divit/domain/outcomes/editing';
import { setsOrRefuse, type ImportPreview } from '@divit/domain/outcomes/importing';
import { listedProblems } from '@divit/domain/outcomes/reading/problems';
import { altersCourse } from '@divit/domain/outcomes/revision';
import { CONTENT_CHANGED } from '@divit/domain/sync/protocol';
import type { Course } from '@divit/domain/validation/fields';
import { missingRecord } from '@divit/domain/validation/refusal';
import { eq } from 'drizzle-orm';
import type { Backend } from '../backend';
import type { Upload } from '../controllers/controller';
import type { Transaction } from '../db/database';
import { storeCourses, writingOutcomes } from '../db/outcomeRows';
import { outcomes } from '../db/schema/outcomes';
import { importOutcomeSets, previewOutcomeSets } from './outcomeImport.service';
import { outcomesOfCourse } from './outcomes.service';

async function writeAndAnnounce<Result>(
  backend: Backend,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const result = await writingOutcomes(backend.db, work);
  backend.sockets.emit(CONTENT_CHANGED);
  return result;
}

/** Edits the course that holds an outcome, or `courseIfNew` while none does. */
export function editCourseOf(backend: Backend, id: string, edit: CourseEdit, courseIfNew?: Course) {
  return writeAndAnnounce(backend, async (tx) => {
    const { subject, grade } = outcomes;
    const [course = courseIfNew] = await tx
      .select({ subject, grade })
      .from(outcomes)
      .where(eq(outcomes.id, id));
    if (!course) throw missingRecord();
    const edited = edit(await outcomesOfCourse(tx, course));
    await storeCourses(tx, [{ course, outcomes: edited.outcomes }]);
    return edited.outcome;
  });
}

export function dropCourse(backend: Backend, course: Course) {
  return writeAndAnnounce(backend, async (tx) => {
    const outcomeCount = (await outcomesOfCourse(tx, course)).length;
    if (outcomeCount === 0) throw missingRecord();
    await storeCourses(tx, [{ course, outcomes: [] }]);
    return { ...course, outcomeCount };
  });
}

export async function previewOutcomeFile(
  backend: Backend,
  file: Upload,
  language: Language,
): Promise<ImportPreview> {
  const { sets, problems } = await backend.workers.file.run('readOutcomeFile', { file, language });
  return { courses: await previewOutcomeSets(backend.db, sets), ...listedProblems(problems) };
}

export async function importOutcomeFile(backend: Backend, file: Upload, language: Language) {
  const reading = await backend.workers.file.run('readOutcomeFile', { file, language });
  const courses = await importOutcomeSets(backend.db, setsOrRefuse(reading));
  if (courses.some(altersCourse)) backend.sockets.emit(CONTENT_CHANGED);
  return { courses };
}
