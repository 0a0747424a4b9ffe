import { z } from 'zod';
import type { Day } from '../dates/days';
import { schoolYearOf, type SchoolYear } from '../dates/schoolYear';
import { courseKey } from '../outcomes/courses';
import { meetingKindSchema } from '../meetings/kinds';
import type { DocRequest } from '../requests/request';
import { foldText } from '../text/text';
import { courseSchema, dayField } from '../validation/fields';
import { INSPECTION_TARGETS } from './targets';

export const sendingSchema = z.object({
  target: z.enum(INSPECTION_TARGETS),
  /** Tells one plan's course, or one meeting's term, from another. */
  about: z.string(),
  day: dayField,
});
/** The last time that one document reached her by e-mail. */
export type Sending = z.output<typeof sendingSchema>;

const PART_OF_MEETING = {
  subjectGroup: 'groupReport',
  classBoard: 'classBoard',
  parents: 'parentsMeeting',
} as const;

// By title, so that a plan which an administrator has uploaded counts too.
const LIBRARY_PLANS = [
  { target: 'guidancePlan', title: /(rehberlik|guidance)[^,]* plan/ },
  { target: 'clubPlan', title: /(kulu[pb]|club)[^,]* plan/ },
  { target: 'individualPlan', title: /\b(bep|iep)\b|bireysellestirilmis|individual\w* education/ },
] as const;

function documentsIn({ type, params, title }: DocRequest): Omit<Sending, 'day'>[] {
  const form = type === 'paper' ? params.form : type;
  if (form === 'annualPlan' || form === 'lessonPlan') {
    return [{ target: form, about: courseKey(courseSchema.parse(params)) }];
  }
  if (form === 'groupReport') {
    const { meetingType, term } = meetingKindSchema.parse(params);
    return [{ target: PART_OF_MEETING[meetingType], about: term }];
  }
  return LIBRARY_PLANS.filter(
    (plan) => form === 'libraryFiles' && plan.title.test(foldText(title)),
  ).map(({ target }) => ({ target, about: '' }));
}

export function lastSendings(
  requests: readonly DocRequest[],
  year: SchoolYear,
  dayOf: (instant: Date) => Day,
): Sending[] {
  const latest = new Map<string, Sending>();
  for (const request of requests) {
    const day = dayOf(new Date(request.createdAt));
    const forYear = request.params.academicYear ?? schoolYearOf(day);
    if (request.status !== 'sent' || forYear !== year) continue;
    for (const { target, about } of documentsIn(request)) {
      const key = `${target} ${about}`;
      if (day > (latest.get(key)?.day ?? '')) latest.set(key, { target, about, day });
    }
  }
  return [...latest.values()];
}
