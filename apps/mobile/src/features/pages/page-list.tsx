import type { PageSummary } from "@fingerpost/contract/routes/pages";
import { holdingWords, searchable } from "@fingerpost/rules/search";
import { EmptyState, Grid, SearchField, Stack, Text } from "@fingerpost/ui";
import { type ReactNode, useState } from "react";

import { useUser } from "../../lib/session";
import { PageCard } from "./page-card";
import { RecentPages } from "./recent-pages";

const MOST_WITHOUT_SEARCH = 5;

/** The account's own pages, then those of each person who shares some with it. */
export function PageList({ pages, columns }: { pages: PageSummary[]; columns: number }): ReactNode {
  const { email } = useUser();
  const [search, setSearch] = useState("");
  const isLong = pages.length > MOST_WITHOUT_SEARCH;
  const hasShared = pages.some(({ ownerEmail }) => ownerEmail !== email);
  const found = holdingWords(pages, isLong ? search : "", ({ title, slug, ownerEmail }) =>
    searchable(`${title} /${slug} ${ownerEmail === email ? "" : ownerEmail}`),
  );
  const owners = [...new Set(found.map(({ ownerEmail }) => ownerEmail))].sort(
    (a, b) => Number(b === email) - Number(a === email),
  );

  return (
    <>
      {isLong && <SearchField label="Search pages" value={search} onChangeText={setSearch} />}
      {isLong && found === pages && <RecentPages pages={pages} />}
      {owners.map((owner) => (
        <Stack key={owner} gap="sm">
          {hasShared && (
            <Stack paddingX="xs">
              <Text variant="caption" weight="semibold" tone="muted" heading={2} lines={1}>
                {owner === email ? "Your pages" : `Shared by ${owner}`}
              </Text>
            </Stack>
          )}
          <Grid columns={columns}>
            {found
              .filter(({ ownerEmail }) => ownerEmail === owner)
              .map((page) => (
                <PageCard key={page.id} summary={page} />
              ))}
          </Grid>
        </Stack>
      ))}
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
