<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!--
      Without resizes-content, Android's keyboard covers a form's Save button.
      Without viewport-fit, an iPhone does not say where its home bar is.
    -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      id="light-bars"
      name="theme-color"
      content="#F9F9F9"
      media="(prefers-color-scheme: light)"
    />
    <meta
      id="dark-bars"
      name="theme-color"
      content="#000000"
      media="(prefers-color-scheme: dark)"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icons/apple.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        /* A downward drag would reload the page. */
        overscroll-behavior-y: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
