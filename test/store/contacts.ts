import { randomUUID } from "node:crypto";

import type { Webhook } from "@fingerpost/contract/routes/contacts";
import { checkedAnswers, emailAmong } from "@fingerpost/rules/answers";
import { type Contact, exportHeader, exportKeys, exportRow } from "@fingerpost/rules/contacts";
import { csvLines } from "@fingerpost/rules/csv";

import { type Handlers, perStore, type State } from "./core/state";

const contactsOf = perStore(() => new Map<string, Contact>());
const webhooksOf = perStore(() => new Map<string, Webhook>());

const newSecret = () => `whsec_${randomUUID().replaceAll("-", "")}`;

function formsOn(state: State, pageId: string) {
  const { page, deleted } = state.pages.get(pageId)!;
  return [...page.blocks, ...deleted].filter((block) => block.type === "form");
}

function listed(state: State, pageId: string, blockId?: string) {
  return [...contactsOf(state).values()]
    .filter((contact) => contact.pageId === pageId && (!blockId || contact.blockId === blockId))
    .reverse();
}

function keepWebhook(state: State, pageId: string, changes: Partial<Webhook>) {
  const webhook = { secret: newSecret(), ...webhooksOf(state).get(pageId), ...changes } as Webhook;
  webhooksOf(state).set(pageId, webhook);
  return webhook;
}

export const handlers: Handlers = {
  submitForm({ state, body: { id = randomUUID(), pageId, blockId, values: typed } }) {
    const { title, fields } = formsOn(state, pageId).find((form) => form.id === blockId)!.config;
    const values = checkedAnswers(fields, typed);
    contactsOf(state).set(id, {
      id,
      pageId,
      blockId,
      blockTitle: title,
      questions: fields.map(({ key, label, kind }) => ({ key, label, kind })),
      values,
      email: emailAmong(fields, values),
      createdAt: new Date().toISOString(),
      webhookStatus: "none",
      webhookPending: false,
    });
    return { id };
  },
  listContacts: ({ state, page, query }) => ({
    contacts: listed(state, page.id, query.blockId),
    nextCursor: null,
  }),
  listContactForms: ({ state, page }) => ({
    forms: formsOn(state, page.id).map(({ id, config, deleted }) => ({
      id,
      title: config.title,
      deleted,
    })),
  }),
  exportContacts({ state, page, query }) {
    const contacts = listed(state, page.id, query.blockId);
    const keys = exportKeys(contacts.map((contact) => contact.questions));
    return csvLines([
      exportHeader(keys),
      ...contacts.map((contact) => exportRow(contact, contact.blockTitle, keys)),
    ]);
  },
  deleteContact: ({ state, params }) => void contactsOf(state).delete(params.contactId),
  getWebhook: ({ state, page }) => ({ webhook: webhooksOf(state).get(page.id) ?? null }),
  saveWebhook: ({ state, page, body }) => keepWebhook(state, page.id, body),
  replaceWebhookSecret: ({ state, page }) => keepWebhook(state, page.id, { secret: newSecret() }),
};
