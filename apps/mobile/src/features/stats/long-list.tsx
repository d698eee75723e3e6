import { Button } from "@fingerpost/ui";
import { type ReactNode, useState } from "react";

const MORE_AT_A_TIME = 100;
/** Fewer than this take less room than the button that would hide them. */
const FEWEST_HIDDEN = 3;

interface Props<Item> {
  items: readonly Item[];
  first: number;
  children(item: Item): ReactNode;
}

/** Shows the first few of a list, and more on request. */
export function LongList<Item>({ items, first, children }: Props<Item>): ReactNode {
  const [wanted, setWanted] = useState(first);
  const shown = items.length - wanted < FEWEST_HIDDEN ? items.length : wanted;
  const more = Math.min(items.length - shown, MORE_AT_A_TIME);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {more > 0 && (
        <Button
          variant="quiet"
          size="sm"
          label={`Show ${more} more`}
          onPress={() => setWanted(shown + MORE_AT_A_TIME)}
        />
      )}
    </>
  );
}
