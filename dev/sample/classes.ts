import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { countFrom } from '@divit/domain/lists';
import type { Edit } from '@divit/domain/sync/protocol';
import type { Sampler } from './sampler';

const CLASSES = [
  { name: '6/A', grade: 6, size: 26 },
  { name: '6/C', grade: 6, size: 24 },
  { name: '7/A', grade: 7, size: 32 },
  { name: '7/B', grade: 7, size: 29 },
];
const PARENTS = [
  ['Ayşe', 'Annesi'],
  ['Derya', 'Annesi'],
  ['Sevgi', 'Annesi'],
  ['Hakan', 'Babası'],
  ['Serkan', 'Babası'],
] as const;

const withStudents =
  (classes: typeof CLASSES): Sampler =>
  ({ today, random, newId }) =>
    classes.flatMap(({ size, ...fields }, classIndex): Edit[] => {
      const classId = newId();
      const students = countFrom(1, size).map((seat): Edit => {
        const fullName = random.fullName();
        const number = 100 + seat * 28 + classIndex * 7 + random.between(0, 6);
        const [parent, parentRelation] = random.pick(PARENTS);
        const parentPhone = random.next() < 0.9 ? `0500000${String(number).padStart(4, '0')}` : '';
        const parentName = fullName.replace(/^\S+/, parent);
        return {
          kind: 'students',
          op: 'create',
          data: { id: newId(), classId, number, fullName, parentName, parentRelation, parentPhone },
        };
      });
      const data = {
        ...fields,
        id: classId,
        subject: 'Matematik',
        academicYear: schoolYearOf(today),
      };
      return [{ kind: 'classes', op: 'create', data }, ...students];
    });

export const sampleClasses = withStudents(CLASSES);
export const sampleLeavers = withStudents([{ name: '8/B', grade: 8, size: 22 }]);
