import formBody from "@fastify/formbody";
import { reportForm, reportThanks } from "@fingerpost/renderer/documents/report";
import { type Report, reportSchema } from "@fingerpost/rules/reports";
import { HOUR_MS } from "@fingerpost/rules/time";
import type { FastifyInstance } from "fastify";
import * as z from "zod";

import { defineLimit } from "../http/account-limits";
import type { Context } from "../context";
import { refusalFor } from "../http/errors";
import { queueMail } from "../mail/queue";
import { type LivePage, requireLivePage, type SlugRoute } from "./live-pages";
import { sendDocument } from "./send";

const reportsOnPage = defineLimit("reports about this page", 20, HOUR_MS);

const typedSchema = z.record(z.string(), z.string()).catch({});

async function mailReport(context: Context, page: LivePage, report: Report): Promise<void> {
  const { PUBLIC_URL, MAIL_FROM, REPORT_EMAIL = MAIL_FROM } = context.settings;
  await reportsOnPage.spend(context, page.id);
  await queueMail(context.db, {
    to: REPORT_EMAIL,
    replyTo: report.email,
    subject: `Report on /${page.slug}: ${report.reason}`,
    text: [
      `Page: ${PUBLIC_URL}/${page.slug}`,
      `Reason: ${report.reason}`,
      `Reported by: ${report.email ?? "a visitor who left no address"}`,
      // By id, which still finds the page if its owner changes the slug.
      `To take it down: npm run take-down -- ${page.id}`,
      ...(report.details ? ["", "The visitor wrote:", report.details.replace(/^/gm, "> ")] : []),
    ].join("\n"),
  });
}

export async function addReportRoutes(app: FastifyInstance, context: Context): Promise<void> {
  await app.register(formBody);

  app.get<SlugRoute>("/report/:slug", async ({ params }, reply) => {
    const { slug } = await requireLivePage(context, params.slug);
    return sendDocument(reply, reportForm(slug));
  });

  app.post<SlugRoute>("/report/:slug", async (request, reply) => {
    const page = await requireLivePage(context, request.params.slug);
    const values = typedSchema.parse(request.body);
    try {
      await mailReport(context, page, reportSchema.parse(values));
    } catch (thrown) {
      const error = refusalFor(thrown, request);
      return sendDocument(reply.code(error.status), reportForm(page.slug, { values, error }));
    }
    return sendDocument(reply, reportThanks(page.slug));
  });
}
