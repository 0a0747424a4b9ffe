import { showMoment } from '@divit/domain/dates/moments';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { GlyphTile } from '../../components/MenuCard';
import { Words } from '../../components/Words';
import { useIsCramped } from '../../hooks/useTextRoom';
import { useToday } from '../../hooks/useToday';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useOnline } from '../../providers/session';
import { requestStrings } from './strings';
import type { ListedRequest } from './useRequestHistory';

const LOOKS = {
  queued: { tone: 'warning', icon: 'clock' },
  sent: { tone: 'success', icon: 'check-circle' },
  failed: { tone: 'danger', icon: 'alert-circle' },
} as const;

export function RequestCard({
  request,
  onSendAgain,
}: {
  request: ListedRequest;
  onSendAgain: () => unknown;
}) {
  const t = useStrings(requestStrings);
  const online = useOnline();
  const { type, title, status, error, toEmail } = request;
  const when = showMoment(request.createdAt, useToday(), useLanguage());

  return (
    <Card>
      <Row gap={12} top>
        {!useIsCramped() && <GlyphTile icon={type === 'libraryFiles' ? 'folder' : 'file-text'} />}
        <Column gap={0} grow>
          <Words type="strong" numberOfLines={4}>
            {title}
          </Words>
          <Words type="small" ink="muted">
            {toEmail ? `${when} · ${toEmail}` : when}
          </Words>
        </Column>
      </Row>
      {!!error && (
        <Words type="small" ink="danger">
          {error}
        </Words>
      )}
      {status === 'queued' && !toEmail && !online && (
        <Words type="small" ink="muted">
          {t('waitsForSignal')}
        </Words>
      )}
      <Row spread wrap>
        <Badge text={t(status)} {...LOOKS[status]} />
        {status !== 'queued' && (
          <Button
            look={status === 'failed' ? 'secondary' : 'quiet'}
            label={t('sendAgain')}
            onPress={onSendAgain}
          />
        )}
      </Row>
    </Card>
  );
}
