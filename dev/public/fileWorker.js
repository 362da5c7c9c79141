// Serves the files of BrowserFileStore, so that their URIs load in images as they do on a phone.
const whenDone = (request) =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

async function readFile(uri) {
  const database = await whenDone(self.indexedDB.open('keyval-store'));
  const blob = await whenDone(database.transaction('keyval').objectStore('keyval').get(uri));
  database.close();
  return new Response(blob, { status: blob ? 200 : 404 });
}

self.addEventListener('message', () => self.clients.claim());
self.addEventListener('fetch', (event) => {
  const { url } = event.request;
  if (url.startsWith(`${self.origin}/files/`)) event.respondWith(readFile(decodeURI(url)));
});
