import { circleChoices } from '@divit/domain/meetings/circles';
import { draftedYears } from '@divit/domain/meetings/drafts';
import { nearestMeetingTerm, nearestMeetingYear } from '@divit/domain/meetings/meeting';
import { plannableYears } from '@divit/domain/plans/ownPlan';
import {
  MEETING_TERMS,
  MEETING_TYPES,
  nearestHeld,
  type MeetingKind,
} from '@divit/domain/meetings/kinds';
import { schoolYearField } from '@divit/domain/validation/fields';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { usePaperContext } from '../papers/usePaperContext';

/** Which meeting the screen shows: the one that a link names, or the one most likely due. */
export function useMeetingChoice() {
  const linked = useLocalSearchParams();
  const context = usePaperContext();
  const [wanted, setKind] = useState<MeetingKind>({
    meetingType: MEETING_TYPES.find((type) => type === linked.meetingType) ?? 'subjectGroup',
    term: MEETING_TERMS.find((term) => term === linked.term) ?? nearestMeetingTerm(context.today),
  });
  const [year, setYear] = useState(
    schoolYearField.catch(nearestMeetingYear(context.today)).parse(linked.academicYear),
  );
  const [circleName, setCircleName] = useState('');

  const kind = nearestHeld(wanted);
  const years = [...plannableYears(context.today), ...useRecords(draftedYears)];
  const circles = useRecords((records) =>
    circleChoices({ ...context, records }, kind.meetingType, year),
  );
  const circle = circles.find(({ name }) => name === circleName) ?? circles[0];
  const choice = { ...kind, ...circle?.params, academicYear: year };
  return { choice, kind, setKind, years, setYear, circles, circle, setCircleName };
}
