import { seededRandom } from '@divit/dev/sample/random';
import { evenSplit } from '@divit/domain/scoring/criteria';
import { TEST_TODAY } from './defaults';
import { classWith, create, put } from './edits';

export const FORTY_SIXTY = [
  { id: 'a', label: 'Düzen', maxScore: 40 },
  { id: 'b', label: 'Doğruluk', maxScore: 60 },
];

const LONG_LABEL =
  'Çalışmasını yönergeye uygun biçimde hazırlayıp arkadaşlarına açık bir dille sunma ';

/** A class with one assessment, made from a set of her own. `score` gives the edit for one student. */
export function assessedClass(names, { criteria = FORTY_SIXTY, schoolClass = {}, ...fields } = {}) {
  const { classId, studentIds, edits } = classWith(names, schoolClass);
  const set = create('criteria-sets', { kind: 'performance', name: 'Defter kontrolü', criteria });
  const basis =
    fields.kind === 'exam' ? { criteriaSnapshot: criteria } : { criteriaSetId: set.data.id };
  const made = create('assessments', {
    classId,
    title: 'Kesirler',
    date: TEST_TODAY,
    ...basis,
    ...fields,
  });
  const assessmentId = made.data.id;
  return {
    classId,
    studentIds,
    assessmentId,
    setId: set.data.id,
    path: `/assessment/${assessmentId}`,
    edits: [...edits, set, made],
    score: (at, values, mark = null) =>
      put('scores', { assessmentId, studentId: studentIds[at], values, mark }),
  };
}

/** A class of any size in which everyone is scored on every criterion. */
export function scoredClass({ students, criteria: count, labelLength = 28, seed = 1, ...fields }) {
  const random = seededRandom(seed);
  const wording = (number) => `${number} ${LONG_LABEL.repeat(3)}`.slice(0, labelLength).trim();
  const criteria = evenSplit(count).map((maxScore, at) => ({
    id: `c${at}`,
    maxScore,
    ...(fields.kind === 'exam'
      ? { label: String(at + 1), outcome: wording(1 + Math.floor(at / 2)) }
      : { label: wording(at + 1) }),
  }));
  const names = Array.from({ length: students }, random.fullName);
  const made = assessedClass(names, { criteria, ...fields });
  const points = () =>
    Object.fromEntries(criteria.map(({ id, maxScore }) => [id, random.between(0, maxScore)]));
  return {
    ...made,
    names,
    criteria,
    edits: [...made.edits, ...names.map((_, at) => made.score(at, points()))],
  };
}
