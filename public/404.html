<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Not found</title>
  </head>
  <body style="font-family: system-ui, sans-serif">
    <h1>This page is not here</h1>
    <script>
      // Hosts serve this page at any depth, so it climbs a folder at a time until it meets the app.
      const above = location.pathname.replace(/[^/]+\/*$/, '');
      if (above !== location.pathname) location.replace(location.origin + above);
    </script>
  </body>
</html>
