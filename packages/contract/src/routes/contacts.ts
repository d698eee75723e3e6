import { contactSchema } from "@fingerpost/rules/contacts";
import { idSchema } from "@fingerpost/rules/ids";
import { urlSchema } from "@fingerpost/rules/urls";
import * as z from "zod";

import { omissible } from "../omissible";
import { defineRoutes } from "../route";

const submissionSchema = z.object({
  id: omissible(idSchema),
  pageId: idSchema,
  blockId: idSchema,
  values: z.record(z.string(), z.unknown()),
  /** The honeypot: people never see this field, so only a program fills it in. */
  remark: z.string().nullish(),
});
export type Submission = z.output<typeof submissionSchema>;

const filterSchema = z.object({ blockId: omissible(idSchema) });

const contactFormSchema = z.object({ id: idSchema, title: z.string(), deleted: z.boolean() });
export type ContactForm = z.output<typeof contactFormSchema>;

export const webhookChoicesSchema = z.object({ url: urlSchema, active: z.boolean().default(true) });
export type WebhookChoices = z.output<typeof webhookChoicesSchema>;

const webhookSchema = webhookChoicesSchema.extend({ secret: z.string() });
export type Webhook = z.output<typeof webhookSchema>;

export const contactRoutes = defineRoutes({
  submitForm: {
    method: "POST",
    path: "/submissions",
    summary: "Answer a form on a published page; a repeated id is one submission",
    access: "public",
    body: submissionSchema,
    response: z.object({ id: idSchema }),
    status: 201,
  },
  listContacts: {
    method: "GET",
    path: "/pages/:id/contacts",
    summary: "Submissions, newest first",
    access: "edit",
    query: filterSchema.extend({ cursor: omissible(z.string()) }),
    response: z.object({ contacts: z.array(contactSchema), nextCursor: z.string().nullable() }),
  },
  listContactForms: {
    method: "GET",
    path: "/pages/:id/forms",
    summary: "The page's forms, and deleted ones that still have contacts",
    access: "edit",
    response: z.object({ forms: z.array(contactFormSchema) }),
  },
  exportContacts: {
    method: "GET",
    path: "/pages/:id/contacts.csv",
    summary: "Every submission as CSV, newest first",
    access: "edit",
    query: filterSchema,
    response: z.string(),
    produces: "text/csv",
  },
  deleteContact: {
    method: "DELETE",
    path: "/pages/:id/contacts/:contactId",
    summary: "Delete a submission for good",
    access: "manage",
  },
  getWebhook: {
    method: "GET",
    path: "/pages/:id/webhook",
    summary: "The page's webhook, if it has one",
    access: "manage",
    response: z.object({ webhook: webhookSchema.nullable() }),
  },
  saveWebhook: {
    method: "PUT",
    path: "/pages/:id/webhook",
    summary: "Set the webhook's address and turn it on or off; the first call makes its secret",
    access: "manage",
    body: webhookChoicesSchema,
    response: webhookSchema,
  },
  replaceWebhookSecret: {
    method: "POST",
    path: "/pages/:id/webhook/secret",
    summary: "Sign with a new secret from now on",
    access: "manage",
    response: webhookSchema,
  },
  testWebhook: {
    method: "POST",
    path: "/pages/:id/webhook/test",
    summary: "Send one test delivery and say how it went",
    access: "manage",
    response: z.object({ delivered: z.boolean(), message: z.string() }),
  },
});
