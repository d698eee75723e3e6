import type { BlockType } from "@fingerpost/rules/block-types";
import type { Block } from "@fingerpost/rules/page";
import { type RefObject, useMemo, useState } from "react";
import type { FieldValues } from "react-hook-form";

import { usePageSync } from "../../lib/edits/use-page";
import { useUser } from "../../lib/session";
import { showError } from "../../lib/show-error";
import type { Preset } from "../block-form/block-kind";
import { kindOf } from "../block-form/block-kinds";
import { BlockEdits, type Spot } from "./block-edits";
import { refusalToAdd } from "./room";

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
  toggleSelected(id: string): void;
  /** Null ends searching. */
  search(query: string | null): void;
  reveal(id: string | undefined): void;
  /** Says why not, when there is no room. */
  hasRoomFor(type?: BlockType): boolean;
  /** Opens the picker, or with a type its form. */
  startAdding(spot: Spot, type?: BlockType): void;
  startPasting(spot: Spot, pasted: string): void;
}

interface EditorState {
  sheet: EditorSheet | null;
  selected: ReadonlySet<string> | null;
  query: string | null;
}

function toggled(ids: ReadonlySet<string> | null, id: string): ReadonlySet<string> {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}

export function useEditor(
  pageId: string,
  list: RefObject<BlockListHandle | null>,
): EditorState & { editor: Editor } {
  const sync = usePageSync(pageId);
  const userId = useUser().id;
  const [sheet, setSheet] = useState<EditorState["sheet"]>(null);
  const [selected, setSelected] = useState<EditorState["selected"]>(null);
  const [query, setQuery] = useState<EditorState["query"]>(null);

  const editor = useMemo((): Editor => {
    function hasRoomFor(type?: BlockType): boolean {
      const { page } = sync.store.getState();
      const refusal = page && refusalToAdd(page, userId, type);
      if (!refusal) return true;
      setSheet(null);
      showError(refusal);
      return false;
    }

    function startAdding(spot: Spot, type?: BlockType): void {
      const { page } = sync.store.getState();
      if (!page || !hasRoomFor(type)) return;
      if (!type) return setSheet({ name: "picker", spot });
      const { start } = kindOf(type);
      if (Array.isArray(start)) setSheet({ name: "presets", spot, type, presets: start });
      else setSheet({ name: "newBlock", spot, type, values: start(page) });
    }

    return {
      edits: new BlockEdits(sync),
      open: setSheet,
      close: () => setSheet(null),
      select: (ids) => setSelected(ids && new Set(ids)),
      toggleSelected: (id) => setSelected((ids) => toggled(ids, id)),
      search: setQuery,
      // By the next frame the list holds the edit that was just made.
      reveal: (id) => void requestAnimationFrame(() => id && list.current?.reveal(id)),
      hasRoomFor,
      startAdding,
      startPasting(spot, pasted) {
        if (hasRoomFor()) setSheet({ name: "linkList", spot, pasted });
      },
    };
  }, [list, sync, userId]);

  return { editor, sheet, selected, query };
}
