import { BLOCK_TYPES } from "@fingerpost/rules/block-types";
import { toast } from "@fingerpost/ui";
import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect } from "react";

import type { Editor } from "./editor";

/** Other screens open a form with `?block=`: a block's id, a type, `new` or `profile`. */
export function useFormAddress({ edits, open, startAdding }: Editor): void {
  const { block: wanted } = useLocalSearchParams<{ block?: string }>();
  const navigation = useNavigation<{ setParams(params: { block: undefined }): void }>();

  useEffect(() => {
    if (!wanted) return;
    // Cleared, so that asking for the same form again is a change.
    navigation.setParams({ block: undefined });
    const [block] = edits.find([wanted]);
    const type = BLOCK_TYPES.find((known) => known === wanted);
    if (block) open({ name: "block", block });
    else if (wanted === "profile") open({ name: "profile" });
    else if (wanted === "new" || type) startAdding("end", type);
    else toast("That block is no longer on this page.");
  }, [edits, navigation, open, startAdding, wanted]);
}
