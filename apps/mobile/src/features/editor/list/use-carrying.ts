import { sameGap } from "@fingerpost/rules/ordering";
import type { Block } from "@fingerpost/rules/page";
import { haptics } from "@fingerpost/ui";
import { useLayoutEffect, useMemo, useRef, useState } from "react";

export interface Carried {
  block: Block;
  /** The block and those selected with it, which leave the list while it is held. */
  ids: string[];
  /** The rows as they stood at the lift, so that no change from elsewhere disturbs the drag. */
  rows: Block[];
  from: number;
  /** False from the drop until the card has settled into its place. */
  isHeld: boolean;
}

export interface Carrying {
  rows: Block[];
  carried: Carried | null;
  lift(index: number): void;
  /** Null when the system took the touch away. */
  drop(gap: number | null): void;
  land(): void;
}

interface Options {
  blocks: Block[];
  selected: ReadonlySet<string> | null;
  onDrop(ids: string[], index: number): void;
}

/** React's half of a drag: it hears of the lift and the drop, and of nothing between. */
export function useCarrying(options: Options): Carrying {
  const [carried, setCarried] = useState<Carried | null>(null);
  // A quick drag can end before React has drawn its lift.
  const held = useRef<Carried | null>(null);
  const latest = useRef(options);
  useLayoutEffect(() => {
    latest.current = options;
  });

  const steps = useMemo(
    () => ({
      lift(index: number): void {
        const { blocks, selected } = latest.current;
        const block = blocks[index];
        if (!block) return;
        const together = selected?.has(block.id) ? selected : new Set([block.id]);
        const rows = blocks.filter((other) => other === block || !together.has(other.id));
        held.current = { block, ids: [...together], rows, from: rows.indexOf(block), isHeld: true };
        setCarried(held.current);
        haptics.lift();
      },
      drop(gap: number | null): void {
        if (!held.current) return;
        const { rows, ids } = held.current;
        setCarried({ ...held.current, isHeld: false });
        held.current = null;
        if (gap === null) return;
        haptics.drop();
        latest.current.onDrop(ids, sameGap(rows, latest.current.blocks, ids, gap));
      },
      land: (): void => setCarried(held.current),
    }),
    [],
  );

  return { ...steps, carried, rows: carried?.isHeld ? carried.rows : options.blocks };
}
