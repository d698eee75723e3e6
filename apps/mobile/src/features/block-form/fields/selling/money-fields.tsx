import { CURRENCIES, type Currency, CURRENCY_CODES } from "@fingerpost/rules/currencies";
import type { Page } from "@fingerpost/rules/page";
import { Banner, Button, Row, Stack } from "@fingerpost/ui";
import type { ReactNode } from "react";
import type { Control, FieldPath } from "react-hook-form";

import { useUser } from "../../../../lib/session";
import { FormSelect, FormText } from "../../controlled-fields";
import { useWayOut } from "../../open-form";

const OPTIONS = CURRENCY_CODES.map((value) => ({
  value,
  label: value,
  detail: CURRENCIES[value].name,
}));

export function CurrencyField<Values extends { currency: Currency }>({
  control,
}: {
  control: Control<Values>;
}): ReactNode {
  return (
    <FormSelect
      control={control}
      name={"currency" as FieldPath<Values>}
      label="Currency"
      options={OPTIONS}
    />
  );
}

export function PriceFields<Values extends { price: string; currency: Currency }>({
  control,
  placeholder,
}: {
  control: Control<Values>;
  placeholder?: string;
}): ReactNode {
  return (
    <Row gap="md" align="start">
      <Stack grow>
        <FormText
          control={control}
          name={"price" as FieldPath<Values>}
          label="Price"
          kind="decimal"
          placeholder={placeholder}
        />
      </Stack>
      <Stack grow>
        <CurrencyField control={control} />
      </Stack>
    </Row>
  );
}

export function PaymentsNotice({ page }: { page: Page }): ReactNode {
  const isOwner = useUser().id === page.ownerId;
  const connect = useWayOut("Connect payments", "/payments");
  if (page.paymentsActive) return null;
  const who = isOwner ? "you connect" : `${page.ownerEmail} connects`;
  return (
    <Stack gap="sm">
      <Banner
        tone="warning"
        icon="wallet"
        message={`Visitors see this once ${who} a Razorpay account.`}
      />
      {isOwner && <Button variant="secondary" size="sm" {...connect} />}
    </Stack>
  );
}
