import type { Api } from "@fingerpost/contract/client";
import Papa from "papaparse";

import { makePage, type TestServer } from "./server";

export const FIELDS = {
  name: { key: "name", label: "Name", kind: "text" as const },
  email: { key: "email", label: "E-mail", kind: "email" as const, required: true },
  phone: { key: "phone", label: "Phone", kind: "phone" as const },
  level: { key: "level", label: "Level", kind: "choice" as const, options: ["New", "Practised"] },
  note: { key: "note", label: "Note", kind: "text" as const },
};

type Field = (typeof FIELDS)[keyof typeof FIELDS];

export const form = (title: string, fields: Field[] = Object.values(FIELDS)) =>
  ({ type: "form", config: { title, thanks: "See you at the wheel.", fields } }) as const;

/** A published page with these forms. `submit` answers the first, unless it is given a `blockId`. */
export async function makeFormPage(api: Api, forms = [form("Classes")]) {
  const page = await makePage(api, { blocks: forms, published: true });
  const params = { id: page.id };
  const blockId = page.blocks[0]!.id;
  return {
    ...page,
    params,
    blockId,
    submit: (values: Record<string, unknown>, more = {}) =>
      api.submitForm({ body: { pageId: page.id, blockId, values, ...more } }),
    contacts: async (query = {}) => (await api.listContacts({ params, query })).contacts,
  };
}

/** Adds copies of a contact, each under a name of its own. Seven at a time share a moment. */
export async function copyContact(server: TestServer, id: string, copies: number) {
  await server.context.db.$client.query(
    `insert into submissions (id, page_id, block_id, form_version_id, "values", email, created_at)
    select gen_random_uuid(), page_id, block_id, form_version_id,
      "values" || jsonb_build_object('name', 'Visitor ' || copy), email,
      created_at - (copy / 7 + 1) * interval '1 minute'
    from submissions, generate_series($2::int, 1, -1) copy where id = $1`,
    [id, copies],
  );
}

export const readCsv = (text: string) =>
  Papa.parse<string[]>(text, { delimiter: ",", newline: "\r\n", skipEmptyLines: true }).data;
