import type { Api } from "@fingerpost/contract/client";
import type { TimedEdit } from "@fingerpost/rules/edits";

export function sendEdit(
  api: Api,
  id: string,
  { edit, at }: TimedEdit,
  signal?: AbortSignal,
): Promise<unknown> {
  const updatedAt = new Date(at).toISOString();
  switch (edit.kind) {
    case "addBlock":
      return api.addBlock({ params: { id }, body: { ...edit.block, updatedAt }, signal });
    case "changeBlock": {
      const params = { id, blockId: edit.blockId };
      return api.changeBlock({ params, body: { ...edit.changes, updatedAt }, signal });
    }
    case "restoreBlock": {
      const params = { id, blockId: edit.block.id };
      return api.changeBlock({ params, body: { deleted: false, updatedAt }, signal });
    }
    case "moveBlocks":
      return api.moveBlocks({ params: { id }, body: { ...edit.move, updatedAt }, signal });
    case "changePage":
      return api.changePage({ params: { id }, body: { ...edit.changes, updatedAt }, signal });
  }
}
