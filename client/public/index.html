<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#F7F6F2" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#121715" />
    <title>Event CRM</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="stylesheet" href="/generated/page.css" />
  </head>
  <body>
    <noscript>Turn on JavaScript to use Event CRM.</noscript>
    <div id="root"></div>
  </body>
</html>
