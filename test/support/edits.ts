import { randomUUID } from 'node:crypto';

/** An edit that creates a record. Its id is at `.data.id`. */
export const create = (kind, fields) => ({
  kind,
  op: 'create',
  data: { id: randomUUID(), ...fields },
});
export const put = (kind, data) => ({ kind, op: 'put', data });
export const update = (kind, data) => ({ kind, op: 'update', data });
export const remove = (kind, data) => ({ kind, op: 'delete', data });

/** A class whose students have the given names and the numbers 11, 12, 13 and so on. */
export function classWith(names, fields = {}) {
  const made = create('classes', { name: '7/A', grade: 7, subject: 'Matematik', ...fields });
  const classId = made.data.id;
  const students = names.map((fullName, at) =>
    create('students', { classId, number: 11 + at, fullName }),
  );
  return { classId, studentIds: students.map(({ data }) => data.id), edits: [made, ...students] };
}
