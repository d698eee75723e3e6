/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { DEFAULT_THANKS, type FormField } from "@fingerpost/rules/blocks/form";
import { answerName, asksForName } from "@fingerpost/rules/posted-form";
import type { ComponentProps, VNode } from "preact";

import { Disclosure } from "../parts/disclosure";
import { Face } from "../parts/face";
import { Field } from "../parts/field";
import { Notice } from "../parts/notice";
import type { BlockProps, BlockView } from "../scene";

function controlFor(field: FormField): Partial<ComponentProps<typeof Field>> {
  if (field.kind === "email") return { type: "email", autocomplete: "email" };
  if (field.kind === "phone") return { type: "tel", autocomplete: "tel" };
  if (field.kind === "choice") return { options: field.options };
  return asksForName(field) ? { autocomplete: "name" } : { multiline: true, rows: 2 };
}

function Questions({ id, config: { fields }, scene, attempt }: BlockProps<"form">): VNode {
  const errors = fields.map(({ key }) => attempt?.error?.fields?.[answerName(key)]);
  const typed = new Map(Object.entries(attempt?.values ?? {}));
  return (
    <form class="stack questions" method="post" action={`/submissions#${id}`}>
      {attempt?.error && (
        <Notice tone="error">
          {errors.some(Boolean) ? "Not sent yet. Check the answers below." : attempt.error.message}
        </Notice>
      )}
      {fields.map((field, index) => (
        <Field
          key={field.key}
          {...controlFor(field)}
          id={`${id}-${index}`}
          name={answerName(field.key)}
          label={field.label}
          hint={field.required ? undefined : "(optional)"}
          required={field.required}
          value={typed.get(field.key)}
          error={errors[index]}
        />
      ))}
      <input type="hidden" name="pageId" value={scene.pageId} />
      <input type="hidden" name="blockId" value={id} />
      <input class="remark" name="remark" autocomplete="off" />
      <Notice tone="error" />
      <button class="button">Send</button>
    </form>
  );
}

function Form(block: BlockProps<"form">): VNode {
  const { id, config, scene, attempt } = block;
  return (
    <Disclosure open={Boolean(attempt)} face={<Face block={block} title={config.title} />}>
      <div class={attempt?.done ? "response sent" : "response"}>
        <Questions {...block} />
        <div class="stack thanks" tabindex={-1}>
          <Notice tone="success">{config.thanks || DEFAULT_THANKS}</Notice>
          <a class="button quiet" href={`/${scene.slug}#${id}-0`}>
            Fill it in again
          </a>
        </div>
      </div>
    </Disclosure>
  );
}

export const formView: BlockView<"form"> = {
  View: Form,
  styles: ["styles/controls", "blocks/form"],
  scripts: ["blocks/form"],
};
