<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f9fdff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0f1519" media="(prefers-color-scheme: dark)" />
    <meta
      name="description"
      content="Drop in photos, get back a trip with a timeline and a route." />
    <title>Travel Memory</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <noscript>Travel Memory needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
