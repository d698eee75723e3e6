import { sectionsOf } from "@fingerpost/rules/sections";
import type { Page } from "@fingerpost/rules/page";
import { orderByTaps } from "@fingerpost/rules/stats/order";
import { Menu, type MenuItem } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { useBlockTaps } from "../../stats/use-block-taps";
import type { Editor } from "../editor";
import { offerUndo } from "../feedback";

export function ListMenu({ page, editor }: { page: Page; editor: Editor }): ReactNode {
  const taps = useBlockTaps(page.id);
  const headingIds = [...sectionsOf(page.blocks).keys()];
  const hasSections = headingIds.length > 0;
  const isFolded = editor.listed().under.size > 0;

  function ordering(within: "page" | "sections", label: string, detail: string): MenuItem {
    const order = taps && orderByTaps(page.blocks, taps, within);
    const whyNot = taps ? "Your links are in that order already" : "There are no taps to go by yet";
    return {
      label,
      detail: order ? detail : whyNot,
      icon: "chart-column",
      disabled: !order,
      onPress: () =>
        order && offerUndo({ message: "Links ordered by taps", undo: editor.edits.deal(order) }),
    };
  }

  const forSections: MenuItem[] = [
    {
      label: isFolded ? "Unfold all sections" : "Fold all sections",
      detail: "A folded section moves as one row",
      icon: "square-stack",
      onPress: () => editor.setFolded(headingIds, !isFolded),
    },
    ordering("sections", "Order each section by taps", "Links stay under their headings."),
  ];
  const others = hasSections ? "They can leave their sections." : "Other blocks stay put.";
  const items: MenuItem[] = [
    ...(hasSections ? forSections : []),
    ordering("page", "Order by taps", `Most tapped links first. ${others}`),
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
