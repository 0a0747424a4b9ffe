import {
  FORUM_CATEGORIES,
  POST_LENGTH,
  TITLE_LENGTH,
  type TopicFields,
} from '@divit/domain/forum/post';
import type { Control } from 'react-hook-form';
import { Pills } from '../../components/Choices';
import { Field } from '../../components/fields/Field';
import { Bound, BoundText } from '../../components/forms/Bound';
import { useStrings } from '../../lib/i18n/useStrings';
import { categoryStrings, forumStrings } from './strings';

export function useCategoryChoices() {
  const nameOf = useStrings(categoryStrings);
  return FORUM_CATEGORIES.map((value) => ({ value, label: nameOf(value) }));
}

export function TopicInputs({ control }: { control: Control<TopicFields, unknown, TopicFields> }) {
  const t = useStrings(forumStrings);
  const choices = useCategoryChoices();
  return (
    <>
      <Field label={t('category')}>
        <Bound control={control} name="category">
          {({ value, onChange }) => (
            <Pills label={t('category')} choices={choices} value={value} onChange={onChange} />
          )}
        </Bound>
      </Field>
      <BoundText control={control} name="title" label={t('topicTitle')} limit={TITLE_LENGTH.max} />
      <BoundText
        control={control}
        name="body"
        label={t('topicBody')}
        limit={POST_LENGTH}
        lines={7}
      />
    </>
  );
}
