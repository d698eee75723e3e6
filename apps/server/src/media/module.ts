import multipart from "@fastify/multipart";
import { FULL_WIDTH, PICTURE_WIDTHS } from "@fingerpost/rules/media";

import { notFound } from "../http/refusals";
import type { Module } from "../module";
import { clearUnusedPictures } from "./clear";
import { readPicture } from "./read";
import { receiveUpload } from "./receive";
import { storePicture } from "./store";

const PICTURE_HEADERS = {
  "content-type": "image/webp",
  "cache-control": "public, max-age=31536000, immutable",
  // The preview's sandbox is an origin of its own.
  "cross-origin-resource-policy": "cross-origin",
  "access-control-allow-origin": "*",
};

export const mediaModule: Module = {
  async routes(router, context) {
    await router.app.register(multipart);

    router.on("uploadPicture", async ({ caller, request }) =>
      storePicture(context, caller, await receiveUpload(request)),
    );

    router.app.get<{ Params: { name: string }; Querystring: { w?: string } }>(
      "/media/:name",
      async ({ params, query }, reply) => {
        const width = PICTURE_WIDTHS.find((kept) => kept >= Number(query.w)) ?? FULL_WIDTH;
        const picture = await readPicture(context, `/media/${params.name}`, width);
        if (!picture) throw notFound("Picture");
        return reply.headers(PICTURE_HEADERS).send(picture);
      },
    );
  },
  jobs: [clearUnusedPictures],
};
