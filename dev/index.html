<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="./panel/favicon.png" />
    <title>Packrun preview</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./panel/index.tsx"></script>
  </body>
</html>
