import { courseQuerySchema, listedCourseSchema } from '@divit/domain/outcomes/courses';
import { outcomeSchema } from '@divit/domain/outcomes/outcome';
import { z } from 'zod';
import { coursesWithOutcomes, outcomesOfCourses } from '../services/outcomes.service';
import { controller } from './controller';

export const listOutcomes = controller(
  { query: courseQuerySchema, answer: z.array(outcomeSchema) },
  async ({ backend, query }) => (await outcomesOfCourses(backend.db, [query]))(query),
);

export const listOutcomeCourses = controller(
  { answer: z.array(listedCourseSchema) },
  ({ backend }) => coursesWithOutcomes(backend.db),
);
