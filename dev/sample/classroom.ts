import { mondayOf, shiftDay, type Day } from '@divit/domain/dates/days';
import { isSchoolDay, schoolDayFrom, schoolWeeks } from '@divit/domain/dates/schoolWeeks';
import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { countFrom } from '@divit/domain/lists';
import type { MarkStatus } from '@divit/domain/records/kinds/homework';
import { rosterOf } from '@divit/domain/records/kinds/students';
import { shuffleSeats } from '@divit/domain/seating/moves';
import { roomOf } from '@divit/domain/seating/room';
import type { Edit } from '@divit/domain/sync/protocol';
import type { SampleContext, Sampler } from './sampler';

/** Each day's lessons in order, by the class's place in her list. A dot is a free lesson. */
const WEEK = ['22.001', '33.11', '0.2233', '11.2', '.003'];

const TITLES = [
  (week: number) => `Ders kitabı s. ${14 + week * 6}–${16 + week * 6}`,
  (week: number) => `Çalışma kâğıdı ${week + 1}`,
  () => 'Problem defteri',
];
const HOLIDAY_TITLES = ['Tatil kitapçığı', 'Tekrar testi', 'Zekâ soruları'];

/** The teaching weeks gone by, and then this week, even in a holiday. */
function mondaysSoFar({ content, today }: SampleContext): Day[] {
  const past = schoolWeeks(content.calendar, schoolYearOf(today)).filter(
    ({ number, from }) => number !== null && from < mondayOf(today),
  );
  return [...past.map(({ from }) => from), mondayOf(today)];
}

function homeworkOf(classId: string, context: SampleContext): Edit[] {
  const { records, content, random, newId, today } = context;
  // Most children nearly always do it, and a few often don't.
  const pupils = rosterOf(records, classId).map(({ id }) => ({
    id,
    lapses: 0.03 + 0.5 * random.next() ** 4,
  }));
  const statusOf = (lapses: number): MarkStatus =>
    random.next() > lapses ? 'done' : random.pick(['partial', 'missing'] as const);

  return mondaysSoFar(context).flatMap((weekStart, week) => {
    const isThisWeek = weekStart === mondayOf(today);
    const isTaught = mondayOf(schoolDayFrom(content.calendar, weekStart) ?? today) === weekStart;
    const titles = isTaught ? TITLES.map((titleOf) => titleOf(week)) : HOLIDAY_TITLES;
    return titles
      .slice(0, isThisWeek ? 3 : random.between(1, 2))
      .flatMap((title, position): Edit[] => {
        const homeworkId = newId();
        // This week she has checked the first, is halfway through the second and has not begun the third.
        const checked = isThisWeek ? pupils.slice(0, pupils.length * (1 - position / 2)) : pupils;
        return [
          {
            kind: 'homework-items',
            op: 'create',
            data: { id: homeworkId, classId, weekStart, title, position },
          },
          ...checked.map(({ id, lapses }): Edit => ({
            kind: 'marks',
            op: 'put',
            data: { homeworkId, studentId: id, status: statusOf(lapses) },
          })),
        ];
      });
  });
}

function participationOf(classId: string, context: SampleContext): Edit[] {
  const { records, content, random, today } = context;
  const roster = rosterOf(records, classId);
  const days = mondaysSoFar(context).map((monday) => shiftDay(monday, random.between(0, 4)));
  const taught = [...days.filter((day) => day < today), today].filter((day) =>
    isSchoolDay(content.calendar, day),
  );
  return taught.flatMap((date) =>
    countFrom(1, 7).map((): Edit => {
      const given = random.next() < 0.8 ? { plus: random.between(1, 2) } : { minus: 1 };
      return {
        kind: 'participation',
        op: 'put',
        data: { studentId: random.pick(roster).id, date, ...given },
      };
    }),
  );
}

function seatingOf(classId: string, { records, random }: SampleContext): Edit {
  const { desks, seats } = shuffleSeats(roomOf(records, classId), random.next);
  return { kind: 'seating-plans', op: 'put', data: { classId, ...desks, seats } };
}

function timetableOf({ records, today }: SampleContext): Edit[] {
  const academicYear = schoolYearOf(today);
  return WEEK.flatMap((lessons, day) =>
    [...lessons].flatMap((place, period): Edit[] => {
      const classId = records.all('classes')[Number(place)]?.id;
      if (!classId) return [];
      return [
        {
          kind: 'lessons',
          op: 'put',
          data: { academicYear, day: day + 1, period: period + 1, classId },
        },
      ];
    }),
  );
}

export const sampleClassroom: Sampler = (context) => [
  ...timetableOf(context),
  ...context.records
    .all('classes')
    .flatMap(({ id }) => [
      ...homeworkOf(id, context),
      ...participationOf(id, context),
      seatingOf(id, context),
    ]),
];
