import type { ContentItem } from '@divit/domain/content/sharedContent';
import { templatePreview } from '@divit/domain/content/templatePreview';
import { LANGUAGES, localize } from '@divit/domain/i18n/language';
import { useMemo, useState } from 'react';
import { Pills } from '../../components/Choices';
import { useOwnProfile } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useStrings } from '../../lib/i18n/useStrings';
import { PaperPreview } from '../papers/PaperPreview';
import { templateStrings } from './strings';

type Props = { held: ContentItem<'templates'>[]; edited: ContentItem<'templates'> };

/** The whole paper with the unsaved edit in it, filled with the administrator's own details. */
export function TemplatePreview({ held, edited }: Props) {
  const t = useStrings(templateStrings);
  const profile = useOwnProfile();
  const today = useToday();
  const [language, setLanguage] = useState(profile.language);
  const paper = useMemo(
    () =>
      templatePreview(
        { profile, language, today },
        localize(held, language),
        localize(edited, language),
      ),
    [profile, language, today, held, edited],
  );
  return (
    <>
      <Pills
        label={t('language')}
        choices={LANGUAGES.map((value) => ({ value, label: t(value) }))}
        value={language}
        onChange={setLanguage}
      />
      <PaperPreview paper={paper} />
    </>
  );
}
