import { showDay } from '@divit/domain/dates/dayNames';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { Glyph, type GlyphName } from '../../components/Glyph';
import { Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { DetailsDialog } from './DetailsDialog';
import { groupReportStrings } from './strings';
import type { MeetingEditor } from './useMeeting';

function Detail({ icon, text, unset }: { icon: GlyphName; text: string; unset?: string }) {
  return (
    <Row>
      <Glyph name={icon} size={15} />
      <Words type="small" ink={text ? 'text' : 'muted'} grow>
        {text || unset}
      </Words>
    </Row>
  );
}

export function DetailsCard({ editor }: { editor: MeetingEditor }) {
  const t = useStrings(groupReportStrings);
  const [editing, setEditing] = useState(false);
  const { draft, chair, members } = editor.meeting;
  const when = [draft.date && showDay(draft.date), draft.time].filter(Boolean).join(' · ');
  return (
    <>
      <Card onPress={() => setEditing(true)}>
        <Row spread>
          <Words type="cardTitle">{t('details')}</Words>
          <Glyph name="edit-2" ink="action" />
        </Row>
        <Detail icon="calendar" text={when} unset={t('noDate')} />
        <Detail icon="map-pin" text={draft.place} unset={t('noPlace')} />
        <Detail icon="users" text={[chair, ...members].join(', ')} />
      </Card>
      {editing && <DetailsDialog editor={editor} onClose={() => setEditing(false)} />}
    </>
  );
}
