import { linkBlock } from "@fingerpost/rules/blocks/link";
import { pastedLinks, suggestedTitle, withLineBreaks } from "@fingerpost/rules/pasted-links";
import { shortUrl, urlSchema } from "@fingerpost/rules/urls";
import { type ReactNode, useRef, useState } from "react";

import { AssistField } from "../../assist/assist-field";
import { defineKind, type FieldsProps, type TypedConfig } from "../block-kind";
import { FormPicture, FormText } from "../controlled-fields";

function LinkFields({
  form,
  page,
  isNew,
  onPasteList,
}: FieldsProps<TypedConfig<"link">>): ReactNode {
  const before = useRef({ typed: "", suggestion: "" });
  const [isSuggested, setSuggested] = useState(false);

  function followUrl(typed: string): void {
    const wasPasted = typed.length > before.current.typed.length + 1;
    before.current.typed = typed;
    if (onPasteList && wasPasted) {
      const lines = withLineBreaks(typed);
      if (pastedLinks(lines).links.length > 1) return onPasteList(lines);
    }
    const title = form.getValues("title");
    if (title !== "" && title !== before.current.suggestion) return;
    const url = urlSchema.safeParse(typed).data;
    before.current.suggestion = url ? suggestedTitle(url) : "";
    setSuggested(true);
    form.setValue("title", before.current.suggestion, {
      shouldDirty: true,
      shouldValidate: Boolean(url),
    });
  }

  return (
    <>
      <FormText
        control={form.control}
        name="url"
        label="URL"
        kind="url"
        placeholder="example.com/shop"
        autoFocus={isNew}
        onChangeText={followUrl}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("title")}
      />
      <FormText
        control={form.control}
        name="title"
        label="Title"
        selectTextOnFocus={isSuggested}
        onChangeText={() => setSuggested(false)}
      />
      <AssistField control={form.control} name="title" kind="titles" page={page} />
      <FormPicture control={form.control} name="imageUrl" label="Thumbnail" shape="square" />
    </>
  );
}

export const linkKind = defineKind<"link">({
  name: "Link",
  icon: "link",
  line: "Send people to any web address",
  schema: linkBlock.schema,
  values: (config) => ({ imageUrl: null, ...config }),
  start: () => ({ url: "", title: "", imageUrl: null }),
  unfinished: { title: "Your link", url: "https://example.com" },
  summary: (config) => shortUrl(config.url),
  Fields: LinkFields,
});
