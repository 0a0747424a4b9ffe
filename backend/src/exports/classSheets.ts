import { assignmentsIn } from '@divit/domain/homework/assignments';
import { markName } from '@divit/domain/homework/markNames';
import { markOf } from '@divit/domain/homework/marks';
import { CHECKED_STATUSES } from '@divit/domain/homework/tally';
import type { Language } from '@divit/domain/i18n/language';
import type { StringKey } from '@divit/domain/i18n/strings';
import { byWeek, oldestFirst } from '@divit/domain/pupils/byDate';
import { cellKey, type RowOf } from '@divit/domain/records/catalogue';
import type { Assessment } from '@divit/domain/records/kinds/assessments';
import { bySchoolNumber, type Pupil } from '@divit/domain/records/kinds/students';
import type { RecordReader } from '@divit/domain/records/recordSet';
import { pointsOf, showScore } from '@divit/domain/scoring/results';
import { workbookStrings } from './strings';

type Heading = StringKey<typeof workbookStrings>;
type Rows = unknown[][];

/** One class's records as named tables. Students who have left are included. */
export function classSheets(
  records: RecordReader,
  classId: string,
  language: Language,
): [name: string, rows: Rows][] {
  const t = workbookStrings.in(language);
  const pupils = records.under('students', classId).toSorted(bySchoolNumber);

  const byPupil = (headings: string[], rowsOf: (pupil: Pupil) => Rows): Rows => [
    [t('number'), t('fullName'), ...headings],
    ...pupils.flatMap((pupil) =>
      rowsOf(pupil).map((row) => [pupil.number, pupil.fullName, ...row]),
    ),
  ];

  function dated<Kind extends 'measurements' | 'interviews' | 'participation'>(
    kind: Kind,
    fields: (keyof RowOf<Kind> & Heading)[],
  ): [string, Rows] {
    const rowsOf = ({ id }: Pupil) =>
      records
        .under(kind, id)
        .map((row) => fields.map((field) => row[field]))
        .sort();
    return [
      t(kind),
      byPupil(
        fields.map((field) => t(field)),
        rowsOf,
      ),
    ];
  }

  function scoreTable({ id, title, date, criteriaSnapshot: criteria }: Assessment): Rows {
    const headings = [
      ...criteria.map(({ label, maxScore }) => `${label} (${maxScore})`),
      t('total'),
    ];
    const table = byPupil(headings, (pupil) => {
      const score = records.get('scores', cellKey(id, pupil.id));
      return [
        [
          ...criteria.map((criterion) => pointsOf(score, criterion.id)),
          score?.total ?? showScore(score, language),
        ],
      ];
    });
    return [[date, title], ...table, []];
  }

  const items = assignmentsIn(records, classId).sort(byWeek);
  const markNames = new Map<string, string>(
    CHECKED_STATUSES.map((status) => [status, markName(status, language)]),
  );
  const details = ['parentName', 'parentRelation', 'parentPhone', 'notes'] as const;
  return [
    [
      t('students'),
      byPupil([...details.map((field) => t(field)), t('state')], (pupil) => [
        [...details.map((field) => pupil[field]), pupil.active ? '' : t('left')],
      ]),
    ],
    [
      t('homework'),
      byPupil(
        items.map(({ weekStart, title }) => `${weekStart} ${title}`),
        (pupil) => [items.map(({ id }) => markNames.get(markOf(records, id, pupil.id)))],
      ),
    ],
    [t('scores'), oldestFirst(records.under('assessments', classId)).flatMap(scoreTable)],
    dated('participation', ['date', 'plus', 'minus']),
    dated('measurements', ['date', 'heightCm', 'weightKg']),
    dated('interviews', [
      'date',
      'parentName',
      'parentRelation',
      'topic',
      'notes',
      'actions',
      'followUpDate',
    ]),
  ];
}
