import * as z from "zod";

import { errorBodySchema } from "./errors";
import { type Access, type Route, successStatus } from "./route";
import { routes } from "./table";

const ACCESS_NOTES: Record<Access, string> = {
  public: "Open to anyone.",
  account: "Needs a session.",
  recentSignIn: "Needs a sign-in from the last 10 minutes.",
  edit: "For any member of the page.",
  manage: "For members with the role owner.",
  own: "For the account whose page it is.",
};

const uploadSchema = z.object({ file: z.file() });

function jsonSchema(schema: z.ZodType, io: "input" | "output"): z.core.JSONSchema.JSONSchema {
  const { $schema: _dialect, ...described } = z.toJSONSchema(schema, {
    io,
    unrepresentable: "any",
  });
  return described;
}

function content(schema: z.ZodType, io: "input" | "output", type = "application/json"): object {
  return { content: { [type]: { schema: jsonSchema(schema, io) } } };
}

function parameters({ path, query }: Route): object[] {
  const { properties = {}, required = [] } = query ? jsonSchema(query, "input") : {};
  return [
    ...Array.from(path.matchAll(/:(\w+)/g), ([, name]) => ({
      name,
      in: "path",
      required: true,
      schema: { type: "string", format: "uuid" },
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: "query",
      required: required.includes(name),
      schema,
    })),
  ];
}

function operation(operationId: string, route: Route): object {
  const body = route.upload
    ? content(uploadSchema, "input", "multipart/form-data")
    : route.body && content(route.body, "input");
  return {
    operationId,
    summary: route.summary,
    description: ACCESS_NOTES[route.access],
    security: route.access === "public" ? [] : [{ session: [] }],
    parameters: parameters(route),
    requestBody: body && { required: true, ...body },
    responses: {
      [successStatus(route)]: {
        description: "Success",
        ...(route.response && content(route.response, "output", route.produces)),
      },
      default: { $ref: "#/components/responses/refusal" },
    },
  };
}

export function openApiDocument(serverUrl: string): object {
  const paths: Record<string, object> = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const path = route.path.replace(/:(\w+)/g, "{$1}");
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(name, route) };
  }
  return {
    openapi: "3.1.0",
    info: { title: "Fingerpost API", version: "1" },
    servers: [{ url: serverUrl }],
    paths,
    components: {
      securitySchemes: { session: { type: "http", scheme: "bearer" } },
      responses: { refusal: { description: "A refusal", ...content(errorBodySchema, "output") } },
    },
  };
}
