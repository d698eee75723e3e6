import { chatAssistant } from "@fingerpost/providers/assistant";
import { afterEach, expect, it } from "vitest";

import { makePage } from "../support/server";
import { sharedServer } from "../support/shared-server";

const server = await sharedServer();
const model = server.standIns.assist;
const { write } = model;
afterEach(() => void (model.write = write));

async function asker() {
  const { api } = await server.signUp({ plan: "premium" });
  const { id: pageId } = await makePage(api, { title: "Kiln" });
  return (kind = "titles") =>
    api.suggest({ body: { pageId, kind, prompt: ' the "spring" sale ' } });
}

it("gives the model the prompt and the page, and offers only what the field would take", async () => {
  const ask = await asker();
  let asked;
  model.write = (messages) => {
    asked = JSON.parse(messages[1].content);
    return JSON.stringify({
      suggestions: [" Spring\nsale ", "Spring sale", "", "x".repeat(201), "<b>Sale</b>"],
    });
  };
  expect(await ask()).toEqual(["Spring sale", "<b>Sale</b>"]);
  expect(asked).toEqual({ page: { title: "Kiln", bio: "" }, prompt: 'the "spring" sale' });
});

it.each([
  ["fails", () => Promise.reject(new Error("Out of memory"))],
  ["answers in prose", () => "Here are some ideas!"],
  ["is cut off", () => '{"suggestions": ["Spring'],
  ["answers in another shape", () => '{"suggestions": [1]}'],
  ["suggests nothing", () => '{"suggestions": []}'],
])("says Try again when the model %s", async (_how, reply) => {
  const ask = await asker();
  model.write = reply;
  await expect(ask("bio")).rejects.toMatchObject({ status: 502, message: "Try again" });
});

it("gives up on a model that never answers", async () => {
  model.write = () => new Promise(() => {});
  const assistant = chatAssistant({ url: model.url, model: "any", timeoutMs: 50 });
  await expect(assistant.suggest("", "")).rejects.toMatchObject({ code: "ERR_CANCELED" });
});

it("allows 60 prompts an hour", async () => {
  const ask = await asker();
  const results = await Promise.allSettled(Array.from({ length: 61 }, () => ask()));
  expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    expect.stringMatching(/^Too many suggestions/),
  ]);
});
