import { randomUUID } from "node:crypto";

import { placesAt } from "@fingerpost/rules/places";

import { DRAWINGS } from "./drawings";
import { uploadDrawing } from "./pictures";
import type { Sample } from "./sample";

/** For the first links, in order. */
const THUMBNAILS = [DRAWINGS.glazes, DRAWINGS.wheel, DRAWINGS.kiln, DRAWINGS.seconds];

const PROFILES = [
  { network: "instagram", handle: "example.kiln" },
  { network: "youtube", handle: "example.kiln" },
  { network: "whatsapp", handle: "+1 202 555 0142" },
  { network: "pinterest", handle: "example_kiln" },
] as const;

export async function seedDesign({ owner: { api }, pageId }: Sample): Promise<void> {
  const params = { id: pageId };
  const avatarUrl = await uploadDrawing(api, DRAWINGS.avatar);
  const { blocks } = await api.changePage({ params, body: { avatarUrl } });

  for (const [index, { id: blockId }] of blocks.entries()) {
    const drawing = THUMBNAILS[index];
    if (!drawing) break;
    const config = { imageUrl: await uploadDrawing(api, drawing) };
    await api.changeBlock({ params: { ...params, blockId }, body: { config } });
  }

  const photo = {
    imageUrl: await uploadDrawing(api, DRAWINGS.shelf),
    alt: "Five glazed pots on a sunlit table",
    caption: "From last week's firing",
  };
  await api.addBlock({ params, body: { type: "photo", config: photo } });

  const id = randomUUID();
  const place = placesAt(blocks, [id], 0)[id];
  await api.addBlock({
    params,
    body: { id, place, type: "socials", config: { profiles: [...PROFILES] } },
  });
}
