import { submissionFrom } from "@fingerpost/rules/posted-form";

import { acceptFormPosts, blockAddressSchema, isFormPost } from "../http/form-posts";
import type { Module } from "../module";
import { sendNotFound, sendPageAgain } from "../public-page/send";
import { limitPublicWrites } from "../visits/rate-limits";
import { visitorOf } from "../visits/visitor";
import { exportContacts } from "./export";
import { deleteContact, listContacts, listForms } from "./list";
import { submitForm } from "./submit";

export const contactsModule: Module = {
  routes({ on, app }, context) {
    const { db } = context;

    on(
      "submitForm",
      async ({ body, request, reply }) => {
        limitPublicWrites(context, visitorOf(context, request, body.pageId));
        const id = await submitForm(context, body);
        if (!isFormPost(request)) return { id };
        // A redirect, so that reloading the thank-you sends nothing again.
        return reply.redirect(`/submissions/${body.pageId}/${body.blockId}#${body.blockId}`, 303);
      },
      acceptFormPosts(app, context, submissionFrom),
    );
    app.get("/submissions/:pageId/:blockId", async (request, reply) => {
      const form = blockAddressSchema.safeParse(request.params).data;
      if (!form) return sendNotFound(reply);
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
