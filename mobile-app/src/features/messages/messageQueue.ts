import type { Clock } from '@divit/domain/dates/days';
import {
  chatMessageSchema,
  MESSAGE_SEND,
  type Acknowledgement,
  type Message,
  type OutgoingMessage,
} from '@divit/domain/messages/message';
import { Refusal } from '@divit/domain/validation/refusal';
import { z } from 'zod';
import type { Desk } from '../../lib/session/desk';
import { storageFull } from '../../lib/storage/storageFull';
import { Watched } from '../../lib/sync/watched';
import { messageStrings } from './strings';

const FOLDER = 'messages/';
const QUEUE_LIMIT = 300;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 15_000;
// Any other error, such as the rate limit or a lost database, passes with time.
const FINAL_REFUSALS = ['invalid', 'not_found', 'conflict', 'suspended'];

const unsentSchema = chatMessageSchema
  .pick({ id: true, conversationId: true, text: true, createdAt: true })
  .extend({ order: z.number(), status: z.enum(['pending', 'notDelivered']) });
export type UnsentMessage = z.output<typeof unsentSchema>;

/** Keeps each message on the phone until the server has acknowledged it, and sends them in order. */
export class MessageQueue {
  readonly unsent = new Watched<readonly UnsentMessage[]>([]);

  private readonly loaded: Promise<void>;
  private lastOrder = 0;
  private sending = false;
  private failures = 0;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private stopped = false;

  constructor(
    private readonly desk: Pick<Desk, 'locker' | 'socket' | 'online$'>,
    private readonly clock: Clock,
    private readonly onSent: (message: Message) => void,
  ) {
    this.loaded = this.load();
    void this.flush();
  }

  private async load(): Promise<void> {
    const stored = [...(await this.desk.locker.readFolder(FOLDER)).values()]
      .flatMap((value) => unsentSchema.safeParse(value).data ?? [])
      .sort((a, b) => a.order - b.order);
    this.lastOrder = stored.at(-1)?.order ?? 0;
    this.unsent.set(stored);
  }

  private allBut(id: string): UnsentMessage[] {
    return this.unsent.get().filter((message) => message.id !== id);
  }

  private async store(message: UnsentMessage): Promise<void> {
    await this.desk.locker.write([[FOLDER + message.id, message]]);
    this.unsent.set([...this.allBut(message.id), message].sort((a, b) => a.order - b.order));
  }

  /** Puts a new or undelivered message at the end of the queue. Resolves when it is safe on the phone. */
  async add({ id, conversationId, text }: Required<OutgoingMessage>): Promise<void> {
    await this.loaded;
    if (this.allBut(id).length >= QUEUE_LIMIT) {
      throw new Refusal(
        429,
        'queue_full',
        messageStrings.phrase('queueFull', { limit: QUEUE_LIMIT }),
      );
    }
    const [order, createdAt] = [++this.lastOrder, this.clock().toISOString()];
    await this.store({ id, conversationId, text, order, createdAt, status: 'pending' }).catch(
      () => {
        throw storageFull();
      },
    );
    void this.flush();
  }

  drop(id: string): Promise<void> {
    this.unsent.set(this.allBut(id));
    return this.desk.locker.remove([FOLDER + id]);
  }

  private nextToSend(): UnsentMessage | undefined {
    if (this.stopped || !this.desk.online$.peek()) return undefined;
    return this.unsent.get().find(({ status }) => status === 'pending');
  }

  private async send(message: UnsentMessage): Promise<void> {
    const { id, conversationId, text } = message;
    const answer = await this.desk.socket.ask<Acknowledgement>(MESSAGE_SEND, {
      id,
      conversationId,
      text,
    });
    if ('error' in answer && !FINAL_REFUSALS.includes(answer.error.code)) {
      throw new Error(answer.error.code);
    }
    if (!('message' in answer)) return this.store({ ...message, status: 'notDelivered' });
    this.onSent(answer.message);
    return this.drop(id);
  }

  /** Sends what is pending, one at a time. It never rejects: after a failure it tries again later. */
  async flush(): Promise<void> {
    if (this.sending) return;
    this.sending = true;
    clearTimeout(this.retry);
    try {
      await this.loaded;
      for (let next = this.nextToSend(); next; next = this.nextToSend()) {
        await this.send(next);
        this.failures = 0;
      }
    } catch {
      const wait = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
      if (!this.stopped) this.retry = setTimeout(() => void this.flush(), wait);
    }
    this.sending = false;
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.retry);
  }
}
