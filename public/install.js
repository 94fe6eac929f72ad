const installer = document.currentScript;

addEventListener('load', async () => {
  // An update removes this version's files, so an open page takes now what it may need later.
  for (const file of installer.dataset.late.split(' ').filter(Boolean)) {
    document.head.append(
      Object.assign(document.createElement('script'), { src: new URL(file, installer.src) }),
    );
  }

  // Keeps a copy of the app for use with no connection. Browsers allow that on HTTPS and localhost.
  const registration = await navigator.serviceWorker?.register(
    new URL('service-worker.js', installer.src),
  );
  // An installed app can stay open for weeks, so it also looks for an update when it comes back.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration?.update().catch(() => undefined);
  });
});
