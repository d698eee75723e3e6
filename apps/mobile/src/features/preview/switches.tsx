import { Segmented } from "@fingerpost/ui";
import type { ReactNode } from "react";

import type { PreviewView } from "./use-preview-view";

const LAYERS = [
  { value: "page", label: "Page" },
  { value: "stats", label: "Stats" },
] as const;

const WIDTHS = [
  { value: "phone", label: "Phone", icon: "smartphone" },
  { value: "desktop", label: "Desktop", icon: "monitor" },
] as const;

export function LayerSwitch({ view }: { view: PreviewView }): ReactNode {
  return (
    <Segmented
      compact
      label="Preview shows"
      options={LAYERS}
      value={view.layer}
      onChange={(layer) => view.choose({ layer })}
    />
  );
}

export function WidthSwitch({ view }: { view: PreviewView }): ReactNode {
  return (
    <Segmented
      iconsOnly
      label="Preview width"
      options={WIDTHS}
      value={view.width}
      onChange={(width) => view.choose({ width })}
    />
  );
}
