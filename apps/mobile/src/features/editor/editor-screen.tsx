import type { Page } from "@fingerpost/rules/page";
import { pastedLinks } from "@fingerpost/rules/pasted-links";
import { Screen, SheetSeries, Skeleton, useIsWide } from "@fingerpost/ui";
import { type ReactNode, useMemo, useRef } from "react";

import { usePage, usePageSync } from "../../lib/edits/use-page";
import { goToPages } from "../../lib/go-back";
import { usePageId } from "../../lib/page-id";
import { QueryView } from "../../lib/query-view";
import { EditorFrame } from "./editor-frame";
import { PhoneFooter, SelectionBar } from "./footers";
import { ListHeader, NoBlocks, SearchBar } from "./list-header";
import { BlockList } from "./list/block-list";
import { rowActionsOf } from "./list/row-actions";
import { useRowLooks } from "./row-look";
import { matching } from "./search";
import { OpenSheet } from "./sheets/open-sheet";
import { type BlockListHandle, useEditor } from "./use-editor";
import { useFormAddress } from "./use-form-address";
import { type Shortcuts, useShortcuts } from "./use-shortcuts";

function PageEditor({ page }: { page: Page }): ReactNode {
  const isWide = useIsWide();
  const list = useRef<BlockListHandle>(null);
  const { undo, redo } = usePageSync(page.id);
  const { editor, sheet, selected, query } = useEditor(page.id, list);
  const rowActions = useMemo(() => rowActionsOf(editor), [editor]);
  const blocks = useMemo(() => matching(page.blocks, query ?? ""), [page.blocks, query]);
  const isFiltered = blocks !== page.blocks;
  const lookOf = useRowLooks(page, { numbered: isFiltered });

  const shortcuts: Shortcuts = {
    undo,
    redo,
    search: () => editor.search(query ?? ""),
    escape() {
      if (query === null) editor.select(null);
      else editor.search(null);
      return query !== null || selected !== null;
    },
    paste(pasted) {
      if (pastedLinks(pasted).links.length > 0) editor.startPasting("end", pasted);
    },
  };
  useShortcuts(sheet ? null : shortcuts);
  useFormAddress(editor);

  return (
    <EditorFrame
      page={page}
      editor={editor}
      banner={query !== null && <SearchBar query={query} editor={editor} />}
      footer={
        selected ? (
          <SelectionBar page={page} listed={blocks} selected={selected} editor={editor} />
        ) : (
          !isWide && query === null && <PhoneFooter page={page} editor={editor} />
        )
      }
    >
      <BlockList
        ref={list}
        blocks={blocks}
        query={query}
        lookOf={lookOf}
        selected={selected}
        canDrag={!isFiltered}
        actions={rowActions}
        header={query === null && <ListHeader page={page} editor={editor} />}
        empty={<NoBlocks query={query} />}
      />
      {sheet && (
        <SheetSeries besidePreview>
          <OpenSheet sheet={sheet} page={page} editor={editor} />
        </SheetSeries>
      )}
    </EditorFrame>
  );
}

export function EditorScreen(): ReactNode {
  const query = usePage(usePageId());
  if (query.data) return <PageEditor key={query.data.id} page={query.data} />;
  return (
    <Screen title="Editor" onBack={goToPages}>
      <QueryView query={query} skeleton={<Skeleton shape="row" count={6} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
