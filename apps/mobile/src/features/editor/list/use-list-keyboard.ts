import type { RefObject } from "react";
import type { View } from "react-native";

import type { RowActions } from "./row-actions";
import type { Carrying } from "./use-carrying";

export type ListKeyboardOptions = Pick<Carrying, "rows" | "carried"> & {
  container: RefObject<View | null>;
  actions: RowActions;
};

/**
 * Gives what to call whenever the list has drawn. Phones need nothing: they order focus by what is
 * on screen, and their keyboards reach the moves through the row's actions.
 */
export function useListKeyboard(_options: ListKeyboardOptions): (() => void) | undefined {
  return undefined;
}
