import { circleChoices } from '@divit/domain/meetings/circles';
import { nearestMeetingTerm } from '@divit/domain/meetings/meeting';
import {
  MEETING_TERMS,
  MEETING_TYPES,
  type MeetingKind,
} from '@divit/domain/records/kinds/meetingDrafts';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { usePaperContext } from '../papers/usePaperContext';

/** Which meeting the screen shows: the one that a link names, or the one most likely due. */
export function useMeetingChoice() {
  const linked = useLocalSearchParams();
  const context = usePaperContext();
  const [kind, setKind] = useState<MeetingKind>({
    meetingType: MEETING_TYPES.find((type) => type === linked.meetingType) ?? 'subjectGroup',
    term: MEETING_TERMS.find((term) => term === linked.term) ?? nearestMeetingTerm(context.today),
  });
  const [circleName, setCircleName] = useState('');

  const circles = useRecords((records) => circleChoices({ ...context, records }, kind.meetingType));
  const circle = circles.find(({ name }) => name === circleName) ?? circles[0];
  return { choice: { ...kind, ...circle?.params }, kind, setKind, circles, circle, setCircleName };
}
