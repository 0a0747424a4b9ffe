import type { z } from 'zod';
import { monthsOfDutyWeek } from '../../../duty/dutyWeek';
import type { FileChoice, FileScope } from '../../../inspection/fileChoice';
import {
  CLASS_HOLDINGS,
  dutyListsOfYear,
  groupMeetingsDue,
  meetingsInScope,
  scoredAssessments,
  type ClassPart,
} from '../../../inspection/holdings';
import { FILE_PARTS, type FilePart } from '../../../inspection/targets';
import { distinct } from '../../../lists';
import { ownOutcomesOf } from '../../../plans/ownPlan';
import type { AssessmentKind } from '../../../records/kinds/assessments';
import { lessonsOfWeek } from '../../../timetable/week';
import type { PaperForm, PaperSource } from '../../form';
import type { Paper } from '../../paper';
import { classroomForms } from '../classroom/index';
import { groupReport } from '../meetings/groupReport';
import { planForms } from '../plans/index';
import { courseYearOf } from '../plans/planSource';
import { pupilForms } from '../pupils/index';
import { rosterForms } from '../rosters/index';
import { scoringForms } from '../scoring/index';
import { dutyList } from './dutyList';

type FileSource = PaperSource & FileChoice & FileScope;
type Part = (file: FileSource) => Paper[];

function paperOf<Params extends z.ZodObject>(
  file: FileSource,
  form: PaperForm<Params>,
  params: z.input<Params>,
): Paper {
  return form.build(file, form.params.parse(params));
}

const ofClasses =
  <Params extends z.ZodObject>(part: ClassPart, form: PaperForm<Params>): Part =>
  (file) =>
    file.classes
      .filter(({ id }) => CLASS_HOLDINGS[part](file.records, id) > 0)
      .map(({ id }) => form.build(file, form.params.parse({ classId: id })));

const ofAssessments =
  (kind: AssessmentKind, form: typeof scoringForms.scoreSheet): Part =>
  (file) =>
    file.classes
      .flatMap(({ id }) => scoredAssessments(file.records, id, kind))
      .map(({ id, classId }) => paperOf(file, form, { classId, assessmentId: id }));

const plannedCourses = ({ courses, records, sharedOutcomes, year }: FileSource) =>
  courses
    .filter((course) => (ownOutcomesOf(records, course) ?? sharedOutcomes(course)).length > 0)
    .map((course) => ({ ...course, academicYear: year }));

/** For each term that has begun. */
const lessonPlans: Part = (file) =>
  plannedCourses(file).flatMap((course) => {
    const { weeks } = courseYearOf(file, course);
    const begun = weeks.filter(
      ({ term, dates }) => term === 1 || !dates || dates.from <= file.today,
    );
    return distinct(begun.map(({ term }) => term)).map((term) =>
      paperOf(file, planForms.lessonPlan, { ...course, term }),
    );
  });

const groupMinutes: Part = (file) => {
  const due = groupMeetingsDue(file, file.year);
  return meetingsInScope(file, 'subjectGroup')
    .filter(({ choice, drafted }) => drafted || due.includes(choice.term))
    .map(({ choice }) => paperOf(file, groupReport, choice));
};

/** Not every teacher holds these meetings, so only those that she has drafted go in. */
const classMinutes =
  (meetingType: 'classBoard' | 'parents'): Part =>
  (file) =>
    meetingsInScope(file, meetingType)
      .filter(({ drafted }) => drafted)
      .map(({ choice }) => paperOf(file, groupReport, choice));

const dutyMonths: Part = (file) => {
  const listOfMonth = new Map(
    dutyListsOfYear(file.records, file.year).flatMap((list) =>
      monthsOfDutyWeek(list).map((month) => [month, list.id]),
    ),
  );
  return [...listOfMonth].map(([month, dutyListId]) =>
    paperOf(file, dutyList, { dutyListId, month }),
  );
};

const PAPERS: Record<FilePart, Part> = {
  annualPlan: (file) =>
    plannedCourses(file).map((course) => paperOf(file, planForms.annualPlan, course)),
  groupReport: groupMinutes,
  students: ofClasses('students', rosterForms.classList),
  homework: ofClasses('homework', classroomForms.homeworkSummary),
  performance: ofAssessments('performance', scoringForms.scoreSheet),
  project: ofAssessments('project', scoringForms.scoreSheet),
  parents: ofClasses('parents', rosterForms.parentPhones),
  interviews: ofClasses('interviews', pupilForms.interviewForm),
  health: ofClasses('health', pupilForms.heightWeight),
  dutyLists: dutyMonths,
  lessonPlan: lessonPlans,
  examAnalysis: ofAssessments('exam', scoringForms.examAnalysis),
  seating: ofClasses('seating', classroomForms.seatingPlan),
  classBoard: classMinutes('classBoard'),
  parentsMeeting: classMinutes('parents'),
  timetable: (file) =>
    lessonsOfWeek(file.records, file.year).length > 0
      ? [paperOf(file, classroomForms.timetable, { academicYear: file.year })]
      : [],
};

/** The chosen parts' papers in an inspector's order. What has nothing to show gives none. */
export function filePapers(file: FileSource): Paper[] {
  return FILE_PARTS.filter((part) => file.parts.includes(part)).flatMap((part) =>
    PAPERS[part](file),
  );
}
