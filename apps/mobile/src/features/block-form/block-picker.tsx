import { BLOCK_TYPES, type BlockType } from "@fingerpost/rules/block-types";
import { Group, ListRow, Sheet } from "@fingerpost/ui";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import type { Offer, Preset } from "./block-kind";
import { kindOf } from "./block-kinds";

const PASTE_A_LIST: Offer = {
  name: "Paste a list",
  icon: "clipboard-paste",
  line: "Move in from another service in one go",
};

function OfferRow({ offer, onPress }: { offer: Offer; onPress(): void }): ReactNode {
  return <ListRow title={offer.name} subtitle={offer.line} icon={offer.icon} onPress={onPress} />;
}

interface PickerProps {
  /** Says where the block will go. */
  children: ReactNode;
  onChoose(type: BlockType): void;
  onPasteList(): void;
  onClose(): void;
}

export function BlockPicker({ children, onChoose, onPasteList, onClose }: PickerProps): ReactNode {
  return (
    <Sheet open title="Add a block" onRequestClose={onClose}>
      {children}
      <Group>
        {BLOCK_TYPES.map((type) => (
          <OfferRow key={type} offer={kindOf(type)} onPress={() => onChoose(type)} />
        ))}
      </Group>
      <Group>
        <OfferRow offer={PASTE_A_LIST} onPress={onPasteList} />
      </Group>
    </Sheet>
  );
}

interface PresetsProps {
  type: BlockType;
  presets: Preset<FieldValues>[];
  onChoose(values: FieldValues): void;
  onBack(): void;
  onClose(): void;
}

export function PresetPicker({
  type,
  presets,
  onChoose,
  onBack,
  onClose,
}: PresetsProps): ReactNode {
  const title = `Choose a ${kindOf(type).name.toLowerCase()}`;
  return (
    <Sheet open title={title} onBack={onBack} onRequestClose={onClose}>
      <Group>
        {presets.map((preset) => (
          <OfferRow key={preset.name} offer={preset} onPress={() => onChoose(preset.values())} />
        ))}
      </Group>
    </Sheet>
  );
}
