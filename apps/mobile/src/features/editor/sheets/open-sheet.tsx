import type { Page } from "@fingerpost/rules/page";
import type { ReactNode } from "react";

import { BlockForm } from "../../block-form/block-form";
import { kindOf } from "../../block-form/block-kinds";
import { ProfileForm } from "../../block-form/profile-form";
import { offerUndo } from "../feedback";
import type { Editor, EditorSheet } from "../editor";
import { AddingSheet } from "./adding-sheet";
import { ListMenu } from "./list-menu";
import { MoveSheet } from "./move-sheet";
import { RowMenu } from "./row-menu";
import { UnsavedSheet } from "./unsaved-sheet";

interface Props {
  sheet: EditorSheet;
  page: Page;
  editor: Editor;
}

export function OpenSheet({ sheet, page, editor }: Props): ReactNode {
  const { edits, close } = editor;
  switch (sheet.name) {
    case "block":
      return (
        <BlockForm
          key={sheet.block.id}
          page={page}
          type={sheet.block.type}
          values={kindOf(sheet.block.type).values(sheet.block.config)}
          block={sheet.block}
          onSave={(filled) => {
            close();
            edits.change(sheet.block, filled);
          }}
          onDelete={() => {
            close();
            offerUndo(edits.remove([sheet.block.id]));
          }}
          onClose={close}
        />
      );
    case "profile":
      return (
        <ProfileForm
          page={page}
          onSave={(changes) => {
            close();
            edits.changeProfile(changes);
          }}
          onClose={close}
        />
      );
    case "rowMenu":
      return <RowMenu page={page} block={sheet.block} editor={editor} />;
    case "move":
      return <MoveSheet page={page} ids={sheet.ids} editor={editor} />;
    case "listMenu":
      return <ListMenu page={page} editor={editor} />;
    case "unsaved":
      return <UnsavedSheet page={page} onClose={close} />;
    default:
      return <AddingSheet step={sheet} page={page} editor={editor} />;
  }
}
