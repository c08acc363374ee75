// Serves the files of one release from a cache. Every other request, and so every API call, goes to the network.
export interface Release {
  version: string;
  /** Relative to the worker's scope. */
  filePaths: string[];
}

declare const self: ServiceWorkerGlobalScope;
/** Defined by buildServiceWorker.ts. */
declare const RELEASE: Release;

// The phone app and the wall share an origin, and so a cache storage.
const CACHE_PREFIX = `${self.registration.scope} `;
const CACHE_NAME = CACHE_PREFIX + RELEASE.version;
const FILE_URLS = RELEASE.filePaths.map((filePath) => new URL(filePath, self.registration.scope).href);

async function storeRelease(): Promise<void> {
  await (await caches.open(CACHE_NAME)).addAll(FILE_URLS);
  // A wall screen's page never closes, so a worker that waited for that would never start.
  await self.skipWaiting();
}

async function replaceOlderReleases(): Promise<void> {
  const olderNames = (await caches.keys()).filter(
    (name) => name.startsWith(CACHE_PREFIX) && name !== CACHE_NAME,
  );
  await Promise.all(olderNames.map((name) => caches.delete(name)));
  await self.clients.claim();
}

self.addEventListener("install", (event) => event.waitUntil(storeRelease()));
self.addEventListener("activate", (event) => event.waitUntil(replaceOlderReleases()));
self.addEventListener("fetch", (event) => {
  const { origin, pathname } = new URL(event.request.url);
  const fileUrl = origin + pathname;
  if (event.request.method !== "GET" || !FILE_URLS.includes(fileUrl)) return;
  event.respondWith(
    caches.match(fileUrl, { cacheName: CACHE_NAME }).then((response) => response ?? fetch(event.request)),
  );
});
