import { type PastedLink, pastedLinks } from "@fingerpost/rules/pasted-links";
import { countOf } from "@fingerpost/rules/text";
import { shortUrl } from "@fingerpost/rules/urls";
import { Banner, Button, Group, ListRow, TextField } from "@fingerpost/ui";
import { type ReactNode, useMemo, useState } from "react";

import { FormSheet } from "./form-sheet";

const SHOWN_LINKS = 20;
const SHOWN_SKIPPED_CHARACTERS = 200;

interface Props {
  pasted: string;
  /** How many more blocks the page takes, and the limit that says so. */
  room: { blocks: number; limit: string };
  onSave(links: PastedLink[]): void;
  /** Given when a larger plan of the caller's own would make room. */
  onSeePlans?: () => void;
  onClose(): void;
}

export function LinkListForm({ pasted, room, onSave, onSeePlans, onClose }: Props): ReactNode {
  const [text, setText] = useState(pasted);
  const [hasTried, setTried] = useState(false);
  const { links, skipped } = useMemo(() => pastedLinks(text), [text]);
  const fitting = links.slice(0, room.blocks);
  const unlisted = fitting.length - SHOWN_LINKS;

  return (
    <FormSheet
      title="Paste a list"
      saveLabel={fitting.length > 0 ? `Add ${countOf(fitting.length, "link")}` : "Add links"}
      isDirty={text.trim() !== ""}
      onSave={() => (fitting.length > 0 ? onSave(fitting) : setTried(true))}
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
      {fitting.length < links.length && (
        <Banner
          tone="warning"
          title={`No room for the last ${countOf(links.length - fitting.length, "link")}`}
          message={room.limit}
        />
      )}
      {fitting.length < links.length && onSeePlans && (
        <Button
          label="Add what fits and see plans"
          icon="crown"
          variant="secondary"
          onPress={() => {
            onSave(fitting);
            onSeePlans();
          }}
        />
      )}
      {skipped.length > 0 && links.length > 0 && (
        <Banner
          title={`Skipping ${countOf(skipped.length, "line")} without a web address`}
          message={skipped.join(" · ").slice(0, SHOWN_SKIPPED_CHARACTERS)}
        />
      )}
      {fitting.length > 0 && (
        <Group footer={unlisted > 0 ? `And ${countOf(unlisted, "more link")}.` : undefined}>
          {fitting.slice(0, SHOWN_LINKS).map(({ title, url }, line) => (
            <ListRow key={line} icon="link" title={title} subtitle={shortUrl(url)} />
          ))}
        </Group>
      )}
    </FormSheet>
  );
}
