import { courseSchema, type Course } from '@divit/domain/validation/fields';
import { GradeField, SubjectField } from '../../components/fields/CourseFields';
import { Bound } from '../../components/forms/Bound';
import { FormDialog } from '../../components/forms/FormDialog';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';

type Props = { title: string; onPick: (course: Course) => void; onClose: () => void };

/** Names any subject and grade, also one that has no outcomes yet. */
export function CourseDialog({ title, onPick, onClose }: Props) {
  const form = useSchemaForm(courseSchema, { subject: '' });
  const done = useStrings(commonStrings)('done');
  return (
    <FormDialog title={title} form={form} saveLabel={done} onSave={onPick} onClose={onClose}>
      <Bound control={form.control} name="subject">
        {(field) => <SubjectField {...field} />}
      </Bound>
      <Bound control={form.control} name="grade">
        {(field) => <GradeField {...field} />}
      </Bound>
    </FormDialog>
  );
}
