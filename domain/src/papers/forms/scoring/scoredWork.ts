import { z } from 'zod';
import type { Assessment } from '../../../records/kinds/assessments';
import type { SchoolClass } from '../../../records/kinds/classes';
import { officialName } from '../../../scoring/naming';
import { resultsOf, type PupilResult } from '../../../scoring/results';
import { capitals } from '../../../text/text';
import { idField } from '../../../validation/fields';
import { missingRecord } from '../../../validation/refusal';
import type { HeldSource } from '../../form';
import type { Sheet } from '../../paper';
import { lessonTitle, sheetHead } from '../../parts';

export const scoredWorkParams = z.object({
  classId: idField,
  assessmentId: idField,
  blank: z.boolean().default(false),
});

/** What all three papers of an assessment start from. `ending` is what the paper calls itself. */
export type ScoredWork = {
  schoolClass: SchoolClass;
  assessment: Assessment;
  results: PupilResult[];
  paperName: (ending: string) => string;
  head: (ending: string) => Pick<Sheet, 'letterhead' | 'title'>;
};

export function readScoredWork(
  source: HeldSource,
  { classId, assessmentId, blank }: z.output<typeof scoredWorkParams>,
): ScoredWork {
  const { records, language } = source;
  const schoolClass = records.need('classes', classId);
  const assessment = records.need('assessments', assessmentId);
  if (assessment.classId !== classId) throw missingRecord();

  const name = officialName(source, assessment, language);
  const results = resultsOf(records, assessment);
  return {
    schoolClass,
    assessment,
    results: blank ? results.map((result) => ({ ...result, score: undefined })) : results,
    paperName: (ending) => `${schoolClass.name} ${schoolClass.subject} ${name} ${ending}`,
    head: (ending) =>
      sheetHead(
        source,
        schoolClass.academicYear,
        `${lessonTitle(schoolClass, language)} ${capitals(`${name} ${ending}`, language)}`,
      ),
  };
}
