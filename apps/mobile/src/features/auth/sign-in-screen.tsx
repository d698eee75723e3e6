import { Button } from "@fingerpost/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useApi } from "../../lib/api";
import { AuthScreen } from "./auth-screen";
import { useFollowStep } from "./awaited-code";
import { LoginForm } from "./login-form";
import { ProviderButtons } from "./provider-buttons";

export function SignInScreen(): ReactNode {
  const api = useApi();
  const follow = useFollowStep();
  return (
    <AuthScreen title="Sign in" lead="Welcome back to Fingerpost.">
      <LoginForm
        purpose="signIn"
        onSubmit={(body) => api.signIn({ body }).then(follow)}
        onForgot={(email) => router.navigate({ pathname: "/reset-password", params: { email } })}
      />
      <ProviderButtons onStep={follow} />
      <Button variant="quiet" label="I'm new here" onPress={() => router.replace("/sign-up")} />
    </AuthScreen>
  );
}
