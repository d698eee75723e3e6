import { Button, Sheet, Stack, Text, TextField } from "@fingerpost/ui";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { useApi } from "../../lib/api";
import { errorMessage } from "../../lib/show-error";
import { askForCode, CodeForm } from "../auth/code-form";

export function PhoneSheet({
  hasPhone,
  onClose,
}: {
  hasPhone: boolean;
  onClose: () => void;
}): ReactNode {
  const api = useApi();
  const [phone, setPhone] = useState("");
  const add = useMutation({
    mutationFn: () => api.addPhone({ body: { phone } }),
    meta: { inlineError: true },
  });
  const remove = useMutation({ mutationFn: () => api.removePhone(), onSuccess: onClose });
  const submit = (): void => add.mutate();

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
        autoFocus
        kind="phone"
        label="Phone number"
        hint="With its country code, like +91 98765 43210."
        error={add.error ? errorMessage(add.error) : undefined}
        value={phone}
        onChangeText={setPhone}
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
