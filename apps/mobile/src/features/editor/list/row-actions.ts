import { blocksOfRows, indexOnPage } from "@fingerpost/rules/folding";
import { sectionOf } from "@fingerpost/rules/sections";

import type { Editor } from "../editor";
import { offerUndo, speak } from "../feedback";
import type { Step } from "../steps";

/**
 * What can be asked of a row, which for a folded heading stands for its section. One lasting object
 * serves them all, so rows are seldom redrawn.
 */
export interface RowActions {
  edit(id: string): void;
  openMenu(id: string): void;
  openMove(id: string): void;
  toggleSelected(id: string): void;
  selectThrough(id: string): void;
  setFolded(id: string, isFolded: boolean): void;
  setHidden(id: string, hidden: boolean): void;
  remove(id: string): void;
  /** A move by key or by screen reader, which the list follows. */
  step(id: string, to: Step, options?: { withSection: boolean }): void;
  drop(ids: string[], rowsAbove: number): void;
}

export function rowActionsOf(editor: Editor): RowActions {
  const { edits, open, listed, toggleSelected, selectThrough } = editor;
  const blocksOf = (...rowIds: string[]): string[] => blocksOfRows(listed(), rowIds);
  return {
    edit: (id) => edits.find([id]).forEach((block) => open({ name: "block", block })),
    openMenu: (id) => edits.find([id]).forEach((block) => open({ name: "rowMenu", block })),
    openMove: (id) => open({ name: "move", ids: blocksOf(id) }),
    toggleSelected,
    selectThrough,
    setFolded: (id, isFolded) => editor.setFolded([id], isFolded),
    setHidden: (id, hidden) => void edits.setHidden([id], hidden),
    remove: (id) => offerUndo(edits.remove(blocksOf(id))),
    step(id, to, options) {
      speak(editor.move(options?.withSection ? sectionOf(edits.blocks, id) : blocksOf(id), to));
      editor.reveal(id);
    },
    drop(rowIds, rowsAbove) {
      const ids = blocksOf(...rowIds);
      speak(editor.move(ids, indexOnPage(listed(), ids, rowsAbove)));
    },
  };
}
