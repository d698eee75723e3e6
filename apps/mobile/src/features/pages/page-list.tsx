import type { PageSummary } from "@fingerpost/contract/routes/pages";
import { EmptyState, Grid, SearchField } from "@fingerpost/ui";
import { type ReactNode, useState } from "react";

import { PageCard } from "./page-card";

const MOST_WITHOUT_SEARCH = 5;

export function PageList({ pages, columns }: { pages: PageSummary[]; columns: number }): ReactNode {
  const [search, setSearch] = useState("");
  const isLong = pages.length > MOST_WITHOUT_SEARCH;
  const sought = isLong ? search.trim().toLowerCase() : "";
  const found = pages.filter(({ title, slug }) =>
    `${title} /${slug}`.toLowerCase().includes(sought),
  );
  return (
    <>
      {isLong && <SearchField label="Search pages" value={search} onChangeText={setSearch} />}
      <Grid columns={columns}>
        {found.map((page) => (
          <PageCard key={page.id} summary={page} />
        ))}
      </Grid>
      {found.length === 0 && (
        <EmptyState
          icon="search"
          tone="neutral"
          title="No pages match"
          message="Try part of a title or a slug."
        />
      )}
    </>
  );
}
