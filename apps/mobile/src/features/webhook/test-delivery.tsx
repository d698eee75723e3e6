import { Banner, Button } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { useTestDelivery } from "./queries";

export function TestDelivery({ pageId }: { pageId: string }): ReactNode {
  const { mutate, isPending, data: outcome } = useTestDelivery(pageId);
  return (
    <>
      <Button icon="send" label="Send a test" loading={isPending} onPress={() => mutate()} />
      {outcome && (
        <Banner
          tone={outcome.delivered ? "success" : "danger"}
          title={outcome.delivered ? "Delivered" : "Not delivered"}
          message={outcome.message}
        />
      )}
    </>
  );
}
