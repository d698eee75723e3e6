import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { useApi } from "../../lib/api";
import { AuthScreen } from "./auth-screen";
import { useFollowStep } from "./awaited-code";
import { LoginForm } from "./login-form";

export function ResetPasswordScreen(): ReactNode {
  const api = useApi();
  const follow = useFollowStep();
  const { email } = useLocalSearchParams<{ email?: string }>();
  return (
    <AuthScreen
      title="Reset password"
      lead="Choose a new one. It takes effect with the code that we mail you, and signs out your other devices."
    >
      <LoginForm
        purpose="reset"
        email={email}
        onSubmit={(body) => api.resetPassword({ body }).then(follow)}
      />
    </AuthScreen>
  );
}
