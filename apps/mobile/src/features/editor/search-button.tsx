import type { Page } from "@fingerpost/rules/page";
import { IconButton } from "@fingerpost/ui";
import type { ReactNode } from "react";

import type { Editor } from "./editor";

const LONG_PAGE_BLOCKS = 20;

/** On a long page Search sits outside the list, where it can't scroll away. */
export function isLong(page: Page): boolean {
  return page.blocks.length > LONG_PAGE_BLOCKS;
}

export function SearchButton({ editor }: { editor: Editor }): ReactNode {
  return <IconButton icon="search" label="Search blocks" onPress={() => editor.search("")} />;
}
