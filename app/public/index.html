<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#6431D0" />
    <meta name="description" content="Your school records, in one place" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      /* Without this, a sideways swipe between tabs goes back in the browser's history. */
      html,
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: linear-gradient(135deg, #6431d0, #a927b8);
      }
      /* A select lies unseen over the box that shows its value. */
      div:has(> select:focus-visible) {
        outline: auto;
      }
      /* A screen's title takes the focus only so that reading and tabbing start there. */
      h1:focus {
        outline: none;
      }
      button:focus-visible,
      [aria-checked]:focus-visible {
        outline-offset: 2px;
      }
      main:focus-visible {
        outline-offset: -2px;
      }
      #printed {
        display: none;
      }
      @media print {
        html:has(#printed) {
          color-scheme: light !important;
          background: none !important;
        }
        body:has(#printed) > * {
          display: none !important;
        }
        body:has(#printed) > #printed {
          display: block !important;
          max-width: 130mm;
          margin: auto;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Talaan needs JavaScript. Kailangan ng Talaan ang JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
