import type { Security } from "@fingerpost/contract/routes/accounts";
import { PROVIDER_NAMES } from "@fingerpost/rules/accounts";
import { Group, ListRow, Switch } from "@fingerpost/ui";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { useApi } from "../../lib/api";
import { updateUser, useUser } from "../../lib/session";
import { PasswordSheet } from "./password-sheet";
import { PhoneSheet } from "./phone-sheet";
import { useSecurity } from "./queries";
import { useBiometricLock } from "./use-biometric-lock";
import type { AfterSignIn } from "./use-recent-sign-in";

function describeWaysIn({ waysIn }: Security): string {
  const names = waysIn.map((way) => (way === "email" ? "your password" : PROVIDER_NAMES[way]));
  return `You sign in with ${names.join(" or ")}.`;
}

export function SecurityGroup({ afterSignIn }: { afterSignIn: AfterSignIn }): ReactNode {
  const api = useApi();
  const { twoStepEnabled } = useUser();
  const { data: security, refetch } = useSecurity();
  const lock = useBiometricLock();
  const [sheet, setSheet] = useState<"password" | "phone">();
  const twoStep = useMutation({
    mutationFn: (isOn: boolean) => api.changeAccount({ body: { twoStepEnabled: isOn } }),
    onSuccess: updateUser,
  });
  const passwordTitle =
    security?.waysIn.includes("email") === false ? "Add a password" : "Change password";

  function closeSheet(): void {
    setSheet(undefined);
    void refetch();
  }

  return (
    <>
      <Group title="Security" footer={security && describeWaysIn(security)}>
        <ListRow
          icon="shield-check"
          title="Two-step sign-in"
          subtitle="Asks for a code as well"
          trailing={
            <Switch
              label="Two-step sign-in"
              value={twoStepEnabled}
              onChange={(isOn) => afterSignIn(() => twoStep.mutate(isOn))}
            />
          }
        />
        {twoStepEnabled && security?.canText && (
          <ListRow
            icon="message-square"
            title="Send codes"
            subtitle={security.phone ? `By text to ${security.phone}` : "By mail"}
            onPress={() => afterSignIn(() => setSheet("phone"))}
          />
        )}
        {lock && (
          <ListRow
            icon="fingerprint-pattern"
            title="Biometric unlock"
            subtitle="Asks for your face or fingerprint when the app starts"
            trailing={<Switch label="Biometric unlock" value={lock.isOn} onChange={lock.set} />}
          />
        )}
        <ListRow
          icon="key-round"
          title={passwordTitle}
          onPress={() => afterSignIn(() => setSheet("password"))}
        />
      </Group>
      {sheet === "password" && <PasswordSheet title={passwordTitle} onClose={closeSheet} />}
      {sheet === "phone" && <PhoneSheet hasPhone={!!security?.phone} onClose={closeSheet} />}
    </>
  );
}
