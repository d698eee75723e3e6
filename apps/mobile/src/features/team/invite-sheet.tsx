import { type Invitation, invitationSchema } from "@fingerpost/rules/accounts";
import { Button, Field, Segmented, Sheet, TextField, toast } from "@fingerpost/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";

import { useApi } from "../../lib/api";
import { errorMessage } from "../../lib/show-error";
import { inputProps } from "../../lib/input-props";
import { useTeamChange } from "./queries";
import { ROLE_WORDS } from "./roles";

const resolver = zodResolver(invitationSchema);
const ROLE_OPTIONS = (["editor", "owner"] as const).map((value) => ({
  value,
  label: ROLE_WORDS[value].name,
}));

export function InviteSheet({
  pageId,
  onClose,
}: {
  pageId: string;
  onClose: () => void;
}): ReactNode {
  const api = useApi();
  const { control, handleSubmit, setError } = useForm<Invitation>({
    resolver,
    defaultValues: { email: "", role: "editor" },
  });
  const email = useController({ control, name: "email" });
  const role = useController({ control, name: "role" }).field;
  const invite = useTeamChange({
    mutationFn: (body: Invitation) => api.inviteMember({ params: { id: pageId }, body }),
    onSuccess() {
      onClose();
      toast("Invitation sent", { tone: "success" });
    },
    onError: (error) => setError("email", { message: errorMessage(error) }),
    meta: { inlineError: true },
  });

  function submit(): void {
    if (!invite.isPending) void handleSubmit((body) => invite.mutate(body))();
  }

  return (
    <Sheet
      open
      title="Invite someone"
      unsaved={email.fieldState.isDirty}
      onRequestClose={onClose}
      footer={<Button label="Send invitation" loading={invite.isPending} onPress={submit} />}
    >
      <TextField
        {...inputProps(email)}
        autoFocus
        kind="email"
        autoComplete="off"
        label="E-mail address"
        hint="They don't need an account yet."
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Field label="Role" hint={ROLE_WORDS[role.value].can}>
        <Segmented
          label="Role"
          options={ROLE_OPTIONS}
          value={role.value}
          onChange={role.onChange}
        />
      </Field>
    </Sheet>
  );
}
