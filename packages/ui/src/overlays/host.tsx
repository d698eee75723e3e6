import { useEffect, useId, type ReactNode } from "react";
import { ConfirmDialog } from "./confirm";
import { useOverlays } from "./store";
import { dismissToast, ToastHost } from "./toast";

/** Draws toasts and questions while its sheet, or with none the app itself, is on top. */
export function OverlayHost({ sheetId }: { sheetId?: string }): ReactNode {
  const isOnTop = useOverlays(({ sheets }) => sheets.at(-1) === sheetId);
  if (!isOnTop) return null;
  return (
    <>
      <ToastHost position={sheetId ? "top" : "bottom"} />
      <ConfirmDialog />
    </>
  );
}

export function SheetOverlayHost(): ReactNode {
  const sheetId = useId();
  useEffect(() => {
    // It would cover the sheet's title, and its moment has passed.
    dismissToast();
    useOverlays.setState(({ sheets }) => ({ sheets: [...sheets, sheetId] }));
    return () =>
      useOverlays.setState(({ sheets }) => ({ sheets: sheets.filter((id) => id !== sheetId) }));
  }, [sheetId]);
  return <OverlayHost sheetId={sheetId} />;
}
