import type { Message } from '@divit/domain/messages/message';
import type { Page } from '@divit/domain/paging';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

type ThreadPages = InfiniteData<Page<Message>>;

export const conversationPath = (id: string) => `/conversations/${encodeURIComponent(id)}`;
export const threadPath = (id: string) => `${conversationPath(id)}/messages`;
const threadKey = (id: string) => [threadPath(id), {}];

/** The list, the unread total and single conversations. */
export const SUMMARY_READS = /^\/conversations(\/[^/]+)?$/;
export const THREAD_READS = /^\/conversations\/.+\/messages$/;

/** Adds the next message to a thread that the phone holds. False if one before it is missing. */
function extendThread(reads: QueryClient, message: Message): boolean {
  const key = threadKey(message.conversationId);
  const thread = reads.getQueryData<ThreadPages>(key);
  const [newest, ...older] = thread?.pages ?? [];
  const nextSeq = (newest?.data[0]?.seq ?? 0) + 1;
  if (!thread || !newest || message.seq < nextSeq) return true;
  if (message.seq > nextSeq) return false;
  const pages = [{ ...newest, data: [message, ...newest.data] }, ...older];
  reads.setQueryData(key, { ...thread, pages });
  return true;
}

/** Shows a message in its thread once, however often it is announced, and fetches any it skipped. */
export async function fileMessage(reads: QueryClient, message: Message): Promise<void> {
  const queryKey = threadKey(message.conversationId);
  const underWay =
    reads.isFetching({ queryKey }) > 0 && reads.getQueryCache().find({ queryKey })?.promise;
  if (underWay) {
    // That read may answer from before this message, and so take it out again.
    extendThread(reads, message);
    await underWay.catch(() => undefined);
  }
  if (!extendThread(reads, message)) await reads.invalidateQueries({ queryKey });
}

/** Lets go of a closed thread's older pages, each of which would be fetched again when it next opens. */
export function trimThread(reads: QueryClient, id: string): void {
  reads.setQueryData<ThreadPages>(threadKey(id), (thread) =>
    thread && thread.pages.length > 1
      ? { pages: thread.pages.slice(0, 1), pageParams: thread.pageParams.slice(0, 1) }
      : undefined,
  );
}
