// Keeps a copy of the app for use with no connection. Browsers allow that on HTTPS and localhost.
const worker = new URL('service-worker.js', document.currentScript.src);
addEventListener('load', async () => {
  const registration = await navigator.serviceWorker?.register(worker);
  // An installed app can stay open for weeks, so it also looks for an update when it comes back.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration?.update().catch(() => undefined);
  });
});
