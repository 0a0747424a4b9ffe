import { randomUUID } from 'node:crypto';
import { courseQuerySchema, listedCourseSchema } from '@divit/domain/outcomes/courses';
import {
  addingOutcome,
  amendingOutcome,
  newOutcomeSchema,
  removingOutcome,
} from '@divit/domain/outcomes/editing';
import { importPreviewSchema, OUTCOME_FILE_BYTES } from '@divit/domain/outcomes/importing';
import { outcomeFieldsSchema, outcomeSchema } from '@divit/domain/outcomes/outcome';
import { ownReadingSchema } from '@divit/domain/outcomes/reading/readOutcomes';
import { courseSchema } from '@divit/domain/validation/fields';
import { z } from 'zod';
import {
  dropCourse,
  editCourseOf,
  importOutcomeFile,
  previewOutcomeFile,
} from '../services/outcomeAdmin.service';
import {
  coursesWithOutcomes,
  outcomesOfCourse,
  readFileForTeacher,
} from '../services/outcomes.service';
import { controller } from './controller';
import { checkedByService, optionalFields } from './openBodies';

const uploadBytes = OUTCOME_FILE_BYTES;

export const outcomeControllers = {
  list: controller(
    { query: courseQuerySchema, answer: z.array(outcomeSchema) },
    ({ backend, query }) => outcomesOfCourse(backend.db, query),
  ),
  courses: controller({ answer: z.array(listedCourseSchema) }, ({ backend }) =>
    coursesWithOutcomes(backend.db),
  ),
  readOwn: controller(
    { uploadBytes, body: courseQuerySchema, answer: ownReadingSchema },
    ({ backend, caller, file, body: course, language }) =>
      readFileForTeacher(backend, caller.account.id, { file, course, language }),
  ),
  create: controller(
    { body: newOutcomeSchema, answer: outcomeSchema, created: true },
    ({ backend, body: { id = randomUUID(), ...outcome } }) =>
      editCourseOf(backend, id, addingOutcome({ ...outcome, id }), outcome),
  ),
  update: controller(
    { ...checkedByService(optionalFields(outcomeFieldsSchema)), answer: outcomeSchema },
    ({ backend, pathId, body }) => editCourseOf(backend, pathId(), amendingOutcome(pathId(), body)),
  ),
  remove: controller({ answer: outcomeSchema }, ({ backend, pathId }) =>
    editCourseOf(backend, pathId(), removingOutcome(pathId())),
  ),
  clear: controller({ body: courseSchema, answer: listedCourseSchema }, ({ backend, body }) =>
    dropCourse(backend, body),
  ),
  preview: controller({ uploadBytes, answer: importPreviewSchema }, ({ backend, file, language }) =>
    previewOutcomeFile(backend, file, language),
  ),
  replace: controller(
    { uploadBytes, answer: importPreviewSchema.pick({ courses: true }) },
    ({ backend, file, language }) => importOutcomeFile(backend, file, language),
  ),
};
