import type { NewBlock, Page } from "@fingerpost/rules/page";
import { announce, Segmented, Text } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { useUser } from "../../../lib/session";
import { BlockForm } from "../../block-form/block-form";
import { BlockPicker, PresetPicker } from "../../block-form/block-picker";
import { LinkListForm } from "../../block-form/link-list-form";
import { indexOfSpot } from "../block-edits";
import { roomOn } from "../room";
import type { AddingStep, Editor } from "../editor";
import { nameOf } from "../wording";

const ENDS = [
  { value: "top", label: "At the top" },
  { value: "end", label: "At the end" },
] as const;

interface Props {
  step: AddingStep;
  page: Page;
  editor: Editor;
}

/** The steps from the picker to a new block. */
export function AddingSheet({ step, page, editor }: Props): ReactNode {
  const { open, close, startAdding, startPasting } = editor;
  const { spot } = step;
  const mayUpgrade = useUser().id === page.ownerId && page.plan === "free";
  const backToPicker = (): void => open({ name: "picker", spot });

  function add(blocks: NewBlock[]): void {
    close();
    editor.search(null);
    editor.reveal(editor.edits.add(blocks, spot).at(-1));
    announce(`Added ${nameOf(blocks)}`);
  }

  switch (step.name) {
    case "picker":
      return (
        <BlockPicker
          onChoose={(type) => startAdding(spot, type)}
          onPasteList={() => startPasting(spot, "")}
          onClose={close}
        >
          {typeof spot === "string" ? (
            page.blocks.length > 0 && (
              <Segmented
                label="Where to add it"
                options={ENDS}
                value={spot}
                onChange={startAdding}
              />
            )
          ) : (
            <Text tone="muted">Below {nameOf([spot.below])}</Text>
          )}
        </BlockPicker>
      );
    case "presets":
      return (
        <PresetPicker
          type={step.type}
          presets={step.presets}
          onChoose={(values) => open({ name: "newBlock", spot, type: step.type, values })}
          onBack={backToPicker}
          onClose={close}
        />
      );
    case "newBlock":
      return (
        <BlockForm
          key={step.type}
          page={page}
          type={step.type}
          values={step.values}
          index={indexOfSpot(page.blocks, spot)}
          onSave={(filled) => add([filled])}
          onPasteList={(pasted) => startPasting(spot, pasted)}
          onBack={backToPicker}
          onClose={close}
        />
      );
    case "linkList":
      return (
        <LinkListForm
          page={page}
          pasted={step.pasted}
          room={roomOn(page)}
          // With the page now full, asking for room opens Plan.
          onSeePlans={mayUpgrade ? () => editor.hasRoomFor() : undefined}
          onSave={(blocks, unfinished) => {
            add(blocks);
            editor.keepPaste(unfinished);
          }}
          onClose={close}
        />
      );
  }
}
