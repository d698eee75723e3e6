import { SECOND_MS } from "@fingerpost/rules/time";
import axios from "axios";
import * as z from "zod";

export interface Assistant {
  /** Rejects when the model fails, takes too long or answers in another shape. */
  suggest(instructions: string, request: string): Promise<string[]>;
}

interface ModelServer {
  /** The address that `/chat/completions` follows, usually ending in `/v1`. */
  url: string;
  model: string;
  key?: string;
  timeoutMs?: number;
}

const MAX_REPLY_TOKENS = 800;
const MAX_REPLY_BYTES = 1_000_000;

const answerSchema = z.object({ suggestions: z.array(z.string()) });
const choiceSchema = z.object({ message: z.object({ content: z.string() }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

/** Chat completions as llama.cpp, Ollama and vLLM all speak them. */
export function chatAssistant({
  url,
  model,
  key,
  timeoutMs = 40 * SECOND_MS,
}: ModelServer): Assistant {
  const http = axios.create({
    baseURL: url,
    headers: key ? { Authorization: `Bearer ${key}` } : {},
    maxContentLength: MAX_REPLY_BYTES,
    proxy: false,
  });
  return {
    async suggest(instructions, request) {
      const body = {
        model,
        messages: [
          {
            role: "system",
            content: `${instructions} Answer only with JSON: {"suggestions": ["…"]}`,
          },
          { role: "user", content: request },
        ],
        max_tokens: MAX_REPLY_TOKENS,
        stream: false,
        response_format: {
          type: "json_schema",
          json_schema: { name: "suggestions", schema: z.toJSONSchema(answerSchema) },
        },
        // A thinking model would spend all its tokens before it answered.
        chat_template_kwargs: { enable_thinking: false },
        reasoning_effort: "none",
      };
      const { data } = await http.post("/chat/completions", body, {
        signal: AbortSignal.timeout(timeoutMs),
      });
      const [{ message }] = completionSchema.parse(data).choices;
      return answerSchema.parse(JSON.parse(message.content)).suggestions;
    },
  };
}
