import type { Challenge, Security, SignInStep } from "@fingerpost/contract/routes/accounts";
import { Sheet, Text } from "@fingerpost/ui";
import { type ReactNode, useState } from "react";

import { useApi } from "../../lib/api";
import { useUser } from "../../lib/session";
import { askForCode, CodeForm } from "../auth/code-form";
import { LoginForm } from "../auth/login-form";
import { ProviderButtons } from "../auth/provider-buttons";
import { startUnlockedSession } from "../auth/unlock";
import { useRetireSession } from "../auth/use-sign-out";

interface Props {
  waysIn: Security["waysIn"];
  onSignedIn: () => void;
  onClose: () => void;
}

export function SignInAgainSheet({ waysIn, onSignedIn, onClose }: Props): ReactNode {
  const api = useApi();
  const { id, email } = useUser();
  const retireSession = useRetireSession();
  const [hasForgotten, setForgotten] = useState(false);
  const [awaited, setAwaited] = useState<Challenge>();

  async function follow(step: SignInStep): Promise<void> {
    if ("challenge" in step) return setAwaited(step);
    await startUnlockedSession(step);
    retireSession();
    onSignedIn();
  }

  return (
    <Sheet open title="Sign in again" onRequestClose={onClose}>
      <Text tone="muted">
        {awaited ? askForCode(awaited.sentTo) : "To keep your account safe, confirm that it's you."}
      </Text>
      {awaited && (
        <CodeForm
          key={awaited.challenge}
          challenge={awaited.challenge}
          onSubmit={(body) => api.submitCode({ body }).then(follow)}
        />
      )}
      {!awaited && waysIn.includes("email") && (
        <LoginForm
          key={String(hasForgotten)}
          purpose={hasForgotten ? "reset" : "signIn"}
          email={email}
          emailIsFixed
          onSubmit={(body) =>
            (hasForgotten ? api.resetPassword : api.signIn)({ body }).then(follow)
          }
          onForgot={hasForgotten ? undefined : () => setForgotten(true)}
        />
      )}
      {!awaited && <ProviderButtons account={{ id, waysIn }} onStep={follow} />}
    </Sheet>
  );
}
