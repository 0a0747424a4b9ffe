import type { HttpMethod } from '../../lib/api/transport';
import { useDesk } from '../../providers/session';

const FORUM_READS = /^\/(forum\/|admin\/(reports|hidden-posts|suspensions))/;

/** Sends a change to the forum, then has every list that could show it read afresh. */
export function useForumWrite() {
  const { server, reads } = useDesk();
  return async function write<Answer>(method: HttpMethod, path: string, body?: unknown) {
    const answer = await server.send<Answer>(method, path, body);
    void reads.invalidateQueries({
      predicate: ({ queryKey }) => FORUM_READS.test(String(queryKey[0])),
    });
    return answer;
  };
}
