import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { refresherOf } from '../../lib/socket/refresher';
import { fileMessage, SUMMARY_READS, threadPath } from './conversationReads';
import { threadLines } from './threadLines';

const message = (seq, createdAt = '2026-03-04T10:00', senderId = 'him') => ({
  id: `m${seq}`,
  conversationId: 'c',
  status: 'sent',
  seq,
  senderId,
  createdAt,
});
const queryKey = [threadPath('c'), {}];
const pagesOf = (...seqs) => ({
  pages: [{ data: seqs.map((seq) => message(seq)), nextCursor: null }],
  pageParams: [''],
});

function readsHolding(...seqs) {
  const reads = new QueryClient();
  reads.setQueryData(queryKey, pagesOf(...seqs));
  return reads;
}

test('a thread marks each day once, and shows a message that is both stored and queued once', () => {
  const stored = [
    message(3, '2026-03-04T00:10', 'her'),
    message(2, '2026-03-03T23:50'),
    message(1, '2026-03-03T08:00'),
  ];
  const unsent = ['m3', 'm4'].map((id) => ({
    id,
    status: 'pending',
    createdAt: '2026-03-03T23:59',
  }));
  expect(
    threadLines(stored, unsent, 'her').map((line) => [line.message.id, line.isOwn, line.opensDay]),
  ).toEqual([
    ['m1', false, '2026-03-03'],
    ['m2', false, null],
    ['m3', true, '2026-03-04'],
    ['m4', true, null],
  ]);
});

test('a message announced twice is shown once, and one that skips another has the thread read again', async () => {
  const reads = readsHolding(1);
  for (const seq of [2, 2, 4]) await fileMessage(reads, message(seq));
  expect(reads.getQueryState(queryKey)).toMatchObject({ data: pagesOf(2, 1), isInvalidated: true });
});

test('a slow read from before a message does not take it out of the thread', async () => {
  const reads = readsHolding(1);
  let answer;
  void reads.fetchQuery({ queryKey, queryFn: () => new Promise((resolve) => (answer = resolve)) });
  const filing = fileMessage(reads, message(2));
  answer(pagesOf(1));
  await filing;
  expect(reads.getQueryData(queryKey)).toEqual(pagesOf(2, 1));
});

test('a burst of news during the first read ends on the latest count, with two more reads', async () => {
  const reads = new QueryClient();
  let calls = 0;
  const queryFn = () => (++calls === 1 ? new Promise(() => undefined) : calls);
  const total = new QueryObserver(reads, { queryKey: ['/conversations/unread', {}], queryFn });
  total.subscribe(() => undefined);
  await Promise.all(Array.from({ length: 50 }, refresherOf(reads, SUMMARY_READS)));
  expect(total.getCurrentResult().data).toBe(3);
});
