/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from "preact";

import type { BlockProps, BlockView } from "../scene";
import { Disclosure } from "./disclosure";
import { Field } from "./field";
import { Notice } from "./notice";

/** What the view of every block with a checkout needs. */
export const CHECKOUT_NEEDS = {
  styles: ["styles/controls"],
  scripts: ["parts/checkout"],
  leadsToPayment: true,
} satisfies Partial<BlockView<never>>;

/** The props of one control, with what was typed in it and what was wrong with that. */
export function controlOf(
  { id, attempt }: Pick<BlockProps, "id" | "attempt">,
  name: string,
): { id: string; name: string; value?: string; error?: string } {
  return {
    id: `${id}-${name}`,
    name,
    value: attempt?.values[name],
    error: attempt?.error?.fields?.[name],
  };
}

interface CheckoutProps {
  block: Pick<BlockProps, "id" | "scene" | "attempt">;
  face: VNode;
  path: "/orders" | "/bookings";
  button: string;
  price?: string;
  note?: string;
  children?: ComponentChildren;
}

/** A plain post, which the server redirects to the provider's page. So it needs no script. */
export function Checkout({
  block,
  face,
  path,
  button,
  price,
  note,
  children,
}: CheckoutProps): VNode {
  const { id, scene, attempt } = block;
  return (
    <Disclosure open={Boolean(attempt)} face={face}>
      <form class="stack checkout" method="post" action={`${path}#${id}`}>
        {attempt?.error && !attempt.error.fields && (
          <Notice tone="error">{attempt.error.message}</Notice>
        )}
        {children}
        <Field
          {...controlOf(block, "email")}
          label="E-mail"
          type="email"
          autocomplete="email"
          required
        />
        <input type="hidden" name="pageId" value={scene.pageId} />
        <input type="hidden" name="blockId" value={id} />
        {price && <input type="hidden" name="shownPrice" value={price} />}
        <button class="button">{button}</button>
        <p class="hint">{note ?? "You pay on Razorpay’s page, and get a receipt by e-mail."}</p>
      </form>
    </Disclosure>
  );
}
