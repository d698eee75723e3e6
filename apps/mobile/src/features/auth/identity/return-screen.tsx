import { Screen, Spinner } from "@fingerpost/ui";
import { Redirect } from "expo-router";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { type ReactNode, useState } from "react";

/** In a browser, the pop-up hands its address to the window that opened it, which closes it. */
export function ReturnScreen(): ReactNode {
  const [{ type }] = useState(() => maybeCompleteAuthSession());
  if (type === "failed") return <Redirect href="/" />;
  return (
    <Screen centered>
      <Spinner label="Signing in" />
    </Screen>
  );
}
