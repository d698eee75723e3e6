import type { SignInStep } from "@fingerpost/contract/routes/accounts";
import { type ClientIds, IDENTITY_PROVIDERS, PROVIDER_NAMES } from "@fingerpost/rules/accounts";
import { MINUTE_MS } from "@fingerpost/rules/time";
import { Banner, Button, Divider, Row, Stack, Text } from "@fingerpost/ui";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { useApi } from "../../lib/api";
import { useServices } from "../../lib/services";
import { ProviderLogo } from "./identity/logos";
import { useAttempt } from "./use-attempt";

const NEW_NONCE_EVERY_MS = 20 * MINUTE_MS;

interface Props {
  /** Limits the choice to one account, by its own ways in. */
  account?: { id: string; waysIn: string[] };
  onStep: (step: SignInStep) => Promise<void>;
}

/** A button for each provider that is set up on the server for this platform. */
export function ProviderButtons({ account, onStep }: Props): ReactNode {
  const api = useApi();
  const { identity } = useServices();
  // The nonce is fetched ahead: a browser allows a pop-up only straight after a press.
  const { data: options, refetch } = useQuery({
    queryKey: ["sign-in options"],
    queryFn: () => api.getSignInOptions(),
    refetchInterval: NEW_NONCE_EVERY_MS,
    meta: { persist: false },
  });
  const isWayIn = (way: string): boolean => account?.waysIn.includes(way) ?? true;
  const offers = IDENTITY_PROVIDERS.filter(isWayIn).flatMap((provider) => {
    const prompt = identity?.[provider];
    const clientId = options?.clientIds[provider][Platform.OS as keyof ClientIds];
    return prompt && clientId ? { provider, prompt, clientId, nonce: options.nonce } : [];
  });

  const attempt = useAttempt(
    async ({ provider, prompt, clientId, nonce }: (typeof offers)[number]) => {
      const tokens = await prompt({ clientId, nonce });
      if (!tokens) return;
      void refetch();
      await onStep(await api.signIn({ body: { ...tokens, provider, nonce, userId: account?.id } }));
    },
  );

  if (offers.length === 0) return null;
  return (
    <Stack gap="sm">
      {isWayIn("email") && (
        <Row gap="md" paddingY="xs">
          <Stack grow>
            <Divider />
          </Stack>
          <Text variant="caption" tone="muted">
            or
          </Text>
          <Stack grow>
            <Divider />
          </Stack>
        </Row>
      )}
      {!attempt.isOffline && !!attempt.failure && (
        <Banner tone="danger" message={attempt.failure} />
      )}
      {offers.map((offer) => (
        <Button
          key={offer.provider}
          variant="secondary"
          label={`Continue with ${PROVIDER_NAMES[offer.provider]}`}
          leading={<ProviderLogo provider={offer.provider} />}
          disabled={attempt.isPending || attempt.isOffline}
          onPress={() => attempt.start(offer)}
        />
      ))}
    </Stack>
  );
}
