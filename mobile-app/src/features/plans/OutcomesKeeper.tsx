import { ownOutcomesOf, taughtCourses } from '@divit/domain/plans/ownPlan';
import { useEffect } from 'react';
import { useOwnProfile, useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useDesk, useOnline } from '../../providers/session';
import { sharedOutcomesRead } from './useCourseOutcomes';

/** More would crowd each other out of the room that kept reads have. */
const COURSES_READ_AHEAD = 10;

/** Fetches her courses' outcomes ahead of need, so that a plan opens in a room with no signal. */
export function OutcomesKeeper() {
  const { reads, server } = useDesk();
  const [online, profile, today] = [useOnline(), useOwnProfile(), useToday()];
  const courses = useRecords((records) =>
    taughtCourses(records, profile, today)
      .filter((course) => !ownOutcomesOf(records, course))
      .slice(0, COURSES_READ_AHEAD),
  );

  useEffect(() => {
    if (!online) return;
    for (const course of courses) {
      const read = sharedOutcomesRead(server, course);
      if (!reads.getQueryData(read.queryKey)?.length) void reads.prefetchQuery(read);
    }
  }, [reads, server, online, courses]);
  return null;
}
