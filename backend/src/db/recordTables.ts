import type { RecordKind } from '@divit/domain/records/catalogue';
import type { PgTable } from 'drizzle-orm/pg-core';
import { assessments } from './schema/records/assessments';
import { calendarEntries } from './schema/records/calendarEntries';
import { classes } from './schema/records/classes';
import { coursePlans, ownOutcomes } from './schema/records/coursePlans';
import { criteriaSets } from './schema/records/criteriaSets';
import { dutyLists } from './schema/records/dutyLists';
import { homeworkItems, marks } from './schema/records/homework';
import { inspectionTicks } from './schema/records/inspectionTicks';
import { interviews } from './schema/records/interviews';
import { lessons } from './schema/records/lessons';
import { measurements } from './schema/records/measurements';
import { meetingDrafts } from './schema/records/meetingDrafts';
import { participation } from './schema/records/participation';
import { scores } from './schema/records/scores';
import { seatingPlans } from './schema/records/seatingPlans';
import { students } from './schema/records/students';

/** Each table has one column for each field of its kind's rows, under the same name. */
export const recordTables: Record<RecordKind, PgTable> = {
  classes,
  students,
  'homework-items': homeworkItems,
  marks,
  'criteria-sets': criteriaSets,
  assessments,
  scores,
  measurements,
  interviews,
  participation,
  'seating-plans': seatingPlans,
  lessons,
  'duty-lists': dutyLists,
  'calendar-entries': calendarEntries,
  'inspection-ticks': inspectionTicks,
  'meeting-drafts': meetingDrafts,
  'course-plans': coursePlans,
  'own-outcomes': ownOutcomes,
};
