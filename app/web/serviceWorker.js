/* global VERSION, FILES -- plugins/installable.mjs puts them in front. */

const APP = '/app/';
const FILES_CACHE = `files-${VERSION}`;
const SHOWN_CACHE = 'shown';
const LAST_SHOWN = `${APP}last-shown`;
/** On a connection that carries nothing, the saved app opens after this. */
const PAGE_TIMEOUT_MS = 4000;

const saved = request => caches.match(request, {cacheName: FILES_CACHE, ignoreVary: true});

self.addEventListener('install', event => {
    self.skipWaiting();
    event.waitUntil(caches.open(FILES_CACHE).then(cache => cache.addAll([APP, ...FILES.map(file => APP + file)])));
});

async function takeOver() {
    const outdated = (await caches.keys()).filter(name => ![FILES_CACHE, SHOWN_CACHE].includes(name));
    await Promise.all([...outdated.map(name => caches.delete(name)), clients.claim()]);
}

self.addEventListener('activate', event => event.waitUntil(takeOver()));

/** The server's page whenever it answers, so that no old version stays. The files that a page names never change. */
async function page(request) {
    const fetching = fetch(request);
    const late = new Promise(resolve => setTimeout(resolve, PAGE_TIMEOUT_MS));
    const answer = await Promise.race([fetching.catch(() => undefined), late]);
    return answer?.status < 500 ? answer : ((await saved(APP)) ?? fetching);
}

self.addEventListener('fetch', event => {
    const {request} = event;
    if (request.mode === 'navigate') {
        event.respondWith(page(request));
    } else if (request.url.startsWith(`${location.origin}${APP}assets/`)) {
        event.respondWith(saved(request).then(file => file ?? fetch(request)));
    }
});

/** Ids grow, and sort as text. */
async function lastShown() {
    return (await caches.match(LAST_SHOWN))?.text() ?? '';
}

/** With the same tag, a notification takes the place of an earlier one in silence. */
async function show({id, tag = id, title, body, link}) {
    await registration.showNotification(title, {body, tag, data: {link}, icon: `${APP}icon-192.png`});
    if (id > (await lastShown())) {
        await (await caches.open(SHOWN_CACHE)).put(LAST_SHOWN, new Response(id));
    }
}

// Browsers end the subscription of a site that shows nothing for a push.
self.addEventListener('push', event => event.waitUntil(show(event.data.json())));

// A page also fetches its messages, those that were pushed while it was closed included.
self.addEventListener('message', event =>
    event.waitUntil(lastShown().then(last => event.data.id > last && show(event.data))),
);

async function openApp(link) {
    // The most recently focused window comes first.
    const [open] = await clients.matchAll({type: 'window'});
    open?.postMessage({link});
    await (open ? open.focus() : clients.openWindow(APP + link.slice(1)));
}

self.addEventListener('notificationclick', event => {
    event.notification.close();
    event.waitUntil(openApp(event.notification.data.link));
});
