import type { Page } from "@fingerpost/rules/page";
import { pastedLinks } from "@fingerpost/rules/pasted-links";
import { Screen, SheetSeries, Skeleton, useIsWide } from "@fingerpost/ui";
import { type ReactNode, useMemo, useRef } from "react";

import { usePage } from "../../lib/edits/use-page";
import { goToPages } from "../../lib/go-back";
import { usePageId } from "../../lib/page-id";
import { QueryView } from "../../lib/query-view";
import type { BlockListHandle } from "./editor";
import { EditorFrame } from "./editor-frame";
import { PhoneFooter, SelectionBar } from "./footers";
import { useHistory } from "./history";
import { KeptPaste, ListHeader, NoBlocks, SearchBar } from "./list-header";
import { BlockList } from "./list/block-list";
import { rowActionsOf } from "./list/row-actions";
import { useRowLooks } from "./row-look";
import { OpenSheet } from "./sheets/open-sheet";
import { listOf, useEditor } from "./use-editor";
import { useFormAddress } from "./use-form-address";
import { type Shortcuts, useShortcuts } from "./use-shortcuts";

function PageEditor({ page }: { page: Page }): ReactNode {
  const isWide = useIsWide();
  const list = useRef<BlockListHandle>(null);
  const { undo, redo } = useHistory(page.id);
  const { editor, sheet, selected, query, tucked, keptPaste } = useEditor(page.id, list);
  const rowActions = useMemo(() => rowActionsOf(editor), [editor]);
  const listed = useMemo(
    () => listOf(page.blocks, { query, tucked }),
    [page.blocks, query, tucked],
  );
  const lookOf = useRowLooks(page, listed);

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
      banner={
        query === null ? (
          <KeptPaste text={keptPaste} editor={editor} />
        ) : (
          <SearchBar query={query} editor={editor} />
        )
      }
      footer={
        selected ? (
          <SelectionBar page={page} listed={listed} selected={selected} editor={editor} />
        ) : (
          !isWide && query === null && <PhoneFooter page={page} editor={editor} />
        )
      }
    >
      <BlockList
        ref={list}
        blocks={listed.rows}
        query={query}
        lookOf={lookOf}
        selected={selected}
        canDrag={!listed.isFiltered}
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
