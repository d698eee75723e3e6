import { type Login, loginSchema, newLoginSchema } from "@fingerpost/rules/accounts";
import { Banner, Button, Stack, TextField } from "@fingerpost/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";

import { inputProps } from "../../lib/input-props";
import { NEW_PASSWORD_FIELD } from "./new-password-field";
import { useAttempt } from "./use-attempt";

const PURPOSES = {
  signIn: {
    action: "Sign in",
    schema: loginSchema,
    field: { label: "Password", kind: "password" },
  },
  signUp: {
    action: "Create account",
    schema: newLoginSchema,
    field: { ...NEW_PASSWORD_FIELD, label: "Password" },
  },
  reset: { action: "Send code", schema: newLoginSchema, field: NEW_PASSWORD_FIELD },
} as const;

interface Props {
  purpose: keyof typeof PURPOSES;
  email?: string;
  emailIsFixed?: boolean;
  onSubmit: (login: Login) => Promise<void>;
  onForgot?: (email: string) => void;
}

export function LoginForm({
  purpose,
  email: knownEmail = "",
  emailIsFixed,
  onSubmit,
  onForgot,
}: Props): ReactNode {
  const { action, schema, field } = PURPOSES[purpose];
  const attempt = useAttempt(onSubmit);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: knownEmail, password: "" },
  });
  const email = useController({ control, name: "email" });
  const password = useController({ control, name: "password" });
  const submit = (): void => void handleSubmit(attempt.start, attempt.reset)();

  return (
    <Stack gap="lg">
      <TextField
        {...inputProps(email)}
        label="E-mail address"
        kind="email"
        autoComplete="username"
        readOnly={emailIsFixed}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <TextField
        {...inputProps(password)}
        {...field}
        autoFocus={!!knownEmail}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {!!attempt.failure && <Banner tone="danger" message={attempt.failure} />}
      <Stack gap="xs">
        <Button label={action} loading={attempt.isPending} onPress={submit} />
        {onForgot && (
          <Button
            variant="quiet"
            size="sm"
            label="Forgot password?"
            onPress={() => onForgot(email.field.value)}
          />
        )}
      </Stack>
    </Stack>
  );
}
