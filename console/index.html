<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="data:," />
    <title>Brolga console</title>
  </head>
  <body>
    <noscript>The Brolga console needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="./src/main.jsx"></script>
  </body>
</html>
