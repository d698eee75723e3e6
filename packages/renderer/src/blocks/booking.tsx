/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { bookingPrice } from "@fingerpost/rules/blocks/booking";
import { formatPrice } from "@fingerpost/rules/money";
import { formatDuration, formatSlot, freeSlots, HOLD_MINUTES } from "@fingerpost/rules/slots";
import { zoneName } from "@fingerpost/rules/zone-names";
import type { VNode } from "preact";

import { Checkout, CHECKOUT_NEEDS, controlOf } from "../parts/checkout";
import { Choices } from "../parts/choices";
import { Disclosure } from "../parts/disclosure";
import { Face } from "../parts/face";
import { Field } from "../parts/field";
import { Notice } from "../parts/notice";
import type { BlockProps, BlockView } from "../scene";

function Booking(block: BlockProps<"booking">): VNode {
  const { config, scene, attempt } = block;
  const money = bookingPrice(config);
  const price = formatPrice(money);
  const detail = `${formatDuration(config.durationMinutes)} · ${price}`;
  const face = { block, title: config.title };
  const options = freeSlots(config, scene.now, scene.taken).map((value) => ({
    value,
    label: formatSlot(value, scene.timeZone, scene.now),
  }));

  if (options.length === 0) {
    return (
      <Disclosure open={Boolean(attempt)} face={<Face {...face} detail="No times left" />}>
        <Notice tone={attempt ? "error" : "info"}>
          {attempt && "That wasn’t booked. "}No times are free right now.
        </Notice>
      </Disclosure>
    );
  }
  return (
    <Checkout
      block={block}
      face={<Face {...face} detail={detail} action="Book" />}
      price={price}
      path="/bookings"
      button={money ? `Book and pay ${price}` : "Book this time"}
      note={
        money
          ? `The time is held for ${HOLD_MINUTES} minutes while you pay on Razorpay’s page.`
          : "You get a confirmation by e-mail."
      }
    >
      <div class="slots">
        <Choices
          {...controlOf(block, "slotStart")}
          legend={
            <>
              Time <span class="hint">({zoneName(scene.timeZone)})</span>
            </>
          }
          options={options}
          required
        />
        <input type="hidden" name="timeZone" />
      </div>
      <Field {...controlOf(block, "name")} label="Name" autocomplete="name" required />
    </Checkout>
  );
}

export const bookingView: BlockView<"booking"> = {
  View: Booking,
  ...CHECKOUT_NEEDS,
  styles: [...CHECKOUT_NEEDS.styles, "blocks/booking"],
  scripts: [...CHECKOUT_NEEDS.scripts, "blocks/booking"],
};
