import type { Page } from "@fingerpost/rules/page";

import { makePage, titlesOf } from "../../support/server";
import { expectSaved } from "./editor";
import { test as base } from "./fixtures";

type Options = NonNullable<Parameters<typeof makePage>[1]>;

type Edited = Page & {
  params: { id: string };
  /** The page as the server has it now. */
  stored(): Promise<Page>;
  storedTitles(): Promise<string[]>;
};

export const numbered = (count: number) =>
  Array.from({ length: count }, (_, index) => `Row ${index + 1}`);

export const heading = (title: string) => ({ type: "heading", config: { title } }) as const;

export const test = base.extend<{
  /** Makes a page of the owner's with these blocks, and opens its Editor. */
  openEditor(blocks: Options["blocks"], options?: Options): Promise<Edited>;
}>({
  async openEditor({ page, owner, open }, provide) {
    await provide(async (blocks, options) => {
      const made = await makePage(owner.api, { blocks, ...options });
      const params = { id: made.id };
      const stored = () => owner.api.getPage({ params });
      await open(`/pages/${made.id}`);
      await expectSaved(page);
      return { ...made, params, stored, storedTitles: () => stored().then(titlesOf) };
    });
  },
});
