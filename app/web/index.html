<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="US and ASX shares, ETFs, options and crypto for Australians." />
    <link rel="icon" href="/icons/192.png" />
    <link rel="apple-touch-icon" href="/icons/maskable.png" />
    <link rel="manifest" href="/manifest.json" />
    <title>Brolga</title>
  </head>
  <body>
    <noscript>Brolga needs JavaScript. Please turn it on and reload.</noscript>
    <div id="root"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
