<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chartwren preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/shell.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/shellEntry.bundle?platform=web&dev=true"></script>
  </body>
</html>
