import type { BlockLabels } from "@fingerpost/renderer/preview/messages";
import { paletteOf } from "@fingerpost/rules/design/palette";
import { picturesIn } from "@fingerpost/rules/media";
import type { Page } from "@fingerpost/rules/page";
import { useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useLayoutEffect, useMemo, useState } from "react";

import { usePageTime } from "../editor/use-page-time";
import { usePictureResolver } from "../media/use-picture-resolver";
import { useTakenRanges } from "../sales/queries";
import { createBridge, type TapHandler } from "./bridge";
import { draftedPage } from "./drafted-page";
import { useDrafts } from "./drafts";
import { Frame } from "./frame";

interface Props {
  page: Page;
  /** The time to show the page at, when that is not now. */
  asOf?: Date | null;
  labels?: BlockLabels;
  onTap?: TapHandler;
}

/** The page as the public renderer draws it, kept in step with edits and drafts. */
export function LivePage({ page, asOf, labels, onTap }: Props): ReactNode {
  const cache = useQueryClient();
  const drafts = useDrafts(page.id);
  const [{ connect, receive, show, reveal, label, sendTapsTo }] = useState(() =>
    createBridge(cache),
  );

  const clock = usePageTime(page);
  const now = asOf ?? clock;
  const taken = useTakenRanges(page);
  const saved = useMemo(() => picturesIn(page), [page]);
  const resolvePicture = usePictureResolver(picturesIn([saved, drafts]));

  useLayoutEffect(() => {
    // Opening another form would throw away what is being typed in this one.
    sendTapsTo(drafts.block || drafts.profile ? undefined : onTap);
    if (resolvePicture) show(draftedPage(page, drafts, now), { now, taken, resolvePicture });
  });

  const draftedId = drafts.block?.id ?? (drafts.profile ? "profile" : null);
  useLayoutEffect(() => reveal(draftedId), [reveal, draftedId]);
  useLayoutEffect(() => label(labels ?? null), [label, labels]);

  return (
    <Frame
      ref={connect}
      ground={paletteOf(page).page}
      tabbable={Boolean(onTap)}
      onMessage={receive}
    />
  );
}
