import { blocksOfRows } from "@fingerpost/rules/folding";
import type { Page } from "@fingerpost/rules/page";
import { Button, type IconName, Row, Text } from "@fingerpost/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { offerUndo, speak } from "./feedback";
import { isLong, SearchButton } from "./search-button";
import type { Editor, Listed } from "./editor";
import { useIsCramped } from "./use-is-cramped";

export function PhoneFooter({ page, editor }: { page: Page; editor: Editor }): ReactNode {
  const isCramped = useIsCramped();
  return (
    <Row gap="sm">
      {isLong(page) && <SearchButton editor={editor} />}
      <Button
        grow
        label="Preview"
        icon={isCramped ? undefined : "eye"}
        variant="secondary"
        onPress={() => router.navigate(`/pages/${page.id}/preview`)}
      />
      <Button
        grow
        label="Add block"
        icon={isCramped ? undefined : "plus"}
        onPress={() => editor.startAdding("end")}
      />
    </Row>
  );
}

interface SelectionProps {
  page: Page;
  listed: Listed;
  selected: ReadonlySet<string>;
  editor: Editor;
}

export function SelectionBar({ page, listed, selected, editor }: SelectionProps): ReactNode {
  const blocks = page.blocks.filter(({ id }) => selected.has(id));
  const ids = blocks.map(({ id }) => id);
  const listedIds = blocksOfRows(
    listed,
    listed.rows.map(({ id }) => id),
  );
  const hasAll = ids.length > 0 && listedIds.every((id) => selected.has(id));
  const areHidden = ids.length > 0 && blocks.every(({ hidden }) => hidden);
  const isCramped = useIsCramped();
  const withIcon = (icon: IconName) =>
    ({
      grow: true,
      size: "sm",
      disabled: ids.length === 0,
      icon: isCramped ? undefined : icon,
    }) as const;

  function remove(): void {
    offerUndo(editor.edits.remove(ids));
    editor.select(null);
  }

  return (
    <>
      <Row>
        <Text grow variant="label" role="status">
          {ids.length.toLocaleString("en")} selected
        </Text>
        <Button
          size="sm"
          variant="quiet"
          label={hasAll ? "Select none" : "Select all"}
          onPress={() => editor.select(hasAll ? [] : [...ids, ...listedIds])}
        />
        <Button size="sm" variant="quiet" label="Done" onPress={() => editor.select(null)} />
      </Row>
      <Row gap="sm">
        <Button
          {...withIcon("arrow-up-down")}
          variant="secondary"
          label="Move"

          onPress={() => editor.open({ name: "move", ids })}
        />
        <Button
          {...withIcon(areHidden ? "eye" : "eye-off")}
          variant="secondary"
          label={areHidden ? "Show" : "Hide"}

          onPress={() => speak(editor.edits.setHidden(ids, !areHidden))}
        />
        <Button {...withIcon("trash-2")} variant="danger" label="Delete" onPress={remove} />
      </Row>
    </>
  );
}
