import { expect, test } from "vitest";

import { twoStepPhoneSchema } from "./phone-number";

test.each(["+919876543210", " +91 98765-43210 ", "0091 (98765) 43210"])(
  "%j is one number",
  (phone) => {
    expect(twoStepPhoneSchema.parse({ phone })).toEqual({ phone: "+919876543210" });
  },
);

test.each(["98765 43210", "+91 987", "soon"])("%j is refused as a number", (phone) => {
  expect(() => twoStepPhoneSchema.parse({ phone })).toThrow("with its country code");
});
