import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { useApi } from "../../lib/api";
import { AuthScreen } from "./auth-screen";
import { useAwaitedCode, useFollowStep } from "./awaited-code";
import { askForCode, CodeForm } from "./code-form";

export function CodeScreen(): ReactNode {
  const api = useApi();
  const follow = useFollowStep();
  const { data: awaited, isPending } = useAwaitedCode();
  if (!awaited) return isPending ? null : <Redirect href="/sign-in" />;

  const { challenge, sentTo } = awaited;
  return (
    <AuthScreen
      title={sentTo.includes("@") ? "Check your mail" : "Check your texts"}
      lead={askForCode(sentTo)}
    >
      <CodeForm
        key={challenge}
        challenge={challenge}
        onSubmit={(body) => api.submitCode({ body }).then(follow)}
      />
    </AuthScreen>
  );
}
