import type { Page } from "@fingerpost/rules/page";

import type { Device } from "./device";

/** The server's last word on a page, kept on the device. It is only a cache: losing it loses nothing. */
export class PageCopy {
  page: Page | undefined;

  private readonly device: Device;
  private readonly pageId: string;
  private readonly key: string;
  private readonly onChange: () => void;

  constructor(device: Device, pageId: string, onChange: () => void) {
    this.device = device;
    this.pageId = pageId;
    this.key = device.prefixes.copies + pageId;
    this.onChange = onChange;
  }

  /** Takes in what an earlier run or another tab stored. */
  async reload(): Promise<void> {
    const stored = await this.device.storage
      .multiGet([this.key])
      .then((pairs) => JSON.parse(pairs[0]?.[1] ?? "null") as Page | null)
      .catch(() => null);
    if (stored && stored.version > (this.page?.version ?? 0)) this.show(stored);
  }

  async fetch(): Promise<void> {
    const before = this.page;
    const page = await this.device.api.getPage({ params: { id: this.pageId } });
    // With no newer answer to prefer, even a lower version is true, as after a restored backup.
    await (this.page === before ? this.keep(page) : this.accept(page));
  }

  /** Answers can overtake each other, so an older one is dropped. */
  async accept(page: Page): Promise<void> {
    if (page.version >= (this.page?.version ?? 0)) await this.keep(page);
  }

  async erase(): Promise<void> {
    this.show(undefined);
    await this.device.storage.multiRemove([this.key]);
  }

  private show(page: Page | undefined): void {
    this.page = page;
    this.onChange();
  }

  private async keep(page: Page): Promise<void> {
    this.show(page);
    // An answer that arrives after signing out must not put the account's data back.
    if (!this.device.isSignedIn()) return;
    await this.device.storage.multiSet([[this.key, JSON.stringify(page)]]).catch(() => {});
  }
}
