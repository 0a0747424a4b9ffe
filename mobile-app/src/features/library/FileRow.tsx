import type { LibraryFile } from '@divit/domain/library/libraryFile';
import { GlyphButton } from '../../components/Button';
import { Glyph } from '../../components/Glyph';
import { SplitCard } from '../../components/SplitCard';
import { useStrings } from '../../lib/i18n/useStrings';
import { FileSummary } from './FileSummary';
import { libraryStrings } from './strings';
import type { FileSelection } from './useFileSelection';

type Props = { file: LibraryFile; selection: FileSelection; onDetails: () => void };

export function FileRow({ file, selection, onDetails }: Props) {
  const t = useStrings(libraryStrings);
  const chosen = selection.has(file);
  return (
    <SplitCard
      role="checkbox"
      aria-checked={chosen}
      label={file.title}
      accessibilityHint={file.description}
      tone={chosen ? 'info' : undefined}
      onPress={() => selection.toggle(file)}
      beside={
        <GlyphButton icon="info" label={t('details', { title: file.title })} onPress={onDetails} />
      }
    >
      <Glyph
        name={chosen ? 'check-square' : 'square'}
        ink={chosen ? 'action' : 'muted'}
        size={22}
      />
      <FileSummary file={file} />
    </SplitCard>
  );
}
