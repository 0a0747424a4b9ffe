import type { ContentItem } from '@divit/domain/content/sharedContent';
import { TEMPLATE_STAGES, templateSchema } from '@divit/domain/content/templates';
import { typedNumber } from '@divit/domain/validation/fields';
import { useState } from 'react';
import { Pills, SectionTabs } from '../../components/Choices';
import { Field } from '../../components/fields/Field';
import { Bound, BoundText } from '../../components/forms/Bound';
import { FormScreen } from '../../components/forms/FormScreen';
import { Scroller } from '../../components/Screen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStrings } from '../../lib/i18n/useStrings';
import { BilingualText } from '../admin/BilingualText';
import { adminStrings } from '../admin/strings';
import { PlaceholderList } from './PlaceholderList';
import { templateStrings } from './strings';
import { TemplatePreview } from './TemplatePreview';
import { useTemplateChoices } from './useTemplateChoices';

const formSchema = templateSchema.extend({
  position: typedNumber(templateSchema.shape.position.unwrap()),
});

type Template = ContentItem<'templates'>;
type Props = {
  title: string;
  held: Template[];
  template: Template;
  onSave: (template: Template) => Promise<unknown>;
};

export function TemplateForm({ title, held, template, onSave }: Props) {
  const t = useStrings(templateStrings);
  const form = useSchemaForm(formSchema, { ...template, position: String(template.position) });
  const [previewed, setPreviewed] = useState<Template>();
  const { control } = form;
  const isNote = template.key === 'planNote';
  // Only what could be saved is previewed; otherwise the fields show what is wrong.
  const preview = form.handleSubmit((edited) => setPreviewed(edited));

  return (
    <FormScreen
      scroll={false}
      title={title}
      subtitle={useTemplateChoices().find(({ value }) => value === template.key)?.label}
      offlineText={useStrings(adminStrings)('offline')}
      form={form}
      onSave={onSave}
    >
      <SectionTabs
        label={t('views')}
        choices={[
          { value: false, label: t('wording'), icon: 'edit-2' },
          { value: true, label: t('preview'), icon: 'eye' },
        ]}
        value={!!previewed}
        onChange={(wanted) => (wanted ? void preview() : setPreviewed(undefined))}
      />
      {previewed ? (
        <TemplatePreview held={held} edited={previewed} />
      ) : (
        <Scroller>
          <BilingualText control={control} name="title" label={t('title')} />
          <BilingualText
            control={control}
            name="text"
            label={t(isNote ? 'text' : 'discussion')}
            lines={7}
          />
          {!isNote && (
            <BilingualText control={control} name="decision" label={t('decision')} lines={4} />
          )}
          <Bound control={control} name="stage">
            {({ value, onChange }) => (
              <Field label={t('stage')}>
                <Pills
                  label={t('stage')}
                  choices={TEMPLATE_STAGES.map((stage) => ({ value: stage, label: t(stage) }))}
                  value={value}
                  onChange={onChange}
                />
              </Field>
            )}
          </Bound>
          <BoundText
            control={control}
            name="position"
            label={t('position')}
            hint={t('positionHint')}
            inputMode="numeric"
          />
          <PlaceholderList />
        </Scroller>
      )}
    </FormScreen>
  );
}
