import { profilePatchSchema, type Profile, type ProfilePatch } from '@divit/domain/account/profile';
import {
  NO_CONTENT,
  type HeldContent,
  type SharedContent,
} from '@divit/domain/content/sharedContent';
import { dayOf } from '@divit/domain/dates/days';
import { localize, type Language } from '@divit/domain/i18n/language';
import { sumOf } from '@divit/domain/lists';
import { applyEdit, asRecordEdit } from '@divit/domain/records/applyEdit';
import { definitionOf, keyOf } from '@divit/domain/records/catalogue';
import { withSeen } from '@divit/domain/records/merge';
import { RecordSet, type RowWrite } from '@divit/domain/records/recordSet';
import { checkCanRequest } from '@divit/domain/requests/request';
import type { Change, Edit, SyncAnswer } from '@divit/domain/sync/protocol';
import { cleanText } from '@divit/domain/text/text';
import { parseOrRefuse } from '@divit/domain/validation/refusal';
import { batch } from '@legendapp/state';
import type { CoreServices } from '../services';
import type { Locker } from '../storage/locker';
import { storageFull } from '../storage/storageFull';
import { liveRecords } from './liveRecords';
import { namesAround, NotSavedList, type RefusedChange } from './notSaved';
import { intoRuns, nextBatch, readOutbox, receiptFor, slipName, type Slip } from './outbox';
import { Snapshot } from './snapshot';
import { ledgerStrings as strings } from './strings';
import { Watched } from './watched';

type Surroundings = Pick<CoreServices, 'clock' | 'newId'> & { language: () => Language };

const cleaned = (data: unknown): unknown =>
  JSON.parse(
    JSON.stringify(data, (_, value) => (typeof value === 'string' ? cleanText(value) : value)),
  );

function dataToSend(records: RecordSet, made: Edit): unknown {
  const edit = made.op !== 'create' && asRecordEdit(made);
  if (!edit) return made.data;
  const { kind, data } = edit;
  return withSeen(definitionOf(kind), data, records.get(kind, keyOf(kind, data)));
}

/** What screens show: the server's last snapshot, with the outbox replayed over it. */
export class Ledger {
  private readonly set = new RecordSet();
  private readonly live = liveRecords(this.set);
  /** What the outbox has done to `set`, so that it can be lifted off again. */
  private overlay: RowWrite[] = [];
  private readonly beingStored = new Set<Slip>();
  private heldContent: HeldContent = NO_CONTENT;
  private lastOrder = 0;
  private lastSeq = 0;

  readonly launchId: string;
  readonly snapshot = new Snapshot();
  readonly notSaved: NotSavedList;
  readonly records = this.live.reader;
  readonly outbox = new Watched<readonly Slip[]>([]);
  /** Undefined until the first sync on this phone. */
  readonly profile = new Watched<Profile | undefined>(undefined);
  readonly content = new Watched<Record<Language, SharedContent>>({
    tr: NO_CONTENT,
    en: NO_CONTENT,
  });

  constructor(
    private readonly locker: Locker,
    private readonly around: Surroundings,
  ) {
    this.launchId = around.newId();
    this.notSaved = new NotSavedList(locker);
  }

  async load(): Promise<void> {
    const { clock, newId, language } = this.around;
    await Promise.all([this.snapshot.load(this.locker, this.set), this.notSaved.load()]);
    const { slips, damaged, finished, lastOrder } = await readOutbox(this.locker);
    this.lastOrder = lastOrder;
    this.replay(slips);

    const problem = { code: 'damaged', message: strings.in(language())('damaged') };
    const at = clock().toISOString();
    await this.notSaved
      .add(damaged.map(() => ({ id: newId(), at, change: null, problem, about: [] })))
      .then(() => this.locker.remove([...damaged, ...finished]))
      .catch(() => undefined);
  }

  private apply(change: Change, at: string): RowWrite[] {
    const edit = asRecordEdit(change);
    const profile = this.profile.get();
    if (edit) {
      const [now, content] = [new Date(at), this.content.get()[profile?.language ?? 'tr']];
      return applyEdit(this.set, edit, {
        now,
        today: dayOf(now),
        content,
        newId: this.around.newId,
      });
    }
    if (profile && change.kind === 'me') {
      const patch: ProfilePatch = parseOrRefuse(profilePatchSchema, change.data);
      this.profile.set({ ...profile, ...patch });
    }
    if (profile && change.kind === 'requests') checkCanRequest(profile);
    return [];
  }

  /** Lifts the outbox off, takes the server's answer if there is one, and lays `slips` on top. */
  private replay(slips: readonly Slip[], answer?: SyncAnswer): void {
    batch(() => {
      const lifted = this.overlay;
      this.set.undo(lifted);
      const taken = answer ? this.snapshot.take(answer, this.set) : [];

      const { profile, content } = this.snapshot;
      this.profile.set(profile);
      if (content !== this.heldContent)
        this.content.set({ tr: localize(content, 'tr'), en: localize(content, 'en') });
      this.heldContent = content;

      this.overlay = slips.flatMap(({ changes, at }) =>
        changes.flatMap((change) => {
          try {
            return this.apply(change, at);
          } catch {
            // It no longer fits what the server has. The server's verdict will say why.
            return [];
          }
        }),
      );
      this.outbox.set(slips);
      this.live.announce([...lifted, ...taken, ...this.overlay]);
    });
  }

  /** Applies edits to what is shown, and gives the slips that will carry them. */
  private draft(edits: readonly Edit[]): Slip[] {
    const at = this.around.clock().toISOString();
    const changes = edits.map((edit): Change => {
      const { kind, op } = edit;
      const change = { seq: ++this.lastSeq, kind, op, data: cleaned(dataToSend(this.set, edit)) };
      const writes = this.apply(change, at);
      for (const write of writes) this.overlay.push(write);
      // A new record travels as she saw it made: its year and criteria must not follow a later day's.
      const { createdAt, ...made } = (op === 'create' && writes[0]?.after) || {};
      return createdAt ? { ...change, data: made } : change;
    });
    return intoRuns(changes).map((run) => ({
      ...run,
      at,
      launchId: this.launchId,
      order: ++this.lastOrder,
    }));
  }

  /** Shows edits at once, and resolves when they are safe on the phone. A refusal undoes them all. */
  async edit(edits: readonly Edit[]): Promise<void> {
    const firstWrite = this.overlay.length;
    let slips: Slip[] = [];
    try {
      slips = this.draft(edits);
      for (const slip of slips) this.beingStored.add(slip);
      batch(() => {
        this.outbox.set([...this.outbox.get(), ...slips]);
        this.live.announce(this.overlay.slice(firstWrite));
      });
      await this.locker.write(slips.map((slip) => [slipName(slip), slip])).catch(async () => {
        // Storage may have taken some of them, and those must not come back at the next start.
        await this.locker.remove(slips.map(slipName)).catch(() => undefined);
        throw storageFull();
      });
    } catch (error) {
      this.replay(this.outbox.get().filter((slip) => !slips.includes(slip)));
      throw error;
    } finally {
      for (const slip of slips) this.beingStored.delete(slip);
    }
  }

  waitingCount(): number {
    return sumOf(this.outbox.get().map(({ changes }) => changes.length));
  }

  /** The slips to send next. One that is still being stored may yet be undone, so it waits. */
  readyToSend(): Slip[] {
    return nextBatch(this.outbox.get().filter((slip) => !this.beingStored.has(slip)));
  }

  async settle(sent: readonly Slip[], answer: SyncAnswer): Promise<void> {
    const problems = new Map(answer.verdicts.map(({ seq, error }) => [seq, error]));
    const refused = sent.flatMap(({ launchId, changes, at }) =>
      changes.flatMap((change): RefusedChange[] => {
        const problem = problems.get(change.seq);
        const id = `${launchId}.${change.seq}`;
        return problem ? [{ id, at, change, problem, about: namesAround(this.set, change) }] : [];
      }),
    );
    const answered = new Set(sent);
    const noted = this.notSaved.add(refused);
    this.replay(
      this.outbox.get().filter((slip) => !answered.has(slip)),
      answer,
    );

    // With no room for its refusal a slip stays in storage, and the next start hears the verdict again.
    const finished = await noted.then(
      () => sent,
      () => sent.filter(({ changes }) => !changes.some(({ seq }) => problems.get(seq))),
    );
    const saveSnapshot = () => this.snapshot.save(this.locker, receiptFor(finished));
    const [snapshotKept] = await Promise.allSettled([saveSnapshot()]);
    await this.locker.remove(finished.map(slipName));
    // The outbox may have been what filled the phone. If not, the server has it all and a later sync saves it.
    if (snapshotKept.status === 'rejected') await saveSnapshot().catch(() => undefined);
  }
}
