import { Mark, Row, Screen, Stack, Text, useIsWide } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { goBack } from "../../lib/go-back";
import { Picture } from "./picture/picture";

/** On wide screens, sets the picture beside a signed-out screen. */
export function BesidePicture({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  return (
    <Row grow align="stretch">
      <Stack grow>{children}</Stack>
      {isWide && (
        <Stack grow padding="lg">
          <Picture />
        </Stack>
      )}
    </Row>
  );
}

interface Words {
  title: string;
  lead: string;
}

export function Headline({ title, lead }: Words): ReactNode {
  return (
    <Stack gap="sm" paddingY="sm">
      <Text variant="display" heading={1}>
        {title}
      </Text>
      <Text tone="muted">{lead}</Text>
    </Stack>
  );
}

export function AuthScreen({ children, ...words }: Words & { children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  return (
    <BesidePicture>
      <Screen width="narrow" centered={isWide} onBack={() => goBack("/welcome")} actions={<Mark />}>
        <Headline {...words} />
        {children}
      </Screen>
    </BesidePicture>
  );
}
