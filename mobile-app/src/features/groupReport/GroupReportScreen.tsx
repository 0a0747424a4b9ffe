import { meetingKey } from '@divit/domain/content/templates';
import type { MeetingChoice } from '@divit/domain/meetings/circles';
import { Button } from '../../components/Button';
import { Pills } from '../../components/Choices';
import { Field } from '../../components/fields/Field';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useStrings } from '../../lib/i18n/useStrings';
import { documentStrings } from '../documents/strings';
import { openPaper } from '../papers/openPaper';
import { RequestProgress } from '../requests/RequestProgress';
import { useSendRequest } from '../requests/useSendRequest';
import { AgendaEditor } from './AgendaEditor';
import { DetailsCard } from './DetailsCard';
import { MeetingPicker } from './MeetingPicker';
import { groupReportStrings } from './strings';
import { useMeeting } from './useMeeting';
import { useMeetingChoice } from './useMeetingChoice';

function ReportActions({ choice }: { choice: MeetingChoice }) {
  const t = useStrings(groupReportStrings);
  const { send, busy, requestId } = useSendRequest();
  return (
    <>
      <RequestProgress requestId={requestId} />
      <Row wrap>
        <Button
          grow
          look="secondary"
          label={t('preview')}
          onPress={() => openPaper('groupReport', choice)}
        />
        <Button
          grow
          icon="mail"
          label={t('send')}
          busy={busy}
          onPress={() => send({ type: 'groupReport', params: choice })}
        />
      </Row>
    </>
  );
}

export function GroupReportScreen() {
  const t = useStrings(groupReportStrings);
  const { choice, kind, setKind, circles, circle, setCircleName } = useMeetingChoice();
  const editor = useMeeting(choice);
  const circleLabel = t(kind.meetingType === 'subjectGroup' ? 'group' : 'schoolClass');

  return (
    <Screen
      title={useStrings(documentStrings)('groupReport')}
      subtitle={t('subtitle', { year: editor.meeting.year })}
      footer={<ReportActions key={`${meetingKey(kind)} ${circle?.name}`} choice={choice} />}
    >
      <Column gap={4}>
        <MeetingPicker value={kind} onChange={setKind} />
        {circles.length > 1 && (
          <Field label={circleLabel}>
            <Pills
              scroll
              label={circleLabel}
              choices={circles.map(({ name }) => ({ value: name, label: name }))}
              value={circle?.name}
              onChange={setCircleName}
            />
          </Field>
        )}
      </Column>
      <DetailsCard editor={editor} />
      <AgendaEditor editor={editor} />
    </Screen>
  );
}
