import { promisify } from "node:util";
import zlib from "node:zlib";

import { LRUCache } from "lru-cache";

import { type Context, perServer } from "../context";
import { fingerprintOf } from "./fingerprint";
import type { LivePage } from "./live-pages";
import { documentHeaders } from "./policy";
import { type Rendering, renderLivePage } from "./render";

export type Encoding = "br" | "gzip" | "identity";

export interface CachedPage extends Omit<Rendering, "document"> {
  version: number;
  etag: string;
  headers: Record<string, string>;
  bodies: Record<Encoding, Buffer>;
}

const MAX_CACHE_BYTES = 128 * 1024 * 1024;

// Brotli's best costs about a millisecond a kilobyte, which a visitor would notice on a long page.
const MAX_BEST_QUALITY_BYTES = 48 * 1024;
const QUICK_BROTLI_QUALITY = 6;

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

const stores = perServer(() => ({
  cached: new LRUCache<string, CachedPage>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ bodies }) => bodies.identity.length + bodies.gzip.length + bodies.br.length,
  }),
  rendering: new Map<string, Promise<CachedPage | null>>(),
}));

async function compress(identity: Buffer): Promise<CachedPage["bodies"]> {
  const quality =
    identity.length > MAX_BEST_QUALITY_BYTES
      ? QUICK_BROTLI_QUALITY
      : zlib.constants.BROTLI_MAX_QUALITY;
  const [br, gzipped] = await Promise.all([
    brotli(identity, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: quality } }),
    gzip(identity),
  ]);
  return { br, gzip: gzipped, identity };
}

async function renderIntoCache(
  context: Context,
  { id, version }: LivePage,
): Promise<CachedPage | null> {
  const rendering = await renderLivePage(context, id);
  if (!rendering) return null;
  const { document, ...facts } = rendering;
  const etag = `"${fingerprintOf(document.html)}"`;
  const headers = {
    ...documentHeaders(document),
    "cache-control": "no-cache",
    vary: "accept-encoding",
    // Weak, since one tag stands for every encoding.
    etag: `W/${etag}`,
  };
  const page = {
    ...facts,
    version,
    etag,
    headers,
    bodies: await compress(Buffer.from(document.html)),
  };
  stores(context).cached.set(id, page);
  return page;
}

/** The page at this version or a later one, as the clock has it now. A crowd shares one render. */
export async function cachedPage(context: Context, live: LivePage): Promise<CachedPage | null> {
  const { cached, rendering } = stores(context);
  const nowMs = context.now().getTime();
  const known = cached.get(live.id);
  if (known?.version === live.version && known.fromMs <= nowMs && nowMs < known.untilMs)
    return known;

  const key = `${live.id} ${live.version}`;
  const shared =
    rendering.get(key) ?? renderIntoCache(context, live).finally(() => rendering.delete(key));
  rendering.set(key, shared);
  const page = await shared;
  // A render that was already under way may have begun before the clock changed the page.
  return page && page.untilMs <= nowMs ? cachedPage(context, live) : page;
}
