<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sofabeam</title>
    <link rel="icon" href="/stage/assets/favicon.png" />
    <link rel="stylesheet" href="/stage.css" />
    <link rel="stylesheet" href="/devices.css" />
    <script src="/stage.js" defer></script>
  </head>
  <body></body>
</html>
