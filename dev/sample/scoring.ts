import { starterId } from '@divit/backend/content/starters';
import { termHalves, termNumberOf } from '@divit/domain/dates/schoolWeeks';
import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import type { AssessmentKind, ScoredCriterion } from '@divit/domain/records/kinds/assessments';
import { rosterOf } from '@divit/domain/records/kinds/students';
import { officialName } from '@divit/domain/scoring/naming';
import type { Edit } from '@divit/domain/sync/protocol';
import type { Sampler } from './sampler';
import { schoolDayAgo } from './schoolDays';

const PROBLEM_SOLVING = [
  { id: 'understand', label: 'Problemi anlama', maxScore: 20 },
  { id: 'plan', label: 'Çözüm yolu seçme', maxScore: 20 },
  { id: 'work', label: 'İşlemleri doğru yapma', maxScore: 30 },
  { id: 'check', label: 'Sonucu kontrol etme', maxScore: 10 },
  { id: 'explain', label: 'Çözümünü açıklama', maxScore: 20 },
];

const HARDEST_OUTCOME = 'Rasyonel sayılarla çok adımlı problemleri çözer.';
const EXAM_KEY = [
  'Tam sayıları sayı doğrusunda gösterir.',
  'Rasyonel sayıları ondalık gösterimle yazar.',
  'Rasyonel sayıları karşılaştırıp sıraya koyar.',
  'Rasyonel sayılarla dört işlem yapar.',
  HARDEST_OUTCOME,
]
  .flatMap((outcome) => [outcome, outcome])
  .map((outcome, at) => ({ id: `q${at + 1}`, label: String(at + 1), maxScore: 10, outcome }));

const PROJECT_TOPICS = [
  'Kilim desenlerinde simetri',
  'Okul kantininde bir haftanın istatistiği',
  'Mimaride altın oran',
  'Evimizin ölçekli planı',
  'Eski uygarlıklarda sayılar',
  'Su faturamız ve tasarruf',
];

type Work = {
  className: string;
  kind: AssessmentKind;
  daysAgo: number;
  set: { id: string | null; criteria: ScoredCriterion[] } | undefined;
  title?: string;
  topics?: string[];
  /** How far down the list she has got. All the way, unless given. */
  scored?: number;
};

export const sampleOwnCriteria: Sampler = ({ newId }) => [
  {
    kind: 'criteria-sets',
    op: 'create',
    data: { id: newId(), kind: 'performance', name: 'Problem çözme', criteria: PROBLEM_SOLVING },
  },
];

export const sampleScoring: Sampler = (context) => {
  const { today, records, content, random, newId } = context;
  const [ownSet] = records.all('criteria-sets');
  const defaultSet = (key: string) =>
    content['criteria-sets'].find(({ id }) => id === starterId('criteria-sets', key));
  const term = termHalves(content.calendar, schoolYearOf(today))[
    termNumberOf(content.calendar, today)
  ];
  const abilities = new Map(records.all('students').map(({ id }) => [id, random.between(35, 105)]));

  function pointsFor(
    studentId: string,
    kind: AssessmentKind,
    { maxScore, outcome }: ScoredCriterion,
  ) {
    const ease = (kind === 'exam' ? 0 : 15) - (outcome === HARDEST_OUTCOME ? 35 : 0);
    const spread = kind === 'exam' ? 45 : 20;
    const percent = (abilities.get(studentId) ?? 0) + ease + random.between(-spread, spread);
    return Math.round((maxScore * Math.min(100, Math.max(0, percent))) / 100);
  }

  function editsOf({ className, kind, daysAgo, set, title, topics, scored }: Work): Edit[] {
    const classId = records.all('classes').find(({ name }) => name === className)?.id;
    if (!classId || !set) return [];
    const planned = { id: newId(), classId, kind, date: schoolDayAgo(context, daysAgo, term.from) };
    const roster = rosterOf(records, classId);
    const pupils = topics ? roster.filter((_, at) => at % 5 === 1).slice(0, topics.length) : roster;

    const assessment = {
      ...planned,
      title: title ?? officialName({ records, content }, planned, 'tr'),
      criteriaSetId: set.id,
      criteriaSnapshot: set.criteria,
      participants: topics && pupils.map(({ id }, at) => ({ studentId: id, topic: topics[at] })),
    };
    const scores = pupils.slice(0, scored).map(({ id: studentId }, at): Edit => {
      const values = Object.fromEntries(
        set.criteria.map((one) => [one.id, pointsFor(studentId, kind, one)]),
      );
      const result = at % 17 === 4 ? { mark: 'absent' as const } : { values };
      return {
        kind: 'scores',
        op: 'put',
        data: { assessmentId: planned.id, studentId, ...result },
      };
    });
    return [{ kind: 'assessments', op: 'create', data: assessment }, ...scores];
  }

  const works: Work[] = [
    { className: '7/A', kind: 'performance', daysAgo: 35, set: defaultSet('classwork') },
    { className: '7/A', kind: 'exam', daysAgo: 21, set: { id: null, criteria: EXAM_KEY } },
    {
      className: '7/A',
      kind: 'project',
      daysAgo: 7,
      set: defaultSet('researchProject'),
      title: 'Hayatın içinde matematik',
      topics: PROJECT_TOPICS,
      scored: 4,
    },
    {
      className: '7/A',
      kind: 'performance',
      daysAgo: 0,
      set: ownSet,
      title: 'Problem çözme etkinliği',
      scored: 12,
    },
    { className: '6/A', kind: 'performance', daysAgo: 28, set: defaultSet('classwork') },
    { className: '6/C', kind: 'performance', daysAgo: 14, set: ownSet, scored: 18 },
    { className: '7/B', kind: 'exam', daysAgo: 21, set: { id: null, criteria: EXAM_KEY } },
    { className: '8/B', kind: 'performance', daysAgo: 14, set: defaultSet('classwork') },
  ];
  return works.flatMap(editsOf);
};
