// The browser app's service worker. exportWeb.mjs bundles it and fills in the list of files.
import { PrecacheController, PrecacheRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

const precache = new PrecacheController();
precache.addToCacheList(self.__WB_MANIFEST);

// Workbox's own install fetches one file at a time, and the signal may not last that long.
self.addEventListener('install', (event) => {
  const storing = [...precache.getURLsToCacheKeys()].flatMap(([url, cacheKey]) => {
    const request = new Request(url, { cache: 'no-cache' });
    return precache.strategy.handleAll({ event, request, params: { cacheKey } });
  });
  event.waitUntil(Promise.all(storing));
});

self.addEventListener('activate', (event) => {
  event.waitUntil(Promise.all([precache.activate(event), self.clients.claim()]));
});

// public/offline.js says when an update may take over.
self.addEventListener('message', ({ data }) => data === 'take over' && self.skipWaiting());

registerRoute(new PrecacheRoute(precache, { ignoreURLParametersMatching: [/./] }));
registerRoute(new NavigationRoute(precache.createHandlerBoundToURL('/index.html')));
