import Fastify, { type FastifyError, type FastifyInstance, type FastifyRequest } from "fastify";

import { type Ledger, type Link, newId, paymentOf } from "./razorpay-ledger";

const MIN_LINK_LIFE_SECONDS = 15 * 60;

/** What a test can do to the provider. */
export interface Conditions {
  isDown: boolean;
  revokedKeys: Set<string>;
}

type WithId = FastifyRequest<{ Params: { id: string } }>;

function refuse(description: string, statusCode = 400): never {
  throw Object.assign(new Error(description), { statusCode });
}

function keysOf({ headers }: FastifyRequest): string[] {
  return Buffer.from(headers.authorization?.replace(/^Basic /, "") ?? "", "base64")
    .toString()
    .split(":");
}

/** The part of Razorpay's API that the adapter uses, with its documented refusals. */
export function razorpayApi(
  ledger: Ledger,
  conditions: Conditions,
  payPages: string,
  clock: () => Date,
): FastifyInstance {
  const api = Fastify({ forceCloseConnections: true });

  async function ownLink(request: FastifyRequest, part: object): Promise<Link> {
    return (
      (await ledger.find({ ...part, key_id: keysOf(request)[0] })) ??
      refuse("The id provided does not exist")
    );
  }
  const linkPaidBy = (request: WithId): Promise<Link> =>
    ownLink(request, { payments: [{ payment_id: request.params.id }] });

  api.setErrorHandler<FastifyError>(({ statusCode = 500, message }, _request, reply) => {
    const code = statusCode < 500 ? "BAD_REQUEST_ERROR" : "SERVER_ERROR";
    return reply.code(statusCode).send({ error: { code, description: message } });
  });
  api.addHook("onRequest", async (request) => {
    const [keyId = "", secret] = keysOf(request);
    if (conditions.isDown) refuse("The server encountered an error.", 503);
    if (!/^rzp_(test|live)_/.test(keyId) || secret === "wrong")
      refuse("Authentication failed", 401);
    if (conditions.revokedKeys.has(keyId)) refuse("The api key provided is invalid");
  });

  api.get("/v1/orders", async () => ({ entity: "collection", count: 0, items: [] }));

  api.post<{ Body: Link }>("/v1/payment_links", async (request) => {
    const { amount, expire_by, reference_id } = request.body;
    if (!Number.isInteger(amount) || amount < 100) refuse("amount should be minimum 1.00");
    if (reference_id.length > 40) refuse("reference_id: the length must be no more than 40.");
    if (expire_by < clock().getTime() / 1000 + MIN_LINK_LIFE_SECONDS) {
      refuse("timestamp must be atleast 15 minutes in future");
    }
    const [id, key_id = "", key_secret = ""] = [newId("plink"), ...keysOf(request)];
    const unpaid = { status: "created", amount_paid: 0, payments: null } as const;
    return ledger.keep({
      ...request.body,
      ...unpaid,
      id,
      key_id,
      key_secret,
      short_url: `${payPages}/${id}`,
    });
  });
  api.get("/v1/payment_links/:id", (request: WithId) => ownLink(request, request.params));
  api.post("/v1/payment_links/:id/cancel", async (request: WithId) => {
    const link = await ownLink(request, request.params);
    if (link.status !== "created") refuse(`cannot cancel a link that is ${link.status}`);
    return ledger.keep({ ...link, status: "cancelled" });
  });

  api.get("/v1/payments/:id", async (request: WithId) => paymentOf(await linkPaidBy(request)));
  api.post("/v1/payments/:id/refund", async (request: WithId) => {
    const { amount } = await ledger.keep({ ...(await linkPaidBy(request)), refunded: true });
    return { id: newId("rfnd"), entity: "refund", amount, status: "processed" };
  });
  return api;
}
