import { countFrom } from '@divit/domain/lists';
import { TEST_MONDAY } from './defaults';
import { classWith, create, put } from './edits';

/** Names of which none is part of another. */
export const manyNames = (count) => countFrom(101, 100 + count).map((n) => `Ada${n} Kurgu`);

/** A class with assignments in one week. `mark` gives the edit for a cell, by column and row. */
export function homeworkClass(names, titles, weekStart = TEST_MONDAY, fields = {}) {
  const { classId, studentIds, edits } = classWith(names, fields);
  const items = titles.map((title, position) =>
    create('homework-items', { classId, weekStart, title, position }),
  );
  const itemIds = items.map(({ data }) => data.id);
  return {
    classId,
    studentIds,
    itemIds,
    edits: [...edits, ...items],
    gridPath: `/class/${classId}?section=homework`,
    mark: (column, row, status) =>
      put('marks', { homeworkId: itemIds[column], studentId: studentIds[row], status }),
  };
}
