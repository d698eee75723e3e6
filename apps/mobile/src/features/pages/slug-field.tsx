import { TextField, type TextFieldProps } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { useServices } from "../../lib/services";
import { withoutScheme } from "./short-link";

export function SlugField(props: Omit<TextFieldProps, "label">): ReactNode {
  const { apiUrl } = useServices();
  return (
    <TextField
      label="Slug"
      kind="plain"
      prefix={`${withoutScheme(apiUrl)}/`}
      hint="The end of your link: 3 to 30 letters, digits or hyphens."
      enterKeyHint="done"
      {...props}
    />
  );
}
