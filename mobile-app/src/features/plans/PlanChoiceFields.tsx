import { courseKey, distinctCourses } from '@divit/domain/outcomes/courses';
import { useState } from 'react';
import { Pills, type Choice } from '../../components/Choices';
import { OpenerField } from '../../components/fields/Field';
import { ChoiceDialog } from '../../components/fields/SelectField';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { CourseDialog } from './CourseDialog';
import { courseLabel } from './courseLabel';
import { planStrings } from './strings';
import { useListedCourses } from './useCourseOutcomes';
import type { PlanChoice } from './usePlanChoice';

const ANOTHER = 'another';

type ListProps = { choice: PlanChoice; onAnother: () => void; onClose: () => void };

/** Her own courses, a way to name any other, then all that the server has outcomes for. */
function CourseList({ choice: { course, taught, setCourse }, onAnother, onClose }: ListProps) {
  const t = useStrings(planStrings);
  const language = useLanguage();
  const { data: listed = [] } = useListedCourses();
  const counts = new Map(listed.map((one) => [courseKey(one), one.outcomeCount]));
  const courses = distinctCourses([...taught, ...listed]);

  const choices = courses.map((one, at): Choice<string> => {
    const count = counts.get(courseKey(one));
    const notes = [at < taught.length && t('yours'), count && t('outcomeCount', { count })];
    const hint = notes.filter(Boolean).join(' · ');
    return { value: courseKey(one), label: courseLabel(one, language), hint };
  });
  choices.splice(taught.length, 0, { value: ANOTHER, label: t('anotherCourse') });

  function pick(key: string) {
    const picked = courses.find((one) => courseKey(one) === key);
    if (picked) setCourse(picked);
    else onAnother();
  }
  return (
    <ChoiceDialog
      label={t('course')}
      choices={choices}
      value={course && courseKey(course)}
      onChange={pick}
      onClose={onClose}
    />
  );
}

export function PlanChoiceFields({ choice }: { choice: PlanChoice }) {
  const t = useStrings(planStrings);
  const language = useLanguage();
  const [open, setOpen] = useState<'list' | typeof ANOTHER>();
  const { course, setCourse, year, years, setYear } = choice;
  const close = () => setOpen(undefined);
  // Read ahead, so that the list is whole when she opens it.
  useListedCourses();
  return (
    <>
      <OpenerField
        bare
        label={t('course')}
        shown={course ? courseLabel(course, language) : ''}
        placeholder={useStrings(commonStrings)('choose')}
        icon="chevron-down"
        onPress={() => setOpen('list')}
      />
      {years.length > 1 && (
        <Pills
          label={t('year')}
          choices={years.map((value) => ({ value, label: value }))}
          value={year}
          onChange={setYear}
        />
      )}
      {open === 'list' && (
        <CourseList choice={choice} onAnother={() => setOpen(ANOTHER)} onClose={close} />
      )}
      {open === ANOTHER && (
        <CourseDialog title={t('anotherTitle')} onPick={setCourse} onClose={close} />
      )}
    </>
  );
}
