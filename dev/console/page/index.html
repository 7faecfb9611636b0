<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dev console · Reforço</title>
    <link rel="icon" href="/page/icon.png" />
    <link rel="stylesheet" href="/page/console.css" />
    <script type="module" src="/page/main.js"></script>
  </head>
  <body></body>
</html>
