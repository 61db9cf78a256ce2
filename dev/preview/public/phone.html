<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8" />
    <title>Chartwren</title>
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/phoneEntry.bundle?platform=web&dev=true"></script>
  </body>
</html>
