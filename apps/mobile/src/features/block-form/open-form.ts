import type { Action } from "@fingerpost/ui";
import { type Href, router } from "expo-router";
import { createContext } from "react";

import { useProvided } from "../../lib/provided";

interface OpenForm {
  isDirty: boolean;
  /** Runs `then` only if the form passes and is saved. */
  save(then?: () => void): void;
  close(): void;
}

export const OpenFormContext = createContext<OpenForm | null>(null);

export function useOpenForm(): OpenForm {
  return useProvided(OpenFormContext, "The open form");
}

/** A way from a form to another screen that loses no typing. */
export function useWayOut(label: string, address: Href): Action {
  const { isDirty, save, close } = useOpenForm();
  const go = (): void => router.navigate(address);
  if (isDirty) return { label: `Save and ${label.toLowerCase()}`, onPress: () => save(go) };
  return {
    label,
    onPress() {
      close();
      go();
    },
  };
}
