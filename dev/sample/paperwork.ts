import { shiftDay } from '@divit/domain/dates/days';
import { officialTerms } from '@divit/domain/dates/schoolWeeks';
import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import type { Sampler, SharedSampler } from './sampler';

const REQUESTS = [
  { type: 'annualPlan', params: { subject: 'Matematik', grade: 7 } },
  { type: 'groupReport', params: { meetingType: 'subjectGroup', term: 'first' } },
];

/** Her subject group met on the Wednesday before school began. */
export const sampleMinutes: Sampler = ({ today, content }) => {
  const academicYear = schoolYearOf(today);
  const [term] = officialTerms(content.calendar, academicYear);
  const held = { date: term && shiftDay(term.from, -5), time: '10.00', place: 'Öğretmenler odası' };
  return [
    {
      kind: 'meeting-drafts',
      op: 'put',
      data: {
        meetingType: 'subjectGroup',
        term: 'first',
        academicYear,
        circle: 'Matematik',
        ...held,
      },
    },
  ];
};

/** Gives Requests a history, and the inbox papers to open. */
export const addSampleRequests: SharedSampler = async ({ teacher }) => {
  for (const request of REQUESTS) await teacher.send('POST', '/requests', request);
};
