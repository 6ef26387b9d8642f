<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      /* Screens scroll by themselves, and a pull must not reload a session. */
      body {
        overflow: hidden;
        overscroll-behavior-y: none;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Kick Feedback needs JavaScript: it scores your kicks on this device.</noscript>
    <div id="root"></div>
  </body>
</html>
