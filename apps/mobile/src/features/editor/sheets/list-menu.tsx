import { Menu, type MenuItem } from "@fingerpost/ui";
import type { ReactNode } from "react";

import type { Editor } from "../use-editor";

export function ListMenu({ editor }: { editor: Editor }): ReactNode {
  const items: MenuItem[] = [
    { label: "Add block at the top", icon: "list-plus", onPress: () => editor.startAdding("top") },
    {
      label: "Paste a list",
      detail: "A link from each line",
      icon: "clipboard-paste",
      onPress: () => editor.startPasting("end", ""),
    },
  ];
  return <Menu open besidePreview title="Blocks" items={items} onRequestClose={editor.close} />;
}
