import { type AssistServices, assistServices } from "@fingerpost/server/assist/services";
import Fastify from "fastify";

import type { StandIn, StandInOptions } from "./stand-in";

type Messages = { role: string; content: string }[];

export interface AssistStandIn extends StandIn<AssistServices> {
  url: string;
  /** Writes the model's reply. A test may put another in its place. */
  write(messages: Messages): string | Promise<string>;
}

/** There is no model here: it rewords the prompt from templates. */
function reword([system, user]: Messages): string {
  const { page, prompt } = JSON.parse(user?.content ?? "") as {
    page: { title: string };
    prompt: string;
  };
  const topic = prompt.slice(0, 100).replace(/[.!?]+$/, "");
  const opening = topic.charAt(0).toUpperCase() + topic.slice(1);
  const suggestions = system?.content.includes("bios")
    ? [
        `${opening}. Everything from ${page.title} is below.`,
        `Welcome to ${page.title}: ${topic}.`,
        `${opening}, made with care.`,
      ]
    : [opening, `See ${topic}`, `New: ${topic}`];
  return JSON.stringify({ suggestions });
}

/** A chat completions server on loopback, behind the real adapter. */
export async function startAssistStandIn(_options: StandInOptions): Promise<AssistStandIn> {
  const app = Fastify({ forceCloseConnections: true });
  app.post<{ Body: { messages: Messages } }>("/v1/chat/completions", async ({ body }) => ({
    choices: [
      {
        finish_reason: "stop",
        message: { role: "assistant", content: await standIn.write(body.messages) },
      },
    ],
  }));
  const url = `${await app.listen({ host: "127.0.0.1", port: 0 })}/v1`;

  const standIn: AssistStandIn = {
    url,
    write: reword,
    services: assistServices({ AI_URL: url, AI_MODEL: "templates" }),
    stop: () => app.close(),
  };
  return standIn;
}
