import type { RefObject } from "react";
import type { View } from "react-native";

import type { RowActions } from "./row-actions";
import type { Carrying } from "./use-carrying";

export type ListState = Pick<Carrying, "rows" | "carried"> & { actions: RowActions };

/**
 * Gives what to call whenever the list has drawn. Phones need nothing: a gesture there keeps its
 * touch, focus follows what is on screen, and keyboards reach the moves through the row's actions.
 */
export function useBrowserList(
  _container: RefObject<View | null>,
  _state: ListState,
): (() => void) | undefined {
  return undefined;
}
