import { readAsDataUrl } from "./data-url.web";

const KEPT_AT = "x-kept-at";

function store(): Promise<Cache> {
  return caches.open("unsent-pictures");
}

async function keptBlob(address: string): Promise<Blob | undefined> {
  return (await (await store()).match(address))?.blob();
}

export async function keepPicture(address: string, uri: string): Promise<void> {
  const picture = await (await fetch(uri)).blob();
  const headers = { [KEPT_AT]: String(Date.now()) };
  await (await store()).put(address, new Response(picture, { headers }));
}

/** A `data:` address, since the preview's sandbox can't read the app's `blob:` ones. */
export async function keptPictureUri(address: string): Promise<string | null> {
  const picture = await keptBlob(address);
  return picture ? readAsDataUrl(picture) : null;
}

export async function keptPictureForm(address: string): Promise<FormData | null> {
  const picture = await keptBlob(address);
  if (!picture) return null;
  const form = new FormData();
  form.append("file", picture);
  return form;
}

export async function dropPicture(address: string): Promise<void> {
  await (await store()).delete(address);
}

export async function dropPicturesKeptBefore(timeMs: number): Promise<void> {
  const cache = await store();
  for (const address of await cache.keys()) {
    const keptAt = Number((await cache.match(address))?.headers.get(KEPT_AT));
    if (keptAt < timeMs) await cache.delete(address);
  }
}
