<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- In a dark room, the page must not be white while the app loads. -->
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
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
      /* Drawn inside the control, where a card's rounded edge cannot clip it. */
      :focus-visible {
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Bluehour needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
