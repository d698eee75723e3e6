import { replaceEqualDeep } from "@tanstack/react-query";
import { useLayoutEffect } from "react";
import { create } from "zustand";

import type { Drafts } from "./drafted-page";

const NO_DRAFTS: Drafts = {};

// A store, so that a keystroke draws the preview again and nothing between it and the form.
const useDraftsByPage = create<Partial<Record<string, Drafts>>>(() => ({}));

export function useDrafts(pageId: string): Drafts {
  return useDraftsByPage((byPage) => byPage[pageId] ?? NO_DRAFTS);
}

function setDrafts(pageId: string, changed: Drafts): void {
  useDraftsByPage.setState(({ [pageId]: drafts }) => ({
    [pageId]: replaceEqualDeep(drafts, { ...drafts, ...changed }),
  }));
}

function useDraft<Part extends keyof Drafts>(
  pageId: string,
  part: Part,
  draft: Drafts[Part],
): void {
  useLayoutEffect(() => {
    if (draft) setDrafts(pageId, { [part]: draft });
  }, [pageId, part, draft]);
  useLayoutEffect(() => () => setDrafts(pageId, { [part]: undefined }), [pageId, part]);
}

/** Shows a form's block in the preview while the form is mounted. Undefined keeps the last one. */
export function useBlockDraft(pageId: string, block: Drafts["block"]): void {
  useDraft(pageId, "block", block);
}

export function useProfileDraft(pageId: string, profile: Drafts["profile"]): void {
  useDraft(pageId, "profile", profile);
}

export function useDesignDraft(pageId: string, design: Drafts["design"]): void {
  useDraft(pageId, "design", design);
}
