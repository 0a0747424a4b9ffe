import { classDraftSchema, type ClassDraft } from '@divit/domain/classes/classDraft';
import { guessCourse } from '@divit/domain/classes/guessCourse';
import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { useRef } from 'react';
import { GradeField, SubjectField } from '../../components/fields/CourseFields';
import { Bound, BoundText } from '../../components/forms/Bound';
import { FormDialog } from '../../components/forms/FormDialog';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { useStrings } from '../../lib/i18n/useStrings';
import { classStrings } from './strings';
import { useTaughtCourses } from './useTaughtCourses';
import { YearPills } from './YearPills';

type Props = {
  title: string;
  initial?: Partial<ClassDraft>;
  onSave: (draft: ClassDraft) => unknown;
  onClose: () => void;
};

export function ClassDialog({ initial = {}, ...dialog }: Props) {
  const t = useStrings(classStrings);
  const taught = useTaughtCourses();
  const form = useSchemaForm(classDraftSchema, {
    name: '',
    academicYear: schoolYearOf(useToday()),
    ...guessCourse('', taught),
    ...initial,
  });
  const { control } = form;

  // The grade and subject follow the name until she chooses them herself.
  const guessing = useRef({ grade: !initial.name, subject: !initial.name && !initial.subject });
  form.register('grade', { onChange: () => (guessing.current.grade = false) });
  form.register('subject', { onChange: () => (guessing.current.subject = false) });
  form.register('name', {
    onChange() {
      const guess = guessCourse(form.getValues('name'), taught);
      for (const field of ['grade', 'subject'] as const) {
        if (!guessing.current[field] || guess[field] === undefined) continue;
        form.setValue(field, guess[field], { shouldValidate: true });
      }
    },
  });

  return (
    <FormDialog {...dialog} form={form}>
      {(submit) => (
        <>
          <BoundText
            control={control}
            name="name"
            label={t('name')}
            placeholder={t('nameExample')}
            autoFocus={!initial.name}
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={submit}
          />
          <Bound control={control} name="grade">
            {(field) => <GradeField {...field} />}
          </Bound>
          <Bound control={control} name="subject">
            {(field) => <SubjectField {...field} />}
          </Bound>
          <Bound control={control} name="academicYear">
            {(field) => <YearPills {...field} own={initial.academicYear} />}
          </Bound>
        </>
      )}
    </FormDialog>
  );
}
