import { submissionFrom } from "@fingerpost/rules/posted-form";
import * as z from "zod";

import { acceptFormPosts, blockAddressSchema, isFormPost } from "../http/form-posts";
import type { Module } from "../module";
import { sendNotFound, sendPageAgain } from "../public-page/send";
import { limitPublicWrites } from "../visits/rate-limits";
import { visitorOf } from "../visits/visitor";
import { exportContacts } from "./export";
import { deleteContact, listContacts, listForms } from "./list";
import { clearResendKeys, noteThanked, resendKeyOf } from "./resends";
import { submitForm } from "./submit";

const thanksSchema = z.object({ sent: z.base64url() });

export const contactsModule: Module = {
  jobs: [clearResendKeys],
  routes({ on, app }, context) {
    const { db } = context;

    on(
      "submitForm",
      async ({ body, request, reply }) => {
        const visitor = visitorOf(context, request, body.pageId);
        limitPublicWrites(context, visitor);
        if (!isFormPost(request)) return { id: await submitForm(context, body) };
        const sent = resendKeyOf(context, visitor, body);
        await submitForm(context, body, sent);
        // A redirect, so that reloading the thank-you sends nothing again.
        const { pageId, blockId } = body;
        return reply.redirect(`/submissions/${pageId}/${blockId}?sent=${sent}#${blockId}`, 303);
      },
      acceptFormPosts(app, context, submissionFrom),
    );
    app.get("/submissions/:pageId/:blockId", async (request, reply) => {
      const form = blockAddressSchema.safeParse(request.params).data;
      if (!form) return sendNotFound(reply);
      const sent = thanksSchema.safeParse(request.query).data?.sent;
      if (sent) await noteThanked(context, sent);
      return sendPageAgain(context, reply, form.pageId, { ...form, values: {}, done: true });
    });

    on("listContacts", ({ member: { pageId }, query: { blockId, cursor } }) =>
      listContacts(db, { pageId, blockId }, cursor),
    );
    on("listContactForms", async ({ member }) => ({ forms: await listForms(db, member.pageId) }));
    on("exportContacts", async ({ member: { pageId }, query, reply }) => {
      const csv = await exportContacts(db, { pageId, ...query });
      return reply
        .type("text/csv; charset=utf-8")
        .header("content-disposition", 'attachment; filename="contacts.csv"')
        .send(csv);
    });
    on("deleteContact", ({ member, params }) => deleteContact(db, member.pageId, params.contactId));
  },
};
