import { MEETING_KINDS, meetingKey, type TemplateKey } from '@divit/domain/content/templates';
import { meetingNames } from '@divit/domain/meetings/meetingNames';
import type { Choice } from '../../components/Choices';
import { useStrings } from '../../lib/i18n/useStrings';
import { templateStrings } from './strings';

/** The papers that have templates, by name. */
export function useTemplateChoices(): Choice<TemplateKey>[] {
  const nameOf = useStrings(meetingNames);
  return [
    ...MEETING_KINDS.map((kind) => ({
      value: meetingKey(kind),
      label: `${nameOf(kind.meetingType)} · ${nameOf(kind.term)}`,
    })),
    { value: 'planNote', label: useStrings(templateStrings)('planNote') },
  ];
}
