/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { clsx } from "clsx";
import type { ComponentChildren, VNode } from "preact";

interface NoticeProps {
  tone: "error" | "success" | "info";
  /** An empty notice takes no room, and is read out when a script fills it. */
  children?: ComponentChildren;
}

export function Notice({ tone, children }: NoticeProps): VNode {
  return (
    <p class={clsx("notice", tone)} role={tone === "error" ? "alert" : "status"} dir="auto">
      {children}
    </p>
  );
}
