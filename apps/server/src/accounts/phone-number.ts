import { parsePhoneNumberFromString } from "libphonenumber-js";
import * as z from "zod";

const NO_NUMBER = "Enter the number with its country code, like +91 98765 43210";

/** Checked here alone, which keeps the world's numbering plans out of the app. */
export const twoStepPhoneSchema = z.object({
  phone: z
    .string(NO_NUMBER)
    .overwrite((typed) => {
      const parsed = parsePhoneNumberFromString(typed.trim().replace(/^00/, "+"));
      return parsed?.isPossible() ? parsed.number : "";
    })
    .min(1, NO_NUMBER),
});
