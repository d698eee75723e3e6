import { sendError } from "../http/errors";
import type { Module } from "../module";
import { exportContacts } from "./export";
import { acceptFormPosts, isFormPost, redirectToThanks, sendRefusedPost } from "./form-posts";
import { deleteContact, listContacts, listForms } from "./list";
import { submitForm } from "./submit";

export const contactsModule: Module = {
  routes({ on, app }, context) {
    const { db } = context;
    acceptFormPosts(app, context);

    on(
      "submitForm",
      async ({ body, request, reply }) => {
        const id = await submitForm(context, body);
        return isFormPost(request) ? redirectToThanks(reply, body) : { id };
      },
      {
        errorHandler: (error, request, reply) =>
          isFormPost(request)
            ? sendRefusedPost(context, error, reply)
            : sendError(error, request, reply),
      },
    );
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
