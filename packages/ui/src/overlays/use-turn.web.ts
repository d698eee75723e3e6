import { useEffect, useReducer } from "react";

/**
 * Whether a layer may show yet. It waits for one that is closing to give the focus back, and gives
 * it back to the same control in its turn.
 */
export function useTurn(): boolean {
  const [hasTurn, takeTurn] = useReducer(() => true, false);
  useEffect(() => {
    const opener = document.activeElement;
    takeTurn();
    return () => {
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, []);
  return hasTurn;
}
