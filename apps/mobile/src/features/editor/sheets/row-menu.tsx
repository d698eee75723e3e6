import { blockTitle, isTappable } from "@fingerpost/rules/block-types";
import { blocksOfRows } from "@fingerpost/rules/folding";
import { sectionOf } from "@fingerpost/rules/sections";
import type { Block, Page } from "@fingerpost/rules/page";
import { countOf } from "@fingerpost/rules/text";
import { Group, ListRow, Sheet } from "@fingerpost/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { offerUndo } from "../feedback";
import type { Editor } from "../editor";
import { StepButtons } from "./move-sheet";

interface Props {
  page: Page;
  block: Block;
  editor: Editor;
}

export function RowMenu({ page, block, editor }: Props): ReactNode {
  const { edits, open, close } = editor;
  const listed = editor.listed();
  const ids = blocksOfRows(listed, [block.id]);
  const spot = { below: edits.find(ids).at(-1) ?? block };
  const section = sectionOf(page.blocks, block.id);
  const hasSection = section.length > 1;

  function closing(act: () => void): { trailing: null; onPress(): void } {
    function onPress(): void {
      close();
      act();
    }
    return { trailing: null, onPress };
  }

  function showInList(): void {
    editor.search(null);
    editor.reveal(block.id);
  }

  function duplicate(): void {
    const [present = block] = edits.find([block.id]);
    if (editor.hasRoomFor(block.type)) editor.reveal(edits.duplicate(present, spot)[0]);
  }

  return (
    <Sheet open title={blockTitle(block)} onRequestClose={close}>
      <StepButtons page={page} ids={ids} editor={editor} />
      <Group>
        <ListRow
          title="Move to position"
          icon="list-ordered"
          onPress={() => open({ name: "move", ids })}
        />
        {section.length > ids.length && (
          <ListRow
            title="Move section"
            subtitle={`With the ${countOf(section.length - 1, "block")} under this heading`}
            icon="square-stack"
            onPress={() => open({ name: "move", ids: section })}
          />
        )}
        <ListRow
          title={hasSection ? "Select section" : "Select"}
          icon="list-checks"
          {...closing(() => editor.select(section))}
        />
        {listed.isFiltered && (
          <ListRow title="Show in the list" icon="list" {...closing(showInList)} />
        )}
      </Group>
      <Group>
        <ListRow
          title="Edit or schedule"
          icon="pencil"
          onPress={() => open({ name: "block", block })}
        />
        <ListRow
          title="Add block below"
          icon="list-plus"
          onPress={() => editor.startAdding(spot)}
        />
        {isTappable(block) && page.publishedAt !== null && (
          <ListRow
            title="See stats"
            icon="chart-column"
            onPress={closing(() => router.navigate(`/pages/${page.id}/blocks/${block.id}`)).onPress}
          />
        )}
        <ListRow title="Duplicate" icon="copy-plus" {...closing(duplicate)} />
        <ListRow
          danger
          title={ids.length > 1 ? "Delete section" : "Delete"}
          icon="trash-2"
          {...closing(() => offerUndo(edits.remove(ids)))}
        />
      </Group>
    </Sheet>
  );
}
