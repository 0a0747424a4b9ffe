import type { LibraryFile } from '@divit/domain/library/libraryFile';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { FileFacts } from './FileSummary';
import { libraryStrings } from './strings';
import type { FileSelection } from './useFileSelection';

type Props = { file: LibraryFile; selection: FileSelection; onClose: () => void };

export function FileDetailsDialog({ file, selection, onClose }: Props) {
  const t = useStrings(libraryStrings);
  const chosen = selection.has(file);

  function toggle() {
    onClose();
    selection.toggle(file);
  }

  return (
    <Dialog
      title={file.title}
      onClose={onClose}
      footer={
        <Button
          look={chosen ? 'secondary' : 'primary'}
          icon={chosen ? 'x' : 'check'}
          label={t(chosen ? 'deselect' : 'select')}
          onPress={toggle}
        />
      }
    >
      <FileFacts file={file} />
      {!!file.description && <Words>{file.description}</Words>}
      {file.tags.length > 0 && (
        <Row gap={6} wrap>
          {file.tags.map((tag) => (
            <Badge key={tag} tone="neutral" icon="tag" text={tag} />
          ))}
        </Row>
      )}
      {file.personalised ? (
        <Notice icon="edit-3" text={t('personalised')} />
      ) : (
        <Notice tone="neutral" icon="file" text={t('unchanged')} />
      )}
    </Dialog>
  );
}
