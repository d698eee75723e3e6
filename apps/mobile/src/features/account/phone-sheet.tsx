import { twoStepPhoneSchema } from "@fingerpost/rules/accounts";
import { Button, Sheet, Stack, Text, TextField } from "@fingerpost/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";

import { useApi } from "../../lib/api";
import { askForCode, CodeForm } from "../auth/code-form";
import { inputProps } from "../pages/input-props";

const resolver = zodResolver(twoStepPhoneSchema);

export function PhoneSheet({
  hasPhone,
  onClose,
}: {
  hasPhone: boolean;
  onClose: () => void;
}): ReactNode {
  const api = useApi();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { phone: "" } });
  const phone = useController({ control, name: "phone" });
  const add = useMutation({ mutationFn: (body: { phone: string }) => api.addPhone({ body }) });
  const remove = useMutation({ mutationFn: () => api.removePhone(), onSuccess: onClose });
  const submit = (): void => void handleSubmit((body) => add.mutate(body))();

  if (add.data) {
    return (
      <Sheet open title="Confirm your number" onBack={add.reset} onRequestClose={onClose}>
        <Text tone="muted">{askForCode(add.data.sentTo)}</Text>
        <CodeForm
          challenge={add.data.challenge}
          onSubmit={(body) => api.confirmPhone({ body }).then(onClose)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet open title="Get codes by text" onRequestClose={onClose}>
      <Text tone="muted">You will need this phone to sign in, and to reset your password.</Text>
      <TextField
        {...inputProps(phone)}
        autoFocus
        kind="phone"
        label="Phone number"
        hint="With its country code, like +91 98765 43210."
        onSubmitEditing={submit}
      />
      <Stack gap="xs">
        <Button label="Send code" loading={add.isPending} onPress={submit} />
        {hasPhone && (
          <Button
            variant="quiet"
            label="Get codes by mail instead"
            loading={remove.isPending}
            onPress={() => remove.mutate()}
          />
        )}
      </Stack>
    </Sheet>
  );
}
