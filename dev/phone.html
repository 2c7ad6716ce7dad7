<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Packrun</title>
  </head>
  <body>
    <div id="root"></div>
    <div class="system-bar status-bar"></div>
    <div class="system-bar home-indicator"></div>
    <template id="date-picker"
      ><dialog>
        <form method="dialog">
          <input type="date" aria-label="Calendar day" required />
          <button value="confirm">OK</button>
          <button formnovalidate>Cancel</button>
        </form>
      </dialog></template
    >
    <script type="module" src="./index.tsx"></script>
  </body>
</html>
