import { QueryClientProvider } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import { type ReactNode, useState } from "react";

import { createQueryClient } from "../../lib/query-client";
import { useSession } from "../../lib/session";
import { ScreenStack } from "./screen-stack";
import { wantedAddress } from "./wanted-address";

export function SignedOutLayout(): ReactNode {
  const [client] = useState(createQueryClient);
  if (useSession()) return <Redirect href={wantedAddress()} />;
  return (
    <QueryClientProvider client={client}>
      <ScreenStack />
    </QueryClientProvider>
  );
}
