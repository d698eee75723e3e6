import { ApiError } from "@fingerpost/contract/errors";
import type { Edit } from "@fingerpost/rules/edits";
import type { Page } from "@fingerpost/rules/page";
import { latestStamp } from "@fingerpost/rules/stamps";
import { countOf } from "@fingerpost/rules/text";
import { undoingEdits } from "@fingerpost/rules/undo";
import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Device } from "./device";
import { EditQueue } from "./edit-queue";
import { History } from "./history";
import { PageCopy } from "./page-copy";
import { liveEdits, newEntries, withDependents, withTimes } from "./queued-edit";
import { Replay } from "./replay";
import { shownPage } from "./shown-page";
import { queueStatus, type SyncStatus } from "./sync-status";

/** One page on one device: what its screens show, and the one path that every edit takes. */
export class PageSync {
  readonly store: StoreApi<{ page: Page | undefined; status: SyncStatus }>;

  private readonly device: Device;
  private readonly pageId: string;
  private readonly copy: PageCopy;
  private readonly queue: EditQueue;
  private readonly replay: Replay;
  private readonly history: History;
  private shownFrom: { copy?: Page; edits: string } = { edits: "" };
  /** Outlives the queue, for the sake of undoing a deletion, whose time no copy holds. */
  private latestSettled = 0;

  constructor(device: Device, pageId: string) {
    const onChange = (): void => this.publish();
    const onDrained = (): void => void this.refresh().catch(() => {});
    this.device = device;
    this.pageId = pageId;
    this.copy = new PageCopy(device, pageId, onChange);
    this.queue = new EditQueue(device, pageId, onChange);
    this.replay = new Replay(device, pageId, this.queue, { onChange, onDrained });
    this.history = new History((edits) => this.enqueue(edits), onChange);
    this.store = createStore(() => ({ page: this.copy.page, status: this.status() }));
  }

  /** Shows the edits at once, as one step to undo. Gives the function that undoes that step. */
  edit = (edits: Edit | Edit[]): (() => void) => this.history.record([edits].flat());
  undo = (): Edit[] => this.history.undo();
  redo = (): Edit[] => this.history.redo();

  /** Resolves once every edit has reached the server, and rejects when one can't just now. */
  drained = (): Promise<void> => this.replay.run();

  /** Takes the page that a direct call, such as publishing, answered with. */
  accept = (page: Page): void => void this.copy.accept(page);

  /** Takes in what an earlier run or another tab stored, and sends what is waiting. */
  reload = async (): Promise<void> => {
    // A tab stores its new copy before it drops the edits that the copy holds.
    await this.copy.reload();
    await this.queue.reload();
    this.replay.wake();
  };

  /** Fetches the page if it has changed. */
  refresh = async (): Promise<void> => {
    const sent = this.queue.entries.filter((entry) => entry.sent);
    try {
      if (sent.length > 0 || !(await this.isCurrent())) await this.copy.fetch();
    } catch (error) {
      if (error instanceof ApiError && error.status === 404) await this.lose();
      throw error;
    }
    this.replay.noteAnswer();
    await this.queue.remove(sent);
  };

  /** Sends again now: the refused edit with that id, and whatever is stuck. */
  retry = (id?: string): void => {
    this.setRefusal(id, null);
    this.replay.restart();
  };

  setAside = (id: string): void => {
    this.setRefusal(id, this.replay.trouble ?? "You set this change aside.");
    this.replay.restart();
  };

  discard = (id: string): void => void this.queue.remove(withDependents(this.queue.entries, id));

  /** Drops all that the device holds of the page. */
  forget = async (): Promise<void> => {
    await Promise.all([this.copy.erase(), this.queue.remove(this.queue.entries)]);
  };

  private async isCurrent(): Promise<boolean> {
    if (!this.copy.page) return false;
    const { version } = await this.device.api.getPageVersion({ params: { id: this.pageId } });
    return version === this.copy.page?.version;
  }

  private lose(): Promise<void> {
    const lost = this.queue.entries.filter((entry) => !entry.sent).length;
    if (lost > 0) {
      this.device.warn(
        `${countOf(lost, "change")} can't be saved: the page is no longer yours to edit.`,
      );
    }
    return this.forget();
  }

  private setRefusal(id: string | undefined, refusal: string | null): void {
    const entry = this.queue.entries.find((other) => other.id === id && !other.sent);
    if (entry) void this.queue.put([{ ...entry, refusal }]);
  }

  private enqueue(edits: Edit[]): Edit[] {
    const { page } = this.store.getState();
    const copy = this.copy.page;
    if (!page || !copy) return [];
    const after = Math.max(this.latestSettled, latestStamp([copy, ...copy.blocks]));
    const madeAt = this.device.clock().device;
    void this.queue.put(newEntries(this.queue.entries, edits, { madeAt, after }));
    this.replay.wake();
    return undoingEdits(page, edits);
  }

  private status(): SyncStatus {
    const status = queueStatus(this.queue.entries, this.replay, this.device.isOnline());
    return { ...status, ...this.history.status };
  }

  private publish(): void {
    const shown = this.store.getState();
    const live = liveEdits(this.queue.entries);
    const from = { copy: this.copy.page, edits: live.map(({ id, at }) => `${id}@${at}`).join() };
    const isSame = from.copy === this.shownFrom.copy && from.edits === this.shownFrom.edits;
    this.shownFrom = from;
    this.latestSettled = live.reduce(
      (latest, { at }) => Math.max(latest, at ?? 0),
      this.latestSettled,
    );
    this.store.setState({
      page: isSame
        ? shown.page
        : from.copy && shownPage(from.copy, withTimes(live, this.device.clock()), shown.page),
      status: replaceEqualDeep(shown.status, this.status()),
    });
  }
}
