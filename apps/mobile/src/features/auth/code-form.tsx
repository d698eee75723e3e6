import { ApiError } from "@fingerpost/contract/errors";
import type { CodeAnswer } from "@fingerpost/contract/routes/accounts";
import { CODE_DIGITS, CODE_MINUTES } from "@fingerpost/rules/accounts";
import { Button, CodeField, Stack, toast } from "@fingerpost/ui";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { useApi } from "../../lib/api";
import { useAttempt } from "./use-attempt";

interface Props {
  challenge: string;
  onSubmit: (answer: CodeAnswer) => Promise<void>;
}

export function askForCode(sentTo: string): string {
  return `Enter the ${CODE_DIGITS}-digit code that we sent to ${sentTo}.`;
}

export function CodeForm({ challenge, onSubmit }: Props): ReactNode {
  const api = useApi();
  const [typed, setTyped] = useState("");
  const attempt = useAttempt((code: string) =>
    onSubmit({ challenge, code }).catch((error: unknown) => {
      if (error instanceof ApiError && error.code === "wrong_code") setTyped("");
      throw error;
    }),
  );
  const resend = useMutation({
    mutationFn: () => api.resendCode({ body: { challenge } }),
    onSuccess() {
      attempt.reset();
      setTyped("");
      toast("A new code is on its way");
    },
  });

  return (
    <Stack gap="lg">
      <CodeField
        autoFocus
        label="Code"
        digits={CODE_DIGITS}
        hint={`It works for ${CODE_MINUTES} minutes.`}
        error={attempt.failure}
        value={typed}
        onChangeText={setTyped}
        onComplete={attempt.start}
      />
      <Stack gap="xs">
        <Button
          label="Continue"
          disabled={typed.length < CODE_DIGITS}
          loading={attempt.isPending}
          onPress={() => attempt.start(typed)}
        />
        <Button
          variant="quiet"
          size="sm"
          label="Send a new code"
          loading={resend.isPending}
          onPress={() => resend.mutate()}
        />
      </Stack>
    </Stack>
  );
}
