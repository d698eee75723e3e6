import type { IconName } from "@fingerpost/ui";

/** A page's tabs, by the names of their route files. */
export const TABS: { route: string; label: string; icon: IconName; hasPreview?: true }[] = [
  { route: "index", label: "Editor", icon: "rows-3", hasPreview: true },
  { route: "design", label: "Design", icon: "palette", hasPreview: true },
  { route: "stats", label: "Stats", icon: "chart-column" },
  { route: "contacts", label: "Contacts", icon: "inbox" },
  { route: "settings", label: "Settings", icon: "settings-2" },
];
