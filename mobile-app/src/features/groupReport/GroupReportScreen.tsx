import { Pills } from '../../components/Choices';
import { Field } from '../../components/fields/Field';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useStrings } from '../../lib/i18n/useStrings';
import { YearPills } from '../calendar/YearPills';
import { documentStrings } from '../documents/strings';
import { PreviewAndSend } from '../papers/PreviewAndSend';
import { AgendaEditor } from './AgendaEditor';
import { DetailsCard } from './DetailsCard';
import { MeetingPicker } from './MeetingPicker';
import { groupReportStrings } from './strings';
import { useMeeting } from './useMeeting';
import { useMeetingChoice } from './useMeetingChoice';

export function GroupReportScreen() {
  const t = useStrings(groupReportStrings);
  const { choice, kind, setKind, years, setYear, circles, circle, setCircleName } =
    useMeetingChoice();
  const editor = useMeeting(choice);
  const circleLabel = t(kind.meetingType === 'subjectGroup' ? 'group' : 'schoolClass');

  return (
    <Screen
      title={useStrings(documentStrings)('groupReport')}
      subtitle={t('subtitle', { year: editor.meeting.year })}
      footer={<PreviewAndSend form="groupReport" params={choice} />}
    >
      <Column gap={4}>
        <YearPills years={years} value={choice.academicYear} onChange={setYear} />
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
