import type { PageStats } from "@fingerpost/contract/routes/stats";
import { IconButton, Menu } from "@fingerpost/ui";
import { type ReactNode, useState } from "react";

import { useOnline } from "../../lib/online";
import { shareCsv } from "../../lib/share-file";
import { showError } from "../../lib/show-error";
import { blocksCsv, daysCsv } from "./csv";

export function ExportButton({ slug, stats }: { slug: string; stats: PageStats }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const share = (table: string, csv: string): void =>
    void shareCsv(`${slug}-${table}-last-${stats.days.length}.csv`, csv).catch(showError);

  return (
    <>
      <IconButton
        icon="download"
        label="Export CSV"
        tone="accent"
        disabled={!useOnline()}
        onPress={() => setOpen(true)}
      />
      <Menu
        opensSystemSheet
        open={isOpen}
        title={`Export the last ${stats.days.length} days`}
        onRequestClose={() => setOpen(false)}
        items={[
          {
            label: "Days",
            detail: "Views and taps on each day",
            icon: "calendar",
            onPress: () => share("days", daysCsv(stats.days)),
          },
          {
            label: "Blocks",
            detail: "Taps and rates of each block",
            icon: "list",
            onPress: () => share("blocks", blocksCsv(stats.blocks)),
          },
        ]}
      />
    </>
  );
}
