<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>%WEB_TITLE%</title>
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="Plan switching moves for a model railway yard, then take the sheet to the layout."
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F6F3EC" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#14171A" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #f6f3ec;
        /* A drag near the top must not pull the page down and reload it. */
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      button,
      [aria-checked] {
        touch-action: manipulation;
      }
      .touched :not(input, textarea):focus-visible {
        outline: none;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #14171a;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Shunting Planner needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
