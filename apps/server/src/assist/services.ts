import { type Assistant, chatAssistant } from "@fingerpost/providers/assistant";
import * as z from "zod";

import { allOrNone, type SettingsOf } from "../settings-shape";

export const assistSettings = {
  AI_URL: z
    .url({ protocol: /^https?$/, error: "must be an address like http://localhost:8080/v1" })
    .optional(),
  AI_MODEL: z.string().optional(),
  AI_KEY: z.string().optional(),
};

export interface AssistServices {
  assistant?: Assistant;
}

export function assistServices(settings: SettingsOf<typeof assistSettings>): AssistServices {
  const set = allOrNone(settings, ["AI_URL", "AI_MODEL"]);
  return {
    assistant: set && chatAssistant({ url: set.AI_URL, model: set.AI_MODEL, key: settings.AI_KEY }),
  };
}
