import type { Page } from "@fingerpost/rules/page";
import { countOf } from "@fingerpost/rules/text";
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  Row,
  SearchField,
  Stack,
  Text,
  useIsWide,
} from "@fingerpost/ui";
import type { ReactNode } from "react";

import { ChecklistCard } from "../checklist/checklist-card";
import { ProfileCard } from "./profile-card";
import { isLong, SearchButton } from "./search-button";
import type { Editor } from "./editor";
import { usePublish } from "./use-publish";

/** All that scrolls away above the first row. */
export function ListHeader({ page, editor }: { page: Page; editor: Editor }): ReactNode {
  const isWide = useIsWide();
  const { publish } = usePublish(page.id);
  const editProfile = (): void => editor.open({ name: "profile" });
  const addBlock = (): void => editor.startAdding("end");
  return (
    <Stack gap="xs">
      <Stack gap="sm">
        <ChecklistCard
          page={page}
          onAddPhoto={editProfile}
          onAddBlock={addBlock}
          onPublish={publish}
        />
        <ProfileCard page={page} onEdit={editProfile} />
        {isWide && <Button label="Add block" icon="plus" onPress={addBlock} />}
      </Stack>
      {page.blocks.length > 0 && (
        <Row>
          <Stack grow paddingX="xs">
            <Text variant="caption" weight="semibold" tone="muted" heading={2}>
              {countOf(page.blocks.length, "block")}
            </Text>
          </Stack>
          {!isLong(page) && <SearchButton editor={editor} />}
          <IconButton icon="list-checks" label="Select blocks" onPress={() => editor.select([])} />
          <IconButton
            icon="ellipsis"
            label="More actions"
            onPress={() => editor.open({ name: "listMenu" })}
          />
        </Row>
      )}
    </Stack>
  );
}

export function SearchBar({ query, editor }: { query: string; editor: Editor }): ReactNode {
  return (
    <Row gap="xs">
      <Stack grow>
        <SearchField autoFocus label="Search blocks" value={query} onChangeText={editor.search} />
      </Stack>
      <Button size="sm" variant="quiet" label="Cancel" onPress={() => editor.search(null)} />
    </Row>
  );
}

export function KeptPaste({ text, editor }: { text: string | null; editor: Editor }): ReactNode {
  if (text === null) return null;
  return (
    <Banner
      icon="clipboard-paste"
      message="Some links didn't fit."
      action={{ label: "Add the rest", onPress: () => editor.startPasting("end", text) }}
      onDismiss={() => editor.keepPaste(null)}
    />
  );
}

export function NoBlocks({ query }: { query: string | null }): ReactNode {
  return query ? (
    <EmptyState
      icon="search"
      tone="neutral"
      title="No blocks match"
      message="Try another word from a title, an address or a text."
    />
  ) : (
    <EmptyState
      icon="rows-3"
      title="No blocks yet"
      message="Add a link, a photo or a form, then drag them into the order you want."
    />
  );
}
