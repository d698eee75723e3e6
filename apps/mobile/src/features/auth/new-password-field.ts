import { MIN_PASSWORD_CHARACTERS } from "@fingerpost/rules/accounts";

export const NEW_PASSWORD_FIELD = {
  label: "New password",
  kind: "newPassword",
  hint: `At least ${MIN_PASSWORD_CHARACTERS} characters.`,
} as const;
