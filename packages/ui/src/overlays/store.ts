import { create } from "zustand";

export type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
};

type Overlays = {
  /** The ids of the open sheets, the topmost last. */
  sheets: string[];
  asking: { question: Question; answer: (confirmed: boolean) => void } | null;
};

export const useOverlays = create<Overlays>(() => ({ sheets: [], asking: null }));
