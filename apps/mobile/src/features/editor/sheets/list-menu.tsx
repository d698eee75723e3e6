import type { Page } from "@fingerpost/rules/page";
import { orderByTaps } from "@fingerpost/rules/stats/order";
import { Menu, type MenuItem } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { useBlockTaps } from "../../stats/use-block-taps";
import { offerUndo } from "../feedback";
import type { Editor } from "../use-editor";

export function ListMenu({ page, editor }: { page: Page; editor: Editor }): ReactNode {
  const taps = useBlockTaps(page.id);
  const order = taps && orderByTaps(page.blocks, taps);
  const whyNot = taps ? "Your links are in that order already" : "There are no taps to go by yet";
  const items: MenuItem[] = [
    {
      label: "Order by taps",
      detail: order ? "Most tapped links first. Other blocks stay put." : whyNot,
      icon: "chart-column",
      disabled: !order,
      onPress: () =>
        order && offerUndo({ message: "Links ordered by taps", undo: editor.edits.deal(order) }),
    },
    { label: "Add block at the top", icon: "list-plus", onPress: () => editor.startAdding("top") },
    {
      label: "Paste a list",
      detail: "A link from each line",
      icon: "clipboard-paste",
      onPress: () => editor.startPasting("end", ""),
    },
  ];
  return <Menu open title="Blocks" items={items} onRequestClose={editor.close} />;
}
