import { paymentKeysSchema } from "@fingerpost/rules/selling";
import { Button, Card, Row, Text, TextField } from "@fingerpost/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";

import { inputProps } from "../../lib/input-props";
import { useConnectPayments } from "./queries";

const STEPS = [
  "Sign in to your Razorpay dashboard.",
  "Open Account & Settings, then API Keys.",
  "Generate a key, and paste both of its parts here.",
];

const resolver = zodResolver(paymentKeysSchema);

export function KeysForm(): ReactNode {
  const connect = useConnectPayments();
  const { control, handleSubmit, setError } = useForm({
    resolver,
    defaultValues: { keyId: "", keySecret: "" },
  });
  const keyId = useController({ control, name: "keyId" });
  const keySecret = useController({ control, name: "keySecret" });
  const submit = handleSubmit((keys) =>
    connect.mutate(keys, {
      onSuccess({ status }) {
        if (status === "failed")
          setError("keySecret", { message: "Check that this secret belongs to that key ID" });
      },
    }),
  );

  return (
    <>
      <Card gap="sm">
        <Text variant="heading" heading={2}>
          Find your keys
        </Text>
        {STEPS.map((step, index) => (
          <Row key={step} gap="sm" align="start">
            <Text tone="muted">{index + 1}.</Text>
            <Text grow>{step}</Text>
          </Row>
        ))}
      </Card>
      <TextField {...inputProps(keyId)} label="Key ID" kind="plain" placeholder="rzp_live_…" />
      <TextField
        {...inputProps(keySecret)}
        label="Key secret"
        kind="secret"
        hint="It is stored encrypted, and never shown again."
        onSubmitEditing={() => void submit()}
      />
      <Button label="Connect" loading={connect.isPending} onPress={submit} />
    </>
  );
}
