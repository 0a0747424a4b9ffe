import { meetingNames } from '@divit/domain/meetings/meetingNames';
import { MEETING_TYPES, termsOfMeeting, type MeetingKind } from '@divit/domain/meetings/kinds';
import { Pills } from '../../components/Choices';
import { Field } from '../../components/fields/Field';
import { useStrings } from '../../lib/i18n/useStrings';
import { groupReportStrings } from './strings';

type Props = { value: MeetingKind; onChange: (kind: MeetingKind) => void };

export function MeetingPicker({ value, onChange }: Props) {
  const t = useStrings(groupReportStrings);
  const nameOf = useStrings(meetingNames);
  return (
    <>
      <Field label={t('meetingType')}>
        <Pills
          label={t('meetingType')}
          choices={MEETING_TYPES.map((type) => ({ value: type, label: nameOf(type) }))}
          value={value.meetingType}
          onChange={(meetingType) => onChange({ ...value, meetingType })}
        />
      </Field>
      <Field label={t('term')}>
        <Pills
          label={t('term')}
          choices={termsOfMeeting(value.meetingType).map((term) => ({
            value: term,
            label: nameOf(term),
          }))}
          value={value.term}
          onChange={(term) => onChange({ ...value, term })}
        />
      </Field>
    </>
  );
}
