import { showFileSize } from '@divit/domain/library/fileSize';
import { bytesOf } from '@divit/domain/library/selection';
import { FILES_PER_REQUEST } from '@divit/domain/requests/request';
import { Button, GlyphButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { RequestProgress } from '../requests/RequestProgress';
import { useSendRequest } from '../requests/useSendRequest';
import { libraryStrings } from './strings';
import type { FileSelection } from './useFileSelection';

export function SendSelectedBar({ selection: { files, clear } }: { selection: FileSelection }) {
  const t = useStrings(libraryStrings);
  const size = showFileSize(bytesOf(files), useLanguage());
  const { send, busy, requestId } = useSendRequest();

  async function sendSelected() {
    const fileIds = files.map(({ id }) => id);
    if (await send({ type: 'libraryFiles', params: { fileIds } })) clear();
  }

  return (
    <>
      {files.length === 0 ? (
        <RequestProgress requestId={requestId} />
      ) : (
        <Words type="label" ink="muted" role="status" center>
          {t('selected', { count: files.length, limit: FILES_PER_REQUEST, size })}
        </Words>
      )}
      <Row>
        {files.length > 0 && (
          <GlyphButton look="secondary" icon="x" label={t('clearSelection')} onPress={clear} />
        )}
        <Button
          grow
          icon="mail"
          label={t('send')}
          busy={busy}
          disabled={files.length === 0}
          onPress={sendSelected}
        />
      </Row>
    </>
  );
}
