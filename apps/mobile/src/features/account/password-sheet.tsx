import { passwordChangeSchema } from "@fingerpost/rules/accounts";
import { Banner, Button, Sheet, Text, TextField, toast } from "@fingerpost/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";

import { useApi } from "../../lib/api";
import { errorMessage } from "../../lib/show-error";
import { NEW_PASSWORD_FIELD } from "../auth/new-password-field";
import { inputProps } from "../../lib/input-props";

const resolver = zodResolver(passwordChangeSchema);

export function PasswordSheet({
  title,
  onClose,
}: {
  title: string;
  onClose: () => void;
}): ReactNode {
  const api = useApi();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { password: "" } });
  const password = useController({ control, name: "password" });
  const save = useMutation({
    mutationFn: (body: { password: string }) => api.changePassword({ body }),
    onSuccess() {
      onClose();
      toast("Password saved", { tone: "success" });
    },
    meta: { inlineError: true },
  });
  const submit = (): void => void handleSubmit((body) => save.mutate(body))();

  return (
    <Sheet
      open
      title={title}
      onRequestClose={onClose}
      footer={<Button label="Save password" loading={save.isPending} onPress={submit} />}
    >
      <Text tone="muted">Your other devices will be signed out.</Text>
      <TextField
        {...inputProps(password)}
        {...NEW_PASSWORD_FIELD}
        autoFocus
        onSubmitEditing={submit}
      />
      {save.isError && <Banner tone="danger" message={errorMessage(save.error)} />}
    </Sheet>
  );
}
