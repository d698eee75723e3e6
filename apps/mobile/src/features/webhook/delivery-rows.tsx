import type { Webhook } from "@fingerpost/contract/routes/contacts";
import { Banner, Group, ListRow, Switch } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { errorMessage } from "../../lib/show-error";
import { useSaveWebhook } from "./queries";

const SWITCH_LABEL = "Send new responses";

interface Props {
  pageId: string;
  webhook: Webhook;
  onEditAddress(): void;
}

export function DeliveryRows({ pageId, webhook, onEditAddress }: Props): ReactNode {
  const save = useSaveWebhook(pageId);
  const { url, active } = save.isPending ? save.variables : webhook;
  return (
    <>
      {save.isError && <Banner tone="danger" message={errorMessage(save.error)} />}
      <Group footer="A delivery that fails is tried 3 more times. Each contact shows how it went.">
        <ListRow
          icon="webhook"
          title={SWITCH_LABEL}
          trailing={
            <Switch
              label={SWITCH_LABEL}
              value={active}
              onChange={(isOn) => save.mutate({ url, active: isOn })}
            />
          }
        />
        <ListRow icon="link" title="Address" subtitle={url} onPress={onEditAddress} />
      </Group>
    </>
  );
}
