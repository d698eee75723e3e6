import { Button } from "@fingerpost/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useApi } from "../../lib/api";
import { AuthScreen } from "./auth-screen";
import { useFollowStep } from "./awaited-code";
import { LoginForm } from "./login-form";
import { ProviderButtons } from "./provider-buttons";

export function SignUpScreen(): ReactNode {
  const api = useApi();
  const follow = useFollowStep();
  return (
    <AuthScreen
      title="Sign up"
      lead="Your first page is free. We'll mail you a code to confirm your address."
    >
      <LoginForm purpose="signUp" onSubmit={(body) => api.signUp({ body }).then(follow)} />
      <ProviderButtons onStep={follow} />
      <Button
        variant="quiet"
        label="I have an account"
        onPress={() => router.replace("/sign-in")}
      />
    </AuthScreen>
  );
}
