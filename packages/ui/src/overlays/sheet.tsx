import { createContext, use, useLayoutEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useIsWide } from "../platform/use-is-wide";
import { PREVIEW_WIDTH_PT } from "../theme/tokens";
import { confirm } from "./confirm";
import { SheetOverlayHost } from "./host";
import { Layer } from "./layer";
import { type PanelProps, SheetPanel } from "./sheet-panel";
import { useLeaveGuard } from "./use-leave-guard";

type SeriesProps = {
  /** On wide screens, leaves the preview's column undimmed. */
  besidePreview?: boolean;
  children: ReactNode;
};

type StepProps = PanelProps & {
  /** Asks before closing or going back. */
  unsaved?: boolean;
};

/** Tells a series what its present sheet is called, and how to close it. */
type Present = (title: string, close: () => void) => void;

const DISCARD = {
  title: "Discard your changes?",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  danger: true,
};

const BesidePreview = createContext(false);
const Series = createContext<Present | null>(null);

/** One layer for sheets that follow each other. With one each, iOS would show nothing in between. */
export function SheetSeries({ besidePreview, children }: SeriesProps): ReactNode {
  const isWide = useIsWide();
  const sparesPreview = use(BesidePreview) || !!besidePreview;
  const [label, setLabel] = useState("");
  const closePresent = useRef(() => {});
  const [present] = useState<Present>(() => (title: string, close: () => void) => {
    setLabel(title);
    closePresent.current = close;
  });

  return (
    <Layer
      label={label}
      onRequestClose={() => closePresent.current()}
      style={isWide && sparesPreview && styles.besidePreview}
    >
      <BesidePreview value={sparesPreview}>
        <Series value={present}>{children}</Series>
      </BesidePreview>
      <SheetOverlayHost />
    </Layer>
  );
}

function Step({ unsaved, onRequestClose, onBack, ...panel }: StepProps): ReactNode {
  const present = use(Series);
  const guarded = (leave: () => void): (() => void) =>
    unsaved ? () => void confirm(DISCARD).then((agreed) => agreed && leave()) : leave;
  const close = guarded(onRequestClose);
  useLeaveGuard(!!unsaved, close);
  useLayoutEffect(() => present?.(panel.title, close));

  return (
    <Series value={null}>
      <SheetPanel {...panel} onRequestClose={close} onBack={onBack && guarded(onBack)} />
    </Series>
  );
}

/**
 * Rises from the bottom on phones and floats on wide screens, and stays until `open` turns false.
 * Nest one to open it over another.
 */
export function Sheet({
  open,
  besidePreview,
  ...step
}: StepProps & SeriesProps & { open: boolean }): ReactNode {
  const isInSeries = use(Series) !== null;
  if (!open) return null;
  const sheet = <Step {...step} />;
  return isInSeries ? sheet : <SheetSeries besidePreview={besidePreview}>{sheet}</SheetSeries>;
}

const styles = StyleSheet.create({ besidePreview: { marginRight: PREVIEW_WIDTH_PT } });
