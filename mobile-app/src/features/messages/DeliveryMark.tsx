import { Glyph } from '../../components/Glyph';
import { Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { messageStrings } from './strings';

const MARKS = {
  sent: { icon: 'check', ink: 'onNavyMuted' },
  pending: { icon: 'clock', ink: 'muted' },
  notDelivered: { icon: 'alert-circle', ink: 'danger' },
} as const;

/** How far one of her own messages has got. "Sent" is drawn for the navy of its bubble. */
export function DeliveryMark({ status }: { status: keyof typeof MARKS }) {
  const { icon, ink } = MARKS[status];
  return (
    <Row gap={3}>
      <Glyph name={icon} ink={ink} size={12} />
      <Words type="caption" ink={ink}>
        {useStrings(messageStrings)(status)}
      </Words>
    </Row>
  );
}
