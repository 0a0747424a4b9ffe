import { blankTemplate, TEMPLATE_KEYS } from '@divit/domain/content/templates';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { GoneScreen } from '../../components/GoneScreen';
import { Awaiting } from '../../components/States';
import { useStrings } from '../../lib/i18n/useStrings';
import { useServices } from '../../providers/session';
import { SharedContentScreen } from '../admin/SharedContentScreen';
import { useContentAdmin } from '../admin/useContentAdmin';
import { templateStrings } from './strings';
import { TemplateForm } from './TemplateForm';

/** Edits the template that `id` names, or adds one to `paper`. */
export function TemplateScreen() {
  const t = useStrings(templateStrings);
  const { id, paper } = useLocalSearchParams();
  const [freshId] = useState(useServices().newId);
  const { read, add, amend } = useContentAdmin('templates');
  const title = t(id ? 'edit' : 'add');
  if (!read.data)
    return (
      <SharedContentScreen title={title}>
        <Awaiting read={read} />
      </SharedContentScreen>
    );

  const key = TEMPLATE_KEYS.find((known) => known === paper);
  const template = id
    ? read.data.find((held) => held.id === id)
    : key && blankTemplate(read.data, key, freshId);
  if (!template) return <GoneScreen />;
  return (
    <TemplateForm title={title} held={read.data} template={template} onSave={id ? amend : add} />
  );
}
