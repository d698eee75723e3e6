import type { Block, BlockChanges, NewBlock, Page, PageChanges } from "./page";
import { byPlace, type Placed, setApart } from "./places";
import { isNewer, latestStamp, type Stamped, winningChanges } from "./stamps";

/** New places from a drag, or an order in which to deal out the listed blocks' present places. */
export type Move = { places: Record<string, string> } | { order: string[] };

export type Edit =
  | { kind: "addBlock"; block: NewBlock & Placed }
  | { kind: "changeBlock"; blockId: string; changes: BlockChanges }
  // Carries the block, since a page's copy holds no deleted ones to bring back.
  | { kind: "restoreBlock"; block: Block }
  | { kind: "moveBlocks"; move: Move }
  | { kind: "changePage"; changes: PageChanges };

/** The blocks that an edit names. */
export function blockIdsOf(edit: Edit): string[] {
  switch (edit.kind) {
    case "addBlock":
    case "restoreBlock":
      return [edit.block.id];
    case "changeBlock":
      return [edit.blockId];
    case "moveBlocks":
      return "order" in edit.move ? edit.move.order : Object.keys(edit.move.places);
    case "changePage":
      return [];
  }
}

function restamped<Record extends Stamped>(record: Record, values: object, earned: object): Record {
  if (Object.keys(earned).length === 0) return record;
  const stamps = { ...record.stamps, ...earned };
  const updatedAt = new Date(latestStamp([{ stamps }])).toISOString();
  return { ...record, ...values, stamps, updatedAt };
}

export function createdBlock(pageId: string, block: NewBlock & Placed, at: number): Block {
  return {
    ...block,
    pageId,
    position: 0,
    hidden: block.hidden ?? false,
    deleted: false,
    showFrom: block.showFrom ?? null,
    showUntil: block.showUntil ?? null,
    stamps: { created: at },
    updatedAt: new Date(at).toISOString(),
  };
}

/** The block with the changes that win, or the same object when none does. */
export function changedBlock(block: Block, changes: BlockChanges, at: number): Block {
  const { config: configChanges = {}, ...fieldChanges } = changes;
  const fields = winningChanges(block, fieldChanges, at);
  const config = winningChanges(block, configChanges, at, "config.");
  return restamped(
    block,
    { ...fields.values, config: { ...block.config, ...config.values } },
    { ...fields.stamps, ...config.stamps },
  );
}

/** The page with the changes that win, or the same object when none does. */
export function changedPage<Fields extends Pick<Page, "stamps" | "checklist">>(
  page: Fields,
  changes: PageChanges,
  at: number,
): Fields {
  const { values, stamps } = winningChanges(page, changes, at);
  const checklist = values.avatarUrl ? { ...page.checklist, photo: true } : page.checklist;
  return restamped(page, { ...values, checklist }, stamps);
}

type Movable = Placed & Stamped & { deleted: boolean };

function dealtPlaces(blocks: readonly Movable[], order: string[]): Record<string, string> {
  const present = new Map(
    blocks.filter((block) => !block.deleted).map((block) => [block.id, block]),
  );
  const listed = [...new Set(order)].flatMap((id) => present.get(id) ?? []);
  const places = setApart(listed.map((block) => block.place).sort(), blocks);
  return Object.fromEntries(places.map((place, index) => [listed[index]?.id, place]));
}

/** Only the blocks that the move reaches, each with its new place. */
export function movedBlocks<Row extends Movable>(
  blocks: readonly Row[],
  move: Move,
  at: number,
): Row[] {
  const free = blocks.filter((block) => isNewer(at, block, "place"));
  const places = "order" in move ? dealtPlaces(free, move.order) : move.places;
  return free.flatMap((block) => {
    const place = places[block.id];
    return place === undefined ? [] : restamped(block, { place }, { place: at });
  });
}

/** The blocks that are not deleted, in page order, with `changed` in place of their old selves. */
export function inOrder<Row extends Placed & { deleted: boolean }>(
  blocks: readonly Row[],
  changed: readonly Row[] = [],
): Row[] {
  const byId = new Map([...blocks, ...changed].map((block) => [block.id, block]));
  return [...byId.values()].filter((block) => !block.deleted).sort(byPlace);
}

function positioned(blocks: readonly Block[]): Block[] {
  return inOrder(blocks).map((block, position) =>
    block.position === position ? block : { ...block, position },
  );
}

function editedBlocks(
  pageId: string,
  blocks: Map<string, Block>,
  edit: Exclude<Edit, { kind: "changePage" }>,
  at: number,
): Block[] {
  switch (edit.kind) {
    case "addBlock":
      return blocks.has(edit.block.id) ? [] : [createdBlock(pageId, edit.block, at)];
    case "changeBlock": {
      const block = blocks.get(edit.blockId);
      return block ? [changedBlock(block, edit.changes, at)] : [];
    }
    case "restoreBlock":
      return [changedBlock(blocks.get(edit.block.id) ?? edit.block, { deleted: false }, at)];
    case "moveBlocks":
      return movedBlocks([...blocks.values()], edit.move, at);
  }
}

export interface TimedEdit {
  edit: Edit;
  /** Milliseconds by the server's clock. */
  at: number;
}

/**
 * The page after the edits, and the blocks that they left deleted. The server loads only the rows
 * that an edit reaches, so it calls this function's parts.
 */
export function applyEdits(
  page: Page,
  edits: readonly TimedEdit[],
): { page: Page; deleted: Block[] } {
  const byId = new Map(page.blocks.map((block) => [block.id, block]));
  let fields = page;
  for (const { edit, at } of edits) {
    if (edit.kind === "changePage") fields = changedPage(fields, edit.changes, at);
    else for (const block of editedBlocks(page.id, byId, edit, at)) byId.set(block.id, block);
  }
  const blocks = [...byId.values()];
  const hasFirstBlock = blocks.length > 0 && !fields.checklist.block;
  const checklist = hasFirstBlock ? { ...fields.checklist, block: true } : fields.checklist;
  return {
    page: { ...fields, checklist, blocks: positioned(blocks) },
    deleted: blocks.filter((block) => block.deleted),
  };
}
