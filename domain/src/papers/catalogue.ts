import { z } from 'zod';
import { groupInto } from '../lists';
import { courseKey, distinctCourses } from '../outcomes/courses';
import type { Outcome } from '../outcomes/outcome';
import { REQUEST_TYPES, type NewRequest } from '../requests/request';
import type { Course } from '../validation/fields';
import { parseOrRefuse } from '../validation/refusal';
import type { HeldSource, PaperForm } from './form';
import { classroomForms } from './forms/classroom/index';
import { meetingForms } from './forms/meetings/index';
import { planForms } from './forms/plans/index';
import { pupilForms } from './forms/pupils/index';
import { rosterForms } from './forms/rosters/index';
import { schoolForms } from './forms/school/index';
import { scoringForms } from './forms/scoring/index';
import type { Paper } from './paper';

const catalogue = {
  ...planForms,
  ...meetingForms,
  ...rosterForms,
  ...classroomForms,
  ...scoringForms,
  ...pupilForms,
  ...schoolForms,
};

export type FormName = keyof typeof catalogue;
export type FormParams<Name extends FormName> = z.input<(typeof catalogue)[Name]['params']>;

export const FORM_NAMES = Object.keys(catalogue) as FormName[];
const formNameSchema = z.object({ form: z.enum(FORM_NAMES) });

/** A form with its checked parameters. */
export type PaperOrder = { name: FormName; form: PaperForm; params: Record<string, unknown> };

export function orderPaper(formName: unknown, params: unknown): PaperOrder {
  const name = parseOrRefuse(formNameSchema, { form: formName }).form;
  const form = catalogue[name] as unknown as PaperForm;
  return { name, form, params: parseOrRefuse(form.params, params) };
}

/** The request that has a paper sent by e-mail. */
export function requestForOrder({ name, params }: PaperOrder): NewRequest {
  const ownType = REQUEST_TYPES.find((type) => type === name);
  return ownType ? { type: ownType, params } : { type: 'paper', params: { ...params, form: name } };
}

/** The paper that a request of any type but `libraryFiles` asks for. */
export function orderOfRequest({ type, params }: NewRequest): PaperOrder {
  return orderPaper(type === 'paper' ? params.form : type, params);
}

export function classesOfOrder({ form, params }: PaperOrder): readonly string[] | 'all' {
  return form.classes?.(params) ?? (typeof params.classId === 'string' ? [params.classId] : []);
}

/** The courses whose shared outcomes `buildPaper` must be given, each once. */
export function coursesOfOrder({ form, params }: PaperOrder, source: HeldSource): Course[] {
  return distinctCourses(form.courses?.(source, params) ?? []);
}

export function buildPaper(
  { form, params }: PaperOrder,
  source: HeldSource,
  outcomes: readonly Outcome[],
): Paper {
  const byCourse = groupInto(outcomes, courseKey);
  const sharedOutcomes = (course: Course) => byCourse.get(courseKey(course)) ?? [];
  return form.build({ ...source, sharedOutcomes }, params);
}
