<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F2F2F7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0F0F16" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="manifest.json" />
    <link rel="apple-touch-icon" href="apple-touch-icon.png" />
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
        overscroll-behavior: none;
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
