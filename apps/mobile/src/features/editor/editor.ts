import type { BlockType } from "@fingerpost/rules/block-types";
import type { FoldedList } from "@fingerpost/rules/folding";
import type { Destination } from "@fingerpost/rules/ordering";
import type { Block } from "@fingerpost/rules/page";
import type { FieldValues } from "react-hook-form";

import type { Preset } from "../block-form/block-kind";
import type { BlockEdits, Done, Spot } from "./block-edits";

export type AddingStep =
  | { name: "picker"; spot: Spot }
  | { name: "presets"; spot: Spot; type: BlockType; presets: Preset<FieldValues>[] }
  | { name: "newBlock"; spot: Spot; type: BlockType; values: FieldValues }
  | { name: "linkList"; spot: Spot; pasted: string };

export type EditorSheet =
  | AddingStep
  | { name: "block" | "rowMenu"; block: Block }
  | { name: "move"; ids: string[] }
  | { name: "profile" | "listMenu" | "unsaved" };

/** The rows of the list, which a search filters. */
export type Listed = FoldedList<Block> & { isFiltered: boolean };

export interface BlockListHandle {
  /** Scrolls no further than it takes to show that row. */
  reveal(id: string): void;
}

/** What the Editor's parts can do. It lasts as long as the screen. */
export interface Editor {
  edits: BlockEdits;
  open(sheet: EditorSheet): void;
  close(): void;
  /** Null ends selecting. */
  select(ids: readonly string[] | null): void;
  toggleSelected(rowId: string): void;
  /** Selects every row from the last one selected to this one. */
  selectThrough(rowId: string): void;
  /** The rows as they stand now. */
  listed(): Listed;
  setFolded(headingIds: string[], isFolded: boolean): void;
  /** Steps over folded sections. Null when the blocks are there already. */
  move(ids: readonly string[], to: Destination): Done | null;
  /** Null ends searching. */
  search(query: string | null): void;
  reveal(id: string | undefined): void;
  /** Says why not, when there is no room. */
  hasRoomFor(type?: BlockType): boolean;
  /** Opens the picker, or with a type its form. */
  startAdding(spot: Spot, type?: BlockType): void;
  startPasting(spot: Spot, pasted: string): void;
  /** Keeps a pasted list that didn't all fit, to offer it again. Null lets it go. */
  keepPaste(text: string | null): void;
}
