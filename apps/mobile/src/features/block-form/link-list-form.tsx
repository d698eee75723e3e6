import { type BlockContent, blockTitle } from "@fingerpost/rules/block-types";
import type { Page } from "@fingerpost/rules/page";
import { pastedBlocks } from "@fingerpost/rules/pasted-blocks";
import { pastedLinks } from "@fingerpost/rules/pasted-links";
import { countOf } from "@fingerpost/rules/text";
import { Banner, Button, Checkbox, Group, ListRow, TextField } from "@fingerpost/ui";
import { type ReactNode, useMemo, useState } from "react";

import { kindOf } from "./block-kinds";
import { FormSheet } from "./form-sheet";

const SHOWN_BLOCKS = 20;
const SHOWN_SKIPPED_CHARACTERS = 200;

interface Props {
  page: Page;
  pasted: string;
  /** How many more blocks the page takes, and the limit that says so. */
  room: { blocks: number; limit: string };
  /** `unfinished` is the whole text, when some of it didn't fit. */
  onSave(blocks: BlockContent[], unfinished: string | null): void;
  /** Given when a larger plan of the caller's own would make room. */
  onSeePlans?: () => void;
  onClose(): void;
}

function countLinks(blocks: BlockContent[]): number {
  return blocks.filter(({ type }) => type === "link").length;
}

export function LinkListForm({
  page,
  pasted,
  room,
  onSave,
  onSeePlans,
  onClose,
}: Props): ReactNode {
  const [text, setText] = useState(pasted);
  const [withHeadings, setWithHeadings] = useState(true);
  const [hasTried, setTried] = useState(false);
  const { links, skipped } = useMemo(() => pastedLinks(text), [text]);
  const offered = pastedBlocks(links, page.blocks);
  const wanted = offered.filter(({ type }) => withHeadings || type === "link");
  const endsOnHeading = wanted[room.blocks - 1]?.type === "heading";
  const fitting = wanted.slice(0, room.blocks - Number(endsOnHeading));
  const counts = {
    headings: offered.length - countLinks(offered),
    present: links.length - countLinks(wanted),
    fitting: countLinks(fitting),
    left: countLinks(wanted.slice(room.blocks)),
    unlisted: fitting.length - SHOWN_BLOCKS,
  };
  const save = (): void => onSave(fitting, counts.left > 0 ? text : null);

  return (
    <FormSheet
      title="Paste a list"
      saveLabel={counts.fitting > 0 ? `Add ${countOf(counts.fitting, "link")}` : "Add links"}
      isDirty={text.trim() !== ""}
      onSave={() => (fitting.length > 0 ? save() : setTried(true))}
      onClose={onClose}
    >
      <TextField
        label="Links"
        hint="One on each line, with or without a title."
        placeholder={"My shop – example.com/shop\nyoutube.com/@me"}
        error={hasTried && links.length === 0 ? "No line holds a web address" : undefined}
        kind="plain"
        multiline
        autoFocus={pasted === ""}
        value={text}
        onChangeText={setText}
      />
      {counts.headings > 0 && (
        <Checkbox
          label={`Add ${countOf(counts.headings, "heading")} too`}
          checked={withHeadings}
          onChange={setWithHeadings}
        />
      )}
      {counts.left > 0 && (
        <Banner
          tone="warning"
          title={`No room for the last ${countOf(counts.left, "link")}`}
          message={room.limit}
        />
      )}
      {counts.left > 0 && onSeePlans && (
        <Button
          label="Add what fits and see plans"
          icon="crown"
          variant="secondary"
          onPress={() => {
            save();
            onSeePlans();
          }}
        />
      )}
      {counts.present > 0 && (
        <Banner
          message={`Skipping ${countOf(counts.present, "link")} that your page has already.`}
        />
      )}
      {skipped.length > 0 && links.length > 0 && (
        <Banner
          title={`Skipping ${countOf(skipped.length, "line")} without a web address`}
          message={skipped.join(" · ").slice(0, SHOWN_SKIPPED_CHARACTERS)}
        />
      )}
      <Group footer={counts.unlisted > 0 ? `And ${counts.unlisted} more.` : undefined}>
        {fitting.slice(0, SHOWN_BLOCKS).map((block, line) => {
          const { icon, summary } = kindOf(block.type);
          const subtitle = summary(block.config, page);
          return <ListRow key={line} icon={icon} title={blockTitle(block)} subtitle={subtitle} />;
        })}
      </Group>
    </FormSheet>
  );
}
