import type { Block } from "@fingerpost/rules/page";
import { listPadding } from "@fingerpost/ui";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, type Ref, useMemo, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import type { RowLook } from "../row-look";
import type { BlockListHandle } from "../editor";
import { BlockRow } from "./block-row";
import { CarriedCard, LandingPlace } from "./drag-layer";
import { ROW_GAP_PT, useRowPitch } from "./geometry";
import type { RowActions } from "./row-actions";
import { RowCard, type RowCardProps } from "./row-card";
import { Slot, SlotsContext } from "./slot";
import { useCarrying } from "./use-carrying";
import { useDragGesture } from "./use-drag-gesture";
import { useListFrame } from "./use-list-frame";
import { useListScroll } from "./use-list-scroll";
import { useBrowserList } from "./use-browser-list";

// Or the list would scroll after whichever row was first on screen when that row is moved.
const STAYS_PUT = { disabled: true };
const idOf = (block: Block): string => block.id;

interface Props {
  ref: Ref<BlockListHandle>;
  blocks: Block[];
  /** What the blocks were searched for. Each new search starts at the top. */
  query: string | null;
  lookOf(block: Block): RowLook;
  selected: ReadonlySet<string> | null;
  canDrag: boolean;
  actions: RowActions;
  header: ReactNode;
  empty: ReactElement;
}

export function BlockList({
  ref,
  blocks,
  query,
  lookOf,
  selected,
  canDrag,
  actions,
  header,
  empty,
}: Props): ReactNode {
  const container = useRef<View>(null);
  const frame = useListFrame();
  const pitch = useRowPitch();
  const carrying = useCarrying({ blocks, selected, onDrop: actions.drop });
  const { rows, carried } = carrying;
  const { gesture, cardY, gap } = useDragGesture(frame, pitch, carrying, canDrag);
  const slots = useMemo(() => ({ rows, carried, gap, pitch }), [rows, carried, gap, pitch]);
  const onDrawn = useBrowserList(container, { rows, carried, actions });

  const onMeasured = useListScroll(ref, frame, { rows, pitch, query });

  function measure(part: "height" | "rowsTop" | "contentHeight", points: number): void {
    frame[part].set(points);
    onMeasured();
  }

  function cardOf(block: Block): Omit<RowCardProps, "actions"> {
    const isSelected = selected && selected.has(block.id);
    return { ...lookOf(block), id: block.id, height: pitch - ROW_GAP_PT, isSelected };
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        ref={container}
        testID="block-list"
        style={styles.container}
        onLayout={({ nativeEvent }) => measure("height", nativeEvent.layout.height)}
      >
        <SlotsContext value={slots}>
          <FlashList
            ref={frame.list}
            data={rows}
            keyExtractor={idOf}
            renderItem={({ item }) => <BlockRow {...cardOf(item)} actions={actions} />}
            CellRendererComponent={Slot}
            ListHeaderComponent={
              <View onLayout={({ nativeEvent }) => measure("rowsTop", nativeEvent.layout.height)}>
                {header}
                {carried && <LandingPlace gap={gap} pitch={pitch} />}
              </View>
            }
            ListEmptyComponent={empty}
            contentContainerStyle={styles.content}
            maintainVisibleContentPosition={STAYS_PUT}
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={(_width, height) => measure("contentHeight", height)}
            onCommitLayoutEffect={onDrawn}
          />
        </SlotsContext>
        {carried && (
          <CarriedCard carried={carried} y={cardY}>
            <RowCard {...cardOf(carried.block)} actions={null} />
          </CarriedCard>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { ...listPadding, ...Platform.select({ web: { overflowAnchor: "none" } }) },
});
