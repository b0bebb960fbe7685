<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dayround</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./host.css" />
  </head>
  <body>
    <main id="phone"></main>
    <script>
      // Lists draw their further rows in idle callbacks, which Chromium can hold back for good
      // after a change of page. Without them, react-native-web uses a timer, as a phone does.
      delete window.requestIdleCallback;
    </script>
    <script type="module" src="./main.js"></script>
  </body>
</html>
