import formBody from "@fastify/formbody";
import { APPLE_RETURN_PATHS, IDENTITY_PROVIDERS, PROVIDER_NAMES } from "@fingerpost/rules/accounts";
import type { FastifyInstance } from "fastify";

import type { IdentityIssuer } from "./identity-issuer";
import { escaped, sendPage } from "./plain-page";

interface Authorization {
  Querystring: Record<"client_id" | "redirect_uri" | "response_type" | "state" | "nonce", string>;
  Body: { email: string };
}

const ASK_FOR_ADDRESS = `<form method="post">
  <p>This stand-in signs in as any address.</p>
  <p><label>E-mail address <input name="email" type="email" required autofocus></label></p>
  <p><button>Continue</button></p></form>`;

function postedForm(action: string, fields: Record<string, string>): string {
  const inputs = Object.entries(fields).map(
    ([name, value]) => `<input type="hidden" name="${name}" value="${escaped(value)}">`,
  );
  return `<form method="post" action="${escaped(action)}">${inputs.join("")}</form>
    <script>document.forms[0].submit()</script>`;
}

/** The pages that Google and Apple would show, answering in each provider's own way. */
export function addIdentityPages(app: FastifyInstance, issuer: IdentityIssuer): void {
  app.register(formBody);
  for (const provider of IDENTITY_PROVIDERS) {
    const path = `/dev/${provider}/authorize`;
    const title = `Sign in with ${PROVIDER_NAMES[provider]}`;
    app.get(path, (_request, reply) => sendPage(reply, title, ASK_FOR_ADDRESS));
    app.post<Authorization>(path, async ({ query, body: { email } }, reply) => {
      const { client_id: aud, redirect_uri: back, nonce, state } = query;
      const hd = email.split("@")[1];
      const token = await issuer.sign(provider, { aud, nonce, email, hd, sub: email });
      const answer: Record<string, string> =
        provider === "apple"
          ? { state, id_token: token, code: email }
          : { state, [query.response_type]: token };
      if (back.endsWith(APPLE_RETURN_PATHS.web))
        return sendPage(reply, title, postedForm(back, answer));
      return reply.redirect(`${back}#${new URLSearchParams(answer)}`, 303);
    });
  }
  // On phones Google answers with a code. Here the code is the token itself.
  app.post<{ Body: { code: string } }>("/dev/google/token", ({ body }) => ({
    id_token: body.code,
  }));
}
