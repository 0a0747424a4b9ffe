import { splitFileName } from '@divit/domain/text/fileNames';
import {
  labelsIn,
  MAX_LIBRARY_UPLOAD_BYTES,
  MEGABYTE,
  type ShelvedFile,
} from '@divit/domain/library/libraryFile';
import { checkUploadSize, labelsFromName } from '@divit/domain/library/upload';
import { useState } from 'react';
import { Button, GlyphButton } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { SplitCard } from '../../components/SplitCard';
import { EmptyCard } from '../../components/States';
import { useAction } from '../../hooks/useAction';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useServices } from '../../providers/session';
import { SharedContentScreen } from '../admin/SharedContentScreen';
import { adminStrings } from '../admin/strings';
import { useConfirmRemoval } from '../admin/useContentAdmin';
import { PlaceholderList } from '../templates/PlaceholderList';
import { FileFilter, NO_FILTER, NoFilesMatch } from './FileFilter';
import { FileLabelsDialog } from './FileLabelsDialog';
import { FileSummary } from './FileSummary';
import { libraryAdminStrings, libraryStrings } from './strings';
import { useLibraryAdmin, type PendingUpload } from './useLibraryAdmin';

type RowProps = { file: ShelvedFile; onEdit: () => void; onRemove: (title: string) => unknown };

function ShelvedRow({ file, onEdit, onRemove }: RowProps) {
  const common = useStrings(commonStrings);
  const labels = labelsIn(file, useLanguage());
  const { title } = labels;
  return (
    <SplitCard
      accessibilityHint={common('edit')}
      onPress={onEdit}
      beside={
        <GlyphButton
          icon="trash-2"
          label={common('removeNamed', { name: title })}
          onPress={() => onRemove(title)}
        />
      }
    >
      <FileSummary file={{ ...file, ...labels }} />
    </SplitCard>
  );
}

export function LibraryAdminScreen() {
  const t = useStrings(libraryAdminStrings);
  const emptyTitle = useStrings(libraryStrings)('empty');
  const { pickFile, newId } = useServices();
  const { toast } = useOverlays();
  const confirmRemoval = useConfirmRemoval();
  const [filter, setFilter] = useState(NO_FILTER);
  const [pending, setPending] = useState<PendingUpload>();
  const [edited, setEdited] = useState<ShelvedFile>();
  const { read, upload, relabel, remove } = useLibraryAdmin(filter);

  const picking = useAction(async () => {
    const file = await pickFile();
    if (!file) return;
    checkUploadSize(file.size);
    setPending({ id: newId(), file });
  });
  const removal = useAction(async (file: ShelvedFile, title: string) => {
    if (!(await confirmRemoval(title))) return;
    await remove(file);
    toast({ text: t('removed') });
  });
  const pick = { label: t('upload'), icon: 'upload', onPress: picking.run } as const;

  return (
    <SharedContentScreen
      scroll={false}
      title={useStrings(adminStrings)('library')}
      subtitle={t('subtitle', { limit: MAX_LIBRARY_UPLOAD_BYTES / MEGABYTE })}
      footer={<Button {...pick} />}
    >
      <FileFilter value={filter} onChange={setFilter} />
      <PagedList
        read={read}
        keyOf={({ id }) => id}
        empty={
          filter.q || filter.category ? (
            <NoFilesMatch onReset={() => setFilter(NO_FILTER)} />
          ) : (
            <EmptyCard icon="folder" title={emptyTitle} action={pick} />
          )
        }
        row={(file) => (
          <ShelvedRow
            file={file}
            onEdit={() => setEdited(file)}
            onRemove={(title) => removal.run(file, title)}
          />
        )}
      />
      {pending && (
        <FileLabelsDialog
          title={t('upload')}
          saveLabel={t('startUpload')}
          labels={{ ...labelsFromName(pending.file.name), category: filter.category || 'general' }}
          onSave={(labels) => upload(pending, labels).then(() => toast({ text: t('uploaded') }))}
          onClose={() => setPending(undefined)}
        >
          {splitFileName(pending.file.name).extension === 'docx' && <PlaceholderList />}
        </FileLabelsDialog>
      )}
      {edited && (
        <FileLabelsDialog
          title={t('editFile')}
          labels={edited}
          onSave={(labels) => relabel(edited, labels)}
          onClose={() => setEdited(undefined)}
        />
      )}
    </SharedContentScreen>
  );
}
