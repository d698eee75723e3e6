import type { Device } from "./device";
import { PageSync } from "./page-sync";

const PAGE_ID_LENGTH = 36;

/** The syncing of all of one account's pages on this device. */
export class AccountSync {
  private readonly device: Device;
  private readonly pages = new Map<string, { sync: PageSync; loaded: Promise<void> }>();
  private readonly toReload = new Set<string>();

  constructor(device: Device) {
    this.device = device;
  }

  /** `loaded` resolves once what the device stores of the page has been read. */
  open(pageId: string): { sync: PageSync; loaded: Promise<void> } {
    let opened = this.pages.get(pageId);
    if (!opened) {
      const sync = new PageSync(this.device, pageId);
      opened = { sync, loaded: sync.reload() };
      this.pages.set(pageId, opened);
    }
    return opened;
  }

  /** Sends every page's waiting edits, whether or not the page is on screen. */
  async resume(): Promise<void> {
    for (const { sync } of this.pages.values()) sync.retry();
    for (const key of await this.device.storage.getAllKeys()) {
      const pageId = pageIdIn(key, this.device.prefixes.edits);
      if (pageId) this.open(pageId);
    }
  }

  /** Follows another tab. It writes many keys in a row, and one reload reads them all. */
  noteChangedKey(key: string): void {
    const { edits, copies } = this.device.prefixes;
    const pageId = pageIdIn(key, edits) ?? pageIdIn(key, copies);
    if (!pageId || this.toReload.has(pageId)) return;
    this.toReload.add(pageId);
    setTimeout(() => {
      this.toReload.delete(pageId);
      void this.open(pageId).sync.reload();
    });
  }
}

function pageIdIn(key: string, prefix: string): string | undefined {
  return key.startsWith(prefix) ? key.slice(prefix.length).slice(0, PAGE_ID_LENGTH) : undefined;
}
