import {
  MEETING_KINDS,
  meetingKey,
  sampleTermOf,
  type TemplateKey,
} from '@divit/domain/content/templates';
import { meetingNames } from '@divit/domain/meetings/meetingNames';
import type { Choice } from '../../components/Choices';
import { useStrings } from '../../lib/i18n/useStrings';
import { templateStrings } from './strings';

/** The papers that have templates, by name. */
export function useTemplateChoices(): Choice<TemplateKey>[] {
  const nameOf = useStrings(meetingNames);
  const labels = new Map(
    MEETING_KINDS.map((kind) => [
      meetingKey(kind),
      `${nameOf(kind.meetingType)} · ${nameOf(sampleTermOf(kind.term))}`,
    ]),
  );
  return [
    ...Array.from(labels, ([value, label]) => ({ value, label })),
    { value: 'planNote', label: useStrings(templateStrings)('planNote') },
  ];
}
