import type { Api } from "@fingerpost/contract/client";
import { csvLines, type CsvRow } from "@fingerpost/rules/csv";
import { majorUnits } from "@fingerpost/rules/money";
import type { Page } from "@fingerpost/rules/page";
import { IconButton, Spinner } from "@fingerpost/ui";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { useApi } from "../../lib/api";
import { useOnline } from "../../lib/online";
import { shareCsv } from "../../lib/share-file";
import { statusOf } from "./sale-row";

async function ordersCsv(api: Api, id: string): Promise<string> {
  const rows: CsvRow[] = [["createdAt", "name", "buyer", "amount", "currency", "status", "test"]];
  let cursor: string | null = null;
  do {
    const read: Awaited<ReturnType<Api["listOrders"]>> = await api.listOrders({
      params: { id },
      query: { cursor },
    });
    for (const order of read.orders) {
      const { createdAt, name, buyerEmail, currency, isTest } = order;
      rows.push([
        createdAt,
        name,
        buyerEmail,
        majorUnits(order),
        currency,
        statusOf(order),
        isTest ? "yes" : "no",
      ]);
    }
    cursor = read.nextCursor;
  } while (cursor);
  return csvLines(rows);
}

export function ExportOrders({ page }: { page: Page }): ReactNode {
  const api = useApi();
  const isOnline = useOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => shareCsv(`${page.slug}-orders.csv`, await ordersCsv(api, page.id)),
  });
  if (isPending) return <Spinner label="Exporting" />;
  return (
    <IconButton
      icon="download"
      label="Export orders"
      tone="accent"
      disabled={!isOnline}
      onPress={mutate}
    />
  );
}
