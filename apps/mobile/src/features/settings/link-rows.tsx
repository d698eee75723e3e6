import type { Page } from "@fingerpost/rules/page";
import { presentZone, zoneName } from "@fingerpost/rules/zone-names";
import { Group, ListRow, SelectSheet, Spinner } from "@fingerpost/ui";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { useOnline } from "../../lib/online";
import { showError } from "../../lib/show-error";
import { withoutScheme } from "../pages/short-link";
import { useChangeSetting } from "./mutations";
import { SlugSheet } from "./slug-sheet";
import { useZoneOptions } from "./use-zone-options";

export function LinkRows({ page }: { page: Page }): ReactNode {
  const online = useOnline();
  const changeZone = useChangeSetting(page.id);
  const zoneOptions = useZoneOptions(page.timeZone);
  const [editing, setEditing] = useState<"slug" | "timeZone" | null>(null);
  const close = (): void => setEditing(null);

  return (
    <>
      <Group
        title="Page"
        footer="The time zone sets “today”, schedules and booking slots. A change counts from now on: past days in Stats stay as they are."
      >
        <ListRow
          icon="link"
          title="Link"
          subtitle={withoutScheme(page.url)}
          disabled={!online}
          onPress={() => setEditing("slug")}
        />
        <ListRow
          icon="qr-code"
          title="Share"
          subtitle="The address and its QR code"
          onPress={() => router.push(`/pages/${page.id}/share`)}
        />
        <ListRow
          icon="globe"
          title="Time zone"
          subtitle={zoneName(page.timeZone)}
          trailing={changeZone.isPending ? <Spinner /> : undefined}
          disabled={!online}
          onPress={() => setEditing("timeZone")}
        />
      </Group>
      {editing === "slug" && <SlugSheet page={page} onClose={close} />}
      {editing === "timeZone" && (
        <SelectSheet
          open
          title="Time zone"
          options={zoneOptions}
          value={presentZone(page.timeZone)}
          onChange={(timeZone) => changeZone.mutate({ timeZone }, { onError: showError })}
          onRequestClose={close}
        />
      )}
    </>
  );
}
