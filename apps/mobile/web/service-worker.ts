// Keeps a copy of the browser app, so that it opens offline. It never handles API requests.

declare const self: ServiceWorkerGlobalScope;

/** Filled in by export.mts. */
declare const BUILD: { id: string; base: string; essentials: string[] };

const CACHE_PREFIX = "fingerpost-app-";
const CACHE_NAME = CACHE_PREFIX + BUILD.id;
const START_PAGE = `${BUILD.base}/`;

/** On a connection this slow, the copy is better than waiting for the newest build. */
const START_PAGE_PATIENCE_MS = 4_000;

async function storeEssentials(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll([START_PAGE, ...BUILD.essentials]);
}

async function dropEarlierBuilds(): Promise<void> {
  const names = await caches.keys();
  const earlier = names.filter((name) => name.startsWith(CACHE_PREFIX) && name !== CACHE_NAME);
  await Promise.all(earlier.map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function newestStartPage(): Promise<Response> {
  const fresh = await fetch(START_PAGE, {
    signal: AbortSignal.timeout(START_PAGE_PATIENCE_MS),
  }).catch(() => Response.error());
  if (fresh.ok) return fresh;
  return (await caches.match(START_PAGE, { cacheName: CACHE_NAME })) ?? fresh;
}

/** A file's name holds a hash of its content, so a stored one is never out of date. */
async function storedFile(event: FetchEvent): Promise<Response> {
  const cache = await caches.open(CACHE_NAME);
  const stored = await cache.match(event.request, { ignoreVary: true });
  if (stored) return stored;

  const response = await fetch(event.request);
  if (response.status === 200) event.waitUntil(cache.put(event.request, response.clone()));
  return response;
}

self.addEventListener("install", (event) => event.waitUntil(storeEssentials()));
self.addEventListener("activate", (event) => event.waitUntil(dropEarlierBuilds()));
self.addEventListener("fetch", (event) => {
  const { method, mode, url } = event.request;
  const { origin, pathname } = new URL(url);
  if (method === "GET" && origin === self.origin && `${pathname}/`.startsWith(START_PAGE)) {
    event.respondWith(mode === "navigate" ? newestStartPage() : storedFile(event));
  }
});
