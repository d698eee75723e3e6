import { ApiError, unreachable } from "@fingerpost/contract/errors";
import { SECOND_MS } from "@fingerpost/rules/time";

import type { Device } from "./device";
import type { EditQueue } from "./edit-queue";
import { liveEdits, type QueuedEdit, withTimes } from "./queued-edit";
import { sendEdit } from "./send-edit";

const SLOW_AFTER_MS = 15 * SECOND_MS;
const MAX_RETRY_WAIT_MS = 15 * SECOND_MS;
const FAILURES_BEFORE_TELLING = 2;
/** How long after hearing from the server its clock is taken as known. */
const CLOCK_KNOWN_MS = 10 * SECOND_MS;

/** A 401 keeps the queue for the next sign-in. */
function isRefusal(error: unknown): boolean {
  return !(error instanceof ApiError) || !(error.isPassing || error.status === 401);
}

interface ReplayEvents {
  onChange(): void;
  /** Nothing is left to send. */
  onDrained(): void;
}

/** Sends one page's queue in order, and keeps trying while the trouble may pass. */
export class Replay {
  /** Failed tries in a row. */
  failures = 0;
  /** Why the first edit is not getting through, once that is worth telling. */
  trouble: string | null = null;

  private readonly device: Device;
  private readonly pageId: string;
  private readonly queue: EditQueue;
  private readonly events: ReplayEvents;
  private running: Promise<void> | null = null;
  private call = new AbortController();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private heardAt = -Infinity;

  constructor(device: Device, pageId: string, queue: EditQueue, events: ReplayEvents) {
    this.device = device;
    this.pageId = pageId;
    this.queue = queue;
    this.events = events;
  }

  get unsent(): QueuedEdit[] {
    return liveEdits(this.queue.entries).filter((entry) => !entry.sent);
  }

  /** Every answer from the server corrects the device's idea of its clock. */
  noteAnswer(): void {
    this.heardAt = this.device.clock().device;
  }

  /** Resolves when nothing is left to send, and rejects when something can't be sent just now. */
  run(): Promise<void> {
    clearTimeout(this.retryTimer);
    if (this.unsent.length > 0) this.running ??= Promise.resolve().then(() => this.sendAll());
    else this.report(0, null);
    return this.running ?? Promise.resolve();
  }

  /** Like `run`, for callers to whom `failures` and `trouble` say enough. */
  wake(): void {
    this.run().catch(() => {});
  }

  /** Gives up on the call in flight and starts again. */
  restart(): void {
    this.call.abort();
    this.report(0, null);
    this.wake();
  }

  private report(failures: number, trouble: string | null): void {
    this.failures = failures;
    this.trouble = trouble;
    this.events.onChange();
  }

  private async sendAll(): Promise<void> {
    try {
      while (this.unsent.length > 0) {
        if (!this.device.isOnline()) throw unreachable();
        await this.device.exclusively(this.pageId, async () => {
          await this.queue.reload();
          while (this.unsent.length > 0 && this.device.isOnline()) await this.sendFirst();
        });
      }
      this.events.onDrained();
    } catch (error) {
      this.retryLater(error as Error);
      throw error;
    } finally {
      this.running = null;
    }
  }

  private retryLater({ message }: Error): void {
    // Coming back online wakes it.
    if (!this.device.isOnline()) return this.report(0, null);
    const waitMs = Math.min(SECOND_MS * 2 ** this.failures, MAX_RETRY_WAIT_MS);
    this.retryTimer = setTimeout(() => this.wake(), waitMs);
    const failures = this.failures + 1;
    this.report(failures, failures >= FAILURES_BEFORE_TELLING || this.trouble ? message : null);
  }

  private async sendFirst(): Promise<void> {
    const [first] = this.unsent;
    if (!first) return;
    const { signal } = (this.call = new AbortController());
    const slowTimer = setTimeout(
      () => this.report(this.failures, "Saving is taking longer than usual."),
      SLOW_AFTER_MS,
    );
    // Giving up must not wait for an upload, which has no signal.
    const givenUp = new Promise((resolve) => signal.addEventListener("abort", resolve));
    try {
      await Promise.race([this.deliver(first, signal), givenUp]);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await this.queue.put([{ ...first, refusal: (error as Error).message }]);
      this.report(0, null);
    } finally {
      clearTimeout(slowTimer);
    }
  }

  private async deliver(entry: QueuedEdit, signal: AbortSignal): Promise<void> {
    const { edit, at } = entry;
    if (at === null) return this.settleTimes(signal);
    await this.device.beforeSending(this.pageId, edit);
    await sendEdit(this.device.api, this.pageId, { edit, at }, signal);
    this.noteAnswer();
    await this.queue.put([{ ...entry, sent: true }]);
    this.report(0, null);
  }

  /** All at once, so that the times keep rising whatever the device's clock does next. */
  private async settleTimes(signal: AbortSignal): Promise<void> {
    if (Math.abs(this.device.clock().device - this.heardAt) > CLOCK_KNOWN_MS) {
      await this.device.api.getPageVersion({ params: { id: this.pageId }, signal });
      this.noteAnswer();
    }
    const { entries } = this.queue;
    const timed = withTimes(entries, this.device.clock());
    await this.queue.put(timed.filter((_, index) => entries[index]?.at === null));
  }
}
