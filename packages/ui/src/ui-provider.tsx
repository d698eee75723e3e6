import { useEffect, type ReactNode } from "react";
import { OverlayHost } from "./overlays/host";
import { ThemeContext, useSystemTheme } from "./theme/theme";
import { useTypeface } from "./theme/typeface";

type UiProviderProps = {
  children: ReactNode;
  /** Called once the typeface is in, which is when a splash screen may go. */
  onReady?: () => void;
};

export function UiProvider({ children, onReady }: UiProviderProps): ReactNode {
  const theme = useSystemTheme();
  const ready = useTypeface();

  useEffect(() => {
    if (ready) onReady?.();
  }, [ready, onReady]);

  if (!ready) return null;
  return (
    <ThemeContext value={theme}>
      {children}
      <OverlayHost />
    </ThemeContext>
  );
}
