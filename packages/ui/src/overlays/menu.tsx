import type { ReactNode } from "react";
import type { Action } from "../controls/button";
import { Group } from "../layout/group";
import { ListRow } from "../layout/list-row";
import { Sheet } from "./sheet";

export type MenuItem = Action & { detail?: string; danger?: boolean; disabled?: boolean };

type MenuProps = {
  open: boolean;
  title: string;
  items: readonly MenuItem[];
  onRequestClose: () => void;
  besidePreview?: boolean;
};

export function Menu({ items, ...sheet }: MenuProps): ReactNode {
  return (
    <Sheet {...sheet}>
      <Group>
        {items.map(({ label, detail, onPress, ...row }) => (
          <ListRow
            key={label}
            {...row}
            title={label}
            subtitle={detail}
            trailing={null}
            onPress={() => {
              sheet.onRequestClose();
              onPress();
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}
