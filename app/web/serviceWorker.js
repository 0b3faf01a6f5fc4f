/* global BUILD */
// Keeps the app's own files, so that it opens without a network. It never stores an answer of the API.

const NOT_THE_APP = /^\/(v1|console|sandbox|healthz)(\/|$)/;

const saved = path => caches.match(path, { cacheName: BUILD.id, ignoreVary: true });

// The server comes first, so that nobody trades on an old release while they could have the new one.
async function page(request) {
  const fresh = await fetch(request).catch(() => Response.error());
  const isDown = fresh.type === 'error' || fresh.status > 500;
  return (isDown && (await saved('/'))) || fresh;
}

async function takeOver() {
  const outdated = (await caches.keys()).filter(name => name !== BUILD.id);
  await Promise.all(outdated.map(name => caches.delete(name)));
  await self.clients.claim();
}

addEventListener('install', event => event.waitUntil(caches.open(BUILD.id).then(cache => cache.addAll(BUILD.files))));
addEventListener('activate', event => event.waitUntil(takeOver()));
addEventListener('fetch', event => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.mode === 'navigate') {
    if (!NOT_THE_APP.test(pathname)) event.respondWith(page(request));
  } else if (BUILD.files.includes(pathname)) {
    event.respondWith(saved(pathname).then(file => file ?? fetch(request)));
  }
});
