import type { BlockConfig } from "@fingerpost/rules/block-types";
import { formBlock, type FormField, newFieldKey } from "@fingerpost/rules/blocks/form";
import * as z from "zod";

import type { TypedConfig } from "../../block-kind";

/** Options are typed one to a line. A field that was never saved has no key yet. */
export type TypedField = Omit<FormField, "key" | "options"> & {
  key: string | null;
  options: string;
};

export type FormValues = { title: string; thanks: string | null; fields: TypedField[] };

export function valuesOf({ title, thanks = null, fields }: BlockConfig<"form">): FormValues {
  return {
    title,
    thanks,
    fields: fields.map((field) => ({ ...field, options: field.options.join("\n") })),
  };
}

function configOf(values: FormValues): TypedConfig<"form"> {
  const taken = values.fields.flatMap(({ key }) => key ?? []);
  const fields = values.fields.map((field) => {
    const key = field.key ?? newFieldKey(field.label, taken);
    taken.push(key);
    return { ...field, key, options: field.kind === "choice" ? field.options.split("\n") : [] };
  });
  return { ...values, fields };
}

export const formValuesSchema = z.transform(configOf).pipe(formBlock.schema);
