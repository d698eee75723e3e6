<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#faf8f5" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0f0f0e" media="(prefers-color-scheme: dark)" />
    <title>Fingerpost</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#faf8f5, #0f0f0e);
      }
      #root {
        display: flex;
      }
    </style>
  <link rel="icon" href="/favicon.ico"/></head>
  <body>
    <noscript>Fingerpost's editor needs JavaScript.</noscript>
    <div id="root"></div>
  <script src="/_expo/static/js/web/__expo-metro-runtime-7093a4aaf2b1a84fd885e91e44861152.js" defer></script><script src="/_expo/static/js/web/__common-89d0573e122c5614f8185b064ace9a59.js" defer></script><script src="/_expo/static/js/web/main-61b9c95e7a5bbcf37dbabc67184695d8.js" defer></script>
</body>
</html>
