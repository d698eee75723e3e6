/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { MAX_TEXT_CHARACTERS } from "@fingerpost/rules/limits";
import { REPORT_REASONS } from "@fingerpost/rules/reports";

import { Choices } from "../parts/choices";
import { Field } from "../parts/field";
import { Mark } from "../parts/mark";
import { Notice } from "../parts/notice";
import { plainDocument } from "../plain-document";
import type { Attempt, RenderedDocument } from "../scene";

export function reportForm(
  slug: string,
  attempt?: Pick<Attempt, "values" | "error">,
): RenderedDocument {
  const { values, error } = attempt ?? {};
  const typed = (name: string) => ({ name, value: values?.[name], error: error?.fields?.[name] });
  return plainDocument({
    title: "Report this page",
    children: (
      <>
        <p>
          Your report on <a href={`/${slug}`}>/{slug}</a> goes to the people who run this service.
          The page’s owner won’t see it.
        </p>
        <form class="stack" method="post">
          <Choices
            {...typed("reason")}
            legend="What is wrong?"
            options={REPORT_REASONS.map((reason) => ({ value: reason, label: reason }))}
            required
          />
          <Field
            {...typed("details")}
            id="details"
            label="Details"
            hint="(optional)"
            multiline
            maxlength={MAX_TEXT_CHARACTERS}
          />
          <Field
            {...typed("email")}
            id="email"
            label="Your e-mail address"
            hint="(if you’d like a reply)"
            type="email"
            autocomplete="email"
          />
          {error && !error.fields && <Notice tone="error">{error.message}</Notice>}
          <button class="button">Send report</button>
        </form>
      </>
    ),
  });
}

export function reportThanks(slug: string): RenderedDocument {
  return plainDocument({
    title: "Report sent",
    emblem: <Mark />,
    children: (
      <>
        <p>Thank you for telling us.</p>
        <a class="button quiet" href={`/${slug}`}>
          Back to the page
        </a>
      </>
    ),
  });
}
