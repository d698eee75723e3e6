import type { BlockType } from "@fingerpost/rules/block-types";
import {
  blocksOfRows,
  foldedList,
  pastFolds,
  type Tucked,
  withFolded,
  withUnfolded,
} from "@fingerpost/rules/folding";
import type { Block } from "@fingerpost/rules/page";
import { type RefObject, useMemo, useState } from "react";
import { createStore, type StoreApi, useStore } from "zustand";

import type { PageSync } from "../../lib/edits/page-sync";
import { usePageSync } from "../../lib/edits/use-page";
import { useUser } from "../../lib/session";
import { showError } from "../../lib/show-error";
import { kindOf } from "../block-form/block-kinds";
import { BlockEdits } from "./block-edits";
import type { BlockListHandle, Editor, EditorSheet, Listed } from "./editor";
import { refusalToAdd } from "./room";
import { matching } from "./search";

interface EditorState {
  sheet: EditorSheet | null;
  selected: ReadonlySet<string> | null;
  query: string | null;
  tucked: Tucked;
  keptPaste: string | null;
}

const UNFOLDED: Tucked = new Map();
const AT_REST = { sheet: null, selected: null, query: null, tucked: UNFOLDED, keptPaste: null };

/** A search looks inside folded sections too. */
export function listOf(
  blocks: Block[],
  { query, tucked }: Pick<EditorState, "query" | "tucked">,
): Listed {
  const found = matching(blocks, query ?? "");
  const isFiltered = found !== blocks;
  return { ...foldedList(found, isFiltered ? UNFOLDED : tucked), isFiltered };
}

function createEditor(
  sync: PageSync,
  userId: string,
  list: RefObject<BlockListHandle | null>,
  { getState, setState }: StoreApi<EditorState>,
): Editor {
  const edits = new BlockEdits(sync);
  const open = (sheet: EditorSheet | null): void => setState({ sheet });
  const selectedIds = (): string[] => [...(getState().selected ?? [])];
  const listed = (): Listed => listOf(edits.blocks, getState());
  const foldedSections = (): Listed["under"] => foldedList(edits.blocks, getState().tucked).under;

  function unfold(headingIds: string[]): void {
    if (headingIds.length > 0) setState({ tucked: withUnfolded(getState().tucked, headingIds) });
  }

  /** A folded section is selected whole or not at all, as its heading is. */
  function fold(headingIds: string[]): void {
    const tucked = withFolded(getState().tucked, edits.blocks, headingIds);
    const { selected } = getState();
    const after = foldedList(edits.blocks, tucked);
    const rowIds = after.rows.map(({ id }) => id).filter((id) => selected?.has(id));
    setState({ tucked, selected: selected && new Set(blocksOfRows(after, rowIds)) });
  }

  /** A search can select part of a folded section, which then opens. */
  function select(ids: readonly string[] | null): void {
    const selected = ids && new Set(ids);
    setState({ selected });
    for (const [heading, under] of foldedSections()) {
      if (under.some((id) => selected?.has(id) !== selected?.has(heading))) unfold([heading]);
    }
  }

  function hasRoomFor(type?: BlockType): boolean {
    const { page } = sync.store.getState();
    const refusal = page && refusalToAdd(page, userId, type);
    if (!refusal) return true;
    open(null);
    showError(refusal);
    return false;
  }

  return {
    edits,
    open,
    close: () => open(null),
    select,
    toggleSelected(rowId) {
      const [before, ids] = [selectedIds(), blocksOfRows(listed(), [rowId])];
      select(
        before.includes(rowId) ? before.filter((id) => !ids.includes(id)) : [...before, ...ids],
      );
    },
    selectThrough(rowId) {
      const rowIds = listed().rows.map(({ id }) => id);
      const from =
        selectedIds()
          .filter((id) => rowIds.includes(id))
          .at(-1) ?? rowId;
      const ends = [rowIds.indexOf(from), rowIds.indexOf(rowId)];
      const between = rowIds.slice(Math.min(...ends), Math.max(...ends) + 1);
      select([...selectedIds(), ...blocksOfRows(listed(), between)]);
    },
    listed,
    setFolded: (headingIds, isFolded) => (isFolded ? fold(headingIds) : unfold(headingIds)),
    move(ids, to) {
      // A section that an earlier move opened must not close again under the owner's hand.
      const folded = foldedSections();
      unfold([...new Set(getState().tucked.values())].filter((heading) => !folded.has(heading)));
      return edits.move(ids, pastFolds(listed(), edits.blocks, ids, to));
    },
    search: (query) => setState({ query }),
    reveal(id) {
      if (!id) return;
      const heading = getState().tucked.get(id);
      if (heading) unfold([heading]);
      // By the next frame the list holds the edit that was just made.
      requestAnimationFrame(() => list.current?.reveal(id));
    },
    hasRoomFor,
    startAdding(spot, type) {
      const { page } = sync.store.getState();
      if (!page || !hasRoomFor(type)) return;
      if (!type) return open({ name: "picker", spot });
      const { start } = kindOf(type);
      if (Array.isArray(start)) open({ name: "presets", spot, type, presets: start });
      else open({ name: "newBlock", spot, type, values: start(page) });
    },
    startPasting(spot, pasted) {
      if (hasRoomFor()) open({ name: "linkList", spot, pasted });
    },
    keepPaste: (keptPaste) => setState({ keptPaste }),
  };
}

export function useEditor(
  pageId: string,
  list: RefObject<BlockListHandle | null>,
): EditorState & { editor: Editor } {
  const sync = usePageSync(pageId);
  const userId = useUser().id;
  const [store] = useState(() => createStore<EditorState>(() => AT_REST));
  const editor = useMemo(
    () => createEditor(sync, userId, list, store),
    [sync, userId, list, store],
  );
  return { ...useStore(store), editor };
}
