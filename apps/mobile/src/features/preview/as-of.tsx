import type { Page } from "@fingerpost/rules/page";
import { formatSlot } from "@fingerpost/rules/slots";
import { Button, DateTimeField, Group, ListRow, Sheet } from "@fingerpost/ui";
import { type ReactNode, useState } from "react";

import { serverNow } from "../../lib/server-clock";
import { comingChanges } from "./coming-changes";
import type { PreviewView } from "./use-preview-view";

const CHANGES_LISTED = 8;

interface Props {
  page: Page;
  view: PreviewView;
}

function moment(time: Date, { timeZone }: Page): string {
  return formatSlot(time, timeZone, serverNow());
}

function AsOfSheet({ page, view, onClose }: Props & { onClose(): void }): ReactNode {
  function jumpTo(asOf: Date | null): void {
    view.choose({ asOf });
    onClose();
  }

  return (
    <Sheet open besidePreview title="Preview as of" onRequestClose={onClose}>
      <Group>
        <ListRow title="Now" selected={!view.asOf} onPress={() => jumpTo(null)} />
        {comingChanges(page, serverNow(), CHANGES_LISTED).map(({ at, summary }) => (
          <ListRow
            key={at.getTime()}
            title={moment(at, page)}
            subtitle={summary}
            selected={at.getTime() === view.asOf?.getTime()}
            onPress={() => jumpTo(at)}
          />
        ))}
      </Group>
      <DateTimeField
        label="Another time"
        value={view.asOf}
        timeZone={page.timeZone}
        onChange={(asOf) => view.choose({ asOf })}
      />
    </Sheet>
  );
}

/** Lets the owner of a page with scheduled blocks see it at another time. */
export function AsOf({ page, view }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  if (!view.isScheduled) return null;
  return (
    <>
      <Button
        size="sm"
        icon="calendar-clock"
        variant={view.asOf ? "primary" : "quiet"}
        label={`As of ${view.asOf ? moment(view.asOf, page) : "now"}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && <AsOfSheet page={page} view={view} onClose={() => setOpen(false)} />}
    </>
  );
}
