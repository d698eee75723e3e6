import type { Page } from "@fingerpost/rules/page";
import { countOf } from "@fingerpost/rules/text";
import { SECOND_MS } from "@fingerpost/rules/time";
import {
  type Action,
  Banner,
  Button,
  Card,
  Row,
  Spinner,
  Stack,
  Text,
  useSpoken,
} from "@fingerpost/ui";
import { type ReactNode, useEffect, useState } from "react";

import type { TroubledEdit } from "../../lib/edits/sync-status";
import { usePageSync, useSyncStatus } from "../../lib/edits/use-page";
import { describeEdit } from "./wording";

const NOTICED_AFTER_MS = SECOND_MS;

/** Shows only once saving is slow enough to notice, so that quick saves don't flicker. */
export function SavingSpinner(): ReactNode {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), NOTICED_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow && <Spinner label="Saving" />;
}

interface TroubleProps {
  page: Page;
  trouble: TroubledEdit;
  /** A stuck edit is still being tried, and holds up those behind it. */
  isStuck?: boolean;
}

export function TroubleCard({ page, trouble, isStuck }: TroubleProps): ReactNode {
  const sync = usePageSync(page.id);
  const { id, edit, reason } = trouble;
  const headline = `${isStuck ? "Not saved yet" : "Not saved"}: ${describeEdit(edit, page)}`;
  useSpoken(headline);
  const giveUp: Action = isStuck
    ? { label: "Set aside", onPress: () => sync.setAside(id) }
    : { label: "Discard", onPress: () => sync.discard(id) };
  return (
    <Card tone={isStuck ? "warning" : "danger"} padding="md" gap="sm">
      <Stack role="alert">
        <Text variant="label" lines={2}>
          {headline}
        </Text>
        <Text variant="caption">{reason}</Text>
      </Stack>
      <Row gap="sm">
        <Button grow size="sm" variant="secondary" {...giveUp} />
        <Button
          grow
          size="sm"
          variant="secondary"
          label="Retry"
          icon="refresh-cw"
          onPress={() => sync.retry(id)}
        />
      </Row>
    </Card>
  );
}

export function SyncBanners({ page, onReview }: { page: Page; onReview(): void }): ReactNode {
  const { stuck, refused } = useSyncStatus(page.id);
  const [first] = refused;
  return (
    <>
      {stuck && <TroubleCard page={page} trouble={stuck} isStuck />}
      {first && !stuck && refused.length === 1 && <TroubleCard page={page} trouble={first} />}
      {first && (stuck || refused.length > 1) && (
        <Banner
          tone="danger"
          title={`Not saved: ${countOf(refused.length, "change")}`}
          message={first.reason}
          action={{ label: "Review", onPress: onReview }}
        />
      )}
    </>
  );
}
