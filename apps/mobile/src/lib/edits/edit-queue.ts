import type { Device, Storage } from "./device";
import { type QueuedEdit, queuedEditSchema } from "./queued-edit";

const NOT_STORED = "This device's storage is full. Keep Fingerpost open until your changes sync.";

function parseStored(stored: string | null): QueuedEdit | [] {
  try {
    return queuedEditSchema.parse(JSON.parse(stored ?? ""));
  } catch {
    // It stays in storage, where the release that wrote it can read it.
    return [];
  }
}

async function keysUnder(storage: Storage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function readQueued(storage: Storage, prefix: string): Promise<QueuedEdit[]> {
  const keys = await keysUnder(storage, prefix);
  const stored = keys.length > 0 ? await storage.multiGet(keys) : [];
  return stored.flatMap(([, value]) => parseStored(value));
}

/** One page's edits, in order. Each has its own storage key, so two tabs can't overwrite each other. */
export class EditQueue {
  entries: QueuedEdit[] = [];

  private readonly device: Device;
  private readonly prefix: string;
  private readonly onChange: () => void;
  /** Changes that storage doesn't hold yet, by edit id. Null is a removal. */
  private readonly unwritten = new Map<string, QueuedEdit | null>();
  private lastTurn: Promise<void> = Promise.resolve();

  constructor(device: Device, pageId: string, onChange: () => void) {
    this.device = device;
    this.prefix = `${device.prefixes.edits}${pageId}.`;
    this.onChange = onChange;
  }

  /** Adds or replaces entries. They are in `entries` at once, and in storage when this resolves. */
  put(entries: readonly QueuedEdit[]): Promise<void> {
    return this.change(entries.map((entry) => [entry.id, entry]));
  }

  remove(entries: readonly QueuedEdit[]): Promise<void> {
    return this.change(entries.map((entry) => [entry.id, null]));
  }

  /** Takes in what an earlier run or another tab stored. */
  reload(): Promise<void> {
    return this.inTurn(async () => this.show(await readQueued(this.device.storage, this.prefix)));
  }

  private show(stored: readonly QueuedEdit[]): void {
    const byId = new Map([...stored.map((entry) => [entry.id, entry] as const), ...this.unwritten]);
    this.entries = [...byId.values()]
      .filter((entry) => entry !== null)
      .sort((a, b) => a.sequence - b.sequence || (a.id < b.id ? -1 : 1));
    this.onChange();
  }

  private async change(changes: [id: string, entry: QueuedEdit | null][]): Promise<void> {
    if (changes.length === 0) return;
    for (const [id, entry] of changes) this.unwritten.set(id, entry);
    this.show(this.entries);
    await this.inTurn(() => this.write().catch(() => this.makeRoom().then(() => this.write())));
  }

  private async write(): Promise<void> {
    const { storage } = this.device;
    const changes = [...this.unwritten];
    const gone = changes.filter(([, entry]) => !entry).map(([id]) => this.prefix + id);
    const kept = changes
      .filter(([, entry]) => entry)
      .map(([id, entry]): [string, string] => [this.prefix + id, JSON.stringify(entry)]);
    if (gone.length > 0) await storage.multiRemove(gone);
    if (kept.length > 0) await storage.multiSet(kept);
    for (const [id, entry] of changes) {
      if (this.unwritten.get(id) === entry) this.unwritten.delete(id);
    }
  }

  /** Pages' copies can be fetched again, and edits can't. */
  private async makeRoom(): Promise<void> {
    const { storage, prefixes } = this.device;
    await storage.multiRemove(await keysUnder(storage, prefixes.copies));
  }

  /** A read that overlapped a write could miss it. Edits that can't be stored are still sent. */
  private inTurn(work: () => Promise<void>): Promise<void> {
    this.lastTurn = this.lastTurn.then(work).catch(() => this.device.warn(NOT_STORED));
    return this.lastTurn;
  }
}
