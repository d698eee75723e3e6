import { photoBlock } from "@fingerpost/rules/blocks/photo";
import { shortUrl } from "@fingerpost/rules/urls";

import { defineKind } from "../block-kind";
import { FormPicture, FormText } from "../controlled-fields";

const BLANK = { imageUrl: "", alt: null, caption: null, url: null };

export const photoKind = defineKind<"photo">({
  name: "Photo",
  icon: "image",
  line: "Show a picture from your library",
  schema: photoBlock.schema,
  values: (config) => ({ ...BLANK, ...config }),
  start: () => BLANK,
  summary: ({ url }) => (url ? shortUrl(url) : "Photo"),
  Fields: ({ form: { control } }) => (
    <>
      <FormPicture control={control} name="imageUrl" label="Photo" shape="wide" />
      <FormText
        optional
        control={control}
        name="alt"
        label="Description"
        hint="Read aloud to visitors who can't see the photo."
      />
      <FormText optional control={control} name="caption" label="Caption" placeholder="Optional" />
      <FormText
        optional
        control={control}
        name="url"
        label="Link"
        kind="url"
        placeholder="Optional"
        hint="Where a tap on the photo leads."
      />
    </>
  ),
});
