import { buildPaper, coursesOfOrder, orderPaper } from '@divit/domain/papers/catalogue';
import type { Paper } from '@divit/domain/papers/paper';
import { useQueries } from '@tanstack/react-query';
import type { Read } from '../../components/States';
import { useRecords } from '../../hooks/useRecords';
import { useDesk } from '../../providers/session';
import { sharedOutcomesRead } from '../plans/useCourseOutcomes';
import { usePaperContext } from './usePaperContext';

function attempt<Data>(make: () => Data): { data?: Data; error?: unknown } {
  try {
    return { data: make() };
  } catch (error) {
    return { error };
  }
}

/**
 * Builds a paper from what the phone holds, once any outcomes it needs are read. It is built on
 * each render, so keep fast-changing state in a component below.
 */
export function usePaper(form: unknown, params: unknown): Read<Paper> {
  const { server } = useDesk();
  const held = usePaperContext();

  const courses = useRecords(
    (records) =>
      attempt(() => coursesOfOrder(orderPaper(form, params), { ...held, records })).data ?? [],
  );
  const reads = useQueries({
    queries: courses.map((course) => sharedOutcomesRead(server, course)),
  });
  const awaited = reads.filter(({ data }) => data === undefined);

  const built = useRecords((records) => {
    if (awaited.length > 0) return {};
    const outcomes = reads.flatMap(({ data }) => data ?? []);
    return attempt(() => buildPaper(orderPaper(form, params), { ...held, records }, outcomes));
  });

  return {
    data: built.data,
    error: built.error ?? awaited.find(({ error }) => error)?.error,
    refetch: () => Promise.all(reads.map((read) => read.refetch())),
  };
}
