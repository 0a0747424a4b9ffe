import { mondayOf, shiftDay, weekdayOf } from '@divit/domain/dates/days';
import { FRIDAY, schoolDayFrom } from '@divit/domain/dates/schoolWeeks';
import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { nextWeekOf, type DutyDraft } from '@divit/domain/duty/nextWeek';
import { countFrom } from '@divit/domain/lists';
import type { Edit } from '@divit/domain/sync/protocol';
import { TEST_LOGINS } from './logins';
import type { Sampler } from './sampler';
import { schoolDayAgo } from './schoolDays';

const LOCATIONS = ['Bahçe', 'Zemin kat', '1. kat', '2. kat'];
const VICE_PRINCIPALS = ['Nermin Timsal', 'Tarık Eskiz'] as const;
const DAYS_OF_EARLIER_LISTS = 21;
const DAYS_PLANNED = 16;

const TERM_ENTRIES = [
  { title: '7. sınıflar ortak yazılısı', kind: 'exam', start: 8 },
  { title: '7/A veli toplantısı', kind: 'meeting', start: 4 },
  { title: 'Proje ödevlerini topla', kind: 'personal', start: 14, end: DAYS_PLANNED },
] as const;
const SUMMER_ENTRIES = [
  { title: 'Zekâ oyunları hizmet içi kursu', kind: 'personal', start: 7, end: 11 },
  { title: 'Yeni yılın planlarına başla', kind: 'personal', start: 15 },
] as const;
const READY = ['annualPlan', 'students', 'homework', 'parents', 'dutyLists', 'timetable'];
const NOT_HERS = 'individualPlan';

const sampleDutyLists: Sampler = (context) => {
  const { today, content, random, newId } = context;
  const days = countFrom(1, FRIDAY);
  const { teacher, colleague } = TEST_LOGINS;
  const staff = new Set([teacher.profile.displayName, colleague.profile.displayName]);
  while (staff.size < days.length * LOCATIONS.length) staff.add(random.fullName());
  // She comes first among the staff, and her day is today so that the Today card shows it.
  const herDay = Math.min(weekdayOf(today), FRIDAY);

  let draft: DutyDraft = {
    weekStart: mondayOf(schoolDayAgo(context, DAYS_OF_EARLIER_LISTS)),
    shift: 'allDay',
    locations: LOCATIONS,
    entries: LOCATIONS.flatMap((location, column) =>
      [...staff]
        .slice(column * FRIDAY, (column + 1) * FRIDAY)
        .map((name, at) => ({ day: ((herDay - 1 + at) % FRIDAY) + 1, location, teacher: name })),
    ),
    administrators: days.map((day) => ({ day, name: VICE_PRINCIPALS[day % 2 === 1 ? 0 : 1] })),
    vicePrincipal: VICE_PRINCIPALS[0],
  };
  const edits: Edit[] = [];
  for (; draft.weekStart <= today; draft = nextWeekOf(content.calendar, draft)) {
    edits.push({ kind: 'duty-lists', op: 'create', data: { ...draft, id: newId() } });
  }
  return edits;
};

const sampleEntries: Sampler = ({ today, content, newId }) => {
  const opening = schoolDayFrom(content.calendar, today) ?? today;
  const lastPlanned = schoolDayFrom(content.calendar, shiftDay(opening, DAYS_PLANNED));
  const isSummer = schoolYearOf(lastPlanned ?? today) !== schoolYearOf(today);
  const dayAt = (offset: number) => {
    const day = shiftDay(mondayOf(isSummer ? today : opening), offset);
    return isSummer ? day : (schoolDayFrom(content.calendar, day) ?? day);
  };
  return (isSummer ? SUMMER_ENTRIES : TERM_ENTRIES).map(({ title, kind, ...days }) => {
    const endDate = 'end' in days ? dayAt(days.end) : null;
    const data = { id: newId(), title, kind, date: dayAt(days.start), endDate };
    return { kind: 'calendar-entries', op: 'create', data };
  });
};

const sampleTicks: Sampler = ({ today, content }) =>
  content['inspection-items'].flatMap(({ id: itemId, targetScreen }): Edit[] => {
    const [done, notApplicable] = [READY.includes(targetScreen), targetScreen === NOT_HERS];
    const data = { academicYear: schoolYearOf(today), itemId, done, notApplicable };
    return done || notApplicable ? [{ kind: 'inspection-ticks', op: 'put', data }] : [];
  });

export const sampleSchoolWeek: Sampler = (context) =>
  [sampleDutyLists, sampleEntries, sampleTicks].flatMap((sampler) => sampler(context));
