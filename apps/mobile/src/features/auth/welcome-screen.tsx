import { Banner, Button, Mark, Row, Screen, Stack, Text, useIsWide } from "@fingerpost/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { wantedAddress } from "../app-frame/wanted-address";
import { BesidePicture, Headline } from "./auth-screen";
import { useAwaitedCode } from "./awaited-code";
import { Picture } from "./picture/picture";

export function WelcomeScreen(): ReactNode {
  const isWide = useIsWide();
  return (
    <BesidePicture>
      <Screen width="narrow" centered={isWide} footer={!isWide && <WaysIn />}>
        <Row gap="md" paddingY="sm">
          <Mark size={isWide ? "md" : "sm"} />
          <Text variant="title">Fingerpost</Text>
        </Row>
        {!isWide && <Picture />}
        <Headline
          title="One link that points&nbsp;the&nbsp;way"
          lead="Put your links, shop and sign-ups on one page. Then learn which order earns the taps."
        />
        {isWide && <WaysIn />}
      </Screen>
    </BesidePicture>
  );
}

function WaysIn(): ReactNode {
  const awaited = useAwaitedCode().data;
  return (
    <Stack gap="sm">
      {!awaited && wantedAddress().startsWith("/pages/") && (
        <Banner
          tone="accent"
          icon="users"
          message="Invited to a page? Start or sign in with the address that got the invitation."
        />
      )}
      {awaited && (
        <Banner
          tone="accent"
          icon="mail"
          message="We sent you a code."
          action={{ label: "Enter it", onPress: () => router.navigate("/code") }}
        />
      )}
      <Button label="Start for free" onPress={() => router.navigate("/sign-up")} />
      <Button variant="secondary" label="Sign in" onPress={() => router.navigate("/sign-in")} />
    </Stack>
  );
}
