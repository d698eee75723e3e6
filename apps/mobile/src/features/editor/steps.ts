import type { Destination } from "@fingerpost/rules/ordering";
import type { IconName } from "@fingerpost/ui";

export type Step = Exclude<Destination, number>;

/** The moves that need no drag, as menus, keys and screen readers offer them. */
export const STEPS: { to: Step; name: string; label: string; icon: IconName; key: string }[] = [
  { to: "top", name: "Top", label: "Move to top", icon: "arrow-up-to-line", key: "Home" },
  { to: "up", name: "Up", label: "Move up", icon: "arrow-up", key: "ArrowUp" },
  { to: "down", name: "Down", label: "Move down", icon: "arrow-down", key: "ArrowDown" },
  { to: "bottom", name: "Bottom", label: "Move to bottom", icon: "arrow-down-to-line", key: "End" },
];
