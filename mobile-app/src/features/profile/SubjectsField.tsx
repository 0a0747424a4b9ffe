import { countFrom } from '@divit/domain/lists';
import { gradeName } from '@divit/domain/papers/parts';
import { sameValue } from '@divit/domain/records/sameValue';
import { gradeField, LAST_GRADE, subjectField, type Course } from '@divit/domain/validation/fields';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { CheckRow } from '../../components/fields/CheckRow';
import { SubjectField } from '../../components/fields/CourseFields';
import { Field } from '../../components/fields/Field';
import { TagList } from '../../components/fields/TagList';
import { Bound } from '../../components/forms/Bound';
import { FormDialog } from '../../components/forms/FormDialog';
import { Row } from '../../components/Layout';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { courseLabel } from '../plans/courseLabel';
import { profileStrings } from './strings';

const schema = z.object({ subject: subjectField, grades: z.array(gradeField).min(1) });
const GRADES = [...countFrom(1, LAST_GRADE), 0];

function AddSubjectDialog({
  onAdd,
  onClose,
}: {
  onAdd: (courses: Course[]) => void;
  onClose: () => void;
}) {
  const t = useStrings(profileStrings);
  const language = useLanguage();
  const form = useSchemaForm(schema, { subject: '', grades: [] });
  return (
    <FormDialog
      title={t('addSubject')}
      saveLabel={useStrings(commonStrings)('add')}
      form={form}
      onSave={({ subject, grades }) => onAdd(grades.map((grade) => ({ subject, grade })))}
      onClose={onClose}
    >
      <Bound control={form.control} name="subject">
        {(field) => <SubjectField {...field} />}
      </Bound>
      <Bound control={form.control} name="grades">
        {({ value, onChange, error }) => (
          <Field label={t('grades')} error={error}>
            <Row gap={0} wrap>
              {GRADES.map((grade) => (
                <View key={grade} style={styles.grade}>
                  <CheckRow
                    label={gradeName(grade, language)}
                    value={value.includes(grade)}
                    onChange={(on) =>
                      onChange(
                        GRADES.filter((other) => (other === grade ? on : value.includes(other))),
                      )
                    }
                  />
                </View>
              ))}
            </Row>
          </Field>
        )}
      </Bound>
    </FormDialog>
  );
}

type Props = { value: Course[]; onChange: (courses: Course[]) => void; error?: string };

export function SubjectsField(field: Props) {
  const t = useStrings(profileStrings);
  const language = useLanguage();
  const [adding, setAdding] = useState(false);
  const isNew = (course: Course) => !field.value.some((known) => sameValue(known, course));
  return (
    <>
      <TagList
        {...field}
        label={t('subjects')}
        nameOf={(course) => courseLabel(course, language)}
        addLabel={t('addSubject')}
        onAdd={() => setAdding(true)}
      />
      {adding && (
        <AddSubjectDialog
          onAdd={(added) => field.onChange([...field.value, ...added.filter(isNew)])}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ grade: { flexGrow: 1, flexBasis: '50%' } });
