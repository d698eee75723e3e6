import { DEFAULT_THANKS } from "@fingerpost/rules/blocks/form";
import type { ReactNode } from "react";

import { defineKind, type FieldsProps } from "../block-kind";
import { FormText } from "../controlled-fields";
import { FieldList } from "./form/field-list";
import { type FormValues, formValuesSchema, type TypedField, valuesOf } from "./form/values";

const EMAIL: TypedField = {
  key: null,
  label: "E-mail",
  kind: "email",
  required: true,
  options: "",
};
const NAME: TypedField = { ...EMAIL, label: "Name", kind: "text" };

function FormFields({ form: { control } }: FieldsProps<FormValues>): ReactNode {
  return (
    <>
      <FormText control={control} name="title" label="Title" />
      <FieldList control={control} />
      <FormText
        control={control}
        name="thanks"
        label="Thank-you line"
        placeholder={DEFAULT_THANKS}
        optional
      />
    </>
  );
}

export const formKind = defineKind<"form", FormValues>({
  name: "Form",
  icon: "clipboard-list",
  line: "Collect sign-ups and answers",
  schema: formValuesSchema,
  values: valuesOf,
  start: [
    {
      name: "E-mail sign-up",
      icon: "mail",
      line: "Ready to use: asks for an address",
      values: () => ({
        title: "Join my mailing list",
        thanks: "Thank you. You're on the list.",
        fields: [EMAIL],
      }),
    },
    {
      name: "Your own questions",
      icon: "list-plus",
      line: "Text, e-mail, phone and choice fields",
      values: () => ({ title: "", thanks: null, fields: [NAME, EMAIL] }),
    },
  ],
  unfinished: { title: "Form" },
  summary: ({ fields }) => fields.map(({ label }) => label).join(", "),
  Fields: FormFields,
});
