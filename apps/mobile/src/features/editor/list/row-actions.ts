import { sectionOf } from "@fingerpost/rules/ordering";

import { offerUndo, speak } from "../feedback";
import type { Step } from "../steps";
import type { Editor } from "../use-editor";

/** What can be asked of a row. One lasting object serves them all, so rows are seldom redrawn. */
export interface RowActions {
  edit(id: string): void;
  openMenu(id: string): void;
  openMove(id: string): void;
  toggleSelected(id: string): void;
  setHidden(id: string, hidden: boolean): void;
  remove(id: string): void;
  /** A move by key or by screen reader, which the list follows. */
  step(id: string, to: Step, options?: { withSection: boolean }): void;
  drop(ids: string[], index: number): void;
}

export function rowActionsOf({ edits, open, reveal, toggleSelected }: Editor): RowActions {
  return {
    edit: (id) => edits.find([id]).forEach((block) => open({ name: "block", block })),
    openMenu: (id) => edits.find([id]).forEach((block) => open({ name: "rowMenu", block })),
    openMove: (id) => open({ name: "move", ids: [id] }),
    toggleSelected,
    setHidden: (id, hidden) => void edits.setHidden([id], hidden),
    remove: (id) => offerUndo(edits.remove([id])),
    step(id, to, options) {
      speak(edits.move(options?.withSection ? sectionOf(edits.blocks, id) : [id], to));
      reveal(id);
    },
    drop: (ids, index) => speak(edits.move(ids, index)),
  };
}
