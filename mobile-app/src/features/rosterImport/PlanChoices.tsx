import { CheckRow } from '../../components/fields/CheckRow';
import { SubjectField } from '../../components/fields/CourseFields';
import { Notice } from '../../components/Notice';
import { useStrings } from '../../lib/i18n/useStrings';
import { YearPills } from '../classes/YearPills';
import { importStrings } from './strings';
import type { ImportPlan } from './useImportPlan';

/** What she decides once for all of a file's classes. */
export function PlanChoices({ plan, listCount: count }: { plan: ImportPlan; listCount: number }) {
  const t = useStrings(importStrings);
  const { into, choices, choose, placements, ticked } = plan;
  const firstNew = [...ticked, ...placements].find(({ target }) => !target.id);
  const differing = ticked.flatMap(({ matches }) => matches.filter((match) => match.parentDiffers));
  return (
    <>
      {count > 1 && (
        <Notice
          text={into ? t('pickOne', { count, name: into.name }) : t('tickYours', { count })}
        />
      )}
      {!into && (
        <YearPills
          value={choices.academicYear}
          onChange={(academicYear) => choose({ academicYear })}
        />
      )}
      {count > 1 && firstNew && (
        <SubjectField
          value={choices.subject ?? firstNew.target.subject}
          onChange={(subject) => choose({ subject })}
        />
      )}
      {differing.length > 0 && (
        <CheckRow
          label={t('replaceParents')}
          hint={t('parentsDiffer', { count: differing.length })}
          value={choices.replaceParents}
          onChange={(replaceParents) => choose({ replaceParents })}
        />
      )}
    </>
  );
}
