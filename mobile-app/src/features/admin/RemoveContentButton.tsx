import type { ContentKind } from '@divit/domain/content/sharedContent';
import { localize, type Bilingual } from '@divit/domain/i18n/language';
import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useConfirmRemoval, useContentAdmin } from './useContentAdmin';

type Props = { kind: ContentKind; id: string; name: Bilingual; onRemoved: () => void };

export function RemoveContentButton({ kind, id, name, onRemoved }: Props) {
  const label = useStrings(commonStrings)('delete');
  const language = useLanguage();
  const confirmRemoval = useConfirmRemoval();
  const { remove } = useContentAdmin(kind);
  const { run, busy } = useAction(async () => {
    if (!(await confirmRemoval(localize(name, language)))) return;
    await remove(id);
    onRemoved();
  });
  return <Button look="danger" icon="trash-2" label={label} busy={busy} onPress={run} />;
}
