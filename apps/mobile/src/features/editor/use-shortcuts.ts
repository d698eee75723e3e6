export interface Shortcuts {
  undo(): void;
  redo(): void;
  search(): void;
  escape(): void;
  paste(text: string): void;
}

/** Phones have no keys to listen to outside a text field. */
export function useShortcuts(_shortcuts: Shortcuts | null): void {}
