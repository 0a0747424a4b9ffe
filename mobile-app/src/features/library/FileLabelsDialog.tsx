import {
  fileLabelsSchema,
  LIBRARY_CATEGORIES,
  type FileLabels,
} from '@divit/domain/library/libraryFile';
import type { ReactNode } from 'react';
import { SelectField } from '../../components/fields/SelectField';
import { Bound, BoundText } from '../../components/forms/Bound';
import { FormDialog } from '../../components/forms/FormDialog';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStrings } from '../../lib/i18n/useStrings';
import { adminStrings } from '../admin/strings';
import { libraryAdminStrings, libraryStrings } from './strings';

const TEXTS = ['title', 'description', 'tags'] as const;

type Props = {
  title: string;
  labels: FileLabels;
  saveLabel?: string;
  onSave: (labels: FileLabels) => Promise<unknown>;
  onClose: () => void;
  /** Comes below the fields. */
  children?: ReactNode;
};

export function FileLabelsDialog({ labels, children, ...dialog }: Props) {
  const t = useStrings(libraryAdminStrings);
  const library = useStrings(libraryStrings);
  const inLanguage = useStrings(adminStrings);
  const form = useSchemaForm(fileLabelsSchema, {
    ...labels,
    tags: labels.tags.join(', '),
    tagsEn: labels.tagsEn.join(', '),
  });
  const categories = LIBRARY_CATEGORIES.map((value) => ({ value, label: library(value) }));

  return (
    <FormDialog {...dialog} form={form}>
      <Bound control={form.control} name="category">
        {(field) => <SelectField label={library('category')} choices={categories} {...field} />}
      </Bound>
      {TEXTS.map((name) => (
        <BoundText
          key={name}
          control={form.control}
          name={name}
          label={inLanguage('tr', { label: t(name) })}
          hint={name === 'tags' ? t('tagsHint') : undefined}
          lines={name === 'description' ? 3 : undefined}
        />
      ))}
      {TEXTS.map((name) => (
        <BoundText
          key={name}
          control={form.control}
          name={`${name}En`}
          label={inLanguage('en', { label: t(name) })}
          placeholder={t('englishHint')}
          lines={name === 'description' ? 3 : undefined}
        />
      ))}
      {children}
    </FormDialog>
  );
}
