import { type Webhook, webhookChoicesSchema } from "@fingerpost/contract/routes/contacts";
import { Banner, Button, Sheet, TextField } from "@fingerpost/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";

import { errorMessage } from "../../lib/show-error";
import { inputProps } from "../../lib/input-props";
import { useSaveWebhook } from "./queries";

const resolver = zodResolver(webhookChoicesSchema);

interface Props {
  pageId: string;
  webhook: Webhook | null | undefined;
  onClose(): void;
}

export function AddressSheet({ pageId, webhook, onClose }: Props): ReactNode {
  const save = useSaveWebhook(pageId);
  const form = useForm({ resolver, defaultValues: webhook ?? { url: "", active: true } });
  const url = useController({ control: form.control, name: "url" });
  const submit = form.handleSubmit((choices) => save.mutate(choices, { onSuccess: onClose }));

  return (
    <Sheet
      open
      title="Webhook address"
      unsaved={form.formState.isDirty}
      onRequestClose={onClose}
      footer={<Button label="Save" loading={save.isPending} onPress={submit} />}
    >
      <TextField
        {...inputProps(url)}
        label="Address"
        kind="url"
        placeholder="https://example.com/hooks/fingerpost"
        hint="It must be reachable from the internet."
        autoFocus
        onSubmitEditing={() => void submit()}
      />
      {save.isError && <Banner tone="danger" message={errorMessage(save.error)} />}
    </Sheet>
  );
}
