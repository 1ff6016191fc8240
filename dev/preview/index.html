<!DOCTYPE html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Glowsign</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./ui/preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="overlay"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
