import {
  templatesUnder,
  type PaperTemplate,
  type TemplateKey,
} from '@divit/domain/content/templates';
import { localize } from '@divit/domain/i18n/language';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, GlyphButton } from '../../components/Button';
import { SelectField } from '../../components/fields/SelectField';
import { LongList } from '../../components/LongList';
import { EmptyCard, WhenRead } from '../../components/States';
import { useAction } from '../../hooks/useAction';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { SharedContentScreen } from '../admin/SharedContentScreen';
import { adminStrings } from '../admin/strings';
import { useConfirmRemoval, useContentAdmin } from '../admin/useContentAdmin';
import { AgendaRow } from '../groupReport/AgendaRow';
import { templateStrings } from './strings';
import { useTemplateChoices } from './useTemplateChoices';

const openTemplate = (params: { id: string } | { paper: TemplateKey }) =>
  router.push({ pathname: '/admin/template', params });

export function TemplatesScreen() {
  const t = useStrings(templateStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const { toast } = useOverlays();
  const confirmRemoval = useConfirmRemoval();
  const { read, remove } = useContentAdmin('templates');
  const [paper, setPaper] = useState<TemplateKey>('subjectGroup.first');

  const removal = useAction(async ({ id, title }: PaperTemplate) => {
    if (!(await confirmRemoval(title))) return;
    await remove(id);
    toast({ text: t('removed') });
  });
  const add = { label: t('add'), onPress: () => openTemplate({ paper }) };

  return (
    <SharedContentScreen
      scroll={false}
      title={useStrings(adminStrings)('templates')}
      subtitle={t('subtitle')}
      footer={<Button icon="plus" {...add} />}
    >
      <SelectField
        label={t('paper')}
        choices={useTemplateChoices()}
        value={paper}
        onChange={setPaper}
      />
      <WhenRead read={read}>
        {(templates) => (
          <LongList
            key={paper}
            items={localize(templatesUnder(templates, paper), language)}
            keyOf={({ id }) => id}
            empty={<EmptyCard icon="clipboard" title={t('empty')} action={add} />}
            row={(template) => (
              <AgendaRow
                number={template.position}
                title={template.title}
                text={template.text}
                badge={template.stage === 'any' ? undefined : t(template.stage)}
                onEdit={() => openTemplate({ id: template.id })}
                beside={
                  <GlyphButton
                    icon="trash-2"
                    label={common('removeNamed', { name: template.title })}
                    onPress={() => removal.run(template)}
                  />
                }
              />
            )}
          />
        )}
      </WhenRead>
    </SharedContentScreen>
  );
}
