import type { Api } from "@fingerpost/contract/client";
import type { Picture } from "@fingerpost/contract/routes/media";
import sharp from "sharp";

export function uploadFile(
  api: Api,
  file: Uint8Array | string,
  fields: { id?: string; pageId?: string } = {},
): Promise<Picture> {
  const body = new FormData();
  body.append("file", new Blob([Buffer.from(file)], { type: "image/jpeg" }), "me.jpg");
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  return api.uploadPicture({ body });
}

/** Gives the address of an SVG drawing, once it is a stored picture. */
export async function uploadDrawing(api: Api, svg: string): Promise<string> {
  const file = await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
  return (await uploadFile(api, file)).url;
}
