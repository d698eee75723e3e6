import type { Edit } from "@fingerpost/rules/edits";
import { type Destination, planMove } from "@fingerpost/rules/ordering";
import type { Block, BlockChanges, NewBlock, PageChanges } from "@fingerpost/rules/page";
import { placesAt } from "@fingerpost/rules/places";
import { randomUUID } from "expo-crypto";

import type { PageSync } from "../../lib/edits/page-sync";
import type { FilledBlock } from "../block-form/block-form";
import { changedConfig, changedKeys } from "../block-form/form-values";
import { scheduleOf } from "../block-form/schedule-fields";
import { nameOf } from "./wording";

/** Where new blocks go. A row is named, not numbered, since the page may change under a form. */
export type Spot = "top" | "end" | { below: Block };

export function indexOfSpot(blocks: readonly Block[], spot: Spot): number {
  if (spot === "top") return 0;
  if (spot === "end") return blocks.length;
  const { place } = blocks.find(({ id }) => id === spot.below.id) ?? spot.below;
  return blocks.filter((block) => block.place <= place).length;
}

/** What was done in words, and how to take it back. */
export interface Done {
  message: string;
  undo(): void;
}

/** Turns what the owner asks for into edits of the page as it is at that moment. */
export class BlockEdits {
  private readonly sync: PageSync;

  constructor(sync: PageSync) {
    this.sync = sync;
  }

  get blocks(): Block[] {
    return this.sync.store.getState().page?.blocks ?? [];
  }

  find(ids: readonly string[]): Block[] {
    const wanted = new Set(ids);
    return this.blocks.filter((block) => wanted.has(block.id));
  }

  /** Gives the new blocks' ids. */
  add(contents: readonly NewBlock[], spot: Spot): string[] {
    const added = contents.map((content) => ({ ...content, id: randomUUID() }));
    const ids = added.map(({ id }) => id);
    const places = placesAt(this.blocks, ids, indexOfSpot(this.blocks, spot));
    const edits = added.map((block): Edit => {
      const place = places[block.id] ?? "";
      delete places[block.id];
      return { kind: "addBlock", block: { ...block, place } };
    });
    // What is left are neighbours that had to make room.
    if (Object.keys(places).length > 0) edits.unshift({ kind: "moveBlocks", move: { places } });
    this.sync.edit(edits);
    return ids;
  }

  duplicate(block: Block, spot: Spot): string[] {
    const { type, config, hidden } = block;
    return this.add([{ type, config, hidden, ...scheduleOf(block) } as NewBlock], spot);
  }

  /** `opened` is the block as its form first showed it. */
  change(opened: Block, filled: FilledBlock): void {
    const changes: BlockChanges = changedKeys(scheduleOf(opened), scheduleOf(filled));
    const config = changedConfig(opened.config, filled.config);
    if (Object.keys(config).length > 0) changes.config = config;

    const edits: Edit[] = [];
    if (this.find([opened.id]).length === 0) edits.push({ kind: "restoreBlock", block: opened });
    if (Object.keys(changes).length > 0) {
      edits.push({ kind: "changeBlock", blockId: opened.id, changes });
    }
    if (edits.length > 0) this.sync.edit(edits);
  }

  changeProfile(changes: PageChanges): void {
    if (Object.keys(changes).length > 0) this.sync.edit({ kind: "changePage", changes });
  }

  /** Null when the blocks are there already. */
  move(ids: readonly string[], to: Destination): Done | null {
    const move = planMove(this.blocks, ids, to);
    if (!move) return null;
    return {
      message: `Moved ${nameOf(this.find(ids))} to position ${move.index + 1} of ${this.blocks.length}`,
      undo: this.sync.edit({ kind: "moveBlocks", move: { places: move.places } }),
    };
  }

  /** Deals these blocks' places out again in this order, and leaves the others be. */
  deal(order: string[]): Done["undo"] {
    return this.sync.edit({ kind: "moveBlocks", move: { order } });
  }

  setHidden(ids: readonly string[], hidden: boolean): Done | null {
    const blocks = this.find(ids).filter((block) => block.hidden !== hidden);
    return this.changeEach(blocks, { hidden }, hidden ? "Hid" : "Showing");
  }

  remove(ids: readonly string[]): Done | null {
    const blocks = this.find(ids);
    const done = this.changeEach(blocks, { deleted: true }, "Deleted");
    if (!done || !blocks.some(({ type }) => type === "booking")) return done;
    return { ...done, message: `${done.message}. Bookings already made still stand.` };
  }

  private changeEach(blocks: Block[], changes: BlockChanges, verb: string): Done | null {
    if (blocks.length === 0) return null;
    return {
      message: `${verb} ${nameOf(blocks)}`,
      undo: this.sync.edit(blocks.map(({ id }) => ({ kind: "changeBlock", blockId: id, changes }))),
    };
  }
}
