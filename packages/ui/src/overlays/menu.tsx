import type { ReactNode } from "react";
import type { Action } from "../controls/button";
import { Group } from "../layout/group";
import { ListRow } from "../layout/list-row";
import { DISMISSAL_MS } from "./dismissal";
import { Sheet } from "./sheet";

export type MenuItem = Action & { detail?: string; danger?: boolean; disabled?: boolean };

type MenuProps = {
  open: boolean;
  title: string;
  items: readonly MenuItem[];
  onRequestClose: () => void;
  /** The items open a share sheet or picker, which has to wait for the menu to go. */
  opensSystemSheet?: boolean;
};

export function Menu({ items, opensSystemSheet, ...sheet }: MenuProps): ReactNode {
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
              if (opensSystemSheet && DISMISSAL_MS > 0) setTimeout(onPress, DISMISSAL_MS);
              else onPress();
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}
