<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Scripture Study</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
        text-underline-position: from-font;
      }
      /* A phone keeps the layout of a covered screen. With display: none, its lists would lose their position. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* Unlike a phone, a browser scrolls an overflow: hidden container to reveal a control, which moves the sheet. */
      [role='dialog'],
      [role='dialog'] > div > div {
        overflow: clip !important;
      }
    </style>
    <script>
      // sqlite-wasm warns that its OPFS storage is unavailable. The preview uses localStorage.
      sqlite3ApiConfig = { warn: (message, ...details) => /OPFS/.test(message) || console.warn(message, ...details) };
    </script>
    <script src="/generated/sqlite3.js" defer></script>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
