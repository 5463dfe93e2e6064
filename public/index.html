<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      #root {
        display: flex;
      }
      /* The page colours of theme/palettes.ts, so that nothing flashes before the app has loaded. */
      body {
        overflow: hidden;
        background: #f2f2f7;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f0f16;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Fuel Log needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
