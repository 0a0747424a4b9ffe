import {
  syncAnswerSchema,
  type Change,
  type SyncAnswer,
  type SyncRequest,
} from '@divit/domain/sync/protocol';
import { unreachable, type ServerCalls } from '../api/serverCalls';
import type { CoreServices } from '../services';
import type { Ledger } from './ledger';
import { intoRuns } from './outbox';
import { changesToRecover } from './recovery';
import { Watched } from './watched';

const AFTER_EDIT_MS = 600;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/** The server has lost records that this phone holds. Syncing waits until the teacher decides. */
type Setback = { answer: SyncAnswer; changes: Change[] };

/** Decides when to sync, and carries the outbox to the server one batch at a time. */
export class Courier {
  /** Why the last sync failed, if it did. */
  readonly fault = new Watched<unknown>(null);
  readonly setback = new Watched<Setback | null>(null);

  private running: Promise<void> | undefined;
  private wantedAgain = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private stopped = false;

  constructor(
    private readonly ledger: Ledger,
    private readonly server: ServerCalls,
    private readonly around: Pick<CoreServices, 'clock' | 'newId'>,
  ) {}

  /** An edit leaves the outbox only on its own verdict, so an answer that lacks one is no answer. */
  private async post(request: SyncRequest): Promise<SyncAnswer> {
    const answer = syncAnswerSchema.safeParse(
      await this.server.send('POST', '/sync', request),
    ).data;
    const judged = new Set(answer?.verdicts.map(({ seq }) => seq));
    if (answer && (answer.restored || request.changes.every(({ seq }) => judged.has(seq))))
      return answer;
    throw unreachable();
  }

  private async exchange(): Promise<void> {
    const { snapshot, launchId } = this.ledger;
    const slips = this.ledger.readyToSend();
    const answer = await this.post({
      launchId: slips[0]?.launchId ?? launchId,
      changes: slips.flatMap(({ changes }) => changes),
      known: snapshot.tags(),
      checkpoint: snapshot.checkpoint,
    });
    if (this.stopped) return;
    if (!answer.restored) return this.ledger.settle(slips, answer);

    const changes = changesToRecover(snapshot, answer);
    if (changes.length > 0) this.setback.set({ answer, changes });
    else await this.ledger.settle([], answer);
  }

  private async drain(): Promise<void> {
    const hasWork = () => this.wantedAgain || this.ledger.readyToSend().length > 0;
    try {
      while (hasWork() && !this.stopped && !this.setback.get()) {
        this.wantedAgain = false;
        await this.exchange();
      }
      this.failures = 0;
      this.fault.set(null);
    } catch (error) {
      this.fault.set(error);
      this.syncSoon(Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS));
    }
    this.running = undefined;
  }

  /** Resolves when the outbox is empty or an attempt has failed. It never rejects: see `fault`. */
  syncNow(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.wantedAgain = true;
    // Begun a moment later, so that a call made from within it finds it already running.
    return (this.running ??= Promise.resolve().then(() => this.drain()));
  }

  syncSoon(delayMs = AFTER_EDIT_MS): void {
    if (!this.stopped) this.timer ??= setTimeout(() => void this.syncNow(), delayMs);
  }

  /** Ends a setback. The phone's copy stays until all of it is sent, so this can be cut short and tried again. */
  async resolveSetback(choice: 'sendBack' | 'takeServers'): Promise<void> {
    const setback = this.setback.get();
    if (!setback) return;
    const origin = {
      launchId: this.around.newId(),
      at: this.around.clock().toISOString(),
      order: 0,
    };
    const slips =
      choice === 'sendBack' ? intoRuns(setback.changes).map((run) => ({ ...run, ...origin })) : [];

    let { answer } = setback;
    for (const { launchId, changes } of slips) {
      const next = await this.post({ launchId, changes, known: this.ledger.snapshot.tags() });
      answer = { ...next, verdicts: [...answer.verdicts, ...next.verdicts] };
    }
    await this.ledger.settle(slips, answer);
    this.setback.set(null);
    await this.syncNow();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }
}
